"""Currency codes as files spell them."""

from babel.numbers import list_currencies

from tickertile.domain.currencies import PENCE

_ISO_CODES = frozenset(list_currencies())


def parse_currency(text: str) -> str | None:
    """Return the ISO 4217 code in `text`, `GBp` for pence, or None if it is neither."""
    code = text.upper().rstrip(".")
    if text == PENCE or code == "GBX":
        return PENCE
    return code if code in _ISO_CODES else None
