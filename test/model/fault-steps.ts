/** Time, restarts, going offline, and the expiry of cursors and tokens. */
import assert from 'node:assert';

import type { SignInGrant } from '@/lib/stores/session-store';

import { clearGoogleFaults } from './google-faults';
import { ADDRESSES } from './model';
import type { World } from './world';

const MINUTE_MS = 60_000;

export async function waitSeconds(world: World): Promise<void> {
  await world.advanceTime(world.random.pickItem([2_000, 5_000, 10_000]));
  await world.runServer('run_jobs');
}

export async function waitMinutes(world: World): Promise<void> {
  const minutes = world.random.pickItem([1, 1, 1, 5, 5, 31, 200, 1400]);
  world.logDetail(`${minutes} minutes`);
  // No request outlasts its timeout.
  await world.drainNetwork();
  await world.advanceTime(minutes * MINUTE_MS);
  await world.runServer('run_jobs');
}

export function setPhoneClock(world: World): void {
  const offsetMinutes = world.random.pickItem([-90, -1, 0, 1, 90]);
  world.incrementCount('fault: clock jump');
  world.logDetail(`${offsetMinutes} minutes from the server`);
  world.phone.clockOffsetMs = offsetMinutes * MINUTE_MS;
}

export function toggleConnection(world: World): void {
  if (world.phone.isOnline) world.incrementCount('fault: offline');
  world.setOnline(!world.phone.isOnline);
  world.logDetail(world.phone.isOnline ? 'online' : 'offline');
}

/** Leaving the app ends the Undo windows and closes the socket. */
export async function switchApps(world: World): Promise<void> {
  world.phone.setAppState('background');
  await world.advanceNetwork(world.random.pickInteger(8));
  world.phone.setAppState('active');
}

export function restartApp(world: World): Promise<void> {
  return world.restartApp();
}

/** Kills the app between two writes to its storage, while it works through the queue. */
export async function crashAppInAction(world: World): Promise<void> {
  const { storage } = world.phone;
  storage.limitWrites(world.random.pickInteger(6));
  await world.advanceTime(5_000);
  await world.drainNetwork();
  if (world.phone.storage === storage) await world.restartApp();
}

export async function crashServerInPoll(world: World): Promise<void> {
  const options = {
    address: world.random.pickItem(ADDRESSES),
    effect_count: world.pickEffectCount(),
  };
  world.logDetail(JSON.stringify(options));
  await world.runServer('crash_in_poll', options);
  await world.restartServer();
}

function buildMailboxFaultStep(method: string) {
  return (world: World) => {
    const address = world.random.pickItem(ADDRESSES);
    world.incrementCount(`fault: ${method}`);
    world.logDetail(address);
    return world.callMailbox(address, method);
  };
}

export const expireHistoryCursor = buildMailboxFaultStep('expire_history');
export const expireAccessTokens = buildMailboxFaultStep('expire_access_tokens');
export const revokeTokens = buildMailboxFaultStep('revoke_tokens');

export function requestGrant(world: World, address: string): Promise<SignInGrant> {
  const { token } = world.phone.app.useSessionStore.getState();
  return world.runServer<SignInGrant>('authorize_mailbox', { address, token });
}

/** Signs in again to each account whose banner asks for it. Google has recovered by then. */
export async function reconnectAccounts(world: World): Promise<void> {
  const { phone } = world;
  for (const { email, status } of phone.getAccounts()) {
    if (status !== 'reauth_needed' || !phone.isOnline) continue;
    world.logDetail(`reconnects ${email}`);
    await clearGoogleFaults(world);
    phone.app.linkAccount(await requestGrant(world, email)).catch((error: Error) => {
      assert.equal(error.name, 'ApiError');
    });
    await world.drainNetwork();
  }
}
