from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_member
from accounts.errors import TooManyAttemptsError
from config.api.errors import document_errors
from stock.exports.services import request_export


class ExportsView(APIView):
    @extend_schema(operation_id="requestExport", request=None, responses={202: None})
    @document_errors(TooManyAttemptsError)
    def post(self, request: Request) -> Response:
        """Mail the caller the stock book as a CSV attachment."""
        request_export(get_request_member(request))
        return Response(status=status.HTTP_202_ACCEPTED)
