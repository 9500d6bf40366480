import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass

import httpx
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from pydantic import SecretStr

from tickertile.app import create_app
from tickertile.config import Settings
from tickertile.database import Database
from tickertile.importers.errors import MAX_FILE_BYTES

TOKEN = "operator-token-of-this-test"
AUTHORIZATION = {"Authorization": f"Bearer {TOKEN}"}
URL = "/imports?kind=listings&market=sp500"
FILES = {"file": ("listing.csv", "symbol,name,price\nACME,Acme,12.5\n")}
CHUNK = b"a" * 1_000_000


@dataclass
class EndlessUpload:
    """A multipart body that counts the bytes that the server asks for."""

    byte_count: int = 0

    async def __aiter__(self) -> AsyncIterator[bytes]:
        chunk = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n'
        while True:
            self.byte_count += len(chunk)
            yield chunk
            chunk = CHUNK


def post_upload(app: FastAPI, upload: EndlessUpload, headers: dict[str, str]) -> httpx.Response:
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://testserver")
    headers = {"Content-Type": "multipart/form-data; boundary=x", **headers}
    return asyncio.run(client.post(URL, content=upload, headers=headers))


@pytest.fixture
def settings() -> Settings:
    return Settings(database_url="postgresql://", operator_token=SecretStr(TOKEN))


def test_an_upload_is_imported(client: TestClient) -> None:
    client.post(URL, files=FILES, headers=AUTHORIZATION)

    assert client.get("/markets/sp500/snapshots").json()[0]["price"] == 12.5


def test_an_upload_is_answered_with_the_report(client: TestClient) -> None:
    response = client.post(URL, files=FILES, headers=AUTHORIZATION)

    assert response.json()["counts"]["Members added"] == 1


def test_query_parameters_are_the_import_options(client: TestClient) -> None:
    files = {"file": ("listing.csv", "Kurzname,name\nACME,Acme\n")}

    response = client.post(
        f"{URL}&column=Kurzname=symbol&dryRun=true", files=files, headers=AUTHORIZATION
    )

    assert response.json()["counts"]["Members added"] == 1
    assert client.get("/markets/sp500/snapshots").json() == []


def test_a_misspelled_option_is_refused(client: TestClient) -> None:
    assert client.post(f"{URL}&dry-run=true", files=FILES, headers=AUTHORIZATION).status_code == 422


def test_an_option_in_the_form_is_refused(client: TestClient) -> None:
    response = client.post(URL, files=FILES, data={"dryRun": "true"}, headers=AUTHORIZATION)

    assert "query string" in response.json()["message"]


def test_a_refused_file_is_answered_with_the_reason(client: TestClient) -> None:
    response = client.post(URL, files={"file": ("listing.csv", "")}, headers=AUTHORIZATION)

    assert response.json() == {"code": "invalid_file", "message": "The file is empty."}


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong"}])
def test_a_wrong_token_is_refused_before_the_body_is_read(
    app: FastAPI, headers: dict[str, str]
) -> None:
    upload = EndlessUpload()

    response = post_upload(app, upload, headers)

    assert (response.status_code, upload.byte_count) == (401, 0)


def test_a_declared_length_over_the_limit_is_refused_before_the_body_is_read(app: FastAPI) -> None:
    upload = EndlessUpload()

    response = post_upload(
        app, upload, {**AUTHORIZATION, "Content-Length": str(2 * MAX_FILE_BYTES)}
    )

    assert (response.status_code, upload.byte_count) == (413, 0)


def test_a_chunked_upload_is_refused_at_the_limit(app: FastAPI) -> None:
    upload = EndlessUpload()

    response = post_upload(app, upload, AUTHORIZATION)

    assert response.status_code == 413
    assert upload.byte_count < MAX_FILE_BYTES + 2 * len(CHUNK)


def test_the_route_is_absent_without_an_operator_token(database: Database) -> None:
    client = TestClient(create_app(Settings(database_url="postgresql://"), database, feed=None))

    assert client.post(URL, files=FILES, headers=AUTHORIZATION).status_code == 404
