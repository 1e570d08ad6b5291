from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="business",
            name="business_approved_registration_no_unique",
        ),
        migrations.RemoveIndex(
            model_name="business",
            name="business_registration_no",
        ),
        migrations.AddField(
            model_name="business",
            name="registration_key",
            field=models.GeneratedField(
                db_persist=True,
                expression=models.Func(
                    "registration_no",
                    models.Value("[ ./–-]"),
                    models.Value(""),
                    models.Value("g"),
                    function="regexp_replace",
                ),
                output_field=models.TextField(),
            ),
        ),
        migrations.AddIndex(
            model_name="business",
            index=models.Index(fields=["registration_key"], name="business_registration_key"),
        ),
        migrations.AddConstraint(
            model_name="business",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status__in", ["active", "suspended"])),
                fields=("registration_key",),
                name="business_approved_registration_key_unique",
            ),
        ),
    ]
