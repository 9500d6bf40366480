"""The `tickertile import` commands."""

from datetime import date
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console

from tickertile.cli.context import open_database
from tickertile.clock import get_current_time
from tickertile.domain.markets import MarketId
from tickertile.importers.options import (
    CloseBasis,
    DateOrder,
    DecimalSeparator,
    ImportKind,
    ImportOptions,
    RatioUnit,
    Unit,
    parse_column_mappings,
)
from tickertile.importers.report import ImportReport
from tickertile.services.imports import import_file

import_app = typer.Typer(help="Import market data from CSV or xlsx files.", no_args_is_help=True)

FileArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False, metavar="FILE")]
AsOfOption = Annotated[
    date | None,
    typer.Option(
        parser=date.fromisoformat,
        metavar="YYYY-MM-DD",
        help="The day of the download, for a file that states no date.",
    ),
]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Report, but store nothing.")]
ColumnOption = Annotated[
    list[str] | None,
    typer.Option(metavar="HEADER=FIELD", help="Map a header to a field or `ignore`. Repeatable."),
]
ExchangeOption = Annotated[
    str | None, typer.Option(help="The exchange of symbols without a suffix: US, L, DE, T, ...")
]
EncodingOption = Annotated[str | None, typer.Option(help="The text encoding, such as cp1250.")]
DecimalOption = Annotated[DecimalSeparator | None, typer.Option(help="The decimal separator.")]
DateOrderOption = Annotated[DateOrder | None, typer.Option(help="How to read 01/02/2026.")]


@import_app.command("listings")
def import_listings(
    file: FileArgument,
    market: Annotated[MarketId, typer.Option(help="The market whose members the file lists.")],
    as_of: AsOfOption = None,
    replace: Annotated[
        bool, typer.Option("--replace", help="Allow removing over half of the members.")
    ] = False,
    dry_run: DryRunOption = False,
    column: ColumnOption = None,
    exchange: ExchangeOption = None,
    cap_unit: Annotated[Unit | None, typer.Option(help="The unit of market caps.")] = None,
    average_volume_unit: Annotated[
        Unit | None, typer.Option(help="The unit of average volumes.")
    ] = None,
    yield_unit: Annotated[
        RatioUnit | None, typer.Option(help="The unit of dividend yields.")
    ] = None,
    change_unit: Annotated[
        RatioUnit | None, typer.Option(help="The unit of price changes.")
    ] = None,
    encoding: EncodingOption = None,
    decimal: DecimalOption = None,
    date_order: DateOrderOption = None,
) -> None:
    """Set a market's members from a screener export or a fund's holdings."""
    options = ImportOptions(
        market=market,
        as_of=as_of,
        replace=replace,
        dry_run=dry_run,
        columns=parse_column_mappings(column),
        exchange=exchange,
        cap_unit=cap_unit,
        average_volume_unit=average_volume_unit,
        yield_unit=yield_unit,
        change_unit=change_unit,
        encoding=encoding,
        decimal=decimal,
        date_order=date_order,
    )
    _run_import(ImportKind.LISTINGS, file, options)


@import_app.command("prices")
def import_prices(
    file: FileArgument,
    symbol: Annotated[
        str | None, typer.Option(help="The security, unless the file has a symbol column.")
    ] = None,
    closes: Annotated[
        CloseBasis | None, typer.Option(help="Whether the closes are adjusted for splits.")
    ] = None,
    as_of: AsOfOption = None,
    replace: Annotated[
        bool, typer.Option("--replace", help="Overwrite closes that came from a newer source.")
    ] = False,
    dry_run: DryRunOption = False,
    column: ColumnOption = None,
    exchange: ExchangeOption = None,
    encoding: EncodingOption = None,
    decimal: DecimalOption = None,
    date_order: DateOrderOption = None,
) -> None:
    """Store daily closes, which give the charts and the longer time frames."""
    options = ImportOptions(
        symbol=symbol,
        closes=closes,
        as_of=as_of,
        replace=replace,
        dry_run=dry_run,
        columns=parse_column_mappings(column),
        exchange=exchange,
        encoding=encoding,
        decimal=decimal,
        date_order=date_order,
    )
    _run_import(ImportKind.PRICES, file, options)


@import_app.command("history")
def import_history(
    file: FileArgument,
    dry_run: DryRunOption = False,
    column: ColumnOption = None,
    encoding: EncodingOption = None,
    decimal: DecimalOption = None,
    date_order: DateOrderOption = None,
) -> None:
    """Extend or correct the S&P 500 closes behind the History tab."""
    options = ImportOptions(
        dry_run=dry_run,
        columns=parse_column_mappings(column),
        encoding=encoding,
        decimal=decimal,
        date_order=date_order,
    )
    _run_import(ImportKind.HISTORY, file, options)


@import_app.command("rates")
def import_rates(
    file: FileArgument,
    as_of: AsOfOption = None,
    dry_run: DryRunOption = False,
    column: ColumnOption = None,
    encoding: EncodingOption = None,
    decimal: DecimalOption = None,
    date_order: DateOrderOption = None,
) -> None:
    """Store exchange rates, which size the tiles of a market with several currencies."""
    options = ImportOptions(
        as_of=as_of,
        dry_run=dry_run,
        columns=parse_column_mappings(column),
        encoding=encoding,
        decimal=decimal,
        date_order=date_order,
    )
    _run_import(ImportKind.RATES, file, options)


def _run_import(kind: ImportKind, path: Path, options: ImportOptions) -> None:
    progress = Console(stderr=True, highlight=False)
    with progress.status("Importing"), open_database() as database, database.begin() as session:
        report = import_file(session, kind, path, options, get_current_time(), progress.print)
    _print_report(report, options.dry_run)


def _print_report(report: ImportReport, is_dry_run: bool) -> None:
    sections = {
        "Dry run, nothing was stored" if is_dry_run else "Imported": [
            f"{label}: {count:,}" for label, count in report.counts.items()
        ],
        "Skipped rows": report.describe_skipped_rows(),
        "Warnings": report.describe_warnings(),
        "Notes": report.notes,
    }
    for title, lines in sections.items():
        if lines:
            typer.secho(title, bold=True)
            typer.echo("\n".join(f"  {line}" for line in lines))
