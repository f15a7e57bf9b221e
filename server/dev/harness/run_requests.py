from collections.abc import Mapping

from demitasse.runs.schemas import JavaVersion, RunFile, RunRequest


def create_request(
    files: str | Mapping[str, str],
    java_version: JavaVersion = "21",
    args: str = "",
    stdin: str = "",
) -> RunRequest:
    """`files` is the source of Main.java, or contents by path with the main file first."""
    contents = {"Main.java": files} if isinstance(files, str) else files
    return RunRequest(
        java_version=java_version,
        files=[RunFile(path=path, content=content) for path, content in contents.items()],
        main_file=next(iter(contents)),
        args=args,
        stdin=stdin,
    )


def wrap_in_main(statements: str, members: str = "") -> str:
    """Returns a Main.java in which `statements` start on line 3."""
    packages = ("io", "net", "nio.file", "util", "util.concurrent", "util.stream")
    imports = " ".join(f"import java.{package}.*;" for package in packages)
    return (
        f"{imports} public class Main {{\n"
        "public static void main(String[] args) throws Throwable {\n"
        f"{statements}\n}}\n{members}\n}}\n"
    )
