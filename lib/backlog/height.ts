import { formatNumber } from '@/lib/format/numbers';

const MESSAGES_PER_MM = 5;
const ALMOST_RATIO = 0.8;
const EQUAL_RATIO_TOLERANCE = 0.03;

/** Typical heights, in ascending order. */
export const OBJECT_HEIGHTS_MM = {
  saltGrain: 0.3,
  ant: 1.5,
  ladybird: 4,
  die: 16,
  strawberry: 35,
  mug: 95,
  bottle: 300,
  chair: 850,
  door: 2_000,
  bus: 4_400,
  house: 8_000,
  tree: 20_000,
};

export type ObjectName = keyof typeof OBJECT_HEIGHTS_MM;
export type Relation = 'overHalf' | 'almost' | 'equal' | 'taller';
export type HeightComparison = { heightMm: number; objectName: ObjectName; relation: Relation };

export const OBJECT_NAMES = Object.keys(OBJECT_HEIGHTS_MM) as ObjectName[];

function selectRelation(ratio: number): Relation {
  if (Math.abs(ratio - 1) <= EQUAL_RATIO_TOLERANCE) return 'equal';
  if (ratio > 1) return 'taller';
  return ratio >= ALMOST_RATIO ? 'almost' : 'overHalf';
}

/** Compares `messageCount` printed messages with the tallest object that they almost reach. */
export function compareHeight(messageCount: number): HeightComparison {
  const heightMm = messageCount / MESSAGES_PER_MM;
  const reachedNames = OBJECT_NAMES.filter(
    (name) => heightMm / OBJECT_HEIGHTS_MM[name] >= ALMOST_RATIO,
  );
  const objectName = reachedNames.at(-1) ?? 'saltGrain';
  const relation = selectRelation(heightMm / OBJECT_HEIGHTS_MM[objectName]);
  return { heightMm, objectName, relation };
}

export function splitHeight(heightMm: number): { value: string; unit: 'mm' | 'cm' | 'm' } {
  const format = (value: number) => formatNumber(value, { maximumFractionDigits: 1 });
  if (heightMm < 10) return { value: format(heightMm), unit: 'mm' };
  if (Math.round(heightMm) < 1000) return { value: format(heightMm / 10), unit: 'cm' };
  return { value: format(heightMm / 1000), unit: 'm' };
}
