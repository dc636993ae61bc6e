"""Separates what a sender wrote from quoted history and signature, in plain text."""

import re

from topcard.mime.subject_prefixes import is_forward_subject

_MAX_MARKER_CHARACTERS = 300
_MAX_SIGNATURE_LINES = 15
_HEADER_BLOCK_LINES = 7
_MAX_FORWARD_DEPTH = 5

_WROTE = re.compile(
    r"\b(?:wrote|writes|schrieb|a écrit|escribió|escreveu|ha scritto|schreef|skrev|kirjoitti"
    r"|napisał|napsal|írta|yazdı|a scris|έγραψε|писал|написал|написав|пише|menulis|đã viết)"
    r"|写道|寫道|작성|書きました|のメール|كتب|מאת|כתב|ने लिखा|เขียนว่า",
    re.IGNORECASE,
)
_DATE = re.compile(r"\d{1,2}[:.h]\d\d|\b(?:19|20)\d\d|\d{1,2}/\d{1,2}/\d\d")
_BRACKETED_ADDRESS = re.compile(r"<\s?[^\s<>@]{1,64}@[^\s<>]{1,255}\s?>")
_ATTRIBUTION_START = re.compile(r"(?:On|Am|Le|El|Em|Il|Op|Den|På|W dniu|Dne|Pada|Vào|在|于|\d)")
_ORIGINAL_MESSAGE = re.compile(
    r"[-_ ]{2,40}(?:original message|reply message|ursprüngliche nachricht|message d'origine"
    r"|mensaje original|mensagem original|messaggio originale|oorspronkelijk bericht"
    r"|исходное сообщение|原始邮件|元のメッセージ|원본 메시지)[-_ ]{2,40}",
    re.IGNORECASE,
)
_FORWARD_MARKER = re.compile(
    r"[-_ ]{0,40}(?:begin forwarded message|forwarded message|forwarded by .{1,200}"
    r"|weitergeleitete nachricht|anfang der weitergeleiteten nachricht|message transféré"
    r"|début du message (?:transféré|réexpédié)|mensaje reenviado|mensagem encaminhada"
    r"|messaggio inoltrato|doorgestuurd bericht|пересылаемое сообщение|转发的邮件|転送メッセージ)"
    r"[-_: ]{1,40}",
    re.IGNORECASE,
)
_FROM_HEADER = re.compile(
    r"\*?(?:from|von|de|da|van|från|fra|od|от|发件人|寄件者|差出人|보낸 사람)\s?[:：]",
    re.IGNORECASE,
)
_OTHER_HEADER = re.compile(
    r"\*?(?:sent(?: by)?|date|to|cc|subject|reply-to|gesendet|datum|an|betreff|envoyé|à|objet"
    r"|enviad[oa](?: el| em)?|fecha|para|asunto|assunto|inviato|data|a|oggetto|verzonden|aan"
    r"|onderwerp|skickat|sendt|till?|ämne|emne|отправлено|дата|кому|тема|发送时间|收件人|主题"
    r"|送信日時|宛先|件名|보낸 날짜|받는 사람|제목)\s?[:：]",
    re.IGNORECASE,
)
_SUBJECT_HEADER = re.compile(r"\*?subject:", re.IGNORECASE)
_RULE = re.compile(r"[-_=]{5,}")
_CLIENT_SIGNATURE = re.compile(
    r"(?:sent (?:from|with|via) (?:my |yahoo |proton |mail for |outlook|gmail)|get outlook for "
    r"|von meinem .{1,30} gesendet|envoyé de(?:puis)? mon |enviado d(?:esde mi|o meu) "
    r"|inviato da iphone|verstuurd vanaf mijn ).{0,40}",
    re.IGNORECASE,
)


def split_quoted_text(text: str, subject: str = "") -> tuple[str, str]:
    """Split `text` into what to show and the trailing history to collapse.

    Forwarded content, and quotes that have answers between or below them, are shown.
    """
    lines = text.split("\n")
    stripped_lines = [line.strip() for line in lines]
    index = _find_history_index(stripped_lines)
    is_forward = is_forward_subject(subject) or any(
        _is_forward_marker(line) for line in stripped_lines[: index + 1]
    )
    shown_text = "\n".join(lines[:index]).rstrip()
    if is_forward or not shown_text:
        return text, ""
    return shown_text, "\n".join(lines[index:]).strip()


def extract_new_text(text: str) -> str:
    """Return `text` without quotes and signature. A forward with no note keeps its content."""
    lines = [line.strip() for line in text.split("\n")]
    for _ in range(_MAX_FORWARD_DEPTH):
        index = _find_history_index(lines)
        if new_text := _join_own_lines(lines[:index]):
            return new_text
        lines = _drop_leading_headers(lines[index:])
    return text.strip()


def _find_history_index(lines: list[str]) -> int:
    """Return the index from which every line is history, or `len(lines)`."""
    last_own_index = _find_last_own_index(lines)
    for index, line in enumerate(lines):
        if line.startswith(">"):
            if index > last_own_index:
                return index
        elif line and (marker_length := _measure_marker(lines, index)):
            following = lines[index + marker_length : index + marker_length + 3]
            is_prefixed = next((each for each in following if each), "").startswith(">")
            if not is_prefixed or index + marker_length > last_own_index:
                return index
    return len(lines)


def _find_last_own_index(lines: list[str]) -> int:
    own_lines = _drop_signature(lines)
    own_indexes = (index for index, line in enumerate(own_lines) if line and line[0] != ">")
    return max(own_indexes, default=-1)


def _measure_marker(lines: list[str], index: int) -> int:
    """Return the line count of the history marker at `index`, or 0 when there is none."""
    line = lines[index]
    if len(line) > _MAX_MARKER_CHARACTERS:
        return 0
    if _ORIGINAL_MESSAGE.fullmatch(line) or _is_forward_marker(line) or _is_attribution(line):
        return 1
    following = [each for each in lines[index + 1 : index + _HEADER_BLOCK_LINES] if each]
    if not following:
        return 0
    if line.endswith(":") and following[0].startswith(">") and _WROTE.search(line):
        return 1
    is_wrapped = _ATTRIBUTION_START.match(line) and not _DATE.search(following[0][:100])
    if is_wrapped and _is_attribution(f"{line} {lines[index + 1]}"):
        return 2
    if _RULE.fullmatch(line):
        return int(_is_header_block(following))
    return int(_is_header_block([line, *following]))


def _is_forward_marker(line: str) -> bool:
    return bool(_FORWARD_MARKER.fullmatch(line))


def _is_attribution(line: str) -> bool:
    """Return True for a line such as "On 3 June, Ana <ana@example.com> wrote:"."""
    if len(line) > _MAX_MARKER_CHARACTERS or not line.endswith((":", "：")):
        return False
    evidence = (_WROTE.search(line), _DATE.search(line), _BRACKETED_ADDRESS.search(line))
    return sum(match is not None for match in evidence) >= 2


def _is_header_block(lines: list[str]) -> bool:
    # An itinerary also has "From:", "To:" and "Date:" lines, but no address or subject.
    if not _FROM_HEADER.match(lines[0]):
        return False
    header_count = sum(bool(_OTHER_HEADER.match(line)) for line in lines[1:])
    is_mail = "@" in lines[0] or header_count >= 3 or any(map(_SUBJECT_HEADER.match, lines))
    return header_count >= 2 and is_mail


def _join_own_lines(lines: list[str]) -> str:
    own_lines = [
        line
        for index, line in enumerate(_drop_signature(lines))
        if not line.startswith(">") and not (line and _measure_marker(lines, index))
    ]
    return re.sub(r"\n{3,}", "\n\n", "\n".join(own_lines)).strip()


def _drop_signature(lines: list[str]) -> list[str]:
    tail_indexes = [index for index, line in enumerate(lines) if line][-_MAX_SIGNATURE_LINES:]
    for index in tail_indexes:
        if lines[index] == "--" or _CLIENT_SIGNATURE.fullmatch(lines[index]):
            return lines[:index]
    return lines


def _drop_leading_headers(lines: list[str]) -> list[str]:
    """Return the content of a forwarded message, without its `>` prefixes and header block."""
    lines = [line.removeprefix(">").strip() for line in lines]
    for index, line in enumerate(lines):
        is_header = _FROM_HEADER.match(line) or _OTHER_HEADER.match(line) or _RULE.fullmatch(line)
        if line and not is_header and not _measure_marker(lines, index):
            return lines[index:]
    return []
