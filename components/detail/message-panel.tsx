import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Panel, PANEL_PADDING } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ThreadMessage } from '@/lib/api/threads';

import { AttachmentRow } from './attachment-row';
import { MessageBody, MessageBodySkeleton } from './message-body';
import { describeRecipients, MessageDetails } from './message-details';
import { MessageHeader } from './message-header';
import { useMessageBody } from './use-message-body';

type MessagePanelProps = { accountId: string; message: ThreadMessage };

/** A message that came without its body is one row until it is pressed. */
export const MessagePanel = memo(function MessagePanel({ accountId, message }: MessagePanelProps) {
  const [isExpanded, setIsExpanded] = useState(message.body !== null);
  if (isExpanded) return <ExpandedMessage accountId={accountId} message={message} />;

  return (
    <Panel testID="collapsed-message" style={styles.collapsed}>
      <MessageHeader
        message={message}
        subtitle={message.snippet}
        aria-expanded={false}
        style={styles.collapsedHeader}
        onPress={() => setIsExpanded(true)}
      />
    </Panel>
  );
});

function ExpandedMessage({ accountId, message }: MessagePanelProps) {
  const { t } = useTranslation('detail');
  const [areDetailsShown, setAreDetailsShown] = useState(false);
  // A refreshed thread omits the body of a message that is no longer among the newest.
  const [initialBody] = useState(message.body);
  const messageRef = { account_id: accountId, message_id: message.id };
  const { body, hasFailed, retry, imageStatus, showImages } = useMessageBody(
    messageRef,
    message.body ?? initialBody,
  );

  if (!body) {
    return <PendingMessage message={message} onRetry={hasFailed ? retry : undefined} />;
  }
  return (
    <Panel testID="message" style={styles.panel}>
      <MessageHeader
        message={message}
        subtitle={describeRecipients(t, body)}
        subtitleIcon={areDetailsShown ? 'expand-less' : 'expand-more'}
        aria-expanded={areDetailsShown}
        onPress={() => setAreDetailsShown(!areDetailsShown)}
      />
      {areDetailsShown && <MessageDetails message={message} body={body} />}
      {body.has_remote_images && imageStatus !== 'shown' && (
        <Banner
          role="none"
          tone={imageStatus === 'failed' ? 'warning' : 'primary'}
          icon="hide-image"
          message={t(`images.${imageStatus}`)}
          action={{ label: t('images.show'), onPress: showImages }}
        />
      )}
      <MessageBody body={body} allowsRemoteImages={imageStatus === 'shown'} />
      {body.attachments.length > 0 && (
        <View style={styles.attachments}>
          {body.attachments.map((attachment) => (
            <AttachmentRow key={attachment.index} messageRef={messageRef} attachment={attachment} />
          ))}
        </View>
      )}
    </Panel>
  );
}

type PendingMessageProps = {
  message: Pick<ThreadMessage, 'sender' | 'received_at' | 'snippet'>;
  /** Replaces the message about the connection. */
  error?: string;
  /** Given once loading has failed. */
  onRetry?: () => void;
};

/** What is known of a message while its body loads, or after that has failed. */
export function PendingMessage({ message, error, onRetry }: PendingMessageProps) {
  const { t } = useTranslation(['detail', 'common']);
  const isOnline = useIsOnline();

  return (
    <Panel style={styles.panel}>
      <MessageHeader message={message} subtitle={message.sender.address} />
      {onRetry ? (
        <>
          {message.snippet ? <Text color="textSecondary">{message.snippet}</Text> : null}
          <Banner
            icon={isOnline ? 'error-outline' : 'cloud-off'}
            message={error ?? t(isOnline ? 'body.failed' : 'body.offline')}
            action={{ label: t('common:retry'), onPress: onRetry }}
          />
        </>
      ) : (
        <MessageBodySkeleton />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  collapsed: { padding: 0 },
  collapsedHeader: { paddingHorizontal: PANEL_PADDING, paddingVertical: 10 },
  attachments: { gap: spacing.sm },
});
