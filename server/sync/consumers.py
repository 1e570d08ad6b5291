import asyncio
from typing import Any

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from accounts.live import ALL_BUSINESSES_GROUP_NAME, get_business_group_name, get_token_group_name
from accounts.models import DeviceToken
from accounts.tokens import find_token

AUTHENTICATION_TIMEOUT_SECONDS = 10

# WebSocket close codes: 4000 plus the matching HTTP status code.
CLOSE_NOT_AUTHENTICATED = 4401
CLOSE_BUSINESS_INACTIVE = 4403
CLOSE_AUTHENTICATION_TIMEOUT = 4408


class LiveConsumer(AsyncWebsocketConsumer):
    """Tells a phone when to pull. The token comes in the first message, so no log holds it."""

    is_awaiting_token = True

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        message = parse_message(text_data)
        if self.is_awaiting_token:
            self.is_awaiting_token = False
            self.timeout_task.cancel()
            await self.authenticate_token(str(message.get("token")))
        elif message.get("type") == "ping":
            await self.send_message("pong")

    async def business_changed(self, event: dict[str, Any]) -> None:
        await self.send_message("changed")

    async def token_revoked(self, event: dict[str, Any]) -> None:
        await self.close(CLOSE_NOT_AUTHENTICATED)

    async def authenticate_token(self, token_key: str) -> None:
        token = await database_sync_to_async(find_token)(token_key)
        if token:
            await self.join_groups(token)
            # A revocation or suspension published before the groups were joined was not received.
            token = await database_sync_to_async(find_token)(token_key)
        if token is None:
            await self.close(CLOSE_NOT_AUTHENTICATED)
        elif not token.member.business.is_active:
            await self.close(CLOSE_BUSINESS_INACTIVE)
        else:
            await self.send_message("ready")

    async def join_groups(self, token: DeviceToken) -> None:
        # The base class leaves `groups` on disconnect.
        self.groups = [
            get_token_group_name(token.id),
            get_business_group_name(token.member.business_id),
            ALL_BUSINESSES_GROUP_NAME,
        ]
        for group_name in self.groups:
            await self.channel_layer.group_add(group_name, self.channel_name)

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CLOSE_AUTHENTICATION_TIMEOUT)

    async def send_message(self, message_type: str) -> None:
        await self.send(orjson.dumps({"type": message_type}).decode())


def parse_message(text: str | None) -> dict[str, Any]:
    """Return the JSON object in `text`, or an empty one for any other frame."""
    try:
        message = orjson.loads(text or "")
    except orjson.JSONDecodeError:
        return {}
    return message if isinstance(message, dict) else {}
