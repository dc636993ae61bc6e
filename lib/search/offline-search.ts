/** Searches the cards on the phone, which have no bodies, while the server is out of reach. */
import type { SearchMatch } from '@/lib/api/search';
import type { Card } from '@/lib/api/types';
import { getThreadKey } from '@/lib/triage/cards';

const MAX_MATCH_COUNT = 25;
const TOKEN_PATTERN = /(?:(from|subject|has): ?)?(?:["“]([^"”]*)["”]?|([^\s"“”?!,]+))/gi;
const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
const FILLER_WORDS = new Set(
  (
    'a about an and are at did do does for from how i in is it many me much my of on the to was ' +
    "what what's what’s when where which who why"
  ).split(' '),
);

type Term = { operator: string | undefined; text: string };

function foldText(text: string): string {
  return text.normalize('NFKD').replace(DIACRITIC_PATTERN, '').toLowerCase();
}

function parseTerms(query: string): Term[] {
  const terms = [...query.matchAll(TOKEN_PATTERN)]
    .map(([, operator, phrase, word]) => ({
      operator: operator?.toLowerCase(),
      text: phrase ?? word ?? '',
    }))
    .filter(({ text }) => text.trim());
  const keyTerms = terms.filter((term) => term.operator || !FILLER_WORDS.has(foldText(term.text)));
  return keyTerms.length > 0 ? keyTerms : terms;
}

function hasTerm(card: Card, { operator, text }: Term): boolean {
  if (operator === 'has') return card.attachment_names.length > 0;
  const sender = `${card.sender.name} ${card.sender.address}`;
  const fields = [sender, card.subject, card.summary, card.preview, ...card.attachment_names];
  const searchedText =
    operator === 'from' ? sender : operator === 'subject' ? card.subject : fields.join('\n');
  return foldText(searchedText).includes(foldText(text));
}

/** Returns the cards that have the most words of `query` and all of its operators, newest first. */
export function searchCards(cards: readonly Card[], query: string): SearchMatch[] {
  const terms = parseTerms(query);
  const highlights = terms.filter(({ operator }) => operator !== 'has').map(({ text }) => text);
  const candidates = [...new Map(cards.map((card) => [getThreadKey(card), card])).values()]
    .filter((card) => terms.every((term) => !term.operator || hasTerm(card, term)))
    .map((card) => ({ card, termCount: terms.filter((term) => hasTerm(card, term)).length }));
  const bestTermCount = candidates.reduce((best, { termCount }) => Math.max(best, termCount), 1);

  return candidates
    .filter(({ termCount }) => termCount === bestTermCount)
    .sort((left, right) => Date.parse(right.card.received_at) - Date.parse(left.card.received_at))
    .slice(0, MAX_MATCH_COUNT)
    .map(({ card }) => ({
      card,
      message_id: card.message_id,
      snippet: card.summary || card.preview,
      highlights,
    }));
}
