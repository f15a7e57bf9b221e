"""Validation and ownership of run requests."""

import hashlib
import json
import posixpath
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from demitasse.runs import schemas
from tests.fixtures.api import JSON_HEADERS, create_auth_headers
from tests.fixtures.run_queue import MAIN_FILE, RUN_BODY


def create_files_field(*paths, content=""):
    return {"files": [MAIN_FILE, *({"path": path, "content": content} for path in paths)]}


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"javaVersion": "9"}, "javaVersion"),
        ({"javaVersion": 21}, "javaVersion"),
        ({"files": []}, "files"),
        (create_files_field("../Escape.java"), "files.1.path"),
        (create_files_field("a/../../Escape.java"), "files.1.path"),
        (create_files_field("/etc/Absolute.java"), "files.1.path"),
        (create_files_field("a\\B.java"), "files.1.path"),
        (create_files_field("A\0.java"), "files.1.path"),
        (create_files_field("Main.class"), "files.1.path"),
        (create_files_field("é" * 130 + ".java"), "files.1.path"),
        (create_files_field("Main.java"), "files"),
        (create_files_field("Main.java/Inner.java"), "files"),
        (create_files_field(*(f"{index}.txt" for index in range(schemas.MAX_FILE_COUNT))), "files"),
        (
            create_files_field("a.txt", content="x" * (schemas.MAX_FILE_BYTES + 1)),
            "files.1.content",
        ),
        (
            create_files_field(
                *(f"{index}.txt" for index in range(8)), content="x" * schemas.MAX_FILE_BYTES
            ),
            "files",
        ),
        ({"mainFile": "Missing.java"}, "mainFile"),
        ({**create_files_field("a.txt"), "mainFile": "a.txt"}, "mainFile"),
        ({"args": '"unbalanced'}, "args"),
        ({"args": "a\0"}, "args"),
        ({"args": "a" * (schemas.MAX_ARGS_BYTES + 1)}, "args"),
        ({"stdin": "é" * (schemas.MAX_STDIN_BYTES // 2 + 1)}, "stdin"),
        ({"stdin": "\ud800"}, "stdin"),
    ],
)
async def test_invalid_input_is_rejected_with_the_name_of_its_field(client, fields, expected_field):
    response = await client.post(
        "/runs", content=json.dumps(RUN_BODY | fields), headers=JSON_HEADERS
    )

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"{expected_field}: ")


@given(st.lists(st.sampled_from(["a", ".", "..", "/", "\\", " ", ".java"]), max_size=8))
def test_accepted_path_stays_inside_the_project(fragments):
    path = "".join(fragments) + ".java"
    with suppress(ValidationError):
        schemas.RunFile(path=path, content="")
        assert posixpath.normpath(posixpath.join("/project", path)) == f"/project/{path}"


@pytest.mark.parametrize(("method", "action"), [("GET", "events"), ("POST", "cancel")])
async def test_another_install_cannot_access_a_run(client, queued_run_id, method, action):
    response = await client.request(
        method, f"/runs/{queued_run_id}/{action}", headers=create_auth_headers()
    )

    assert response.status_code == 404


async def test_run_id_cannot_address_another_key(client, queued_run_id):
    response = await client.get(f"/runs/{queued_run_id}:events/events")

    assert response.status_code == 404


async def test_malformed_last_event_id_is_rejected(client, queued_run_id):
    response = await client.get(f"/runs/{queued_run_id}/events", headers={"Last-Event-ID": "$"})

    assert response.json()["message"].startswith("Last-Event-ID: ")


async def test_install_token_is_stored_hashed(redis, settings, install_token, queued_run_id):
    stored = await redis.hget(f"{settings.redis_key_prefix}:run:{queued_run_id}", "install_id")

    assert stored.decode() == hashlib.sha256(install_token.encode()).hexdigest()
