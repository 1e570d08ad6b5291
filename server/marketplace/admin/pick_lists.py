from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest
from django.utils.text import Truncator

from accounts.normalization import collapse_whitespace
from marketplace.admin.base import BackOfficeAdmin
from marketplace.admin.fields import LinesField
from stock.models import PickList, PickListField
from stock.services.pick_lists import delete_pick_list, save_pick_list

PREVIEW_LENGTH = 90


class PickListForm(forms.ModelForm[PickList]):
    values = LinesField(help_text="One value a line, in the order that dealers should see them.")
    # The values when the page was opened, so that saving cannot undo a colleague's edit.
    loaded_values = LinesField(widget=forms.HiddenInput, required=False)

    class Meta:
        model = PickList
        fields = ["category", "field", "brand", "values"]
        labels = {"field": "List of"}
        help_texts = {"brand": "Only for a list of models."}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.initial["loaded_values"] = self.instance.values or []

    def clean_brand(self) -> str:
        """Return the brand list's spelling, by which the app finds a brand's models."""
        typed_brand = collapse_whitespace(self.cleaned_data["brand"])
        if not typed_brand:
            return ""
        brand_list = PickList.objects.filter(
            category=self.cleaned_data.get("category", ""), field=PickListField.BRAND
        ).first()
        for brand in brand_list.values if brand_list else []:
            if brand.casefold() == typed_brand.casefold():
                return str(brand)
        raise forms.ValidationError("Add this brand to the category’s list of brands first.")

    def clean(self) -> None:
        super().clean()
        if "loaded_values" in self.changed_data:
            raise forms.ValidationError(
                "A colleague has changed this list since you opened it. Copy your changes, "
                "open the list again and repeat them."
            )

    def describe_changes(self) -> str:
        previous_values, values = self.initial["loaded_values"], self.cleaned_data["values"]
        changes = {
            "Added": [value for value in values if value not in previous_values],
            "Removed": [value for value in previous_values if value not in values],
        }
        sentences = [f"{verb} {', '.join(names)}." for verb, names in changes.items() if names]
        return " ".join(sentences) or "Saved with the same values."


@admin.register(PickList)
class PickListAdmin(BackOfficeAdmin[PickList]):
    list_title = "Pick lists"
    list_display = ["__str__", "count_values", "format_preview"]
    list_filter = ["category", "field"]
    search_fields = ["brand", "values"]
    search_help_text = "Search by brand, model or material."
    form = PickListForm

    def get_fields(self, request: HttpRequest, obj: PickList | None = None) -> list[Any]:
        if obj is None:
            return ["category", "field", "brand", "values"]
        return ["values", "loaded_values"] if self.has_change_permission(request) else ["values"]

    def save_model(self, request: HttpRequest, obj: PickList, form: Any, change: bool) -> None:
        obj.pk = save_pick_list(obj.category, obj.field, obj.brand, obj.values).pk

    def delete_model(self, request: HttpRequest, obj: PickList) -> None:
        delete_pick_list(obj)

    def construct_change_message(
        self, request: HttpRequest, form: Any, *args: Any, **kwargs: Any
    ) -> Any:
        return form.describe_changes()

    @admin.display(description="Values")
    def count_values(self, pick_list: PickList) -> int:
        return len(pick_list.values)

    @admin.display(description="Starts with")
    def format_preview(self, pick_list: PickList) -> str:
        return Truncator(", ".join(pick_list.values)).chars(PREVIEW_LENGTH)
