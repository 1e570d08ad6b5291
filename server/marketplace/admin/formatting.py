from datetime import datetime

from django.contrib.admin.templatetags.admin_urls import admin_urlname
from django.db.models import Model
from django.template.defaultfilters import pluralize
from django.urls import reverse
from django.utils import dateformat, timezone
from django.utils.html import format_html
from django.utils.safestring import SafeString

from accounts.models import Business
from stock.models import Item


def get_admin_url(instance: Model) -> str:
    return reverse(admin_urlname(instance._meta, SafeString("change")), args=[instance.pk])


def format_link(instance: Model) -> str:
    return format_html('<a href="{}">{}</a>', get_admin_url(instance), instance)


def format_chip(variant: str, label: str) -> str:
    return format_html('<span class="chip chip-{}">{}</span>', variant, label)


def format_status(instance: Business | Item) -> str:
    return format_chip(instance.status, instance.get_status_display())


def format_time(moment: datetime) -> str:
    return dateformat.format(timezone.localtime(moment), "j M Y, H:i")


def format_days_since(moment: datetime) -> str:
    day_count = (timezone.now() - moment).days
    return f"{day_count} day{pluralize(day_count)}"
