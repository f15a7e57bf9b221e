import asyncio

import pytest

from demitasse.runs.schemas import JAVA_VERSIONS
from dev.harness.plain_java import compile_project, run_project
from dev.harness.run_client import RunClient
from dev.harness.run_requests import create_request
from tests.fixtures.prerequisites import get_jdks, require_version
from tests.fixtures.runner import open_running_server
from tests.runs.differential_cases import CASES

# These halve the CPU time of javac and do not affect what it produces.
QUICK_START_OPTIONS = ["-XX:TieredStopAtLevel=1", "-XX:+UseSerialGC"]

PARAMETERS = [
    (name, java_version)
    for name, case in CASES.items()
    for java_version in JAVA_VERSIONS
    if int(java_version) >= case.min_version
]


@pytest.fixture(scope="module")
async def unpooled_client(database_url):
    async with (
        open_running_server(database_url, RUN_POOL_SIZE="0") as server,
        RunClient(server.url) as client,
    ):
        yield client


def run_plain_java(request, main_class, directory):
    jdks = get_jdks()
    compile_project(request, jdks.newest, directory, QUICK_START_OPTIONS)
    result = run_project(request, main_class, jdks.by_version[request.java_version], directory)
    return result.stdout.decode(), result.stderr.decode(), result.returncode


def get_outcome(transcript):
    return transcript.stdout, transcript.stderr, transcript.done["exitCode"]


@pytest.mark.parametrize(("name", "java_version"), PARAMETERS)
async def test_output_and_exit_code_equal_those_of_plain_java(
    run_client, unpooled_client, tmp_path, name, java_version
):
    require_version(java_version, needs_own_jdk=True)
    case = CASES[name]
    request = create_request(case.files, java_version, case.args, case.stdin)

    expected, default_transcript, unpooled_transcript = await asyncio.gather(
        asyncio.to_thread(run_plain_java, request, case.main_class, tmp_path),
        run_client.execute_run(request),
        unpooled_client.execute_run(request),
    )

    assert get_outcome(default_transcript) == expected
    assert get_outcome(unpooled_transcript) == expected
