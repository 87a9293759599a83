import subprocess
import sys
from pathlib import Path

import pytest

from service_tests.support.members import sign_up_member
from service_tests.support.processes import run_api, run_cli

SCHEMATHESIS_COMMAND = [
    Path(sys.executable).with_name("schemathesis"),
    "run",
    "--checks=not_a_server_error",
    "--phases=coverage,fuzzing",
    "--max-examples=20",
    "--generation-deterministic",
]


@pytest.fixture(scope="module")
def unlimited_api_url(environment, log_path):
    with run_api(environment | {"RATE_LIMIT_MULTIPLIER": "10000"}, log_path) as url:
        yield url


# Account deletion has a run of its own, because it revokes the token of the other requests.
@pytest.mark.parametrize(
    "operation_filter",
    ["--exclude-operation-id=delete_account", "--include-operation-id=delete_account"],
)
@pytest.mark.usefixtures("product")
def test_requests_generated_from_the_openapi_file_cause_no_server_error(
    unlimited_api_url, operation_filter, tmp_path
):
    with sign_up_member(unlimited_api_url) as editor:
        run_cli("users", "grant-editor", editor.email)
        header_options = [
            f"--header={name}: {editor.client.headers[name]}"
            for name in ("Authorization", "X-Forwarded-For")
        ]

    schema_url = f"{unlimited_api_url}/openapi.json"
    command = [*SCHEMATHESIS_COMMAND, *header_options, operation_filter, schema_url]

    assert subprocess.run(command, cwd=tmp_path).returncode == 0
