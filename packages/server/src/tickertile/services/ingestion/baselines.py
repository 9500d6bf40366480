from collections import defaultdict
from datetime import date

from tickertile.domain.exchanges import get_exchange
from tickertile.domain.time_frames import MAX_BASELINE_AGES, TimeFrame, get_frame_start
from tickertile.repositories.quotes import load_latest_quotes, update_baselines
from tickertile.services.ingestion.context import IngestionContext


def refresh_baselines(context: IngestionContext) -> None:
    """Look up the baselines again for the symbols whose closes or trading date changed."""
    quotes = load_latest_quotes(context.session, context.symbols_with_outdated_baselines)
    symbols_by_dates: dict[tuple[date, date], list[str]] = defaultdict(list)
    for symbol, quote in quotes.items():
        exchange = get_exchange(symbol)
        previous_date = context.calendar.get_previous_trading_date(exchange, quote.trading_date)
        symbols_by_dates[quote.trading_date, previous_date].append(symbol)

    for (trading_date, previous_date), symbols in symbols_by_dates.items():
        starts = {frame: get_frame_start(frame, trading_date, previous_date) for frame in TimeFrame}
        date_ranges = [(start - MAX_BASELINE_AGES[frame], start) for frame, start in starts.items()]
        update_baselines(context.session, symbols, date_ranges, context.data_version)
