def test_health_answers_without_the_database(client):
    assert client.get("/health").json() == {"status": "ok"}
