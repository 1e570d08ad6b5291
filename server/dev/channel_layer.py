from typing import Any

from asgiref.sync import async_to_sync
from channels.layers import InMemoryChannelLayer


class InProcessChannelLayer(InMemoryChannelLayer):
    """Stands in for config.channel_layer.NonBlockingChannelLayer, without Redis."""

    def send_to_group(self, group: str, message: dict[str, Any]) -> None:
        async_to_sync(self.group_send)(group, message)
