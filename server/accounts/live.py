"""Channel groups of the /live sockets, and best-effort publishing to them."""

from typing import Any, Protocol, cast
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

# Receives `business.changed` for a change that every business pulls.
ALL_BUSINESSES_GROUP_NAME = "businesses"


class GroupSender(Protocol):
    """The synchronous method that the backend in CHANNEL_LAYERS must provide."""

    def send_to_group(self, group: str, message: dict[str, Any]) -> None: ...


def get_business_group_name(business_id: UUID) -> str:
    """The group that receives `business.changed`."""
    return f"business.{business_id}"


def get_token_group_name(token_id: UUID) -> str:
    """The group that receives `token.revoked`."""
    return f"token.{token_id}"


def publish_after_commit(group_name: str, message_type: str) -> None:
    def publish_message() -> None:
        channel_layer = cast(GroupSender, channel_layers[DEFAULT_CHANNEL_LAYER])
        channel_layer.send_to_group(group_name, {"type": message_type})

    transaction.on_commit(publish_message, robust=True)
