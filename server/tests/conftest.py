"""Fixtures. Requests go over real sockets to uvicorn, PostgreSQL and a scripted provider."""

import threading
from functools import cache

import pytest
import uvicorn

from evenbill.application import create_application
from evenbill.runs.provider import ChatCompletionsProvider
from tests.support.client import DeviceClient, build_run_body
from tests.support.processes import SERVER_DIRECTORY, run_process
from tests.support.provider import ScriptedProvider
from tests.support.waiting import find_free_port, wait_until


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


@pytest.fixture
def provider(settings):
    with ScriptedProvider() as server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        settings.AI_BASE_URL = server.base_url
        yield server
        server.shutdown()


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
    """The repository's `dev/mock-server`, which needs `npm ci`."""
    port = find_free_port()
    with run_process(
        ["node", "--import", "tsx", "dev/mock-server/index.ts"],
        cwd=SERVER_DIRECTORY.parent,
        environment={"MOCK_PORT": port},
        log_path=tmp_path_factory.mktemp("mock-server") / "output.log",
        port=port,
    ):
        yield f"http://127.0.0.1:{port}"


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
