"""Builds operations as a phone sends them, and stored items through the real services."""

from functools import cache
from io import BytesIO
from uuid import uuid4

from django.utils import timezone
from PIL import Image

from stock.models import Item
from stock.services.photos import store_photo
from stock.services.sales import record_return, record_sale
from sync.services import apply_operations

CAR_DETAILS = {"regMonth": "2021-08", "coeExpiry": "2031-08-14", "mileageKm": 41_000}
ORDER_ID = "order-1"


def generate_id():
    return str(uuid4())


def build_item_fields(**overrides):
    """The fields of a car with one photo, priced at 100,000.00."""
    return {
        "category": "car",
        "brand": "Mazda",
        "model": "3",
        "materials": [],
        "condition": "good",
        "ownPrice": 10_000_000,
        "carDetails": CAR_DETAILS,
        "photoIds": [generate_id()],
        **overrides,
    }


def build_operation(operation_type, item_id, **overrides):
    return {
        "clientId": generate_id(),
        "type": operation_type,
        "itemId": str(item_id),
        "updatedAt": timezone.now().isoformat(),
        **overrides,
    }


def build_create(item_id=None, **fields):
    return build_operation("createItem", item_id or uuid4(), fields=build_item_fields(**fields))


def build_update(item_id, **changes):
    """Each keyword is a field name with a (previous value, new value) pair."""
    return build_operation(
        "updateItem",
        item_id,
        previousFields={name: previous for name, (previous, _) in changes.items()},
        fields={name: new for name, (_, new) in changes.items()},
    )


def build_take_off(item_id):
    return build_operation("takeOffItem", item_id)


def build_relist(item_id, previous_event_id):
    return build_operation("relistItem", item_id, previousEventId=str(previous_event_id))


def build_delete(item_id):
    return build_operation("deleteItem", item_id)


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


@cache
def build_jpeg(size=(1600, 1600), mode="RGB", **options):
    return encode_image(Image.radial_gradient("L").resize(size).convert(mode), **options)


def apply_operation(member, operation):
    [result] = apply_operations(member, [operation])
    assert result["outcome"] == "applied", result


def create_item(member, state="listed", **fields):
    """Store an item in `state`.

    `state` is a status, "deleted", "uploading" (no uploaded photo) or "relisted" (sold under
    ORDER_ID, returned and listed again).
    """
    operation = build_create(**fields)
    apply_operation(member, operation)
    item = Item.objects.get(id=operation["itemId"])
    if state != "uploading":
        store_photo(member.business_id, operation["fields"]["photoIds"][0], build_jpeg())
    if state == "offShelf":
        apply_operation(member, build_take_off(item.id))
    if state == "deleted":
        apply_operation(member, build_delete(item.id))
    if state in ("sold", "returned", "relisted"):
        record_sale(item.id, ORDER_ID, item.retail_price)
    if state in ("returned", "relisted"):
        record_return(item.id, ORDER_ID)
    if state == "relisted":
        for _ in range(2):
            apply_operation(member, build_relist(item.id, item.status_events.last().uuid))
    item.refresh_from_db()
    return item


def create_items(member, item_count):
    """Store listed items without uploading their photos, and return their ids."""
    operations = [build_create() for _ in range(item_count)]
    apply_operations(member, operations)
    return [operation["itemId"] for operation in operations]
