"""Queues notification mail in the transaction of the change that it reports."""

from collections.abc import Iterable
from typing import NamedTuple

from django.db import transaction

from accounts.models import OutboxMail
from accounts.normalization import collapse_whitespace
from accounts.tasks import send_due_mail
from config.jobs import enqueue_task


class Attachment(NamedTuple):
    filename: str
    content: bytes
    media_type: str


NO_ATTACHMENT = Attachment(filename="", content=b"", media_type="")


def queue_mail(
    *, recipients: Iterable[str], subject: str, body: str, attachment: Attachment = NO_ATTACHMENT
) -> None:
    """Write one plain-text mail per recipient to the outbox, to be sent after commit."""
    OutboxMail.objects.bulk_create(
        OutboxMail(
            recipient=recipient,
            # A subject can quote user text, and a header must not contain a line break.
            subject=collapse_whitespace(subject),
            body=body,
            attachment_filename=attachment.filename,
            attachment_content=attachment.content,
            attachment_media_type=attachment.media_type,
        )
        for recipient in recipients
    )
    # Beat also schedules send_due_mail, which covers retries and a Redis outage.
    transaction.on_commit(lambda: enqueue_task(send_due_mail), robust=True)
