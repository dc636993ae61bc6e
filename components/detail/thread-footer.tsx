import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { markDone } from '@/components/mail/card-commands';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { getReturnTime } from '@/lib/triage/cards';

import type { ThreadControlProps } from './thread-actions';
import { useCompose } from './use-compose';

export function ThreadFooter({ card, thread, onLeave }: ThreadControlProps) {
  const { t } = useTranslation(['detail', 'inbox']);
  const isLargeText = useIsLargeText();
  const openCompose = useCompose(card, thread);
  const canMarkDone = card.is_in_inbox || getReturnTime(card) !== null;
  const doneProps = {
    icon: 'check',
    color: 'success',
    label: t('inbox:action.done'),
    onPress: () => {
      markDone(card);
      onLeave();
    },
  } as const;

  return (
    <View style={styles.footer}>
      <Button
        icon="mic"
        label={t('inbox:action.reply')}
        style={styles.reply}
        onPress={() => openCompose('reply')}
      />
      <IconButton
        variant="outlined"
        icon="forward"
        color="text"
        label={t('action.forward')}
        onPress={() => openCompose('forward')}
      />
      {canMarkDone &&
        (isLargeText ? (
          <IconButton variant="outlined" {...doneProps} />
        ) : (
          <Button variant="secondary" {...doneProps} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm + 2 },
  reply: { flex: 1 },
});
