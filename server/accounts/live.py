"""Channel groups of the /live sockets, and best-effort publishing to them."""

import asyncio
import logging
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.25

# Receives `business.changed` for a change that every business pulls.
ALL_BUSINESSES_GROUP_NAME = "businesses"


def get_business_group_name(business_id: UUID) -> str:
    """The group that receives `business.changed`."""
    return f"business.{business_id}"


def get_token_group_name(token_id: UUID) -> str:
    """The group that receives `token.revoked`."""
    return f"token.{token_id}"


def publish_after_commit(group_name: str, message_type: str) -> None:
    transaction.on_commit(lambda: async_to_sync(publish_message)(group_name, message_type))


async def publish_message(group_name: str, message_type: str) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layer.group_send(group_name, {"type": message_type})
    except (RedisError, OSError) as error:
        # Phones also poll, so a lost message only delays their next pull.
        logger.warning("Could not publish %s to %s: %r", message_type, group_name, error)
