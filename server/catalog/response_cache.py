"""JSON responses that each process renders and compresses once per version of their data."""

import gzip
import hashlib
import threading
from collections.abc import Callable
from typing import NamedTuple

from django.core.cache import cache
from django.http import HttpRequest, HttpResponse
from django.utils.cache import get_conditional_response
from rest_framework.renderers import JSONRenderer

RENDER_LOCK = threading.Lock()


class CompressedBody(NamedTuple):
    gzip_content: bytes
    etag: str


def render_body(data: object) -> CompressedBody:
    content = JSONRenderer().render(data)
    # Weak, because the plain and the gzip representation share it.
    etag = f'W/"{hashlib.sha256(content).hexdigest()}"'
    return CompressedBody(gzip.compress(content, compresslevel=6), etag)


def get_or_render_body(
    get_cache_key: Callable[[], str], load_data: Callable[[], object]
) -> CompressedBody:
    """The key must change whenever the result of `load_data` does: entries never expire."""
    cache_key = get_cache_key()
    body: CompressedBody | None = cache.get(cache_key)
    if body is not None:
        return body
    # After a catalogChanged message, many apps request the same missing entry at once.
    with RENDER_LOCK:
        body = cache.get(cache_key) or render_body(load_data())
        # A write between the two queries would otherwise store new data under the old key.
        if get_cache_key() == cache_key:
            cache.set(cache_key, body, timeout=None)
    return body


def build_response(request: HttpRequest, body: CompressedBody) -> HttpResponse:
    headers = {"ETag": body.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        content = body.gzip_content
        headers["Content-Encoding"] = "gzip"
    else:
        content = gzip.decompress(body.gzip_content)
    response = HttpResponse(content, content_type="application/json", headers=headers)
    return get_conditional_response(request, etag=body.etag, response=response) or response
