"""Each restriction is tested against a file, listener or run that the test itself creates."""

import os
import socket
import tempfile

import pytest

from tests.fixtures.prerequisites import requires_sandbox
from tests.fixtures.runner import SLEEP, start_run

pytestmark = requires_sandbox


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


@pytest.mark.parametrize(
    ("expression", "expected_output"),
    [
        pytest.param('new File("/tmp/other.txt").exists()', "false", id="file"),
        pytest.param(
            'new File("/proc").list((parent, name) -> name.matches("[0-9]+")).length',
            "1",
            id="process",
        ),
        pytest.param("new ServerSocket(4000).isBound()", "true", id="port"),
    ],
)
async def test_concurrent_run_is_invisible(run_client, run_main, expression, expected_output):
    other_run_id = await start_run(
        run_client,
        f'new FileWriter("/tmp/other.txt"); ServerSocket s = new ServerSocket(4000); {SLEEP}',
    )

    transcript = await run_main(f"System.out.print({expression});")
    await run_client.cancel_run(other_run_id)

    assert transcript.stdout == expected_output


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
