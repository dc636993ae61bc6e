/** Stops the browser's own gesture handling from changing taps in ways that a phone does not. */
export function installTouchCorrections(): void {
  // Chromium starts a fling even over a `touch-action: none` element, and then swallows the next
  // tap to stop it: Undo would ignore a tap that closely follows a swipe.
  addEventListener(
    'touchmove',
    (event) => {
      const target = event.target as Element;
      const isGesture = target.closest('[style*="touch-action: none"]') !== null;
      if (isGesture && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );

  // Lifting the finger after a long press would click the scrim of the sheet that it opened.
  addEventListener('touchend', (event) => {
    const touch = event.changedTouches[0];
    const topElement = touch && document.elementFromPoint(touch.clientX, touch.clientY);
    const findDialog = (element: Element) => element.closest('[aria-modal]');
    const isCovered = topElement && findDialog(topElement) !== findDialog(event.target as Element);
    if (isCovered && event.cancelable) event.preventDefault();
  });
}
