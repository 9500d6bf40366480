"""Detection of splits in listing files, which have no split column."""

from datetime import timedelta
from math import log

from tickertile.repositories.securities import load_listings
from tickertile.services.ingestion.batch import Batch
from tickertile.services.ingestion.context import IngestionContext
from tickertile.services.ingestion.validation import get_quote_time, keep_positive

# Just under a 3-for-2 split.
MIN_SHARE_COUNT_FACTOR = 1.45
# Over a longer time, new shares and a falling price look the same as a split.
MAX_AGE = timedelta(days=31)
# Two files of one day can be of different real dates when neither states its date.
MIN_AGE = timedelta(hours=12)

UNREPORTED_SPLIT = "its share count jumped as in a split; import its prices with the split first"


def find_unreported_splits(context: IngestionContext, batch: Batch) -> set[str]:
    """Return the symbols whose cap ÷ price jumped because of the price rather than the cap."""
    quotes = {quote.symbol: quote for quote in batch.quotes}
    market_caps = {
        listing.symbol: market_cap
        for listing in batch.listings
        if listing.symbol in quotes and (market_cap := keep_positive(listing.market_cap))
    }
    if not market_caps:
        return set()

    symbols = set()
    for symbol, stored in load_listings(context.session, market_caps).items():
        if not (stored.market_cap and stored.market_cap_price and stored.market_cap_as_of):
            continue
        age = get_quote_time(context, quotes[symbol]) - stored.market_cap_as_of
        if stored.is_simulated != batch.is_simulated or not MIN_AGE <= age <= MAX_AGE:
            continue
        cap_move = log(market_caps[symbol]) - log(stored.market_cap)
        price_move = log(quotes[symbol].price) - log(stored.market_cap_price)
        has_share_count_jumped = abs(cap_move - price_move) >= log(MIN_SHARE_COUNT_FACTOR)
        if has_share_count_jumped and abs(price_move) > abs(cap_move):
            symbols.add(symbol)
    return symbols - {split.symbol for split in batch.splits}
