import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from tickertile.app import create_app
from tickertile.config import Settings
from tickertile.database import Database


@pytest.mark.parametrize(
    ("method", "path", "status", "code"),
    [
        ("GET", "/unknown", 404, "not_found"),
        ("POST", "/markets", 405, "method_not_allowed"),
        ("GET", "/markets/moon/snapshots", 422, "invalid_input"),
        ("GET", "/markets/sp500/snapshots?frame=2D", 422, "invalid_input"),
        pytest.param(
            "GET", f"/snapshots?symbols={'A,' * 300}A", 422, "invalid_input", id="301 rows"
        ),
        pytest.param("GET", f"/prices?symbols={'A,' * 50}A", 422, "invalid_input", id="51 series"),
    ],
)
def test_refusal_has_a_code_and_a_message(
    method: str, path: str, status: int, code: str, client: TestClient
) -> None:
    response = client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (status, code)
    assert response.json().keys() == {"code", "message"}


def test_large_body_is_refused(client: TestClient) -> None:
    response = client.post("/devices", json={"timeZone": "x" * 20_000})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_markets_are_unavailable_before_the_first_load(app: FastAPI) -> None:
    response = TestClient(app).get("/markets")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_unexpected_failure_reveals_no_details(app: FastAPI) -> None:
    @app.get("/failure")
    def raise_error() -> None:
        raise RuntimeError("secret")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "secret" not in response.text


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8081", True), ("https://example.com", False)]
)
def test_only_configured_origins_may_read_responses(
    origin: str, is_allowed: bool, database: Database
) -> None:
    settings = Settings(database_url="postgresql://", cors_origin_regex=r"http://localhost:\d+")

    response = TestClient(create_app(settings, database, None)).get(
        "/health", headers={"Origin": origin}
    )

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
