from uuid import UUID

from fastapi import APIRouter

from topcard.auth.dependencies import UserId
from topcard.backlog import counting, review, runs
from topcard.backlog.schemas import (
    Backlog,
    BacklogCountRequest,
    BacklogDecisionRequest,
    BacklogReviewRequest,
)
from topcard.backlog.summary import load_backlog
from topcard.context import Context

router = APIRouter(prefix="/backlog", tags=["backlog"])


@router.get("")
def get_backlog(context: Context, user_id: UserId) -> Backlog:
    return load_backlog(context, user_id)


@router.post("/count")
def count_backlog(context: Context, user_id: UserId, request: BacklogCountRequest) -> Backlog:
    counting.request_count(context, user_id, request.purpose)
    return load_backlog(context, user_id)


@router.post("/runs/{run_id}/review")
def read_backlog_review_page(
    context: Context, user_id: UserId, run_id: UUID, request: BacklogReviewRequest
) -> Backlog:
    review.read_review_page(context, user_id, run_id, request.page_index)
    return load_backlog(context, user_id)


@router.post("/runs/{run_id}/decisions")
def record_backlog_decision(
    context: Context, user_id: UserId, run_id: UUID, request: BacklogDecisionRequest
) -> Backlog:
    review.record_decision(context, user_id, run_id, request)
    return load_backlog(context, user_id)


@router.post("/runs/{run_id}/clear")
def clear_backlog(context: Context, user_id: UserId, run_id: UUID) -> Backlog:
    runs.confirm_run(context, user_id, run_id)
    return load_backlog(context, user_id)


@router.post("/runs/{run_id}/undo")
def undo_backlog_run(context: Context, user_id: UserId, run_id: UUID) -> Backlog:
    runs.undo_run(context, user_id, run_id)
    return load_backlog(context, user_id)
