"""A crash of PostgreSQL, on a scratch cluster. It needs `pg_config` and the server programs."""

import os
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from tests.reliability.stack import COMMAND_PATH, Stack, find_free_port

# PostgreSQL refuses to run as root.
CLUSTER_USER = "postgres" if os.geteuid() == 0 else None


class Cluster:
    def __init__(self, directory: str) -> None:
        self.port = find_free_port()
        self._directory = directory
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        self._run_pg_ctl("init", "-o", "--username=postgres --auth=trust --encoding=UTF8 --no-sync")

    def start(self) -> None:
        self._run_pg_ctl("start", "-o", f"-h 127.0.0.1 -p {self.port} -k {self._directory}")

    def crash(self) -> None:
        self._run_pg_ctl("stop", "--mode=immediate")

    def _run_pg_ctl(self, *arguments: str) -> None:
        bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        command = [Path(bin_directory, "pg_ctl"), "--pgdata", self._directory]
        subprocess.run([*map(str, command), *arguments], check=True, user=CLUSTER_USER, cwd="/")


@pytest.fixture
def cluster() -> Iterator[Cluster]:
    with TemporaryDirectory() as directory:
        cluster = Cluster(directory)
        cluster.start()
        yield cluster
        cluster.crash()


@pytest.mark.slow
def test_maps_and_alerts_outlive_a_crash_of_postgresql(cluster: Cluster) -> None:
    with ExitStack() as cleanup:
        stack = Stack(f"postgresql://postgres@127.0.0.1:{cluster.port}/postgres", cleanup)
        subprocess.run([COMMAND_PATH, "migrate"], env=stack.environment, check=True)
        stack.start_worker()
        api = stack.start_api()
        api.wait_for_price(100)
        api.save_alert(105)

        cluster.crash()
        stack.feed.set_price(110)
        late_api = stack.start_api()
        assert api.get_prices() == {100}
        assert late_api.client.get("/markets").status_code == 503
        cluster.start()

        api.wait_for_price(110)
        late_api.wait_for_price(110)
        assert len(api.get_json("/notifications")) == 1
