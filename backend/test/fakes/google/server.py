"""A threaded loopback HTTP server around a request handler."""

import contextlib
import socket
import threading
from collections.abc import Callable
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from test.fakes.google.wire import DroppedConnectionError, Request, Response, parse_request

SHUTDOWN_POLL_SECONDS = 0.02


class LoopbackServer(ThreadingHTTPServer):
    request_queue_size = 256

    def __init__(self, respond: Callable[[Request], Response]) -> None:
        super().__init__(("127.0.0.1", 0), _RequestHandler)
        self.respond = respond
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.connections: set[socket.socket] = set()

    def start(self) -> None:
        threading.Thread(
            target=self.serve_forever, args=(SHUTDOWN_POLL_SECONDS,), daemon=True
        ).start()

    def stop(self) -> None:
        """Stop listening and close the keep-alive connections, which ends their threads."""
        self.shutdown()
        self.server_close()
        for connection in self.connections.copy():
            with contextlib.suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)


class _RequestHandler(BaseHTTPRequestHandler):
    server: LoopbackServer
    protocol_version = "HTTP/1.1"
    # Headers and body are separate writes, which Nagle's algorithm would delay by 40 ms.
    disable_nagle_algorithm = True

    def handle(self) -> None:
        self.server.connections.add(self.connection)
        with contextlib.suppress(ConnectionError, DroppedConnectionError):
            super().handle()
        self.server.connections.discard(self.connection)

    def send_fake_response(self) -> None:
        body = self.rfile.read(int(self.headers.get("content-length", 0)))
        request = parse_request(self.command, self.path, dict(self.headers), body)
        response = self.server.respond(request)
        self.send_response_only(response.status)
        for name, value in {**response.headers, "Content-Length": len(response.body)}.items():
            self.send_header(name, str(value))
        self.end_headers()
        self.wfile.write(response.body)

    # BaseHTTPRequestHandler dispatches on these names.
    do_GET = do_POST = do_PUT = do_PATCH = do_DELETE = send_fake_response  # noqa: N815
