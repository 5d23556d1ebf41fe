from django.urls import path

from pages import views

urlpatterns = [
    path("terms", views.show_terms, name="terms"),
    path("privacy", views.show_privacy_policy, name="privacy"),
    path("delete-account", views.request_deletion, name="request_deletion"),
    path("delete-account/confirm", views.confirm_deletion, name="confirm_deletion"),
]
