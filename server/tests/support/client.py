"""An HTTP client that calls the API as the app does."""

import json
import socket
import threading
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass

import httpx

from dev.production_environment import HTTPS_HEADERS
from evenbill.tools.registry import TOOLS

http_client = httpx.Client(
    headers=HTTPS_HEADERS,
    timeout=60,
    trust_env=False,
    limits=httpx.Limits(max_keepalive_connections=0),
)


def build_run_body(tool_id, **input_overrides):
    """Return the tool's `sample.json` request with `input_overrides` applied to its inputs."""
    body = TOOLS[tool_id].read_sample_request()
    return {**body, "inputs": {**body["inputs"], **input_overrides}}


def parse_events(stream):
    """Return the `(name, data)` pairs of a server-sent event stream, without heartbeats."""
    frames = [frame.split("\n") for frame in stream.split("\n\n")]
    return [
        (lines[0].removeprefix("event: "), json.loads(lines[1].removeprefix("data: ")))
        for lines in frames
        if lines[0].startswith("event: ")
    ]


@dataclass
class RunOutcome:
    response: httpx.Response

    def __post_init__(self):
        self.response.read()

    @property
    def status(self):
        return self.response.status_code

    @property
    def events(self):
        return parse_events(self.response.text)

    @property
    def text(self):
        return "".join(data["text"] for name, data in self.events if name == "delta")

    @property
    def result(self):
        """The `done` event's result, or None."""
        return dict(self.events).get("done", {}).get("result")

    @property
    def error_code(self):
        """The code of the HTTP error or the `error` event, or None."""
        if self.status != 200:
            return self.response.json()["error"]["code"]
        return dict(self.events).get("error", {}).get("code")

    @property
    def field_errors(self):
        """A 400 response's field codes, by path."""
        return {item["path"]: item["code"] for item in self.response.json()["error"]["fields"]}


class DeviceClient:
    """A device of the server at `base_url`. Without `token`, it registers a new one."""

    def __init__(self, base_url, token=None):
        self.base_url = base_url
        self.token = token or http_client.post(f"{base_url}/v1/devices").json()["token"]
        self.headers = {"Authorization": f"Bearer {self.token}"}

    def send_request(self, method, path, headers=None, **options):
        return http_client.request(
            method, self.base_url + path, headers={**self.headers, **(headers or {})}, **options
        )

    def get_entitlement(self):
        return self.send_request("GET", "/v1/entitlement").json()

    def post_receipt(self, receipt, store="apple"):
        return self.send_request("POST", "/v1/purchases", json={"store": store, "receipt": receipt})

    def buy_premium(self, expires_at="2100-01-01T00:00:00Z"):
        return self.post_receipt(f"fake-receipt:{expires_at}").json()

    def post_run(self, body, time_zone="UTC"):
        headers = {"Accept": "text/event-stream", "X-Time-Zone": time_zone}
        return RunOutcome(self.send_request("POST", "/v1/runs", headers, json=body))

    def post_parallel_runs(self, body, run_count):
        """Start `run_count` runs at the same moment, and return their outcomes."""
        barrier = threading.Barrier(run_count)

        def post_run_after_barrier(_):
            barrier.wait()
            return self.post_run(body)

        with ThreadPoolExecutor(run_count) as executor:
            return list(executor.map(post_run_after_barrier, range(run_count)))

    def open_run(self, body):
        """Return a context manager for a streaming response; leaving it disconnects."""
        url = f"{self.base_url}/v1/runs"
        return http_client.stream("POST", url, headers=self.headers, json=body)

    def send_raw_run(self, body, receive_buffer_bytes=65_536):
        """Write a run request to a new socket, and return the socket without reading from it."""
        content = json.dumps(body)
        headers = {
            **HTTPS_HEADERS,
            **self.headers,
            "Host": "127.0.0.1",
            "Connection": "close",
            "Content-Type": "application/json",
            "Content-Length": len(content),
        }
        header_lines = "".join(f"{name}: {value}\r\n" for name, value in headers.items())
        connection = socket.socket()
        connection.settimeout(60)
        connection.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, receive_buffer_bytes)
        connection.connect(("127.0.0.1", httpx.URL(self.base_url).port))
        connection.sendall(f"POST /v1/runs HTTP/1.1\r\n{header_lines}\r\n{content}".encode())
        return connection
