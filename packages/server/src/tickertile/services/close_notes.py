"""The close-of-day note: index change, breadth and top mover."""

from datetime import date, datetime, timedelta

from sqlalchemy.orm import Session

from tickertile.domain.exchanges import US_EXCHANGE
from tickertile.domain.markets import MarketId
from tickertile.domain.time_frames import TimeFrame
from tickertile.push.content import CloseNoteContent, TopMover
from tickertile.repositories.events import announce_notifications
from tickertile.repositories.notifications import insert_close_notes, record_close_note
from tickertile.services.market_data.market_data import LAST_TRADE_TOLERANCE, MarketData
from tickertile.services.market_data.market_view import MarketView

# Leaves time for closing auctions, and for a feed that is 15 minutes behind.
EARLIEST_DELAY = timedelta(minutes=20)
LATEST_DELAY = timedelta(hours=12)
CLOSE_NOTE_LIFETIME = timedelta(hours=24)


def write_close_note(
    session: Session, data: MarketData, market_id: MarketId, now: datetime
) -> None:
    """Add the market's note to the outbox if it is due and no worker has added it yet."""
    trading_date = _find_due_trading_date(data, market_id, now)
    if trading_date is None:
        return
    content = _build_content(market_id, data.markets[market_id], trading_date)
    if content and record_close_note(session, market_id, trading_date):
        install_ids = insert_close_notes(
            session, market_id, content.model_dump(mode="json"), now, CLOSE_NOTE_LIFETIME
        )
        announce_notifications(session, install_ids)


def _find_due_trading_date(data: MarketData, market_id: MarketId, now: datetime) -> date | None:
    """Return the trading day that has just ended, once a source has confirmed its last prices."""
    # Some exchange of the global map is nearly always open, so its day ends with New York's.
    is_global = market_id is MarketId.GLOBAL
    exchanges = [US_EXCHANGE] if is_global else data.markets[market_id].exchanges
    sessions = [data.calendar.get_latest_session(exchange, now) for exchange in exchanges]
    last_session = max(sessions, key=lambda session: session.closes_at)
    updated_at = data.get_state(market_id, now).updated_at
    is_confirmed = updated_at is not None and updated_at >= last_session.closes_at
    # A source can keep confirming after its quotes have stalled.
    quote_time = data.markets[market_id].newest_quote_time
    is_final = (
        quote_time is not None and last_session.closes_at - quote_time <= LAST_TRADE_TOLERANCE
    )
    is_due = EARLIEST_DELAY <= now - last_session.closes_at <= LATEST_DELAY
    return last_session.trading_date if is_confirmed and is_final and is_due else None


def _build_content(
    market_id: MarketId, view: MarketView, trading_date: date
) -> CloseNoteContent | None:
    """Return None if no member has a change on `trading_date`."""
    changes = [
        (member, change)
        for member in view.members
        if (change := member.changes[TimeFrame.ONE_DAY]) is not None
    ]
    # A halted member keeps the change of its last trading day.
    traded = [(member, change) for member, change in changes if member.trading_date == trading_date]
    if not traded:
        return None
    top_mover, top_change = max(traded, key=lambda entry: abs(entry[1]))
    return CloseNoteContent(
        market_id=market_id,
        change_pct=view.get_index_change(TimeFrame.ONE_DAY),
        advancer_count=sum(change > 0 for _, change in changes),
        decliner_count=sum(change < 0 for _, change in changes),
        unchanged_count=sum(change == 0 for _, change in changes),
        top_mover=TopMover(
            symbol=top_mover.symbol,
            short_name=top_mover.short_name,
            local_name=top_mover.local_name,
            change_pct=top_change,
        ),
    )
