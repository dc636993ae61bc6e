"""How well the final score predicts replies, with weights fitted on the other mailbox."""

from collections.abc import Sequence
from pathlib import Path

from evaluation.enron import ReceivedMessage, replay_mailbox
from evaluation.figures import Figure
from evaluation.regression import compute_roc_auc, fit_weights
from topcard.analysis.builtin.categories import Category
from topcard.analysis.builtin.model import BuiltinModel
from topcard.analysis.builtin.reply_features import extract_reply_features
from topcard.analysis.builtin.signals import extract_signals
from topcard.analysis.scoring import (
    Priority,
    compute_final_score,
    compute_priority,
    get_initial_sender_score,
)
from topcard.senders.learning import REPLY_STEP

L2_PENALTY = 4.0
MAX_BUNDLED_REPLY_PERCENT = 1.0
# Scored mailbox: (training mailbox, baseline ROC AUC, target ROC AUC).
MAILBOXES = {"presto-k": ("buy-r", 0.86, 0.88), "buy-r": ("presto-k", 0.70, 0.75)}


def measure_figures(data_directory: Path) -> list[Figure]:
    mailboxes = {name: replay_mailbox(data_directory, name) for name in MAILBOXES}
    figures = []
    for name, (training_name, _, _) in MAILBOXES.items():
        model = BuiltinModel(fit_reply_weights(mailboxes[training_name]))
        figures += _measure_mailbox(name, mailboxes[name], model)
    return figures


def fit_reply_weights(messages: Sequence[ReceivedMessage]) -> dict[str, float]:
    examples = [
        (extract_reply_features(message.analysis_input, signals), message.is_replied)
        for message in messages
        if (signals := extract_signals(message.analysis_input)).category is Category.PERSONAL
    ]
    return fit_weights(examples, L2_PENALTY)


def _measure_mailbox(
    name: str, messages: Sequence[ReceivedMessage], model: BuiltinModel
) -> list[Figure]:
    _, baseline, target = MAILBOXES[name]
    labels = [message.is_replied for message in messages]
    model_scores = [model.analyze_message(each.analysis_input).model_score for each in messages]
    initial_scores = [
        get_initial_sender_score(message.analysis_input.correspondence.has_written_to_sender)
        for message in messages
    ]
    # Replies are the only learning step that the corpus records.
    learned_scores = [
        min(1.0, score + REPLY_STEP * message.earlier_reply_count)
        for score, message in zip(initial_scores, messages, strict=True)
    ]
    figures = []
    for variant, sender_scores in (("initial", initial_scores), ("learned", learned_scores)):
        prefix = f"Ranking, {name}, {variant} sender scores"
        auc = compute_roc_auc(list(map(compute_final_score, model_scores, sender_scores)), labels)
        figures.append(Figure(f"{prefix}: ROC AUC", auc, "", baseline, target, auc >= target))
        priorities = list(map(compute_priority, model_scores, sender_scores))
        figures += _measure_shares(prefix, priorities, labels)
    return figures


def _measure_shares(
    prefix: str, priorities: Sequence[Priority], labels: Sequence[bool]
) -> list[Figure]:
    replied = [priority for priority, label in zip(priorities, labels, strict=True) if label]
    figures = []
    for priority in Priority:
        share = 100 * priorities.count(priority) / len(priorities)
        figures.append(Figure(f"{prefix}: all mail in {priority}", share, "%"))
    for priority in Priority:
        name = f"{prefix}: replied-to mail in {priority}"
        share = 100 * replied.count(priority) / len(replied)
        if priority is Priority.LOW:
            target = MAX_BUNDLED_REPLY_PERCENT
            figures.append(Figure(name, share, "%", target=target, meets_target=share <= target))
        else:
            figures.append(Figure(name, share, "%"))
    return figures
