import os

from config.base_settings import LOGGING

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
