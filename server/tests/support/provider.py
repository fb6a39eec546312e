"""A scriptable Chat Completions provider on a real socket."""

import json
import select
import socket
import struct
import threading
from contextlib import suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

STALL_TIMEOUT_SECONDS = 60


def encode_data(value):
    return f"data: {json.dumps(value, ensure_ascii=False)}\n\n".encode()


def encode_chunk(content=None, finish_reason=None, **delta):
    choice = {"delta": {"content": content, **delta}, "finish_reason": finish_reason}
    return encode_data({"choices": [choice]})


def format_output(result, text="Explanation."):
    return f"{text}<result>{json.dumps(result)}</result>"


STOP = encode_chunk(finish_reason="stop")


class Pause:
    """A script step that blocks until `resume` is called or the client closes the connection."""

    def __init__(self):
        self.resumed = threading.Event()

    def resume(self):
        self.resumed.set()

    def __call__(self, connection):
        for _ in range(STALL_TIMEOUT_SECONDS * 50):
            if self.resumed.wait(0.02):
                return
            if select.select([connection], [], [], 0)[0]:
                break
        raise ConnectionAbortedError


def reset_connection(connection):
    """A script step that sends a TCP reset."""
    connection.setsockopt(socket.SOL_SOCKET, socket.SO_LINGER, struct.pack("ii", 1, 0))
    connection.close()
    raise ConnectionAbortedError


@dataclass
class Script:
    """One response. A step is bytes to send, or a function that takes the socket."""

    steps: list = field(default_factory=list)
    status: int = 200
    headers: dict = field(default_factory=dict)


class ScriptedProvider(ThreadingHTTPServer):
    """Plays `scripts` in order and then repeats the last one."""

    request_queue_size = 256

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ScriptHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.reset()

    def reset(self):
        self.scripts = [Script(status=500)]
        self.requests = []
        self.open_handlers = set()

    def set_steps(self, *steps):
        self.scripts = [Script(list(steps))]

    def set_output(self, *chunks):
        """Send each of `chunks` as model output, then finish normally."""
        self.set_steps(*map(encode_chunk, chunks), STOP)

    def set_paused_result(self, result):
        """Send some text, and the `result` only after the returned Pause is resumed."""
        pause = Pause()
        self.set_steps(encode_chunk("Partial. "), pause, encode_chunk(format_output(result)), STOP)
        return pause

    def set_result(self, result, text="Explanation."):
        self.set_output(format_output(result, text))


class ScriptHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True

    def do_POST(self):
        provider = self.server
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        script = provider.scripts.pop(0) if len(provider.scripts) > 1 else provider.scripts[0]
        provider.open_handlers.add(self)
        provider.requests.append({"path": self.path, "headers": self.headers, "body": body})
        self.close_connection = True
        with suppress(OSError):
            self.play_script(script)
        provider.open_handlers.discard(self)

    def play_script(self, script):
        self.send_response(script.status)
        headers = {"Transfer-Encoding": "chunked", "Connection": "close", **script.headers}
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        for step in script.steps:
            if callable(step):
                step(self.connection)
            else:
                self.wfile.write(b"%x\r\n%b\r\n" % (len(step), step))
        self.wfile.write(b"0\r\n\r\n")

    def log_message(self, format, *args):
        pass
