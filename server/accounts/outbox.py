"""Delivers the outbox at least once: a row is deleted only after SMTP has accepted its mail."""

import logging
from datetime import timedelta
from email.encoders import encode_base64
from email.mime.base import MIMEBase

from django.core.mail import EmailMessage
from django.db import transaction
from django.utils import timezone

from accounts.models import OutboxMail

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY_SECONDS = 30
MAX_RETRY_DELAY_SECONDS = 60 * 60
MAX_ATTEMPT_COUNT = 100  # About four days.


@transaction.atomic
def send_next_due_mail() -> bool:
    """Attempt one due mail that no other worker holds. Return False if there is none."""
    due_mails = OutboxMail.objects.filter(next_attempt_at__lte=timezone.now())
    mail = due_mails.select_for_update(skip_locked=True).order_by("next_attempt_at", "id").first()
    if mail is None:
        return False
    try:
        build_message(mail).send()
    except Exception:
        # Whatever is wrong with this mail must not block the mail queued behind it.
        logger.exception("Could not send outbox mail id=%s", mail.id)
        record_failed_attempt(mail)
    else:
        mail.delete()
    return True


def build_message(mail: OutboxMail) -> EmailMessage:
    message = EmailMessage(subject=mail.subject, body=mail.body, to=[mail.recipient])
    if mail.attachment_filename:
        message.attach(build_attachment(mail))
    return message


def build_attachment(mail: OutboxMail) -> MIMEBase:
    """Encode as base64. Django would send a text type as 8-bit and rewrite its line breaks."""
    main_type, subtype = mail.attachment_media_type.split("/")
    attachment = MIMEBase(main_type, subtype, charset="utf-8")
    attachment.add_header("Content-Disposition", "attachment", filename=mail.attachment_filename)
    attachment.set_payload(bytes(mail.attachment_content))
    encode_base64(attachment)
    return attachment


def record_failed_attempt(mail: OutboxMail) -> None:
    delay_seconds = min(FIRST_RETRY_DELAY_SECONDS * 2**mail.attempt_count, MAX_RETRY_DELAY_SECONDS)
    mail.attempt_count += 1
    if mail.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("Discarded outbox mail id=%s after %s attempts", mail.id, mail.attempt_count)
        mail.delete()
        return
    mail.next_attempt_at = timezone.now() + timedelta(seconds=delay_seconds)
    mail.save(update_fields=["attempt_count", "next_attempt_at"])
