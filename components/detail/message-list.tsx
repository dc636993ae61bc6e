import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import type { ThreadMessage } from '@/lib/api/threads';

import { MessagePanel } from './message-panel';

/** Each press reveals this many rows, which bounds the work of one render. */
export const REVEALED_PAGE_SIZE = 20;

type MessageListProps = { accountId: string; messages: ThreadMessage[] };

export function MessageList({ accountId, messages }: MessageListProps) {
  const { t } = useTranslation('detail');
  // An id, not an index, because a refresh can add messages at either end.
  const [firstShownId, setFirstShownId] = useState(messages.find(({ body }) => body)?.id);
  const firstShownIndex = messages.findIndex(({ id }) => id === firstShownId);
  // A single earlier message takes no more room than the button that would hide it.
  const hiddenCount = firstShownIndex > 1 ? firstShownIndex : 0;

  return (
    <View style={styles.list}>
      {hiddenCount > 0 && (
        <Touchable
          style={styles.earlier}
          onPress={() =>
            setFirstShownId(messages[Math.max(hiddenCount - REVEALED_PAGE_SIZE, 0)]?.id)
          }
        >
          <Icon name="unfold-more" size={18} />
          <Text variant="secondary" color="textSecondary">
            {t('earlierMessages', { count: hiddenCount })}
          </Text>
        </Touchable>
      )}
      {messages.slice(hiddenCount).map((message) => (
        <MessagePanel key={message.id} accountId={accountId} message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  earlier: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
