import shutil
import subprocess
import sys

import pytest

from dev.processes import SERVER_DIRECTORY
from tests.support.client import DeviceClient, http_client
from tests.support.production import build_environment, run_worker


@pytest.fixture(scope="module")
def release_directory(tmp_path_factory):
    """What a deployment needs: the server without dev/, tests/ and benchmarks/."""
    directory = tmp_path_factory.mktemp("release")
    shutil.copytree(SERVER_DIRECTORY / "evenbill", directory / "evenbill")
    shutil.copy(SERVER_DIRECTORY / "manage.py", directory)
    return directory


@pytest.fixture(scope="module")
def release_url(release_directory, django_db_setup, provider_server):
    environment = build_environment(provider_server.base_url)
    with run_worker(release_directory, environment, cwd=release_directory) as worker:
        yield worker.url


def run_deployment_check(directory, environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(command, cwd=directory, env=environment, capture_output=True, text=True)


def test_deployment_check_is_clean(release_directory):
    completed = run_deployment_check(release_directory, build_environment())

    assert completed.stdout == "System check identified no issues (0 silenced).\n", completed.stderr


def test_missing_secrets_stop_the_start_and_are_named(release_directory):
    completed = run_deployment_check(release_directory, {"AI_API_KEY": " "})

    assert completed.returncode == 1
    names = "SECRET_KEY, ALLOWED_HOSTS, DATABASE_URL, AI_BASE_URL, AI_API_KEY, AI_MODEL"
    assert names in completed.stderr


@pytest.mark.usefixtures("transactional_db")
class TestRelease:
    def test_run_completes(self, release_url, provider, run_body, run_result):
        provider.set_result(run_result)

        assert DeviceClient(release_url).post_run(run_body).result == run_result

    def test_fake_receipt_is_rejected(self, release_url):
        device = DeviceClient(release_url)

        assert device.buy_premium() == {"error": {"code": "purchases_unavailable"}}
        assert device.get_entitlement()["premium"] is False

    def test_cors_is_off(self, release_url):
        response = http_client.get(f"{release_url}/healthz", headers={"Origin": "http://localhost"})

        assert "Access-Control-Allow-Origin" not in response.headers

    @pytest.mark.parametrize(("path", "expected_status"), [("/v1/runs", 301), ("/healthz", 200)])
    def test_plain_http_serves_only_the_health_check(self, release_url, path, expected_status):
        response = http_client.get(release_url + path, headers={"X-Forwarded-Proto": "http"})

        assert response.status_code == expected_status
