from typing import Any
from uuid import UUID

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html

from accounts.formatting import format_margin, format_sectors
from accounts.models import Business, BusinessStatus
from marketplace.admin import business_actions, formatting
from marketplace.admin.base import ActionAdmin
from marketplace.admin.selectors import list_businesses, list_duplicates


@admin.register(Business)
class BusinessAdmin(ActionAdmin[Business]):
    list_title = "Businesses"
    list_display = [
        "name",
        "format_status",
        "format_waiting_time",
        "format_registration_no",
        "format_sectors",
        "format_margin",
        "format_applied_at",
    ]
    list_filter = ["status"]
    search_fields = ["name", "registration_no", "members__email", "=id"]
    search_help_text = "Search by name, registration number or a member’s e-mail address."

    change_form_template = "back_office/business.html"
    fields = readonly_fields = (
        "format_status",
        "format_registration_no",
        "format_sectors",
        "format_margin",
        "currency",
        "format_applied_at",
        "format_activated_at",
        "format_items_link",
        "id",
    )
    action_forms = [
        business_actions.ApproveForm,
        business_actions.RejectForm,
        business_actions.ReactivateForm,
        business_actions.ChangeMarginForm,
        business_actions.AddMemberForm,
        business_actions.EditDetailsForm,
        business_actions.SuspendForm,
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Business]:
        return list_businesses()

    def get_ordering(self, request: HttpRequest) -> tuple[str, ...]:
        # Applications come first, because PostgreSQL sorts nulls last.
        return ("waiting_since", "name")

    def get_business_id(self, instance: Business) -> UUID:
        return instance.id

    def get_record_context(self, instance: Business) -> dict[str, Any]:
        return {
            "duplicates": list_duplicates(instance),
            "members": instance.members.order_by("role", "email"),
        }

    @admin.display(description="Status", ordering="status")
    def format_status(self, business: Business) -> str:
        return formatting.format_status(business)

    @admin.display(description="Waiting")
    def format_waiting_time(self, business: Business) -> str | None:
        if business.status != BusinessStatus.PENDING:
            return None
        return formatting.format_days_since(business.applied_at)

    @admin.display(description="Registration number", ordering="registration_no")
    def format_registration_no(self, business: Any) -> str:
        chip = formatting.format_chip("warning", "Duplicate") if business.has_duplicate else ""
        return format_html("{} {}", business.registration_no, chip)

    @admin.display(description="Sectors")
    def format_sectors(self, business: Business) -> str:
        return format_sectors(business.sectors)

    @admin.display(description="Margin", ordering="margin_pct")
    def format_margin(self, business: Business) -> str:
        return format_margin(business.margin_pct)

    @admin.display(description="Applied", ordering="applied_at")
    def format_applied_at(self, business: Business) -> str:
        return formatting.format_time(business.applied_at)

    @admin.display(description="First approved")
    def format_activated_at(self, business: Business) -> str:
        return formatting.format_time(business.activated_at) if business.activated_at else "Not yet"

    @admin.display(description="Stock")
    def format_items_link(self, business: Business) -> str:
        url = reverse("admin:stock_item_changelist", query={"business": str(business.id)})
        return format_html('<a href="{}">Show items ({})</a>', url, f"{business.items.count():,}")
