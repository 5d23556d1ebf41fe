"""JSON responses that each process renders and compresses once per version of their data."""

import gzip
import hashlib
from collections.abc import Callable
from typing import NamedTuple

from django.core.cache import cache
from django.http import HttpRequest, HttpResponse
from django.utils.cache import get_conditional_response
from rest_framework.renderers import JSONRenderer


class CompressedBody(NamedTuple):
    gzip_content: bytes
    etag: str


def render_body(data: object) -> CompressedBody:
    content = JSONRenderer().render(data)
    # Weak, because the plain and the gzip representation share it.
    etag = f'W/"{hashlib.sha256(content).hexdigest()}"'
    return CompressedBody(gzip.compress(content, compresslevel=6), etag)


def get_cached_response(
    request: HttpRequest, *, cache_key: str, load_data: Callable[[], object]
) -> HttpResponse:
    """`cache_key` must change whenever the result of `load_data` does: entries never expire."""
    body: CompressedBody | None = cache.get(cache_key)
    if body is None:
        body = render_body(load_data())
        cache.set(cache_key, body, timeout=None)

    headers = {"ETag": body.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        content = body.gzip_content
        headers["Content-Encoding"] = "gzip"
    else:
        content = gzip.decompress(body.gzip_content)
    response = HttpResponse(content, content_type="application/json", headers=headers)
    return get_conditional_response(request, etag=body.etag, response=response) or response
