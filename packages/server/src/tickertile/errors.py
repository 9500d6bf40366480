"""The error hierarchy. The API answers each as `{code, message}`; the CLI prints the message."""

from http import HTTPStatus


class TickertileError(Exception):
    """An expected failure. A subclass overrides `code`, which clients can rely on."""

    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"

    def __init__(self, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.headers = headers


class InvalidInputError(TickertileError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"


class UnauthorizedError(TickertileError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"


class NotFoundError(TickertileError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(TickertileError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


class PayloadTooLargeError(TickertileError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class RateLimitedError(TickertileError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


class UnavailableError(TickertileError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "unavailable"


class FeedError(UnavailableError):
    code = "feed_failed"


class MassRemovalError(ConflictError):
    """A membership would remove over half of a market's members."""

    code = "mass_removal"
