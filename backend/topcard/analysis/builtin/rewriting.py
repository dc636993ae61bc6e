"""Turns a request into reported speech where that cannot change its meaning."""

import re

from topcard.analysis.builtin.sentences import normalize_apostrophes

_ADVERBS = r"(?:(?:please|pls|kindly|also|just|possibly|maybe),? ){0,3}"
_LET_ME_KNOW = rf"(?:(?:can|could|would) you )?{_ADVERBS}let (?:me|us) know"
# After "can you", other verbs may ask about ability: "Can you make Friday?"
_TASK_VERBS = "send|forward|share|review|sign|approve|confirm|check|update|write|bring|book|order"
_TAIL = r"(?P<clause>[a-z].{3,300}?)(?:,? (?:please|for me|thanks|thank you))?[.?!]{0,3}"
_TEMPLATES = tuple(
    (re.compile(opening + _TAIL, re.IGNORECASE), template)
    for opening, template in (
        (rf"{_LET_ME_KNOW} (?:whether|if(?= you (?:can|are|will))) ", "asks whether"),
        (rf"{_LET_ME_KNOW} (?=what |which |how )", "asks"),
        (rf"(?:can|could|would|will) you (?:also )?(?:please|kindly) {_ADVERBS}", "asks you to"),
        (rf"could you {_ADVERBS}(?!be |have |make it|do )(?!.*\bor\b)", "asks you to"),
        (rf"can you {_ADVERBS}(?=(?:{_TASK_VERBS}) )(?!.*\bor\b)", "asks you to"),
        (rf"(?:can|could) you {_ADVERBS}(?!believe|imagine)", "asks if you can"),
        (rf"would you be able to {_ADVERBS}", "asks if you can"),
        (r"would you like to ", "asks if you would like to"),
        (r"do you want to ", "asks if you want to"),
        (r"do you have ", "asks if you have"),
        (r"are you (?=free|available|able|around|still|coming|interested|ok)", "asks if you are"),
        (rf"(?:please|kindly) {_ADVERBS}(?!can |could |do |don't |feel |let )", "asks you to"),
        (rf"(?=(?:{_TASK_VERBS}) (?:me|us|the|your) )", "asks you to"),
        (r"i need you to ", "needs you to"),
        (r"(?:don't forget|do not forget|remember) to ", "reminds you to"),
    )
)
_INDIRECT_OBJECT_PATTERN = re.compile(
    r"^(send|email|forward) (?:me|us) (?=the |your |a |an )", re.IGNORECASE
)
# Reported speech would give these words another referent, or would swallow a second clause.
_UNSAFE_CLAUSE_PATTERN = re.compile(
    r"\b(?:i|me|my|mine|myself|we|us|our|ours|let's|please|(?:can|could|would|do|are) you)\b"
    r"|[?;]|, (?:or|and) (?:is|are|do|does|should|would)\b|^(?:and|or|guys|all|both|two)\b",
    re.IGNORECASE,
)
_PRONOUN_OBJECT_PATTERN = re.compile(
    r"\b(approve|review|sign|check|read|send|return|confirm|proofread|submit|pay|at|over) "
    r"(?:it|this|them)\b(?=[.?!,]| (?:by|before|and|today|tomorrow|back|when|for)\b)"
)
_DELIVERED_OBJECT_PATTERN = re.compile(
    r"(?:(?:I've|I have|I) (?:attached|enclosed|shared|sent|finished|uploaded|drafted)"
    r"|(?:Attached|Enclosed|Here) (?:is|are)|Here's|Please find attached) (?:the|an?|my|our) "
    r"(?P<noun>[\w-]+(?: [\w-]+){0,3}?)(?=[.,:]| (?:for|with|from|that|which|as|we|you)\b)"
)


def report_request(sentence: str, speaker_name: str) -> str | None:
    """Return `sentence` as "NAME asks you to …", or None when no template is safe."""
    for pattern, template in _TEMPLATES:
        if match := pattern.fullmatch(normalize_apostrophes(sentence)):
            clause = sentence[match.start("clause") : match.end("clause")]
            clause = _INDIRECT_OBJECT_PATTERN.sub(r"\1 ", clause)
            if match.start("clause") == 0:  # An imperative starts with its verb.
                clause = clause[0].lower() + clause[1:]
            if not clause[0].islower() or _UNSAFE_CLAUSE_PATTERN.search(clause):
                return None
            return f"{speaker_name} {template} {clause}."
    return None


def resolve_pronoun(sentence: str, previous_sentence: str) -> str:
    """Replace the "it" of "approve it" with the one thing that `previous_sentence` delivers."""
    delivered = _DELIVERED_OBJECT_PATTERN.match(normalize_apostrophes(previous_sentence))
    if not delivered or " and " in previous_sentence:
        return sentence
    return _PRONOUN_OBJECT_PATTERN.sub(
        lambda match: f"{match[1]} the {delivered['noun']}", sentence, count=1
    )
