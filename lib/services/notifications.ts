import type { Schemas } from '@/lib/api/types';

export type NotificationPermission = 'granted' | 'denied';

/** Showing a payload replaces an earlier one with its id. A revision above 1 makes no sound. */
export type NotificationPayload = Schemas['PushPayload'];
export type NotificationKind = NotificationPayload['kind'];
export type NotificationTarget = NotificationPayload['target'];

export type NotificationAction = 'done' | 'later' | 'copy';

export const ACTIONS_BY_KIND: Record<NotificationKind, NotificationAction[]> = {
  mail: ['done', 'later'],
  todo: ['done', 'later'],
  later: ['done', 'later'],
  login_code: ['copy'],
  plan: [],
  search: [],
};

export type NotificationResponse = {
  action: NotificationAction | 'open';
  payload: NotificationPayload;
};

/** The system's notification centre. */
export type Notifier = {
  /** Reports `denied` before the first request too, because Android does not tell them apart. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  show(payload: NotificationPayload): Promise<void>;
  /** Shows `payload` at `time`, also with the app closed. */
  schedule(payload: NotificationPayload, time: Date): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Removes displayed and scheduled notifications alike. */
  cancel(ids: string[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Call it once, as the entry point loads: the system may start the app just for a response. */
  setResponseHandler(handler: (response: NotificationResponse) => Promise<void>): void;
  /** The response that launched the app, if any. */
  getLaunchResponse(): Promise<NotificationResponse | null>;
};

export type PushService = {
  /**
   * Stores `token` with this session on the server. With no push vendor it is a random id, and
   * delivery does not depend on it: only a vendor's implementation would address a device by it.
   */
  register(token: string): Promise<void>;
  /** Presents a notification for `userId`, who is signed in on this device. */
  send(userId: string, payload: NotificationPayload): Promise<void>;
};

/** Keeps the process running while another app is in front. */
export type ForegroundService = {
  /** The system permits this only while the app is in front. */
  start(): Promise<void>;
  stop(): Promise<void>;
};

export type BackgroundService = {
  /** Call it once, as the entry point loads: the system may start the app just for `task`. */
  setPeriodicTask(task: () => Promise<void>): void;
  setPeriodicTaskEnabled(isEnabled: boolean): Promise<void>;
  /** Null where the platform has none. */
  foregroundService: ForegroundService | null;
};
