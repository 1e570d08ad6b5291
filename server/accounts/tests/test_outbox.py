from datetime import timedelta
from email import message_from_bytes, policy
from unittest.mock import Mock

import pytest
from django.db import transaction
from django.utils import timezone
from kombu.exceptions import OperationalError

from accounts.mail import Attachment, queue_mail
from accounts.models import OutboxMail
from accounts.outbox import MAX_ATTEMPT_COUNT
from accounts.tasks import send_due_mail
from accounts.tests.factories import OutboxMailFactory
from accounts.tests.helpers import run_concurrently

pytestmark = pytest.mark.django_db

MAIL_FIELDS = {"recipients": ["owner@dealer.example"], "subject": "Sold", "body": "An item sold."}


@pytest.fixture
def commit_mail(django_capture_on_commit_callbacks):
    def commit_mail(**fields):
        with django_capture_on_commit_callbacks(execute=True):
            queue_mail(**{**MAIL_FIELDS, **fields})

    return commit_mail


def test_each_recipient_gets_a_separate_mail(commit_mail, mailoutbox):
    commit_mail(recipients=["a@dealer.example", "b@dealer.example"])

    assert [mail.to for mail in mailoutbox] == [["a@dealer.example"], ["b@dealer.example"]]


def test_sent_mail_leaves_the_outbox(commit_mail):
    commit_mail()

    assert not OutboxMail.objects.exists()


def test_mail_of_a_rolled_back_change_is_not_sent(mailoutbox):
    with transaction.atomic():
        queue_mail(**MAIL_FIELDS)
        transaction.set_rollback(True)

    send_due_mail()

    assert mailoutbox == []


def test_line_break_in_the_subject_adds_no_header(commit_mail, mailoutbox):
    commit_mail(subject="Sold: Kelly\r\nBcc: other@dealer.example")

    assert mailoutbox[0].subject == "Sold: Kelly Bcc: other@dealer.example"


def test_attachment_bytes_survive_smtp_encoding(commit_mail, mailoutbox):
    content = '\ufeff品牌,"line 1\nline 2"\r\n'.encode()

    commit_mail(attachment=Attachment("stock.csv", content, "text/csv"))

    wire_bytes = mailoutbox[0].message().as_bytes(linesep="\r\n")
    [attachment] = message_from_bytes(wire_bytes, policy=policy.default).iter_attachments()
    assert attachment.get_payload(decode=True) == content
    assert (attachment.get_filename(), attachment.get_content_type()) == ("stock.csv", "text/csv")


def test_mail_queued_during_a_broker_outage_is_sent_later(commit_mail, mailoutbox, monkeypatch):
    monkeypatch.setattr(send_due_mail, "apply_async", Mock(side_effect=OperationalError))
    commit_mail()

    send_due_mail()

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(29, 0), (30, 1)])
def test_failed_mail_is_retried_after_thirty_seconds(
    commit_mail, smtp_outage, clock, mailoutbox, elapsed_seconds, expected_count
):
    with smtp_outage:
        commit_mail()
    clock.shift(timedelta(seconds=elapsed_seconds))

    send_due_mail()

    assert len(mailoutbox) == expected_count


@pytest.mark.parametrize(("attempt_count", "expected_seconds"), [(1, 60), (2, 120), (20, 3600)])
def test_retry_delay_doubles_up_to_an_hour(smtp_outage, clock, attempt_count, expected_seconds):
    OutboxMailFactory(attempt_count=attempt_count)

    with smtp_outage:
        send_due_mail()

    delay = OutboxMail.objects.get().next_attempt_at - timezone.now()
    assert delay == timedelta(seconds=expected_seconds)


def test_mail_is_discarded_after_the_last_attempt(smtp_outage):
    OutboxMailFactory(attempt_count=MAX_ATTEMPT_COUNT - 1)

    with smtp_outage:
        send_due_mail()

    assert not OutboxMail.objects.exists()


def test_unsendable_mail_does_not_block_later_mail(mailoutbox):
    OutboxMailFactory(recipient="line\nbreak")
    later_mail = OutboxMailFactory()

    send_due_mail()

    assert [mail.to for mail in mailoutbox] == [[later_mail.recipient]]


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_each_mail_once(mailoutbox):
    recipients = [mail.recipient for mail in OutboxMailFactory.create_batch(20)]

    run_concurrently(*[send_due_mail] * 4)

    assert sorted(mail.to[0] for mail in mailoutbox) == sorted(recipients)
