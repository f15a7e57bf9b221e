import pytest

from dev.harness.run_requests import create_request, wrap_in_main
from tests.fixtures.prerequisites import require_version


def get_error_hints(transcript):
    errors = [item for item in transcript.diagnostics if item["severity"] == "error"]
    return [error["suggestedJavaVersion"] for error in errors]


@pytest.mark.parametrize(
    ("statements", "expected_version"),
    [
        ("var count = 1;", "11"),
        ('"a".repeat(2);', "11"),
        ('String text = """\n a""";', "17"),
        ("record Point(int x) {}", "17"),
        ("Stream.of(1).toList();", "17"),
        ("new ArrayList<String>().getFirst();", "21"),
        ('IO.println("a");', "25"),
    ],
)
async def test_newer_feature_suggests_the_lowest_version_that_has_it(
    run_main, statements, expected_version
):
    require_version(expected_version)

    transcript = await run_main(statements, java_version="8")

    assert set(get_error_hints(transcript)) == {expected_version}


async def test_typo_beside_a_newer_feature_gets_no_version_hint(run_main):
    transcript = await run_main("var count = 1;\nSystem.out.printn();", java_version="8")

    assert get_error_hints(transcript) == ["11", None]


async def test_error_hidden_by_a_newer_syntax_error_gets_no_version_hint(run_main):
    transcript = await run_main("missing();", "int _;", java_version="8")

    assert get_error_hints(transcript) == [None]


async def test_method_outside_its_class_gets_no_version_hint(run_client):
    source = wrap_in_main("") + "static void print() {}\n"

    transcript = await run_client.execute_run(create_request(source, "11"))

    assert get_error_hints(transcript) == [None]
