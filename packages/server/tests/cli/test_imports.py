from pathlib import Path

import pytest
from typer.testing import CliRunner, Result

from tests.importers.parsing import write_file
from tickertile.cli import app
from tickertile.database import Database
from tickertile.domain.markets import MarketId
from tickertile.repositories.markets import load_members

LISTING = "symbol,name\nACME,Acme\n[/bold],Bolt\n"


@pytest.fixture(autouse=True)
def _set_database_url(
    _clear_settings_from_environment: None,
    committed_database_url: str,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.setenv("DATABASE_URL", committed_database_url)


def run_import(kind: str, path: Path, *options: str) -> Result:
    return CliRunner().invoke(app, ["import", kind, str(path), *options])


def test_commits_a_listing(tmp_path: Path, committed_database: Database) -> None:
    run_import("listings", write_file(tmp_path, LISTING), "--market", "dow30")

    with committed_database.begin() as session:
        assert load_members(session) == {MarketId.DOW30: ["ACME"]}


def test_prints_the_report_with_cells_as_plain_text(tmp_path: Path) -> None:
    result = run_import("listings", write_file(tmp_path, LISTING), "--market", "dow30")

    assert 'no valid symbol (1): line 3 "[/bold]"' in result.stdout


def test_a_dry_run_says_that_nothing_was_stored(tmp_path: Path) -> None:
    path = write_file(tmp_path, "Tag,Close\n02/01/2020,10\n")

    result = run_import(
        "prices", path, "--symbol=ACME", "--column=Tag=date", "--date-order=day-first", "--dry-run"
    )

    assert "Dry run, nothing was stored" in result.stdout
    assert "from 2020-01-02" in result.stdout


def test_a_refusal_exits_with_an_error_and_its_message(tmp_path: Path) -> None:
    result = run_import("history", write_file(tmp_path, "Date,Close\n02/01/2020,3257.85\n"))

    assert result.exit_code == 1
    assert "--date-order" in result.stderr
