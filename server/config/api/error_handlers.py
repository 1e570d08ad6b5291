"""Renders every failure in the API's error format."""

import logging
from typing import Any

from django.db import OperationalError
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.views import defaults
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error

from config.api import errors

logger = logging.getLogger(__name__)

API_ERRORS_BY_EXCEPTION_CLASS: dict[type[Exception], type[errors.ApiError]] = {
    exceptions.ValidationError: errors.InvalidFieldsError,
    exceptions.NotAuthenticated: errors.NotAuthenticatedError,
    exceptions.AuthenticationFailed: errors.NotAuthenticatedError,
    Http404: errors.NotFoundError,
    # JSON that is nested too deeply, either to parse or to validate.
    RecursionError: errors.MalformedRequestError,
    # Lock timeouts, deadlocks, pool timeouts and lost connections: all are safe to retry.
    OperationalError: errors.ServiceUnavailableError,
}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = convert_exception(exception)
    if error is None:
        return None
    response = Response(serialize_error(error), status=error.status_code)
    if isinstance(exception, exceptions.ValidationError):
        response.data["errors"] = errors.get_error_codes(as_serializer_error(exception))
    if isinstance(exception, OperationalError):
        logger.warning("Database operation failed: %s", exception)
    if auth_header := getattr(exception, "auth_header", None):
        response["WWW-Authenticate"] = auth_header
    if isinstance(error, errors.ApiError) and error.retry_after_seconds is not None:
        response["Retry-After"] = error.retry_after_seconds
    return response


def convert_exception(exception: Exception) -> exceptions.APIException | None:
    for exception_class, error_class in API_ERRORS_BY_EXCEPTION_CLASS.items():
        if isinstance(exception, exception_class):
            return error_class()
    return exception if isinstance(exception, exceptions.APIException) else None


def serialize_error(error: exceptions.APIException) -> dict[str, str]:
    return {"code": error.default_code, "detail": str(error.detail)}


def build_error_response(error: errors.ApiError) -> JsonResponse:
    return JsonResponse(serialize_error(error), status=error.status_code)


def is_back_office_request(request: HttpRequest) -> bool:
    return request.path.startswith("/admin/")


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    if is_back_office_request(request):
        return defaults.bad_request(request, exception)
    return build_error_response(errors.MalformedRequestError())


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if is_back_office_request(request):
        return defaults.page_not_found(request, exception)
    return build_error_response(errors.NotFoundError())


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if is_back_office_request(request):
        return defaults.server_error(request)
    return build_error_response(errors.InternalServerError())
