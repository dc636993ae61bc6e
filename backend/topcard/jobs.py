"""The background jobs, and the scheduler that runs them in each server process."""

import logging
import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler

from topcard.auth.jobs import delete_expired_sign_ins
from topcard.backlog.jobs import advance_next_run, delete_expired_runs
from topcard.context import AppContext
from topcard.notifications.jobs import purge_expired_codes, push_next_notification
from topcard.plans.jobs import delete_expired_plans, sync_next_plan
from topcard.replies.uploads import delete_abandoned_uploads
from topcard.search.jobs import delete_old_questions, run_next_follow_up
from topcard.sync.jobs import run_next_backfill, run_next_poll
from topcard.todos.jobs import send_later_reminders, send_todo_reminders
from topcard.triage.jobs import delete_old_actions


@dataclass(frozen=True)
class Job:
    run_next: Callable[[AppContext], bool]
    """Does one unit of due work, and returns whether more may be due."""
    interval_seconds: float
    max_thread_count: int = 1
    """Each tick adds a thread while earlier ones are still busy, up to this count."""


JOBS = (
    Job(run_next_poll, interval_seconds=0.25, max_thread_count=16),
    Job(run_next_backfill, interval_seconds=0.25, max_thread_count=4),
    Job(push_next_notification, interval_seconds=0.1, max_thread_count=2),
    Job(send_todo_reminders, interval_seconds=1),
    Job(send_later_reminders, interval_seconds=1),
    Job(purge_expired_codes, interval_seconds=1),
    Job(sync_next_plan, interval_seconds=0.5, max_thread_count=4),
    Job(advance_next_run, interval_seconds=0.25, max_thread_count=4),
    Job(delete_expired_runs, interval_seconds=3600),
    Job(delete_old_actions, interval_seconds=3600),
    Job(delete_expired_plans, interval_seconds=3600),
    Job(run_next_follow_up, interval_seconds=1, max_thread_count=2),
    Job(delete_old_questions, interval_seconds=600),
    Job(delete_expired_sign_ins, interval_seconds=600),
    Job(delete_abandoned_uploads, interval_seconds=600),
)


def run_due_jobs(context: AppContext) -> None:
    """Run every job on the calling thread until no work is due."""
    while any([job.run_next(context) for job in JOBS]):  # noqa: C419 (every job must run)
        pass


@contextmanager
def run_scheduler(context: AppContext) -> Iterator[None]:
    """Run the jobs in the background. On exit, wait for the units of work in progress."""
    stop_event = threading.Event()

    def drain_job(job: Job) -> None:
        while not stop_event.is_set() and job.run_next(context):
            pass

    # A tick that finds every thread busy is expected, and APScheduler would log a warning.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    thread_count = sum(job.max_thread_count for job in JOBS)
    scheduler = BackgroundScheduler(
        executors={"default": ThreadPoolExecutor(thread_count)}, timezone="UTC"
    )
    for job in JOBS:
        scheduler.add_job(
            drain_job,
            "interval",
            args=[job],
            name=job.run_next.__name__,
            seconds=job.interval_seconds,
            # Aligned ticks would all hold the interpreter at once and delay a request.
            jitter=job.interval_seconds / 4,
            max_instances=job.max_thread_count,
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        stop_event.set()
        scheduler.shutdown()
