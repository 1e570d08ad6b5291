"""Creates the group that may do everything in the back office but manage operators."""

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

ACTIONS_BY_MODEL = {
    "accounts.Business": ["view", "change"],
    "accounts.Member": ["view", "change"],
    "admin.LogEntry": ["view"],
    "stock.Item": ["view", "change"],
    "stock.PickList": ["view", "add", "change", "delete"],
}


def create_operations_group(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    content_types = apps.get_model("contenttypes", "ContentType").objects
    permissions = apps.get_model("auth", "Permission").objects
    group, _ = apps.get_model("auth", "Group").objects.get_or_create(name="Operations")
    for model_label, actions in ACTIONS_BY_MODEL.items():
        model = apps.get_model(model_label)
        for action in actions:
            # Django creates the remaining permissions only after the last migration.
            permission, _ = permissions.get_or_create(
                content_type=content_types.get_for_model(model),
                codename=f"{action}_{model._meta.model_name}",
                defaults={"name": f"Can {action} {model._meta.verbose_name}"},
            )
            group.permissions.add(permission)


class Migration(migrations.Migration):
    dependencies = [
        ("admin", "0003_logentry_add_action_flag_choices"),
        ("auth", "0012_alter_user_first_name_max_length"),
        ("contenttypes", "0002_remove_content_type_name"),
        ("stock", "0001_initial"),
    ]

    operations = [migrations.RunPython(create_operations_group, migrations.RunPython.noop)]
