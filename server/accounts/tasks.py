from axes.models import AccessAttempt
from celery import shared_task
from django.conf import settings
from django.core.management import call_command
from django.utils import timezone

from accounts.models import RateLimitCounter, SignInCode
from accounts.outbox import send_next_due_mail

DELETE_BATCH_SIZE = 1000


@shared_task
def send_due_mail() -> None:
    while send_next_due_mail():
        pass


@shared_task
def delete_expired_records() -> None:
    """Delete expired sign-in codes, rate limit counters, and back-office sessions and attempts."""
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    RateLimitCounter.objects.filter(expires_at__lte=now).delete()
    call_command("clearsessions")
    _delete_expired_access_attempts()


def _delete_expired_access_attempts() -> None:
    # django-axes deletes these at each sign-in with one parameter a row, which fails past 65,535.
    expired_ids = AccessAttempt.objects.filter(
        attempt_time__lt=timezone.now() - settings.AXES_COOLOFF_TIME
    ).values_list("id", flat=True)
    while batch_ids := list(expired_ids[:DELETE_BATCH_SIZE]):
        AccessAttempt.objects.filter(id__in=batch_ids).delete()
