import os
from typing import cast

from a2wsgi import WSGIMiddleware
from a2wsgi.wsgi_typing import WSGIApp
from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.wsgi import get_wsgi_application
from django.urls import path

from catalog.consumers import CatalogConsumer

HTTP_THREAD_COUNT = 10

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Every view is synchronous. Django's ASGI handler would start a thread and a PostgreSQL
# connection for each concurrent request; a fixed thread pool bounds both and is much faster.
http_application = WSGIMiddleware(
    cast(WSGIApp, get_wsgi_application()),
    workers=HTTP_THREAD_COUNT,
    # Unbounded, because a full queue would block its thread for ever after a disconnect.
    send_queue_size=0,
)

# Origin is not checked: the socket is public and reads no cookie, and React Native's varies.
# django-stubs types `path` for HTTP views only.
websocket_router = URLRouter([path("ws/catalog", CatalogConsumer.as_asgi())])  # type: ignore[arg-type, list-item]

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_router})
