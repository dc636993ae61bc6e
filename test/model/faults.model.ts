/**
 * Drives the app's stores and queue against the real server, with random actions and faults.
 * MODEL_STEPS sets the step count and MODEL_SEED the first episode's seed; each further episode
 * takes the next seed. MODEL_REPORT names a file for the counts and the trace of every episode.
 */
import { writeFileSync } from 'node:fs';

import { EPISODE_STEP_COUNT, runEpisode } from './episode';
import { ServerProcess } from './server-process';
import { World } from './world';

const EPISODE_TIMEOUT_MS = 300_000;
const STEP_COUNT = Number(process.env.MODEL_STEPS ?? 300);
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const REPORT_PATH = process.env.MODEL_REPORT;

const seeds = Array.from(
  { length: Math.ceil(STEP_COUNT / EPISODE_STEP_COUNT) },
  (_, index) => FIRST_SEED + index,
);
const counts = new Map<string, number>();
const traces: Record<number, string[]> = {};
let server: ServerProcess;

beforeAll(() => {
  // The socket's reconnection jitter is the app's only use of it.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  server = new ServerProcess();
});

afterAll(async () => {
  await server.stop();
  const report = { counts: Object.fromEntries([...counts].sort()), traces };
  if (REPORT_PATH) writeFileSync(REPORT_PATH, JSON.stringify(report, null, 2));
}, EPISODE_TIMEOUT_MS);

test.each(seeds)(
  'keeps every invariant under faults with seed %i',
  async (seed) => {
    const world = new World(seed, server, counts);
    traces[seed] = world.trace;
    await runEpisode(world).catch((error: Error) => {
      const replay = `MODEL_SEED=${seed} MODEL_STEPS=${EPISODE_STEP_COUNT} npm run test:model`;
      world.trace.push(`FAILED: ${error.message}`);
      throw new Error(`Replay with: ${replay}\n\n${world.trace.join('\n')}`, { cause: error });
    });
  },
  EPISODE_TIMEOUT_MS,
);
