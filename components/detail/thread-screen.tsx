import { useNavigation, useRoute } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { recordOpen } from '@/components/mail/card-commands';
import { LoginCodePanel } from '@/components/notifications/login-code-panel';
import { ThreadPlans } from '@/components/plans/thread-plans';
import { Banner } from '@/components/ui/banner';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { ApiError } from '@/lib/api/client';
import type { Thread } from '@/lib/api/threads';
import type { Card } from '@/lib/api/types';
import { useDisplayedCard, useStoredCard } from '@/lib/stores/displayed-cards';
import { getThreadKey } from '@/lib/triage/cards';
import type { RootScreenProps } from '@/navigation/types';

import { MessageBodySkeleton } from './message-body';
import { MessageList } from './message-list';
import { PendingMessage } from './message-panel';
import { ThreadActions } from './thread-actions';
import { ThreadFooter } from './thread-footer';
import { ThreadHeading } from './thread-heading';
import { ThreadSummary } from './thread-summary';
import { useCachedThread, useThread } from './use-thread';

export function ThreadScreen() {
  const { accountId, threadId } = useRoute<RootScreenProps<'Thread'>['route']>().params;
  // A notification can change the route's parameters; the key resets the other thread's state.
  const key = getThreadKey({ account_id: accountId, thread_id: threadId });
  return <ThreadLoader key={key} accountId={accountId} threadId={threadId} />;
}

type ThreadIds = { accountId: string; threadId: string };

/** The file is read in less time than a skeleton takes to render, so none is shown meanwhile. */
function ThreadLoader({ accountId, threadId }: ThreadIds) {
  const cachedThread = useCachedThread(accountId, threadId);
  if (cachedThread === undefined) return null;
  return <ThreadView accountId={accountId} threadId={threadId} cachedThread={cachedThread} />;
}

type ThreadViewProps = ThreadIds & { cachedThread: Thread | null };

function ThreadView({ accountId, threadId, cachedThread }: ThreadViewProps) {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  const { data: thread, error, isFetching, refetch } = useThread(accountId, threadId, cachedThread);
  const isOnline = useIsOnline();
  const storedCard = useStoredCard(accountId, threadId);
  const card = useDisplayedCard(thread?.card) ?? storedCard;
  // Deferred, because a change of the queue renders the screens underneath again.
  useOpenRecord(useDeferredValue(card, null));

  const failure = isFetching ? null : error;
  const errorCode = failure instanceof ApiError ? failure.code : null;
  const errorMessage = errorCode === 'reauth_needed' ? t('body.reauthNeeded') : undefined;
  const retry = failure ? () => void refetch() : undefined;
  const leaveScreen = () => navigation.isFocused() && navigation.goBack();

  if (errorCode === 'not_found') {
    return (
      <Screen isScrollable header={<Header leading="back" />}>
        <EmptyState
          icon="delete-outline"
          tone="neutral"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.back'), onPress: leaveScreen }}
        />
      </Screen>
    );
  }
  if (!card) {
    return (
      <Screen isScrollable header={<Header leading="back" />}>
        {retry ? <ErrorState message={errorMessage} onRetry={retry} /> : <ThreadSkeleton />}
      </Screen>
    );
  }

  const isOutdated = thread && (!thread.is_complete || thread.card.message_id !== card.message_id);
  // Done applies up to the displayed message, which is older than the card's in a stale thread.
  const displayedCard = thread ? { ...card, message_id: thread.card.message_id } : card;
  return (
    <Screen
      isScrollable
      hasFooterSurface
      testID="thread-screen"
      contentStyle={styles.content}
      header={
        <Header
          leading="back"
          actions={<ThreadActions card={displayedCard} thread={thread} onLeave={leaveScreen} />}
        />
      }
      footer={<ThreadFooter card={displayedCard} thread={thread} onLeave={leaveScreen} />}
    >
      <ThreadHeading card={card} />
      {isOutdated && !isOnline && <Banner icon="cloud-off" message={t('outdated')} />}
      {thread?.has_summary && <ThreadSummary thread={thread} />}
      {card.login_code && <LoginCodePanel loginCode={card.login_code} />}
      <ThreadPlans card={card} />
      {thread ? (
        <MessageList accountId={accountId} messages={thread.messages} />
      ) : (
        <PendingMessage
          message={{ ...card, snippet: `${card.summary}\n\n${card.preview}`.trim() }}
          error={errorMessage}
          onRetry={retry}
        />
      )}
    </Screen>
  );
}

/** Queues one `open` for the screen, as soon as the card is known. */
function useOpenRecord(card: Card | null | undefined): void {
  const isRecorded = useRef(false);
  useEffect(() => {
    if (!card || isRecorded.current) return;
    isRecorded.current = true;
    recordOpen(card);
  }, [card]);
}

function ThreadSkeleton() {
  return (
    <View style={styles.content}>
      <Skeleton width={150} height={26} />
      <Skeleton width="80%" height={24} />
      <Panel>
        <MessageBodySkeleton />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
