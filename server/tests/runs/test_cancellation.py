import asyncio
import secrets

from dev.harness.process_tree import read_process
from dev.harness.waiting import wait_until
from tests.fixtures.prerequisites import requires_sandbox
from tests.fixtures.runner import SLEEP, create_main_request, find_jvms, start_run


async def test_cancel_while_running_keeps_the_output_so_far(run_client):
    run_id = await start_run(run_client, SLEEP)

    await run_client.cancel_run(run_id)

    transcript = await run_client.read_transcript(run_id)
    assert (transcript.status, transcript.stdout) == ("cancelled", "started")


@requires_sandbox
async def test_cancel_while_running_kills_the_jvm(run_client, shared_worker):
    marker = secrets.token_hex()
    run_id = await start_run(run_client, SLEEP, args=marker)
    (jvm,) = find_jvms(shared_worker, marker)

    await run_client.cancel_run(run_id)

    await wait_until(lambda: read_process(jvm.pid) is None)


async def test_cancel_after_done_changes_nothing(run_client):
    run_id = await run_client.submit_run(create_main_request(""))
    transcript = await run_client.read_transcript(run_id)

    await run_client.cancel_run(run_id)

    assert await run_client.read_transcript(run_id) == transcript


async def test_cancel_in_any_phase_ends_in_exactly_one_done(run_client):
    async def cancel_run_in_phase(phase):
        run_id = await run_client.submit_run(create_main_request(SLEEP, args="unpooled"))
        await run_client.wait_for_event(run_id, "phase", phase=phase)
        await asyncio.gather(run_client.cancel_run(run_id), run_client.cancel_run(run_id))
        return await run_client.read_transcript(run_id)

    transcripts = await asyncio.gather(
        *map(cancel_run_in_phase, ["queued", "compiling", "running"] * 4)
    )

    assert {transcript.status for transcript in transcripts} == {"cancelled"}
