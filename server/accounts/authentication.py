from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import DeviceToken, Member
from accounts.tokens import find_token


class DeviceTokenAuthentication(TokenAuthentication):
    """Sets request.user to the Member and request.auth to the DeviceToken."""

    def authenticate_credentials(self, key: str) -> tuple[Member, DeviceToken]:
        token = find_token(key)
        if token is None:
            raise AuthenticationFailed
        return token.member, token


def get_request_token(request: Request) -> DeviceToken:
    return cast(DeviceToken, request.auth)


def get_request_member(request: Request) -> Member:
    """Return the authenticated member, whose `business` is already loaded."""
    return get_request_token(request).member
