"""A typical program, on which a new compiler warms up."""

from pathlib import Path

from demitasse.run_worker.compiler import CompileRequest
from demitasse.runs.schemas import JavaVersion

_SOURCE = (Path(__file__).parent / "java/sample/Main.java").read_bytes()


def create_sample_request(java_version: JavaVersion) -> CompileRequest:
    return CompileRequest(java_version, "Main.java", {"Main.java": _SOURCE})
