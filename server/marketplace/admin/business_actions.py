from typing import Any

from django import forms
from django.http import QueryDict

from accounts import normalization
from accounts.formatting import format_margin, format_sectors
from accounts.models import (
    MAX_BUSINESS_NAME_LENGTH,
    MAX_EMAIL_LENGTH,
    MAX_REGISTRATION_NO_LENGTH,
    Business,
    BusinessStatus,
    MemberRole,
    Sector,
)
from accounts.services.members import add_member
from accounts.validators import validate_plain_email
from marketplace.admin.base import ActionForm
from marketplace.admin.fields import MarginField, NormalizedTextField
from marketplace.admin.formatting import format_status
from marketplace.admin.selectors import list_duplicates
from marketplace.admin.services import update_business_details
from marketplace.services import update_business
from stock.models import ItemStatus

CURRENCIES = ["SGD", "AUD", "CNY", "EUR", "GBP", "HKD", "JPY", "KRW", "MYR", "THB", "USD"]


class BusinessActionForm(ActionForm[Business]):
    def get_initial(self) -> dict[str, Any]:
        return forms.model_to_dict(self.instance)

    def get_summary(self) -> dict[str, object]:
        summary: dict[str, object] = {
            "Business": self.instance.name,
            "Status": format_status(self.instance),
            "Registration number": self.instance.registration_no,
        }
        if duplicates := list_duplicates(self.instance):
            summary["Same number as"] = ", ".join(
                f"{duplicate} ({duplicate.status})" for duplicate in duplicates
            )
        return summary


class ApproveForm(BusinessActionForm):
    slug = "approve"
    label = "Approve"
    is_primary = True
    explanation = (
        "Approve once you have checked the business registration and the goods. "
        "The dealer is told by e-mail and can list items straight away."
    )
    log_verb = "Approved"

    margin_pct = MarginField()

    @staticmethod
    def is_available(instance: Business) -> bool:
        return instance.status in (BusinessStatus.PENDING, BusinessStatus.REJECTED)

    def apply_action(self) -> str:
        margin_pct = self.cleaned_data["margin_pct"]
        update_business(self.instance.id, status=BusinessStatus.ACTIVE, margin_pct=margin_pct)
        return f"{self.log_verb} with a margin of {format_margin(margin_pct)}."


class ReactivateForm(ApproveForm):
    slug = "reactivate"
    label = "Reactivate"
    explanation = (
        "The dealer is told by e-mail and can use the app again. Their items stay off the shelf "
        "until they relist them, since some may have been sold elsewhere."
    )
    log_verb = "Reactivated"

    @staticmethod
    def is_available(instance: Business) -> bool:
        return instance.status == BusinessStatus.SUSPENDED


class RejectForm(BusinessActionForm):
    slug = "reject"
    label = "Reject"
    explanation = (
        "The applicant is told by e-mail and cannot use the app. You can still approve them later."
    )
    new_status = BusinessStatus.REJECTED

    reason = forms.CharField(
        label="Reason (optional)",
        help_text="Kept in the activity log. The dealer does not see it.",
        max_length=500,
        required=False,
    )

    @staticmethod
    def is_available(instance: Business) -> bool:
        return instance.status == BusinessStatus.PENDING

    def apply_action(self) -> str:
        update_business(self.instance.id, status=self.new_status)
        reason = self.cleaned_data["reason"]
        return f"{self.new_status.label}: {reason}" if reason else f"{self.new_status.label}."


class SuspendForm(RejectForm):
    slug = "suspend"
    label = "Suspend"
    explanation = (
        "All of this dealer’s items leave the marketplace at once, and the team can no longer "
        "use the app. The owners are told by e-mail. After a reactivation they must relist their "
        "items themselves."
    )
    new_status = BusinessStatus.SUSPENDED

    @staticmethod
    def is_available(instance: Business) -> bool:
        return instance.is_active

    def get_summary(self) -> dict[str, object]:
        listed_count = self.instance.items.filter(status=ItemStatus.LISTED).count()
        return {**super().get_summary(), "Listed items": f"{listed_count:,}"}


class ChangeMarginForm(BusinessActionForm):
    slug = "change-margin"
    label = "Change margin"
    explanation = (
        "The new margin applies to items added from now on. An existing item keeps its retail "
        "price until the dealer changes its own price."
    )

    margin_pct = MarginField()

    @staticmethod
    def is_available(instance: Business) -> bool:
        return instance.is_active

    def apply_action(self) -> str:
        business = update_business(self.instance.id, margin_pct=self.cleaned_data["margin_pct"])
        previous_margin = format_margin(self.instance.margin_pct)
        return f"Changed the margin from {previous_margin} to {format_margin(business.margin_pct)}."


class AddMemberForm(BusinessActionForm):
    slug = "add-member"
    label = "Add member"
    explanation = (
        "The new member is invited by e-mail, and can see and change all of this dealer’s stock. "
        "Owners can also add and remove members."
    )

    email = NormalizedTextField(
        normalization.normalize_email,
        label="E-mail address",
        max_length=MAX_EMAIL_LENGTH,
        validators=[validate_plain_email],
    )
    role = forms.ChoiceField(choices=MemberRole, initial=MemberRole.STAFF, widget=forms.RadioSelect)

    def apply_action(self) -> str:
        member = add_member(self.instance.id, **self.cleaned_data)
        return f"Added {member} as {member.role}."


class EditDetailsForm(BusinessActionForm):
    slug = "edit-details"
    label = "Edit details"
    explanation = "Shoppers see the business name on each of its listings."

    name = NormalizedTextField(
        normalization.collapse_whitespace, max_length=MAX_BUSINESS_NAME_LENGTH
    )
    registration_no = NormalizedTextField(
        normalization.normalize_registration_no,
        label="Registration number",
        max_length=MAX_REGISTRATION_NO_LENGTH,
    )
    sectors = forms.MultipleChoiceField(choices=Sector, widget=forms.CheckboxSelectMultiple)
    currency = forms.ChoiceField(
        choices={currency: currency for currency in CURRENCIES},
        help_text="It cannot change once the business has an item.",
    )

    def __init__(self, instance: Business, data: QueryDict | None) -> None:
        super().__init__(instance, data)
        self.fields["currency"].disabled = instance.items.exists()

    def apply_action(self) -> str:
        previous_details = self.describe_details()
        update_business_details(self.instance.id, **self.cleaned_data)
        self.instance.refresh_from_db()
        return f"Changed the details from “{previous_details}” to “{self.describe_details()}”."

    def describe_details(self) -> str:
        business = self.instance
        sectors = format_sectors(business.sectors)
        return " · ".join([business.name, business.registration_no, sectors, business.currency])
