"""Request validation, and the OpenAPI shapes of the responses that accounts.selectors builds."""

from collections.abc import Callable
from typing import Any

from rest_framework import serializers

from accounts import normalization
from accounts.models import (
    MAX_BUSINESS_NAME_LENGTH,
    MAX_EMAIL_LENGTH,
    MAX_REGISTRATION_NO_LENGTH,
    BusinessStatus,
    MemberRole,
    Sector,
)
from accounts.validators import validate_plain_email
from config.api.fields import TextField

MAX_TYPED_CODE_LENGTH = 64


class NormalizedTextField(TextField):
    """Normalizes the text before its length and format are validated."""

    def __init__(self, normalize_text: Callable[[str], str], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.normalize_text = normalize_text

    def to_internal_value(self, data: Any) -> str:
        text = self.normalize_text(super().to_internal_value(data))
        if not text:
            self.fail("blank")
        return text


class EmailSerializer(serializers.Serializer[Any]):
    email = NormalizedTextField(
        normalization.normalize_email,
        max_length=MAX_EMAIL_LENGTH,
        validators=[validate_plain_email],
    )


class VerificationSerializer(EmailSerializer):
    code = NormalizedTextField(normalization.normalize_code, max_length=MAX_TYPED_CODE_LENGTH)


class ApplicationSerializer(VerificationSerializer):
    name = NormalizedTextField(
        normalization.collapse_whitespace, max_length=MAX_BUSINESS_NAME_LENGTH
    )
    registrationNo = NormalizedTextField(
        normalization.normalize_registration_no,
        source="registration_no",
        max_length=MAX_REGISTRATION_NO_LENGTH,
    )
    sectors = serializers.ListField(
        child=serializers.ChoiceField(Sector.values), min_length=1, max_length=len(Sector)
    )


class BusinessSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    registrationNo = serializers.CharField()
    sectors = serializers.ListField(child=serializers.ChoiceField(Sector.values))
    status = serializers.ChoiceField(BusinessStatus.values)
    marginPct = serializers.FloatField(allow_null=True, help_text="Null until agreed.")
    currency = serializers.CharField(help_text="ISO 4217 code.")
    appliedAt = serializers.DateTimeField()
    activatedAt = serializers.DateTimeField(allow_null=True)
    supportEmail = serializers.CharField()


class MemberSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    businessId = serializers.UUIDField()
    email = serializers.CharField()
    role = serializers.ChoiceField(MemberRole.values)
    createdAt = serializers.DateTimeField()
    joinedAt = serializers.DateTimeField(
        allow_null=True, help_text="Null until an invited member joins."
    )


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    member = MemberSerializer()
    business = BusinessSerializer()
