"""Creates the runner's own diagnostics and sets suggested_java_version."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import replace

from demitasse.run_worker.compiler import CompileOutcome, CompileRequest, CompileResult
from demitasse.runs.schemas import Diagnostic, JavaVersion

CompileFunction = Callable[[CompileRequest], Awaitable[CompileResult]]

# Java 25 parses a method that a misplaced brace left outside its class as a compact source file.
_NO_IMPLICIT_MAIN_CODE = "compiler.err.implicit.class.does.not.have.main.method"


def _create_error(code: str, message: str) -> Diagnostic:
    return Diagnostic(
        file="",
        line=0,
        column=0,
        severity="error",
        message=message,
        diagnostic_code=f"demitasse.err.{code}",
        suggested_java_version=None,
    )


ERRORS_BY_OUTCOME: dict[CompileOutcome, Diagnostic] = {
    "timed_out": _create_error(
        "compile.timeout", "Compiling took too long. Simplify the most deeply nested code."
    ),
    "crashed": _create_error(
        "compiler.crash",
        "The compiler ran out of memory or crashed. Split up very long or deeply nested code.",
    ),
    "too_large": _create_error(
        "compile.too.large", "The compiled program is larger than 2,000 classes or 16 MB."
    ),
}


def create_no_main_class_error(main_file: str) -> Diagnostic:
    message = f"No class in {main_file} has a public static void main(String[] args) method."
    return _create_error("no.main.class", message)


def create_unavailable_version_error(
    version: JavaVersion, newest_version: JavaVersion
) -> Diagnostic:
    message = (
        f"This server has no JDK for Java {version}. It runs versions up to Java {newest_version}."
    )
    error = _create_error("version.unavailable", message)
    return error.model_copy(update={"suggested_java_version": newest_version})


async def add_version_hints(
    request: CompileRequest,
    result: CompileResult,
    available_versions: Sequence[JavaVersion],
    compile_sources: CompileFunction,
) -> list[Diagnostic]:
    """Sets suggested_java_version to the lowest newer version that resolves each error.

    `var` and newer library methods fail like typos, so detecting them needs another compilation.
    """
    diagnostics = [diagnostic.model_copy() for diagnostic in result.diagnostics]
    errors = [diagnostic for diagnostic in diagnostics if diagnostic.severity == "error"]
    # Newest first: a typo fails there too, and so costs one extra compilation.
    for version in reversed(available_versions):
        if not errors or version == request.java_version:
            break
        newer_result = await compile_sources(replace(request, java_version=version))
        errors = [error for error in errors if _is_resolved(error, result, newer_result)]
        for error in errors:
            error.suggested_java_version = version
    return diagnostics


def _is_resolved(error: Diagnostic, result: CompileResult, newer_result: CompileResult) -> bool:
    # A syntax error stops javac before it looks for semantic errors.
    if newer_result.outcome not in ("compiled", "semantic_error", result.outcome):
        return False
    if any(other.diagnostic_code == _NO_IMPLICIT_MAIN_CODE for other in newer_result.diagnostics):
        return False
    return not any(
        other.severity == "error" and (other.file, other.line) == (error.file, error.line)
        for other in newer_result.diagnostics
    )
