from datetime import date, timedelta

from django.utils import timezone


def get_week_start(weeks_ago: int) -> date:
    """Return the Monday of a week, counted back from the current one in TIME_ZONE."""
    today = timezone.localdate()
    return today - timedelta(weeks=weeks_ago, days=today.weekday())
