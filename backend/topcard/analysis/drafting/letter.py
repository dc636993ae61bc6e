"""The frame of an email: greeting, body and sign-off."""

import re
from dataclasses import dataclass

GREETING = re.compile(
    r"(?:hi|hey|hello|dear|good (?:morning|afternoon|evening))\b[^\n.?!,]{0,60}[,!]?\n+", re.I
)
SIGN_OFF = re.compile(
    r"\n\n(?P<closing>(?:many thanks|thanks(?: so much)?|thank you|best(?: wishes)?|cheers|love"
    r"|(?:kind |best |warm )?regards|sincerely|take care),)(?:\n(?P<name>[^\n]{1,60}))?\Z",
    re.I,
)
SENTENCE_END = re.compile(r"(?<=[.?!])(?<!\b[DM][rs]\.)(?<!\b[ap]\.m\.) +(?=[^a-z])")


@dataclass(frozen=True, slots=True)
class Letter:
    greeting: str
    body: str
    closing: str
    name: str


def parse_letter(text: str, author_name: str) -> Letter:
    body = text.strip()
    greeting = GREETING.match(body)
    body = body[greeting.end() :] if greeting else body
    closing = name = ""
    if sign_off := SIGN_OFF.search(body):
        body, closing, name = body[: sign_off.start()], sign_off["closing"], sign_off["name"] or ""
    else:
        head, _, last_paragraph = body.rpartition("\n\n")
        if head and last_paragraph in {author_name, author_name.partition(" ")[0]}:
            body, name = head, last_paragraph
    return Letter(greeting[0].strip() if greeting else "", body.strip(), closing, name)


def format_letter(letter: Letter) -> str:
    sign_off = "\n".join(filter(None, (letter.closing, letter.name)))
    return "\n\n".join(filter(None, (letter.greeting, letter.body, sign_off)))


def split_body(body: str) -> list[list[str]]:
    """Return the sentences of each paragraph."""
    return [SENTENCE_END.split(paragraph) for paragraph in body.split("\n\n")]


def join_body(paragraphs: list[list[str]]) -> str:
    return "\n\n".join(" ".join(sentences) for sentences in paragraphs if sentences)
