import { useWindowDimensions } from 'react-native';

/** In points at the user's text size. Below it, a row has no room for decoration beside its text. */
const MIN_DECORATED_WIDTH = 250;

export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_DECORATED_WIDTH;
}
