"""Tokenising and stemming, shared by the search index and the answerer so that they agree."""

import re
import unicodedata
from collections.abc import Iterator
from functools import lru_cache
from itertools import zip_longest

import snowballstemmer

MAX_WORD_LENGTH = 40
_CACHE_SIZE = 50_000

_UNSPACED = r"\u0e01-\u0e4e\u3041-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7a3\uf900-\ufaff"
"""Thai, Japanese, Chinese and Korean, where a space does not delimit a searchable word."""
_DIACRITICS = r"\u0300-\u036f\u05b0-\u05bd\u064b-\u0652"

WORD_PATTERN = re.compile(rf"[{_UNSPACED}]|(?:[^\W_{_UNSPACED}]|[{_DIACRITICS}])+")
"""Matches a word, or a single character of an unspaced script."""
_UNSPACED_PATTERN = re.compile(rf"[{_UNSPACED}]")
_DIACRITIC_PATTERN = re.compile(rf"[{_DIACRITICS}]")
_UNDECOMPOSABLE_LETTERS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe"}
)


def normalize_text(text: str) -> str:
    """Replace full-width, half-width and ligature forms with the ordinary characters."""
    return unicodedata.normalize("NFKC", text)


def is_unspaced(word: str) -> bool:
    return _UNSPACED_PATTERN.match(word) is not None


@lru_cache(_CACHE_SIZE)
def fold_word(word: str) -> str:
    """Return `word` in lower case, without accents, cut to `MAX_WORD_LENGTH`."""
    decomposed = unicodedata.normalize("NFD", word[:MAX_WORD_LENGTH].casefold())
    composed = unicodedata.normalize("NFC", _DIACRITIC_PATTERN.sub("", decomposed))
    return composed.translate(_UNDECOMPOSABLE_LETTERS)


@lru_cache(_CACHE_SIZE)
def stem_word(word: str) -> str:
    folded = fold_word(word)
    if not (folded.isascii() and folded.isalpha()):
        return folded
    # A stemmer holds state, so threads cannot share one.
    return str(snowballstemmer.stemmer("english").stemWord(folded))


def split_words(text: str) -> list[str]:
    return [word for word in WORD_PATTERN.findall(normalize_text(text)) if fold_word(word)]


def iterate_stems(words: list[str]) -> Iterator[tuple[int, str]]:
    """Yield each word's index and stem, and also each pair of adjacent unspaced characters."""
    for index, (word, next_word) in enumerate(zip_longest(words, words[1:], fillvalue="")):
        yield index, stem_word(word)
        if len(word) == 1 and is_unspaced(word) and is_unspaced(next_word):
            yield index, word + next_word


def collect_stems(text: str) -> frozenset[str]:
    return frozenset(stem for _, stem in iterate_stems(split_words(text)))
