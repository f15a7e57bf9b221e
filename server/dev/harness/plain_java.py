"""The reference that the runner is compared with: a cold javac, then a cold java."""

import shlex
import subprocess
from collections.abc import Sequence
from pathlib import Path

from demitasse.run_worker.jdks import Jdk
from demitasse.runs.schemas import RunRequest

_ENVIRONMENT = {"LANG": "C.UTF-8"}


def _write_project(request: RunRequest, directory: Path) -> list[Path]:
    """Returns the paths of the sources."""
    for file in request.files:
        path = directory / "project" / file.path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(file.content.encode())
    return [directory / "project" / file.path for file in request.files if file.is_source]


def compile_project(
    request: RunRequest, jdk: Jdk, directory: Path, jvm_options: Sequence[str] = ()
) -> None:
    # The javac of JDK 8 has no --release option, and needs none for its own version.
    release_options = ["--release", request.java_version] if jdk.version > 8 else []
    command = [
        str(jdk.home / "bin/javac"),
        *(f"-J{option}" for option in jvm_options),
        "-g",
        *release_options,
        "-d",
        "classes",
    ]
    (directory / "classes").mkdir()
    sources = map(str, _write_project(request, directory))
    result = subprocess.run(
        [*command, *sources], cwd=directory, env=_ENVIRONMENT, capture_output=True, text=True
    )
    if result.returncode != 0:
        raise RuntimeError(f"javac failed:\n{result.stderr}")


def run_project(
    request: RunRequest, main_class: str, jdk: Jdk, directory: Path
) -> subprocess.CompletedProcess[bytes]:
    return subprocess.run(
        [str(jdk.java), "-cp", "../classes:.", main_class, *shlex.split(request.args)],
        cwd=directory / "project",
        env=_ENVIRONMENT,
        input=request.stdin.encode(),
        capture_output=True,
    )
