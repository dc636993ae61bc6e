"""Ranks mail that a person wrote, by the likelihood that the user will answer it."""

import re
from dataclasses import dataclass
from itertools import pairwise

from topcard.analysis.builtin.findings import Findings
from topcard.analysis.builtin.linear_model import Weights, compute_log_odds
from topcard.analysis.builtin.reply_features import extract_reply_features
from topcard.analysis.builtin.signals import Signals
from topcard.analysis.scoring import CORRESPONDENT_MINIMUM_MODEL_SCORE
from topcard.analysis.types import AnalysisInput, RankReason

Curve = tuple[tuple[float, float], ...]

SCORE_CURVE = ((-8.0, 0.3), (-4.0, 0.4), (-2.6, 0.6), (-1.0, 0.8), (1.0, 0.88), (2.5, 1.0))
"""Points of (log odds of a reply, model score), interpolated linearly."""
STRANGER_SCORE_CURVE = ((-8.0, 0.3), (-4.0, 0.4), (-2.6, 0.57), (-1.5, 0.62), (2.5, 0.7))
"""For a stranger's request, which never reaches High."""
UNDEMANDING_SCORE_CURVE = ((-8.0, 0.3), (-4.0, 0.4), (-2.6, 0.57), (2.5, 0.583))
"""For mail that needs no answer: Normal at an initial sender score, so below older requests."""
SALES_PITCH_SCORE = 0.3

# The training mail has neither Gmail's labels nor threading headers, so these two are not fitted.
GMAIL_IMPORTANT_LOG_ODDS = 0.5
REPLY_TO_USER_LOG_ODDS = 0.4

PRESSING_REQUEST_MINIMUM_SCORE = 0.87
DEADLINE_MINIMUM_SCORE = 0.59
CORRESPONDENT_OFFSET = 0.06
"""The log odds and the initial sender score both credit a correspondent; this counts it once."""
TIE_BREAK_WEIGHT = 0.02
MAX_DIRECT_RECIPIENT_COUNT = 4
FREQUENT_SENT_COUNT = 5

_OBLIGATION_PATTERN = re.compile(
    r"\bneeds? your\b|\b(?:payment|invoice|rent|fees?|balance) (?:is |are )?due\b"
    r"|\b(?:enroll?ment|registration|applications|submissions|sign-up) closes?\b",
    re.IGNORECASE,
)
_URGENCY_PATTERN = re.compile(
    r"(?<!not )(?<!no )(?<!non-)(?<!n't )(?<!thing )\b(?:urgent(?:ly)?|asap|an emergency)\b",
    re.IGNORECASE,
)


@dataclass(frozen=True, slots=True)
class Rank:
    model_score: float
    reason: RankReason


def rank_personal_message(
    analysis_input: AnalysisInput, signals: Signals, findings: Findings, reply_weights: Weights
) -> Rank:
    history = analysis_input.correspondence
    reason = _select_reason(analysis_input, signals, findings)
    if signals.is_sales_pitch:
        return Rank(SALES_PITCH_SCORE, reason)
    log_odds = compute_log_odds(extract_reply_features(analysis_input, signals), reply_weights)
    if "IMPORTANT" in analysis_input.labels:
        log_odds += GMAIL_IMPORTANT_LOG_ODDS
    if history.has_written_in_thread:
        log_odds += REPLY_TO_USER_LOG_ODDS
    curve = _select_curve(analysis_input, signals, reason)
    score = _interpolate_score(curve, log_odds)

    if reason is RankReason.DEADLINE:
        score = max(score, DEADLINE_MINIMUM_SCORE)
    if history.has_written_to_sender:
        is_pressing = _is_direct(analysis_input, signals) and (
            reason is RankReason.DEADLINE or _is_urgent(analysis_input, signals)
        )
        floor = PRESSING_REQUEST_MINIMUM_SCORE if is_pressing else CORRESPONDENT_MINIMUM_MODEL_SCORE
        minimum_score = floor + TIE_BREAK_WEIGHT * score
        if curve is UNDEMANDING_SCORE_CURVE:
            return Rank(minimum_score, reason)
        score = max(score - CORRESPONDENT_OFFSET, minimum_score)
    return Rank(score, reason)


def _select_curve(analysis_input: AnalysisInput, signals: Signals, reason: RankReason) -> Curve:
    if signals.is_known_sender:
        if reason is RankReason.DEADLINE:
            return SCORE_CURVE
        is_acknowledgement = signals.is_courtesy_only and not analysis_input.message.attachments
        is_group_note = not (signals.is_in_to or signals.is_greeted)
        is_undemanding = is_acknowledgement or is_group_note or signals.greets_other_recipient
        return UNDEMANDING_SCORE_CURVE if is_undemanding else SCORE_CURVE
    is_demanding = signals.has_request or "IMPORTANT" in analysis_input.labels
    return STRANGER_SCORE_CURVE if is_demanding else UNDEMANDING_SCORE_CURVE


def _interpolate_score(curve: Curve, log_odds: float) -> float:
    for (start, start_score), (end, end_score) in pairwise(curve):
        if log_odds <= end:
            fraction = max(0.0, (log_odds - start) / (end - start))
            return start_score + fraction * (end_score - start_score)
    return curve[-1][1]


def _select_reason(
    analysis_input: AnalysisInput, signals: Signals, findings: Findings
) -> RankReason:
    history = analysis_input.correspondence
    is_direct = _is_direct(analysis_input, signals)
    # A deadline in a notice to all parents or all staff binds each of them.
    is_bystander = signals.greets_other_recipient or (signals.is_in_cc and not is_direct)
    if not is_bystander and _has_deadline(signals, findings):
        return RankReason.DEADLINE
    if signals.has_request and is_direct:
        return RankReason.ASKS_YOU
    if history.has_written_in_thread and signals.is_addressee:
        return RankReason.REPLY_TO_YOU
    if history.sent_count >= FREQUENT_SENT_COUNT:
        return RankReason.FREQUENT_CORRESPONDENT
    if history.has_written_to_sender:
        return RankReason.CORRESPONDENT
    if "IMPORTANT" in analysis_input.labels:
        return RankReason.GMAIL_IMPORTANT
    if is_direct:
        return RankReason.SENT_TO_YOU
    return RankReason.COPIED if signals.is_in_cc else RankReason.GROUP_MESSAGE


def _is_direct(analysis_input: AnalysisInput, signals: Signals) -> bool:
    return signals.is_greeted or (
        signals.is_addressee and len(analysis_input.message.to) <= MAX_DIRECT_RECIPIENT_COUNT
    )


def _has_deadline(signals: Signals, findings: Findings) -> bool:
    """Return whether the time limit binds the reader, unlike "I need to leave by 5"."""
    return any(
        sentence.is_request
        or (sentence.states_need and signals.has_request)
        or _OBLIGATION_PATTERN.search(sentence.text)
        for sentence in signals.sentences
        if sentence.contains_phrase(findings.deadline_phrase)
    )


def _is_urgent(analysis_input: AnalysisInput, signals: Signals) -> bool:
    texts = [sentence.text for sentence in signals.sentences if not sentence.is_courtesy]
    return any(map(_URGENCY_PATTERN.search, [analysis_input.message.subject, *texts]))
