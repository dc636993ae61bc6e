"""Scores a message and names the main reason for its score."""

import re
from dataclasses import dataclass

from topcard.analysis.builtin.categories import BULK_CATEGORIES, Category
from topcard.analysis.builtin.findings import Findings
from topcard.analysis.builtin.linear_model import Weights, compute_log_odds, compute_sigmoid
from topcard.analysis.builtin.reply_features import extract_reply_features
from topcard.analysis.builtin.signals import Signals
from topcard.analysis.scoring import CORRESPONDENT_MINIMUM_MODEL_SCORE
from topcard.analysis.types import AnalysisInput, RankReason


@dataclass(frozen=True, slots=True)
class Rank:
    model_score: float
    reason: RankReason


# At a new sender's score, a model score is Low under 0.17, Important from 0.59 and High from
# 0.92. At a new correspondent's score it is Important from 0.52 and High from 0.85.
LOGIN_CODE_RANK = Rank(0.95, RankReason.LOGIN_CODE)
STARRED_RANK = Rank(0.75, RankReason.STARRED)
INVITE_RANK = Rank(0.7, RankReason.INVITE)
BOOKING_RANK = Rank(0.62, RankReason.BOOKING)
DEADLINE_RANK = Rank(0.65, RankReason.DEADLINE)
GMAIL_IMPORTANT_RANK = Rank(0.35, RankReason.GMAIL_IMPORTANT)
CATEGORY_RANKS = {
    Category.SECURITY_ALERT: Rank(0.75, RankReason.SECURITY_ALERT),
    Category.ACTION_REQUIRED: Rank(0.6, RankReason.ASKS_YOU),
    Category.MENTION: Rank(0.45, RankReason.SENT_TO_YOU),
    Category.RECEIPT: Rank(0.28, RankReason.RECEIPT),
    Category.NOTIFICATION: Rank(0.2, RankReason.AUTOMATED),
    Category.MAILING_LIST: Rank(0.12, RankReason.MAILING_LIST),
    Category.SOCIAL: Rank(0.1, RankReason.SOCIAL),
    Category.PROMOTION: Rank(0.05, RankReason.PROMOTION),
}

PERSONAL_MINIMUM_MODEL_SCORE = 0.3
# Few messages get a reply, so the offset spreads the likelihoods over the score range.
REPLY_LOG_ODDS_OFFSET = 0.9
GMAIL_IMPORTANT_LOG_ODDS = 0.5
DIRECT_REQUEST_MINIMUM_SCORE = 0.6
PRESSING_REQUEST_MINIMUM_SCORE = 0.87
MAX_DIRECT_RECIPIENT_COUNT = 4
FREQUENT_SENT_COUNT = 5

_URGENCY_PATTERN = re.compile(r"(?<!not )\b(?:urgent(?:ly)?|asap|emergency)\b", re.IGNORECASE)


def rank_message(
    analysis_input: AnalysisInput, signals: Signals, findings: Findings, reply_weights: Weights
) -> Rank:
    """Return the highest rank among those that apply to the message."""
    category = signals.category
    if category is Category.PERSONAL:
        ranks = [_rank_personal_message(analysis_input, signals, findings, reply_weights)]
    else:
        ranks = [CATEGORY_RANKS[category]]

    if findings.login_code:
        return LOGIN_CODE_RANK
    if "STARRED" in analysis_input.labels:
        ranks.append(STARRED_RANK)
    if category not in BULK_CATEGORIES:
        if "IMPORTANT" in analysis_input.labels:
            ranks.append(GMAIL_IMPORTANT_RANK)
        if findings.due_date and category is Category.ACTION_REQUIRED:
            ranks.append(DEADLINE_RANK)
    if (plan := findings.confirmed_plan) and category is not Category.PROMOTION:
        plan_rank = INVITE_RANK if plan.is_invite else BOOKING_RANK
        return Rank(max(rank.model_score for rank in [plan_rank, *ranks]), plan_rank.reason)
    return max(ranks, key=lambda rank: rank.model_score)


def _rank_personal_message(
    analysis_input: AnalysisInput, signals: Signals, findings: Findings, reply_weights: Weights
) -> Rank:
    history = analysis_input.correspondence
    log_odds = compute_log_odds(extract_reply_features(analysis_input, signals), reply_weights)
    if "IMPORTANT" in analysis_input.labels:
        log_odds += GMAIL_IMPORTANT_LOG_ODDS
    likelihood = compute_sigmoid(log_odds + REPLY_LOG_ODDS_OFFSET)
    score = PERSONAL_MINIMUM_MODEL_SCORE + (1 - PERSONAL_MINIMUM_MODEL_SCORE) * likelihood

    reason = _select_personal_reason(analysis_input, signals, findings)
    if reason in (RankReason.DEADLINE, RankReason.ASKS_YOU, RankReason.REPLY_TO_YOU):
        score = max(score, DIRECT_REQUEST_MINIMUM_SCORE)
    if history.has_written_to_sender:
        score = max(score, CORRESPONDENT_MINIMUM_MODEL_SCORE)
        is_urgent = reason is RankReason.ASKS_YOU and _is_urgent(analysis_input, signals)
        if is_urgent or reason is RankReason.DEADLINE:
            score = max(score, PRESSING_REQUEST_MINIMUM_SCORE)
    return Rank(score, reason)


def _select_personal_reason(
    analysis_input: AnalysisInput, signals: Signals, findings: Findings
) -> RankReason:
    history = analysis_input.correspondence
    is_direct = signals.is_greeted or (
        signals.is_addressee and len(analysis_input.message.to) <= MAX_DIRECT_RECIPIENT_COUNT
    )
    if is_direct and signals.has_request:
        return RankReason.DEADLINE if findings.due_date else RankReason.ASKS_YOU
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


def _is_urgent(analysis_input: AnalysisInput, signals: Signals) -> bool:
    texts = [analysis_input.message.subject, *(sentence.text for sentence in signals.sentences)]
    return any(_URGENCY_PATTERN.search(text) for text in texts)
