"""JSON responses that are encoded and compressed once, then served with an ETag."""

import gzip
import hashlib
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from http import HTTPStatus

import orjson
from fastapi import Request, Response
from pydantic import BaseModel

GZIP_LEVEL = 4
# Clients revalidate each time; a shared proxy can answer them all from one request a second.
CACHE_CONTROL = "public, max-age=0, s-maxage=1"


@dataclass(frozen=True)
class EncodedBody:
    compressed: bytes
    etag: str

    def to_response(self, request: Request) -> Response:
        headers = {"ETag": self.etag, "Cache-Control": CACHE_CONTROL, "Vary": "Accept-Encoding"}
        if self.etag in request.headers.get("If-None-Match", ""):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            content, headers["Content-Encoding"] = self.compressed, "gzip"
        else:
            content = gzip.decompress(self.compressed)
        return Response(content, headers=headers, media_type="application/json")


def encode_body(document: object) -> EncodedBody:
    """Encode JSON data or models. The ETag depends on the content alone, not on the process."""
    content = orjson.dumps(document, default=_dump_model, option=orjson.OPT_UTC_Z)
    compressed = gzip.compress(content, GZIP_LEVEL, mtime=0)
    return EncodedBody(compressed, f'W/"{hashlib.sha256(compressed).hexdigest()[:32]}"')


class BodyCache:
    """The latest encoded body of each key. The set of keys must be bounded."""

    def __init__(self) -> None:
        self._entries: dict[Hashable, tuple[object, EncodedBody]] = {}

    def get_body(
        self, key: Hashable, version: object, build_document: Callable[[], object]
    ) -> EncodedBody:
        entry = self._entries.get(key)
        if entry is None or entry[0] != version:
            entry = self._entries[key] = (version, encode_body(build_document()))
        return entry[1]


def _dump_model(model: BaseModel) -> object:
    return model.model_dump(mode="json")
