import { buildCard } from '@/test/factories';

import { convertCardToSource, createSourcedDraft } from './draft';

test.each([
  ['reply', 'Budget', 'Re: Budget'],
  ['reply', 'RE: Budget', 'RE: Budget'],
  ['forward', 'Re: Budget', 'Fwd: Re: Budget'],
  ['forward', 'FW: Budget', 'FW: Budget'],
] as const)('a %s of “%s” has the subject “%s”', (mode, subject, expected) => {
  const source = convertCardToSource(buildCard({ subject }));

  expect(createSourcedDraft('draft', mode, source).subject).toBe(expected);
});

test('a source never holds a login code', () => {
  const card = buildCard({
    subject: '058213 is your code',
    login_code: { code: '058213', expires_at: '2027-01-11T10:10:00Z' },
  });

  expect(JSON.stringify(convertCardToSource(card))).not.toContain('058213');
});
