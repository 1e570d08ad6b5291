from typing import Any

from django import template
from django.urls import reverse

from accounts.formatting import format_sectors
from marketplace.admin import formatting, selectors
from stock.pricing import format_price

# Maps each model's name to its label in the navigation bar, in display order.
SECTION_LABELS = {
    "Business": "Businesses",
    "Member": "Members",
    "Item": "Items",
    "PickList": "Pick lists",
    "LogEntry": "Activity log",
    "User": "Operators",
    "Group": "Groups",
    "AccessAttempt": "Failed sign-ins",
}

register = template.Library()
register.filter(format_price)
register.filter(format_sectors)
register.filter(formatting.format_days_since)
register.filter(formatting.format_link)
register.filter(formatting.format_time)
register.simple_tag(selectors.get_overview_counts)
register.simple_tag(selectors.list_applications)


@register.simple_tag(takes_context=True)
def list_sections(context: template.RequestContext) -> list[dict[str, Any]]:
    """Return the navigation links that the operator has permission to open."""
    path = context.request.path
    overview_url = reverse("admin:index")
    urls_by_model_name = {
        model["object_name"]: model["admin_url"]
        for app in context["available_apps"]
        for model in app["models"]
    }
    sections = [{"label": "Overview", "url": overview_url, "is_current": path == overview_url}]
    for model_name, label in SECTION_LABELS.items():
        if url := urls_by_model_name.get(model_name):
            sections.append({"label": label, "url": url, "is_current": path.startswith(url)})
    return sections
