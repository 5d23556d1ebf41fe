import socket

import pytest


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def closed_port():
    """A reserved local port that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def unresponsive_port():
    """A local port that accepts connections and never replies."""
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        yield server_socket.getsockname()[1]
