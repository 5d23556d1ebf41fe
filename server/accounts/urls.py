from django.urls import path

from accounts.views import AccountViewSet, SignInViewSet

urlpatterns = [
    path("auth/code", SignInViewSet.as_view({"post": "send_code"})),
    path("auth/verify", SignInViewSet.as_view({"post": "verify_code"})),
    path("auth/logout", AccountViewSet.as_view({"post": "revoke_token"})),
    path("auth/account", AccountViewSet.as_view({"get": "retrieve", "delete": "destroy"})),
]
