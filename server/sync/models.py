from django.db import models
from django.db.models import Q

from accounts.models import Business
from stock.errors import Conflict


class Outcome(models.TextChoices):
    APPLIED = "applied"
    CONFLICT = "conflict"
    REJECTED = "rejected"


class OperationResult(models.Model):
    """The first outcome of an operation, returned again when its `client_id` is repeated."""

    business = models.ForeignKey(Business, models.PROTECT, related_name="+", db_index=False)
    client_id = models.UUIDField()
    # Not a foreign key: a rejected operation may name an item that does not exist.
    item_id = models.UUIDField(null=True)
    outcome = models.CharField(max_length=16, choices=Outcome)
    conflict = models.CharField(max_length=16, choices=Conflict, blank=True)
    errors = models.JSONField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="operation_client_id_unique", fields=["business", "client_id"]
            ),
            models.CheckConstraint(
                name="operation_outcome_valid",
                condition=Q(outcome=Outcome.APPLIED, conflict="", errors__isnull=True)
                | Q(outcome=Outcome.CONFLICT, conflict__in=Conflict.values, errors__isnull=True)
                | Q(outcome=Outcome.REJECTED, conflict="", errors__isnull=False),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.client_id}: {self.outcome}"
