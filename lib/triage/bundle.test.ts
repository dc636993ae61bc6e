import { buildCard, PERSONAL_ACCOUNT_ID, WORK_ACCOUNT_ID } from '@/test/factories';

import { splitBundle } from './bundle';

it('splits a large Bundle by account and into requests of at most 500 cards', () => {
  const workCards = Array.from({ length: 501 }, () => buildCard());

  const requests = splitBundle([...workCards, buildCard({ account_id: PERSONAL_ACCOUNT_ID })]);

  expect(requests.map(({ accountId, refs }) => [accountId, refs.length])).toEqual([
    [WORK_ACCOUNT_ID, 500],
    [WORK_ACCOUNT_ID, 1],
    [PERSONAL_ACCOUNT_ID, 1],
  ]);
});
