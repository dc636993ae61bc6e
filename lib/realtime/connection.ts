import { create } from 'zustand';

import { getServices } from '@/lib/services/registry';

import { publishEvent } from './events';

const REJECTED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** The server sends `ping` more often than this, so longer silence means a dead connection. */
const SILENCE_TIMEOUT_MS = 75_000;

export interface ConnectionOptions {
  token: string;
  onRejected: () => void;
}

/** The number of features that keep the connection open while the app is in the background. */
export const useConnectionHolds = create(() => ({ holdCount: 0 }));

/** Keeps the connection open in the background until the returned function is called. */
export function holdConnection(): () => void {
  let isHeld = true;
  useConnectionHolds.setState(({ holdCount }) => ({ holdCount: holdCount + 1 }));
  return () => {
    if (isHeld) useConnectionHolds.setState(({ holdCount }) => ({ holdCount: holdCount - 1 }));
    isHeld = false;
  };
}

/** Publishes the server's events, reconnecting until the returned function is called. */
export function openConnection(options: ConnectionOptions): () => void {
  const { apiBaseUrl, timers } = getServices();
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/events`;
  let socket: WebSocket | null = null;
  let cancelTimer = () => {};
  let failureCount = 0;

  function setTimer(callback: () => void, delayMs: number): void {
    cancelTimer();
    cancelTimer = timers.schedule(callback, delayMs);
  }

  function disconnect(): void {
    cancelTimer();
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function reconnectAfterBackoff(): void {
    disconnect();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // Jitter spreads the reconnections of all phones after a server restart.
    setTimer(connect, delayMs * (0.5 + Math.random() / 2));
  }

  function connect(): void {
    socket = new WebSocket(url);
    setTimer(reconnectAfterBackoff, SILENCE_TIMEOUT_MS);
    socket.onopen = () => socket?.send(JSON.stringify({ token: options.token }));
    socket.onmessage = (message: MessageEvent<string>) => {
      failureCount = 0;
      setTimer(reconnectAfterBackoff, SILENCE_TIMEOUT_MS);
      const { type, data } = JSON.parse(message.data) as { type: string; data?: unknown };
      publishEvent(type, data);
    };
    socket.onclose = (event) => {
      if (event.code !== REJECTED_CLOSE_CODE) return reconnectAfterBackoff();
      disconnect();
      options.onRejected();
    };
  }

  connect();
  return disconnect;
}
