from uuid import UUID

from fastapi import APIRouter

from topcard.accounts.linking import link_account
from topcard.accounts.removal import remove_account, remove_user
from topcard.accounts.schemas import Account, AccountUpdate, Profile
from topcard.accounts.service import describe_account, load_profile, update_account
from topcard.auth.dependencies import UserId
from topcard.auth.schemas import AuthorizationResult
from topcard.context import Context

router = APIRouter(tags=["accounts"])


@router.get("/me")
def get_profile(context: Context, user_id: UserId) -> Profile:
    return load_profile(context, user_id)


@router.delete("/me", status_code=204)
def delete_user(context: Context, user_id: UserId) -> None:
    remove_user(context, user_id)


@router.post("/accounts")
def create_account(context: Context, user_id: UserId, result: AuthorizationResult) -> Account:
    """Link another account, or reconnect a linked one."""
    account = link_account(context, user_id, result)
    with context.begin_transaction() as session:
        return describe_account(session, account)


@router.patch("/accounts/{account_id}")
def patch_account(
    context: Context, user_id: UserId, account_id: UUID, update: AccountUpdate
) -> Account:
    return update_account(context, user_id, account_id, update)


@router.delete("/accounts/{account_id}", status_code=204)
def delete_account(context: Context, user_id: UserId, account_id: UUID) -> None:
    remove_account(context, user_id, account_id)
