import type { ComponentType } from 'react';

import { LaterSheet } from '@/components/todos/later-sheet';
import { TodoSheet } from '@/components/todos/todo-sheet';

import { CardMenuSheet } from './card-menu-sheet';
import {
  closeCardSheet,
  useCardSheetStore,
  type CardSheetKind,
  type CardSheetProps,
} from './card-sheet-store';
import { MuteSheet } from './mute-sheet';

const SHEETS: Record<CardSheetKind, ComponentType<CardSheetProps>> = {
  menu: CardMenuSheet,
  later: LaterSheet,
  todo: TodoSheet,
  mute: MuteSheet,
};

/** Displays the sheet that `useCardActions` opened. Mount it once, at the root. */
export function CardSheets() {
  const sheet = useCardSheetStore((state) => state.sheet);
  if (!sheet) return null;

  const SheetComponent = SHEETS[sheet.kind];
  return (
    <SheetComponent
      card={sheet.card}
      onClose={closeCardSheet}
      onApplied={() => {
        closeCardSheet();
        sheet.onApplied?.();
      }}
    />
  );
}
