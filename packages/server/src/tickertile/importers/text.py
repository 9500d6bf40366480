"""Cleaning of text cells."""

import re
import unicodedata

_MISSING_MARKERS = frozenset({"", "-", "--", "–", "—", "n/a", "#n/a", "na", "nan", "null", "none"})
_WHITESPACE_OR_CONTROL = re.compile(r"[\s\x00-\x1f\x7f\ufeff\u200b]+")
_MAX_QUOTED_LENGTH = 60


def clean_text(text: str) -> str:
    """Normalize `text` to NFKC, with single spaces and no control characters."""
    normalized = unicodedata.normalize("NFKC", text)
    return _WHITESPACE_OR_CONTROL.sub(" ", normalized).strip()


def is_missing(text: str) -> bool:
    """Report whether `text` marks an unknown value. Not for symbols: `NA` and `NAN` are tickers."""
    return text.casefold() in _MISSING_MARKERS


def quote_cell(text: str) -> str:
    """Return `text` quoted and truncated for a message."""
    cleaned = clean_text(text)
    ellipsis = "..." if len(cleaned) > _MAX_QUOTED_LENGTH else ""
    return f'"{cleaned[:_MAX_QUOTED_LENGTH]}{ellipsis}"'
