"""Errors that any route can return. Apps subclass ApiError for errors of their own."""

from collections.abc import Callable
from typing import Any, TypeVar

from rest_framework.exceptions import APIException

Target = TypeVar("Target")


class ApiError(APIException):
    """Rendered as `{"code": default_code, "detail": detail}`."""

    retry_after_seconds: int | None = None


class InvalidFieldsError(ApiError):
    """The response to a DRF ValidationError, which is what serializers and services raise."""

    status_code = 400
    default_code = "validation_error"
    default_detail = "One or more fields are invalid."


class MalformedRequestError(ApiError):
    status_code = 400
    default_code = "malformed_request"
    default_detail = "The request could not be parsed."


class NotAuthenticatedError(ApiError):
    status_code = 401
    default_code = "not_authenticated"
    default_detail = "The Authorization header is missing or invalid."


class NotFoundError(ApiError):
    status_code = 404
    default_code = "not_found"
    default_detail = "The resource does not exist."


class LengthRequiredError(ApiError):
    status_code = 411
    default_code = "length_required"
    default_detail = "A request body requires a Content-Length header."


class PayloadTooLargeError(ApiError):
    status_code = 413
    default_code = "payload_too_large"
    default_detail = "The request body exceeds the size limit."


class UnsupportedMediaTypeError(ApiError):
    status_code = 415
    default_code = "unsupported_media_type"
    default_detail = "The route does not accept this Content-Type."


class InternalServerError(ApiError):
    status_code = 500
    default_code = "server_error"
    default_detail = "The server failed to process the request."


class ServiceUnavailableError(ApiError):
    status_code = 503
    default_code = "service_unavailable"
    default_detail = "The database is busy or unreachable. Retry the request."
    retry_after_seconds = 1


def document_errors(*error_classes: type[ApiError]) -> Callable[[Target], Target]:
    """Declare, for the OpenAPI document, what a view method, permission or throttle raises."""

    def decorate(target: Target) -> Target:
        target.documented_errors = error_classes  # type: ignore[attr-defined]
        return target

    return decorate


def get_error_codes(detail: Any) -> Any:
    """Convert `serializer.errors` or `ValidationError.detail` to codes with the same nesting."""
    if isinstance(detail, dict):
        # ListField keys its errors by integer index, and JSON keys must be strings.
        return {str(key): get_error_codes(value) for key, value in detail.items()}
    if isinstance(detail, list):
        return [get_error_codes(value) for value in detail]
    return detail.code
