"""Starts the production processes with the commands of docs/deployment.md."""

import socket
import subprocess
import sys
from contextlib import contextmanager
from threading import Thread

import httpx
from typer.testing import CliRunner

from curlprint import cli
from service_tests.support.polling import wait_until

API_COMMAND = [sys.executable, "-m", "curlprint.main"]
CELERY_COMMAND = [sys.executable, "-m", "celery", "--quiet", "-A", "curlprint.worker"]
WORKER_COMMAND = [*CELERY_COMMAND, "worker", "--concurrency", "4", "--without-gossip"]
BEAT_COMMAND = [*CELERY_COMMAND, "beat"]


def run_cli(*arguments):
    result = CliRunner().invoke(cli.app, arguments, catch_exceptions=False)
    assert result.exit_code == 0, result.output


@contextmanager
def run_process(command, environment, log_path):
    with (
        log_path.open("a") as log_file,
        subprocess.Popen(
            command, env=environment, cwd=log_path.parent, stdout=log_file, stderr=log_file
        ) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_api(environment, log_path):
    """Start the API on a free port, and yield its URL once it is ready."""
    port = _find_free_port()
    api_url = f"http://127.0.0.1:{port}"
    with run_process(API_COMMAND, environment | {"PORT": str(port)}, log_path) as process:
        wait_until(lambda: process.poll() is not None or _is_api_ready(api_url))
        assert process.poll() is None, f"The API exited at start-up; see {log_path}"
        yield api_url


@contextmanager
def serve_in_thread(server):
    with server:
        Thread(target=server.serve_forever, daemon=True).start()
        yield server
        server.shutdown()


def _find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def _is_api_ready(api_url):
    try:
        return httpx.get(f"{api_url}/health/ready").is_success
    except httpx.TransportError:
        return False
