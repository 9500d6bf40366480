import subprocess
from pathlib import Path

import pytest

from tests.reliability.stack import COMMAND_PATH, Stack

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


@pytest.mark.parametrize("example_count", [10, pytest.param(300, marks=pytest.mark.slow)])
def test_generated_requests_get_no_server_error_and_match_the_schema(
    example_count: int, stack: Stack, tmp_path: Path
) -> None:
    stack.environment["OPERATOR_TOKEN"] = token = stack.install_id
    worker = stack.start_worker()
    api = stack.start_api()
    api.wait_for_price(100)
    worker.kill()
    api.save_alert(105)

    result = subprocess.run(
        [
            COMMAND_PATH.with_name("schemathesis"),
            "run",
            OPENAPI_PATH,
            f"--url={api.client.base_url}",
            f"--header=Authorization: Bearer {token}",
            "--checks=not_a_server_error,response_schema_conformance",
            "--phases=coverage,fuzzing",
            f"--max-examples={example_count}",
            "--generation-deterministic",
            "--suppress-health-check=all",
            "--request-timeout=60",
        ],
        cwd=tmp_path,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stdout + result.stderr
