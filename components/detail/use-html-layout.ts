import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { MIN_DOCUMENT_HEIGHT } from '@/lib/reading/html-document';
import { useServices } from '@/lib/services/context';

/** Only a document that overflows reports its height, so the view starts lower than any. */
const INITIAL_HEIGHT = MIN_DOCUMENT_HEIGHT - 4;
/** Past this, the view scrolls by itself instead of allocating a larger native layer. */
const MAX_HEIGHT = 30_000;
const SCROLLABLE_WINDOW_FRACTION = 0.6;
/** How long after its load a document may take to report its height. */
export const REPORT_TIMEOUT_MS = 250;
/** A remote image can hold back the end of the load indefinitely. */
const LOAD_TIMEOUT_MS = 3_000;

/**
 * Sizes the view of one document. It is as high as the document once that has reported its height.
 * If no report comes, it gets a fixed height and scrolls by itself, which needs no measurement.
 */
export function useHtmlLayout() {
  const { timers } = useServices();
  const { height: windowHeight } = useWindowDimensions();
  const [contentHeight, setContentHeight] = useState<number | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  const isMeasured = contentHeight !== null;
  useEffect(() => {
    if (isMeasured) return;
    const timeoutMs = isLoaded ? REPORT_TIMEOUT_MS : LOAD_TIMEOUT_MS;
    return timers.schedule(() => setHasTimedOut(true), timeoutMs);
  }, [isLoaded, isMeasured, timers]);

  const isScrollable = isMeasured ? contentHeight > MAX_HEIGHT : hasTimedOut;
  const scrollableHeight = Math.round(windowHeight * SCROLLABLE_WINDOW_FRACTION);
  return {
    height: isScrollable ? scrollableHeight : (contentHeight ?? INITIAL_HEIGHT),
    isScrollable,
    onContentHeight: (height: number) => setContentHeight(Math.ceil(height)),
    onLoad: () => setIsLoaded(true),
  };
}
