"""Separates personal mail from machine-sent mail, and classifies the latter."""

import re
from enum import Enum, auto

from topcard.analysis.types import AnalysisInput

PROMOTIONS_LABEL = "CATEGORY_PROMOTIONS"
SOCIAL_LABEL = "CATEGORY_SOCIAL"
FORUMS_LABEL = "CATEGORY_FORUMS"
UPDATES_LABEL = "CATEGORY_UPDATES"

LEAD_LENGTH = 400
FOOTER_LENGTH = 1_500


class Category(Enum):
    PERSONAL = auto()
    SECURITY_ALERT = auto()
    ACTION_REQUIRED = auto()
    PROBLEM = auto()
    MENTION = auto()
    RECEIPT = auto()
    NOTIFICATION = auto()
    MAILING_LIST = auto()
    SOCIAL = auto()
    PROMOTION = auto()


BULK_CATEGORIES = frozenset({Category.MAILING_LIST, Category.SOCIAL, Category.PROMOTION})

_ROLE_SENDER_PATTERN = re.compile(
    r"(?:^|[._+-])(?:no[._-]?reply|notifications?|notify|alerts?|news(?:letters?)?|digest|updates"
    r"|receipts?|orders?|billing|statements?|shipping|tracking|marketing|offers|deals|promo"
    r"|mailer|postmaster|security|bookings?|reservations?|announcements?|auto|confirm(?:ation)?)"
    r"(?:[._+-][^@]{0,40})?@"
)
_TEMPLATE_SUBJECT_PATTERN = re.compile(
    r"\d ?% off|shop now|(?:promo|discount) code|^your (?:\S+ ){0,2}(?:order|receipt|statement)\b"
    r"|^(?:order|payment|shipping) confirm",
    re.IGNORECASE,
)
# Not every mail server marks its automatic replies with a header.
_AUTOMATIC_REPLY_PATTERN = re.compile(
    r"(?:automatic reply|auto[ -]?(?:reply|response)|out of (?:the )?office(?: auto ?reply)?"
    r"|automatische antwort|abwesenheitsnotiz|réponse automatique|respuesta automática) ?:",
    re.IGNORECASE,
)
_BULK_FOOTER_PATTERN = re.compile(
    r"unsubscribe|\bopt[ -]out\b|to be removed from|(?:manage|update) your (?:e-?mail )?preferences"
    r"|no longer wish to receive|view (?:\w+ ){0,2}in (?:your )?browser",
    re.IGNORECASE,
)
_SECURITY_PATTERN = re.compile(
    r"security (?:alert|notice|warning)|new (?:sign-?in|log-?in)\b|fraud alert"
    r"|(?:sign(?:ed)?[ -]?in|log(?:ged)?[ -]?in) (?:attempt|(?:from|on|with) a new)"
    r"|(?:suspicious|unusual|unrecogni[sz]ed) (?:activity|sign|log|device|transaction|charge)"
    r"|password (?:reset|(?:was|has been) (?:changed|reset))|reset your (?:\w+ )?password"
    r"|account (?:was|has been|is) (?:locked|suspended|compromised)"
    r"|(?:did you (?:make|authori[sz]e)|you recogni[sz]e) this (?:purchase|transaction|payment)",
    re.IGNORECASE,
)
_ACTION_PATTERN = re.compile(
    r"(?<!no )(?<!no further )action (?:is )?(?:required|needed)|overdue|final notice"
    r"|(?:past|amount|balance|now) due"
    r"|\b(?:bill|invoice|payment|rent|premium|balance|return|books?)\b[^\n]{0,50}\bdue\b(?! to)"
    r"|(?<!parcel )(?<!package )(?<!order )(?<!delivery )\b(?:is|are) due (?:on|by)\b"
    r"|(?:signature|approval) (?:is )?(?:requested|required|needed)"
    r"|please (?:sign(?![ -](?:in|up))|pay)\b"
    r"|\b(?:you (?:must|need to|are required to)|please (?:return|submit|complete|renew))\b"
    r"[^.\n]{0,80}\b(?:by|before|within) (?:\w+ ){0,2}(?:\d|\w+day\b)"
    r"|review and (?:sign|approve)|(?:awaiting|pending|waiting for) your (?:approval|signature)"
    r"|(?:verify|confirm) your (?:e-?mail|account|identity|appointment)"
    r"|your (?:\S+ ){0,3}(?:subscription|trial|plan|membership|account|password|token|card|domain"
    r"|certificate|passport|visa|permit|licen[cs]e|lease|policy|insurance|registration)"
    r" (?:\S+ ){0,3}(?:expires|will expire|is expiring|ends|is ending)\b"
    r"|check-in (?:is )?(?:now )?open",
    re.IGNORECASE,
)
_PROBLEM_PATTERN = re.compile(
    r"(?:payment|card|charge|delivery) (?:\w+ ){0,2}(?:failed|declined|unsuccessful)"
    r"|(?:can.t|cannot|couldn.t|could not|unable to) (?:process|take|collect) your"
    r"|undeliverable|delivery status notification|(?:tried|unable) to deliver"
    r"|(?:could not|couldn.t|wasn.t) (?:be )?delivered"
    r"|\b(?:flight|train|appointment|class|lesson|order)\b[^\n]{0,30}"
    r"\b(?:cancell?ed|delayed|rescheduled)"
    r"|\b(?:school|nursery|office|building) (?:is |will be )?closed (?:today|tomorrow)",
    re.IGNORECASE,
)
_READER_PATTERN = re.compile(r"\byour?\b", re.IGNORECASE)
_MENTION_FOOTER_PATTERN = re.compile(
    r"because (?:you (?:were|are) (?:mentioned|assigned)|your review was requested)"
)
_MENTION_PATTERN = re.compile(
    r"(?:mentioned|assigned|messaged) you\b|assigned (?:\S+ ){0,4}to you|requested your review"
    r"|review requested|shared\b[^\n]{0,60}\bwith you|replied to your|sent you a message",
    re.IGNORECASE,
)
_RECEIPT_PATTERN = re.compile(
    r"\b(?:(?:receipt|invoice)\b|refund(?:ed)?|order (?:confirm\w+|number|#)|has shipped|dispatched"
    r"|your (?:\S+ ){0,2}(?:order|package|parcel|statement|bill|payment|payslip|purchase)"
    r"|payment (?:received|confirm\w+)|out for delivery|you (?:paid|sent|received) \W?\d"
    r"|total:? [$£€]\d|rechnung|bestellung|facture|commande|factura|pedido|recibo|заказ)"
    r"|領収|注文|订单|주문",
    re.IGNORECASE,
)
_OFFER_PATTERN = re.compile(
    r"\d ?% off|[$£€]\d{1,4} off|\bsale\b|\bdeals?\b|free (?:shipping|delivery)|shop now|coupon"
    r"|(?:promo|discount) code|limited time|(?:special|exclusive) offer|last chance",
    re.IGNORECASE,
)


def classify_message(analysis_input: AnalysisInput) -> Category:
    labels = analysis_input.labels
    if _is_personal(analysis_input):
        return Category.PERSONAL
    if PROMOTIONS_LABEL in labels:
        return Category.PROMOTION

    message = analysis_input.message
    if _AUTOMATIC_REPLY_PATTERN.match(message.subject):
        return Category.NOTIFICATION
    subject = message.subject[:LEAD_LENGTH]
    lead = f"{subject}\n{message.new_text[:LEAD_LENGTH]}"
    is_bulk = message.is_mailing_list or _has_bulk_footer(message.new_text)
    # A newsletter's articles can mention anything, so only its subject is evidence.
    evidence = subject if is_bulk else lead
    is_about_reader = not is_bulk or message.is_automated or _READER_PATTERN.search(subject)
    if is_about_reader and _SECURITY_PATTERN.search(evidence):
        return Category.SECURITY_ALERT
    if SOCIAL_LABEL in labels:
        return Category.SOCIAL
    if _OFFER_PATTERN.search(subject):
        return Category.PROMOTION
    if _MENTION_PATTERN.search(lead) or _MENTION_FOOTER_PATTERN.search(
        message.text[-FOOTER_LENGTH:]
    ):
        return Category.MENTION
    if FORUMS_LABEL in labels or (is_bulk and message.references):
        return Category.MAILING_LIST
    if _ACTION_PATTERN.search(evidence):
        return Category.ACTION_REQUIRED
    if is_about_reader and _PROBLEM_PATTERN.search(evidence):
        return Category.PROBLEM
    if _RECEIPT_PATTERN.search(evidence):
        return Category.RECEIPT
    if is_bulk:
        return Category.PROMOTION if _OFFER_PATTERN.search(lead) else Category.MAILING_LIST
    return Category.NOTIFICATION


def _is_personal(analysis_input: AnalysisInput) -> bool:
    message = analysis_input.message
    correspondence = analysis_input.correspondence
    if message.is_automated or _AUTOMATIC_REPLY_PATTERN.match(message.subject):
        return False
    if correspondence.has_written_in_thread:
        return True
    has_role_sender = bool(_ROLE_SENDER_PATTERN.search(message.sender.address[:LEAD_LENGTH]))
    has_bulk_label = bool(analysis_input.labels & {PROMOTIONS_LABEL, SOCIAL_LABEL})
    if has_role_sender or has_bulk_label:
        return False
    if correspondence.has_written_to_sender:
        # A colleague's post to a team list has list headers, but is not a campaign.
        is_campaign = message.list_unsubscribe and message.list_unsubscribe.is_one_click
        return not is_campaign
    return not (
        message.is_mailing_list
        or analysis_input.labels & {UPDATES_LABEL, FORUMS_LABEL}
        or _has_bulk_footer(message.new_text)
        or _TEMPLATE_SUBJECT_PATTERN.search(message.subject[:LEAD_LENGTH])
    )


def _has_bulk_footer(text: str) -> bool:
    return bool(_BULK_FOOTER_PATTERN.search(text[-FOOTER_LENGTH:]))
