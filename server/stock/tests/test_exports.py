from datetime import timedelta
from io import BytesIO
from unittest.mock import patch
from zipfile import ZipFile

import pytest
from kombu.exceptions import OperationalError

from accounts.models import OutboxMail
from accounts.tests.factories import MemberFactory
from accounts.tests.helpers import create_member_client
from stock.exports.stock_book import build_stock_book
from stock.exports.tasks import mail_stock_book
from stock.tests.factories import create_item, generate_id


@pytest.fixture
def rate_limited_client(member_client, time_machine):
    time_machine.move_to("2026-03-02T04:00:00Z", tick=False)
    for _ in range(10):
        assert member_client.post("/exports").status_code == 202
    return member_client


def test_export_mails_the_stock_book_to_the_caller(
    member, member_client, mailoutbox, django_capture_on_commit_callbacks
):
    create_item(member, brand="周大福")

    with django_capture_on_commit_callbacks(execute=True):
        response = member_client.post("/exports")

    [mail] = mailoutbox
    _, attachment = mail.message().get_payload()
    assert response.status_code == 202
    assert mail.to == [member.email]
    assert attachment.get_content_type() == "text/csv"
    assert attachment.get_payload(decode=True) == build_stock_book(member.business)


def test_attachment_is_named_after_the_singapore_date(member_client, time_machine):
    time_machine.move_to("2026-03-01T16:30:00Z")

    member_client.post("/exports")

    assert OutboxMail.objects.get().attachment_filename == "stock-book-2026-03-02.csv"


def test_oversized_stock_book_is_zipped(business, member_client, monkeypatch):
    monkeypatch.setattr("stock.exports.tasks.MAX_UNCOMPRESSED_BYTES", 1)

    member_client.post("/exports")

    archive = ZipFile(BytesIO(OutboxMail.objects.get().attachment_content))
    assert [archive.read(name) for name in archive.namelist()] == [build_stock_book(business)]


def test_export_reaches_the_outbox_while_the_broker_is_down(member, member_client):
    with patch.object(mail_stock_book, "apply_async", side_effect=OperationalError):
        response = member_client.post("/exports")

    assert response.status_code == 202
    assert OutboxMail.objects.get().recipient == member.email


def test_job_of_a_removed_member_mails_nothing(db):
    mail_stock_book(generate_id())

    assert not OutboxMail.objects.exists()


def test_eleventh_export_in_an_hour_gets_429(rate_limited_client):
    response = rate_limited_client.post("/exports")

    assert response.status_code == 429
    assert response["Retry-After"] == "3600"


def test_rate_limit_ends_after_an_hour(rate_limited_client, time_machine):
    time_machine.shift(timedelta(hours=1))

    assert rate_limited_client.post("/exports").status_code == 202


@pytest.mark.usefixtures("rate_limited_client")
def test_rate_limit_does_not_apply_to_a_colleague(business):
    colleague_client = create_member_client(MemberFactory(business=business, role="staff"))

    assert colleague_client.post("/exports").status_code == 202
