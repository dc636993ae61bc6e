"""The WebSocket that tells the app what changed."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, ValidationError

from topcard.auth.sessions import authenticate_token
from topcard.context import AppContext, Context
from topcard.errors import InvalidSessionError
from topcard.events.hub import EventHub
from topcard.events.publish import EventType
from topcard.sync.schedule import record_connection

HANDSHAKE_TIMEOUT_SECONDS = 10
PING_INTERVAL_SECONDS = 25
INVALID_SESSION_CLOSE_CODE = 4401

router = APIRouter()


class Handshake(BaseModel):
    """The first frame. It carries the token because a URL would end up in access logs."""

    token: str


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_socket(websocket, context, await _receive_token(websocket))
        except InvalidSessionError:
            await websocket.close(INVALID_SESSION_CLOSE_CODE)


async def _receive_token(websocket: WebSocket) -> str:
    try:
        frame = await asyncio.wait_for(websocket.receive(), HANDSHAKE_TIMEOUT_SECONDS)
    except TimeoutError as error:
        # A slow network is not an invalid session, so the app must reconnect, not sign out.
        await websocket.close()
        raise WebSocketDisconnect from error
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return Handshake.model_validate_json(frame.get("text") or "").token
    except ValidationError as error:
        raise InvalidSessionError("The first frame has no token.") from error


async def _serve_socket(websocket: WebSocket, context: AppContext, token: str) -> None:
    identity = await run_in_threadpool(authenticate_token, context, token)
    hub: EventHub = websocket.app.state.event_hub
    with hub.subscribe_to_user(identity.user_id) as queue:
        queue.put_nowait(EventType.READY)
        tasks = [
            asyncio.create_task(_send_events(websocket, context, token, queue)),
            asyncio.create_task(_enqueue_pings(queue)),
            asyncio.create_task(_wait_for_disconnect(websocket)),
        ]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finally:
            for task in tasks:
                task.cancel()
        for task in finished_tasks:
            task.result()


async def _send_events(
    websocket: WebSocket, context: AppContext, token: str, queue: asyncio.Queue[EventType]
) -> None:
    while True:
        event_type = await queue.get()
        if event_type in (EventType.READY, EventType.PING, EventType.SESSION_REVOKED):
            identity = await run_in_threadpool(authenticate_token, context, token)
            await run_in_threadpool(record_connection, context, identity.user_id)
        if event_type != EventType.SESSION_REVOKED:
            await websocket.send_json({"type": event_type})


async def _enqueue_pings(queue: asyncio.Queue[EventType]) -> None:
    while True:
        await asyncio.sleep(PING_INTERVAL_SECONDS)
        await queue.put(EventType.PING)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
