import { createUserStore } from './user-store';

const MAX_RECENT_SEARCH_COUNT = 6;

/** Newest first. */
export const useRecentSearchesStore = createUserStore<{ texts: string[] }>(
  { texts: [] },
  { name: 'recent-searches', version: 1 },
);

export function recordRecentSearch(text: string): void {
  useRecentSearchesStore.setState(({ texts }) => {
    const otherTexts = texts.filter((other) => other.toLowerCase() !== text.toLowerCase());
    return { texts: [text, ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ texts: [] });
}
