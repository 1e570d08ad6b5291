import django.contrib.postgres.fields
import django.db.models.deletion
import django.db.models.expressions
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Item",
            fields=[
                ("id", models.UUIDField(primary_key=True, serialize=False)),
                ("revision", models.BigIntegerField()),
                (
                    "category",
                    models.CharField(
                        choices=[
                            ("car", "Car"),
                            ("bag", "Bag"),
                            ("jewellery", "Jewellery"),
                            ("watch", "Watch"),
                            ("other", "Other"),
                        ],
                        max_length=16,
                    ),
                ),
                ("brand", models.CharField(max_length=80)),
                ("model", models.CharField(max_length=80)),
                (
                    "materials",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=80),
                        blank=True,
                        default=list,
                        size=None,
                    ),
                ),
                (
                    "condition",
                    models.CharField(
                        choices=[
                            ("new", "New"),
                            ("excellent", "Excellent"),
                            ("good", "Good"),
                            ("fair", "Fair"),
                            ("poor", "Poor"),
                        ],
                        max_length=16,
                    ),
                ),
                ("own_price", models.BigIntegerField()),
                ("retail_price", models.BigIntegerField()),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("listed", "Listed"),
                            ("offShelf", "Off shelf"),
                            ("sold", "Sold"),
                            ("returned", "Returned"),
                        ],
                        max_length=16,
                    ),
                ),
                ("deleted", models.BooleanField(default=False)),
                ("stock_reference", models.CharField(blank=True, max_length=80)),
                ("notes", models.CharField(blank=True, max_length=1000)),
                ("created_at", models.DateTimeField()),
                ("listed_at", models.DateTimeField()),
                ("sold_at", models.DateTimeField(blank=True, null=True)),
                ("returned_at", models.DateTimeField(blank=True, null=True)),
                ("updated_at", models.DateTimeField()),
                ("is_cover_uploaded", models.BooleanField(default=False, editable=False)),
                ("document", models.TextField(editable=False)),
                (
                    "business",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="items",
                        to="accounts.business",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Restore",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("finished_at", models.DateTimeField(auto_now_add=True)),
            ],
        ),
        migrations.CreateModel(
            name="UnreferencedBlob",
            fields=[
                ("key", models.CharField(max_length=32, primary_key=True, serialize=False)),
                ("detected_at", models.DateTimeField(auto_now_add=True)),
            ],
        ),
        migrations.CreateModel(
            name="ItemViews",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("revision", models.BigIntegerField()),
                ("week_start", models.DateField()),
                ("count", models.PositiveIntegerField()),
                (
                    "business",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.business",
                    ),
                ),
                (
                    "item",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="views",
                        to="stock.item",
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "item views",
            },
        ),
        migrations.CreateModel(
            name="Photo",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("uuid", models.UUIDField()),
                ("order", models.SmallIntegerField()),
                ("blob_key", models.CharField(blank=True, max_length=32, null=True, unique=True)),
                ("width", models.SmallIntegerField(default=1600)),
                ("height", models.SmallIntegerField(default=1600)),
                (
                    "business",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.business",
                    ),
                ),
                (
                    "item",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="photos",
                        to="stock.item",
                    ),
                ),
            ],
            options={
                "ordering": ["order"],
            },
        ),
        migrations.CreateModel(
            name="PickList",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "category",
                    models.CharField(
                        choices=[
                            ("car", "Car"),
                            ("bag", "Bag"),
                            ("jewellery", "Jewellery"),
                            ("watch", "Watch"),
                            ("other", "Other"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "field",
                    models.CharField(
                        choices=[("brand", "Brand"), ("model", "Model"), ("material", "Material")],
                        max_length=16,
                    ),
                ),
                ("brand", models.CharField(blank=True, max_length=80)),
                (
                    "values",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=80), size=None
                    ),
                ),
            ],
            options={
                "ordering": ["category", "field", "brand"],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("category", "field", "brand"), name="pick_list_unique"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("category__in", ["car", "bag", "jewellery", "watch", "other"])
                        ),
                        name="pick_list_category_valid",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(("field", "model"), models.Q(("brand", ""), _negated=True)),
                            models.Q(("brand", ""), ("field__in", ["brand", "material"])),
                            _connector="OR",
                        ),
                        name="pick_list_brand_on_model_lists_only",
                        violation_error_message="A model list needs a brand. Other lists have none.",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="PickListVersion",
            fields=[
                ("id", models.SmallIntegerField(default=1, primary_key=True, serialize=False)),
                ("number", models.BigIntegerField(default=0)),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("id", 1)), name="pick_list_version_single"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="PriceEvent",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("from_price", models.BigIntegerField()),
                ("to_price", models.BigIntegerField()),
                ("at", models.DateTimeField()),
                ("member_email", models.EmailField(max_length=254)),
                (
                    "item",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="price_events",
                        to="stock.item",
                    ),
                ),
            ],
            options={
                "ordering": ["id"],
            },
        ),
        migrations.CreateModel(
            name="Sale",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("order_id", models.CharField(max_length=200)),
                ("retail_price", models.BigIntegerField()),
                ("sold_at", models.DateTimeField()),
                ("returned_at", models.DateTimeField(blank=True, null=True)),
                (
                    "item",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="sales",
                        to="stock.item",
                    ),
                ),
            ],
            options={
                "ordering": ["id"],
            },
        ),
        migrations.CreateModel(
            name="StatusEvent",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("uuid", models.UUIDField()),
                (
                    "from_status",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("listed", "Listed"),
                            ("offShelf", "Off shelf"),
                            ("sold", "Sold"),
                            ("returned", "Returned"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "to_status",
                    models.CharField(
                        choices=[
                            ("listed", "Listed"),
                            ("offShelf", "Off shelf"),
                            ("sold", "Sold"),
                            ("returned", "Returned"),
                        ],
                        max_length=16,
                    ),
                ),
                ("at", models.DateTimeField()),
                (
                    "actor",
                    models.CharField(
                        choices=[("merchant", "Merchant"), ("marketplace", "Marketplace")],
                        max_length=16,
                    ),
                ),
                ("member_email", models.EmailField(blank=True, max_length=254)),
                (
                    "item",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="status_events",
                        to="stock.item",
                    ),
                ),
            ],
            options={
                "ordering": ["id"],
            },
        ),
        migrations.CreateModel(
            name="CarDetails",
            fields=[
                (
                    "item",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="car_details",
                        serialize=False,
                        to="stock.item",
                    ),
                ),
                ("reg_month", models.CharField(max_length=7, verbose_name="registration month")),
                ("coe_expiry", models.DateField(verbose_name="COE expiry")),
                ("mileage_km", models.IntegerField(verbose_name="mileage (km)")),
            ],
            options={
                "verbose_name_plural": "car details",
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("reg_month__regex", "^[1-9][0-9]{3}-(0[1-9]|1[0-2])$")),
                        name="car_reg_month_valid",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            (
                                "reg_month__lt",
                                models.Func(
                                    "coe_expiry",
                                    models.Value("YYYY-MM"),
                                    function="to_char",
                                    output_field=models.CharField(),
                                ),
                            )
                        ),
                        name="car_coe_expiry_after_reg_month",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("mileage_km__range", (0, 2000000))),
                        name="car_mileage_in_range",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="LuxuryDetails",
            fields=[
                (
                    "item",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="luxury_details",
                        serialize=False,
                        to="stock.item",
                    ),
                ),
                (
                    "box_contents",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("box", "Box"),
                                ("dustBag", "Dust bag"),
                                ("receipt", "Receipt"),
                                ("certificate", "Certificate"),
                                ("cards", "Cards"),
                                ("strap", "Strap"),
                            ],
                            max_length=16,
                        ),
                        blank=True,
                        default=list,
                        size=None,
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "luxury details",
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            (
                                "box_contents__contained_by",
                                ["box", "dustBag", "receipt", "certificate", "cards", "strap"],
                            )
                        ),
                        name="luxury_box_contents_valid",
                    )
                ],
            },
        ),
        migrations.AddIndex(
            model_name="item",
            index=models.Index(
                condition=models.Q(("is_cover_uploaded", True), ("status", "listed")),
                fields=["-listed_at", "-id"],
                name="item_feed",
            ),
        ),
        migrations.AddIndex(
            model_name="item",
            index=models.Index(
                condition=models.Q(("is_cover_uploaded", True), ("status", "listed")),
                fields=["category", "-listed_at", "-id"],
                name="item_category_feed",
            ),
        ),
        migrations.AddIndex(
            model_name="item",
            index=models.Index(fields=["-created_at", "-id"], name="item_newest_first"),
        ),
        migrations.AddConstraint(
            model_name="item",
            constraint=models.UniqueConstraint(
                fields=("business", "revision"), name="item_revision_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="item",
            constraint=models.CheckConstraint(
                condition=models.Q(("category__in", ["car", "bag", "jewellery", "watch", "other"])),
                name="item_category_valid",
            ),
        ),
        migrations.AddConstraint(
            model_name="item",
            constraint=models.CheckConstraint(
                condition=models.Q(("condition__in", ["new", "excellent", "good", "fair", "poor"])),
                name="item_condition_valid",
            ),
        ),
        migrations.AddConstraint(
            model_name="item",
            constraint=models.CheckConstraint(
                condition=models.Q(("status__in", ["listed", "offShelf", "sold", "returned"])),
                name="item_status_valid",
            ),
        ),
        migrations.AddConstraint(
            model_name="item",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("brand", ""), _negated=True), models.Q(("model", ""), _negated=True)
                ),
                name="item_brand_and_model_not_blank",
            ),
        ),
        migrations.AddConstraint(
            model_name="item",
            constraint=models.CheckConstraint(
                condition=models.Q(("materials__len__lte", 10)), name="item_material_count_in_range"
            ),
        ),
        migrations.AddConstraint(
            model_name="item",
            constraint=models.CheckConstraint(
                condition=models.Q(("own_price__range", (1, 10000000000))),
                name="item_own_price_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="item",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    (
                        "retail_price__range",
                        (
                            models.F("own_price"),
                            django.db.models.expressions.CombinedExpression(
                                models.F("own_price"), "*", models.Value(2)
                            ),
                        ),
                    )
                ),
                name="item_retail_price_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="item",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("sold_at__isnull", False),
                    models.Q(("status__in", ["sold", "returned"]), _negated=True),
                    _connector="OR",
                ),
                name="item_sold_has_sold_at",
            ),
        ),
        migrations.AddConstraint(
            model_name="item",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("returned_at__isnull", False),
                    models.Q(("status", "returned"), _negated=True),
                    _connector="OR",
                ),
                name="item_returned_has_returned_at",
            ),
        ),
        migrations.AddConstraint(
            model_name="item",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("deleted", False),
                    models.Q(("sold_at__isnull", True), ("status", "offShelf")),
                    _connector="OR",
                ),
                name="item_deleted_off_shelf_never_sold",
            ),
        ),
        migrations.AddIndex(
            model_name="itemviews",
            index=models.Index(fields=["business", "revision"], name="item_views_changes"),
        ),
        migrations.AddConstraint(
            model_name="itemviews",
            constraint=models.UniqueConstraint(
                fields=("item", "week_start"), name="item_views_week_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="itemviews",
            constraint=models.CheckConstraint(
                condition=models.Q(("week_start__iso_week_day", 1)),
                name="item_views_week_starts_on_monday",
            ),
        ),
        migrations.AddConstraint(
            model_name="photo",
            constraint=models.UniqueConstraint(
                fields=("business", "uuid"), name="photo_uuid_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="photo",
            constraint=models.UniqueConstraint(fields=("item", "order"), name="photo_order_unique"),
        ),
        migrations.AddConstraint(
            model_name="photo",
            constraint=models.CheckConstraint(
                condition=models.Q(("order__range", (0, 7))), name="photo_order_in_range"
            ),
        ),
        migrations.AddConstraint(
            model_name="photo",
            constraint=models.CheckConstraint(
                condition=models.Q(("width", models.F("height"))), name="photo_square"
            ),
        ),
        migrations.AddConstraint(
            model_name="priceevent",
            constraint=models.CheckConstraint(
                condition=models.Q(("from_price", models.F("to_price")), _negated=True),
                name="price_event_changes_price",
            ),
        ),
        migrations.AddConstraint(
            model_name="sale",
            constraint=models.UniqueConstraint(
                fields=("item", "order_id"), name="sale_order_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="sale",
            constraint=models.UniqueConstraint(
                condition=models.Q(("returned_at__isnull", True)),
                fields=("item",),
                name="sale_one_unreturned_per_item",
            ),
        ),
        migrations.AddConstraint(
            model_name="statusevent",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("from_status", ""), ("to_status", "listed")),
                    models.Q(("from_status", "listed"), ("to_status__in", ["offShelf", "sold"])),
                    models.Q(
                        ("from_status", "offShelf"), ("to_status__in", ["offShelf", "listed"])
                    ),
                    models.Q(("from_status", "sold"), ("to_status", "returned")),
                    models.Q(
                        ("from_status", "returned"), ("to_status__in", ["returned", "offShelf"])
                    ),
                    _connector="OR",
                ),
                name="status_event_transition_valid",
            ),
        ),
        migrations.AddConstraint(
            model_name="statusevent",
            constraint=models.CheckConstraint(
                condition=models.Q(("actor__in", ["merchant", "marketplace"])),
                name="status_event_actor_valid",
            ),
        ),
    ]
