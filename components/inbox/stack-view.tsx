import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { clearBundle } from '@/components/mail/card-commands';
import { useCardActions } from '@/components/mail/use-card-actions';
import { ErrorState } from '@/components/ui/empty-state';
import { ignoreApiError } from '@/lib/api/client';
import { refreshCards, useCardsStore } from '@/lib/stores/cards-store';
import { dismissGestureHint } from '@/lib/stores/view-store';
import { getCardItem, type DeckItem } from '@/lib/triage/deck';
import type { Stack } from '@/lib/triage/stack-order';
import type { SwipeDirection } from '@/lib/triage/swipe';

import { DeckFrame } from './card-surface';
import { InboxZero } from './inbox-zero';
import { SkeletonCard } from './skeleton-card';
import { StackButtons } from './stack-buttons';
import { SwipeCard } from './swipe-card';
import { useDeck } from './use-deck';
import { useFrozenCards } from './use-frozen-cards';
import { filterStack, retainCard } from './use-stack';
import { useSyncProgressText } from './use-sync-progress-text';

/** Returns a handler that queues a swipe's action and reports whether the item leaves the Stack. */
function useSwipeHandler(bundleCount: number) {
  const actions = useCardActions();
  return useCallback(
    (item: DeckItem, direction: SwipeDirection): boolean => {
      dismissGestureHint();
      if (item.type === 'bundle') {
        clearBundle(item.cards);
        // Mail that arrived since the Bundle was shown takes its place.
        return item.cards.length >= bundleCount;
      }
      if (direction === 'right') actions.markDone(item.card);
      if (direction === 'left') actions.saveForLater(item.card);
      if (direction === 'down') actions.mute(item.card);
      return direction !== 'down' || !item.card.has_written_to_sender;
    },
    [actions, bundleCount],
  );
}

/** `stack` has all accounts. Give this a new `key` when `accountId` changes. */
export function StackView({ stack, accountId }: { stack: Stack; accountId: string | null }) {
  const { t } = useTranslation('inbox');
  const [topKey, setTopKey] = useState<string>();
  const filteredStack = useMemo(() => filterStack(stack, accountId), [stack, accountId]);
  const { cards, bundle } = useMemo(
    () => retainCard(filteredStack, topKey),
    [filteredStack, topKey],
  );
  const syncProgressText = useSyncProgressText(accountId);
  const hasLoaded = useCardsStore((state) => state.refreshedAt !== null);
  const hasRefreshFailed = useCardsStore((state) => state.hasRefreshFailed);

  const shownBundle = useFrozenCards(bundle, cards.length === 0 && syncProgressText === null);
  const items = useMemo((): DeckItem[] => {
    const cardItems = cards.map(getCardItem);
    if (shownBundle.length === 0) return cardItems;
    return [...cardItems, { type: 'bundle', key: 'bundle', cards: shownBundle }];
  }, [cards, shownBundle]);

  const { deck, setDragging, removeLeavingItem } = useDeck(items);
  const { top, next, entrance, leaving } = deck;
  if (top?.key !== topKey) setTopKey(top?.key);
  const dragProgress = useSharedValue(0);
  const onSwipe = useSwipeHandler(bundle.length);

  // A new next card mounts in a later render, which keeps it off the frame of a swipe or a cold
  // start. After an entrance, the next card is the previous top, which has to stay on screen.
  const showsNext = useDeferredValue(next?.key, '') === next?.key || entrance !== null;

  const isLoading = !top && (syncProgressText !== null || !hasLoaded);
  const hasFailed = isLoading && !hasLoaded && hasRefreshFailed;
  const isEmpty = !top && !isLoading;
  // Bottom to top. One keyed list keeps each card mounted as its position changes.
  const layers = [
    ...(next && showsNext ? [{ item: next, position: 'next', edge: null } as const] : []),
    ...(top ? [{ item: top, position: 'top', edge: entrance } as const] : []),
    ...[...leaving].reverse().map((layer) => ({ ...layer, position: 'leaving' }) as const),
  ];

  if (hasFailed) {
    return (
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <ErrorState onRetry={() => refreshCards().catch(ignoreApiError)} />
      </ScrollView>
    );
  }
  return (
    <View style={styles.container}>
      {isEmpty && (
        <View style={styles.backdrop}>
          <InboxZero accountId={accountId} hiddenCount={stack.cards.length + stack.bundle.length} />
        </View>
      )}
      {(!isEmpty || leaving.length > 0) && (
        <DeckFrame edgeCount={isLoading || top?.type === 'bundle' ? 2 : deck.items.length - 1}>
          {isLoading && <SkeletonCard note={syncProgressText ?? t('sync.starting')} />}
          {layers.map((layer) => (
            <SwipeCard
              key={layer.item.key}
              {...layer}
              dragProgress={dragProgress}
              onDraggingChange={setDragging}
              onSwipe={onSwipe}
              onExited={removeLeavingItem}
            />
          ))}
        </DeckFrame>
      )}
      {(!isEmpty || leaving.length > 0) && (
        <View aria-hidden={isEmpty} style={isEmpty && styles.invisible}>
          <StackButtons item={top} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  backdrop: { position: 'absolute', inset: 0 },
  // Holds the size of the last card while it flies out over Inbox zero.
  invisible: { opacity: 0 },
});
