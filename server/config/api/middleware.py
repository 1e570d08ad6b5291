from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils.cache import patch_vary_headers
from isal import igzip

from config.api.error_handlers import build_error_response
from config.api.errors import LengthRequiredError

RequestHandler = Callable[[HttpRequest], HttpResponse]

MIN_GZIP_BYTES = 1024
# On sync pages, ISA-L's level 2 is both smaller and several times faster than zlib's level 1.
GZIP_LEVEL = 2


def disable_caching(get_response: RequestHandler) -> RequestHandler:
    """Default to `no-store`: Android's HTTP client caches a response without Cache-Control."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request


def compress_json(get_response: RequestHandler) -> RequestHandler:
    """Gzip JSON responses. Django's GZipMiddleware has a fixed level and also compresses JPEGs."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        if (
            response.get("Content-Type") == "application/json"
            and len(response.content) >= MIN_GZIP_BYTES
            and "gzip" in request.META.get("HTTP_ACCEPT_ENCODING", "")
        ):
            response.content = igzip.compress(response.content, GZIP_LEVEL, mtime=0)
            response["Content-Encoding"] = "gzip"
            patch_vary_headers(response, ["Accept-Encoding"])
        return response

    return handle_request


def require_content_length(get_response: RequestHandler) -> RequestHandler:
    """Reject a chunked body, which DRF would read as empty. nginx adds the header itself."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if "HTTP_TRANSFER_ENCODING" in request.META and not request.META.get("CONTENT_LENGTH"):
            return build_error_response(LengthRequiredError())
        return get_response(request)

    return handle_request
