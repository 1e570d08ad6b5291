from decimal import Decimal

import factory
from django.utils import timezone

from accounts.models import Business, BusinessStatus, Member, MemberRole, OutboxMail, Sector


class BusinessFactory(factory.django.DjangoModelFactory):
    """An active business with a 15% margin. Pass `pending=True` for a new application."""

    class Meta:
        model = Business

    class Params:
        pending = factory.Trait(status=BusinessStatus.PENDING, margin_pct=None, activated_at=None)

    name = factory.Sequence(lambda index: f"Dealer {index} Pte Ltd")
    registration_no = factory.Sequence(lambda index: f"2020{index:05}K")
    sectors = factory.List([Sector.USED_CARS])
    status = BusinessStatus.ACTIVE
    margin_pct = Decimal(15)
    activated_at = factory.LazyFunction(timezone.now)


class MemberFactory(factory.django.DjangoModelFactory):
    """An owner who has joined."""

    class Meta:
        model = Member

    business = factory.SubFactory(BusinessFactory)
    email = factory.Sequence(lambda index: f"member{index}@dealer.example")
    role = MemberRole.OWNER
    joined_at = factory.LazyFunction(timezone.now)


class OutboxMailFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = OutboxMail

    recipient = factory.Sequence(lambda index: f"recipient{index}@dealer.example")
    subject = "Subject"
    body = "Body"
