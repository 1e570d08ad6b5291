from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.utils.html import format_html

from marketplace.admin.base import ReadOnlyAdmin
from marketplace.admin.formatting import format_time


@admin.register(LogEntry)
class ActivityAdmin(ReadOnlyAdmin[LogEntry]):
    list_title = "Activity log"
    list_display = ["format_action_time", "get_operator", "format_record", "format_change"]
    list_display_links = None
    list_filter = ["action_time", "user"]
    list_select_related = ["user", "content_type"]
    ordering = ["-id"]
    search_fields = ["object_repr", "change_message", "user__username"]
    search_help_text = "Search by record, change or operator."

    @admin.display(description="When")
    def format_action_time(self, entry: LogEntry) -> str:
        return format_time(entry.action_time)

    @admin.display(description="Operator")
    def get_operator(self, entry: LogEntry) -> str:
        return str(entry.user)

    @admin.display(description="Record")
    def format_record(self, entry: LogEntry) -> str:
        if entry.is_deletion():
            return entry.object_repr
        return format_html('<a href="{}">{}</a>', entry.get_admin_url(), entry.object_repr)

    @admin.display(description="Change")
    def format_change(self, entry: LogEntry) -> str:
        return "Deleted." if entry.is_deletion() else entry.get_change_message()
