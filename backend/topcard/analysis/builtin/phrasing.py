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
    r"|Does|Did|Is|Are|Has|Have|Should|What|When|Which|How|Please|Let|My|Our|Your|If|No|Not)\b"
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
    """Capitalise `text` and end it with a full stop where it lacks both."""
    text = text.rstrip(" ,;:-–—")
    # A word such as "iPhone" or an address keeps its case.
    if (first_word := text.partition(" ")[0]).islower() and not re.search(r"[@.]\w", first_word):
        text = text[0].upper() + text[1:]
    if not text or is_terminated(text):
        return text
    return f"{text}." if text[-1].isascii() or " " in text else text
