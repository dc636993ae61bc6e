export type NotificationPermission = 'granted' | 'denied';

export type NotificationKind = 'mail' | 'login_code' | 'todo' | 'later' | 'plan' | 'search';

/** What a tap on the notification opens. */
export type NotificationTarget =
  | { type: 'thread'; account_id: string; thread_id: string; message_id: string }
  | { type: 'plans' }
  | { type: 'search'; query_id: string };

export type NotificationPayload = {
  /** Showing a second payload with the same id replaces the first. */
  id: string;
  /** Increases when newer mail is merged in. A revision above 1 makes no sound. */
  revision: number;
  kind: NotificationKind;
  title: string;
  body: string;
  target: NotificationTarget;
  login_code: { code: string; expires_at: string } | null;
};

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
  /** Tells the server that this device accepts notifications. */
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
