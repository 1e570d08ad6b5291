from importlib import import_module

import pytest
from django.apps import apps

from stock.models import Category, PickList
from stock.services.pick_lists import save_pick_list

migration = import_module("stock.migrations.0002_starter_pick_lists")


@pytest.fixture(autouse=True)
def starter_pick_lists(db):
    # A transactional test may have flushed the rows that `migrate` created.
    migration.create_starter_pick_lists(apps, schema_editor=None)


def get_values(category, field, brand=""):
    return PickList.objects.get(category=category, field=field, brand=brand).values


@pytest.mark.parametrize(
    ("category", "min_brand_count"),
    [("car", 50), ("bag", 25), ("watch", 25), ("jewellery", 25), ("other", 10)],
)
def test_category_has_enough_brands(category, min_brand_count):
    assert len(get_values(category, "brand")) >= min_brand_count


@pytest.mark.parametrize("category", Category.values)
def test_every_brand_has_models(category):
    assert all(get_values(category, "model", brand) for brand in get_values(category, "brand"))


@pytest.mark.parametrize(
    ("category", "brand", "model"),
    [
        ("car", "BMW", "320i"),
        ("car", "BYD", "Atto 3"),
        ("car", "Honda", "Vezel"),
        ("car", "Toyota", "Hiace"),
        ("bag", "Hermès", "Kelly 28"),
        ("watch", "Rolex", "Submariner"),
        ("jewellery", "Cartier", "Solitaire"),
        ("other", "DJI", "Mavic 3 Pro"),
    ],
)
def test_model_is_listed_under_its_brand(category, brand, model):
    assert model in get_values(category, "model", brand)


@pytest.mark.parametrize(
    ("category", "material"),
    [
        ("car", "Leather seats"),
        ("bag", "Togo leather"),
        ("watch", "Steel"),
        ("jewellery", "Yellow gold"),
        ("other", "Aluminium"),
    ],
)
def test_material_is_listed_under_its_category(category, material):
    assert material in get_values(category, "material")


def test_no_list_repeats_a_value():
    for values in PickList.objects.values_list("values", flat=True):
        assert len({value.casefold() for value in values}) == len(values), values


def test_reapplying_the_migration_keeps_an_edited_list():
    save_pick_list("watch", "material", "", ["Meteorite"])

    migration.create_starter_pick_lists(apps, schema_editor=None)

    assert get_values("watch", "material") == ["Meteorite"]
