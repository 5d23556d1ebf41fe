import asyncio

import pytest

from benchmarks.support.http_load import generate_load
from benchmarks.support.production_server import run_production_server


@pytest.mark.django_db(transaction=True)
def test_server_answers_more_clients_than_postgresql_has_connections():
    with run_production_server() as port:
        result = asyncio.run(generate_load(port, "/lessons", client_count=120, duration_sec=1))

    assert result.latencies_sec
    assert result.error_count == 0
