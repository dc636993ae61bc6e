"""Writes an email from dictation, using only the speaker's own words."""

import re

from topcard.analysis.builtin.names import get_first_name
from topcard.analysis.drafting.boundaries import is_question_start
from topcard.analysis.drafting.capitalization import capitalize_tokens, collect_proper_nouns
from topcard.analysis.drafting.directives import ACT_OPENINGS, SpeechAct
from topcard.analysis.drafting.disfluency import clean_transcript
from topcard.analysis.drafting.language import is_english
from topcard.analysis.drafting.letter import Letter, format_letter, join_body
from topcard.analysis.drafting.lists import insert_list_commas
from topcard.analysis.drafting.perspective import (
    SECOND_PERSON_FORMS,
    convert_to_second_person,
    find_pronoun_group,
)
from topcard.analysis.drafting.questions import build_question
from topcard.analysis.drafting.segmentation import Sentence, split_sentences
from topcard.analysis.drafting.types import DraftContext
from topcard.analysis.drafting.words import (
    AUXILIARIES,
    DETERMINERS,
    QUESTION_WORDS,
    capitalize_first,
    compile_phrases,
    get_word,
    match_phrase,
    normalize_word,
    parse_word_set,
)

SPOKEN_GREETING = compile_phrases(
    "(?:hi|hey|hello|dear|good (?:morning|afternoon|evening))(?: (?:all|everyone|team|there|both))?"
)
SPOKEN_CLOSING = re.compile(
    r"(?:^| )(many thanks|thanks|cheers|(?:kind |best |warm )?regards|best wishes|all the best)$"
)
IMPERATIVE_AUXILIARIES = {"do", "don't", "have", "will", "can't", "should", "would", "might"}
WORDS_BEFORE_LITERAL_CLOSING = (DETERMINERS - {"that", "this", "all"}) | parse_word_set(
    "say said says him them no send sends with of"
)
MAX_GREETED_NAME_COUNT = 2
MAX_PARAGRAPH_SENTENCE_COUNT = 3


def draft_email(transcript: str, context: DraftContext) -> str:
    if not is_english(transcript, context.language):
        return capitalize_first(transcript.strip())
    author_first_name = get_first_name(context.author_name)
    tokens, greeting = extract_greeting(clean_transcript(transcript), context)
    tokens, closing = extract_closing(tokens, author_first_name)
    body = write_body(tokens, context)
    closing = closing or ("Best," if "thank" in body.lower() else "Thanks,")
    return format_letter(Letter(greeting, body, closing, author_first_name))


def get_recipient_words(context: DraftContext) -> set[str]:
    return {normalize_word(word) for name in context.recipient_names for word in name.split()}


def build_greeting(salutation: str, context: DraftContext) -> str:
    names = [get_first_name(name) for name in context.recipient_names]
    if len(names) > MAX_GREETED_NAME_COUNT:
        return f"{salutation} all,"
    if not names or not all(names):
        return "Hello,"
    return f"{salutation} {' and '.join(names)},"


def extract_greeting(tokens: list[str], context: DraftContext) -> tuple[list[str], str]:
    length = match_phrase(SPOKEN_GREETING, tokens, 0)
    if not length:
        return tokens, build_greeting("Hi", context)
    salutation = capitalize_first(" ".join(map(normalize_word, tokens[:length])))
    is_name_next = get_word(tokens, length) in get_recipient_words(context) or (
        length < len(tokens) and tokens[length].istitle() and tokens[length].endswith(",")
    )
    if is_name_next:
        return tokens[length + 1 :], f"{salutation} {get_word(tokens, length).title()},"
    if length > 1:
        return tokens[length:], f"{salutation},"
    return tokens[length:], build_greeting(salutation, context)


def extract_closing(tokens: list[str], author_first_name: str) -> tuple[list[str], str]:
    is_signed = bool(author_first_name) and (
        get_word(tokens, len(tokens) - 1) == author_first_name.lower()
    )
    unsigned = tokens[:-1] if is_signed else tokens
    match = SPOKEN_CLOSING.search(" ".join(map(normalize_word, unsigned[-3:])))
    if match is None:
        return tokens, ""
    body = unsigned[: -len(match[1].split())]
    # "Tell her thanks" and "no thanks" are the message itself.
    if len(body) < 3 or get_word(body, len(body) - 1) in WORDS_BEFORE_LITERAL_CLOSING:
        return tokens, ""
    return body, f"{capitalize_first(match[1])},"


def write_body(tokens: list[str], context: DraftContext) -> str:
    recipient_words = get_recipient_words(context)
    proper_nouns = collect_proper_nouns(context)
    paragraphs: list[list[str]] = [[]]
    group: str | None = None
    is_reported = False
    # The tokens since the last directive, among which a pronoun's antecedent may be.
    report: list[str] = []
    for sentence in split_sentences(capitalize_tokens(tokens, proper_nouns), recipient_words):
        if sentence.directive:
            # "That" keeps a name after the directive from counting as sentence-initial.
            is_reported, report = True, ["that"]
        start_index = len(report)
        report += sentence.tokens
        if sentence.directive and sentence.directive.addressee in SECOND_PERSON_FORMS:
            group = sentence.directive.addressee
        if is_reported:
            group = group or find_pronoun_group(report, recipient_words)
        if group:
            sentence.tokens = convert_to_second_person(report, start_index, group, recipient_words)
        words, is_question = write_sentence(sentence)
        if not words:
            continue
        is_first_question = is_question and not "".join(paragraphs[-1]).endswith("?")
        is_full = len(paragraphs[-1]) == MAX_PARAGRAPH_SENTENCE_COUNT
        if sentence.starts_paragraph or is_first_question or is_full:
            paragraphs.append([])
        paragraphs[-1].append(add_punctuation(insert_list_commas(words), is_question))
    return join_body(paragraphs)


def write_sentence(sentence: Sentence) -> tuple[list[str], bool]:
    """Return the sentence's words as the recipient reads them, and whether it is a question."""
    words = sentence.tokens
    act = sentence.directive.act if sentence.directive else None
    first_word = get_word(words, 0)
    if act in ACT_OPENINGS:
        return [*ACT_OPENINGS[act].split(), *words], False
    if act is SpeechAct.ASK:
        return build_question(words), True
    if act and first_word == "to":
        opening = ["please", "remember", "to"] if act is SpeechAct.REMIND else ["please"]
        return [*opening, *words[1:]], False
    if act and (first_word, get_word(words, 1)) == ("not", "to"):
        return ["please", "don't", *words[2:]], False
    if act is SpeechAct.REMIND and words:
        link = [] if first_word in {"about", "of"} else ["that"]
        return ["just", "a", "reminder", *link, *words], False
    return words, is_direct_question(words, sentence.main_clause_index)


def is_direct_question(words: list[str], main_clause_index: int) -> bool:
    index = main_clause_index + (get_word(words, main_clause_index) in {"but", "so", "or"})
    first_word = get_word(words, index)
    if first_word in QUESTION_WORDS and get_word(words, index + 2) in AUXILIARIES:
        return get_word(words, index + 1) not in {"i", "we", "you", "a"}
    if first_word == "would" and get_word(words, index + 1) not in {"love", "be", "like"}:
        return True
    return is_question_start(words, index) or first_word in AUXILIARIES - IMPERATIVE_AUXILIARIES


def add_punctuation(words: list[str], is_question: bool) -> str:
    text = capitalize_first(" ".join(words)).rstrip(",;")
    if is_question:
        is_abbreviation = text.endswith(".m.")
        return f"{text if is_abbreviation else text.rstrip('.?!')}?"
    return text if text.endswith((".", "?", "!", ":")) else f"{text}."
