"""Loads stock/starter_pick_lists/<category>.toml. The back office maintains the lists afterwards."""

import tomllib
from pathlib import Path

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

SOURCE_DIRECTORY = Path(__file__).parent.parent / "starter_pick_lists"


def create_starter_pick_lists(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    pick_list_model = apps.get_model("stock", "PickList")
    for path in sorted(SOURCE_DIRECTORY.glob("*.toml")):
        source = tomllib.loads(path.read_text(encoding="utf-8"))
        rows = [
            ("brand", "", list(source["models"])),
            ("material", "", source["materials"]),
            *(("model", brand, models) for brand, models in source["models"].items()),
        ]
        pick_list_model.objects.bulk_create(
            [
                pick_list_model(category=path.stem, field=field, brand=brand, values=values)
                for field, brand, values in rows
            ],
            # Unapplying keeps the lists, so reapplying must keep the back office's edits.
            ignore_conflicts=True,
        )


class Migration(migrations.Migration):
    dependencies = [("stock", "0001_initial")]

    operations = [migrations.RunPython(create_starter_pick_lists, migrations.RunPython.noop)]
