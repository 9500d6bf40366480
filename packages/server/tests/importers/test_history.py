from datetime import date

import pytest

from tests.helpers import NOW
from tests.importers.parsing import load_table
from tickertile.history.closes import IndexClose
from tickertile.importers.errors import ImportFileError
from tickertile.importers.history import HISTORY_LAYOUT, parse_history
from tickertile.importers.options import ImportOptions
from tickertile.importers.report import ImportReport


def parse_history_file(content: str) -> list[IndexClose]:
    options, report = ImportOptions(), ImportReport()
    return parse_history(load_table(content, HISTORY_LAYOUT, options, report), options, NOW, report)


def test_the_basis_column_marks_monthly_averages() -> None:
    content = "date,close,basis\n1927-11-15,17.1,monthly_average\n1927-12-30,17.7,daily_close\n"

    assert parse_history_file(content) == [
        IndexClose(date(1927, 11, 15), 17.1, is_monthly_average=True),
        IndexClose(date(1927, 12, 30), 17.7, is_monthly_average=False),
    ]


def test_refuses_an_unknown_basis() -> None:
    with pytest.raises(ImportFileError, match='Line 2: "weekly"'):
        parse_history_file("date,close,basis\n1927-11-15,17.1,weekly\n")
