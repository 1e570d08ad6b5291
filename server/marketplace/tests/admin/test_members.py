import pytest
from django.contrib.admin.models import LogEntry

from accounts.tests.factories import MemberFactory
from marketplace.tests.admin.helpers import get_form_errors, reload_record, submit_action


def test_added_member_has_a_normalized_email(admin_client, business):
    submit_action(admin_client, business, "add-member", email=" Sales@Dealer.example", role="staff")

    assert business.members.get().email == "sales@dealer.example"


@pytest.mark.parametrize("email", ["sales", '"sales"@dealer.example', "sales@车行.example"])
def test_address_that_cannot_sign_in_is_refused(admin_client, business, email):
    response = submit_action(admin_client, business, "add-member", email=email, role="owner")

    assert response.context["form"].has_error("email", "invalid")


def test_member_of_another_business_cannot_be_added(admin_client, business):
    email = MemberFactory().email

    response = submit_action(admin_client, business, "add-member", email=email, role="staff")

    assert "already belongs to a business" in get_form_errors(response)


def test_staff_can_be_made_an_owner(admin_client, staff_member):
    submit_action(admin_client, staff_member, "change-role", role="owner")

    assert reload_record(staff_member).is_owner


@pytest.mark.parametrize("slug", ["change-role", "remove"])
def test_last_owner_is_kept(admin_client, member, slug):
    response = submit_action(admin_client, member, slug, role="staff")

    assert "needs an owner" in get_form_errors(response)
    assert reload_record(member).is_owner


@pytest.mark.parametrize("slug", ["remove", "sign-out"])
def test_action_revokes_the_tokens(admin_client, staff_member, staff_client, slug):
    submit_action(admin_client, staff_member, slug)

    assert staff_client.get("/business").status_code == 401


def test_removal_is_logged_in_the_history_of_the_business(admin_client, staff_member):
    submit_action(admin_client, staff_member, "remove")

    entry = LogEntry.objects.get()
    assert entry.get_edited_object() == staff_member.business
    assert entry.change_message == f"Removed {staff_member.email}."
