import { runCheckpoint } from './checkpoint';
import * as faultSteps from './fault-steps';
import { injectGoogleFault } from './google-faults';
import * as mailSteps from './mail-steps';
import { ADDRESSES } from './model';
import * as undoSteps from './undo-steps';
import * as userSteps from './user-steps';
import type { World } from './world';

export const EPISODE_STEP_COUNT = 100;
const CHECKPOINT_STEP_COUNT = 25;
const STEP_DURATION_MS = 700;
const INITIAL_EMAIL_COUNT = 3;

const STEPS = { ...userSteps, ...undoSteps, ...mailSteps, ...faultSteps, injectGoogleFault };
const STEP_WEIGHTS = {
  markDone: 9,
  saveForLater: 4,
  saveTodo: 4,
  muteSender: 2,
  clearBundle: 3,
  sendReply: 6,
  respondToInvite: 4,
  addPlan: 2,
  undoFromToast: 6,
  undoPendingAction: 2,
  undoAppliedAction: 4,
  resolveStalledAction: 3,
  receivePersonalEmail: 7,
  receiveNewsletter: 4,
  receiveFollowUp: 5,
  receiveInvite: 1,
  receiveBooking: 1,
  changeLabelsElsewhere: 5,
  waitSeconds: 8,
  waitMinutes: 4,
  setPhoneClock: 1,
  toggleConnection: 2,
  switchApps: 3,
  restartApp: 1,
  crashAppInAction: 2,
  crashServerInPoll: 1,
  injectGoogleFault: 4,
  expireHistoryCursor: 2,
  expireAccessTokens: 1,
  revokeTokens: 1,
  reconnectAccounts: 2,
} satisfies Partial<Record<keyof typeof STEPS, number>>;

type StepName = keyof typeof STEP_WEIGHTS;
const WEIGHTED_STEP_NAMES = Object.entries(STEP_WEIGHTS).flatMap(([name, weight]) =>
  Array<StepName>(weight).fill(name as StepName),
);

async function signIn(world: World): Promise<void> {
  const { app } = world.phone;
  const completeRequests = (task: Promise<unknown>) => Promise.all([task, world.drainNetwork()]);
  await completeRequests(app.signIn(await faultSteps.requestGrant(world, ADDRESSES[0])));
  await completeRequests(app.linkAccount(await faultSteps.requestGrant(world, ADDRESSES[1])));
  await completeRequests(app.updatePreferences({ done_action: world.doneAction }));
}

async function runStep(world: World, stepNumber: number): Promise<void> {
  const name = world.random.pickItem(WEIGHTED_STEP_NAMES) as StepName;
  world.trace.push(`${stepNumber}. ${name}`);
  world.incrementCount('steps');
  await STEPS[name](world);
  await world.advanceTime(STEP_DURATION_MS);
  // Requests that stay in flight race with the following steps.
  await world.advanceNetwork(world.random.pickItem([1, 2, 4, 30]));
}

/** Starts with two new accounts, and alternates random steps under faults with checkpoints. */
export async function runEpisode(world: World): Promise<void> {
  await world.phone.launchApp();
  await world.arrangeState('reset_state', { addresses: ADDRESSES });
  await mailSteps.receiveInvite(world);
  for (let index = 0; index < INITIAL_EMAIL_COUNT; index += 1) {
    await mailSteps.receivePersonalEmail(world);
    await mailSteps.receiveNewsletter(world);
  }
  await signIn(world);
  await runCheckpoint(world);

  for (let start = 1; start <= EPISODE_STEP_COUNT; start += CHECKPOINT_STEP_COUNT) {
    world.faultPercent = world.random.pickItem([5, 20, 50, 80]);
    for (let index = 0; index < CHECKPOINT_STEP_COUNT; index += 1) {
      await runStep(world, start + index);
    }
    await runCheckpoint(world);
  }
}
