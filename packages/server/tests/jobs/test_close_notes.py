from collections.abc import Callable
from datetime import UTC, date, datetime

import pytest
from fastapi.testclient import TestClient

from tests.alert_helpers import Install, register_install
from tests.helpers import FixedClock, Ingest, make_market, make_quote
from tickertile.database import Database
from tickertile.domain.markets import MarketId
from tickertile.domain.trading_calendar import TradingSession
from tickertile.jobs.notifications import write_close_notes
from tickertile.models.markets import TradingSessionRow
from tickertile.services.market_store import MarketStore

NEW_YORK_CLOSE = "2026-03-04 21:00"
AFTER_CLOSE = "2026-03-04 21:20"

RunJob = Callable[[str], None]
IngestChanges = Callable[..., None]


def parse_utc(text: str) -> datetime:
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


@pytest.fixture
def install(client: TestClient) -> Install:
    return register_install(client, closeNoteMarketIds=["sp500", "csi300", "global"])


@pytest.fixture
def run_job(install: Install, database: Database, clock: FixedClock) -> RunJob:
    def run_at(time: str) -> None:
        clock.now = parse_utc(time)
        write_close_notes(database, MarketStore(database, clock), clock)

    return run_at


@pytest.fixture
def ingest_changes(ingest: Ingest, clock: FixedClock) -> IngestChanges:
    def ingest_at(
        time: str, changes: dict[str, float], market_id: MarketId = MarketId.SP500
    ) -> None:
        clock.now = parse_utc(time)
        quotes = [
            make_quote(symbol, 100 + change, previous_close=100, as_of=clock.now)
            for symbol, change in changes.items()
        ]
        members = [symbol for symbol in changes if not symbol.startswith("^")]
        ingest(**make_market(*members, market_id=market_id), quotes=quotes)

    return ingest_at


def test_a_note_gives_index_change_breadth_and_top_mover(
    install: Install, ingest_changes: IngestChanges, run_job: RunJob
) -> None:
    ingest_changes(NEW_YORK_CLOSE, {"^SP500": 0.12, "AAPL": 1, "JPM": 2, "INTC": -5, "V": 0})
    run_job(AFTER_CLOSE)
    [note] = install.list_notifications()
    assert (note["title"], note["body"], note["marketId"]) == (
        "S&P 500 close: +0.12%",
        "2 up, 1 down, 1 unchanged. Top mover: INTC −5.00%",
        "sp500",
    )


def test_a_note_is_in_the_language_of_the_install(
    install: Install, ingest_changes: IngestChanges, run_job: RunJob
) -> None:
    install.post_device(closeNoteMarketIds=["sp500"], language="zh-Hans")
    ingest_changes(NEW_YORK_CLOSE, {"^SP500": -1, "AAPL": 1})
    run_job(AFTER_CLOSE)
    assert install.list_titles() == ["标普500收盘：−1.00%"]


def test_a_trading_day_has_one_note(
    install: Install, ingest_changes: IngestChanges, run_job: RunJob
) -> None:
    ingest_changes(NEW_YORK_CLOSE, {"AAPL": 1})
    run_job(AFTER_CLOSE)
    run_job("2026-03-04 21:21")
    assert len(install.list_notifications()) == 1


def test_the_next_trading_day_has_a_note_of_its_own(
    install: Install, ingest_changes: IngestChanges, run_job: RunJob
) -> None:
    ingest_changes(NEW_YORK_CLOSE, {"^SP500": 1, "AAPL": 1})
    run_job(AFTER_CLOSE)
    ingest_changes("2026-03-05 21:00", {"^SP500": 2, "AAPL": 2})
    run_job("2026-03-05 21:20")
    assert install.list_titles() == ["S&P 500 close: +2.00%"]


def test_a_market_that_was_not_chosen_sends_no_note(
    install: Install, ingest_changes: IngestChanges, run_job: RunJob
) -> None:
    ingest_changes(NEW_YORK_CLOSE, {"AAPL": 1}, MarketId.DOW30)
    run_job(AFTER_CLOSE)
    assert install.list_notifications() == []


def test_notes_stop_when_the_entitlement_ends(
    install: Install, ingest_changes: IngestChanges, run_job: RunJob
) -> None:
    install.post_device(closeNoteMarketIds=["sp500"], entitlementExpiresAt="2026-03-04T20:00:00Z")
    ingest_changes(NEW_YORK_CLOSE, {"AAPL": 1})
    run_job(AFTER_CLOSE)
    assert install.list_notifications() == []


def test_a_note_waits_for_delayed_closing_prices(
    install: Install, ingest_changes: IngestChanges, run_job: RunJob
) -> None:
    ingest_changes(NEW_YORK_CLOSE, {"AAPL": 1})
    run_job("2026-03-04 21:19")
    assert install.list_notifications() == []


def test_a_source_that_stopped_before_the_close_sends_no_note(
    install: Install, ingest_changes: IngestChanges, run_job: RunJob
) -> None:
    ingest_changes("2026-03-04 16:00", {"AAPL": 1})
    run_job(AFTER_CLOSE)
    assert install.list_notifications() == []


def test_quotes_that_stalled_before_the_close_send_no_note(
    install: Install,
    ingest_changes: IngestChanges,
    run_job: RunJob,
    ingest: Ingest,
    clock: FixedClock,
) -> None:
    ingest_changes("2026-03-04 15:00", {"AAPL": 1})
    clock.now = parse_utc(AFTER_CLOSE)
    ingest(confirmed_market_ids=[MarketId.SP500])
    run_job(AFTER_CLOSE)
    assert install.list_notifications() == []


def test_a_half_day_has_a_note(
    install: Install, ingest_changes: IngestChanges, run_job: RunJob, database: Database
) -> None:
    opens_at, closes_at = parse_utc("2026-11-27 14:30"), parse_utc("2026-11-27 18:00")
    half_day = TradingSession("XNYS", date(2026, 11, 27), opens_at, closes_at)
    with database.begin() as session:
        session.add(TradingSessionRow(**vars(half_day)))
    ingest_changes("2026-11-27 18:00", {"AAPL": 1})
    run_job("2026-11-27 18:20")
    assert len(install.list_notifications()) == 1


@pytest.mark.parametrize(
    ("quote_time", "job_time", "expected_count"),
    [("2026-03-05 03:30", "2026-03-05 04:15", 0), ("2026-03-05 07:00", "2026-03-05 07:20", 1)],
)
def test_shanghai_has_a_note_at_its_close_and_none_at_its_lunch_break(
    install: Install,
    ingest_changes: IngestChanges,
    run_job: RunJob,
    quote_time: str,
    job_time: str,
    expected_count: int,
) -> None:
    ingest_changes(quote_time, {"600519.SS": 1}, MarketId.CSI300)
    run_job(job_time)
    assert len(install.list_notifications()) == expected_count


def test_a_day_without_quotes_has_no_note(
    install: Install,
    ingest_changes: IngestChanges,
    run_job: RunJob,
    ingest: Ingest,
    clock: FixedClock,
) -> None:
    ingest_changes(NEW_YORK_CLOSE, {"AAPL": 1})
    clock.now = parse_utc("2026-03-05 21:10")
    ingest(confirmed_market_ids=[MarketId.SP500])
    run_job("2026-03-05 21:20")
    assert install.list_notifications() == []


def test_the_global_note_follows_the_close_in_new_york(
    install: Install, ingest_changes: IngestChanges, run_job: RunJob
) -> None:
    ingest_changes(NEW_YORK_CLOSE, {"AAPL": 1, "AIA.NZ": 2}, MarketId.GLOBAL)
    run_job(AFTER_CLOSE)
    assert [note["marketId"] for note in install.list_notifications()] == ["global"]
