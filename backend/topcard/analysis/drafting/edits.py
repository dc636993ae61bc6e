"""Adds, removes and replaces parts of a letter. Each returns None when its target is absent."""

import re
from dataclasses import replace

from topcard.analysis.drafting.capitalization import capitalize_tokens, collect_proper_nouns
from topcard.analysis.drafting.dictation import write_body
from topcard.analysis.drafting.letter import Letter, join_body, split_body
from topcard.analysis.drafting.types import DraftContext
from topcard.analysis.drafting.words import (
    DETERMINERS,
    MONTHS,
    PREPOSITIONS,
    WEEKDAYS,
    capitalize_first,
    get_value_kind,
    get_word,
    is_finite_verb,
    normalize_word,
)

ORDINAL_INDEXES = {"first": 0, "second": 1, "third": 2, "fourth": 3, "last": -1, "final": -1}
POSITION = re.compile(
    rf"(?:the )?({'|'.join(ORDINAL_INDEXES)}) (sentence|line|paragraph|part|point)"
)
TOPIC = re.compile(
    r"(?:the |that |any )?"
    r"(?:part|bit|sentence|line|paragraph|question|mention|thing|stuff|anything)"
    r" (?:about|on|of|with|where|that says|saying) (.+)"
)
CLAUSE_SEPARATOR = re.compile(r", (?:and|but|so) ")
DAY_PATTERN = rf"\b(?:{'|'.join(sorted(WEEKDAYS))}|today|tomorrow)\b"
NUMBER_PATTERN = r"(?<![\w$€£.,:])\d{1,2}(?::\d\d)?(?: ?[ap]m\b)?(?!\w|[.,]\d)|\bnoon\b"
AMOUNT_PATTERN = r"[$€£]\d{1,9}(?:[.,]\d{2,3}){0,4}"
TIME_PATTERN = rf"(?:(?<=\bat )|(?=\d[\d:]{{0,4}} ?[ap]m\b))(?:{NUMBER_PATTERN})"
MONTH_PATTERN = rf"\b(?-i:{'|'.join(sorted(month.title() for month in MONTHS))})\b"
VALUE_PATTERNS = {
    "day": DAY_PATTERN,
    "date": DAY_PATTERN,
    "month": MONTH_PATTERN,
    "time": TIME_PATTERN,
    "number": NUMBER_PATTERN,
    "amount": AMOUNT_PATTERN,
    "price": AMOUNT_PATTERN,
}
AMOUNT = re.compile(r"[$€£]\d.*|\d[\d,.]{2,}")
BARE_NUMBER = re.compile(r"\d[\d,.:]*")
VALUE_WITH_UNIT = re.compile(r"(?P<currency>[$€£]?)\d[\d,.:]*(?P<suffix> ?[ap]m|)", re.I)
DETERMINER_PATTERN = r"(?:the|a|an|my|your|our|some)"
STEM_LENGTH = 5


def add_text(letter: Letter, tokens: list[str], context: DraftContext, *, at_start: bool) -> Letter:
    addition = write_body(tokens, context)
    parts = (addition, letter.body) if at_start else (letter.body, addition)
    return replace(letter, body="\n\n".join(filter(None, parts)))


def remove_text(letter: Letter, target: str) -> Letter | None:
    name = target.removeprefix("the ")
    if name == "greeting":
        return replace(letter, greeting="")
    if name in {"sign off", "sign-off", "closing", "signature"}:
        return replace(letter, closing="", name="")

    paragraphs = split_body(letter.body)
    if position := POSITION.fullmatch(target):
        body = remove_position(paragraphs, ORDINAL_INDEXES[position[1]], position[2])
    elif name == "question":
        body = join_body([[item for item in items if item[-1:] != "?"] for items in paragraphs])
    elif topic := TOPIC.fullmatch(target):
        body = remove_topic(paragraphs, topic[1])
    elif target.startswith("the ") and not name.startswith("word"):
        body = remove_topic(paragraphs, re.sub(" (?:part|bit|line|sentence)$", "", name))
    else:
        body = remove_phrase(paragraphs, re.sub("^the words? ", "", target))
    return None if body == letter.body else replace(letter, body=body)


def remove_position(paragraphs: list[list[str]], index: int, unit: str) -> str:
    positions = [
        (row, column) for row, items in enumerate(paragraphs) for column in range(len(items))
    ]
    if unit == "paragraph" and index < len(paragraphs):
        del paragraphs[index]
    elif unit != "paragraph" and index < len(positions):
        row, column = positions[index]
        del paragraphs[row][column]
    return join_body(paragraphs)


def remove_topic(paragraphs: list[list[str]], topic: str) -> str:
    """Remove each clause that has all the content words of `topic`."""
    topic_stems = get_stems(topic)

    # Of "the quote and the plan", only the named item goes.
    item = rf"(?:{DETERMINER_PATTERN} )?{build_phrase_pattern(topic.removeprefix('the '))}"
    conjunct = re.compile(
        rf" and {item}(?=[.?!]$)|(?<= ){item} and (?={DETERMINER_PATTERN} )", re.I
    )

    def remove_clauses(sentence: str) -> str:
        if conjunct.search(sentence):
            return conjunct.sub("", sentence)
        clauses = CLAUSE_SEPARATOR.split(sentence)
        kept = [item for item in clauses if not topic_stems or not topic_stems <= get_stems(item)]
        if len(kept) == len(clauses):
            return sentence
        return " ".join(capitalize_first(item.rstrip(".?!")) + sentence[-1] for item in kept)

    return join_body([list(filter(None, map(remove_clauses, items))) for items in paragraphs])


def get_stems(text: str) -> set[str]:
    words = set(map(normalize_word, text.split())) - DETERMINERS - PREPOSITIONS
    return {word.removesuffix("ing").rstrip("se")[:STEM_LENGTH] for word in words}


def remove_phrase(paragraphs: list[list[str]], phrase: str) -> str:
    """Remove `phrase`, and the preposition or the sentence that would be left dangling."""
    phrase_pattern = build_phrase_pattern(phrase)
    pattern = re.compile(
        rf" (?:{'|'.join(sorted(PREPOSITIONS))}|and) {phrase_pattern}(?=[.?!,])"
        rf"|(?:,? |^){phrase_pattern},?",
        re.I,
    )
    subject_pattern = re.compile(rf"{phrase_pattern} (\S+)", re.I)

    def remove_from_sentence(sentence: str) -> str:
        subject = subject_pattern.match(sentence)
        if subject and is_finite_verb(normalize_word(subject[1])) and sentence[-1] != "?":
            return remove_topic([[sentence]], phrase)
        remainder, count = pattern.subn("", sentence)
        return capitalize_first(remainder.lstrip(" .?!")) if count else sentence

    return join_body([list(filter(None, map(remove_from_sentence, items))) for items in paragraphs])


def replace_text(letter: Letter, old: str, new: str, context: DraftContext) -> Letter | None:
    """Replace the phrase `old`, or the value that it names."""
    if not any(map(normalize_word, old.split())):
        return None
    replacement = " ".join(capitalize_tokens(new.split(), collect_proper_nouns(context)))
    old = find_named_value(letter.body, old, new) or old
    if BARE_NUMBER.fullmatch(new) and (value := VALUE_WITH_UNIT.fullmatch(old)):
        replacement = f"{value['currency']}{new}{value['suffix']}"
    pattern = re.compile(build_phrase_pattern(old), re.I)

    def get_replacement(match: re.Match[str]) -> str:
        preceding = match.string[max(match.start() - 3, 0) : match.start()].rstrip(" ")
        starts_sentence = preceding[-1:] in {"", ".", "?", "!", "\n"}
        is_name = match[0].istitle() and " " not in new and not get_value_kind(match[0].lower())
        return capitalize_first(replacement) if starts_sentence or is_name else replacement

    if pattern.search(letter.body):
        return replace(letter, body=pattern.sub(get_replacement, letter.body))
    frame = (letter.greeting, letter.closing, letter.name)
    greeting, closing, name = (pattern.sub(get_replacement, part) for part in frame)
    return (
        None if (greeting, closing, name) == frame else Letter(greeting, letter.body, closing, name)
    )


def classify_value(text: str) -> str | None:
    """Return the key of `VALUE_PATTERNS` for the value that `text` starts with."""
    if AMOUNT.fullmatch(text):
        return "amount"
    if text.lower().endswith(("am", "pm")) and text[0].isdigit():
        return "time"
    return get_value_kind(get_word(text.split(), 0))


def find_named_value(body: str, name: str, new: str) -> str | None:
    """Return the only value that a `name` such as "the time" or "the deposit" can stand for."""
    noun = name.lower().removeprefix("the ")
    if noun in VALUE_PATTERNS:
        kind, text = noun, body
    elif noun != name.lower() and not classify_value(noun) and (new_kind := classify_value(new)):
        sentences = (item for paragraph in split_body(body) for item in paragraph)
        kind = new_kind
        text = " ".join(item for item in sentences if get_stems(noun) <= get_stems(item))
    else:
        return None
    values: set[str] = set(re.findall(VALUE_PATTERNS[kind], text, re.I))
    return values.pop() if len(values) == 1 else None


def build_phrase_pattern(phrase: str) -> str:
    """Match `phrase` as whole words, across commas that the speaker did not say."""
    words = (re.escape(normalize_word(word)) for word in phrase.split())
    return rf"(?<![\w'])(?<!\d[.,:]){',? '.join(words)}(?![\w']|[.,:]\d)"
