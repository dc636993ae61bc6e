import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { MessageBody } from '@/lib/api/threads';
import { flushPromises } from '@/test/app-data';
import { getFakeServices } from '@/test/fake-services';
import { renderThread } from '@/test/render-thread';
import { buildBody, buildTextContent, buildThread, getBodyRoute } from '@/test/thread-factories';

import { REPORT_TIMEOUT_MS } from './use-html-layout';

const ATTACHMENT = {
  index: 2,
  name: 'plan.pdf',
  content_type: 'application/pdf',
  size_bytes: 2.4e6,
};
const HTML_CONTENT = { html: '<h1>News</h1>', has_own_colors: false };

async function renderBody(overrides: Partial<MessageBody>) {
  await renderThread(buildThread({ body: buildBody(overrides) }));
  await screen.findByTestId('message');
}

test('quoted text is collapsed until it is asked for', async () => {
  await renderBody({ quoted_content: buildTextContent('> Lunch?') });
  expect(screen.queryByText('> Lunch?')).toBeNull();

  fireEvent.press(screen.getByText('Show quoted text'));

  expect(screen.getByText('> Lunch?')).toBeOnTheScreen();
});

test('the recipients line expands to full addresses', async () => {
  await renderBody({ cc: [{ address: 'tom@example.com', name: 'Weber, Tom', is_user: false }] });

  fireEvent.press(screen.getByText('to you, Tom'));

  expect(screen.getByText('Weber, Tom <tom@example.com>')).toBeOnTheScreen();
});

test('a link opens outside the app', async () => {
  await renderBody({ content: buildTextContent('the plan', 'https://example.com/plan') });

  fireEvent.press(screen.getByText('the plan'));

  expect(getFakeServices().links.openUrl).toHaveBeenCalledWith('https://example.com/plan');
});

test('a link to another app is ignored', async () => {
  await renderBody({ content: HTML_CONTENT });

  fireEvent(screen.getByTestId('html-view'), 'linkPress', 'topcard://settings');

  expect(getFakeServices().links.openUrl).not.toHaveBeenCalled();
});

test('the HTML view grows to its content', async () => {
  await renderBody({ content: HTML_CONTENT });

  fireEvent(screen.getByTestId('html-view'), 'contentHeight', 1_500);

  expect(screen.getByTestId('html-view')).toHaveProp('height', 1_500);
});

test('the HTML view scrolls by itself when it reports no height', async () => {
  await renderBody({ content: HTML_CONTENT });

  fireEvent(screen.getByTestId('html-view'), 'load');
  act(() => getFakeServices().clock.advance(REPORT_TIMEOUT_MS));

  expect(screen.getByTestId('html-view')).toHaveProp('isScrollable', true);
  expect(screen.getByTestId('html-view').props.height).toBeGreaterThan(300);
});

test('Show images replaces the body with its remote variant', async () => {
  const thread = buildThread({
    body: buildBody({ content: HTML_CONTENT, has_remote_images: true }),
  });
  const html = '<img src="https://example.com/a.png">';
  await renderThread(thread, {
    [getBodyRoute(thread.card)]: ({ params }) =>
      params.allows_remote_images && buildBody({ content: { ...HTML_CONTENT, html } }),
  });

  fireEvent.press(await screen.findByText('Show images'));

  await waitFor(() => expect(screen.getByTestId('html-view').props.html).toContain(html));
});

test('an attachment is listed with its size', async () => {
  await renderBody({ attachments: [ATTACHMENT] });

  expect(screen.getByText('2.4 MB')).toBeOnTheScreen();
});

test('opening and then sharing an attachment downloads it once', async () => {
  await renderBody({ attachments: [ATTACHMENT] });
  const { files } = getFakeServices();

  fireEvent.press(screen.getByLabelText('Open plan.pdf'));
  await flushPromises();
  fireEvent.press(screen.getByLabelText('Share plan.pdf'));
  await flushPromises();

  expect(files.download.mock.calls).toEqual([
    [expect.objectContaining({ url: expect.stringMatching(/\/attachments\/2$/) })],
  ]);
  expect(files.share.mock.calls).toEqual(files.open.mock.calls);
});

test('a failed download says so', async () => {
  await renderBody({ attachments: [ATTACHMENT] });
  getFakeServices().files.download.mockRejectedValue(new Error('Timeout'));

  fireEvent.press(screen.getByLabelText('Open plan.pdf'));

  expect(await screen.findByText('That file didn’t download. Try again.')).toBeOnTheScreen();
});
