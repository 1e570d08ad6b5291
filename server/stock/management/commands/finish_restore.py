from typing import Any

from django.core.management.base import BaseCommand

from stock.services.restore import finish_restore


class Command(BaseCommand):
    help = (
        "Run after restoring a backup and before starting the server. Takes every unsold item "
        "off the shelf, revokes every token and mails the owners."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        item_count = finish_restore()
        self.stdout.write(f"Items off the shelf: {item_count}. All tokens are revoked.")
