import asyncio

from tests.fixtures.runner import create_main_request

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


async def test_simultaneous_runs_each_get_their_own_output(run_main):
    transcripts = await asyncio.gather(
        *(run_main(f"System.out.print({number});") for number in range(30))
    )

    assert [transcript.stdout for transcript in transcripts] == list(map(str, range(30)))
