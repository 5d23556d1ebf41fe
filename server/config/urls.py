from django.contrib import admin
from django.urls import include, path

from config.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("catalog.urls")),
    path("", include("accounts.urls")),
    path("", include("pages.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "config.error_handlers.handle_bad_request"
handler404 = "config.error_handlers.handle_not_found"
handler500 = "config.error_handlers.handle_server_error"
