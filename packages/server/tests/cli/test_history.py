from pathlib import Path

from typer.testing import CliRunner

from tickertile.cli import app
from tickertile.history.bundle import BUNDLE_PATH


def test_bundle_of_a_new_database_equals_the_committed_file(
    committed_database_url: str, tmp_path: Path
) -> None:
    output_path = tmp_path / "history.json"

    result = CliRunner().invoke(
        app,
        ["history", "bundle", "--output", str(output_path)],
        env={"DATABASE_URL": committed_database_url},
    )

    assert "101 years, 14 bear markets and 34 falls" in result.output
    assert output_path.read_bytes() == BUNDLE_PATH.read_bytes()
