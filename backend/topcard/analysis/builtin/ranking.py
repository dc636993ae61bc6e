"""Scores a message and names the main reason for its score."""

from topcard.analysis.builtin.categories import BULK_CATEGORIES, Category
from topcard.analysis.builtin.findings import Findings
from topcard.analysis.builtin.linear_model import Weights
from topcard.analysis.builtin.personal_ranking import Rank, rank_personal_message
from topcard.analysis.builtin.signals import Signals
from topcard.analysis.plans import PlanCategory
from topcard.analysis.types import AnalysisInput, RankReason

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
    Category.PROBLEM: Rank(0.6, RankReason.PROBLEM),
    Category.MENTION: Rank(0.42, RankReason.SENT_TO_YOU),
    Category.RECEIPT: Rank(0.28, RankReason.RECEIPT),
    Category.NOTIFICATION: Rank(0.2, RankReason.AUTOMATED),
    Category.MAILING_LIST: Rank(0.12, RankReason.MAILING_LIST),
    Category.SOCIAL: Rank(0.1, RankReason.SOCIAL),
    Category.PROMOTION: Rank(0.05, RankReason.PROMOTION),
}


def rank_message(
    analysis_input: AnalysisInput, signals: Signals, findings: Findings, reply_weights: Weights
) -> Rank:
    """Return the highest rank among those that apply to the message."""
    if findings.login_code:
        return LOGIN_CODE_RANK
    category = signals.category
    if category is Category.PERSONAL:
        ranks = [rank_personal_message(analysis_input, signals, findings, reply_weights)]
    else:
        ranks = [CATEGORY_RANKS[category]]

    if "STARRED" in analysis_input.labels:
        ranks.append(STARRED_RANK)
    if category not in BULK_CATEGORIES:
        if "IMPORTANT" in analysis_input.labels:
            ranks.append(GMAIL_IMPORTANT_RANK)
        if findings.deadline_phrase and category is Category.ACTION_REQUIRED:
            ranks.append(DEADLINE_RANK)
    plan = findings.confirmed_plan
    # A meeting that a person mentions is neither an invite nor a booking.
    is_mention = plan and not plan.is_invite and plan.category is PlanCategory.MEETING
    if plan and not is_mention and category is not Category.PROMOTION:
        plan_rank = INVITE_RANK if plan.is_invite else BOOKING_RANK
        # The plan explains the rank even where the sender's standing raises it further.
        return Rank(max(rank.model_score for rank in [plan_rank, *ranks]), plan_rank.reason)
    return max(ranks, key=lambda rank: rank.model_score)
