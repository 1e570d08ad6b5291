from django.contrib import admin
from django.urls import include, path, register_converter

from config.api.converters import CaseInsensitiveUUIDConverter
from config.api.health import HealthView

register_converter(CaseInsensitiveUUIDConverter, "any_case_uuid")

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("sync.urls")),
    path("", include("stock.urls")),
    path("", include("marketplace.urls")),
    path("", include("accounts.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "config.api.error_handlers.handle_bad_request"
handler404 = "config.api.error_handlers.handle_not_found"
handler500 = "config.api.error_handlers.handle_server_error"
