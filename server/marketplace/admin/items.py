from functools import cached_property
from typing import Any, cast
from uuid import UUID

from django.contrib import admin
from django.core.paginator import Paginator
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.loader import render_to_string

from marketplace.admin import formatting
from marketplace.admin.base import ActionAdmin
from marketplace.admin.item_actions import EnterViewsForm, RecordReturnForm, RecordSaleForm
from marketplace.admin.item_search import search_items
from marketplace.admin.selectors import list_item_history
from stock.models import Item, ItemStatus
from stock.pricing import format_price

VISIBLE_WEEK_COUNT = 8
PRIVATE_FIELD_NAMES = ("notes", "document")


class CappedPaginator(Paginator[Item]):
    """Stops counting at `max_count`, since an exact count reads every matching row."""

    max_count = 10_000

    @cached_property
    def count(self) -> int:
        items = cast(QuerySet[Item], self.object_list)
        return items.order_by()[: self.max_count].count()


@admin.register(Item)
class ItemAdmin(ActionAdmin[Item]):
    list_title = "Items"
    list_display = [
        "format_cover",
        "format_name",
        "stock_reference",
        "format_business",
        "format_status",
        "format_own_price",
        "format_retail_price",
        "format_created_at",
    ]
    list_display_links = ["format_name"]
    list_filter = ["status", "category", "condition", "deleted"]
    ordering = ["-created_at", "-id"]
    paginator = CappedPaginator
    search_fields = ["brand"]  # Shows the search box; get_search_results does the search.
    search_help_text = "Search by brand, model, stock reference, business, order number or item ID."

    change_form_template = "back_office/item.html"
    fields = readonly_fields = (
        "format_status",
        "format_business",
        "format_own_price",
        "format_retail_price",
        "category",
        "condition",
        "materials",
        "format_details",
        "stock_reference",
        "format_created_at",
        "id",
    )
    action_forms = [RecordSaleForm, RecordReturnForm, EnterViewsForm]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Item]:
        return Item.objects.defer("document").prefetch_related("business", "photos")

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest) -> bool:
        # By default, a query parameter can filter on any column, which reveals its content.
        is_private = any(name in PRIVATE_FIELD_NAMES for name in lookup.split("__"))
        return not is_private and super().lookup_allowed(lookup, value, request)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Item], search_term: str
    ) -> tuple[QuerySet[Item], bool]:
        return search_items(queryset, search_term), False

    def get_business_id(self, instance: Item) -> UUID:
        return instance.business_id

    def get_record_context(self, instance: Item) -> dict[str, Any]:
        return {
            "history": list_item_history(instance),
            "sales": instance.sales.order_by("-id"),
            "weekly_views": instance.views.order_by("-week_start")[:VISIBLE_WEEK_COUNT],
        }

    @admin.display(description="Photo")
    def format_cover(self, item: Item) -> str:
        return render_to_string("back_office/thumbnail.html", {"photo": item.photos.first()})

    @admin.display(description="Item")
    def format_name(self, item: Item) -> str:
        return str(item)

    @admin.display(description="Business")
    def format_business(self, item: Item) -> str:
        return formatting.format_link(item.business)

    @admin.display(description="Status")
    def format_status(self, item: Item) -> str:
        if item.deleted:
            return formatting.format_chip("deleted", "Deleted")
        if item.status == ItemStatus.LISTED and not item.is_cover_uploaded:
            return formatting.format_chip("uploading", "Uploading")
        return formatting.format_status(item)

    @admin.display(description="Own price", ordering="own_price")
    def format_own_price(self, item: Item) -> str:
        return format_price(item.own_price, item.business.currency)

    @admin.display(description="Retail price", ordering="retail_price")
    def format_retail_price(self, item: Item) -> str:
        return format_price(item.retail_price, item.business.currency)

    @admin.display(description="Added", ordering="created_at")
    def format_created_at(self, item: Item) -> str:
        return formatting.format_time(item.created_at)

    @admin.display(description="Details")
    def format_details(self, item: Item) -> str:
        if car := getattr(item, "car_details", None):
            return f"{car}, {car.mileage_km:,} km, COE until {car.coe_expiry:%d %b %Y}"
        luxury = getattr(item, "luxury_details", None)
        return f"Comes with: {luxury}" if luxury and luxury.box_contents else "–"
