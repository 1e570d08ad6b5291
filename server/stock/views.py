from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_member
from config.api.errors import NotFoundError, document_errors
from config.api.parsers import read_limited_body
from stock.blobs import read_blob
from stock.errors import InvalidPhotoError
from stock.limits import MAX_PHOTO_BYTES
from stock.serializers.responses import UploadedPhotoSerializer
from stock.services.photos import store_photo

JPEG_MEDIA_TYPE = "image/jpeg"


class PhotoView(APIView):
    @extend_schema(
        operation_id="uploadPhoto",
        request={JPEG_MEDIA_TYPE: OpenApiTypes.BINARY},
        responses=UploadedPhotoSerializer,
    )
    @document_errors(InvalidPhotoError)
    def put(self, request: Request, id: UUID) -> Response:
        """Upload the JPEG of a photo that an item names. A repeat returns the same key."""
        content = read_limited_body(request, MAX_PHOTO_BYTES)
        blob_key = store_photo(get_request_member(request).business_id, id, content)
        return Response({"blobKey": blob_key})


class BlobView(APIView):
    # The key is the credential: it has 128 random bits.
    authentication_classes = []
    permission_classes = []
    is_thumbnail = False

    @extend_schema(operation_id="getBlob", responses={(200, JPEG_MEDIA_TYPE): OpenApiTypes.BINARY})
    def get(self, request: Request, key: str) -> HttpResponse:
        """Download a photo."""
        try:
            content = read_blob(key, is_thumbnail=self.is_thumbnail)
        except FileNotFoundError:
            raise NotFoundError from None
        headers = {"Cache-Control": "public, max-age=31536000, immutable"}
        return HttpResponse(content, content_type=JPEG_MEDIA_TYPE, headers=headers)


@extend_schema_view(
    get=extend_schema(operation_id="getThumbnail", description="Download a photo's 320 px copy.")
)
class ThumbnailView(BlobView):
    is_thumbnail = True
