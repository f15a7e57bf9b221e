"""Admission to the queue, its order, and the claim of a run."""

import asyncio

import httpx
import pytest

from tests.fixtures.api import create_auth_headers
from tests.fixtures.run_queue import RUN_BODY


@pytest.fixture
async def other_address_client(app):
    """The in-process transport reports this client address; it opens no connection."""
    transport = httpx.ASGITransport(app, client=("192.0.2.1", 1))
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        yield client


async def submit_from_new_install(client):
    return await client.post("/runs", json=RUN_BODY, headers=create_auth_headers())


async def test_run_is_rejected_without_a_worker(client):
    response = await client.post("/runs", json=RUN_BODY)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_full_queue_returns_429(client, settings, run_store):
    settings.max_queued_run_count = 3

    responses = await asyncio.gather(*(client.post("/runs", json=RUN_BODY) for _ in range(5)))

    codes = [response.json().get("code") for response in responses]
    assert (codes.count(None), codes.count("queue_full")) == (3, 2)
    assert {response.status_code for response in responses} == {202, 429}


async def test_install_with_too_many_unfinished_runs_is_rejected(client, settings, queued_run_id):
    settings.max_unfinished_runs_per_install = 1

    response = await client.post("/runs", json=RUN_BODY)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_finished_run_does_not_count_against_its_install(client, settings, queued_run_id):
    settings.max_unfinished_runs_per_install = 1
    await client.post(f"/runs/{queued_run_id}/cancel")

    assert (await client.post("/runs", json=RUN_BODY)).status_code == 202


async def test_address_with_too_many_unfinished_runs_is_rejected(client, settings, queued_run_id):
    settings.max_unfinished_runs_per_address = 1

    response = await submit_from_new_install(client)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_finished_run_does_not_count_against_its_address(client, settings, queued_run_id):
    settings.max_unfinished_runs_per_address = 1
    await client.post(f"/runs/{queued_run_id}/cancel")

    assert (await submit_from_new_install(client)).status_code == 202


async def test_one_address_cannot_fill_the_queue(client, other_address_client, settings, run_store):
    for _ in range(settings.max_queued_run_count):
        await submit_from_new_install(client)

    assert (await submit_from_new_install(other_address_client)).status_code == 202


async def test_run_is_queued_before_the_backlog_of_a_busier_address(
    client, other_address_client, redis, run_store
):
    backlog = [await submit_from_new_install(client) for _ in range(100)]

    response = await submit_from_new_install(other_address_client)

    queue_index = await redis.zrank(run_store.queue_name, response.json()["runId"])
    assert queue_index < len(backlog) / 2


async def test_run_does_not_pass_an_earlier_run_of_its_address(client, redis, run_store):
    responses = [await submit_from_new_install(client) for _ in range(100)]
    *finished_ids, waiting_id = (response.json()["runId"] for response in responses)
    for run_id in finished_ids:
        await run_store.abort_run(run_id, await run_store.get_state(run_id), "cancelled")

    later_id = (await submit_from_new_install(client)).json()["runId"]

    waiting_score, later_score = await redis.zmscore(run_store.queue_name, [waiting_id, later_id])
    assert later_score > waiting_score


async def test_install_is_rate_limited(client, settings, run_store):
    settings.runs_per_minute_per_install = 1
    await client.post("/runs", json=RUN_BODY)

    response = await client.post("/runs", json=RUN_BODY)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_address_is_rate_limited_across_installs(client, settings, run_store):
    settings.runs_per_minute_per_address = 1
    await client.post("/runs", json=RUN_BODY)

    response = await submit_from_new_install(client)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_event_streams_are_rate_limited(client, settings, queued_run_id):
    settings.runs_per_minute_per_address = 1
    await client.post(f"/runs/{queued_run_id}/cancel")

    responses = [await client.get(f"/runs/{queued_run_id}/events") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


async def test_300_installs_behind_one_address_are_accepted(client, run_store):
    responses = [await submit_from_new_install(client) for _ in range(300)]

    assert {response.status_code for response in responses} == {202}


async def test_run_can_be_claimed_only_once(run_store, queued_run_id):
    requests = await asyncio.gather(
        run_store.claim_run(queued_run_id), run_store.claim_run(queued_run_id)
    )

    assert requests.count(None) == 1


async def test_run_cancelled_in_the_queue_cannot_be_claimed(client, run_store, queued_run_id):
    await client.post(f"/runs/{queued_run_id}/cancel")

    assert await run_store.claim_run(queued_run_id) is None


async def test_queued_run_whose_lease_expires_fails(client, redis, settings, queued_run_id):
    await redis.delete(f"{settings.redis_key_prefix}:run:{queued_run_id}:lease")

    response = await client.get(f"/runs/{queued_run_id}/events")

    assert '"status":"failed"' in response.text
