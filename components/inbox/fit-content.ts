import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a View's height, which is null until its first layout, and the handler that sets it. */
export function useMeasuredHeight() {
  const [height, setHeight] = useState<number | null>(null);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height);
  return [height, onLayout] as const;
}

/** Returns how many items of `itemHeight` fit in `height`, allowing for rounding to pixels. */
export function countFittingItems(height: number, itemHeight: number): number {
  return Math.max(0, Math.floor((height + 1) / itemHeight));
}
