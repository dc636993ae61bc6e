"""A search is a POST, so that its text stays out of URLs and access logs."""

from uuid import UUID

from fastapi import APIRouter, Depends

from topcard.auth.dependencies import UserId
from topcard.context import Context
from topcard.reading.router import forbid_http_caching
from topcard.search import questions
from topcard.search.schemas import (
    AskedQuestion,
    FollowUpRequest,
    SearchMatches,
    SearchRequest,
    SearchResult,
)
from topcard.search.service import search_index

router = APIRouter(prefix="/search", tags=["search"], dependencies=[Depends(forbid_http_caching)])


@router.post("/matches")
def find_matches(context: Context, user_id: UserId, request: SearchRequest) -> SearchMatches:
    """Search the cached mail only. Cheap enough to call while the user types."""
    return search_index(context, user_id, request.text)


@router.post("/queries")
def run_search(context: Context, user_id: UserId, request: SearchRequest) -> SearchResult:
    """Search the cached mail and every account in Gmail, and answer a question."""
    return questions.run_search(context, user_id, request.text)


@router.get("/queries/{query_id}")
def get_question(context: Context, user_id: UserId, query_id: UUID) -> AskedQuestion:
    return questions.get_question(context, user_id, query_id)


@router.put("/queries/{query_id}/follow-up")
def set_follow_up(
    context: Context, user_id: UserId, query_id: UUID, request: FollowUpRequest
) -> AskedQuestion:
    """Switch "Keep looking" on or off."""
    return questions.set_follow_up(context, user_id, query_id, is_enabled=request.is_enabled)
