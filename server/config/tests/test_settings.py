import runpy
import secrets
import shlex
import subprocess
import sys
from unittest.mock import patch

import pytest
from django.core.exceptions import ImproperlyConfigured

from config import celery_app
from config.base_settings import BASE_DIR, CELERY_BEAT_SCHEDULE

EXAMPLE_PATH = BASE_DIR.parent / "deploy" / "environment.example"
ENVIRONMENT = {
    **dict(line.split("=", 1) for line in shlex.split(EXAMPLE_PATH.read_text(), comments=True)),
    "SECRET_KEY": secrets.token_hex(32),
    "MARKETPLACE_API_KEY": secrets.token_hex(32),
}


def load_production_settings(environment):
    with patch.dict("os.environ", environment, clear=True):
        return runpy.run_path(BASE_DIR / "config" / "settings.py")


@pytest.mark.parametrize("missing_name", ENVIRONMENT)
def test_missing_variable_is_named(missing_name):
    environment = {name: value for name, value in ENVIRONMENT.items() if name != missing_name}

    with pytest.raises(ImproperlyConfigured, match=f"variables: {missing_name}$"):
        load_production_settings(environment)


def test_empty_variable_counts_as_missing():
    with pytest.raises(ImproperlyConfigured, match="MARKETPLACE_API_KEY"):
        load_production_settings({**ENVIRONMENT, "MARKETPLACE_API_KEY": ""})


@pytest.mark.parametrize("proxy_count", ["true", "-1"])
def test_invalid_proxy_count_is_named(proxy_count):
    with pytest.raises(ImproperlyConfigured, match="TRUSTED_PROXY_COUNT must be an integer"):
        load_production_settings({**ENVIRONMENT, "TRUSTED_PROXY_COUNT": proxy_count})


def test_secret_may_start_with_a_dollar_sign():
    settings = load_production_settings({**ENVIRONMENT, "SECRET_KEY": "$secret"})

    assert settings["SECRET_KEY"] == "$secret"


@pytest.mark.parametrize(("proxy_count", "is_trusted"), [(0, False), (2, True)])
def test_forwarded_headers_are_trusted_only_behind_a_proxy(proxy_count, is_trusted):
    settings = load_production_settings({**ENVIRONMENT, "TRUSTED_PROXY_COUNT": str(proxy_count)})

    assert settings["REST_FRAMEWORK"]["NUM_PROXIES"] == proxy_count
    assert ("SECURE_PROXY_SSL_HEADER" in settings) == is_trusted


def test_deployment_check_has_no_warning():
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]

    result = subprocess.run(command, cwd=BASE_DIR, env=ENVIRONMENT, capture_output=True, text=True)

    assert (result.returncode, result.stderr) == (0, "")


def test_every_scheduled_task_is_registered():
    celery_app.autodiscover_tasks(force=True)

    assert {entry["task"] for entry in CELERY_BEAT_SCHEDULE.values()} <= set(celery_app.tasks)
