"""The API alone: runs stay queued, because the announced worker does not exist."""

import asyncio
import hashlib
import json
import posixpath
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from demitasse.runs import schemas
from demitasse.runs.store import RunStore
from tests.fixtures.api import create_auth_headers

MAIN_FILE = {"path": "Main.java", "content": "class Main {}"}
BODY = {"javaVersion": "21", "files": [MAIN_FILE], "mainFile": "Main.java"}


def add_files(*paths, content=""):
    return {"files": [MAIN_FILE, *({"path": path, "content": content} for path in paths)]}


@pytest.fixture
async def store(redis, settings):
    store = RunStore(redis, settings.redis_key_prefix)
    await store.announce_worker()
    await redis.persist(f"{settings.redis_key_prefix}:runs:worker")
    return store


@pytest.fixture
async def run_id(client, store):
    return (await client.post("/runs", json=BODY)).json()["runId"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"javaVersion": "9"}, "javaVersion"),
        ({"javaVersion": 21}, "javaVersion"),
        ({"files": []}, "files"),
        (add_files("../Escape.java"), "files.1.path"),
        (add_files("a/../../Escape.java"), "files.1.path"),
        (add_files("/etc/Absolute.java"), "files.1.path"),
        (add_files("a\\B.java"), "files.1.path"),
        (add_files("A\0.java"), "files.1.path"),
        (add_files("Main.class"), "files.1.path"),
        (add_files("é" * 130 + ".java"), "files.1.path"),
        (add_files("Main.java"), "files"),
        (add_files("Main.java/Inner.java"), "files"),
        (add_files(*(f"{index}.txt" for index in range(schemas.MAX_FILE_COUNT))), "files"),
        (add_files("a.txt", content="x" * (schemas.MAX_FILE_BYTES + 1)), "files.1.content"),
        (
            add_files(
                *(f"{index}.txt" for index in range(8)), content="x" * schemas.MAX_FILE_BYTES
            ),
            "files",
        ),
        ({"mainFile": "Missing.java"}, "mainFile"),
        ({**add_files("a.txt"), "mainFile": "a.txt"}, "mainFile"),
        ({"args": '"unbalanced'}, "args"),
        ({"args": "a\0"}, "args"),
        ({"args": "a" * (schemas.MAX_ARGS_BYTES + 1)}, "args"),
        ({"stdin": "é" * (schemas.MAX_STDIN_BYTES // 2 + 1)}, "stdin"),
        ({"stdin": "\ud800"}, "stdin"),
    ],
)
async def test_invalid_input_is_refused_with_the_name_of_its_field(client, fields, expected_field):
    response = await client.post(
        "/runs", content=json.dumps(BODY | fields), headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"{expected_field}: ")


@given(st.lists(st.sampled_from(["a", ".", "..", "/", "\\", " ", ".java"]), max_size=8))
def test_accepted_path_stays_inside_the_project(fragments):
    path = "".join(fragments) + ".java"
    with suppress(ValidationError):
        schemas.RunFile(path=path, content="")
        assert posixpath.normpath(posixpath.join("/project", path)) == f"/project/{path}"


async def test_run_is_refused_without_a_worker(client):
    response = await client.post("/runs", json=BODY)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_full_queue_answers_429(client, settings, store):
    settings.max_queued_run_count = 3

    responses = await asyncio.gather(*(client.post("/runs", json=BODY) for _ in range(5)))

    codes = [response.json().get("code") for response in responses]
    assert (codes.count(None), codes.count("queue_full")) == (3, 2)
    assert {response.status_code for response in responses} == {202, 429}


async def test_install_with_too_many_unfinished_runs_is_refused(client, settings, run_id):
    settings.max_unfinished_runs_per_install = 1

    response = await client.post("/runs", json=BODY)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_finished_run_does_not_count_against_its_install(client, settings, run_id):
    settings.max_unfinished_runs_per_install = 1
    await client.post(f"/runs/{run_id}/cancel")

    assert (await client.post("/runs", json=BODY)).status_code == 202


async def test_install_is_rate_limited(client, settings, store):
    settings.runs_per_minute_per_install = 1
    await client.post("/runs", json=BODY)

    response = await client.post("/runs", json=BODY)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_address_is_rate_limited_across_installs(client, settings, store):
    settings.runs_per_minute_per_address = 1
    await client.post("/runs", json=BODY)

    response = await client.post("/runs", json=BODY, headers=create_auth_headers())

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_event_streams_are_rate_limited(client, settings, run_id):
    settings.runs_per_minute_per_address = 1
    await client.post(f"/runs/{run_id}/cancel")

    responses = [await client.get(f"/runs/{run_id}/events") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


async def test_300_installs_behind_one_address_are_accepted(client, store):
    responses = [
        await client.post("/runs", json=BODY, headers=create_auth_headers()) for _ in range(300)
    ]

    assert {response.status_code for response in responses} == {202}


@pytest.mark.parametrize(("method", "action"), [("GET", "events"), ("POST", "cancel")])
async def test_another_install_cannot_reach_a_run(client, run_id, method, action):
    response = await client.request(
        method, f"/runs/{run_id}/{action}", headers=create_auth_headers()
    )

    assert response.status_code == 404


async def test_run_id_cannot_address_another_key(client, run_id):
    response = await client.get(f"/runs/{run_id}:events/events")

    assert response.status_code == 404


async def test_malformed_last_event_id_is_refused(client, run_id):
    response = await client.get(f"/runs/{run_id}/events", headers={"Last-Event-ID": "$"})

    assert response.json()["message"].startswith("Last-Event-ID: ")


async def test_run_can_be_claimed_only_once(store, run_id):
    requests = await asyncio.gather(store.claim_run(run_id), store.claim_run(run_id))

    assert requests.count(None) == 1


async def test_run_cancelled_in_the_queue_cannot_be_claimed(client, store, run_id):
    await client.post(f"/runs/{run_id}/cancel")

    assert await store.claim_run(run_id) is None


async def test_queued_run_whose_lease_expires_fails(client, redis, settings, run_id):
    await redis.delete(f"{settings.redis_key_prefix}:run:{run_id}:lease")

    response = await client.get(f"/runs/{run_id}/events")

    assert '"status":"failed"' in response.text


async def test_install_token_is_stored_hashed(redis, settings, install_token, run_id):
    stored = await redis.hget(f"{settings.redis_key_prefix}:run:{run_id}", "install_id")

    assert stored.decode() == hashlib.sha256(install_token.encode()).hexdigest()


async def test_api_is_not_ready_without_a_worker(client):
    assert (await client.get("/ready")).status_code == 503


async def test_api_is_ready_with_a_worker(client, store):
    assert (await client.get("/ready")).status_code == 204
