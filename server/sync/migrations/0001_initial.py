import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="OperationResult",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("client_id", models.UUIDField()),
                ("item_id", models.UUIDField(null=True)),
                (
                    "outcome",
                    models.CharField(
                        choices=[
                            ("applied", "Applied"),
                            ("conflict", "Conflict"),
                            ("rejected", "Rejected"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "conflict",
                    models.CharField(
                        blank=True,
                        choices=[("sold", "Sold"), ("deleted", "Deleted"), ("stale", "Stale")],
                        max_length=16,
                    ),
                ),
                ("errors", models.JSONField(null=True)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "business",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.business",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("business", "client_id"), name="operation_client_id_unique"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(
                                ("conflict", ""), ("errors__isnull", True), ("outcome", "applied")
                            ),
                            models.Q(
                                ("conflict__in", ["sold", "deleted", "stale"]),
                                ("errors__isnull", True),
                                ("outcome", "conflict"),
                            ),
                            models.Q(
                                ("conflict", ""), ("errors__isnull", False), ("outcome", "rejected")
                            ),
                            _connector="OR",
                        ),
                        name="operation_outcome_valid",
                    ),
                ],
            },
        ),
    ]
