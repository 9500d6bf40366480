import io
import zipfile
from datetime import date
from pathlib import Path

import pytest
from openpyxl import Workbook

from tests.importers.parsing import list_symbols, parse_listing_file, parse_price_file
from tickertile.domain.markets import MarketId
from tickertile.domain.time_frames import TimeFrame
from tickertile.importers.errors import MAX_FILE_BYTES, FileTooLargeError, ImportFileError
from tickertile.importers.reader import read_rows
from tickertile.importers.report import ImportReport

LISTING = "symbol,name,price\nACME,Société Acme,12.5\nBOLT,Bolt Inc,7\n"


def save_workbook(workbook: Workbook) -> bytes:
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_workbook(*rows: list[object]) -> Workbook:
    workbook = Workbook()
    for row in rows:
        workbook.worksheets[0].append(row)
    return workbook


@pytest.mark.parametrize("delimiter", [";", "\t", "|", ", "])
def test_delimiter_does_not_change_the_result(delimiter: str) -> None:
    assert parse_listing_file(LISTING.replace(",", delimiter)) == parse_listing_file(LISTING)


@pytest.mark.parametrize("line_end", ["\r\n", "\r"])
def test_line_end_does_not_change_the_result(line_end: str) -> None:
    assert parse_listing_file(LISTING.replace("\n", line_end)) == parse_listing_file(LISTING)


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
def test_encoding_does_not_change_the_result(encoding: str) -> None:
    assert parse_listing_file(LISTING.encode(encoding)) == parse_listing_file(LISTING)


@pytest.mark.parametrize(
    ("content", "market_id", "encoding"),
    [
        ("代码,名称\n600519,贵州茅台\n601398,工商银行\n", MarketId.CSI300, "gbk"),
        ("종목코드,종목명\n005930,삼성전자\n005380,현대차\n", MarketId.KOSPI200, "euc-kr"),
        (
            "コード,銘柄名\n7203,トヨタ自動車\n6758,ソニーグループ\n",
            MarketId.NIKKEI225,
            "shift-jis",
        ),
    ],
)
def test_reads_east_asian_encodings(content: str, market_id: MarketId, encoding: str) -> None:
    expected = parse_listing_file(content, market_id)

    assert parse_listing_file(content.encode(encoding), market_id) == expected


def test_valid_utf8_is_never_read_as_another_encoding() -> None:
    batch = parse_listing_file("symbol,name\nACME,Geë Mîfä-Tiçnüsö\n")

    assert batch.listings[0].name == "Geë Mîfä-Tiçnüsö"


def test_encoding_option_reads_an_undetected_encoding() -> None:
    batch = parse_listing_file("symbol,name\nCEZ,ČEZ Skupina\n".encode("cp1250"), encoding="cp1250")

    assert batch.listings[0].name == "ČEZ Skupina"


def test_refuses_an_unclosed_quote_instead_of_swallowing_rows() -> None:
    with pytest.raises(ImportFileError, match="Line 2 has unbalanced quotes"):
        parse_listing_file('symbol,name\nACME,"Acme\nBOLT,Bolt\n')


def test_refuses_an_empty_file() -> None:
    with pytest.raises(ImportFileError, match="empty"):
        parse_listing_file("")


def test_workbook_gives_the_same_result_as_csv() -> None:
    workbook = build_workbook(
        ["Export"],
        ["symbol", "name", "price"],
        ["ACME", "Société Acme", 12.5],
        ["BOLT", "Bolt Inc", 7],
    )

    assert parse_listing_file(save_workbook(workbook)) == parse_listing_file(LISTING)


def test_workbook_number_with_three_decimals_is_not_ambiguous() -> None:
    workbook = build_workbook(["date", "close"], [date(2026, 1, 2), 1.234])

    series = parse_price_file(save_workbook(workbook)).close_series[0]

    assert (series.dates, series.prices) == ([date(2026, 1, 2)], [1.234])


def test_workbook_cell_formatted_as_percent_is_read_as_displayed() -> None:
    workbook = build_workbook(["symbol", "price", "change"], ["ACME", 10, 0.015])
    workbook.worksheets[0]["C2"].number_format = "0.00%"

    quote = parse_listing_file(save_workbook(workbook)).quotes[0]

    assert quote.change_pcts == {TimeFrame.ONE_DAY: 1.5}


def test_reads_the_sheet_that_has_the_header() -> None:
    workbook = build_workbook(["symbol", "name"], ["ACME", "Acme"])
    workbook.create_sheet("Notes", 0).append(["Downloaded", "yesterday"])

    assert list_symbols(parse_listing_file(save_workbook(workbook))) == ["ACME"]


def test_refuses_a_damaged_workbook() -> None:
    with pytest.raises(ImportFileError, match="not a readable xlsx workbook"):
        parse_listing_file(save_workbook(build_workbook(["symbol", "name"]))[:-200])


def test_refuses_a_file_over_the_limit(tmp_path: Path) -> None:
    path = tmp_path / "large.csv"
    with path.open("wb") as file:
        file.truncate(MAX_FILE_BYTES + 1)

    with pytest.raises(FileTooLargeError, match="100 MB"):
        read_rows(path, len, None, ImportReport())


def test_refuses_a_workbook_that_expands_over_the_limit() -> None:
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", bytes(MAX_FILE_BYTES + 1))

    with pytest.raises(FileTooLargeError, match="uncompressed workbook"):
        parse_listing_file(output.getvalue())
