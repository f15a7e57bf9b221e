from pathlib import Path

from demitasse.errors import ConfigurationError
from demitasse.run_worker.jdks import Jdk
from demitasse.run_worker.jvm_options import get_program_options
from demitasse.run_worker.pipes import read_available_bytes
from demitasse.run_worker.process import Launcher, LaunchRequest


async def verify_launch(launcher: Launcher, jdk: Jdk, archive: Path) -> None:
    """Starts a JVM as a run would, and fails if it cannot start or cannot map its archive."""
    arguments = [*get_program_options(jdk, archive), "-Xshare:on", "-version"]
    process = launcher.start_process(LaunchRequest(jdk, "program", arguments, [archive]))
    try:
        await process.wait_for_exit()
        output = b"".join(
            read_available_bytes(pipe) or b"" for pipe in (process.stdout, process.stderr)
        )
    finally:
        await process.release_resources()
    if b"Runtime Environment" not in output:
        reason = " ".join(output.decode(errors="replace").split())
        raise ConfigurationError(f"{jdk.java} does not start in the sandbox: {reason}")
