from datetime import date
from typing import Any

from django import forms
from django.utils import dateformat

from accounts.normalization import normalize_identifier
from marketplace.admin.base import ActionForm
from marketplace.admin.fields import CountField, NormalizedTextField
from stock.limits import MAX_ORDER_ID_LENGTH, MAX_VIEW_COUNT
from stock.models import Item, ItemStatus
from stock.pricing import format_price
from stock.selectors import list_visible_items
from stock.services.item_views import ViewCount, store_item_views
from stock.services.sales import record_return, record_sale
from stock.weeks import get_week_start

WEEK_LABELS = ["This week", "Last week", "Two weeks ago"]


class ItemActionForm(ActionForm[Item]):
    def get_summary(self) -> dict[str, object]:
        return {
            "Item": self.instance,
            "Stock reference": self.instance.stock_reference or "–",
            "Business": self.instance.business,
            "Retail price": self.format_retail_price(),
        }

    def format_retail_price(self) -> str:
        return format_price(self.instance.retail_price, self.instance.business.currency)


class RecordSaleForm(ItemActionForm):
    slug = "record-sale"
    label = "Record sale"
    is_primary = True
    explanation = (
        "Record the sale before you confirm the order to the shopper. The item leaves the "
        "marketplace at once, and the dealer is told in the app and by e-mail."
    )

    order_id = NormalizedTextField(
        normalize_identifier, label="Order number", max_length=MAX_ORDER_ID_LENGTH
    )
    # The price on the page when it was opened, so that a later change refuses the sale.
    retail_price = forms.IntegerField(widget=forms.HiddenInput)

    @staticmethod
    def is_available(instance: Item) -> bool:
        return list_visible_items().filter(id=instance.id).exists()

    def get_initial(self) -> dict[str, Any]:
        return {"retail_price": self.instance.retail_price}

    def clean_order_id(self) -> str:
        order_id: str = self.cleaned_data["order_id"]
        # record_sale would treat it as a retry, and succeed without selling the item.
        if self.instance.sales.filter(order_id=order_id).exists():
            raise forms.ValidationError("This order was already returned. Enter the new order.")
        return order_id

    def apply_action(self) -> str:
        record_sale(self.instance.id, **self.cleaned_data)
        order_id = self.cleaned_data["order_id"]
        return f"Recorded the sale of order {order_id} at {self.format_retail_price()}."


class RecordReturnForm(ItemActionForm):
    slug = "record-return"
    label = "Record return"
    is_primary = True
    explanation = (
        "The dealer is told in the app and by e-mail. The item stays off the marketplace until "
        "they have checked and relisted it."
    )

    # The order on the page when it was opened, so that a later sale is not returned by mistake.
    order_id = forms.CharField(widget=forms.HiddenInput)

    @staticmethod
    def is_available(instance: Item) -> bool:
        return instance.status == ItemStatus.SOLD

    def get_initial(self) -> dict[str, Any]:
        return {"order_id": self.instance.sales.get(returned_at=None).order_id}

    def get_summary(self) -> dict[str, object]:
        return {**super().get_summary(), "Order number": self.initial["order_id"]}

    def clean(self) -> None:
        if self.has_changed():
            raise forms.ValidationError(
                "The item has since been sold under another order. Go back to it and start again."
            )

    def apply_action(self) -> str:
        record_return(self.instance.id, self.cleaned_data["order_id"])
        return f"Recorded the return of order {self.cleaned_data['order_id']}."


def list_week_choices() -> list[tuple[str, str]]:
    choices = []
    for weeks_ago, label in enumerate(WEEK_LABELS):
        monday = get_week_start(weeks_ago)
        choices.append((monday.isoformat(), f"{label}, from {dateformat.format(monday, 'l j M')}"))
    return choices


class EnterViewsForm(ItemActionForm):
    slug = "enter-views"
    label = "Enter views"
    explanation = "Enter the total for the week so far. It replaces any earlier figure."

    week_start = forms.TypedChoiceField(
        label="Week", choices=list_week_choices, coerce=date.fromisoformat
    )
    total = CountField(label="Views", min_value=0, max_value=MAX_VIEW_COUNT)

    @staticmethod
    def is_available(instance: Item) -> bool:
        return not instance.deleted

    def apply_action(self) -> str:
        view_count = ViewCount(self.instance.id, **self.cleaned_data)
        store_item_views([view_count])
        week = dateformat.format(view_count.week_start, "j M Y")
        return f"Set the views for the week of {week} to {view_count.total:,}."
