"""Sends requests to the in-process WSGI application and checks responses against openapi.yaml."""

from unittest.mock import patch

import schemathesis
from django.conf import settings
from django.core.wsgi import get_wsgi_application
from django.db import connection
from schemathesis import checks

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
SCHEMA.app = get_wsgi_application()
# The tests choose the Authorization header.
SCHEMA.config.generation.update(with_security_parameters=False)

# Keyed by route, such as "GET /sync".
OPERATIONS = {result.ok().label: result.ok() for result in SCHEMA.get_all_operations()}

WSGI_ENVIRON = {"REMOTE_ADDR": "127.0.0.1"}
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]


def send_case(case, authorization):
    headers = {"Accept-Encoding": "identity"}  # The WSGI transport does not decompress.
    if authorization:
        headers["Authorization"] = authorization
    # Like Django's test client, keep the handler from closing the test's database connection.
    with patch.object(connection, "close_if_unusable_or_obsolete"):
        return case.call_and_validate(headers=headers, checks=CHECKS, environ_base=WSGI_ENVIRON)
