"""Recognises words addressed to the app, such as "tell her that" and "ask if"."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from enum import StrEnum

from topcard.analysis.drafting.words import (
    INDIRECT_QUESTION_WORDS,
    compile_phrases,
    get_word,
    is_finite_verb,
    match_phrase,
    parse_word_set,
)


class SpeechAct(StrEnum):
    TELL = "tell"
    ASK = "ask"
    REMIND = "remind"
    THANK = "thank"
    APOLOGIZE = "apologize"
    CONGRATULATE = "congratulate"
    WISH = "wish"
    DECLINE = "decline"
    ACCEPT = "accept"


ACT_OPENINGS = {
    SpeechAct.THANK: "thank you",
    SpeechAct.APOLOGIZE: "I'm sorry",
    SpeechAct.CONGRATULATE: "congratulations",
    SpeechAct.WISH: "I wish you",
    SpeechAct.DECLINE: "I'm afraid I have to decline",
    SpeechAct.ACCEPT: "I'm happy to accept",
}


@dataclass(frozen=True, slots=True)
class Directive:
    act: SpeechAct
    token_count: int
    addressee: str
    """The pronoun or name that the speaker used for the recipient; empty when there was none."""


ADDRESSEE_PRONOUNS = parse_word_set("her him them everyone everybody")
ACTS_WITH_OBJECT = {
    "tell": SpeechAct.TELL,
    "inform": SpeechAct.TELL,
    "ask": SpeechAct.ASK,
    "remind": SpeechAct.REMIND,
    "thank": SpeechAct.THANK,
    "congratulate": SpeechAct.CONGRATULATE,
    "wish": SpeechAct.WISH,
}
PREAMBLE = compile_phrases(
    "(?:(?:please|just|also|then|maybe) ){0,2}(?:please|just|also|then|maybe)"
)
SAY = compile_phrases(
    "(?:reply|respond|answer|write back|write)(?: to (?:her|him|them))?"
    " (?:saying|and say|to say|that|with)|reply(?= yes| no)|say(?! hi| hello| what)"
    "|mention|explain that|add that|point out"
)
# "Accept the changes" and "please decline" are requests to the recipient.
ANSWER = compile_phrases(
    "(?:politely )?(?:decline|accept)(?: politely)?"
    "(?=$| (?:and|but|because) | (?:the|her|his|their) (?:invit|offer))"
)
ASK_COMPLEMENTS = INDIRECT_QUESTION_WORDS | {"for", "about"}


def match_directive(tokens: Sequence[str], index: int, names: Collection[str]) -> Directive | None:
    """Return the directive that starts at `index`. `names` are the recipients', in lower case."""
    start = index
    index += match_phrase(PREAMBLE, tokens, index)
    verb, target, following = (get_word(tokens, index + offset) for offset in range(3))
    is_addressee = target in ADDRESSEE_PRONOUNS or target in names

    if is_addressee and verb in ACTS_WITH_OBJECT:
        act, index = ACTS_WITH_OBJECT[verb], index + 2
    elif is_addressee and verb == "let" and following == "know":
        act, index = SpeechAct.TELL, index + 3
    elif length := match_phrase(SAY, tokens, index):
        act, index, target = SpeechAct.TELL, index + length, ""
    elif verb == "ask" and target in ASK_COMPLEMENTS:
        act, index, target = SpeechAct.ASK, index + 1, ""
    elif verb in {"apologize", "apologise"} and target in {"for", "that", "and", ""}:
        act, index, target = SpeechAct.APOLOGIZE, index + 1, ""
    elif index == 0 and (length := match_phrase(ANSWER, tokens, index)):
        act = SpeechAct.DECLINE if "decline" in {verb, target} else SpeechAct.ACCEPT
        index, target = index + length, ""
    else:
        return None

    # In "tell her that works", "that" is the subject.
    if get_word(tokens, index) == "that" and not is_finite_verb(get_word(tokens, index + 1)):
        index += 1
    return Directive(act, index - start, target)
