"""Rules for days in languages other than English: "15 janvier", "bis Freitag", "1月15日"."""

import re
from datetime import date

from dateutil.relativedelta import relativedelta

from topcard.analysis.time_expressions.calendar_days import infer_year
from topcard.analysis.time_expressions.rules import DayRule, Reference, build_date, is_preceded_by
from topcard.analysis.time_expressions.types import DayKind

# German, French, Spanish, Italian, Portuguese and Russian. English spellings have their own rules.
_MONTH_NAMES = (
    "januar|jänner|janvier|enero|gennaio|janeiro|января",
    "februar|février|febrero|febbraio|fevereiro|февраля",
    "märz|mars|marzo|março|марта",
    "avril|abril|aprile|апреля",
    "mai|mayo|maggio|maio|мая",
    "juni|juin|junio|giugno|junho|июня",
    "juli|juillet|julio|luglio|julho|июля",
    "août|agosto|августа",
    "septembre|septiembre|settembre|setembro|сентября",
    "oktober|octobre|octubre|ottobre|outubro|октября",
    "novembre|noviembre|novembro|ноября",
    "dezember|décembre|diciembre|dicembre|dezembro|декабря",
)
_WEEKDAY_NAMES = (
    "montag|lundi|lunes|lunedì|segunda-feira|понедельника|月曜日",
    "dienstag|mardi|martes|martedì|terça-feira|вторника|火曜日",
    "mittwoch|mercredi|miércoles|mercoledì|quarta-feira|среды|水曜日",
    "donnerstag|jeudi|jueves|giovedì|quinta-feira|четверга|木曜日",
    "freitag|vendredi|viernes|venerdì|sexta-feira|пятницы|金曜日",
    "samstag|samedi|sábado|sabato|субботы|土曜日",
    "sonntag|dimanche|domingo|domenica|воскресенья|日曜日",
)

LIMIT_PREFIX = re.compile(
    r"\b(?:bis(?: zum| spätestens)?|(?:avant|d.ici)(?: le)?|antes del?|(?:hasta|para) el"
    r"|entro(?: il)?|até(?: dia)?|до)\s\Z",
    re.IGNORECASE,
)
LIMIT_SUFFIX = re.compile(r"まで|之?前|까지")
"""With `LIMIT_PREFIX`, the translations of "by" in "by Friday"."""


def _find_name_index(names: tuple[str, ...], word: str) -> int:
    return next(index for index, name in enumerate(names) if re.fullmatch(name, word, re.I))


def _resolve_date(match: re.Match[str], reference: Reference) -> date | None:
    name = match["month"]
    month = int(name) if name.isdecimal() else _find_name_index(_MONTH_NAMES, name) + 1
    return infer_year(
        match, reference.today, lambda year: build_date(year, month, int(match["day"]))
    )


def _resolve_weekday(match: re.Match[str], reference: Reference) -> date | None:
    """Tense is not analysed in these languages, so only a deadline is known to be ahead."""
    if not (is_preceded_by(match, LIMIT_PREFIX) or LIMIT_SUFFIX.match(match.string, match.end())):
        return None
    weekday = _find_name_index(_WEEKDAY_NAMES, match[0])
    return reference.today + relativedelta(days=1, weekday=weekday)


_RULE_DEFINITIONS = [
    (
        rf"\b(?P<day>\d\d?)(?:\.|er)?\s(?:de\s)?(?P<month>{'|'.join(_MONTH_NAMES)})\b"
        r"(?:\s(?:de\s)?(?P<year>20\d\d)\b)?",
        _resolve_date,
        DayKind.CALENDAR,
    ),
    (
        r"(?<!\d)(?:(?P<year>20\d\d)[年년] ?)?(?P<month>\d\d?)[月월] ?(?P<day>\d\d?)[日일号]",
        _resolve_date,
        DayKind.CALENDAR,
    ),
    (rf"(?<![a-z])(?:{'|'.join(_WEEKDAY_NAMES)})(?![a-z])", _resolve_weekday, DayKind.WEEKDAY),
]
TRANSLATED_RULES = [
    DayRule(re.compile(source, re.IGNORECASE), resolve, kind)
    for source, resolve, kind in _RULE_DEFINITIONS
]
