import asyncio
import logging
from threading import Thread
from typing import Any

from channels_redis.pubsub import RedisPubSubChannelLayer
from redis import RedisError

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 5


class NonBlockingChannelLayer(RedisPubSubChannelLayer):  # type: ignore[misc]
    """Publishes group messages from a background event loop, so no request waits for Redis.

    The loop also keeps its Redis connection. Under WSGI, async_to_sync(group_send) would start a
    thread, an event loop and a Redis connection for every message.
    """

    def __init__(self, **config: Any) -> None:
        super().__init__(**config)
        self.publisher = RedisPubSubChannelLayer(**config)
        self.publisher_loop = asyncio.new_event_loop()
        Thread(target=self.publisher_loop.run_forever, daemon=True).start()

    def send_to_group(self, group: str, message: dict[str, Any]) -> None:
        asyncio.run_coroutine_threadsafe(self.publish_message(group, message), self.publisher_loop)

    async def publish_message(self, group: str, message: dict[str, Any]) -> None:
        try:
            async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
                await self.publisher.group_send(group, message)
        except (RedisError, OSError) as error:
            # Phones also poll, so a lost message only delays their next pull.
            logger.warning("Could not publish %s to %s: %r", message["type"], group, error)
