"""Receives events from PostgreSQL and hands them to this process's sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from pydantic import ValidationError
from sqlalchemy import URL

from topcard.events.publish import EVENT_CHANNEL, Event, EventType

RECONNECT_DELAY_SECONDS = 1
MAX_QUEUED_EVENT_COUNT = 1000

logger = logging.getLogger(__name__)


class EventHub:
    def __init__(self, database_url: URL) -> None:
        self._connection_url = database_url.set(drivername="postgresql").render_as_string(
            hide_password=False
        )
        self._queues: defaultdict[UUID, set[asyncio.Queue[EventType]]] = defaultdict(set)

    @asynccontextmanager
    async def listen_for_events(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._forward_events(await self._open_connection()))
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    @contextmanager
    def subscribe_to_user(self, user_id: UUID) -> Iterator[asyncio.Queue[EventType]]:
        queue: asyncio.Queue[EventType] = asyncio.Queue(MAX_QUEUED_EVENT_COUNT)
        self._queues[user_id].add(queue)
        try:
            yield queue
        finally:
            self._queues[user_id].remove(queue)
            if not self._queues[user_id]:
                del self._queues[user_id]

    async def _open_connection(self) -> psycopg.AsyncConnection:
        connection = await psycopg.AsyncConnection.connect(self._connection_url, autocommit=True)
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        return connection

    async def _forward_events(self, connection: psycopg.AsyncConnection) -> None:
        while True:
            with suppress(psycopg.OperationalError):
                async with connection:
                    async for notification in connection.notifies():
                        # During a deployment, a newer process can publish an unknown type.
                        with suppress(ValidationError):
                            event = Event.model_validate_json(notification.payload)
                            self._dispatch_event(event.user_id, event.type)
            logger.warning("The event listener lost its database connection.")
            connection = await self._reopen_connection()
            for user_id in self._queues:
                self._dispatch_event(user_id, EventType.READY)

    async def _reopen_connection(self) -> psycopg.AsyncConnection:
        while True:
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
            with suppress(psycopg.OperationalError):
                return await self._open_connection()

    def _dispatch_event(self, user_id: UUID, event_type: EventType) -> None:
        for queue in self._queues.get(user_id, ()):
            # A full queue belongs to a stalled socket, whose app refetches on reconnecting.
            with suppress(asyncio.QueueFull):
                queue.put_nowait(event_type)
