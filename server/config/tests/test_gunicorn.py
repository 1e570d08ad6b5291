import os
import socket
import subprocess
import sys
from contextlib import closing
from http.client import HTTPConnection

import pytest

from config.base_settings import BASE_DIR

API_KEY = "gunicorn-test-key"
HEADERS = {"Authorization": f"Bearer {API_KEY}", "Content-Type": "application/json"}
OVERSIZED_BYTE_COUNT = 30 * 1024 * 1024
RESPONSE_TIMEOUT_SECONDS = 120


@pytest.fixture(scope="module")
def gunicorn_address():
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "MARKETPLACE_API_KEY": API_KEY,
        "WEB_CONCURRENCY": "1",
    }
    # The socket already listens, so a request waits in its backlog until gunicorn has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}"]
        with subprocess.Popen(
            command, cwd=BASE_DIR, env=environment, pass_fds=[listener.fileno()]
        ) as process:
            yield listener.getsockname()
            process.terminate()


@pytest.fixture
def http_connection(gunicorn_address):
    with closing(HTTPConnection(*gunicorn_address, timeout=RESPONSE_TIMEOUT_SECONDS)) as connection:
        yield connection


def test_client_that_sends_a_whole_oversized_body_receives_413(http_connection):
    http_connection.request("PUT", "/marketplace/views", bytes(OVERSIZED_BYTE_COUNT), HEADERS)

    assert http_connection.getresponse().status == 413


def test_oversized_content_length_gets_413_before_the_body_is_sent(http_connection):
    headers = {**HEADERS, "Content-Length": OVERSIZED_BYTE_COUNT}

    http_connection.request("PUT", "/marketplace/views", headers=headers)

    assert http_connection.getresponse().status == 413
