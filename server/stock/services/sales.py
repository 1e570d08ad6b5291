from uuid import UUID

from django.db import transaction
from django.template.loader import render_to_string

from accounts.mail import queue_mail
from accounts.models import Business
from accounts.revisions import lock_business, notify_business_changed
from accounts.selectors import list_owner_emails
from stock.errors import NotListedError, NotSoldError, PriceChangedError
from stock.models import Actor, Item, ItemStatus, Sale
from stock.pricing import format_price
from stock.records import ItemRecord, load_record
from stock.selectors import list_visible_items
from stock.services.actions import Action
from stock.services.persistence import save_record
from stock.services.statuses import append_status_event


@transaction.atomic
def record_sale(item_id: UUID, order_id: str, retail_price: int) -> Item:
    """Sell a visible item. Repeating a recorded `order_id` changes nothing."""
    try:
        business, record = _lock_item(item_id)
    except Item.DoesNotExist:
        raise NotListedError from None
    item = record.item
    if item.sales.filter(order_id=order_id).exists():
        return item
    if not list_visible_items().filter(id=item_id).exists():
        raise NotListedError
    if retail_price != item.retail_price:
        raise PriceChangedError

    action = Action(Actor.MARKETPLACE)
    item.sold_at = action.at
    sale = item.sales.create(order_id=order_id, retail_price=retail_price, sold_at=action.at)
    _change_status(business, record, ItemStatus.SOLD, action)
    _mail_owners(business, sale, subject=f"Sold: {item}", template_name="stock/sale_mail.txt")
    return item


@transaction.atomic
def record_return(item_id: UUID, order_id: str) -> Item:
    """Return an item sold under `order_id`. Repeating a recorded return changes nothing."""
    try:
        business, record = _lock_item(item_id)
        sale = record.item.sales.get(order_id=order_id)
    except (Item.DoesNotExist, Sale.DoesNotExist):
        raise NotSoldError from None
    item = record.item
    if sale.returned_at is not None:
        return item

    action = Action(Actor.MARKETPLACE)
    item.returned_at = sale.returned_at = action.at
    sale.save(update_fields=["returned_at"])
    _change_status(business, record, ItemStatus.RETURNED, action)
    _mail_owners(business, sale, subject=f"Returned: {item}", template_name="stock/return_mail.txt")
    return item


def _lock_item(item_id: UUID) -> tuple[Business, ItemRecord]:
    # An item never changes business, so that column alone is safe to read before the lock.
    business = lock_business(Item.objects.values_list("business_id", flat=True).get(id=item_id))
    return business, load_record(business.id, item_id)


def _change_status(
    business: Business, record: ItemRecord, to_status: ItemStatus, action: Action
) -> None:
    append_status_event(record, to_status, action).save()
    save_record(business, record, action.at)
    notify_business_changed(business.id)


def _mail_owners(business: Business, sale: Sale, subject: str, template_name: str) -> None:
    context = {
        "item": sale.item,
        "order_id": sale.order_id,
        "own_price": format_price(sale.item.own_price, business.currency),
        "retail_price": format_price(sale.retail_price, business.currency),
    }
    queue_mail(
        recipients=list_owner_emails(business.id),
        subject=subject,
        body=render_to_string(template_name, context),
    )
