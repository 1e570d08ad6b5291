from typing import Any

from django.contrib.auth.models import User
from django.core.management.base import BaseCommand
from django.db import transaction

from accounts.models import Business, OutboxMail
from dev.demo.businesses import seed_business
from dev.demo.sources import Entry, read_accounts


class Command(BaseCommand):
    help = "Seed the demo if the database has no business, and print the test logins."

    def handle(self, *args: Any, **options: Any) -> None:
        accounts = read_accounts()
        if not Business.objects.exists():
            seed_accounts(accounts)
        self.stdout.write("Test logins for the app:")
        for business in accounts["businesses"]:
            self.stdout.write(f"  {business['owner']:<26}{business['description']}")
        self.stdout.write(
            "Back office: username {username}, password {password}".format(**accounts["operator"])
        )


@transaction.atomic
def seed_accounts(accounts: Entry) -> None:
    if not User.objects.filter(username=accounts["operator"]["username"]).exists():
        User.objects.create_superuser(**accounts["operator"])
    for entry in accounts["businesses"]:
        seed_business(entry)
    # Sign-in codes are printed to the console, so mail about the seeded history is dropped.
    OutboxMail.objects.all().delete()
