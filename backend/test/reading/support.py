from datetime import timedelta

from test.factories.mail import build_email

PROMOTION_LABELS = {"INBOX", "UNREAD", "CATEGORY_PROMOTIONS"}


def deliver_thread(mailbox, message_count):
    """Add month-old archived messages and one new reply, and return them oldest first."""
    messages = []
    for index in range(message_count - 1):
        content = build_email(text=f"Step {index} of the plan is on schedule.")
        received_at = mailbox.clock.get_now() - timedelta(days=30) + timedelta(minutes=index)
        thread_id = messages[0].thread_id if messages else None
        messages.append(mailbox.deliver_message(content, (), received_at, thread_id))
    content = build_email(text="Can you approve the plan?")
    return [*messages, mailbox.deliver_message(content, thread_id=messages[0].thread_id)]


def sign_in(server, mailbox):
    """Sign in after the mail exists, so that the first sync caches only the inbox."""
    user = server.sign_in(mailbox.address)
    server.run_jobs()
    return user


def get_thread_path(user, message):
    return f"/accounts/{user.account_id}/threads/{message.thread_id}"


def get_message_path(user, message):
    return f"/accounts/{user.account_id}/messages/{message.id}"


def get_text(body):
    paragraphs = body["content"]["paragraphs"]
    return "\n\n".join("".join(span["text"] for span in each["spans"]) for each in paragraphs)
