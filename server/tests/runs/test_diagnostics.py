import pytest

from dev.harness.run_requests import create_request, wrap_in_main


def get_diagnostic_codes(transcript):
    return [diagnostic["diagnosticCode"] for diagnostic in transcript.diagnostics]


async def test_missing_semicolon_is_reported_at_its_position(run_main):
    transcript = await run_main("int count = 1")

    assert transcript.status == "compileError"
    assert transcript.diagnostics == [
        {
            "file": "Main.java",
            "line": 3,
            "column": 14,
            "severity": "error",
            "message": "';' expected",
            "diagnosticCode": "compiler.err.expected",
            "suggestedJavaVersion": None,
        }
    ]


async def test_column_counts_utf16_code_units(run_main):
    transcript = await run_main("/*😀*/missing();")

    assert transcript.diagnostics[0]["column"] == 7


async def test_column_counts_a_tab_as_one(run_main):
    transcript = await run_main("\tmissing();")

    assert transcript.diagnostics[0]["column"] == 2


async def test_message_has_the_wording_of_the_javac_command(run_main):
    transcript = await run_main('int count = "one";')

    expected = "incompatible types: String cannot be converted to int"
    assert transcript.diagnostics[0]["message"] == expected


async def test_error_names_the_file_that_holds_it(run_client):
    files = {"Main.java": wrap_in_main(""), "a b/Ü%.java": "class A {\r\n  Missing field;\r\n}"}

    transcript = await run_client.execute_run(create_request(files, "11"))

    (error,) = transcript.diagnostics
    assert (error["file"], error["line"], error["column"]) == ("a b/Ü%.java", 2, 3)


async def test_unchecked_call_is_a_warning_with_a_position(run_main):
    transcript = await run_main('new ArrayList().add("raw");')

    assert [(item["severity"], item["line"]) for item in transcript.diagnostics] == [("warning", 3)]


async def test_warning_does_not_stop_the_run(run_main):
    assert (await run_main('new ArrayList().add("raw");')).status == "succeeded"


async def test_public_class_must_match_its_file_name(run_client):
    transcript = await run_client.execute_run(create_request("public class Other {}", "11"))

    assert get_diagnostic_codes(transcript) == ["compiler.err.class.public.should.be.in.file"]


@pytest.mark.parametrize(
    "source",
    ["", "class Main { void main() {} }", "class Main { static void main(String[] a) {} }"],
)
async def test_main_file_without_a_main_method_is_a_compile_error(run_client, source):
    transcript = await run_client.execute_run(create_request(source, "11"))

    assert transcript.status == "compileError"
    assert get_diagnostic_codes(transcript) == ["demitasse.err.no.main.class"]


async def test_runner_classes_are_not_on_the_class_path(run_main):
    transcript = await run_main("demitasse.shared.Messages.encodeText(1);")

    assert get_diagnostic_codes(transcript) == ["compiler.err.doesnt.exist"]


async def test_class_name_too_long_for_a_file_is_a_compile_error(run_main):
    transcript = await run_main("", f"class {'A' * 300} {{}}")

    assert get_diagnostic_codes(transcript) == ["compiler.err.class.cant.write"]


async def test_too_many_classes_are_a_compile_error(run_main):
    transcript = await run_main("", " ".join(f"class C{index} {{}}" for index in range(2001)))

    assert get_diagnostic_codes(transcript) == ["demitasse.err.compile.too.large"]


async def test_source_that_overflows_the_compiler_stack_gets_a_diagnostic(run_main):
    transcript = await run_main(f"int value = {'(' * 100_000}1{')' * 100_000};")

    assert transcript.status == "compileError"
    assert get_diagnostic_codes(transcript) == ["demitasse.err.compiler.crash"]


async def test_compiler_crash_after_an_error_is_reported(run_main):
    transcript = await run_main(f"int first = ; int second = {'(' * 100_000}1{')' * 100_000};")

    assert get_diagnostic_codes(transcript)[-1] == "demitasse.err.compiler.crash"
