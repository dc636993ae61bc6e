"""One email of each kind, with its expected priority and reason."""

from dataclasses import replace

from test.factories.analysis import CORRESPONDENT, LIST_HEADERS, build_input
from test.factories.plans import (
    build_calendar,
    build_calendar_attachment,
    build_flight_reservation,
    build_markup,
)
from topcard.analysis.scoring import Priority
from topcard.analysis.types import RankReason

SERVICE = "Acme <no-reply@acme.example>"
REQUEST = "Hi Alex,\n\nCould you review the launch checklist?"
PITCH = "Hi Alex,\n\nWe help companies like yours hire faster. Do you have 15 minutes?"


CASES = {
    "deadline": (
        build_input("Could you sign the lease by Thursday?", correspondence=CORRESPONDENT),
        Priority.HIGH,
        RankReason.DEADLINE,
    ),
    "urgent_request": (
        build_input("Please call the bank ASAP.", correspondence=CORRESPONDENT),
        Priority.HIGH,
        RankReason.ASKS_YOU,
    ),
    "login_code": (
        build_input("Your verification code is 482913.", sender=SERVICE),
        Priority.HIGH,
        RankReason.LOGIN_CODE,
    ),
    "request": (
        build_input(REQUEST, correspondence=CORRESPONDENT),
        Priority.IMPORTANT,
        RankReason.ASKS_YOU,
    ),
    "reply": (
        build_input(
            "The second option is fine with me.",
            subject="Re: Venue",
            correspondence=replace(CORRESPONDENT, has_written_in_thread=True),
        ),
        Priority.IMPORTANT,
        RankReason.REPLY_TO_YOU,
    ),
    "invite": (
        build_input(
            "Design review",
            attachments=[build_calendar_attachment(build_calendar())],
        ),
        Priority.IMPORTANT,
        RankReason.INVITE,
    ),
    "booking": (
        build_input(html=build_markup(build_flight_reservation()), sender=SERVICE),
        Priority.IMPORTANT,
        RankReason.BOOKING,
    ),
    "security_alert": (
        build_input("We noticed a sign-in from a new device.", sender=SERVICE),
        Priority.IMPORTANT,
        RankReason.SECURITY_ALERT,
    ),
    "bill": (
        build_input("Your bill of $40.00 is due on January 20.", sender=SERVICE),
        Priority.IMPORTANT,
        RankReason.DEADLINE,
    ),
    "receipt_with_list_headers": (
        build_input("You paid $12.", subject="Your receipt", sender=SERVICE, headers=LIST_HEADERS),
        Priority.NORMAL,
        RankReason.RECEIPT,
    ),
    "order_without_headers": (
        build_input("It arrives on Thursday.", subject="Your Acme order 1042"),
        Priority.NORMAL,
        RankReason.RECEIPT,
    ),
    "failed_payment": (
        build_input("We could not charge you.", subject="Payment failed", sender=SERVICE),
        Priority.IMPORTANT,
        RankReason.PROBLEM,
    ),
    "offer_without_headers": (
        build_input("Our sale is here!", subject="50% off everything"),
        Priority.LOW,
        RankReason.PROMOTION,
    ),
    "notification": (
        build_input("Your export has finished.", sender=SERVICE),
        Priority.NORMAL,
        RankReason.AUTOMATED,
    ),
    "copied": (
        build_input("The room is booked.", to="lee@example.com", cc="alex@example.com"),
        Priority.NORMAL,
        RankReason.COPIED,
    ),
    "stranger_broadcast": (
        build_input("The street is closed.", to=[f"n{index}@a.example" for index in range(80)]),
        Priority.NORMAL,
        RankReason.GROUP_MESSAGE,
    ),
    "newsletter": (
        build_input("Please read our guide to password reset flows.", headers=LIST_HEADERS),
        Priority.LOW,
        RankReason.MAILING_LIST,
    ),
    "newsletter_without_headers": (
        build_input("Our spring issue is out.\n\nUnsubscribe at any time."),
        Priority.LOW,
        RankReason.MAILING_LIST,
    ),
    "promotion_with_false_urgency": (
        build_input(
            "Could you claim it by Friday?",
            subject="Action required: final notice",
            labels=["CATEGORY_PROMOTIONS", "IMPORTANT"],
        ),
        Priority.LOW,
        RankReason.PROMOTION,
    ),
    "social": (
        build_input("You have 3 new followers.", sender=SERVICE, labels=["CATEGORY_SOCIAL"]),
        Priority.LOW,
        RankReason.SOCIAL,
    ),
    "stranger_note": (
        build_input("Hi Alex,\n\nThe photos are in the shared album."),
        Priority.NORMAL,
        RankReason.SENT_TO_YOU,
    ),
    "stranger_request_with_one_sales_cue": (
        build_input("I found your cat. Could you give me a quick call?"),
        Priority.IMPORTANT,
        RankReason.ASKS_YOU,
    ),
    "stranger_invoice": (
        build_input("Invoice 118 is attached. Payment is due within 14 days."),
        Priority.IMPORTANT,
        RankReason.DEADLINE,
    ),
    "sales_pitch": (build_input(PITCH), Priority.NORMAL, RankReason.SENT_TO_YOU),
    "sales_wording_from_correspondent": (
        build_input(PITCH, correspondence=CORRESPONDENT),
        Priority.IMPORTANT,
        RankReason.ASKS_YOU,
    ),
    "acknowledgement": (
        build_input(
            "Perfect, thanks!", correspondence=replace(CORRESPONDENT, has_written_in_thread=True)
        ),
        Priority.NORMAL,
        RankReason.REPLY_TO_YOU,
    ),
    "colleague_group_note": (
        build_input("There is cake upstairs.", sender="lee@example.com", to="all@example.com"),
        Priority.NORMAL,
        RankReason.GROUP_MESSAGE,
    ),
    "group_notice_with_deadline": (
        build_input("Please return the consent form by Friday.", to="parents@school.example"),
        Priority.IMPORTANT,
        RankReason.DEADLINE,
    ),
    "urgent_statement": (
        build_input("The checkout is down. This is urgent.", correspondence=CORRESPONDENT),
        Priority.HIGH,
        RankReason.CORRESPONDENT,
    ),
    "denied_urgency": (
        build_input("Nothing urgent. Could you check the list?", correspondence=CORRESPONDENT),
        Priority.IMPORTANT,
        RankReason.ASKS_YOU,
    ),
    "translated_deadline": (
        build_input("Peux-tu signer le devis avant vendredi ?", correspondence=CORRESPONDENT),
        Priority.HIGH,
        RankReason.DEADLINE,
    ),
    "automatic_reply_without_headers": (
        build_input(
            "Please contact Sue by Friday.",
            subject="Out of Office: Contract",
            correspondence=CORRESPONDENT,
        ),
        Priority.NORMAL,
        RankReason.AUTOMATED,
    ),
    "bounce": (
        build_input("Your message wasn't delivered.", sender="mailer-daemon@mail.example"),
        Priority.IMPORTANT,
        RankReason.PROBLEM,
    ),
    "notice_that_needs_no_action": (
        build_input("Our prices are unchanged. No action is required.", sender=SERVICE),
        Priority.NORMAL,
        RankReason.AUTOMATED,
    ),
    "automated_obligation": (
        build_input("You must file your declaration by 31 January.", sender=SERVICE),
        Priority.IMPORTANT,
        RankReason.DEADLINE,
    ),
    "mention_named_in_footer": (
        build_input(
            "@alex can you look?\n\n-- \nYou are receiving this because you were mentioned.",
            sender=SERVICE,
            headers=LIST_HEADERS,
        ),
        Priority.NORMAL,
        RankReason.SENT_TO_YOU,
    ),
    "newsletter_about_security": (
        build_input(subject="Password reset flaws explained", headers=LIST_HEADERS),
        Priority.LOW,
        RankReason.MAILING_LIST,
    ),
    "starred_newsletter": (
        build_input("Our spring issue is out.", headers=LIST_HEADERS, labels=["STARRED"]),
        Priority.IMPORTANT,
        RankReason.STARRED,
    ),
}
