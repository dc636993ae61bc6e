from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from topcard.auth.dependencies import UserId
from topcard.context import Context
from topcard.triage.activity import list_recent_actions
from topcard.triage.cards import load_cards
from topcard.triage.inbox import load_inbox_page
from topcard.triage.schemas import CardList, CardLookup, InboxPage, RecentActionList, Stack
from topcard.triage.stack import load_stack

router = APIRouter(tags=["triage"])


@router.get("/stack")
def get_stack(context: Context, user_id: UserId) -> Stack:
    """List the cards of the Stack, the Bundle, Later and Todos, without their content."""
    return load_stack(context, user_id)


@router.post("/cards/lookup")
def look_up_cards(context: Context, user_id: UserId, lookup: CardLookup) -> CardList:
    """Return the cards that still exist, in the order asked for."""
    keys = [(thread.account_id, thread.thread_id) for thread in lookup.threads]
    with context.begin_transaction() as session:
        return CardList(cards=load_cards(session, user_id, keys, context.get_now()))


@router.get("/inbox")
def get_inbox_page(
    context: Context,
    user_id: UserId,
    account_id: UUID | None = None,
    cursor: Annotated[str | None, Query(pattern=r"^[\w.-]{1,128}$")] = None,
) -> InboxPage:
    return load_inbox_page(context, user_id, account_id, cursor)


@router.get("/actions")
def get_recent_actions(context: Context, user_id: UserId) -> RecentActionList:
    return RecentActionList(actions=list_recent_actions(context, user_id))
