"""A chat-completions endpoint on a loopback port that returns fixed JSON.

with FakeModelServer() as server:
    server.set_output({"summary": "Ana agreed."})
    model = ChatCompletionsModel(server.base_url, "test-model", "test-key")
"""

import json
from collections import deque
from collections.abc import Mapping
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from typing import Any, Self

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.01


@dataclass(frozen=True)
class ModelRequest:
    path: str
    authorization: str | None
    body: dict[str, Any]  # Decoded JSON, which tests index freely.

    @property
    def system_prompt(self) -> str:
        return str(self.body["messages"][0]["content"])

    @property
    def data(self) -> dict[str, object]:
        return dict(json.loads(self.body["messages"][1]["content"]))


@dataclass(frozen=True)
class ModelResponse:
    body: object = None
    status: int = 200
    headers: Mapping[str, str] = field(default_factory=dict)
    is_stalled: bool = False
    """When True, nothing is sent before the server stops."""


def create_completion(content: str | None, finish_reason: str = "stop") -> ModelResponse:
    message = {"role": "assistant", "content": content}
    choice = {"index": 0, "message": message, "finish_reason": finish_reason}
    return ModelResponse({"id": "chatcmpl-1", "object": "chat.completion", "choices": [choice]})


class FakeModelServer:
    def __init__(self) -> None:
        self.requests: list[ModelRequest] = []
        self._fixed_response = create_completion("{}")
        self._queued_responses: deque[ModelResponse] = deque()
        self._stop_event = Event()
        self._server = ThreadingHTTPServer(("127.0.0.1", 0), self._create_handler_class())
        self.base_url = f"http://127.0.0.1:{self._server.server_port}/v1"

    def __enter__(self) -> Self:
        Thread(target=self._server.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_SECONDS]).start()
        return self

    def __exit__(self, *_exception_details: object) -> None:
        self._stop_event.set()
        self._server.shutdown()
        self._server.server_close()

    def set_output(self, output: Mapping[str, object]) -> None:
        """Answer with `output` whenever no response is queued."""
        self._fixed_response = create_completion(json.dumps(output))

    def queue_response(self, response: ModelResponse) -> None:
        """Answer one request with `response`."""
        self._queued_responses.append(response)

    def _handle_request(self, handler: BaseHTTPRequestHandler) -> None:
        body = json.loads(handler.rfile.read(int(handler.headers["Content-Length"])))
        self.requests.append(ModelRequest(handler.path, handler.headers["Authorization"], body))
        queue = self._queued_responses
        response = queue.popleft() if queue else self._fixed_response
        if response.is_stalled:
            self._stop_event.wait()
            return
        content = json.dumps(response.body).encode()
        handler.send_response(response.status)
        handler.send_header("Content-Type", "application/json")
        handler.send_header("Content-Length", str(len(content)))
        for name, value in response.headers.items():
            handler.send_header(name, value)
        handler.end_headers()
        handler.wfile.write(content)

    def _create_handler_class(self) -> type[BaseHTTPRequestHandler]:
        handle_request = self._handle_request

        class Handler(BaseHTTPRequestHandler):
            def do_POST(self) -> None:
                handle_request(self)

            def log_message(self, *_arguments: object) -> None:
                """Keep the access log out of test output."""

        return Handler
