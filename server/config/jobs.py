import logging
from typing import Any

from celery import Task
from kombu import Producer
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)

# By default, publishing retries for 6 s if Redis is down, and waits forever if it hangs.
FAIL_FAST_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 0.25, "socket_timeout": 0.25}


def enqueue_task(task: "Task[..., Any]", *args: Any) -> bool:
    """Try once to enqueue `task`, and return whether the broker accepted it."""
    try:
        with task.app.connection_for_write(transport_options=FAIL_FAST_OPTIONS) as connection:
            task.apply_async(args, producer=Producer(connection), retry=False)
    except OperationalError as error:
        logger.warning("Could not enqueue %s: %s", task.name, error)
        return False
    return True
