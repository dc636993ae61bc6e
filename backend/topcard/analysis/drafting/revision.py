"""Interprets a spoken instruction and applies it to a draft."""

import re
from collections.abc import Callable
from dataclasses import replace

from topcard.analysis.drafting.boundaries import has_predicate
from topcard.analysis.drafting.dictation import get_recipient_words
from topcard.analysis.drafting.directives import match_directive
from topcard.analysis.drafting.disfluency import clean_transcript
from topcard.analysis.drafting.edits import add_text, classify_value, remove_text, replace_text
from topcard.analysis.drafting.letter import Letter, format_letter, parse_letter
from topcard.analysis.drafting.tone import make_formal, make_friendly, shorten_letter
from topcard.analysis.drafting.types import MAX_DRAFT_LENGTH, DraftContext, Revision, RevisionStatus
from topcard.analysis.drafting.words import capitalize_first, get_word

MAX_INSTRUCTION_PART_COUNT = 4
MAX_REPLACEMENT_READING_COUNT = 4

POLITE_PREFIX = re.compile(
    r"^(?:(?:ok|okay|now|no|oh|and|so|actually|please|just|can you|could you|let's),? ){0,4}", re.I
)
POLITE_SUFFIX = re.compile(r"(?:,? (?:please|instead)|, thanks)?[.?!]?$", re.I)
TONE_PREFIX = (
    r"(?:(?:make|keep) (?:it|this|that|the \w+) |(?:it's|that's|it is|this is|it sounds|be) )?"
    r"(?:sound )?(?:a (?:little )?bit |a little |a lot |much |even |slightly |way )?"
)
TONE_CHANGES: dict[str, Callable[[Letter, DraftContext], Letter]] = {
    r"short(?:er)?|brief(?:er)?|(?:more )?(?:concise|direct)|too (?:long|wordy)|less wordy"
    r"|(?:shorten|trim|tighten|condense)(?: it| this| that)?(?: up| down)?(?: a bit)?"
    r"|cut it down": shorten_letter,
    r"(?:more )?(?:formal|professional|polite)|less casual|too (?:casual|informal)": make_formal,
    r"friendlier|warmer|nicer|softer|(?:more )?(?:friendly|casual|informal|relaxed)"
    r"|(?:less|too) (?:formal|stiff|cold|blunt)": make_friendly,
}
REMOVE = re.compile(
    r"(?:remove|delete|drop|cut(?: out)?|take out|leave out|get rid of|lose) (.+)"
    r"|(?:take|leave) (.+) out"
)
OMIT_TOPIC = re.compile(r"(?:don't|do not) (?:mention|say|ask|talk)(?: anything)?(?: about)? (.+)")
REPLACE = re.compile(r"(?:change|replace|swap|switch) (.+)", re.I)
REPLACE_SEPARATOR = re.compile(r" (?:to|with|for|into) ", re.I)
NEW_BEFORE_OLD = re.compile(
    r"(?:say |use |put |make it |it's |it should (?:be|say) |i meant? )?(.+?),? "
    r"(?:instead of|rather than|not) (.+)",
    re.I,
)
OLD_BEFORE_NEW = re.compile(r"instead of (.+?),? (?:say|use|put|write) (.+)", re.I)
NEW_VALUE = re.compile(r"(?:make|change|move) (?:it|that)(?: to)? (\S+(?: [ap]m)?)", re.I)
NAMED_VALUE = re.compile(r"(the \w+) should be (\S+(?: [ap]m)?)", re.I)
NEGATED_VALUE = re.compile(r"not (\S+?(?: [ap]m)?),? (?:but |it's )?(\S+(?: [ap]m)?)", re.I)
SIGN = re.compile(r"sign (?:it|off)(?: off)?(?: as| from)? (?!with )(\w+(?: \w+)?)", re.I)
ADD = re.compile(
    r"(?:also )?(?:add|include|put|append|(?P<start>start|begin|open) (?:with|by)|end with)(?: in)?"
    r"(?: a (?:line|sentence|note))?(?: that| saying)? (?P<text>.+)|also (?P<point>.+)",
    re.I,
)
ADD_POSITION = re.compile(r" (?:at|to) the (?:(?P<start>start|beginning|top)|end|bottom)$", re.I)
ADD_THANKS = re.compile(r"^an? (?=thank you|apology)", re.I)
NEXT_INSTRUCTION = re.compile(
    r",? (?:and then|and|then) (?=(?:make|change|replace|remove|delete|add|take out|more|less"
    r"|shorter|shorten|friendlier|warmer)\b)",
    re.I,
)


class InstructionNotUnderstoodError(Exception):
    """The instruction matches none of the supported forms."""


def revise_draft(draft: str, instruction: str, context: DraftContext) -> Revision:
    """Apply every part of `instruction`, or none of it."""
    original = letter = parse_letter(draft, context.author_name)
    parts = NEXT_INSTRUCTION.split(" ".join(clean_transcript(instruction)))
    if len(parts) > MAX_INSTRUCTION_PART_COUNT:
        return Revision(RevisionStatus.NOT_UNDERSTOOD, draft)
    for part in parts:
        try:
            revised = apply_instruction(letter, part, context)
        except InstructionNotUnderstoodError:
            return Revision(RevisionStatus.NOT_UNDERSTOOD, draft)
        if revised is None:
            return Revision(RevisionStatus.TEXT_NOT_FOUND, draft)
        if len(format_letter(revised)) > MAX_DRAFT_LENGTH:
            return Revision(RevisionStatus.NOT_UNDERSTOOD, draft)
        letter = revised
    if letter == original:
        return Revision(RevisionStatus.NOTHING_TO_CHANGE, draft)
    return Revision(RevisionStatus.REVISED, format_letter(letter))


def apply_instruction(letter: Letter, spoken: str, context: DraftContext) -> Letter | None:
    """Return the revised letter, or None when the instruction names text that it lacks."""
    instruction = POLITE_PREFIX.sub("", spoken)
    command = POLITE_SUFFIX.sub("", instruction)
    for pattern, change_tone in TONE_CHANGES.items():
        if re.fullmatch(f"{TONE_PREFIX}(?:{pattern})", command, re.I):
            return change_tone(letter, context)
    if match := REMOVE.fullmatch(command.lower()):
        return remove_text(letter, match[1] or match[2])
    if match := OMIT_TOPIC.fullmatch(command.lower()):
        return remove_text(letter, f"the part about {match[1]}")
    if match := SIGN.fullmatch(command):
        return replace(letter, name=" ".join(map(capitalize_first, match[1].split())))

    addition = parse_addition(instruction, context)
    candidates = list_replacements(command)
    for old, new in candidates:
        if revised := replace_text(letter, old, new, context):
            return revised
    if addition and "instead of" not in command:
        tokens, at_start = addition
        return add_text(letter, tokens, context, at_start=at_start)
    if candidates:
        return None
    raise InstructionNotUnderstoodError


def list_replacements(command: str) -> list[tuple[str, str]]:
    """Return each (old, new) reading of `command`; "to" can also be part of either phrase."""
    if (match := NEW_VALUE.fullmatch(command)) and (kind := classify_value(match[1])):
        return [(f"the {kind}", match[1])]
    if (match := NEGATED_VALUE.fullmatch(command)) and all(map(classify_value, match.groups())):
        return [(match[1], match[2])]
    if match := REPLACE.fullmatch(command):
        phrases = match[1]
        separators = reversed(
            list(REPLACE_SEPARATOR.finditer(phrases))[:MAX_REPLACEMENT_READING_COUNT]
        )
        return [(phrases[: item.start()], phrases[item.end() :]) for item in separators]
    if (match := NAMED_VALUE.fullmatch(command)) and classify_value(match[2]):
        return [(match[1], match[2])]
    if match := OLD_BEFORE_NEW.fullmatch(command):
        return [(match[1], match[2])]
    # In "say I'm not coming", "not" belongs to the sentence that is being added.
    if (match := NEW_BEFORE_OLD.fullmatch(command)) and (
        " not " not in command or not has_predicate(match[1].split())
    ):
        return [(match[2], match[1])]
    return []


def parse_addition(instruction: str, context: DraftContext) -> tuple[list[str], bool] | None:
    """Return the tokens to add, and whether they go before the existing text."""
    position = ADD_POSITION.search(instruction.rstrip("."))
    at_start = bool(position and position["start"])
    instruction = instruction[: position.start()] if position else instruction
    if match_directive(instruction.split(), 0, get_recipient_words(context)):
        return instruction.split(), at_start
    match = ADD.fullmatch(instruction)
    if match is None:
        return None
    text = ADD_THANKS.sub("", match["text"] or match["point"])
    text = re.sub("^apology", "sorry", re.sub("^asking", "ask", re.sub("^thanking", "thank", text)))
    tokens = text.split()
    # "Add a joke" and "add my address" ask for content that the speaker has not given.
    is_description = get_word(tokens, 0) in {"a", "an", "some", "more", "something", "my", "the"}
    if is_description and not has_predicate(tokens):
        return None
    return tokens, at_start or bool(match["start"])
