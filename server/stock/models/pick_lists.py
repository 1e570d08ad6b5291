from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from stock import limits
from stock.models.choices import Category, PickListField


class PickList(models.Model):
    """Write only through stock.services.pick_lists, which increments PickListVersion."""

    category = models.CharField(max_length=16, choices=Category)
    field = models.CharField(max_length=16, choices=PickListField)
    brand = models.CharField(max_length=limits.MAX_SHORT_TEXT_LENGTH, blank=True)
    values = ArrayField(models.CharField(max_length=limits.MAX_SHORT_TEXT_LENGTH))

    class Meta:
        ordering = ["category", "field", "brand"]
        constraints = [
            models.UniqueConstraint(name="pick_list_unique", fields=["category", "field", "brand"]),
            models.CheckConstraint(
                name="pick_list_category_valid", condition=Q(category__in=Category.values)
            ),
            models.CheckConstraint(
                name="pick_list_brand_on_model_lists_only",
                condition=(Q(field=PickListField.MODEL) & ~Q(brand=""))
                | Q(field__in=[PickListField.BRAND, PickListField.MATERIAL], brand=""),
                violation_error_message="A model list needs a brand. Other lists have none.",
            ),
        ]

    def __str__(self) -> str:
        name = f"{self.get_category_display()} {self.field}s"
        return f"{name}: {self.brand}" if self.brand else name


class PickListVersion(models.Model):
    """A single row that counts changes to any pick list. No row means version 0."""

    id = models.SmallIntegerField(primary_key=True, default=1)
    number = models.BigIntegerField(default=0)

    class Meta:
        constraints = [models.CheckConstraint(name="pick_list_version_single", condition=Q(id=1))]

    def __str__(self) -> str:
        return f"Version {self.number}"
