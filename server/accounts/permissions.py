from typing import TYPE_CHECKING

from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request

from accounts.authentication import get_request_member
from accounts.errors import BusinessInactiveError
from config.api.errors import document_errors

if TYPE_CHECKING:
    # rest_framework.views imports this module to resolve DEFAULT_PERMISSION_CLASSES.
    from rest_framework.views import APIView


@document_errors(BusinessInactiveError)
class IsActiveBusinessMember(IsAuthenticated):
    """Writes check the status again under the lock, with lock_active_business."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not super().has_permission(request, view):
            return False
        if not get_request_member(request).business.is_active:
            raise BusinessInactiveError
        return True
