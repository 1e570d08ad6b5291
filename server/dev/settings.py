"""Development settings: one process, with in-process stand-ins for Redis and SMTP."""

import environ

from config.base_settings import *

env = environ.Env()

DEBUG = False  # Debug pages would replace the API's JSON 404 and 500 responses.
SECRET_KEY = "dev-secret-key"
MARKETPLACE_API_KEY: str = env.str("MARKETPLACE_API_KEY", default="dev-marketplace-key")
ALLOWED_HOSTS = ["*"]  # A phone on the LAN connects by IP address.
DATABASES = {
    "default": build_database_settings(
        env.str("DATABASE_URL", default="postgres://localhost/lotbook_dev")
    )
}
SIGN_IN_REQUESTS_PER_MINUTE: int = env.int("SIGN_IN_REQUESTS_PER_MINUTE", default=60)

vars().update(env.email_url("EMAIL_URL", default="consolemail://"))
# django-environ strips the leading slash from the directory of a filemail:///directory URL.
EMAIL_FILE_PATH = env.url("EMAIL_URL", default="").path
DEFAULT_FROM_EMAIL = "Lotbook <no-reply@lotbook.example>"
SUPPORT_EMAIL = "support@lotbook.example"

CHANNEL_LAYERS = {"default": {"BACKEND": "dev.channel_layer.InProcessChannelLayer"}}
CELERY_BROKER_URL = "memory://localhost/"
CELERY_TASK_ALWAYS_EAGER = True

# At INFO, access and task logs would push the test logins and sign-in codes off the console.
LOGGING["handlers"]["stdout"]["level"] = "WARNING"

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))
WHITENOISE_AUTOREFRESH = True

# daphne replaces runserver with one that also serves /live.
INSTALLED_APPS = ["daphne", *INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]

# The browser preview runs on another port.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]
