"""The operator's file upload. The app mounts it only when `OPERATOR_TOKEN` is set."""

import secrets
from pathlib import Path
from typing import Annotated

import aiofiles
from fastapi import APIRouter, Depends, Query, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.datastructures import UploadFile

from tickertile.errors import InvalidInputError, UnauthorizedError
from tickertile.importers.errors import MAX_FILE_BYTES
from tickertile.importers.options import ImportOptions, parse_column_mappings
from tickertile.importers.report import ImportReport
from tickertile.routes.dependencies import DatabaseDependency, NowDependency, SettingsDependency
from tickertile.schemas.imports import ImportParameters, ImportResult
from tickertile.services.imports import import_file

MAX_UPLOAD_BYTES = MAX_FILE_BYTES + 10_000  # Leaves room for the multipart framing.
_CHUNK_BYTES = 1_000_000
_FILE_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}


def verify_operator_token(
    settings: SettingsDependency,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> None:
    expected = settings.operator_token
    if not (
        expected
        and credentials
        and secrets.compare_digest(
            credentials.credentials.encode(), expected.get_secret_value().encode()
        )
    ):
        raise UnauthorizedError(
            "The Authorization header must be `Bearer` and the operator token.",
            headers={"WWW-Authenticate": "Bearer"},
        )


router = APIRouter(tags=["imports"], dependencies=[Depends(verify_operator_token)])


# FastAPI reads a declared `UploadFile` before it runs dependencies, which would store the body of
# an unauthorized request. So the route reads the form itself.
@router.post(
    "/imports",
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": _FILE_SCHEMA}},
        }
    },
)
async def create_import(
    request: Request,
    parameters: Annotated[ImportParameters, Query()],
    database: DatabaseDependency,
    now: NowDependency,
) -> ImportResult:
    options = ImportOptions(
        **parameters.model_dump(by_alias=False, exclude={"kind", "column"}),
        columns=parse_column_mappings(parameters.column),
    )

    def run_import(path: Path) -> ImportReport:
        with database.begin() as session:
            return import_file(session, parameters.kind, path, options, now)

    async with aiofiles.tempfile.TemporaryDirectory() as directory:
        path = Path(directory) / "upload"
        await _save_upload(request, path)
        report = await run_in_threadpool(run_import, path)
    return ImportResult(
        is_dry_run=options.dry_run,
        counts=report.counts,
        skipped_rows=report.describe_skipped_rows(),
        warnings=report.describe_warnings(),
        notes=report.notes,
    )


async def _save_upload(request: Request, path: Path) -> None:
    async with request.form(max_files=1) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile) or len(form) > 1:
            raise InvalidInputError(
                "The body must be multipart/form-data with one part, a file named `file`. "
                "Options go in the query string."
            )
        async with aiofiles.open(path, "wb") as output:
            while chunk := await upload.read(_CHUNK_BYTES):
                await output.write(chunk)
