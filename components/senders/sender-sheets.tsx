import { BlockSheet } from './block-sheet';
import { useSenderSheetStore } from './sender-sheet-store';
import { UnsubscribeSheet } from './unsubscribe-sheet';

/** Displays the sheet that `openSenderSheet` opened. Mount it once, at the root. */
export function SenderSheets() {
  const sheet = useSenderSheetStore((state) => state.sheet);
  if (!sheet) return null;
  return sheet.kind === 'block' ? <BlockSheet {...sheet} /> : <UnsubscribeSheet {...sheet} />;
}
