from datetime import timedelta
from importlib import import_module

import pytest
from axes.models import AccessAttempt
from django.apps import apps
from django.contrib.auth.models import Group, Permission, User
from django.test import Client
from pytest_django.asserts import assertContains, assertRedirects

from marketplace.admin.formatting import get_admin_url
from marketplace.tests.admin.helpers import get_action_url, reload_record, submit_action
from stock.models import PickList
from stock.services.pick_lists import save_pick_list
from stock.tests.factories import create_item

migration = import_module("marketplace.migrations.0001_operations_group")

PASSWORD = "correct-password"


@pytest.fixture
def operator(db):
    return User.objects.create_user("operator", password=PASSWORD, is_staff=True)


@pytest.fixture
def operator_client(client, operator):
    client.force_login(operator)
    return client


@pytest.fixture
def operations_client(operator_client, operator):
    # A transactional test may have flushed the group that `migrate` created.
    migration.create_operations_group(apps, schema_editor=None)
    operator.groups.add(Group.objects.get(name="Operations"))
    return operator_client


@pytest.fixture
def locked_operator(client, operator):
    for _ in range(5):
        sign_in(client, password="wrong-password")
    return operator


@pytest.fixture(params=["business", "member", "item"])
def record(request, member):
    records = {"business": member.business, "member": member, "item": create_item(member)}
    return records[request.param]


def sign_in(client, username="operator", password=PASSWORD):
    return client.post("/admin/login/?next=/admin/", {"username": username, "password": password})


def test_operator_can_sign_in(client, operator):
    assertRedirects(sign_in(client), "/admin/")


def test_merchant_cannot_sign_in(client, member):
    assertContains(sign_in(client, username=member.email), "correct username and password")


@pytest.mark.parametrize("client_name", ["anonymous_client", "member_client", "marketplace_client"])
def test_api_credential_does_not_open_the_back_office(request, business, client_name):
    response = submit_action(request.getfixturevalue(client_name), business, "suspend")

    assert response.url.startswith("/admin/login/")


@pytest.mark.parametrize("username", ["operator", " operator ", "ｏｐｅｒａｔｏｒ"])
def test_five_wrong_passwords_lock_out_the_right_one(client, locked_operator, username):
    assertContains(sign_in(client, username), "Too many wrong passwords", status_code=429)


def test_lockout_ends_after_the_cooloff_time(client, locked_operator, time_machine):
    time_machine.move_to(timedelta(minutes=16))

    assertRedirects(sign_in(client), "/admin/")


def test_administrator_can_end_a_lockout(client, admin_client, locked_operator):
    submit_action(admin_client, AccessAttempt.objects.get(), "delete", post="yes")

    assertRedirects(sign_in(client), "/admin/")


def test_operator_added_by_an_administrator_can_sign_in(client, admin_client):
    fields = {
        "username": "operator",
        "password1": PASSWORD,
        "password2": PASSWORD,
        "is_staff": "on",
    }

    admin_client.post("/admin/auth/user/add/", fields)

    assertRedirects(sign_in(client), "/admin/")


def test_action_requires_a_csrf_token(admin_user, business):
    client = Client(enforce_csrf_checks=True)
    client.force_login(admin_user)

    assert submit_action(client, business, "suspend").status_code == 403


def test_opening_a_confirmation_changes_nothing(admin_client, business):
    admin_client.get(get_action_url(business, "suspend"))

    assert reload_record(business).is_active


def test_action_requires_the_change_permission(operator_client, operator, business):
    operator.user_permissions.add(Permission.objects.get(codename="view_business"))

    assert submit_action(operator_client, business, "suspend").status_code == 403


def test_view_permission_shows_a_pick_list_as_text(operator_client, operator):
    operator.user_permissions.add(Permission.objects.get(codename="view_picklist"))
    pick_list = save_pick_list("watch", "brand", "", ["Omega", "Rolex"])

    assertContains(operator_client.get(get_admin_url(pick_list)), "Omega, Rolex")


def test_operations_group_can_apply_an_action(operations_client, business):
    submit_action(operations_client, business, "suspend")

    assert reload_record(business).status == "suspended"


def test_operations_group_cannot_manage_operators(operations_client):
    assert operations_client.get("/admin/auth/user/").status_code == 403


def test_operator_cannot_be_deleted(admin_client, operator):
    assert submit_action(admin_client, operator, "delete", post="yes").status_code == 403


@pytest.mark.parametrize("slug", ["change", "delete"])
def test_generic_form_cannot_write_a_record(admin_client, record, slug):
    assert submit_action(admin_client, record, slug, post="yes").status_code == 403


def test_generic_form_cannot_add_a_record(admin_client, record):
    add_url = get_admin_url(record).replace(f"{record.pk}/change", "add")

    assert admin_client.post(add_url).status_code == 403


def test_bulk_delete_is_ignored(admin_client):
    pick_list = save_pick_list("watch", "brand", "", ["Rolex"])
    data = {"action": "delete_selected", "_selected_action": pick_list.pk, "post": "yes"}

    admin_client.post("/admin/stock/picklist/", data)

    assert PickList.objects.filter(pk=pick_list.pk).exists()
