from django.urls import path

from catalog.views import DictionaryViewSet, LessonViewSet

urlpatterns = [
    path("lessons", LessonViewSet.as_view({"get": "list"})),
    path("lessons/<uuid:id>/transcript", LessonViewSet.as_view({"get": "retrieve_transcript"})),
    path("dictionary", DictionaryViewSet.as_view({"get": "retrieve"})),
]
