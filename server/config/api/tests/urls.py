"""Routes that exercise the HTTP plumbing without any app."""

from django.http import HttpResponse
from django.urls import path
from rest_framework.response import Response
from rest_framework.views import APIView

handler400 = "config.api.error_handlers.handle_bad_request"
handler404 = "config.api.error_handlers.handle_not_found"
handler500 = "config.api.error_handlers.handle_server_error"


class PublicView(APIView):
    authentication_classes = []
    permission_classes = []


class EchoView(PublicView):
    def post(self, request):
        return Response(request.data)


class ImageView(PublicView):
    def get(self, request):
        return HttpResponse(b"0" * 2048, "image/jpeg", headers={"Cache-Control": "immutable"})


class FailingView(PublicView):
    def get(self, request):
        raise RuntimeError("internal detail")


urlpatterns = [
    path("echo", EchoView.as_view()),
    path("image", ImageView.as_view()),
    path("failure", FailingView.as_view()),
]
