import { fireEvent, screen } from '@testing-library/react-native';

import type { BacklogRun } from '@/lib/api/backlog';
import { emitServerEvent, flushPromises, startSignedInApp } from '@/test/app-data';
import { buildBacklogRun } from '@/test/backlog-factories';
import { renderScreen } from '@/test/render';

import { BacklogRunScreen } from './run-screen';

function buildResponse(overrides: Partial<BacklogRun> = {}) {
  return () => ({ count: null, last_run: buildBacklogRun(overrides) });
}

async function renderRun(overrides: Partial<BacklogRun> = {}) {
  const app = await startSignedInApp();
  app.routes['GET /backlog'] = buildResponse(overrides);
  renderScreen(<BacklogRunScreen />, { runId: 'run' });
  await flushPromises();
  return app;
}

test('the result shows the height beside an object', async () => {
  await renderRun();

  expect(await screen.findByText('Taller than a coffee mug')).toBeOnTheScreen();
  expect(screen.getByLabelText('A pile of paper 10.1 cm high')).toBeOnTheScreen();
});

test('progress follows the server events', async () => {
  const app = await renderRun({ status: 'clearing', completed_count: 0, remaining_count: 2500 });
  await screen.findByText('of 2,500 emails cleared');

  const progress = { status: 'clearing', completed_count: 1000, remaining_count: 1500 } as const;
  app.routes['GET /backlog'] = buildResponse(progress);
  await emitServerEvent('backlog_changed');

  expect(await screen.findByText('1,000')).toBeOnTheScreen();
});

test('Undo reports the restored count and is not offered again', async () => {
  const app = await renderRun();
  app.routes['POST /backlog/runs/run/undo'] = buildResponse({ status: 'undone' });

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
  await flushPromises();

  expect(await screen.findByText('503 emails are back in your inbox.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
