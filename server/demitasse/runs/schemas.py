import re
import shlex
from typing import Annotated, Literal, get_args

from pydantic import Field, RootModel, ValidationInfo, field_validator

from demitasse.schemas import Schema, limit_size

JavaVersion = Literal["8", "11", "17", "21", "25"]
JAVA_VERSIONS: tuple[JavaVersion, ...] = get_args(JavaVersion)

MAX_FILE_COUNT = 300
MAX_FILE_BYTES = 512 * 1024
MAX_PROJECT_BYTES = 4 * 1024 * 1024
MAX_STDIN_BYTES = 64 * 1024
MAX_ARGS_BYTES = 16 * 1024
MAX_PATH_BYTES = 255


class RunFile(Schema):
    path: Annotated[str, limit_size(MAX_PATH_BYTES)]
    content: Annotated[str, limit_size(MAX_FILE_BYTES)]

    @field_validator("path")
    @classmethod
    def validate_path(cls, path: str) -> str:
        segments = path.split("/")
        if any(segment in ("", ".", "..") for segment in segments):
            raise ValueError("must be a relative path without empty, '.' or '..' segments")
        if any(character == "\\" or character < " " for character in path):
            raise ValueError("must not contain a backslash or a control character")
        if not path.endswith((".java", ".txt")):
            raise ValueError("must end in .java or .txt")
        return path

    @property
    def is_source(self) -> bool:
        return self.path.endswith(".java")


class RunRequest(Schema):
    java_version: JavaVersion
    files: list[RunFile] = Field(min_length=1, max_length=MAX_FILE_COUNT)
    main_file: str = Field(description="Path of the .java file that holds the main class.")
    args: Annotated[str, limit_size(MAX_ARGS_BYTES)] = Field(
        default="", description="The arguments line, split like a POSIX shell does."
    )
    stdin: Annotated[str, limit_size(MAX_STDIN_BYTES)] = ""

    @field_validator("files")
    @classmethod
    def validate_files(cls, files: list[RunFile]) -> list[RunFile]:
        size_bytes = sum(len(file.content.encode()) for file in files)
        if size_bytes > MAX_PROJECT_BYTES:
            raise ValueError(f"total {size_bytes} bytes; the limit is {MAX_PROJECT_BYTES}")
        paths = {file.path for file in files}
        if len(paths) < len(files):
            raise ValueError("two files have the same path")
        directories = {path[: slash.start()] for path in paths for slash in re.finditer("/", path)}
        if directories & paths:
            raise ValueError("one path is both a file and a directory")
        return files

    @field_validator("main_file")
    @classmethod
    def validate_main_file(cls, main_file: str, info: ValidationInfo) -> str:
        files: list[RunFile] = info.data.get("files", [])
        if not any(file.path == main_file and file.is_source for file in files):
            raise ValueError("must be the path of a .java file in files")
        return main_file

    @field_validator("args")
    @classmethod
    def validate_args(cls, args: str) -> str:
        if "\0" in args:
            raise ValueError("must not contain a NUL character")
        shlex.split(args)  # Raises ValueError for an unbalanced quote or a trailing backslash.
        return args


class RunCreated(Schema):
    run_id: str


RunStatus = Literal["succeeded", "compileError", "runtimeError", "timedOut", "cancelled", "failed"]


class PhasePayload(Schema):
    phase: Literal["queued", "compiling", "running"]


class OutputPayload(Schema):
    text: str


class Diagnostic(Schema):
    file: str = Field(description="Project-relative path; empty without a source position.")
    line: int = Field(description="Counts from 1; 0 without a source position.")
    column: int = Field(description="Counts UTF-16 code units from 1; a tab is one column.")
    severity: Literal["error", "warning"]
    message: str
    diagnostic_code: str = Field(
        description='javac\'s key, such as "compiler.err.expected", or a "demitasse.err." key.'
    )
    suggested_java_version: JavaVersion | None


class DonePayload(Schema):
    status: RunStatus
    exit_code: int | None = Field(description="Null unless the program exited by itself.")
    duration_ms: int = Field(description="From the start of compilation to the end of the run.")
    output_truncated: bool


class PhaseEvent(Schema):
    event: Literal["phase"]
    data: PhasePayload


class OutputEvent(Schema):
    event: Literal["stdout", "stderr"]
    data: OutputPayload


class DiagnosticEvent(Schema):
    event: Literal["diagnostic"]
    data: Diagnostic


class DoneEvent(Schema):
    event: Literal["done"]
    data: DonePayload


class RunEvent(RootModel[PhaseEvent | OutputEvent | DiagnosticEvent | DoneEvent]):
    """A server-sent event: `event` is its name and `data` its JSON payload."""
