import type { ApiError } from '@/lib/api/client';
import type { ActionKind, ActionPayload, ActionResponse } from '@/lib/api/types';
import type { QueuedActionOf } from '@/lib/triage/queued-action';

/** A feature's hooks into the life of its queued actions. */
export interface ActionHandlers<Kind extends ActionKind> {
  /**
   * Runs before each try and returns the payload to post, which is not stored. An `ApiError`
   * counts as a failure of that try; any other error fails the action with `prepare_failed`.
   */
  prepare?(action: QueuedActionOf<Kind>): Promise<ActionPayload<Kind>>;
  onSuccess?(action: QueuedActionOf<Kind>, response: ActionResponse<Kind>): void;
  /** Runs when the action becomes "Not synced". It stays queued unless this discards it. */
  onFailure?(action: QueuedActionOf<Kind>, error: ApiError): void;
  /** Runs when Undo or Discard removes the action without a successful request. */
  onCancel?(action: QueuedActionOf<Kind>): void;
}

const handlersByKind = new Map<ActionKind, unknown>();

/**
 * Sets the handlers of `kind`. Call it at module level, so that they are in place before actions
 * restored from storage are sent.
 */
export function registerActionHandlers<Kind extends ActionKind>(
  kind: Kind,
  handlers: ActionHandlers<Kind>,
): void {
  handlersByKind.set(kind, handlers);
}

export function getActionHandlers<Kind extends ActionKind>(kind: Kind): ActionHandlers<Kind> {
  return (handlersByKind.get(kind) ?? {}) as ActionHandlers<Kind>;
}
