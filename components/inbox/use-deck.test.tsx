import { act, renderHook } from '@testing-library/react-native';

import { getCardItem, type DeckItem } from '@/lib/triage/deck';
import { buildCard } from '@/test/factories';
import { TestProviders } from '@/test/render';

import { useDeck } from './use-deck';

it('keeps the dragged card on top even when it leaves the Stack', () => {
  const [dragged, arrival] = [getCardItem(buildCard()), getCardItem(buildCard())];
  const { result, rerender } = renderHook((items: DeckItem[]) => useDeck(items), {
    initialProps: [dragged],
    wrapper: TestProviders,
  });
  act(() => result.current.setDragging(true));

  rerender([arrival]);
  expect(result.current.deck.top).toBe(dragged);

  act(() => result.current.setDragging(false));
  expect(result.current.deck.top).toBe(arrival);
});
