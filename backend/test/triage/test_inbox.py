from datetime import timedelta

from test.factories.mail import build_email


def deliver_daily_messages(mailbox, clock, count, prefix="Day"):
    for day in range(count):
        received_at = clock.get_now() - timedelta(days=day, hours=1)
        mailbox.deliver_message(build_email(subject=f"{prefix} {day}"), received_at=received_at)


def read_whole_list(user, **parameters):
    page = user.get_json("/inbox", **parameters)
    cards = page["cards"]
    while page["next_cursor"]:
        page = user.get_json("/inbox", cursor=page["next_cursor"], **parameters)
        cards += page["cards"]
    return cards


def test_list_pages_through_mail_that_was_never_cached(server, mailbox, clock):
    deliver_daily_messages(mailbox, clock, 100)
    user = server.sign_in(mailbox.address)
    server.run_jobs()

    subjects = [card["subject"] for card in read_whole_list(user)]

    assert subjects == [f"Day {day}" for day in range(100)]


def test_list_merges_accounts_newest_first(user, server, google, clock):
    second_mailbox = google.add_mailbox("alex@work.example")
    deliver_daily_messages(second_mailbox, clock, 70, "Work")
    deliver_daily_messages(user.mailbox, clock, 45)
    server.link_account(user, second_mailbox.address)
    user.sync_mail()

    times = [card["received_at"] for card in read_whole_list(user)]

    assert len(times) == 115
    assert times == sorted(times, reverse=True)


def test_list_pages_through_messages_of_one_instant(server, mailbox, clock):
    for _ in range(70):
        mailbox.deliver_message(build_email(), received_at=clock.get_now() - timedelta(days=30))
    user = server.sign_in(mailbox.address)
    server.run_jobs()

    assert len({card["thread_id"] for card in read_whole_list(user)}) == 70


def test_list_filters_by_account(user, server, google):
    google.add_mailbox("alex@work.example").deliver_message(build_email(subject="Work"))
    account_id = server.link_account(user, "alex@work.example")
    user.receive_email(subject="Personal")

    assert [card["subject"] for card in read_whole_list(user, account_id=account_id)] == ["Work"]


def test_first_page_does_not_wait_for_gmail(user):
    user.receive_email()
    user.mailbox.inject_fault("*", 503, count=None)

    assert len(user.get_json("/inbox")["cards"]) == 1


def test_malformed_cursor_is_refused(user):
    response = user.request("GET", "/inbox", params={"cursor": "1.2"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
