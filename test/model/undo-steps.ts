/** The three places that offer Undo, and the Retry and Discard of a stalled action. */
import type { Card, Schemas } from '@/lib/api/types';

import type { Intent } from './model';
import { recordIntents } from './user-steps';
import type { World } from './world';

/** Runs `command`, which undoes `targets` and queues an `undo` for those that may have been sent. */
function recordUndo(world: World, targets: readonly Intent[], command: () => void): void {
  world.logDetail(`withdraws ${targets.map(({ id }) => id.slice(-4))}`);
  const undoIntents = recordIntents(world, command, () => ({ values: [] }));
  for (const target of targets) {
    const action = world.phone.app
      .getActions()
      .findLast((entry) => entry.kind === 'undo' && entry.payload.action_id === target.id);
    const undoIntent = undoIntents.find(({ id }) => id === action?.id);
    if (undoIntent) {
      const labelKeys = [...target.values.keys()].filter((key) => key.endsWith(world.doneLabel));
      undoIntent.target = target;
      undoIntent.allowedChanges = new Set(labelKeys.map((key) => `+${key}`));
    }
    world.incrementCount(target.wasRequested ? 'undos after the request' : 'undos before it');
    world.model.undoIntent(target);
    world.undoneIntents.add(target);
  }
}

export function undoFromToast(world: World): void {
  const { app } = world.phone;
  const toast = app.useToastStore.getState().toasts.at(-1);
  const button = toast?.actions?.find(({ label }) => label === 'Undo');
  if (!toast || !button) return;
  // A send whose request has started stands, and the app says so.
  const targets = (world.intentsByToast.get(toast) ?? []).filter(
    (intent) =>
      !world.undoneIntents.has(intent) && !(intent.kind === 'send' && intent.wasRequested),
  );
  app.dismissToast(toast.id);
  recordUndo(world, targets, button.onPress);
}

export function undoPendingAction(world: World): void {
  const { app } = world.phone;
  const actions = app.getActions().filter((entry) => !entry.wasAttempted && entry.kind !== 'undo');
  const intent = world.model.intents.get(world.random.pickItem(actions)?.id ?? '');
  if (intent) recordUndo(world, [intent], () => app.undoAction(intent.id));
}

export async function undoAppliedAction(world: World): Promise<void> {
  const { actions } = await world.queryServer<Schemas['RecentActionList']>('GET', '/actions');
  const newestActions = actions
    .filter(({ id }) => !world.undoneIntents.has(world.model.intents.get(id)))
    .filter((action) => action.can_undo)
    .sort((left, right) => right.id.localeCompare(left.id))
    .slice(0, 3);
  const action = world.random.pickItem(newestActions);
  const intent = world.model.intents.get(action?.id ?? '');
  if (!action || !intent) return;
  // As in `AppliedActionRow`.
  const card: Card | undefined = action.card
    ? { ...action.card, state: 'new', snoozed_until: null, todo: null, is_in_inbox: true }
    : undefined;
  recordUndo(world, [intent], () => world.phone.app.undoAction(intent.id, { label: '', card }));
}

export function resolveStalledAction(world: World): void {
  const { app } = world.phone;
  const stalledActions = app
    .getActions()
    .filter(({ status, tryCount }) => status === 'failed' || (status === 'queued' && tryCount > 0));
  const intent = world.model.intents.get(world.random.pickItem(stalledActions)?.id ?? '');
  if (!intent) return;
  const isRetry = world.random.pickBoolean(75);
  world.logDetail(`${isRetry ? 'retries' : 'discards'} ${intent.id.slice(-4)}`);
  if (isRetry) return app.retryAction(intent.id);
  app.discardAction(intent.id);
  world.model.abandonIntent(intent);
}
