import json
import logging

from demitasse.logs import JsonFormatter


async def test_access_log_holds_the_route_template_and_not_the_path(client, caplog):
    caplog.set_level(logging.INFO, "demitasse")

    await client.post("/runs/secret-identifier/cancel?secret=1")

    [record] = [record for record in caplog.records if record.message == "request"]
    line = JsonFormatter().format(record)
    assert json.loads(line)["route"] == "/runs/{runId}/cancel"
    assert "secret" not in line


def test_exception_is_logged_without_its_text(caplog):
    logging.getLogger("test").error("failed", exc_info=ValueError("secret input"))

    line = JsonFormatter().format(caplog.records[-1])
    assert json.loads(line)["exception"]["type"] == "ValueError"
    assert "secret" not in line
