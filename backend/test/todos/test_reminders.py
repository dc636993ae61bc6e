from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from test.support.notifications import get_notifications
from test.support.server import build_services, start_server
from topcard.notifications.push import SocketPushService
from topcard.todos.models import Todo, TodoStatus

DUE_AT = datetime(2027, 1, 12, 8, 0, tzinfo=UTC)
TIME_FIELD_NAMES = {"todo": "due_at", "later": "until"}

each_kind = pytest.mark.parametrize("kind", ["todo", "later"])


@pytest.fixture
def pushed_ids():
    """The ids of the reminders that any server of the test has pushed."""
    return []


@pytest.fixture
def services(google, pushed_ids):
    class RecordingPushService(SocketPushService):
        def send(self, user_id, payload):
            if payload.kind in TIME_FIELD_NAMES:
                pushed_ids.append(payload.id)
            super().send(user_id, payload)

    return replace(build_services(google), create_push_service=RecordingPushService)


@pytest.fixture
def card(user):
    return user.get_card(user.receive_email(subject="Lease renewal"))


def set_reminder(user, card, kind, due_at=DUE_AT):
    return user.apply_action(kind, card, **{TIME_FIELD_NAMES[kind]: due_at.isoformat()})


def run_jobs_at(server, instant):
    server.google.clock.advance_time(instant - server.context.get_now())
    server.run_jobs()


@each_kind
def test_reminder_is_not_sent_early(user, server, card, pushed_ids, kind):
    set_reminder(user, card, kind)

    run_jobs_at(server, DUE_AT - timedelta(seconds=1))

    assert pushed_ids == []


@each_kind
def test_reminder_is_sent_once_with_the_id_of_the_local_trigger(
    user, server, card, pushed_ids, kind
):
    set_reminder(user, card, kind)

    run_jobs_at(server, DUE_AT)
    run_jobs_at(server, DUE_AT + timedelta(hours=1))

    assert pushed_ids == [f"{kind}:{card['account_id']}:{card['thread_id']}:1799740800"]


def test_due_todo_gets_status_due(user, server, context, card):
    set_reminder(user, card, "todo")

    run_jobs_at(server, DUE_AT)

    with context.begin_transaction() as session:
        assert session.scalar(select(Todo.status)) == TodoStatus.DUE
    assert get_notifications(user, "todo")[0]["title"] == "Due now: Lease renewal"


@each_kind
def test_reminder_missed_during_an_outage_is_sent_on_restart(
    user, card, config, services, google, pushed_ids, kind
):
    set_reminder(user, card, kind)

    for delay in (timedelta(minutes=10), timedelta(minutes=20)):
        with start_server(config, services, google) as restarted_server:
            run_jobs_at(restarted_server, DUE_AT + delay)

    assert len(pushed_ids) == 1


@each_kind
def test_time_zone_change_keeps_the_instant(user, server, card, pushed_ids, kind):
    set_reminder(user, card, kind)
    user.update_preferences(time_zone="Asia/Tokyo")

    run_jobs_at(server, DUE_AT - timedelta(seconds=1))
    early_count = len(pushed_ids)
    run_jobs_at(server, DUE_AT)

    assert (early_count, len(pushed_ids)) == (0, 1)


def test_later_over_a_daylight_saving_night_returns_at_eight_local(user, server, card, pushed_ids):
    eight_in_new_york = datetime.fromisoformat("2027-03-14T08:00:00-04:00")
    set_reminder(user, card, "later", eight_in_new_york)

    run_jobs_at(server, datetime(2027, 3, 14, 11, 59, tzinfo=UTC))
    early_count = len(pushed_ids)
    run_jobs_at(server, datetime(2027, 3, 14, 12, 0, tzinfo=UTC))

    assert (early_count, len(pushed_ids)) == (0, 1)


@each_kind
def test_two_servers_send_each_reminder_once(
    user, server, config, services, google, clock, pushed_ids, kind
):
    for index in range(5):
        set_reminder(user, user.get_card(user.receive_email(subject=f"Task {index}")), kind)
    clock.advance_time(DUE_AT - clock.get_now())

    with start_server(config, services, google) as second_server, ThreadPoolExecutor() as executor:
        list(executor.map(lambda each: each.run_jobs(), [server, second_server]))

    assert len(pushed_ids) == len(set(pushed_ids)) == 5


def test_reply_ends_later_with_no_second_return(user, server, card, clock, pushed_ids):
    set_reminder(user, card, "later")
    clock.advance_time(timedelta(hours=1))
    user.receive_email(subject="Re: Lease renewal", thread_id=card["thread_id"])

    run_jobs_at(server, DUE_AT)

    assert [card["state"] for card in user.get_stack_cards()] == ["new"]
    assert pushed_ids == []


@each_kind
def test_undone_reminder_is_not_sent(user, server, card, pushed_ids, kind):
    user.apply_action("undo", action_id=set_reminder(user, card, kind))

    run_jobs_at(server, DUE_AT)

    assert pushed_ids == []


@each_kind
def test_rescheduling_replaces_the_reminder(user, server, card, pushed_ids, kind):
    set_reminder(user, card, kind)
    run_jobs_at(server, DUE_AT)

    set_reminder(user, card, kind, DUE_AT + timedelta(days=1))
    run_jobs_at(server, DUE_AT + timedelta(days=1))

    assert [entry["id"] for entry in get_notifications(user, kind)] == pushed_ids[1:]
    assert len(pushed_ids) == 2


@each_kind
def test_done_withdraws_the_reminder(user, server, card, pushed_ids, kind):
    set_reminder(user, card, kind)
    run_jobs_at(server, DUE_AT)

    user.apply_action("done", card)

    assert pushed_ids[0] in user.get_json("/notifications")["withdrawn_ids"]


@pytest.mark.parametrize(
    ("level", "kind", "expected_count"),
    [("codes_only", "todo", 1), ("codes_only", "later", 0), ("off", "todo", 0)],
)
def test_level_selects_reminder_kinds(user, server, card, pushed_ids, level, kind, expected_count):
    user.update_preferences(notify_level=level)
    set_reminder(user, card, kind)

    run_jobs_at(server, DUE_AT)

    assert len(pushed_ids) == expected_count
