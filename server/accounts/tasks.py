from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from accounts.models import RateLimitCounter, SignInCode
from accounts.outbox import send_next_due_mail


@shared_task
def send_due_mail() -> None:
    while send_next_due_mail():
        pass


@shared_task
def delete_expired_records() -> None:
    """Delete expired sign-in codes, rate limit counters and back-office sessions."""
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    RateLimitCounter.objects.filter(expires_at__lte=now).delete()
    call_command("clearsessions")
