from unittest.mock import Mock

import pytest
from django.db import OperationalError, connection, transaction

from accounts.revisions import lock_business
from accounts.tests.helpers import get_error, run_concurrently


def test_health_succeeds_while_the_database_answers(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_fails_when_the_database_does_not_answer(anonymous_client):
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        response = anonymous_client.get("/health")

    assert get_error(response) == (503, "service_unavailable")


def test_connections_have_a_lock_timeout(db):
    with connection.cursor() as cursor:
        cursor.execute("SHOW lock_timeout")

        assert cursor.fetchone() == ("5s",)


@pytest.mark.django_db(transaction=True)
def test_lock_timeout_returns_a_retryable_503(business, member_client):
    def send_write():
        connection.cursor().execute("SET lock_timeout = '1ms'")
        return member_client.post("/members", {"email": "new@dealer.example"})

    with transaction.atomic():
        lock_business(business.id)
        [response] = run_concurrently(send_write)

    assert get_error(response) == (503, "service_unavailable")
    assert response["Retry-After"] == "1"
