"""Fixtures. Requests go over real sockets to uvicorn, PostgreSQL and a scripted provider."""

import threading
from functools import cache

import pytest
import uvicorn

from dev.mock_server import run_mock_server
from dev.processes import find_free_port, wait_until
from evenbill.application import create_application
from evenbill.runs.provider import ChatCompletionsProvider
from tests.support.client import DeviceClient, build_run_body
from tests.support.provider import ScriptedProvider


@pytest.fixture(scope="session")
def uvicorn_server(django_db_setup):
    """uvicorn in a thread of this process, so that `settings` and time travel apply to it."""
    application = create_application(ChatCompletionsProvider)
    config = uvicorn.Config(
        application, port=find_free_port(), log_config=None, timeout_graceful_shutdown=1
    )
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started or not thread.is_alive())
    assert server.started, "The application failed to start"
    yield server
    server.should_exit = True
    thread.join()


@pytest.fixture(scope="session")
def provider_server():
    with ScriptedProvider() as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture
def provider(provider_server, settings):
    provider_server.reset()
    settings.AI_BASE_URL = provider_server.base_url
    return provider_server


@pytest.fixture
def server_url(uvicorn_server, transactional_db, provider):
    yield f"http://127.0.0.1:{uvicorn_server.config.port}"
    # A request that is still settling would deadlock with the truncation of the tables.
    wait_until(lambda: not uvicorn_server.server_state.tasks)


@pytest.fixture
def device(server_url):
    return DeviceClient(server_url)


@pytest.fixture(scope="session")
def mock_server_url(tmp_path_factory):
    with run_mock_server(tmp_path_factory.mktemp("logs")) as base_url:
        yield base_url


@pytest.fixture(scope="session")
def get_sample_result(mock_server_url):
    """A function from a tool ID to the mock's result for that tool's `sample.json`."""
    mock_device = DeviceClient(mock_server_url)

    @cache
    def fetch_outcome(tool_id):
        outcome = mock_device.post_run(build_run_body(tool_id))
        assert outcome.status == 200, f"The {tool_id} mock sample threw an exception"
        return outcome

    return lambda tool_id: fetch_outcome(tool_id).result


@pytest.fixture
def run_tool(device, provider):
    """A function that runs `body` while the model answers with `result`."""

    def run(body, result=None):
        provider.set_result(result)
        return device.post_run(body)

    return run


@pytest.fixture
def run_tool_on_mock(device, mock_server_url, settings):
    """A function that runs `body` with the mock server as the provider."""
    settings.AI_BASE_URL = f"{mock_server_url}/v1"
    return device.post_run


@pytest.fixture
def run_body():
    """A valid request, for tests that do not depend on the tool."""
    return build_run_body("coverage")


@pytest.fixture
def run_result(get_sample_result):
    """A valid result for `run_body`."""
    return get_sample_result("coverage")
