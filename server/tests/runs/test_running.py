import pytest

from demitasse.run_worker.output import MAX_OUTPUT_BYTES
from demitasse.runs.schemas import JAVA_VERSIONS, MAX_FILE_COUNT, MAX_STDIN_BYTES
from dev.harness.run_requests import create_request, wrap_in_main
from tests.fixtures.prerequisites import require_version

EXCESSIVE_OUTPUT = 'for (int i = 0; i < 300_000; i++) System.out.print("0123456789");'


async def test_events_arrive_in_phase_order(run_main):
    transcript = await run_main('System.out.print("Hello");')

    assert [(event.name, event.data) for event in transcript.events[:-1]] == [
        ("phase", {"phase": "queued"}),
        ("phase", {"phase": "compiling"}),
        ("phase", {"phase": "running"}),
        ("stdout", {"text": "Hello"}),
    ]


async def test_exit_code_zero_is_a_success(run_main):
    transcript = await run_main("")

    assert (transcript.status, transcript.done["exitCode"]) == ("succeeded", 0)


@pytest.mark.parametrize("java_version", JAVA_VERSIONS)
async def test_program_runs_on_the_jdk_of_its_version(run_main, java_version):
    require_version(java_version, needs_own_jdk=True)

    transcript = await run_main(
        'System.out.print(System.getProperty("java.specification.version"));',
        java_version=java_version,
    )

    assert transcript.stdout.removeprefix("1.") == java_version


async def test_arguments_are_split_like_a_shell_without_expansion(run_main):
    transcript = await run_main(
        'System.out.print(String.join("|", args));', args="""\"a b" 'c"d' $HOME * #e"""
    )

    assert transcript.stdout == 'a b|c"d|$HOME|*|#e'


async def test_nonzero_exit_code_is_a_runtime_error(run_main):
    transcript = await run_main("System.exit(3);")

    assert (transcript.status, transcript.done["exitCode"]) == ("runtimeError", 3)


async def test_output_past_the_limit_is_dropped(run_main):
    transcript = await run_main(EXCESSIVE_OUTPUT)

    assert transcript.stdout == ("0123456789" * 300_000)[:MAX_OUTPUT_BYTES]
    assert transcript.done["outputTruncated"]


async def test_program_continues_past_the_output_limit(run_main):
    transcript = await run_main(f"{EXCESSIVE_OUTPUT} System.exit(7);")

    assert transcript.done["exitCode"] == 7


async def test_stack_trace_follows_the_output_before_it(run_main):
    transcript = await run_main(
        "for (int i = 0; i < 20_000; i++) System.out.println(i); throw new Error();"
    )

    names = [event.name for event in transcript.events]
    assert "stdout" not in names[names.index("stderr") :]


async def test_program_may_leave_its_input_unread(run_main):
    transcript = await run_main("", stdin="x" * MAX_STDIN_BYTES)

    assert transcript.status == "succeeded"


@pytest.mark.parametrize("args", ["", "argument"])
async def test_project_with_the_maximum_file_count_runs(run_client, args):
    files = {"Main.java": wrap_in_main("System.out.print(p.C298.VALUE.length());")}
    for index in range(MAX_FILE_COUNT - 1):
        files[f"p/C{index}.java"] = (
            f'package p; public class C{index} {{ public static String VALUE = "{"x" * index}"; }}'
        )

    transcript = await run_client.execute_run(create_request(files, "11", args=args))

    assert transcript.stdout == "298"


@pytest.mark.parametrize("args", ["", "argument"])
async def test_program_with_the_maximum_class_count_runs(run_main, args):
    classes = " ".join(f"static class C{index} {{}}" for index in range(1999))

    transcript = await run_main("System.out.print(C1998.class.getName());", classes, args=args)

    assert transcript.stdout == "Main$C1998"


async def test_project_with_a_module_declaration_runs(run_client):
    source = "package app; " + wrap_in_main('System.out.print("modular");')
    files = {"app/Main.java": source, "module-info.java": "module app {}"}

    transcript = await run_client.execute_run(create_request(files, "11"))

    assert transcript.stdout == "modular"
