"""A marker sent in every field reaches no log, mail, table, cache key or temporary file."""

import json
import re
from datetime import UTC, datetime

import pytest
from aiosmtpd.controller import Controller
from django.db import connection

from dev.processes import find_free_port, wait_until
from evenbill.devices.models import Device
from evenbill.runs.prompts import build_json_schema
from evenbill.tools.registry import TOOLS
from tests.support.client import DeviceClient, build_run_body, http_client
from tests.support.instrumented_asgi import CRASH_TRIGGER, TEMPORARY_FILE_NOTICE
from tests.support.production import build_environment, run_worker
from tests.support.provider import Script, encode_chunk, encode_data, reset_connection

MARKER = "QZMARKER"
CLIENT_ADDRESS = "192.0.2.77"

MARKED_SCRIPTS = [
    Script([encode_data({"error": {"message": MARKER}})]),
    Script([encode_chunk(refusal=MARKER)]),
    Script([encode_chunk(finish_reason=MARKER)]),
    Script([f"data: {MARKER}\n\n".encode()]),
    Script([encode_chunk(MARKER), reset_connection]),
    Script([encode_chunk(f"<result>{MARKER}</result>", "stop")]),
    Script([encode_chunk(f'<result>{{"{MARKER}": "{MARKER}"}}</result>', "stop")]),
    Script([MARKER.encode()], status=400, headers={"Retry-After": MARKER}),
    Script([encode_chunk(CRASH_TRIGGER)]),
]


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(envelope.content.decode())
        return "250 OK"


@pytest.fixture
def inbox():
    controller = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port(), ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()


def mark_free_text(value, schema):
    """Put MARKER in each string of `value` where `schema` admits it, so that it stays valid."""
    schema = (schema.get("oneOf") or schema.get("allOf") or [schema])[0]
    if isinstance(value, dict):
        properties = schema["properties"]
        return {key: mark_free_text(item, properties[key]) for key, item in value.items()}
    if isinstance(value, list):
        return [mark_free_text(item, schema["items"]) for item in value]
    if isinstance(value, str) and not schema.keys() & {"enum", "format", "pattern"}:
        return f"{MARKER} {value}"[: schema["maxLength"]]
    return value


def mark_everything(value):
    """Replace each scalar in `value` with MARKER, and add it as a key of each object."""
    if isinstance(value, dict):
        return {MARKER: MARKER, **{key: mark_everything(item) for key, item in value.items()}}
    if isinstance(value, list):
        return [mark_everything(item) for item in value]
    return MARKER


def send_marked_runs(device, provider, get_sample_result):
    for tool in TOOLS.values():
        body = build_run_body(tool.id)
        provider.set_result(get_sample_result(tool.id), text=MARKER)
        marked_inputs = mark_free_text(body["inputs"], build_json_schema(tool, "Input"))
        device.post_run({**body, "inputs": marked_inputs}, time_zone=MARKER)
        device.post_run({**mark_everything(body), "tool": tool.id})
    for script in MARKED_SCRIPTS:
        provider.scripts = [script]
        assert device.post_run(build_run_body("coverage", procedure=MARKER)).status == 200


def send_marked_requests(device):
    headers = {"Content-Type": "application/json", "User-Agent": MARKER, "X-Request-Id": MARKER}
    for content in [MARKER, json.dumps({"tool": MARKER}), MARKER * 400_000, [MARKER.encode()]]:
        device.send_request("POST", f"/v1/runs?{MARKER}={MARKER}", headers, content=content)
    device.post_receipt(MARKER)
    device.post_receipt(MARKER, store=MARKER)
    device.send_request("POST", "/v1/runs", files={MARKER: MARKER * 1000})
    device.send_request("GET", f"/{MARKER}")
    device.send_request("GET", "/v1/entitlement", {"Authorization": f"Bearer {MARKER}"})
    device.send_request("GET", "/v1/entitlement", {"Host": MARKER, "X-Forwarded-Proto": "http"})
    for address in (MARKER, CLIENT_ADDRESS):
        http_client.post(f"{device.base_url}/v1/devices", headers={"X-Forwarded-For": address})


def dump_tables():
    rows = []
    with connection.cursor() as cursor:
        for table in connection.introspection.table_names():
            cursor.execute(f"SELECT * FROM {connection.ops.quote_name(table)}")
            rows += cursor.fetchall()
    return repr(rows)


def test_marker_is_not_retained(transactional_db, provider, get_sample_result, inbox, tmp_path):
    environment = build_environment(
        provider.base_url,
        LOG_LEVEL="DEBUG",
        OPERATOR_EMAILS="operator@example.com",
        EMAIL_HOST=inbox.hostname,
        EMAIL_PORT=inbox.port,
        EMAIL_USE_TLS=False,
        TMPDIR=tmp_path,
        UVICORN_FACTORY=True,
    )
    application = "tests.support.instrumented_asgi:create_instrumented_application"
    with run_worker(tmp_path, environment, application=application) as worker:
        device = DeviceClient(worker.url)
        Device.objects.update(premium_expires_at=datetime(2100, 1, 1, tzinfo=UTC))
        send_marked_requests(device)
        send_marked_runs(device, provider, get_sample_result)
        wait_until(lambda: inbox.handler.messages)
        worker.process.terminate()
        worker.process.wait(30)

    log = worker.log_path.read_text()
    [mail] = inbox.handler.messages
    # These show that the marker was processed, and that the crash was logged and mailed.
    assert MARKER in json.dumps(provider.requests[0]["body"])
    assert "builtins.RuntimeError" in log
    assert "builtins.RuntimeError" in mail

    secrets = [MARKER, CLIENT_ADDRESS, device.token, environment["AI_API_KEY"]]
    pattern = "|".join([*map(re.escape, secrets), *(rf"\b{tool_id}\b" for tool_id in TOOLS)])
    assert re.findall(pattern, "\n".join([log, mail, dump_tables()]), re.IGNORECASE) == []
    assert TEMPORARY_FILE_NOTICE not in log
    assert list(tmp_path.iterdir()) == [worker.log_path]
