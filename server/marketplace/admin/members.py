from typing import Any
from uuid import UUID

from django import forms
from django.contrib import admin

from accounts.models import Business, Member, MemberRole
from accounts.services.members import change_member_role, remove_member
from accounts.tokens import revoke_tokens
from marketplace.admin.base import ActionAdmin, ActionForm
from marketplace.admin.formatting import format_link, format_time


class MemberActionForm(ActionForm[Member]):
    def get_summary(self) -> dict[str, object]:
        return {"Member": self.instance.email, "Business": self.instance.business}

    def get_log_target(self) -> Business:
        # The history of a business outlives its members.
        return self.instance.business


class ChangeRoleForm(MemberActionForm):
    slug = "change-role"
    label = "Change role"
    explanation = "Owners add and remove members, and get an e-mail for each sale and return."

    role = forms.ChoiceField(choices=MemberRole, widget=forms.RadioSelect)

    def get_initial(self) -> dict[str, Any]:
        return {"role": self.instance.role}

    def apply_action(self) -> str:
        role = self.cleaned_data["role"]
        change_member_role(self.instance.business_id, self.instance.id, role)
        return f"Changed the role of {self.instance} to {role}."


class SignOutForm(MemberActionForm):
    slug = "sign-out"
    label = "Sign out all phones"
    explanation = "Use this when a phone is lost. The member can sign in again with a new code."

    def apply_action(self) -> str:
        revoke_tokens(self.instance.tokens.all())
        return f"Signed {self.instance} out of all phones."


class RemoveMemberForm(MemberActionForm):
    slug = "remove"
    label = "Remove member"
    explanation = (
        "The member loses access at once, and changes that their phone has not sent yet will not "
        "arrive. The items that they added stay."
    )

    def apply_action(self) -> str:
        remove_member(self.instance.business_id, self.instance.id)
        return f"Removed {self.instance}."


@admin.register(Member)
class MemberAdmin(ActionAdmin[Member]):
    list_title = "Members"
    list_display = ["email", "format_business", "role", "format_joined_at"]
    list_filter = ["role"]
    list_select_related = ["business"]
    ordering = ["email"]
    search_fields = ["email", "business__name"]
    search_help_text = "Search by e-mail address or business. Add a member on the business’s page."

    change_form_template = "back_office/member.html"
    fields = readonly_fields = ("format_business", "role", "format_joined_at", "count_phones")
    action_forms = [ChangeRoleForm, SignOutForm, RemoveMemberForm]

    def get_business_id(self, instance: Member) -> UUID:
        return instance.business_id

    @admin.display(description="Business", ordering="business__name")
    def format_business(self, member: Member) -> str:
        return format_link(member.business)

    @admin.display(description="Joined", ordering="joined_at")
    def format_joined_at(self, member: Member) -> str:
        return format_time(member.joined_at) if member.joined_at else "Invited"

    @admin.display(description="Phones signed in")
    def count_phones(self, member: Member) -> int:
        return member.tokens.count()
