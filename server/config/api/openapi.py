"""Adds each route's error responses to the generated OpenAPI document."""

from collections import defaultdict
from typing import Any

from drf_spectacular.openapi import AutoSchema

from config.api import errors

ErrorClass = type[errors.ApiError]

REQUEST_BODY_ERRORS: list[ErrorClass] = [
    errors.LengthRequiredError,
    errors.PayloadTooLargeError,
    errors.UnsupportedMediaTypeError,
]
JSON_BODY_ERRORS: list[ErrorClass] = [errors.InvalidFieldsError, errors.MalformedRequestError]


class ApiSchema(AutoSchema):
    """Documents declared errors, and those implied by a route's credential, path and body."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        errors_by_status = defaultdict(list)
        for error in dict.fromkeys(
            self.list_declared_errors() + self.list_implied_errors(operation)
        ):
            errors_by_status[error.status_code].append(error)
        for status_code, error_classes in sorted(errors_by_status.items()):
            operation["responses"][str(status_code)] = build_response_object(error_classes)
        return operation

    def list_declared_errors(self) -> list[ErrorClass]:
        view_method = getattr(self.view, self.method.lower())
        sources = [view_method, *self.view.get_permissions(), *self.view.get_throttles()]
        return [error for source in sources for error in getattr(source, "documented_errors", ())]

    def list_implied_errors(self, operation: dict[str, Any]) -> list[ErrorClass]:
        media_types = operation.get("requestBody", {}).get("content", {})
        error_classes: list[ErrorClass] = [errors.ServiceUnavailableError]
        if self.view.authentication_classes:
            error_classes.append(errors.NotAuthenticatedError)
        if "{" in self.path:
            error_classes.append(errors.NotFoundError)
        if media_types:
            error_classes += REQUEST_BODY_ERRORS
        if "application/json" in media_types:
            error_classes += JSON_BODY_ERRORS
        return error_classes


def build_response_object(error_classes: list[ErrorClass]) -> dict[str, Any]:
    """Build the OpenAPI response object for errors that share one status code."""
    details_by_code = {error.default_code: error.default_detail for error in error_classes}
    properties: dict[str, Any] = {
        "code": {"type": "string", "enum": list(details_by_code)},
        "detail": {"type": "string"},
    }
    if errors.InvalidFieldsError in error_classes:
        properties["errors"] = {
            "type": "object",
            "additionalProperties": {},
            "description": "Lists of error codes, keyed and nested like the request's fields.",
        }
    schema = {"type": "object", "properties": properties, "required": ["code", "detail"]}
    response: dict[str, Any] = {
        "description": " ".join(f"`{code}`: {detail}" for code, detail in details_by_code.items()),
        "content": {"application/json": {"schema": schema}},
    }
    if any(error.retry_after_seconds is not None for error in error_classes):
        response["headers"] = {
            "Retry-After": {"description": "Seconds to wait.", "schema": {"type": "integer"}}
        }
    return response
