import pytest

from tickertile.domain.exchanges import get_exchange
from tickertile.domain.markets import MarketId
from tickertile.domain.symbols import AmbiguousExchangeError, InvalidSymbolError, normalize_symbol


@pytest.mark.parametrize(
    ("text", "market_id", "expected"),
    [
        ("BRK-B", MarketId.SP500, "BRK.B"),
        ("BRK/B", MarketId.SP500, "BRK.B"),
        (" brk.b ", None, "BRK.B"),
        ("NA", MarketId.US_ALL, "NA"),
        ("5", MarketId.HANG_SENG, "0005.HK"),
        ("00005", MarketId.HANG_SENG, "0005.HK"),
        ("00700.HK", None, "0700.HK"),
        ("5930", MarketId.KOSPI200, "005930.KS"),
        ("0126Z0", MarketId.KOSPI200, "0126Z0.KS"),
        ("600519", MarketId.CSI300, "600519.SS"),
        ("600519.SH", None, "600519.SS"),
        ("1", MarketId.CSI300, "000001.SZ"),
        ("BA", MarketId.DOW30, "BA"),
        ("BA.", MarketId.FTSE100, "BA.L"),
        ("BT.A", MarketId.FTSE100, "BT-A.L"),
        ("ASML.AS", MarketId.EURO_STOXX50, "ASML.AS"),
        ("^sp500", None, "^SP500"),
    ],
)
def test_symbol_takes_its_stored_form(text: str, market_id: MarketId | None, expected: str) -> None:
    assert normalize_symbol(text, market_id) == expected
    assert normalize_symbol(expected) == expected


@pytest.mark.parametrize("text", ["", "-", "A;B", "A\x00", "A" * 21, "^UNKNOWN"])
def test_malformed_symbol_is_refused(text: str) -> None:
    with pytest.raises(InvalidSymbolError):
        normalize_symbol(text)


def test_bare_symbol_is_ambiguous_in_a_market_of_several_exchanges() -> None:
    with pytest.raises(AmbiguousExchangeError):
        normalize_symbol("SAN", MarketId.EURO_STOXX50)


@pytest.mark.parametrize(
    ("symbol", "expected"),
    [("BRK.B", "XNYS"), ("T", "XNYS"), ("BA.L", "XLON"), ("^NIKKEI225", "XTKS")],
)
def test_suffix_decides_the_calendar(symbol: str, expected: str) -> None:
    assert get_exchange(symbol).calendar_code == expected
