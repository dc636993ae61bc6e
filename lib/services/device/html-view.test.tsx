import { render, screen } from '@testing-library/react-native';
import { act } from 'react';

import { DeviceHtmlView } from './html-view';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderView() {
  const callbacks = { onContentHeight: jest.fn(), onLoad: jest.fn(), onLinkPress: jest.fn() };
  render(
    <DeviceHtmlView
      html="<p>Hi</p>"
      height={120}
      isScrollable={false}
      label="Email"
      {...callbacks}
    />,
  );
  return { ...callbacks, webViewProps: screen.getByLabelText('Email').props };
}

test('scripts are off', () => {
  expect(renderView().webViewProps.javaScriptEnabled).toBe(false);
});

test('a link is reported and not followed', () => {
  const { webViewProps, onLinkPress } = renderView();

  const isFollowed = webViewProps.onShouldStartLoadWithRequest({ url: 'https://example.com/' });

  expect(isFollowed).toBe(false);
  expect(onLinkPress).toHaveBeenCalledWith('https://example.com/');
});

test('a scroll reports the unzoomed height of the document', () => {
  const { webViewProps, onContentHeight } = renderView();
  const nativeEvent = {
    contentSize: { width: 600, height: 1_800 },
    layoutMeasurement: { width: 300, height: 120 },
  };

  act(() => webViewProps.onScroll({ nativeEvent }));

  expect(onContentHeight).toHaveBeenCalledWith(900);
});

test('a scroll before the document has a size reports no height', () => {
  const { webViewProps, onContentHeight } = renderView();
  const size = { width: 300, height: 120 };

  act(() => webViewProps.onScroll({ nativeEvent: { contentSize: size, layoutMeasurement: size } }));

  expect(onContentHeight).not.toHaveBeenCalled();
});
