from django.db import models


class UnreferencedBlob(models.Model):
    """Records when the clean-up job first found a stored blob that no photo references."""

    key = models.CharField(max_length=32, primary_key=True)
    detected_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return self.key


class Restore(models.Model):
    """Records that the database was restored from a backup."""

    finished_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Restore of {self.finished_at:%Y-%m-%d}"
