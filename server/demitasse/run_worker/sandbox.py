"""Starts each JVM in its own bubblewrap sandbox. docs/security.md describes the result."""

import os
import shutil
from contextlib import ExitStack
from functools import cache
from io import FileIO
from pathlib import Path

from demitasse.errors import ConfigurationError
from demitasse.run_worker.jdks import Jdk
from demitasse.run_worker.process import (
    CLASSES_DIRECTORY,
    PROJECT_DIRECTORY,
    LaunchRequest,
    Process,
)
from demitasse.run_worker.sandboxed_process import MAX_CPU_SECONDS, SandboxedProcess
from demitasse.run_worker.seccomp import compile_filter

MEBIBYTE = 1024 * 1024
MAX_DISK_BYTES = 64 * MEBIBYTE
MAX_THREAD_COUNT = 256
MAX_OPEN_FILE_COUNT = 256

_NOBODY_ID = 65534

# prlimit runs inside the sandbox, where the thread limit counts this sandbox alone.
_COMMON_LIMITS = [f"--nproc={MAX_THREAD_COUNT}", f"--nofile={MAX_OPEN_FILE_COUNT}", "--core=0"]
_LIMITS_BY_ROLE = {
    # The CPU limit is a fallback for SandboxedProcess.enforce_limits.
    "program": [*_COMMON_LIMITS, f"--as={1280 * MEBIBYTE}", f"--cpu={MAX_CPU_SECONDS + 5}"],
    "compiler": [*_COMMON_LIMITS, f"--as={2048 * MEBIBYTE}"],
}

_ETC_FILES = {
    "/etc/passwd": b"student:x:1000:1000::/tmp:/nonexistent\n",
    "/etc/hosts": b"127.0.0.1 localhost sandbox\n::1 localhost\n",
}

# No --new-session: Process starts a session without a terminal, and kills it as one group.
_ISOLATION_OPTIONS = [
    *("--unshare-all", "--unshare-user", "--uid", "1000", "--gid", "1000"),
    *("--hostname", "sandbox", "--as-pid-1", "--die-with-parent", "--cap-drop", "ALL"),
    *("--proc", "/proc"),
    *("--dev-bind", "/dev/null", "/dev/null"),
    *("--dev-bind", "/dev/urandom", "/dev/urandom"),
    *("--symlink", "urandom", "/dev/random"),
    *("--symlink", "/proc/self/fd/0", "/dev/stdin"),
    *("--symlink", "/proc/self/fd/1", "/dev/stdout"),
    *("--symlink", "/proc/self/fd/2", "/dev/stderr"),
    *("--size", str(MAX_DISK_BYTES), "--tmpfs", "/tmp"),
    *("--dir", f"/tmp/{CLASSES_DIRECTORY}", "--dir", f"/tmp/{PROJECT_DIRECTORY}"),
    *("--chdir", f"/tmp/{PROJECT_DIRECTORY}"),
]


class SandboxLauncher:
    def __init__(self) -> None:
        self._bwrap_command = [_find_executable("bwrap", "bubblewrap")]
        if os.getuid() == 0:
            # The kernel exempts root from the thread limit, in any user namespace.
            user_options = [f"--reuid={_NOBODY_ID}", f"--regid={_NOBODY_ID}", "--clear-groups"]
            self._bwrap_command[:0] = [_find_executable("setpriv", "util-linux"), *user_options]
        self._prlimit = _find_executable("prlimit", "util-linux")
        self._seccomp_filter = compile_filter()

    def start_process(self, launch: LaunchRequest) -> Process:
        files = _ETC_FILES | {f"/tmp/{path}": content for path, content in launch.files.items()}
        with ExitStack() as stack:
            descriptors: list[int] = []

            def pass_content(content: bytes) -> str:
                descriptors.append(stack.enter_context(_create_memory_file(content)).fileno())
                return str(descriptors[-1])

            status_file = _create_memory_file(b"")
            command = [*self._bwrap_command, *_ISOLATION_OPTIONS, *_get_library_mounts(launch.jdk)]
            for artifact in (self._prlimit, *map(str, launch.artifacts)):
                command += ["--ro-bind", artifact, artifact]
            for path, content in files.items():
                command += ["--file", pass_content(content), path]
            command += [
                *("--remount-ro", "/"),
                *("--seccomp", pass_content(self._seccomp_filter)),
                *("--json-status-fd", str(status_file.fileno())),
                *("--", self._prlimit, *_LIMITS_BY_ROLE[launch.role]),
                *("--", str(launch.jdk.java), *launch.arguments),
            ]
            return SandboxedProcess(command, descriptors, status_file)


def _find_executable(name: str, package: str) -> str:
    path = shutil.which(name)
    if path is None:
        raise ConfigurationError(f"{name} was not found. Install {package}.")
    return path


def _create_memory_file(content: bytes) -> FileIO:
    """Returns an anonymous file, so that no user code is written to the host's disk."""
    file = FileIO(os.memfd_create("sandbox"), "r+")
    file.write(content)
    file.seek(0)
    return file


@cache
def _get_library_mounts(jdk: Jdk) -> list[str]:
    options = []
    for directory in map(Path, ("/usr/lib", "/usr/lib64", "/lib", "/lib64")):
        if directory.is_symlink():
            options += ["--symlink", str(directory.readlink()), str(directory)]
        elif directory.is_dir():
            options += ["--ro-bind", str(directory), str(directory)]
    for directory in _find_jdk_directories(jdk):
        options += ["--ro-bind", str(directory), str(directory)]
    return options


def _find_jdk_directories(jdk: Jdk) -> list[Path]:
    if (jdk.home.parent.parent / "conda-meta").is_dir():
        # The home is <prefix>/lib/jvm, and its binaries link against <prefix>/lib.
        return [jdk.home.parent]
    # Linux distributions move the configuration to /etc/java* and leave links to it.
    configuration_directories = {
        Path(*target.parts[:3])
        for target in map(Path.resolve, jdk.home.glob("**/security/java.security"))
        if str(target).startswith("/etc/java")
    }
    return [jdk.home, *configuration_directories]
