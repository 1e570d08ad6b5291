"""Settings that do not depend on the environment, shared by production and development."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from celery.schedules import crontab

# Makes Django's generic classes, such as ModelAdmin[Item], subscriptable at runtime.
django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parent.parent


def build_database_settings(database_url: str) -> dict[str, Any]:
    database: dict[str, Any] = environ.Env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        "connect_timeout": 5,
        # Without lock_timeout, writers queued behind one business would occupy the whole pool.
        # At the default random_page_cost, meant for spinning disks, PostgreSQL sorts all of a large
        # business's remaining views for each sync page instead of reading the page from the index.
        "options": "-c lock_timeout=5s -c random_page_cost=1.1",
        "pool": {"min_size": 1, "max_size": 10, "timeout": 10},
        # Prepared statements: planning a short query costs PostgreSQL more than running it.
        # A query is then limited to 65,535 parameters, and with distinct() or an aggregate it must
        # annotate() an expression that has parameters before ordering or grouping by it.
        "server_side_binding": True,
        "prepare_threshold": 5,
        **database.get("OPTIONS", {}),
    }
    return database


INSTALLED_APPS = [
    "accounts",
    "stock",
    "sync",
    # Precedes the admin, whose templates it overrides.
    "marketplace",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.humanize",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "axes",
    "drf_spectacular",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "config.api.middleware.disable_caching",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "config.api.middleware.compress_json",
    "config.api.middleware.require_content_length",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "axes.middleware.AxesMiddleware",
]

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
ASGI_APPLICATION = "config.asgi.application"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# The back office's static files are served from the apps themselves, without collectstatic.
STATIC_URL = "static/"
WHITENOISE_USE_FINDERS = True

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

# These apply to the back office, mail and exports. The API always uses UTC.
LANGUAGE_CODE = "en-gb"
TIME_ZONE = "Asia/Singapore"

# Shorter than the app's 15 s request timeout: sign-in codes are mailed during the request.
EMAIL_TIMEOUT = 10

# Django's users are back-office operators. Merchants are accounts.Member and have no password.
AUTHENTICATION_BACKENDS = [
    "axes.backends.AxesStandaloneBackend",
    "django.contrib.auth.backends.ModelBackend",
]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_RESET_ON_SUCCESS = True
AXES_LOCKOUT_TEMPLATE = "admin/locked_out.html"
# Locking by username holds against rotating IP addresses, and one operator's mistakes do not lock
# out an office behind one address. axes.W006 asks for "ip_address" in this list.
AXES_LOCKOUT_PARAMETERS = ["username"]
SILENCED_SYSTEM_CHECKS = ["axes.W006"]

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["accounts.permissions.IsActiveBusinessMember"],
    "DEFAULT_PARSER_CLASSES": ["config.api.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["config.api.renderers.JsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "config.api.negotiation.IgnoreAcceptNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "config.api.openapi.ApiSchema",
    "EXCEPTION_HANDLER": "config.api.error_handlers.handle_api_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "NON_FIELD_ERRORS_KEY": "nonFieldErrors",
    "NUM_PROXIES": 0,
    "UNAUTHENTICATED_USER": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Lotbook API",
    "DESCRIPTION": "The API of the Lotbook app and of the partner marketplace.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "PATH_CONVERTER_OVERRIDES": {"any_case_uuid": {"type": "string", "format": "uuid"}},
    # Keeps enums inline: the default hook cannot name two different enums called `status`.
    "POSTPROCESSING_HOOKS": [],
}

CELERY_TIMEZONE = TIME_ZONE
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "send-due-mail": {"task": "accounts.tasks.send_due_mail", "schedule": timedelta(seconds=15)},
    "delete-expired-records": {
        "task": "accounts.tasks.delete_expired_records",
        "schedule": crontab(minute=0),
    },
    "delete-unreferenced-blobs": {
        "task": "stock.tasks.delete_unreferenced_blobs",
        "schedule": crontab(minute=30, hour=4),
    },
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "plain": {
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
            "datefmt": "%Y-%m-%dT%H:%M:%S%z",
        }
    },
    "handlers": {
        "stdout": {
            "class": "logging.StreamHandler",
            "stream": "ext://sys.stdout",
            "formatter": "plain",
        }
    },
    "root": {"handlers": ["stdout"], "level": "INFO"},
    "loggers": {"django": {"handlers": []}, "axes": {"level": "WARNING"}},
}
