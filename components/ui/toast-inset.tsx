import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useId, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { removeToastInset, setToastInset } from '@/lib/stores/toast-store';

/** A View for controls at the bottom of a screen. While it is on screen, toasts appear above it. */
export function ToastInset(props: Omit<ViewProps, 'onLayout'>) {
  const id = useId();
  const viewRef = useRef<View>(null);
  const isFocused = useIsFocused();
  const frame = useSafeAreaFrame();
  const [top, setTop] = useState<number | null>(null);

  useEffect(() => {
    if (!isFocused || top === null) return;
    setToastInset(id, frame.height - top);
    return () => removeToastInset(id);
  }, [id, isFocused, top, frame.height]);

  const measureTop = useCallback(() => {
    viewRef.current?.measure((_x, _y, _width, height, _pageX, pageY) =>
      setTop(height > 0 ? pageY : null),
    );
  }, []);

  // `onLayout` does not fire when only an ancestor moves, as when the window is resized.
  useEffect(measureTop, [measureTop, frame.height]);

  return <View ref={viewRef} collapsable={false} onLayout={measureTop} {...props} />;
}
