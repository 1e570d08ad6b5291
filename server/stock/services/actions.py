from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from django.utils import timezone

from stock.models import Actor


@dataclass(frozen=True)
class Action:
    """Who changes an item and when. `event_id` is the id of the status event it creates."""

    actor: Actor
    member_email: str = ""
    at: datetime = field(default_factory=timezone.now)
    event_id: UUID = field(default_factory=uuid4)
