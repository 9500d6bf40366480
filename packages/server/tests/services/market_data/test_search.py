import pytest
from fastapi.testclient import TestClient

from tests.helpers import Ingest, make_quote
from tickertile.services.ingestion.batch import Listing


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        pytest.param("ba", ["BA", "BA.L", "BAC", "BABA"], id="exact symbol, then by size"),
        pytest.param("brk-b", ["BRK.B"], id="another class separator"),
        pytest.param("00700", ["0700.HK"], id="code without its suffix"),
        pytest.param("騰訊", ["0700.HK"], id="local name"),
        pytest.param("ＴＥＮＣＥＮＴ", ["0700.HK"], id="full-width letters"),
        pytest.param("loreal", ["OR.PA"], id="no accent or apostrophe"),
        pytest.param("america", ["BAC"], id="a later word"),
        pytest.param("sp500", [], id="no index"),
        pytest.param("%", [], id="no wildcard"),
        pytest.param("", [], id="empty"),
    ],
)
def test_search_finds(query: str, expected: list[str], ingest: Ingest, client: TestClient) -> None:
    ingest(
        listings=[
            Listing(symbol="BA", name="Boeing", market_cap=1),
            Listing(symbol="BA.L", name="BAE Systems"),
            Listing(symbol="BABA", name="Alibaba", market_cap=2),
            Listing(symbol="BAC", name="Bank of America", market_cap=3),
            Listing(symbol="BRK.B", name="Berkshire Hathaway"),
            Listing(symbol="0700.HK", name="Tencent", local_name="騰訊控股"),
            Listing(symbol="OR.PA", name="L’Oréal"),
        ],
        quotes=[make_quote("^SP500", 6000)],
    )

    rows = client.get("/securities", params={"query": query}).json()

    assert [row["symbol"] for row in rows] == expected
