/** Removes expired login codes from the phone without waiting for the server. */
import type { Card } from '@/lib/api/types';
import { getServices } from '@/lib/services/registry';
import { useCardsStore } from '@/lib/stores/cards-store';
import { getCurrentTime } from '@/lib/stores/current-time';
import { useListStore } from '@/lib/stores/list-store';

import { useNotificationStore } from './notification-store';
import { cancelNotifications } from './presenter';

const MASK_CHARACTER = '•';

/** The expiry of the code that `card` still holds, in epoch ms; otherwise Infinity. */
function getCardExpiry({ login_code: loginCode }: Card): number {
  return loginCode?.code ? Date.parse(loginCode.expires_at) : Infinity;
}

function maskCard(card: Card): Card {
  if (!card.login_code) return card;
  const pattern = new RegExp([...card.login_code.code].join('[\\s-]?'), 'g');
  const maskText = (text: string) =>
    text.replace(pattern, (match) => match.replace(/\d/g, MASK_CHARACTER));
  return {
    ...card,
    subject: maskText(card.subject),
    summary: maskText(card.summary),
    preview: maskText(card.preview),
    // A non-null `login_code` keeps the card out of storage until the server's copy replaces it.
    login_code: { ...card.login_code, code: '' },
  };
}

function listHeldCards(): Card[] {
  const listPages = Object.values(useListStore.getState().pagesByFilter);
  return [
    ...useCardsStore.getState().cards.values(),
    ...listPages.flatMap((pages) => pages?.cards ?? []),
  ];
}

export function removeExpiredCodes(): Promise<void> {
  const now = getCurrentTime();
  const isExpired = (card: Card) => getCardExpiry(card) <= now;
  const maskIfExpired = (card: Card) => (isExpired(card) ? maskCard(card) : card);
  if (listHeldCards().some(isExpired)) {
    useCardsStore.setState(({ cards }) => ({
      cards: new Map([...cards].map(([key, card]) => [key, maskIfExpired(card)])),
    }));
    useListStore.setState(({ pagesByFilter }) => ({
      pagesByFilter: Object.fromEntries(
        Object.entries(pagesByFilter).map(([key, pages]) => [
          key,
          pages && { ...pages, cards: pages.cards.map(maskIfExpired) },
        ]),
      ),
    }));
  }
  return cancelNotifications(({ expiresAt }) => expiresAt !== null && expiresAt <= now);
}

function findNextExpiry(): number {
  const records = Object.values(useNotificationStore.getState().records);
  return [
    ...listHeldCards().map(getCardExpiry),
    ...records.map(({ status, expiresAt }) => (status === 'shown' && expiresAt) || Infinity),
  ].reduce((earliest, expiry) => Math.min(earliest, expiry), Infinity);
}

/** Calls `onExpiry` when a code that the phone holds expires. Returns a function that stops. */
export function watchCodeExpiry(onExpiry: () => void): () => void {
  const { clock, timers } = getServices();
  let cancelTimer = () => {};

  function scheduleNextExpiry(): void {
    cancelTimer();
    const delayMs = findNextExpiry() - getCurrentTime();
    if (delayMs === Infinity) return;
    cancelTimer = timers.schedule(
      () => {
        onExpiry();
        scheduleNextExpiry();
      },
      Math.max(delayMs, 0),
    );
  }

  const unsubscribers = [
    useCardsStore.subscribe(scheduleNextExpiry),
    useListStore.subscribe(scheduleNextExpiry),
    useNotificationStore.subscribe(scheduleNextExpiry),
    clock.subscribe(scheduleNextExpiry),
  ];
  scheduleNextExpiry();
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    cancelTimer();
  };
}
