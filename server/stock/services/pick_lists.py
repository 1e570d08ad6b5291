from django.db import transaction

from accounts.revisions import notify_all_businesses_changed
from stock.models import PickList, PickListVersion


@transaction.atomic
def save_pick_list(category: str, field: str, brand: str, values: list[str]) -> PickList:
    """Create the list or replace its values. `brand` is empty except on a model list."""
    _increment_version()
    pick_list, _ = PickList.objects.update_or_create(
        category=category, field=field, brand=brand, defaults={"values": values}
    )
    return pick_list


@transaction.atomic
def delete_pick_list(pick_list: PickList) -> None:
    _increment_version()
    pick_list.delete()


def _increment_version() -> None:
    version, _ = PickListVersion.objects.select_for_update().get_or_create()
    version.number += 1
    version.save()
    notify_all_businesses_changed()
