"""Production settings, read from the environment. docs/deployment.md describes each variable."""

import os

import environ
from django.core.exceptions import ImproperlyConfigured

from config.base_settings import *

REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "REDIS_URL",
    "EMAIL_URL",
    "SECRET_KEY",
    "ALLOWED_HOSTS",
    "MEDIA_ROOT",
    "MARKETPLACE_API_KEY",
    "DEFAULT_FROM_EMAIL",
    "SUPPORT_EMAIL",
    "TRUSTED_PROXY_COUNT",
]
if missing_variables := [name for name in REQUIRED_VARIABLES if not os.getenv(name, "").strip()]:
    raise ImproperlyConfigured(f"Missing environment variables: {', '.join(missing_variables)}")

env = environ.Env()

# Not read through `env`, which treats a value that starts with "$" as another variable's name.
SECRET_KEY = os.environ["SECRET_KEY"]
MARKETPLACE_API_KEY = os.environ["MARKETPLACE_API_KEY"]

ALLOWED_HOSTS = [host.strip() for host in env.list("ALLOWED_HOSTS")]
DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}
MEDIA_ROOT = env.str("MEDIA_ROOT")
SIGN_IN_REQUESTS_PER_MINUTE = 60

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")

REDIS_URL = env.str("REDIS_URL")
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "config.channel_layer.NonBlockingChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }
}
CELERY_BROKER_URL = REDIS_URL

if not (proxy_count := env.str("TRUSTED_PROXY_COUNT").strip()).isdecimal():
    raise ImproperlyConfigured(f"TRUSTED_PROXY_COUNT must be an integer >= 0, got {proxy_count!r}")
TRUSTED_PROXY_COUNT = int(proxy_count)
REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": TRUSTED_PROXY_COUNT}
if TRUSTED_PROXY_COUNT > 0:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")

SECURE_SSL_REDIRECT = True
# Only the back office is redirected: an API client would repeat a redirected POST as a GET.
# nginx forwards no plain HTTP.
SECURE_REDIRECT_EXEMPT = [r"^(?!admin/)"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
