import json
import logging

import pytest

from dev.processes import wait_until
from evenbill.observability.formatting import JsonFormatter
from evenbill.observability.mail import REPEAT_INTERVAL_SECONDS, OperatorMailHandler


@pytest.fixture
def read_log(caplog):
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


@pytest.fixture
def emit_exceptions(settings, mailoutbox):
    """A function that passes exceptions to a new mail handler, and returns the mails sent."""
    settings.OPERATOR_EMAILS = ["operator@example.com"]

    def emit(*exceptions, logger_name="evenbill.test", seconds_apart=0):
        handler = OperatorMailHandler()
        for index, exception in enumerate(exceptions):
            attributes = {
                "name": logger_name,
                "msg": "private message",
                "created": index * seconds_apart,
                "exc_info": (type(exception), exception, exception.__traceback__),
            }
            handler.handle(logging.makeLogRecord(attributes))
        handler.close()
        return mailoutbox

    return emit


def capture_exception():
    try:
        raise KeyError("private value")
    except KeyError as error:
        return error


def test_request_is_logged_with_its_id_status_and_duration(device, read_log):
    request_id = device.send_request("GET", "/v1/entitlement").headers["X-Request-Id"]

    def find_entries():
        expected = {"event": "request", "request_id": request_id}
        return [entry for entry in read_log() if expected.items() <= entry.items()]

    wait_until(find_entries)
    [entry] = find_entries()
    assert (entry["method"], entry["path"], entry["status"]) == ("GET", "/v1/entitlement", 200)
    assert entry["duration_ms"] >= 0


def test_failed_run_is_logged_with_its_reason(device, read_log, run_body):
    request_id = device.post_run(run_body).response.headers["X-Request-Id"]

    [entry] = [entry for entry in read_log() if entry["event"] == "run_failed"]
    assert (entry["request_id"], entry["reason"]) == (request_id, "HTTP status 500")


def test_library_message_is_replaced_by_its_source_location(read_log):
    logging.getLogger("library").warning("private %s", "value")

    assert read_log()[-1]["event"].startswith("test_observability.py:")


def test_mail_has_only_the_exception_type_and_frames(emit_exceptions):
    exception = capture_exception()

    [mail] = emit_exceptions(exception)

    frame = f"{__file__}:{exception.__traceback__.tb_lineno} in capture_exception"
    assert (mail.to, mail.subject) == (["operator@example.com"], "[Evenbill] builtins.KeyError")
    assert mail.body == f"builtins.KeyError\n\n{frame}"


@pytest.mark.parametrize(("seconds_apart", "mail_count"), [(1, 1), (REPEAT_INTERVAL_SECONDS, 2)])
def test_repeated_exception_is_mailed_once_per_interval(emit_exceptions, seconds_apart, mail_count):
    mails = emit_exceptions(capture_exception(), capture_exception(), seconds_apart=seconds_apart)

    assert len(mails) == mail_count


def test_client_error_is_not_mailed(emit_exceptions):
    assert emit_exceptions(capture_exception(), logger_name="django.security.DisallowedHost") == []
