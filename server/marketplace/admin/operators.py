from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.auth.admin import GroupAdmin, UserAdmin
from django.contrib.auth.models import Group, User
from django.db import models
from django.http import HttpRequest

admin.site.unregister([Group, User])


class CheckboxAdmin(admin.ModelAdmin[Any]):
    """Uses checkboxes instead of Django's two-box picker, whose filter has invalid ARIA."""

    filter_horizontal = ()
    formfield_overrides = {models.ManyToManyField: {"widget": forms.CheckboxSelectMultiple}}


@admin.register(Group)
class OperatorGroupAdmin(CheckboxAdmin, GroupAdmin):
    pass


@admin.register(User)
class OperatorAdmin(CheckboxAdmin, UserAdmin[User]):
    list_display = [
        "username",
        "first_name",
        "last_name",
        "is_active",
        "is_superuser",
        "last_login",
    ]
    list_filter = ["is_active", "groups"]
    readonly_fields = ["last_login", "date_joined"]
    add_fieldsets = [
        (None, {"fields": ["username", "password1", "password2", "is_staff", "groups"]})
    ]

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {"is_staff": True, "groups": Group.objects.filter(name="Operations")}

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        # Deleting an operator would delete their log entries. Clear "Active" instead.
        return False
