"""The client of one CompileServer.java process."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path
from typing import Literal, cast

from demitasse.run_worker.jdks import Jdk
from demitasse.run_worker.jvm_options import get_compiler_options
from demitasse.run_worker.messages import encode_message, flatten_files, read_message
from demitasse.run_worker.pipes import write_all_bytes
from demitasse.run_worker.process import Launcher, LaunchRequest
from demitasse.runs.schemas import Diagnostic, JavaVersion

CompileOutcome = Literal[
    "compiled", "syntax_error", "semantic_error", "too_large", "crashed", "timed_out"
]

COMPILER_MAIN_CLASS = "demitasse.compiler.CompileServer"

_DIAGNOSTIC_FIELDS = ("file", "line", "column", "severity", "diagnostic_code", "message")


@dataclass(frozen=True)
class CompileRequest:
    java_version: JavaVersion
    main_file: str
    sources: Mapping[str, bytes]


@dataclass(frozen=True)
class CompileResult:
    outcome: CompileOutcome
    main_class: str = ""
    diagnostics: list[Diagnostic] = field(default_factory=list)
    class_files: dict[str, bytes] = field(default_factory=dict)


class Compiler:
    def __init__(self, launcher: Launcher, jdk: Jdk, compiler_jar: Path) -> None:
        arguments = [
            *get_compiler_options(jdk),
            *("-cp", str(compiler_jar), COMPILER_MAIN_CLASS),
        ]
        self.process = launcher.start_process(
            LaunchRequest(jdk, "compiler", arguments, [compiler_jar])
        )
        self.compile_count = 0

    async def compile_sources(self, request: CompileRequest) -> CompileResult:
        header = [request.java_version.encode(), request.main_file.encode()]
        await write_all_bytes(
            self.process.stdin, encode_message(header + flatten_files(request.sources))
        )
        response = await read_message(self.process.stdout)
        self.compile_count += 1
        return _parse_response(response)


def _parse_response(response: list[bytes]) -> CompileResult:
    fields = iter(response)
    outcome, main_class, diagnostic_count = map(bytes.decode, islice(fields, 3))
    diagnostics = [
        Diagnostic.model_validate(
            {name: next(fields).decode() for name in _DIAGNOSTIC_FIELDS}
            | {"suggested_java_version": None}
        )
        for _ in range(int(diagnostic_count))
    ]
    class_files = {path.decode(): next(fields) for path in fields}
    return CompileResult(cast(CompileOutcome, outcome), main_class, diagnostics, class_files)
