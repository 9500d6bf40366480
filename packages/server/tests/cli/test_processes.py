import json

import pytest
from typer.testing import CliRunner

from tests.helpers import SERVER_URL, create_scratch_database
from tickertile.cli import app


def test_migrate_prepares_a_database_and_can_be_repeated() -> None:
    with create_scratch_database() as url:
        results = [CliRunner().invoke(app, "migrate", env={"DATABASE_URL": url}) for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 0]


@pytest.mark.parametrize(
    ("database_url", "expected"),
    [
        pytest.param("", "DATABASE_URL: Field required", id="unset"),
        pytest.param("mysql://localhost/app", "expected postgresql://", id="another system"),
        pytest.param("postgresql://host:port/app", "expected postgresql://", id="malformed"),
        pytest.param(
            SERVER_URL.set(database="tickertile_absent").render_as_string(hide_password=False),
            "tickertile_absent",
            id="no such database",
        ),
    ],
)
def test_unusable_database_url_gets_one_line(database_url: str, expected: str) -> None:
    result = CliRunner().invoke(app, "migrate", env={"DATABASE_URL": database_url})

    assert (result.exit_code, len(result.stderr.splitlines())) == (1, 1)
    assert expected in result.stderr


def test_openapi_needs_no_settings_and_lists_the_optional_endpoints() -> None:
    document = json.loads(CliRunner().invoke(app, "openapi").stdout)

    assert document["paths"]["/imports"]["post"]["operationId"] == "createImport"
