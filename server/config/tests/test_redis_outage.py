import logging
import socket
from logging.handlers import QueueHandler
from queue import Queue

import pytest
from celery import Celery

from config.channel_layer import NonBlockingChannelLayer
from config.jobs import enqueue_task


@pytest.fixture(params=["refusing", "unresponsive"])
def redis_url(request, closed_port):
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        ports = {"refusing": closed_port, "unresponsive": unresponsive_server.getsockname()[1]}
        yield f"redis://127.0.0.1:{ports[request.param]}"


def test_enqueue_task_reports_failure(redis_url):
    app = Celery(set_as_current=False, broker=redis_url, fixups=[])

    @app.task(shared=False)
    def run_job():
        pass

    assert enqueue_task(run_job) is False


def test_send_to_group_logs_failure_in_the_background(redis_url, monkeypatch):
    log_records = Queue()
    logger = logging.getLogger("config.channel_layer")
    monkeypatch.setattr(logger, "handlers", [QueueHandler(log_records)])
    monkeypatch.setattr("config.channel_layer.PUBLISH_TIMEOUT_SECONDS", 0.1)
    channel_layer = NonBlockingChannelLayer(hosts=[redis_url])

    channel_layer.send_to_group("businesses", {"type": "business.changed"})

    assert log_records.get(timeout=30).message.startswith("Could not publish business.changed")
