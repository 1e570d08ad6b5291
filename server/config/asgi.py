import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Populates the app registry, which the consumers' model imports require.
http_application = get_asgi_application()

from sync.routing import websocket_urlpatterns  # noqa: E402

# No origin check: sockets authenticate with a token in their first message, never with a cookie.
application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)
