import datetime as dt
import math

import pytest
from sqlalchemy.orm import Session

from tests.history.series import create_closes
from tickertile.errors import InvalidInputError
from tickertile.repositories.history import list_history_closes
from tickertile.services.history import import_index_closes, load_series

NOW = dt.datetime(2027, 6, 1, tzinfo=dt.UTC)


def test_repeated_import_changes_nothing(session: Session) -> None:
    closes = create_closes({"2027-01-04": 7300})

    changed_counts = [import_index_closes(session, closes, NOW).changed_count for _ in range(2)]

    assert changed_counts == [1, 0]


def test_import_corrects_a_bundled_close(session: Session) -> None:
    closes = create_closes({"2026-12-31": 7266})

    import_index_closes(session, closes, NOW)

    assert load_series(session)[-1] == closes[0]


def test_import_counts_closes_before_the_series_as_skipped(session: Session) -> None:
    result = import_index_closes(session, create_closes({"1900-01-02": 6}), NOW)

    assert (result.changed_count, result.skipped_count) == (0, 1)


def test_import_skips_the_level_of_an_open_session(session: Session) -> None:
    noon_in_new_york = dt.datetime(2027, 1, 5, 17, tzinfo=dt.UTC)
    closes = create_closes({"2027-01-04": 7300, "2027-01-05": 7400})

    result = import_index_closes(session, closes, noon_in_new_york)

    assert result.last_date == dt.date(2027, 1, 4)


def test_import_names_the_month_that_hides_later_closes(session: Session) -> None:
    closes = create_closes({"2027-01-29": 7300, "2027-03-01": 7400})

    result = import_index_closes(session, closes, NOW)

    assert (result.last_date, result.gap_month) == (dt.date(2027, 1, 29), "2027-02")


def test_filling_a_gap_serves_the_closes_after_it(session: Session) -> None:
    import_index_closes(session, create_closes({"2027-02-01": 7400}), NOW)

    result = import_index_closes(session, create_closes({"2027-01-29": 7300}), NOW)

    assert (result.last_date, result.gap_month) == (dt.date(2027, 2, 1), None)


@pytest.mark.parametrize(
    ("date", "level", "expected_message"),
    [
        ("2009-03-10", 72.17, "not S&P 500 closes.*72.17 on 2009-03-10"),
        ("2027-01-05", 0, "2027-01-05 is 0"),
        ("2027-01-05", math.nan, "2027-01-05 is nan"),
        ("2027-06-02", 7300, "2027-06-02 is in the future"),
    ],
)
def test_invalid_close_is_named_and_nothing_is_stored(
    session: Session, date: str, level: float, expected_message: str
) -> None:
    closes = create_closes({"2027-01-04": 7300, date: level})

    with pytest.raises(InvalidInputError, match=expected_message):
        import_index_closes(session, closes, NOW)

    assert list_history_closes(session) == []
