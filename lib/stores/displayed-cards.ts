/** What screens show: the server's cards with the pending actions applied on top. */
import { useMemo } from 'react';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Card } from '@/lib/api/types';
import { getThreadKey } from '@/lib/triage/cards';
import { applyOverlay, createOverlay, type Overlay } from '@/lib/triage/overlay';
import { selectReminders, type Reminder } from '@/lib/triage/reminders';

import { useCardsStore } from './cards-store';
import { getCurrentTime } from './current-time';
import { selectDoneAction, useProfileStore } from './profile-store';
import { getActions, useQueueStore } from './queue-store';

interface DisplayState {
  overlay: Overlay;
  /** The working set with the overlay applied, in no defined order. */
  cards: readonly Card[];
}

function computeDisplayState(): DisplayState {
  const actions = getActions();
  const overlay = createOverlay(actions, selectDoneAction(useProfileStore.getState()));
  return { overlay, cards: applyOverlay(useCardsStore.getState().cards, actions, overlay) };
}

// A derived store computes the overlay once for each change, however many screens read it.
export const useDisplayStore = create<DisplayState>(computeDisplayState);

const updateDisplayState = () => useDisplayStore.setState(computeDisplayState());
useQueueStore.subscribe(updateDisplayState);
useCardsStore.subscribe((state, previous) => {
  if (state.cards !== previous.cards) updateDisplayState();
});
useProfileStore.subscribe((state, previous) => {
  if (selectDoneAction(state) !== selectDoneAction(previous)) updateDisplayState();
});

/** Returns the displayed card of a thread in the working set, which is available offline. */
export function useStoredCard(accountId: string, threadId: string): Card | undefined {
  return useDisplayStore(({ cards }) =>
    cards.find((card) => card.thread_id === threadId && card.account_id === accountId),
  );
}

/** Returns `card`, or the working set's live copy of it, with the pending actions applied. */
export function useDisplayedCard(card: Card): Card;
export function useDisplayedCard(card: Card | undefined): Card | undefined;
export function useDisplayedCard(card: Card | undefined): Card | undefined {
  const overlay = useDisplayStore((state) => state.overlay);
  const storedCard = useCardsStore((state) => card && state.cards.get(getThreadKey(card)));
  const newestCard = storedCard ?? card;
  return useMemo(() => newestCard && overlay(newestCard), [newestCard, overlay]);
}

/** Returns the future Later and Todo times, pending actions included, soonest first. */
export function getReminders(): Reminder[] {
  return selectReminders(useDisplayStore.getState().cards, getCurrentTime());
}

/** Calls `listener` whenever a change of cards alters the ids or times of `getReminders()`. */
export function subscribeToReminders(listener: (reminders: Reminder[]) => void): () => void {
  const describe = (reminders: Reminder[]) =>
    reminders.map(({ kind, card, dueAt }) => `${kind}/${getThreadKey(card)}/${dueAt}`);
  let previous = describe(getReminders());
  return useDisplayStore.subscribe(() => {
    const reminders = getReminders();
    const current = describe(reminders);
    if (shallow(current, previous)) return;
    previous = current;
    listener(reminders);
  });
}
