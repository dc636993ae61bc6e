import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { PANEL_PADDING } from '@/components/ui/panel';
import { Sheet } from '@/components/ui/sheet';
import type { Card } from '@/lib/api/types';
import { getSenderName } from '@/lib/triage/cards';

import { SenderMenuRows } from './sender-menu-rows';

/** Adds a button for Unsubscribe and Block beside a mail row. */
export function SenderShortcut({ card, children }: PropsWithChildren<{ card: Card }>) {
  const { t } = useTranslation('cleanup');
  // A recycled row receives another card, which must not change an open menu.
  const [menuCard, setMenuCard] = useState<Card | null>(null);
  const closeMenu = () => setMenuCard(null);

  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <IconButton
        icon="unsubscribe"
        label={t('menu.open', { name: getSenderName(card) })}
        onPress={() => setMenuCard(card)}
        style={styles.button}
      />
      {menuCard && (
        <Sheet
          isOpen
          testID="sender-menu"
          title={getSenderName(menuCard)}
          message={menuCard.sender.name && menuCard.sender.address}
          onClose={closeMenu}
        >
          <SenderMenuRows card={menuCard} onSelect={closeMenu} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  // The button's own padding replaces the mail row's.
  button: { marginStart: -PANEL_PADDING / 2, marginEnd: PANEL_PADDING / 2 },
});
