import { useSessionStore } from '@/lib/stores/session-store';
import {
  advanceTime,
  FakeWebSocket,
  flushPromises,
  setAppState,
  startSignedInApp,
} from '@/test/app-data';

import { holdConnection } from './connection';

async function startConnectedApp() {
  const app = await startSignedInApp();
  return { app, socket: FakeWebSocket.instances[0]! };
}

it('sends the token as the first frame, not in the URL', async () => {
  const { socket } = await startConnectedApp();

  socket.onopen?.();

  expect(socket.url).toBe('ws://api.test/events');
  expect(socket.send).toHaveBeenCalledWith('{"token":"token"}');
});

it('reconnects after the connection drops', async () => {
  const { socket } = await startConnectedApp();

  socket.onclose?.({ code: 1006 });
  await advanceTime(1_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('replaces a connection that has gone silent', async () => {
  await startConnectedApp();

  await advanceTime(76_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('signs out when the server rejects the token', async () => {
  const { socket } = await startConnectedApp();

  socket.onclose?.({ code: 4401 });
  await flushPromises();

  expect(useSessionStore.getState().status).toBe('signed_out');
});

it('closes in the background', async () => {
  const { socket } = await startConnectedApp();

  await setAppState('background');

  expect(socket.close).toHaveBeenCalled();
});

it('stays open in the background while a feature holds it', async () => {
  const { socket } = await startConnectedApp();
  const release = holdConnection();

  await setAppState('background');

  expect(socket.close).not.toHaveBeenCalled();
  release();
});

it('asks the server to poll Gmail on returning to the foreground', async () => {
  const { app } = await startConnectedApp();
  await setAppState('background');
  app.requests.length = 0;

  await setAppState('active');

  expect(app.requests.map(({ route }) => route)).toContain('POST /sync');
});
