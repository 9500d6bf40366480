"""The time that a file's values date from."""

from datetime import UTC, date, datetime, time, timedelta

from tickertile.importers.dates import find_file_date
from tickertile.importers.errors import ImportFileError
from tickertile.importers.options import ImportOptions
from tickertile.importers.report import ImportReport
from tickertile.importers.table import Table
from tickertile.services.ingestion.validation import EARLIEST_DATE

# The date in New Zealand is up to 13 hours ahead of UTC.
_MAX_UTC_OFFSET = timedelta(hours=13)


def is_plausible_date(day: date, now: datetime) -> bool:
    return EARLIEST_DATE <= day <= (now + _MAX_UTC_OFFSET).date()


def resolve_date(
    table: Table, options: ImportOptions, now: datetime, report: ImportReport
) -> date | None:
    """Return the file's own date, else `--as-of`, else None, which stands for `now`."""
    file_date = find_file_date(table, options)
    day = file_date or options.as_of
    if day is None:
        report.notes.append("The file has no date, so it counts as current. --as-of sets one.")
        return None
    source = "the file's date" if file_date else "--as-of"
    if not is_plausible_date(day, now):
        raise ImportFileError(f"{day} ({source}) is in the future or before {EARLIEST_DATE}.")
    report.notes.append(f"Dated {day} ({source}).")
    return day


def convert_to_time(day: date | None, now: datetime) -> datetime:
    """Return the end of `day`, or `now` if that is earlier or `day` is None."""
    return min(now, datetime.combine(day, time(23, 59, 59), UTC)) if day else now
