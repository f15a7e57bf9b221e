"""Builds the helper jars and class-data archives once, and keeps them in the cache directory."""

import hashlib
import logging
import os
import shutil
import subprocess
import tempfile
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from demitasse.errors import ConfigurationError
from demitasse.run_worker import jvm_options
from demitasse.run_worker.jdks import Jdk, JdkSet

logger = logging.getLogger(__name__)

JAVA_SOURCE_DIRECTORY = Path(__file__).parent / "java"


@dataclass(frozen=True)
class Artifacts:
    agent_jar: Path
    compiler_jar: Path
    archives: dict[Jdk, Path]


def prepare_artifacts(jdks: JdkSet, cache_directory: Path) -> Artifacts:
    _prepare_cache_directory(cache_directory)
    newest_jdk = jdks.newest
    agent_jar = _build_cached_artifact(cache_directory, "agent.jar", newest_jdk, _build_agent_jar)
    compiler_jar = _build_cached_artifact(
        cache_directory, "compiler.jar", newest_jdk, _build_compiler_jar
    )

    def build_archive(jdk: Jdk, output_path: Path) -> None:
        _build_archive(jdk, agent_jar, output_path)

    archives = {
        jdk: _build_cached_artifact(cache_directory, "classes.jsa", jdk, build_archive)
        for jdk in jdks.by_version.values()
    }
    return Artifacts(agent_jar, compiler_jar, archives)


def _prepare_cache_directory(directory: Path) -> None:
    directory.mkdir(mode=0o755, parents=True, exist_ok=True)
    directory_stat = directory.lstat()
    if directory_stat.st_uid != os.getuid() or directory_stat.st_mode & 0o022:
        raise ConfigurationError(f"CACHE_DIRECTORY: {directory} is writable by another user.")
    directory.chmod(0o755)


def _build_cached_artifact(
    cache_directory: Path, name: str, jdk: Jdk, build_artifact: Callable[[Jdk, Path], None]
) -> Path:
    path = cache_directory / f"{jdk.version}-{_compute_input_digest(jdk)}-{name}"
    if not path.exists():
        logger.info("building artifact", extra={"artifact": name, "jdk": jdk.version})
        # The rename is atomic, so concurrently starting workers see no partial file.
        with tempfile.TemporaryDirectory(dir=cache_directory) as build_directory:
            output_path = Path(build_directory) / name
            build_artifact(jdk, output_path)
            output_path.chmod(0o444)
            output_path.rename(path)
    return path


def _compute_input_digest(jdk: Jdk) -> str:
    digest = hashlib.sha256(f"{jdk.home} {jdk.java.stat().st_mtime_ns}".encode())
    builder_paths = [Path(__file__), Path(jvm_options.__file__)]
    for path in [*builder_paths, *sorted(JAVA_SOURCE_DIRECTORY.rglob("*.java"))]:
        digest.update(path.read_bytes())
    return digest.hexdigest()[:16]


def _build_agent_jar(jdk: Jdk, output_path: Path) -> None:
    classes_directory = _compile_sources(jdk, "agent", ["--release", "8"], output_path.parent)
    # The second copy warms up the string concatenation that javac emits from Java 9 on.
    versioned_directory = classes_directory / "META-INF/versions/11"
    shutil.move(
        _compile_sources(jdk, "agent", ["--release", "11"], output_path.parent / "11"),
        versioned_directory,
    )
    manifest = "Premain-Class: demitasse.agent.Agent\nMulti-Release: true\n"
    (classes_directory / "META-INF/MANIFEST.MF").write_text(manifest)
    _write_jar(classes_directory, output_path)


def _build_compiler_jar(jdk: Jdk, output_path: Path) -> None:
    options = jvm_options.JAVAC_EXPORT_OPTIONS
    _write_jar(_compile_sources(jdk, "compiler", options, output_path.parent), output_path)


def _compile_sources(jdk: Jdk, name: str, options: list[str], build_directory: Path) -> Path:
    output_directory = build_directory / "classes"
    output_directory.mkdir(parents=True)
    sources = [
        str(path)
        for directory in (name, "shared")
        for path in (JAVA_SOURCE_DIRECTORY / directory).glob("*.java")
    ]
    _run_tool(jdk, "javac", [*options, "-d", ".", *sources], output_directory)
    return output_directory


def _write_jar(classes_directory: Path, output_path: Path) -> None:
    Path(shutil.make_archive(str(output_path), "zip", classes_directory)).rename(output_path)


def _build_archive(jdk: Jdk, agent_jar: Path, output_path: Path) -> None:
    directory = output_path.parent
    training_arguments = ["-cp", str(agent_jar), "demitasse.agent.Training"]
    list_options = ["-Xshare:off", "-XX:DumpLoadedClassList=classes.txt"]
    _run_tool(jdk, "java", [*list_options, *training_arguments], directory)
    # Without the jar on the class path only library classes are archived, so that the archive is
    # valid with any class path.
    dump_options = [
        "-Xshare:dump",
        "-XX:SharedClassListFile=classes.txt",
        jvm_options.PROGRAM_HEAP_OPTION,
        *jvm_options.get_archive_options(output_path),
    ]
    _run_tool(jdk, "java", dump_options, directory)


def _run_tool(jdk: Jdk, tool: str, arguments: list[str], directory: Path) -> None:
    result = subprocess.run(
        [jdk.home / "bin" / tool, *arguments],
        cwd=directory,
        env=jvm_options.JVM_ENVIRONMENT,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    )
    if result.returncode != 0:
        raise ConfigurationError(f"{tool} of {jdk.home} failed:\n{result.stdout}")
