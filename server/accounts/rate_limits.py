"""Sliding-window rate limits, counted on locked database rows so that they hold across workers."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.errors import TooManyAttemptsError
from accounts.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    scope: str
    max_counts_by_window: Mapping[timedelta, int]


@transaction.atomic
def consume_rate_limit(limit: RateLimit, key: str) -> None:
    """Count one event for `key`, or raise TooManyAttemptsError without counting it."""
    counter = lock_counter(limit, key)
    check_counter(limit, counter)
    increment_counter(limit, counter)


def lock_counter(limit: RateLimit, key: str) -> RateLimitCounter:
    counters = RateLimitCounter.objects.select_for_update()
    counter, _ = counters.get_or_create(scope=limit.scope, key=key)
    return counter


def check_counter(limit: RateLimit, counter: RateLimitCounter) -> None:
    """Raise TooManyAttemptsError if any window of `limit` is full."""
    now = timezone.now()
    # A window has room again when the oldest of its last `max_count` events leaves it.
    retry_times = [
        counter.event_times[-max_count] + window
        for window, max_count in limit.max_counts_by_window.items()
        if len(counter.event_times) >= max_count
    ]
    retry_at = max(retry_times, default=now)
    if retry_at > now:
        raise TooManyAttemptsError(math.ceil((retry_at - now).total_seconds()))


def increment_counter(limit: RateLimit, counter: RateLimitCounter) -> None:
    now = timezone.now()
    longest_window = max(limit.max_counts_by_window)
    recent_times = [time for time in counter.event_times if time > now - longest_window]
    counter.event_times = [*recent_times, now]
    counter.expires_at = now + longest_window
    counter.save()
