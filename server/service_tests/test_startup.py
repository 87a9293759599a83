import subprocess

import pytest

from service_tests.support.polling import TIMEOUT_SECONDS
from service_tests.support.processes import API_COMMAND, WORKER_COMMAND


@pytest.mark.parametrize("command", [API_COMMAND, WORKER_COMMAND], ids=["api", "worker"])
def test_process_refuses_to_start_with_a_weak_secret(environment, command):
    result = subprocess.run(
        command,
        env=environment | {"TOKEN_SECRET": "changeme"},
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert result.returncode == 1
    assert result.stderr.startswith("TOKEN_SECRET is invalid")
