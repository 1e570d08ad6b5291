from datetime import timedelta

import pytest
from axes.models import AccessAttempt

from accounts.models import RateLimitCounter, SignInCode
from accounts.tasks import DELETE_BATCH_SIZE, delete_expired_records
from accounts.tests.helpers import verify_code

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(9, 1), (10, 0)])
def test_code_is_deleted_once_expired(request_code, clock, age_minutes, expected_count):
    request_code("sales@dealer.example")
    clock.shift(timedelta(minutes=age_minutes))

    delete_expired_records()

    assert SignInCode.objects.count() == expected_count


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (24, 0)])
def test_counter_is_deleted_after_its_longest_window(clock, age_hours, expected_count):
    verify_code("sales@dealer.example", "wrong")
    clock.shift(timedelta(hours=age_hours))

    delete_expired_records()

    assert RateLimitCounter.objects.count() == expected_count


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(14, DELETE_BATCH_SIZE + 1), (16, 0)])
def test_access_attempts_are_deleted_after_the_lockout_period(clock, age_minutes, expected_count):
    AccessAttempt.objects.bulk_create(
        AccessAttempt(username=f"operator{index}", failures_since_start=1)
        for index in range(DELETE_BATCH_SIZE + 1)
    )
    clock.shift(timedelta(minutes=age_minutes))

    delete_expired_records()

    assert AccessAttempt.objects.count() == expected_count
