"""Shortens and punctuates sentences without changing what they say."""

import re

ELLIPSIS = "…"

_CLAUSE_BOUNDARY_PATTERN = re.compile(r"[,;:] |[，、；]| [-–—(]| (?:and|but|so|because|which) ")
_FILLER_PATTERN = re.compile(
    r"(?:also|and|so|anyway|by the way|btw|fyi|p\.?s\.?|quick (?:one|question)|one more thing"
    r"|oh|well|finally|lastly|in addition|additionally|separately)(?:[,:]| [-–—]+) (?=\w)"
    r"|just (?:a (?:quick |friendly )?(?:note|reminder|heads[ -]up)|wanted to let you know) that "
    r"|this is (?:just )?a (?:friendly )?reminder that |please (?:note|be advised) that ",
    re.IGNORECASE,
)
_TERMINATORS = (".", "!", "?", "。", "！", "？", "؟", "।", ELLIPSIS)


def shorten_text(text: str, max_length: int) -> str:
    """Cut `text` at a clause boundary, or else between words, and mark the cut."""
    if len(text) <= max_length:
        return text
    head = text[:max_length]
    clause_indexes = [match.start() for match in _CLAUSE_BOUNDARY_PATTERN.finditer(head)]
    candidates = (max(clause_indexes, default=0), head.rfind(" "), max_length - 1)
    index = next(index for index in candidates if index >= max_length * 0.6)
    return head[:index].rstrip(" ,;:.-–—") + ELLIPSIS


def remove_filler(sentence: str) -> str:
    match = _FILLER_PATTERN.match(sentence)
    return sentence[match.end() :] if match else sentence


def punctuate_sentence(text: str) -> str:
    """Capitalise `text` and end it with a full stop where it lacks both."""
    text = text.rstrip(" ,;:-–—")
    # A word such as "iPhone" or an address keeps its case.
    if (first_word := text.partition(" ")[0]).islower() and not re.search(r"[@.]\w", first_word):
        text = text[0].upper() + text[1:]
    if not text or text.rstrip("\"'”’)」』").endswith(_TERMINATORS):
        return text
    return f"{text}." if text[-1].isascii() or " " in text else text
