"""Every function that reads untrusted text, behind one signature, with input that stresses it."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from topcard.analysis.answering.questions import parse_question
from topcard.analysis.answering.types import AnswerInput, Source
from topcard.analysis.builtin.model import BuiltinModel
from topcard.analysis.drafting.types import MAX_DRAFT_LENGTH, DraftContext
from topcard.analysis.language_model import ThreadMessage
from topcard.analysis.login_codes import redact_login_code
from topcard.analysis.types import AnalysisInput
from topcard.mime.display.rendering import render_body
from topcard.mime.limits import MAX_HEADER_CHARACTERS, MAX_HTML_CHARACTERS, MAX_TEXT_CHARACTERS
from topcard.mime.parser import MAX_SUBJECT_CHARACTERS, parse_message
from topcard.mime.types import Address, ParsedMessage
from topcard.replies.schemas import MAX_SPEECH_LENGTH
from topcard.search.indexing import MAX_BODY_LENGTH
from topcard.search.parsing import parse_query
from topcard.search.schemas import MAX_QUERY_LENGTH

NOW = datetime(2027, 1, 11, 10, tzinfo=UTC)
TIME_ZONE = ZoneInfo("Europe/London")
SENDER = Address("maya@partner.example", "Maya Chen")
USER = Address("alex@example.com", "Alex Rivera")
MODEL = BuiltinModel()
DRAFT_CONTEXT = DraftContext(USER.name, (SENDER.name,))

PROSE_FRAGMENTS = (
    *(" ", "\n", "\n\n", "a", "A", "1", "1 ", ".", ". ", "?", ",", "-", "*", "(", '"', "'", ">"),
    *("é", "İ", "ſ", "²", "١", "验证码", "\u200b", "😀", "@", "a@", "http://", "Re: ", "A a "),
    *("Hi ", "Maya ", "Could you ", "if ", "and ", "um ", "tell her ", "no wait ", "it ", "$1 "),
    *("by Friday ", "29 Feb ", "1/1/", "31st ", "in 999 years ", "at 9:30 ", "9-", "next "),
    *("code ", "482913 ", "flight NW 482 ", "BOS to LIS ", "check-in ", "confirmed ", "dinner "),
    *("From: a\n", "On 1/1/27 a wrote:\n", "from:", "when ", "last ", "change ", "to ", "9999 "),
)
MARKUP_FRAGMENTS = (
    *("<", "<b>", "<div>", "</p>", "<p>a", "<br>", "<td>", "<table>", "<!--", "&", "&#1;", " "),
    *('<a href="', '<a href="http://a">a</a>', '<img src="cid:a">', "<blockquote>", "<li>"),
    *("<style>", '<p style="', "a{", "}", "a{display:none}", "url(", "/*", "\\", "@media ", "a:b;"),
    *('<script type="application/ld+json">', "[", '{"a":', "<i itemscope itemprop=a>"),
)
HEADER_FRAGMENTS = (
    *("a", " ", ",", ";", ":", "(", "<", '"', "\\", "@", "<a@b>", "a@b,", "=?", "=?utf-8?q?a?="),
    *("a*0*=b;", "dkim=pass ", "<https://a>,", "1", "\n "),
)
CALENDAR_FRAGMENTS = (
    *("BEGIN:VEVENT\n", "END:VEVENT\n", "DTSTART:20270113T140000Z\n", "DTSTART;TZID=a:99991231\n"),
    *("RRULE:FREQ=SECONDLY\n", "DURATION:P9999999W\n", "ATTENDEE:mailto:a@b\n", "A;", "\n ", "\\"),
)
_HEADER_NAMES = (
    *("From", "To", "Subject", "Date", "References", "List-Unsubscribe", "DKIM-Signature"),
    *("Authentication-Results", "Content-Type", "Content-Disposition"),
)
_QUESTIONS = ("When is the flight?", "How much was dinner?", "Who confirmed the code?")


@dataclass(frozen=True, slots=True)
class Extractor:
    run: Callable[[str], object]
    max_length: int
    """The longest input that the server passes on."""
    fragments: tuple[str, ...] = PROSE_FRAGMENTS


def _analyze_message(message: ParsedMessage) -> object:
    return MODEL.analyze_message(
        AnalysisInput(message, NOW, TIME_ZONE, frozenset({USER.address}), USER.name)
    )


def _analyze_text(text: str) -> object:
    message = ParsedMessage(SENDER, text[:MAX_SUBJECT_CHARACTERS], to=(USER,))
    return _analyze_message(replace(message, text=text, new_text=text))


def _parse_body(content_type: str, body: str) -> ParsedMessage:
    return parse_message(f"Content-Type: {content_type}; charset=utf-8\n\n{body}".encode())


def _render_text(text: str) -> object:
    return render_body(subject="", text=_parse_body("text/plain", text).text, body_html=None)


def _parse_headers(value: str) -> object:
    return parse_message("".join(f"{name}: {value}\n" for name in _HEADER_NAMES).encode())


def _analyze_calendar(lines: str) -> object:
    calendar = f"BEGIN:VCALENDAR\nMETHOD:REQUEST\nBEGIN:VEVENT\n{lines}\nEND:VEVENT\nEND:VCALENDAR"
    return _analyze_message(_parse_body("text/calendar", calendar))


def _answer_question(text: str, source_text: str) -> object:
    question = parse_question(text)
    source = Source(SENDER, "Flight and dinner confirmed", source_text, NOW)
    weights = dict.fromkeys(question.terms, 1.0)
    return MODEL.answer_question(AnswerInput(question, [source], weights, NOW, TIME_ZONE))


def _revise_draft(text: str) -> object:
    instructions = ("make it shorter", "make it more formal", text[:MAX_SPEECH_LENGTH])
    return [MODEL.revise_draft(text, instruction, DRAFT_CONTEXT) for instruction in instructions]


EXTRACTORS = {
    "header parser": Extractor(_parse_headers, MAX_HEADER_CHARACTERS, HEADER_FRAGMENTS),
    "text parser": Extractor(lambda text: _parse_body("text/plain", text), MAX_TEXT_CHARACTERS),
    "HTML parser and reservations": Extractor(
        lambda html: _analyze_message(_parse_body("text/html", html)),
        MAX_HTML_CHARACTERS,
        MARKUP_FRAGMENTS,
    ),
    "invites": Extractor(_analyze_calendar, MAX_TEXT_CHARACTERS, CALENDAR_FRAGMENTS),
    "text renderer": Extractor(_render_text, MAX_TEXT_CHARACTERS),
    "HTML sanitiser": Extractor(
        lambda html: render_body(subject="", text="", body_html=html),
        MAX_HTML_CHARACTERS,
        MARKUP_FRAGMENTS,
    ),
    "summary, code, due date and plans": Extractor(_analyze_text, MAX_TEXT_CHARACTERS),
    "thread summary": Extractor(
        lambda text: MODEL.summarize_thread(text, [ThreadMessage(SENDER, text)] * 4),
        MAX_TEXT_CHARACTERS,
    ),
    "code redaction": Extractor(
        lambda html: redact_login_code(html, "111112"),
        MAX_HTML_CHARACTERS,
        ("1", " ", "<", "1<b>", "&#49;"),
    ),
    "drafter": Extractor(lambda text: MODEL.draft_email(text, DRAFT_CONTEXT), MAX_SPEECH_LENGTH),
    "reviser": Extractor(_revise_draft, MAX_DRAFT_LENGTH),
    "query parser": Extractor(lambda text: parse_query(text, NOW, TIME_ZONE), MAX_QUERY_LENGTH),
    "answerer, by question": Extractor(lambda text: _answer_question(text, text), MAX_QUERY_LENGTH),
    "answerer, by source": Extractor(
        lambda text: [_answer_question(question, text) for question in _QUESTIONS],
        MAX_BODY_LENGTH,
    ),
}
