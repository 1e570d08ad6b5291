import django.contrib.postgres.indexes
import django.db.models.functions.text
from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_registration_key"),
        ("stock", "0002_starter_pick_lists"),
    ]

    operations = [
        TrigramExtension(),
        migrations.AddField(
            model_name="item",
            name="search_text",
            field=models.GeneratedField(
                db_persist=True,
                expression=django.db.models.functions.text.Lower(
                    models.Func(
                        models.Func(
                            django.db.models.functions.text.Concat(
                                "brand",
                                models.Value("\n"),
                                "model",
                                models.Value("\n"),
                                "stock_reference",
                            ),
                            models.Value("NFKD"),
                            function="pg_catalog.normalize",
                        ),
                        models.Value("[\\u0300-\\u036f -]"),
                        models.Value(""),
                        models.Value("g"),
                        function="regexp_replace",
                        output_field=models.TextField(),
                    )
                ),
                output_field=models.TextField(),
            ),
        ),
        migrations.AddIndex(
            model_name="item",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["search_text"], name="item_search", opclasses=["gin_trgm_ops"]
            ),
        ),
        migrations.AddIndex(
            model_name="sale",
            index=models.Index(
                django.db.models.functions.text.Upper("order_id"), name="sale_order_search"
            ),
        ),
    ]
