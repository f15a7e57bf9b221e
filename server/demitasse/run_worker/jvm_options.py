from pathlib import Path

from demitasse.run_worker.jdks import Jdk

# Without a UTF-8 locale every JDK prints "?" for non-ASCII text. Each malloc arena reserves 64 MB
# of the limited address space.
JVM_ENVIRONMENT = {"LANG": "C.UTF-8", "MALLOC_ARENA_MAX": "2"}

PROGRAM_HEAP_OPTION = "-Xmx256m"

JAVAC_EXPORT_OPTIONS = [
    f"--add-exports=jdk.compiler/com.sun.tools.javac.{package}=ALL-UNNAMED"
    for package in ("api", "main", "platform", "util")
]


def get_program_options(jdk: Jdk, archive: Path) -> list[str]:
    return [
        *_get_common_options(jdk),
        PROGRAM_HEAP_OPTION,
        "-XX:MaxMetaspaceSize=128m",
        "-XX:ReservedCodeCacheSize=64m",
        *get_archive_options(archive),
        "-Xshare:auto",
        # Mapping the archive at a random address rewrites every pointer in it.
        *(["-XX:ArchiveRelocationMode=0"] if jdk.version >= 17 else []),
    ]


def get_compiler_options(jdk: Jdk) -> list[str]:
    return [*_get_common_options(jdk), "-Xmx512m", *JAVAC_EXPORT_OPTIONS]


def get_archive_options(archive: Path) -> list[str]:
    # SharedArchiveFile is a diagnostic option on Java 8.
    return ["-XX:+UnlockDiagnosticVMOptions", f"-XX:SharedArchiveFile={archive}"]


def _get_common_options(jdk: Jdk) -> list[str]:
    return [
        # Serial starts fastest, but on 17 only G1 can load the archived heap objects.
        "-XX:+UseG1GC" if jdk.version == 17 else "-XX:+UseSerialGC",
        "-XX:ActiveProcessorCount=2",
        "-XX:CompressedClassSpaceSize=64m",
        "-XX:-UsePerfData",
        "-Dfile.encoding=UTF-8",
        # The JVM writes its own warnings to standard output.
        "-Xlog:disable" if jdk.version > 8 else "-XX:-PrintWarnings",
    ]
