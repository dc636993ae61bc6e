"""Shortens and punctuates sentences without changing what they say."""

import re

ELLIPSIS = "…"
MIN_KEPT_FRACTION = 0.7

_CLAUSE_BOUNDARY_PATTERN = re.compile(r"[,;:] |[，、；]| [-–—(]| (?:and|but|so|because|which) ")
_FILLER_PATTERN = re.compile(
    r"(?:also|and|so|anyway|by the way|btw|fyi|p\.?s\.?|quick (?:one|question)|one more thing"
    r"|oh|well|finally|lastly|in addition|additionally|separately)(?:[,:]| [-–—]+) (?=\w)"
    r"|just (?:a (?:quick |friendly )?(?:note|reminder|heads[ -]up)|wanted to let you know) that "
    r"|(?:this is )?(?:just )?a (?:friendly )?reminder that |please (?:note|be advised) that ",
    re.IGNORECASE,
)
# Only a word that is never a proper noun can lose its capital letter.
_FUNCTION_WORD_PATTERN = re.compile(
    r"(?:\d+|I|It|We|You|They|He|She|The|This|That|These|Those|There|An?|Any\w*|Can|Could|Would|Do"
    r"|Does|Did|Is|Are|Has|Have|Should|What|When|Which|How|Please|Let|My|Our|Your|If|No|Not"
    r"|Call|Send|Tell|Give|Take)\b"
)
_PLAIN_WORD_PATTERN = re.compile(r"\b(?:[^\W\d]+|\d\d?(?:ST|ND|RD|TH|[AP]M))\b")
_PROPER_WORD_PATTERN = re.compile(
    r"\b(?:i|(?:mon|tues|wednes|thurs|fri|satur|sun)day|january|february|march|april|june|july"
    r"|august|september|october|november|december|may(?= \d))\b"
)
_QUESTION_START_PATTERN = re.compile(
    r"(?:Are|Do|Did|Can|Could|Would|Will|Shall|Have) (?:you|we)\b"
    r"|(?:Is|Does) it\b|Should (?:we|I)\b"
)
_TERMINATORS = (".", "!", "?", "。", "！", "？", "؟", "।", ELLIPSIS)


def shorten_text(text: str, max_length: int) -> str:
    """Cut `text` at a clause boundary, or else between words, and mark the cut."""
    if len(text) <= max_length:
        return text
    head = text[:max_length]
    clause_indexes = [match.start() for match in _CLAUSE_BOUNDARY_PATTERN.finditer(head)]
    candidates = (max(clause_indexes, default=0), head.rfind(" "), max_length - 1)
    index = next(index for index in candidates if index >= max_length * MIN_KEPT_FRACTION)
    return head[:index].rstrip(" ,;:.-–—") + ELLIPSIS


def remove_filler(sentence: str) -> str:
    match = _FILLER_PATTERN.match(sentence)
    return sentence[match.end() :] if match else sentence


def remove_vocative(sentence: str, first_name: str) -> str:
    """Remove the "hi Sam" or "Sam -" with which `sentence` addresses `first_name`."""
    name, separator = re.escape(first_name), r"(?: ?[,:]| ?[-–—]{2}| [-–—]) ?"
    source = rf"(?:(?:hi|hey|hello) {name}(?: |{separator})|{name}{separator})(?!and\b)(?=\w)"
    match = re.match(source, sentence, re.IGNORECASE) if first_name else None
    return _capitalize_first_word(sentence[match.end() :]) if match else sentence


def convert_to_sentence_case(sentence: str) -> str:
    """Lower the words of an all-capitals `sentence`, except dates, "I" and codes such as "K7Q2"."""
    lowered = _PLAIN_WORD_PATTERN.sub(lambda match: match[0].lower(), sentence)
    return _capitalize_first_word(_PROPER_WORD_PATTERN.sub(lambda match: match[0].title(), lowered))


def is_terminated(text: str) -> bool:
    return text.rstrip("\"'”’)」』").endswith(_TERMINATORS)


def join_sentences(first: str, second: str, max_length: int) -> str | None:
    """Return "First; second." when that is grammatical and fits `max_length`."""
    word = _FUNCTION_WORD_PATTERN.match(second)
    if not word or not first.endswith((".", "!")) or len(first) + len(second) >= max_length:
        return None
    continuation = second if word[0] == "I" else second[0].lower() + second[1:]
    return f"{first.rstrip('.!')}; {continuation}"


def punctuate_sentence(text: str) -> str:
    """Capitalise `text` and end it with a full stop or question mark where it lacks one."""
    text = _capitalize_first_word(text.rstrip(" ,;:-–—"))
    if not text or is_terminated(text):
        return text
    if _QUESTION_START_PATTERN.match(text):
        return f"{text}?"
    return f"{text}." if text[-1].isascii() or " " in text else text


def _capitalize_first_word(text: str) -> str:
    # A word such as "iPhone" or an address keeps its case.
    first_word = text.partition(" ")[0]
    if first_word.islower() and not re.search(r"[@.]\w", first_word):
        return text[0].upper() + text[1:]
    return text
