import type { ComponentType } from 'react';

import type { ObjectName } from '@/lib/backlog/height';

import { Bottle, Chair, Door, Mug } from './household-objects';
import { Bus, House, Tree } from './outdoor-objects';
import { Ant, Die, Ladybird, SaltGrain, Strawberry } from './small-objects';
import type { DrawingProps } from './types';

/** Each object has its top at y = 0 and stands on y = `OBJECT_DRAWING_HEIGHT`. */
export const OBJECT_DRAWING_HEIGHT = 100;

export const OBJECT_DRAWINGS: Record<
  ObjectName,
  { width: number; Drawing: ComponentType<DrawingProps> }
> = {
  saltGrain: { width: 112, Drawing: SaltGrain },
  ant: { width: 190, Drawing: Ant },
  ladybird: { width: 170, Drawing: Ladybird },
  die: { width: 100, Drawing: Die },
  strawberry: { width: 84, Drawing: Strawberry },
  mug: { width: 90, Drawing: Mug },
  bottle: { width: 28, Drawing: Bottle },
  chair: { width: 56, Drawing: Chair },
  door: { width: 50, Drawing: Door },
  bus: { width: 66, Drawing: Bus },
  house: { width: 96, Drawing: House },
  tree: { width: 88, Drawing: Tree },
};
