import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Func, Q, Value
from django.db.models.functions import Lower, Trim, Upper
from django.utils import timezone

MAX_BUSINESS_NAME_LENGTH = 200
MAX_REGISTRATION_NO_LENGTH = 64
MAX_EMAIL_LENGTH = 254
MAX_MARGIN_PCT = 100


class Sector(models.TextChoices):
    USED_CARS = "usedCars", "Used cars"
    WATCHES = "watches"
    BAGS = "bags"
    JEWELLERY = "jewellery"
    PROPERTY = "property"
    DRONES = "drones"
    TRAVEL = "travel"
    FOOD = "food"
    OTHER = "other"


class BusinessStatus(models.TextChoices):
    PENDING = "pending"
    ACTIVE = "active"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


# A suspended business keeps its registration number, so a new application cannot evade suspension.
APPROVED_STATUSES = [BusinessStatus.ACTIVE, BusinessStatus.SUSPENDED]


class MemberRole(models.TextChoices):
    OWNER = "owner"
    STAFF = "staff"


class Business(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(max_length=MAX_BUSINESS_NAME_LENGTH)
    registration_no = models.CharField("registration number", max_length=MAX_REGISTRATION_NO_LENGTH)
    # Duplicates are compared by this, so that "202612345-K" equals "202612345K".
    registration_key = models.GeneratedField(
        expression=Func(
            "registration_no", Value("[ ./–-]"), Value(""), Value("g"), function="regexp_replace"
        ),
        output_field=models.TextField(),
        db_persist=True,
    )
    sectors = ArrayField(models.CharField(max_length=16, choices=Sector))
    status = models.CharField(max_length=16, choices=BusinessStatus, default=BusinessStatus.PENDING)
    margin_pct = models.DecimalField(
        "margin (%)", max_digits=5, decimal_places=2, null=True, blank=True
    )
    currency = models.CharField(max_length=3, default="SGD")
    applied_at = models.DateTimeField(default=timezone.now)
    activated_at = models.DateTimeField(null=True, blank=True)
    # The last revision allocated to a change of this business; see accounts.revisions.
    revision = models.PositiveBigIntegerField(default=0, editable=False)

    class Meta:
        verbose_name_plural = "businesses"
        indexes = [models.Index(fields=["registration_key"], name="business_registration_key")]
        constraints = [
            models.CheckConstraint(name="business_name_not_blank", condition=~Q(name="")),
            models.CheckConstraint(
                name="business_registration_no_normalized",
                condition=Q(registration_no=Upper(Trim("registration_no")))
                & ~Q(registration_no=""),
            ),
            models.CheckConstraint(
                name="business_sectors_valid",
                condition=Q(sectors__contained_by=Sector.values, sectors__len__gt=0),
            ),
            models.CheckConstraint(
                name="business_status_valid", condition=Q(status__in=BusinessStatus.values)
            ),
            models.CheckConstraint(
                name="business_margin_in_range", condition=Q(margin_pct__range=(0, MAX_MARGIN_PCT))
            ),
            models.CheckConstraint(
                name="business_active_has_margin",
                condition=~Q(status=BusinessStatus.ACTIVE) | Q(margin_pct__isnull=False),
            ),
            models.CheckConstraint(
                name="business_currency_valid", condition=Q(currency__regex=r"^[A-Z]{3}$")
            ),
            models.UniqueConstraint(
                name="business_approved_registration_key_unique",
                fields=["registration_key"],
                condition=Q(status__in=APPROVED_STATUSES),
            ),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def is_active(self) -> bool:
        return self.status == BusinessStatus.ACTIVE


class Member(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    business = models.ForeignKey(Business, on_delete=models.PROTECT, related_name="members")
    email = models.EmailField("e-mail address", max_length=MAX_EMAIL_LENGTH, unique=True)
    role = models.CharField(max_length=16, choices=MemberRole, default=MemberRole.STAFF)
    created_at = models.DateTimeField(default=timezone.now)
    # Null until an invited member accepts the invitation.
    joined_at = models.DateTimeField(null=True, blank=True)

    # DRF's IsAuthenticated reads this attribute of request.user.
    is_authenticated = True

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="member_email_normalized", condition=Q(email=Lower(Trim("email")))
            ),
            models.CheckConstraint(
                name="member_role_valid", condition=Q(role__in=MemberRole.values)
            ),
        ]

    def __str__(self) -> str:
        return self.email

    @property
    def is_owner(self) -> bool:
        return self.role == MemberRole.OWNER


class DeviceToken(models.Model):
    """One phone's credential. The key itself is never stored."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="tokens")
    key_hash = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)


class SignInCode(models.Model):
    """The latest unused code that was mailed to an address."""

    email = models.EmailField(max_length=MAX_EMAIL_LENGTH, primary_key=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.email


class RateLimitCounter(models.Model):
    """The recent events of one key under one limit; see accounts.rate_limits."""

    scope = models.TextField()
    key = models.TextField()
    event_times = ArrayField(models.DateTimeField(), default=list)
    expires_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="rate_limit_counter_unique", fields=["scope", "key"])
        ]

    def __str__(self) -> str:
        return f"{self.scope}:{self.key}"


class OutboxMail(models.Model):
    """A mail that SMTP has not accepted yet; see accounts.mail."""

    recipient = models.TextField()
    subject = models.TextField()
    body = models.TextField()
    attachment_filename = models.TextField(blank=True)
    attachment_content = models.BinaryField(default=b"")
    attachment_media_type = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return self.subject
