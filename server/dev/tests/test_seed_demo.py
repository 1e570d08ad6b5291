from datetime import timedelta
from io import StringIO

import pytest
from django.core.management import call_command
from django.db import transaction
from django.test import override_settings
from django.utils import timezone

from accounts.models import Business, BusinessStatus, OutboxMail
from dev.demo.sources import read_accounts, read_stock
from stock.models import CarDetails, Category, Item, ItemStatus, Photo

pytestmark = pytest.mark.django_db


def run_seed_demo():
    output = StringIO()
    call_command("seed_demo", stdout=output)
    return output.getvalue()


@pytest.fixture(scope="module", autouse=True)
def seeded_database(django_db_setup, django_db_blocker, tmp_path_factory):
    """Seeds once, in a transaction that is rolled back after the last test of this module."""
    with (
        django_db_blocker.unblock(),
        override_settings(MEDIA_ROOT=tmp_path_factory.mktemp("media")),
        transaction.atomic(),
    ):
        run_seed_demo()
        yield
        transaction.set_rollback(True)


@pytest.mark.parametrize(
    ("model", "field", "choices"),
    [
        (Business, "status", BusinessStatus),
        (Item, "status", ItemStatus),
        (Item, "category", Category),
    ],
)
def test_demo_covers_every_choice(model, field, choices):
    assert set(model.objects.values_list(field, flat=True)) == set(choices.values)


def test_every_photo_is_uploaded():
    assert not Photo.objects.filter(blob_key=None).exists()


def test_demo_has_aged_stock():
    cutoff = timezone.now() - timedelta(days=61)

    assert Item.objects.filter(status=ItemStatus.LISTED, created_at__lt=cutoff).exists()


def test_demo_has_a_coe_that_expires_soon():
    today = timezone.localdate()

    assert CarDetails.objects.filter(coe_expiry__range=(today, today + timedelta(days=90))).exists()


def test_seeding_leaves_no_mail_to_send():
    assert not OutboxMail.objects.exists()


def test_second_run_adds_no_item():
    run_seed_demo()

    assert Item.objects.count() == len(read_stock())


def test_second_run_prints_the_logins():
    assert "owner@harbour.example" in run_seed_demo()


def test_operator_login_opens_the_back_office(client):
    client.post("/admin/login/", read_accounts()["operator"])

    assert client.get("/admin/").status_code == 200
