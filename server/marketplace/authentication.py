from django.conf import settings
from django.utils.crypto import constant_time_compare
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed


class MarketplaceUser:
    is_authenticated = True


class MarketplaceKeyAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[MarketplaceUser, None]:
        if not constant_time_compare(key, settings.MARKETPLACE_API_KEY):
            raise AuthenticationFailed
        return MarketplaceUser(), None


class MarketplaceKeyScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = MarketplaceKeyAuthentication
    name = "marketplaceKey"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "description": "MARKETPLACE_API_KEY"}
