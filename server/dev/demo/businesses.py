from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from decimal import Decimal

import time_machine
from django.utils import timezone

from accounts.models import Business, Member, MemberRole
from accounts.services.members import create_member
from dev.demo.items import seed_item
from dev.demo.sources import Entry, read_photo_as_jpeg, read_stock
from marketplace.services import update_business

# Spreads the items' events over the hours before the seed, so that their times of day differ.
TIME_BETWEEN_ITEMS = timedelta(minutes=7)


def seed_business(entry: Entry) -> None:
    applied_at = timezone.now() - timedelta(days=entry["applied_days_ago"])
    with time_machine.travel(applied_at) as clock:
        business = Business.objects.create(
            name=entry["name"], registration_no=entry["registration_no"], sectors=entry["sectors"]
        )
        members = [create_member(business, entry["owner"], MemberRole.OWNER, timezone.now())]
        margin_pct = Decimal(entry["margin_pct"]) if "margin_pct" in entry else None
        for status in entry["statuses"]:
            clock.shift(timedelta(days=2))
            update_business(business.id, status=status, margin_pct=margin_pct)
        for email in entry.get("staff", []):
            members.append(create_member(business, email, MemberRole.STAFF, timezone.now()))
    if entry.get("has_stock"):
        _seed_stock(members)


def _seed_stock(members: list[Member]) -> None:
    now = timezone.now()
    entries = read_stock()
    # Pillow releases the GIL, so photos are converted while this thread writes to the database.
    with ThreadPoolExecutor() as executor:
        for index, jpegs in enumerate(executor.map(_read_jpegs, entries)):
            member = members[index % len(members)]
            seed_item(member, entries[index], jpegs, now - (index + 1) * TIME_BETWEEN_ITEMS)


def _read_jpegs(entry: Entry) -> list[bytes]:
    return [read_photo_as_jpeg(entry["category"], photo_name) for photo_name in entry["photos"]]
