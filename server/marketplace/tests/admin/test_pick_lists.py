import pytest
from django.contrib.admin.models import LogEntry
from pytest_django.asserts import assertContains

from marketplace.admin.formatting import get_admin_url
from marketplace.tests.admin.helpers import reload_record, submit_action
from stock.models import PickList
from stock.selectors import get_pick_list_version
from stock.services.pick_lists import save_pick_list

ADD_URL = "/admin/stock/picklist/add/"
NEW_LIST = {"category": "watch", "field": "model", "brand": "Rolex", "values": "Daytona"}


@pytest.fixture(autouse=True)
def brand_list(db):
    PickList.objects.all().delete()
    return save_pick_list("watch", "brand", "", ["Omega", "Rolex"])


def submit_values(client, pick_list, text):
    loaded_values = "\r\n".join(pick_list.values)
    return client.post(get_admin_url(pick_list), {"values": text, "loaded_values": loaded_values})


def test_form_shows_one_value_a_line(admin_client, brand_list):
    assertContains(admin_client.get(get_admin_url(brand_list)), "Omega\nRolex</textarea>")


@pytest.mark.parametrize(
    ("text", "expected_values"),
    [
        ("Rolex\r\nOmega", ["Rolex", "Omega"]),
        ("  Grand   Seiko \n\n", ["Grand Seiko"]),
        ("Rolex\nROLEX", ["Rolex"]),
        ("Steel, brushed", ["Steel, brushed"]),
    ],
)
def test_lines_become_values(admin_client, brand_list, text, expected_values):
    submit_values(admin_client, brand_list, text)

    assert reload_record(brand_list).values == expected_values


def test_overlong_line_is_named(admin_client, brand_list):
    response = submit_values(admin_client, brand_list, "Rolex\n" + "x" * 81)

    assertContains(response, f"“{'x' * 30}…” is over 80 characters.")


def test_edit_reaches_the_phone(admin_client, member_client, brand_list):
    cursor = member_client.get("/sync").json()["cursor"]

    submit_values(admin_client, brand_list, "Tudor")

    [synced_list] = member_client.get("/sync", {"since": cursor}).json()["pickLists"]
    assert synced_list["values"] == ["Tudor"]


def test_edit_logs_the_added_and_removed_values(admin_client, brand_list):
    submit_values(admin_client, brand_list, "Rolex\nTudor")

    assert LogEntry.objects.get().change_message == "Added Tudor. Removed Omega."


def test_edit_does_not_undo_an_edit_by_a_colleague(admin_client, brand_list):
    save_pick_list("watch", "brand", "", ["Zenith"])

    response = submit_values(admin_client, brand_list, "Tudor")

    assertContains(response, "A colleague has changed this list")
    assert reload_record(brand_list).values == ["Zenith"]


def test_new_model_list_takes_the_spelling_of_the_brand_list(admin_client):
    admin_client.post(ADD_URL, NEW_LIST | {"brand": " rolex "})

    assert PickList.objects.get(field="model").brand == "Rolex"


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"brand": "Tudor"}, "list of brands first"),
        ({"brand": ""}, "A model list needs a brand"),
        ({"field": "material"}, "Other lists have none"),
        ({"field": "brand", "brand": ""}, "already exists"),
    ],
)
def test_invalid_new_list_is_refused(admin_client, overrides, expected_message):
    response = admin_client.post(ADD_URL, NEW_LIST | overrides)

    assertContains(response, expected_message)


def test_deletion_increments_the_version(admin_client, brand_list):
    version = get_pick_list_version()

    submit_action(admin_client, brand_list, "delete", post="yes")

    assert get_pick_list_version() == version + 1
