"""The development push service: it prints each push, then delivers it as production does."""

from uuid import UUID

from topcard.notifications.push import SocketPushService
from topcard.notifications.schemas import PushPayload


class ConsolePushService(SocketPushService):
    def send(self, user_id: UUID, payload: PushPayload) -> None:
        # The title and the body are left out: logs hold no mail content and no login code.
        print(f"[push] {payload.id} (revision {payload.revision}) for user {user_id}", flush=True)
        super().send(user_id, payload)
