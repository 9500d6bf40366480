"""What an import tells the operator."""

from dataclasses import dataclass, field

from tickertile.importers.errors import ImportFileError
from tickertile.importers.text import quote_cell

_MAX_EXAMPLE_COUNT = 5
_MAX_REASON_COUNT = 20
_MAX_WARNING_COUNT = 20


@dataclass
class SkippedRows:
    """The rows skipped for one reason. `examples` names the first few."""

    count: int = 0
    examples: list[str] = field(default_factory=list)


@dataclass
class ImportReport:
    """Keeps only the first few examples and warnings, however many rows are faulty."""

    counts: dict[str, int] = field(default_factory=dict)
    notes: list[str] = field(default_factory=list)
    skipped: dict[str, SkippedRows] = field(default_factory=dict)
    warnings: list[str] = field(default_factory=list)
    omitted_warning_count: int = 0
    # The line of each symbol or currency, for rows that the ingestion service skips.
    line_numbers: dict[str, int] = field(default_factory=dict)

    def skip_row(self, line_number: int, value: str, reason: str) -> None:
        """Record a skipped row. Rows of the same `reason` are counted together."""
        if reason not in self.skipped and len(self.skipped) >= _MAX_REASON_COUNT:
            reason = "other reasons"
        rows = self.skipped.setdefault(reason, SkippedRows())
        rows.count += 1
        if len(rows.examples) < _MAX_EXAMPLE_COUNT:
            rows.examples.append(f"line {line_number} {quote_cell(value)}")

    def add_warning(self, message: str) -> None:
        if len(self.warnings) < _MAX_WARNING_COUNT:
            self.warnings.append(message)
        else:
            self.omitted_warning_count += 1

    def note_symbols(self, label: str, symbols: list[str]) -> None:
        if symbols:
            self.notes.append(f"{label}: {_join_examples(symbols, len(symbols))}")

    def describe_skipped_rows(self) -> list[str]:
        return [
            f"{reason} ({rows.count:,}): {_join_examples(rows.examples, rows.count)}"
            for reason, rows in self.skipped.items()
        ]

    def describe_warnings(self) -> list[str]:
        omitted = (
            [f"And {self.omitted_warning_count:,} more."] if self.omitted_warning_count else []
        )
        return self.warnings + omitted

    def build_empty_error(self, requirement: str) -> ImportFileError:
        """Return the refusal of a file whose rows were all skipped."""
        reasons = "; ".join(self.describe_skipped_rows())
        return ImportFileError(f"No row has {requirement}. Skipped: {reasons}.")


def _join_examples(examples: list[str], total_count: int) -> str:
    text = ", ".join(examples[:_MAX_EXAMPLE_COUNT])
    omitted_count = total_count - _MAX_EXAMPLE_COUNT
    return f"{text} and {omitted_count:,} more" if omitted_count > 0 else text
