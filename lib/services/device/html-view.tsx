import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type NativeScrollEvent } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { HtmlViewProps } from '../html-view';

type ScrollSizes = Pick<NativeScrollEvent, 'contentSize' | 'layoutMeasurement'>;

/** Without this, the library would hand every URL outside its own list to `Linking`. */
const ALL_ORIGINS = ['*'];

export function DeviceHtmlView({
  html,
  height,
  isScrollable,
  label,
  onContentHeight,
  onLoad,
  onLinkPress,
}: HtmlViewProps) {
  const { fontScale } = useWindowDimensions();
  const [restartCount, setRestartCount] = useState(0);
  const restartView = () => setRestartCount((count) => count + 1);

  function handleNavigation({ url }: WebViewNavigation): boolean {
    if (url === 'about:blank') return true;
    onLinkPress(url);
    return false;
  }

  function handleScroll({ contentSize, layoutMeasurement }: ScrollSizes) {
    // iOS also reports a scroll before the document has a size.
    if (contentSize.height <= layoutMeasurement.height) return;
    // A pinch enlarges the content in both directions; the view keeps its unzoomed height.
    const zoom = Math.max(contentSize.width / layoutMeasurement.width, 1);
    onContentHeight(contentSize.height / zoom);
  }

  return (
    <View style={{ height }}>
      <WebView
        key={restartCount}
        aria-label={label}
        source={{ html }}
        javaScriptEnabled={false}
        domStorageEnabled={false}
        thirdPartyCookiesEnabled={false}
        allowsLinkPreview={false}
        setSupportMultipleWindows={false}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={handleNavigation}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        onLoadEnd={onLoad}
        onContentProcessDidTerminate={restartView}
        onRenderProcessGone={restartView}
        // On Android this takes every drag from the parent, so it is on only while needed.
        nestedScrollEnabled={isScrollable}
        bounces={false}
        overScrollMode="never"
        automaticallyAdjustContentInsets={false}
        textZoom={Math.round(fontScale * 100)}
        style={styles.view}
      />
    </View>
  );
}

const styles = StyleSheet.create({ view: { backgroundColor: 'transparent' } });
