import os
import secrets

import pytest

from demitasse.run_worker.sandbox import MAX_DISK_BYTES, MAX_OPEN_FILE_COUNT, MAX_THREAD_COUNT
from demitasse.runs.schemas import JAVA_VERSIONS
from dev.harness.waiting import wait_until
from tests.fixtures.prerequisites import requires_sandbox
from tests.fixtures.runner import SLEEP, create_main_request, find_jvms

pytestmark = requires_sandbox


def create_loop_until_failure(statement):
    """The loop prints the success count of `statement` and the type of its failure."""
    return f"""
        List<Object> retained = new ArrayList<>();
        int count = 0;
        try {{ for (; count < 100_000; count++) {{ {statement} }} }}
        catch (Throwable error) {{
            System.out.println(count);
            System.out.println(error.getClass().getName());
        }}
        Runtime.getRuntime().halt(0);"""


def parse_failure(transcript):
    count, error_name = transcript.stdout.split()
    return int(count), error_name


async def test_heap_is_bounded(run_main):
    transcript = await run_main(create_loop_until_failure("retained.add(new byte[16 << 20]);"))

    count, error_name = parse_failure(transcript)
    assert 8 <= count <= 16
    assert error_name == "java.lang.OutOfMemoryError"


async def test_native_memory_is_bounded(run_main):
    transcript = await run_main(
        """java.lang.reflect.Field field = sun.misc.Unsafe.class.getDeclaredField("theUnsafe");
        field.setAccessible(true);"""
        + create_loop_until_failure(
            "((sun.misc.Unsafe) field.get(null)).allocateMemory(64 << 20);"
        ),
        java_version="11",
    )

    count, error_name = parse_failure(transcript)
    assert count < 16
    assert error_name == "java.lang.OutOfMemoryError"


@pytest.mark.parametrize("java_version", JAVA_VERSIONS)
async def test_thread_with_a_256_megabyte_stack_starts(run_main, java_version):
    transcript = await run_main(
        'new Thread(null, () -> System.out.print("ran"), "deep", 1 << 28).start();',
        java_version=java_version,
    )

    assert transcript.stdout == "ran"


async def test_threads_are_bounded(run_main):
    transcript = await run_main(
        create_loop_until_failure(
            "new Thread(java.util.concurrent.locks.LockSupport::park).start();"
        )
    )

    count, error_name = parse_failure(transcript)
    assert 200 < count < MAX_THREAD_COUNT
    assert error_name == "java.lang.OutOfMemoryError"


async def test_open_files_are_bounded(run_main):
    transcript = await run_main(
        create_loop_until_failure('retained.add(new FileInputStream("Main.java"));')
    )

    count, error_name = parse_failure(transcript)
    assert 200 < count < MAX_OPEN_FILE_COUNT
    assert error_name == "java.io.FileNotFoundException"


async def test_disk_is_bounded(run_main):
    transcript = await run_main(
        create_loop_until_failure('Files.write(Paths.get("file" + count), new byte[1 << 20]);')
    )

    assert parse_failure(transcript)[0] == MAX_DISK_BYTES // 2**20 - 1


async def test_file_count_is_bounded(run_main):
    transcript = await run_main(
        f'for (int i = 0; i < 20_000; i++) new File("file" + i).createNewFile(); {SLEEP}'
    )

    assert transcript.status == "runtimeError"
    assert "too many files" in transcript.stderr


async def test_cpu_bound_program_gets_a_higher_niceness(run_client, shared_worker):
    marker = secrets.token_hex()
    run_id = await run_client.submit_run(create_main_request("while (true) {}", args=marker))
    await wait_until(lambda: find_jvms(shared_worker, marker))
    (jvm,) = find_jvms(shared_worker, marker)
    worker_niceness = os.getpriority(os.PRIO_PROCESS, shared_worker.popen.pid)

    await wait_until(lambda: os.getpriority(os.PRIO_PROCESS, jvm.pid) > worker_niceness)

    await run_client.cancel_run(run_id)
    assert (await run_client.read_transcript(run_id)).status == "cancelled"
