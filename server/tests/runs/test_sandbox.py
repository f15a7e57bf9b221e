"""Each guard is tried against a file, listener or run that the test itself creates."""

import os
import secrets
import socket
import tempfile

import pytest

from demitasse.run_worker.sandbox import MAX_DISK_BYTES, MAX_OPEN_FILE_COUNT, MAX_THREAD_COUNT
from demitasse.runs.schemas import JAVA_VERSIONS
from demitasse.runs.store import FINISHED_RUN_TTL_SECONDS
from dev.harness.waiting import wait_until
from tests.fixtures.runner import SLEEP, create_main_request, find_jvms, requires_sandbox

pytestmark = requires_sandbox


def create_loop_until_failure(statement):
    """Prints how often `statement` succeeded, and the type of its failure."""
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


@pytest.fixture
def host_file():
    """Readable by every user, so that only the sandbox can hide it."""
    with tempfile.NamedTemporaryFile(dir="/var/tmp") as file:
        os.fchmod(file.fileno(), 0o644)
        yield file.name


async def test_host_file_is_invisible(run_main, host_file):
    transcript = await run_main(f'System.out.print(new File("{host_file}").exists());')

    assert transcript.stdout == "false"


async def test_only_the_private_tree_is_writable(run_main):
    transcript = await run_main("""
        for (String path : new String[] {"/", "/etc", "/etc/hosts", "/dev", "/usr/lib",
                System.getProperty("java.home"), "/tmp", "."})
            if (Files.isWritable(Paths.get(path))) System.out.println(path);""")

    assert transcript.stdout.split() == ["/tmp", "."]


async def test_worker_environment_is_invisible(run_main):
    transcript = await run_main("System.out.print(new TreeSet<>(System.getenv().keySet()));")

    assert transcript.stdout == "[LANG, MALLOC_ARENA_MAX, PWD]"


async def test_program_inherits_no_descriptor_but_its_standard_streams(run_main):
    transcript = await run_main(
        """
        for (File link : new File("/proc/self/fd").listFiles())
            if (link.exists()) System.out.println(Files.readSymbolicLink(link.toPath()));""",
        args="unpooled",
    )

    kinds = [target.partition(":")[0] for target in transcript.stdout.split() if ":" in target]
    assert kinds == ["pipe"] * 3


async def test_standard_input_opens_as_a_device(run_main):
    transcript = await run_main(
        'System.out.print(new FileInputStream("/dev/stdin").read());', stdin="A"
    )

    assert transcript.stdout == "65"


async def test_host_listener_is_unreachable(run_main):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        transcript = await run_main(f'new Socket("127.0.0.1", {listener.getsockname()[1]});')

    assert "java.net.ConnectException" in transcript.stderr


async def test_loopback_is_the_only_network_interface(run_main):
    transcript = await run_main("""
        for (NetworkInterface item : Collections.list(NetworkInterface.getNetworkInterfaces()))
            System.out.println(item.getName());""")

    assert transcript.stdout == "lo\n"


async def test_concurrent_run_is_invisible(run_client, run_main):
    other_run_id = await run_client.submit_run(
        create_main_request(
            f'new FileWriter("/tmp/other.txt"); ServerSocket s = new ServerSocket(4000); {SLEEP}'
        )
    )
    await run_client.wait_for_event(other_run_id, "stdout")

    transcript = await run_main("""
        System.out.println(new File("/tmp/other.txt").exists());
        System.out.println(new File("/proc").list((parent, name) -> name.matches("[0-9]+")).length);
        System.out.println(new ServerSocket(4000).isBound());""")
    await run_client.cancel_run(other_run_id)

    assert transcript.stdout.split() == ["false", "1", "true"]


@pytest.mark.parametrize("java_version", ["8", "25"])
async def test_child_process_cannot_start(run_main, java_version):
    transcript = await run_main(
        'new ProcessBuilder(System.getProperty("java.home") + "/bin/java").start();',
        java_version=java_version,
    )

    assert "Operation not permitted" in transcript.stderr


@pytest.mark.parametrize(
    "expected_line", ["Seccomp:\t2", "NoNewPrivs:\t1", "CapEff:\t0000000000000000"]
)
async def test_process_status_shows_the_restriction(run_main, expected_line):
    transcript = await run_main(
        'Files.lines(Paths.get("/proc/self/status")).forEach(System.out::println);'
    )

    assert expected_line in transcript.stdout.splitlines()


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


async def test_busy_program_loses_priority(run_client, shared_worker):
    marker = secrets.token_hex()
    run_id = await run_client.submit_run(create_main_request("while (true) {}", args=marker))
    await wait_until(lambda: find_jvms(shared_worker, marker))
    (jvm,) = find_jvms(shared_worker, marker)
    worker_niceness = os.getpriority(os.PRIO_PROCESS, shared_worker.popen.pid)

    await wait_until(lambda: os.getpriority(os.PRIO_PROCESS, jvm.pid) > worker_niceness)

    await run_client.cancel_run(run_id)
    assert (await run_client.read_transcript(run_id)).status == "cancelled"


async def test_file_does_not_outlive_its_run(run_main):
    source = 'System.out.print(new File("/tmp/marker.txt").createNewFile());'
    await run_main(source)

    assert (await run_main(source)).stdout == "true"


async def test_code_does_not_outlive_its_run_in_redis_or_a_log(run_main, shared_server, redis):
    marker = f"marker{secrets.token_hex()}"

    await run_main(f"int {marker};", args=marker, stdin=marker)

    keys = [key async for key in redis.scan_iter(f"{shared_server.key_prefix}:*", count=1000)]
    hashes = [await redis.hgetall(key) for key in keys if await redis.type(key) == b"hash"]
    logs = [process.read_log() for process in shared_server.processes]
    assert hashes
    assert marker not in str([hashes, logs])


async def test_events_expire_shortly_after_done(run_client, shared_server, redis):
    run_id = await run_client.submit_run(create_main_request(""))
    await run_client.read_transcript(run_id)

    keys = await redis.keys(f"{shared_server.key_prefix}:run:{run_id}*")

    lifetimes = [await redis.ttl(key) for key in keys]
    assert [0 < seconds <= FINISHED_RUN_TTL_SECONDS for seconds in lifetimes] == [True, True]
