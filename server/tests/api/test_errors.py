import pytest

from evenbill.api.errors import list_field_errors


@pytest.mark.parametrize(
    ("method", "path", "expected_status", "expected_code"),
    [
        ("GET", "/v1/unknown", 404, "not_found"),
        ("GET", "/v1/runs", 405, "method_not_allowed"),
        ("DELETE", "/v1/entitlement", 405, "method_not_allowed"),
    ],
)
def test_routing_errors_use_the_envelope(device, method, path, expected_status, expected_code):
    response = device.send_request(method, path)

    assert response.status_code == expected_status
    assert response.json() == {"error": {"code": expected_code}}


def test_unexpected_exception_is_a_bare_server_error(device, monkeypatch):
    monkeypatch.setattr("evenbill.entitlements.views.get_entitlement", lambda device: 1 / 0)

    response = device.send_request("GET", "/v1/entitlement")

    assert (response.status_code, response.json()) == (500, {"error": {"code": "server_error"}})


def test_field_error_paths_include_list_indexes():
    codes = {"lines": [{}, {"cents": ["min_value"], "non_field_errors": ["invalid"]}]}

    assert list_field_errors(codes) == [
        {"path": "lines.1.cents", "code": "min_value"},
        {"path": "lines.1", "code": "invalid"},
    ]


def test_health_check_reports_the_database(device):
    assert device.send_request("GET", "/healthz").json() == {"status": "ok", "database": "ok"}
