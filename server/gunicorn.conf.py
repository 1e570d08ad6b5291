import os
from contextlib import suppress

from config.base_settings import LOGGING

MAX_DISCARDED_BYTES = 64 * 1024 * 1024
DISCARD_CHUNK_BYTES = 64 * 1024

wsgi_app = "config.wsgi:application"
# Loads the settings once, so that a missing variable stops start-up before any worker forks.
preload_app = True

worker_class = "gthread"
workers = int(os.getenv("WEB_CONCURRENCY", "4"))
# At most the size of the connection pool in build_database_settings.
threads = 8
# Longer than nginx's upstream keepalive_timeout, so that nginx never reuses a closed connection.
keepalive = 75

# Django decides whether to trust X-Forwarded-Proto, by TRUSTED_PROXY_COUNT.
secure_scheme_headers = {}
control_socket_disable = True
logconfig_dict = {
    **LOGGING,
    "loggers": {"gunicorn.access": {"propagate": True}, "gunicorn.error": {"propagate": True}},
}


def post_request(worker, request, environ, response):
    """Discard the unread body after an early response, such as a 401 or a 413.

    gunicorn would close the connection, and a client that is still sending would get a reset
    instead of the response.
    """
    if 0 < int(environ.get("CONTENT_LENGTH") or 0) <= MAX_DISCARDED_BYTES:
        with suppress(OSError):
            while environ["wsgi.input"].read(DISCARD_CHUNK_BYTES):
                pass
