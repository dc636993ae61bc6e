"""Changes a letter's length or register without changing its facts."""

import re
from collections.abc import Mapping
from dataclasses import replace

from topcard.analysis.builtin.names import get_first_name
from topcard.analysis.drafting.dictation import build_greeting
from topcard.analysis.drafting.letter import Letter, join_body, split_body
from topcard.analysis.drafting.types import DraftContext
from topcard.analysis.drafting.words import capitalize_first

CONTRACTIONS = {
    "I am": "I'm",
    "I will": "I'll",
    "I would": "I'd",
    "we are": "we're",
    "we will": "we'll",
    "you are": "you're",
    "you will": "you'll",
    "they are": "they're",
    "it is": "it's",
    "that is": "that's",
    "there is": "there's",
    "cannot": "can't",
    "will not": "won't",
    "do not": "don't",
    "does not": "doesn't",
    "did not": "didn't",
    "is not": "isn't",
    "are not": "aren't",
    "have not": "haven't",
    "has not": "hasn't",
    "would not": "wouldn't",
    "could not": "couldn't",
}
CONCISE_PHRASES = {
    "I just wanted to let you know that ": "",
    "I just wanted to let you know ": "",
    "I wanted to let you know that ": "",
    "I just wanted to say that ": "",
    "I just wanted to say ": "",
    "I am writing to say that ": "",
    "just a reminder that ": "reminder: ",
    "to be honest, ": "",
    "to be honest ": "",
    "would it be possible for you to ": "could you ",
    "would you be able to ": "can you ",
    "do you think you could ": "could you ",
    "could you please ": "could you ",
    "can you please ": "can you ",
    "please let me know": "let me know",
    "thank you so much": "thanks",
    "thank you very much": "thanks",
    "thanks so much": "thanks",
    "thanks a lot": "thanks",
    "thank you for": "thanks for",
    "in order to": "to",
    "at the moment": "now",
    "as soon as possible": "ASAP",
    "due to the fact that": "because",
    "won't be able to": "can't",
    "will not be able to": "can't",
    "I'm going to be": "I'll be",
    "works for me": "works",
    "looks good to me": "looks good",
    "sounds good to me": "sounds good",
    "a little bit": "a bit",
}
INTENSIFIER = re.compile(
    r"(?<!not )(?<!n't )(?<!the )\b(?:really|very|actually|honestly|totally|definitely),? (?!much)",
    re.I,
)
PLEASANTRY = re.compile(
    r"(?:I )?hope (?:you're|you are|all is|this finds you) (?:doing )?well[.!]"
    r"|have a (?:great|good|nice|lovely) \w+[.!]|(?:talk|speak) soon[.!]|thanks again[.!]"
    r"|(?:please )?let me know if you have any questions[.!]",
    re.I,
)
FORMAL_PHRASES = {
    "thanks a lot": "thank you very much",
    "thanks so much": "thank you very much",
    "many thanks": "thank you",
    "thanks to": "thanks to",
    "my thanks": "my thanks",
    "our thanks": "our thanks",
    "a bit of": "a bit of",
    "thanks": "thank you",
    "yeah": "yes",
    "yep": "yes",
    "nope": "no",
    "gonna": "going to",
    "wanna": "want to",
    "awesome": "excellent",
    "ASAP": "as soon as possible",
    "FYI": "for your information",
    "no worries": "that is no problem",
    "a bit": "a little",
    "I've": "I have",
    "we've": "we have",
    "it's been": "it has been",
    "it's got": "it has",
    "that's been": "that has been",
    "there's been": "there has been",
    "I'd better": "I had better",
    "I'd already": "I had already",
    "congrats": "congratulations",
}
FORMAL_OPENINGS = {
    "Can you please ": "Could you please ",
    "Could you please ": "Could you please ",
    "Can you ": "Could you please ",
    "Could you ": "Could you please ",
    "Can we ": "Could we ",
    "Can I ": "May I ",
    "Let me know": "Please let me know",
    "Sorry for ": "I apologize for ",
    "Sorry about ": "I apologize for ",
    "Sounds ": "That sounds ",
    "Looking forward": "I look forward",
    "Hope ": "I hope ",
    "Sure, ": "Certainly, ",
}
FRIENDLY_PHRASES = {
    "thank you for": "thanks so much for",
    "thanks for": "thanks so much for",
    "I apologize for": "I'm so sorry for",
    "please let me know": "just let me know",
}
FRIENDLY_OPENING = "Hope you're doing well!"


def shorten_letter(letter: Letter, context: DraftContext) -> Letter:
    """Trim the wording; when that saves nothing, drop the closing, and then the greeting."""
    sentences = [sentence for paragraph in split_body(letter.body) for sentence in paragraph]
    essential = [item for item in sentences if not PLEASANTRY.fullmatch(item)] or sentences
    trimmed = [
        capitalize_first(INTENSIFIER.sub("", contract(replace_phrases(sentence, CONCISE_PHRASES))))
        for sentence in essential
    ]
    body = join_body([trimmed]).replace(", and I", ". I")
    if len(body.split()) < len(letter.body.split()):
        return replace(letter, body=body)
    if letter.closing:
        return replace(letter, body=body, closing="")
    return replace(letter, greeting="")


def make_formal(letter: Letter, context: DraftContext) -> Letter:
    paragraphs = [
        [formalize_sentence(sentence) for sentence in paragraph]
        for paragraph in split_body(letter.body)
    ]
    greeting = build_greeting("Dear", context)
    return Letter(greeting, join_body(paragraphs), "Kind regards,", context.author_name)


def formalize_sentence(sentence: str) -> str:
    sentence = replace_phrases(sentence.replace("!", "."), FORMAL_PHRASES)
    # Expanding "Don't you…?" would give "Do not you…?".
    if not sentence.endswith("?"):
        sentence = replace_phrases(sentence, {short: full for full, short in CONTRACTIONS.items()})
    for opening, formal_opening in FORMAL_OPENINGS.items():
        if sentence.startswith(opening):
            return formal_opening + sentence.removeprefix(opening)
    return sentence


def make_friendly(letter: Letter, context: DraftContext) -> Letter:
    body = contract(replace_phrases(letter.body, FRIENDLY_PHRASES))
    if not PLEASANTRY.search(body):
        body = f"{FRIENDLY_OPENING} {body}"
    closing = "Take care," if "thank" in body.lower() else "Thanks so much,"
    return Letter(build_greeting("Hi", context), body, closing, get_first_name(context.author_name))


def contract(text: str) -> str:
    """Contract verbs that have a following word; "where it is." cannot become "where it's."."""
    return replace_phrases(text, {f"{full} ": f"{short} " for full, short in CONTRACTIONS.items()})


def replace_phrases(text: str, replacements: Mapping[str, str]) -> str:
    """Replace whole phrases in one pass, ignoring case and keeping a sentence's first capital."""
    by_lower_case = {phrase.lower(): value for phrase, value in replacements.items()}
    pattern = re.compile(rf"\b(?:{'|'.join(map(re.escape, replacements))})\b", re.I | re.ASCII)

    def get_replacement(match: re.Match[str]) -> str:
        value = by_lower_case[match[0].lower()]
        is_capitalized = match[0][0].isupper() and not match[0].isupper()
        return capitalize_first(value) if is_capitalized else value

    return pattern.sub(get_replacement, text)
