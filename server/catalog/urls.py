from django.urls import path, re_path

from catalog.views import DictionaryViewSet, LessonViewSet, serve_cover

urlpatterns = [
    path("lessons", LessonViewSet.as_view({"get": "list"})),
    path("lessons/<uuid:id>/transcript", LessonViewSet.as_view({"get": "retrieve_transcript"})),
    path("dictionary", DictionaryViewSet.as_view({"get": "retrieve"})),
    re_path(r"^media/(?P<file_name>covers/[\w-]+\.(?:jpe?g|png|webp))$", serve_cover),
]
