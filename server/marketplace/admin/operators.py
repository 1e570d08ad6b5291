from typing import Any

from django.contrib import admin
from django.contrib.auth.admin import UserAdmin
from django.contrib.auth.models import Group, User
from django.http import HttpRequest

admin.site.unregister(User)


@admin.register(User)
class OperatorAdmin(UserAdmin[User]):
    list_display = [
        "username",
        "first_name",
        "last_name",
        "is_active",
        "is_superuser",
        "last_login",
    ]
    list_filter = ["is_active", "groups"]
    add_fieldsets = [
        (None, {"fields": ["username", "password1", "password2", "is_staff", "groups"]})
    ]

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {"is_staff": True, "groups": Group.objects.filter(name="Operations")}

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        # Deleting an operator would delete their log entries. Clear "Active" instead.
        return False
