from typing import Any

from django.urls import path

from sync.consumers import LiveConsumer

# The stubs of path() allow only HTTP views.
websocket_urlpatterns: list[Any] = [path("live", LiveConsumer.as_asgi())]  # type: ignore[arg-type]
