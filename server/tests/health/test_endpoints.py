async def test_api_is_not_ready_without_a_worker(client):
    assert (await client.get("/ready")).status_code == 503


async def test_api_is_ready_with_a_worker(client, run_store):
    assert (await client.get("/ready")).status_code == 204
