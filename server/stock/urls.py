from django.urls import path, re_path

from stock.exports.views import ExportsView
from stock.views import BlobView, PhotoView, ThumbnailView

urlpatterns = [
    path("exports", ExportsView.as_view()),
    path("photos/<any_case_uuid:id>", PhotoView.as_view()),
    re_path(r"^blobs/(?P<key>[0-9a-f]{32})$", BlobView.as_view(), name="blob"),
    re_path(r"^blobs/(?P<key>[0-9a-f]{32})/thumbnail$", ThumbnailView.as_view(), name="thumbnail"),
]
