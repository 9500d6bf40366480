"""Refusals of a whole file. Faults of single rows go into the report instead."""

from tickertile.errors import InvalidInputError, PayloadTooLargeError

MAX_FILE_BYTES = 100_000_000


class ImportFileError(InvalidInputError):
    code = "invalid_file"


class FileTooLargeError(PayloadTooLargeError):
    def __init__(self, subject: str) -> None:
        super().__init__(
            f"{subject} is over the limit of {MAX_FILE_BYTES // 1_000_000} MB. "
            "Split it into smaller files."
        )
