from django.contrib import admin
from django.urls import include, path

from config.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("catalog.urls")),
    path("", include("accounts.urls")),
    path("admin/", admin.site.urls),
]
