"""Exchange names as vendors write them."""

from typing import NamedTuple

from tickertile.domain.exchanges import EXCHANGES
from tickertile.errors import InvalidInputError
from tickertile.importers.columns import split_words
from tickertile.importers.text import quote_cell


class Venue(NamedTuple):
    """`name` is set for US exchanges, which the empty suffix does not tell apart."""

    suffix: str
    name: str | None = None


# The first keyword that a name contains wins. The US comes last because of names such as
# "Nasdaq Omx Helsinki" and "Nyse Euronext - Euronext Paris".
_VENUE_KEYWORDS = {
    Venue("HK"): "hong kong|hkex|sehk",
    Venue("SS"): "shanghai|sse",
    Venue("SZ"): "shenzhen|szse",
    Venue("T"): "tokyo|jpx",
    Venue("KQ"): "kosdaq",
    Venue("KS"): "korea|krx|kospi",
    Venue("TW"): "taiwan|twse",
    Venue("L"): "london|lse",
    Venue("DE"): "xetra|frankfurt|deutsche börse|deutsche boerse",
    Venue("PA"): "paris",
    Venue("AS"): "amsterdam",
    Venue("BR"): "brussels",
    Venue("LS"): "lisbon",
    Venue("IR"): "dublin|irish",
    Venue("MC"): "madrid|bme",
    Venue("MI"): "milan|italiana",
    Venue("VI"): "vienna|wiener",
    Venue("HE"): "helsinki",
    Venue("CO"): "copenhagen",
    Venue("ST"): "stockholm|omx nordic",
    Venue("OL"): "oslo",
    Venue("SW"): "swiss|six",
    Venue("TO"): "toronto|tsx",
    Venue("MX"): "mexico|mexicana",
    Venue("SA"): "b3|bovespa",
    Venue("AX"): "asx",
    Venue("NZ"): "new zealand|nzx",
    Venue("SI"): "singapore|sgx",
    Venue("NS"): "india|nse",
    Venue("TA"): "tel aviv",
    Venue("SR"): "saudi|tadawul",
    Venue("", "NYSE Arca"): "arca|nysearca",
    Venue("", "NYSE American"): "nyse american|nyse mkt|amex",
    Venue("", "NYSE"): "nyse|new york",
    Venue("", "Nasdaq"): "nasdaq|nasd|nasdaqgs|nasdaqgm|nasdaqcm",
    Venue("", "Cboe"): "cboe|bats",
    Venue(""): "us",
}


def find_venue(name: str) -> Venue | None:
    padded_name = f" {' '.join(split_words(name))} "
    return next(
        (
            venue
            for venue, keywords in _VENUE_KEYWORDS.items()
            if any(f" {keyword} " in padded_name for keyword in keywords.split("|"))
        ),
        None,
    )


def parse_exchange_option(text: str | None) -> str | None:
    """Return the symbol suffix for `--exchange`, which is a suffix or an exchange's name."""
    if not text:
        return None
    suffix = text.upper().removeprefix(".")
    if suffix in EXCHANGES:
        return suffix
    if venue := find_venue(text):
        return venue.suffix
    raise InvalidInputError(
        f"--exchange: {quote_cell(text)} is not one of US{', '.join(EXCHANGES)}."
    )
