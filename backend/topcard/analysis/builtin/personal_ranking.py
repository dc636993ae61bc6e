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

SCORE_CURVE = ((-8.0, 0.3), (-3.5, 0.4), (-2.4, 0.6), (0.0, 0.78), (2.5, 1.0))
"""Points of (log odds of a reply, model score), interpolated linearly."""
STRANGER_SCORE_CURVE = ((-8.0, 0.3), (-3.5, 0.4), (-1.5, 0.58), (2.5, 0.68))
"""Cold sales mail imitates a personal request, so a stranger's score rises more slowly."""

# The training mail has neither Gmail's labels nor threading headers, so these two are not fitted.
GMAIL_IMPORTANT_LOG_ODDS = 0.5
REPLY_TO_USER_LOG_ODDS = 0.4

PRESSING_REQUEST_MINIMUM_SCORE = 0.87
CORRESPONDENT_OFFSET = 0.06
"""The log odds and the initial sender score both credit a correspondent; this counts it once."""
TIE_BREAK_WEIGHT = 0.02
MAX_DIRECT_RECIPIENT_COUNT = 4
FREQUENT_SENT_COUNT = 5
CONSUMER_DOMAINS = ("gmail.com", "googlemail.com")

_URGENCY_PATTERN = re.compile(r"(?<!not )\b(?:urgent(?:ly)?|asap|emergency)\b", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class Rank:
    model_score: float
    reason: RankReason


def rank_personal_message(
    analysis_input: AnalysisInput, signals: Signals, findings: Findings, reply_weights: Weights
) -> Rank:
    history = analysis_input.correspondence
    log_odds = compute_log_odds(extract_reply_features(analysis_input, signals), reply_weights)
    if "IMPORTANT" in analysis_input.labels:
        log_odds += GMAIL_IMPORTANT_LOG_ODDS
    if history.has_written_in_thread:
        log_odds += REPLY_TO_USER_LOG_ODDS
    curve = SCORE_CURVE if _is_known_sender(analysis_input) else STRANGER_SCORE_CURVE
    score = _interpolate_score(curve, log_odds)

    reason = _select_reason(analysis_input, signals, findings)
    if history.has_written_to_sender:
        is_urgent = reason is RankReason.ASKS_YOU and _is_urgent(analysis_input, signals)
        is_pressing = is_urgent or reason is RankReason.DEADLINE
        floor = PRESSING_REQUEST_MINIMUM_SCORE if is_pressing else CORRESPONDENT_MINIMUM_MODEL_SCORE
        score = max(score - CORRESPONDENT_OFFSET, floor + TIE_BREAK_WEIGHT * score)
    return Rank(score, reason)


def _interpolate_score(curve: tuple[tuple[float, float], ...], log_odds: float) -> float:
    for (start, start_score), (end, end_score) in pairwise(curve):
        if log_odds <= end:
            fraction = max(0.0, (log_odds - start) / (end - start))
            return start_score + fraction * (end_score - start_score)
    return curve[-1][1]


def _is_known_sender(analysis_input: AnalysisInput) -> bool:
    history = analysis_input.correspondence
    domain = analysis_input.message.sender.address.rpartition("@")[2]
    is_colleague = domain not in CONSUMER_DOMAINS and any(
        address.endswith(f"@{domain}") for address in analysis_input.user_addresses
    )
    return is_colleague or history.has_written_to_sender or history.has_written_in_thread


def _select_reason(
    analysis_input: AnalysisInput, signals: Signals, findings: Findings
) -> RankReason:
    history = analysis_input.correspondence
    is_direct = signals.is_greeted or (
        signals.is_addressee and len(analysis_input.message.to) <= MAX_DIRECT_RECIPIENT_COUNT
    )
    if is_direct and signals.has_request:
        return RankReason.DEADLINE if _has_deadline(signals, findings) else RankReason.ASKS_YOU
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


def _has_deadline(signals: Signals, findings: Findings) -> bool:
    """A time limit counts only in a sentence that asks for something or states a need."""
    phrase = findings.deadline_phrase
    return phrase is not None and any(
        phrase in sentence.text and (sentence.is_request or sentence.states_need)
        for sentence in signals.sentences
    )


def _is_urgent(analysis_input: AnalysisInput, signals: Signals) -> bool:
    texts = [sentence.text for sentence in signals.sentences if not sentence.is_courtesy]
    return any(map(_URGENCY_PATTERN.search, [analysis_input.message.subject, *texts]))
