import { buildCard } from '@/test/factories';

import { convertCardToSource, createNewDraft, createSourcedDraft, type Draft } from './draft';
import { commitTypedRecipients, suggestRecipients, toggleReplyAll } from './recipients';

const INES = { name: 'Inês Carvalho', address: 'studio@example.com' };
const TOM = { name: 'Tom Weber', address: 'tom@example.com' };

function buildDraft(typedText: string, overrides: Partial<Draft> = {}): Draft {
  const draft = createNewDraft('draft', { account_id: 'work', address: 'sam@example.com' });
  return { ...draft, typedRecipients: { to: typedText, cc: '' }, ...overrides };
}

test('a pasted list becomes recipients, each once', () => {
  const draft = buildDraft('"Tom Weber" <Tom@Example.com>; ana@example.com, tom@example.com');

  expect(commitTypedRecipients(draft, 'to').to).toEqual([
    TOM,
    { name: '', address: 'ana@example.com' },
  ]);
});

test('text that is not an address stays in the field', () => {
  const draft = commitTypedRecipients(buildDraft('ana@example.com, tom at work'), 'to');

  expect(draft.typedRecipients.to).toBe('tom at work');
});

test.each(['ines', 'CARV', 'stu'])('%s suggests by name or address', (query) => {
  expect(suggestRecipients([TOM, INES], buildDraft(query), 'to')).toEqual([INES]);
});

test('someone who is already a recipient is not suggested', () => {
  expect(suggestRecipients([TOM], buildDraft('tom', { cc: [TOM] }), 'to')).toEqual([]);
});

test('leaving Reply all keeps the people that the user added', () => {
  const card = buildCard({ reply: { from_address: 'sam@example.com', to: [], others: [TOM] } });
  const draft = createSourcedDraft('draft', 'reply_all', convertCardToSource(card));

  expect(toggleReplyAll({ ...draft, cc: [...draft.cc, INES] }).cc).toEqual([INES]);
});
