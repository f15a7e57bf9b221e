import os
import re
import subprocess
from dataclasses import dataclass
from pathlib import Path

from demitasse.errors import ConfigurationError
from demitasse.run_worker.settings import WorkerSettings
from demitasse.runs.schemas import JAVA_VERSIONS, JavaVersion

MIN_COMPILER_JDK_VERSION = 11

_STANDARD_HOME_PATTERNS = ("usr/lib/jvm/*", "Library/Java/JavaVirtualMachines/*/Contents/Home")


@dataclass(frozen=True)
class Jdk:
    home: Path
    version: int

    @property
    def java(self) -> Path:
        return self.home / "bin" / "java"


@dataclass(frozen=True)
class JdkSet:
    newest: Jdk
    # A version without its own JDK maps to the nearest newer one, or is absent if there is none.
    by_version: dict[JavaVersion, Jdk]

    @property
    def missing_versions(self) -> list[JavaVersion]:
        """The versions without a JDK of their own."""
        own_versions = {str(jdk.version) for jdk in self.by_version.values()}
        return [version for version in JAVA_VERSIONS if version not in own_versions]


def find_jdks(settings: WorkerSettings) -> JdkSet:
    jdks = [Jdk(home, _read_version(home)) for home in _find_homes(settings)]
    jdks.sort(key=lambda jdk: jdk.version)
    if not jdks or jdks[-1].version < MIN_COMPILER_JDK_VERSION:
        raise ConfigurationError(
            f"No JDK {MIN_COMPILER_JDK_VERSION} or later was found. "
            "Install JDK 25, or set JAVA_HOME or JAVA_HOMES."
        )
    by_version = {
        version: next(jdk for jdk in jdks if jdk.version >= int(version))
        for version in JAVA_VERSIONS
        if int(version) <= jdks[-1].version
    }
    return JdkSet(jdks[-1], by_version)


def _find_homes(settings: WorkerSettings) -> list[Path]:
    homes = [Path(entry) for entry in settings.java_homes.split(os.pathsep) if entry]
    for home in homes:
        if not _is_jdk(home):
            raise ConfigurationError(f"JAVA_HOMES: {home} has no bin/javac.")
    if not homes:
        homes = [Path(settings.java_home)] if settings.java_home else []
        homes += sorted(
            home for pattern in _STANDARD_HOME_PATTERNS for home in Path("/").glob(pattern)
        )
    # In a conda prefix, bin/javac is a link into the real home.
    return list(
        dict.fromkeys((home / "bin/javac").resolve().parents[1] for home in homes if _is_jdk(home))
    )


def _is_jdk(home: Path) -> bool:
    return (home / "bin/javac").is_file()


def _read_version(home: Path) -> int:
    # Some builds have no "release" file. This option prints the version without starting a JVM.
    result = subprocess.run([home / "bin/java", "-fullversion"], capture_output=True, text=True)
    match = re.search(r'"(?:1\.)?(\d+)', result.stderr)
    if match is None:
        raise ConfigurationError(f"{home}/bin/java does not report a version.")
    return int(match[1])
