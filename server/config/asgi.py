import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

from catalog.consumers import CatalogConsumer

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Origin is not checked: the socket is public and reads no cookie, and React Native's varies.
# django-stubs types `path` for HTTP views only.
websocket_router = URLRouter([path("ws/catalog", CatalogConsumer.as_asgi())])  # type: ignore[arg-type, list-item]

application = ProtocolTypeRouter({"http": get_asgi_application(), "websocket": websocket_router})
