from collections.abc import Iterator
from contextlib import ExitStack

import pytest

from tests.reliability.stack import Stack
from tickertile.clock import get_current_time
from tickertile.database import Database
from tickertile.jobs.calendars import CALENDARS_TASK
from tickertile.repositories.tasks import record_success


@pytest.fixture
def stack(committed_database: Database, committed_database_url: str) -> Iterator[Stack]:
    # Spares each worker the seconds that it takes to build the calendars.
    with committed_database.begin() as session:
        record_success(session, CALENDARS_TASK, get_current_time())
    with ExitStack() as cleanup:
        yield Stack(committed_database_url, cleanup)
