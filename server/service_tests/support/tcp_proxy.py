"""A TCP proxy that simulates an outage of the service behind it."""

import select
import socket
import time
from contextlib import contextmanager, suppress
from enum import StrEnum
from socketserver import BaseRequestHandler, ThreadingTCPServer

from service_tests.support.polling import POLL_INTERVAL_SECONDS, wait_until

BUFFER_SIZE = 64 * 1024


class Outage(StrEnum):
    DISCONNECTED = "disconnected"
    """Every connection is closed, as when the service restarts."""
    UNRESPONSIVE = "unresponsive"
    """Connections stay open and carry no data, as in a network partition."""


class TcpProxy(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 128

    def __init__(self, target_host, target_port):
        super().__init__(("127.0.0.1", 0), _RelayHandler)
        self.host, self.port = self.server_address
        self.target_address = (target_host, target_port)
        self.outage = None
        self.open_connections = set()

    @contextmanager
    def simulate_outage(self, outage=Outage.DISCONNECTED):
        self.outage = outage
        try:
            if outage is Outage.DISCONNECTED:
                wait_until(lambda: not self.open_connections)
            yield
        finally:
            self.outage = None

    def close_connections(self):
        with self.simulate_outage(Outage.DISCONNECTED):
            pass


class _RelayHandler(BaseRequestHandler):
    def setup(self):
        self.server.open_connections.add(self.request)

    def handle(self):
        with suppress(OSError), socket.create_connection(self.server.target_address) as target:
            self._relay_data({self.request: target, target: self.request})

    def finish(self):
        self.server.open_connections.remove(self.request)

    def _relay_data(self, destinations_by_source):
        while self.server.outage is not Outage.DISCONNECTED:
            sources, _, _ = select.select(destinations_by_source, [], [], POLL_INTERVAL_SECONDS)
            if self.server.outage is not None:
                time.sleep(POLL_INTERVAL_SECONDS)
                continue
            for source in sources:
                data = source.recv(BUFFER_SIZE)
                if not data:
                    return
                destinations_by_source[source].sendall(data)
