from django.http import HttpResponse
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_member
from config.api.errors import document_errors
from config.api.renderers import JsonRenderer
from config.api.validation import validate_data
from sync.cursors import decode_cursor
from sync.errors import InvalidCursorError
from sync.selectors import pull_changes
from sync.serializers import ChangesSerializer, PushResultsSerializer, PushSerializer
from sync.services import apply_operations


class SyncView(APIView):
    @extend_schema(
        operation_id="pullChanges",
        parameters=[OpenApiParameter("since", description="The last cursor; omit it at first.")],
        responses=ChangesSerializer,
    )
    @document_errors(InvalidCursorError)
    def get(self, request: Request) -> HttpResponse:
        """Read one page of what changed after the cursor."""
        since = request.query_params.get("since")
        cursor = decode_cursor(since) if since else None
        changes = pull_changes(get_request_member(request).business, cursor)
        # A DRF Response is part of a reference cycle, so its page would stay in memory until the
        # next full garbage collection.
        return HttpResponse(JsonRenderer().render(changes), content_type=JsonRenderer.media_type)

    @extend_schema(
        operation_id="pushOperations", request=PushSerializer, responses=PushResultsSerializer
    )
    def post(self, request: Request) -> Response:
        """Apply operations in order. An invalid one is rejected without blocking the others."""
        operations = validate_data(PushSerializer, request.data)["operations"]
        return Response({"results": apply_operations(get_request_member(request), operations)})
