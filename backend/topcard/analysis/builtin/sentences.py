"""Splits an email body into its greeting and its content sentences."""

import re
from dataclasses import dataclass

from topcard.analysis.builtin.boilerplate import (
    BARE_NAME_PATTERN,
    FOOTER_PATTERN,
    GREETING_PATTERN,
    NAME_LINE_PATTERN,
    NAVIGATION_PATTERN,
    SIGN_OFF_PATTERN,
)
from topcard.analysis.builtin.phrasing import convert_to_sentence_case

MAX_TEXT_LENGTH = 6_000
MAX_SENTENCE_COUNT = 30
MIN_WRAPPED_LINE_LENGTH = 55
MAX_WRAPPED_LINE_LENGTH = 82
MAX_SIGNATURE_LINE_LENGTH = 60
MIN_UPPER_CASE_WORD_COUNT = 6
"""Fewer words in capitals may be acronyms or a heading."""

# Zero-width characters pad preheaders. Some scripts need U+200C and U+200D inside words.
_INVISIBLE_PATTERN = re.compile(
    r"[\u00ad\u034f\u200b\u2060\u2800\ufeff\u202a-\u202e\u2066-\u2069]|(?<!\S)[\u200c\u200d]+"
)
_LINK_PATTERN = re.compile(
    r"[<(\[] ?(?:https?://|mailto:|cid:|image:|img:)[^>)\]]{0,2000}[>)\]]|<<[^>]{0,200}>>|\[image\]"
    r"|(?:https?://|www\.)\S*[^\s.,;:!?)]",
    re.IGNORECASE,
)
# The words that introduce a link would dangle without it.
_LINK_INTRODUCTION_PATTERN = re.compile(
    r" (?:at|on|here|via|from):? (?=https?://\S+(?:$| [A-Z]))"
    r"|\b(?:click|go to|visit) https?://\S+ (?:to|and) "
)
_QUOTED_LINE_PATTERN = re.compile(r"\s{0,10}\w{0,15}>")
_RULE_PATTERN = re.compile(r"[-=_*~#+─━]{3,}")
_BULLET_PATTERN = re.compile(r"(?:[-*•·–]|#{1,3}|\d{1,2}[.)]) ")
_FIELD_PATTERN = re.compile(r"[A-Z][\w /#-]{1,24}: ")
_EMPHASIS_PATTERN = re.compile(r"(?<!\w)\*{1,2}(\w[^*]{0,200})\*{1,2}(?!\w)")
_SPACE_BEFORE_PUNCTUATION_PATTERN = re.compile(r":? (?=[.,](?: |$))")
_BOUNDARY_PATTERN = re.compile(r"[.!?…؟।][\"'”’)]? |[。！？][」』]?")
_ABBREVIATION_PATTERN = re.compile(
    r"(?:\b(?:Mrs?|Ms|Dr|Prof|St|Jr|Sr|No|(?i:inc|corp|dept|mtg|pls)|Co|Ltd|vs?|approx|ext|e\.g|i\.e|[A-Z]"
    r"|Jan|Feb|Aug|Sept?|Oct|Nov|Dec|Mon|Tues?|Wed|Thur?s?|Fri))\. $"
)
_TIME_SUFFIX_PATTERN = re.compile(
    r"[ap]\.m\. (?:\(?[A-Z]{2,4}\b|[A-Z][a-z]{2,5}day\b|\w+ [Tt]ime\b)"
)


@dataclass(frozen=True, slots=True)
class Body:
    greeting: str
    sentences: tuple[str, ...]


def parse_body(text: str, sender_first_name: str = "") -> Body:
    """Return the start of `text` without links, quoted lines, sign-off and footers."""
    lines = [_clean_line(line) for line in text[:MAX_TEXT_LENGTH].splitlines()]
    greeting = ""
    sentences: list[str] = []
    paragraphs = _unwrap_lines(lines)
    for index, paragraph in enumerate(paragraphs):
        if sentences and _starts_signature(paragraphs, index, sender_first_name):
            break
        if not greeting and not sentences and _is_name_greeting(paragraphs, index):
            greeting = paragraph
            continue
        if not greeting and len(sentences) <= 2 and (match := GREETING_PATTERN.match(paragraph)):
            greeting = match.group().strip()
            paragraph = paragraph[match.end() :]
        sentences += filter(_has_content, split_sentences(paragraph))
        if len(sentences) >= MAX_SENTENCE_COUNT:
            break
    if _is_upper_case(" ".join(sentences)):
        sentences = list(map(convert_to_sentence_case, sentences))
    return Body(greeting, tuple(dict.fromkeys(sentences[:MAX_SENTENCE_COUNT])))


def split_text(text: str) -> list[str]:
    """Return every unquoted sentence of `text`, whose length the caller bounds."""
    paragraphs = _unwrap_lines([_clean_line(line) for line in text.splitlines()])
    return [sentence for paragraph in paragraphs for sentence in split_sentences(paragraph)]


def split_sentences(paragraph: str) -> list[str]:
    sentences = []
    start = 0
    for match in _BOUNDARY_PATTERN.finditer(paragraph):
        end = match.end()
        is_false_boundary = match.group().strip() not in ("?", "!") and (
            (paragraph[end : end + 1].islower() and not paragraph.islower())
            or _ABBREVIATION_PATTERN.search(paragraph, max(0, end - 10), end)
            or _TIME_SUFFIX_PATTERN.match(paragraph, max(0, end - len("a.m. ")))
        )
        if not is_false_boundary:
            sentences.append(paragraph[start:end].strip())
            start = end
    sentences.append(paragraph[start:].strip())
    return [sentence for sentence in sentences if sentence]


def is_field(line: str) -> bool:
    """Return True for a labelled value, such as "Total: $40"."""
    return bool(_FIELD_PATTERN.match(line))


def normalize_apostrophes(text: str) -> str:
    """Return `text` with the ASCII apostrophe that the patterns expect; indexes are unchanged."""
    return text.replace("’", "'")


def _is_upper_case(text: str) -> bool:
    return text.isupper() and len(text.split()) >= MIN_UPPER_CASE_WORD_COUNT


def _clean_line(line: str) -> str:
    if _QUOTED_LINE_PATTERN.match(line):
        return ""
    line = _RULE_PATTERN.sub(" ", _INVISIBLE_PATTERN.sub("", line))
    return " ".join(line.split())


def _unwrap_lines(lines: list[str]) -> list[str]:
    paragraphs: list[str] = []
    previous_line = ""
    for line in lines:
        if line and previous_line and _continues_line(previous_line, line):
            paragraphs[-1] += f" {line}"
        elif line:
            paragraphs.append(line)
        previous_line = line
    return [cleaned for paragraph in paragraphs if (cleaned := _remove_markup(paragraph))]


def _continues_line(previous_line: str, line: str) -> bool:
    if _BULLET_PATTERN.match(line) or is_field(line):
        return False
    if GREETING_PATTERN.fullmatch(previous_line) or SIGN_OFF_PATTERN.fullmatch(line):
        return False
    return (
        line[0].islower()
        or MIN_WRAPPED_LINE_LENGTH <= len(previous_line) <= MAX_WRAPPED_LINE_LENGTH
    )


def _remove_markup(paragraph: str) -> str:
    if bullet := _BULLET_PATTERN.match(paragraph):
        paragraph = paragraph[bullet.end() :]
    paragraph = _LINK_INTRODUCTION_PATTERN.sub(" ", paragraph)
    paragraph = _EMPHASIS_PATTERN.sub(r"\1", _LINK_PATTERN.sub("", paragraph))
    return _SPACE_BEFORE_PUNCTUATION_PATTERN.sub("", " ".join(paragraph.split()))


def _is_name_greeting(paragraphs: list[str], index: int) -> bool:
    """A lone capitalised word above the text, such as "Sam", addresses the reader."""
    return bool(BARE_NAME_PATTERN.fullmatch(paragraphs[index])) and index + 1 < len(paragraphs)


def _starts_signature(paragraphs: list[str], index: int, sender_first_name: str) -> bool:
    following = [each for each in paragraphs[index + 1 : index + 2] if not _is_postscript(each)]
    # A "Thanks!" or a name that more prose follows is part of the message.
    if any(len(paragraph) > MAX_SIGNATURE_LINE_LENGTH for paragraph in following):
        return False
    if SIGN_OFF_PATTERN.fullmatch(paragraphs[index]):
        return True
    name_line = NAME_LINE_PATTERN.fullmatch(paragraphs[index])
    if name_line is None or paragraphs[index].endswith("."):
        return False
    return name_line["name"] == sender_first_name or not following


def _is_postscript(paragraph: str) -> bool:
    return paragraph.upper().startswith(("P.S", "PS:", "PS "))


def _has_content(sentence: str) -> bool:
    sentence = normalize_apostrophes(sentence)
    return (
        any(character.isalnum() for character in sentence)
        and not FOOTER_PATTERN.search(sentence)
        and not NAVIGATION_PATTERN.search(sentence)
    )
