import { emitServerEvent, startSignedInApp } from '@/test/app-data';
import { failWith } from '@/test/fake-api';
import { buildStatus } from '@/test/sender-factories';

import { refreshStatuses, useStatusStore } from './senders-store';

it('repeats a failed refresh on the next ping', async () => {
  const { routes } = await startSignedInApp();
  const senders = [buildStatus()];
  routes['GET /senders'] = failWith(503);
  await refreshStatuses();

  routes['GET /senders'] = () => ({ senders });
  await emitServerEvent('ping');

  expect(useStatusStore.getState()).toMatchObject({ senders, hasRefreshFailed: false });
});
