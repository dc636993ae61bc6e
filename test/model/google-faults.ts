/** Faults between the server and Google. */
import { ADDRESSES } from './model';
import type { World } from './world';

const FAULTS = [
  { status: 429 },
  { status: 503 },
  { status: 500, is_applied: true },
  { drops_connection: true },
  { drops_connection: true, is_applied: true },
] as const;
const READ_METHODS = [
  '*',
  'batch',
  'oauth.token',
  'history.list',
  'messages.list',
  'messages.get',
  'threads.get',
] as const;
const LABEL_METHODS = ['messages.modify', 'messages.modify', 'messages.batchModify'] as const;

/** The methods through which each kind of action changes Google. */
export const WRITE_METHODS: Record<string, readonly [string, ...string[]]> = {
  done: LABEL_METHODS,
  clear_bundle: LABEL_METHODS,
  undo: LABEL_METHODS,
  send: ['messages.send'],
  rsvp: ['events.import', 'events.patch', 'messages.send'],
  add_plan: ['events.import', 'events.insert'],
};

/** Fails the next calls of one of `methods`, in each mailbox. */
export async function injectGoogleFault(
  world: World,
  methods: readonly [string, ...string[]] = READ_METHODS,
): Promise<void> {
  const fault = {
    method: world.random.pickItem(methods),
    count: world.random.pickItem([1, 3, 6]),
    ...world.random.pickItem(FAULTS),
  };
  world.logDetail(`Google fault: ${JSON.stringify(fault)}`);
  for (const address of ADDRESSES) {
    await world.callMailbox(address, 'inject_fault', fault);
    world.incrementCount('fault: failed Google call', fault.count);
  }
}

export async function clearGoogleFaults(world: World): Promise<void> {
  const unusedCount = await world.arrangeState<number>('clear_faults');
  world.incrementCount('fault: failed Google call', -unusedCount);
}
