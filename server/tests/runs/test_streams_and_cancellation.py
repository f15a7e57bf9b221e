import asyncio
import secrets

from dev.harness.process_tree import read_process
from dev.harness.waiting import wait_until
from tests.fixtures.runner import SLEEP, create_main_request, find_jvms, requires_sandbox

SLOW_OUTPUT = 'System.out.print("first"); Thread.sleep(300); System.out.print("second");'


async def test_finished_run_replays_from_the_start(run_client):
    run_id = await run_client.submit_run(create_main_request(SLOW_OUTPUT))
    live_transcript = await run_client.read_transcript(run_id)

    assert await run_client.read_transcript(run_id) == live_transcript


async def test_disconnected_client_resumes_after_its_last_event(run_client):
    run_id = await run_client.submit_run(create_main_request(SLOW_OUTPUT))
    first_event = await run_client.wait_for_event(run_id, "stdout")

    transcript = await run_client.read_transcript(run_id, first_event.id)

    assert first_event.data["text"] + transcript.stdout == "firstsecond"
    assert transcript.status == "succeeded"


async def test_stream_resumed_after_done_ends_empty(run_client):
    run_id = await run_client.submit_run(create_main_request(""))
    done_event = await run_client.wait_for_event(run_id, "done")

    assert (await run_client.read_transcript(run_id, done_event.id)).events == []


async def test_cancel_while_running_keeps_the_output_so_far(run_client):
    run_id = await run_client.submit_run(create_main_request(SLEEP))
    await run_client.wait_for_event(run_id, "stdout")

    await run_client.cancel_run(run_id)

    transcript = await run_client.read_transcript(run_id)
    assert (transcript.status, transcript.stdout.strip()) == ("cancelled", "started")


@requires_sandbox
async def test_cancel_while_running_kills_the_jvm(run_client, shared_worker):
    marker = secrets.token_hex()
    run_id = await run_client.submit_run(create_main_request(SLEEP, args=marker))
    await run_client.wait_for_event(run_id, "stdout")
    (jvm,) = find_jvms(shared_worker, marker)

    await run_client.cancel_run(run_id)

    # Shorter than the run timeout, which would also kill it.
    await wait_until(lambda: read_process(jvm.pid) is None, timeout_seconds=5)


async def test_cancel_after_done_changes_nothing(run_client):
    run_id = await run_client.submit_run(create_main_request(""))
    transcript = await run_client.read_transcript(run_id)

    await run_client.cancel_run(run_id)

    assert await run_client.read_transcript(run_id) == transcript


async def test_cancel_at_any_moment_ends_in_exactly_one_done(run_client):
    async def cancel_run_in_phase(phase):
        run_id = await run_client.submit_run(create_main_request(SLEEP, args="unpooled"))
        await run_client.wait_for_event(run_id, "phase", phase=phase)
        await asyncio.gather(run_client.cancel_run(run_id), run_client.cancel_run(run_id))
        return await run_client.read_transcript(run_id)

    transcripts = await asyncio.gather(
        *map(cancel_run_in_phase, ["queued", "compiling", "running"] * 4)
    )

    assert {transcript.status for transcript in transcripts} == {"cancelled"}


async def test_simultaneous_runs_each_get_their_own_output(run_main):
    transcripts = await asyncio.gather(
        *(run_main(f"System.out.print({number});") for number in range(30))
    )

    assert [transcript.stdout for transcript in transcripts] == list(map(str, range(30)))
