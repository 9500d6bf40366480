"""Tells companies' shares from the other rows of a listing, and cleans their names."""

import re

_EQUITY_ASSET_CLASS = re.compile(
    r"(?i)\b(?:equit(?:y|ies)|stocks?|shares?|reit|adr|receipts?|aktien?|actions|renta variable)$"
)
_SHARE_DESCRIPTION = re.compile(
    r"(?i)[ ,-]*(?:\b(?:un)?spon\w+ |\bregistered |\bnew )?\b(?:"
    r"(?:common|capital|ordinary) (?:stock|shares?|units?)"
    r"|(?:american|global) deposit[ao]ry|(?<!^)AD[RS]s?"
    r"|(?:new york|ny) regist\w+ shares|registered shares"
    r"|(?:subordinate|limited) voting shares"
    r"|(?:shares?|units) of beneficial interests?"
    r"|units representing|limited partnership units"
    r")\b"
)
_SHARE_CLASS = re.compile(r"(?i)^ (class [a-z])\b")
_FUND = re.compile(r"(?i)\b(?:fund|etf|etn)s?\b")
_NON_COMMON_KINDS = {
    "warrant": re.compile(r"(?i)\bwarrants?\b"),
    "right": re.compile(r"(?i). (?:rights?(?:$| each| to| \(| exp)|cvr$|escrow$)"),
    "preferred share": re.compile(
        r"(?i). (?:(?:preferred|preference|pfd)\b(?! \d)|deposit[ao]ry (?:shares?|shs))"
    ),
    "debt security": re.compile(
        r"(?i)\b(?:notes?|debentures?|bonds?) due\b|\b(?:corporate|equity) units?\b|\d ?% "
    ),
}
_STOCK_WARRANT = re.compile(r"(?i)\b(?:stock|shares?)(?: purchase)? warrants?\b")
_FUND_SENIOR_SECURITY = re.compile(r"(?i)%|\brights?\b|\bpreferred s(?:tock|hare)")
# Partnerships and Australian trusts trade as "units" too, so the symbol must confirm the name.
_UNIT = re.compile(r"(?i). units?\b")
_UNIT_SYMBOL = re.compile(r"(?i)^[A-Z]{4}U$|[-./]U$")
_PREFERRED_SYMBOL = re.compile(r"(?i)\^|-P[A-Z]$|[-. ]PR[-. ]?[A-Z]?$")
_TRAILING_REMARK = re.compile(
    r"(?i) \((?:the|new|reit|holding company|de|md|delaware|maryland|ireland|bermuda|canada)\)$"
)
_REPEATED_NAME = re.compile(r"(?i)^(.{8,100}) \1$")


def is_equity_asset_class(asset_class: str) -> bool:
    return bool(_EQUITY_ASSET_CLASS.search(asset_class.rstrip(".")))


def classify_non_common(symbol: str, name: str) -> str | None:
    """Return the kind of a security that is not its issuer's common share, or None.

    Screeners repeat the issuer's market cap on such rows, which would count it twice.
    """
    if _PREFERRED_SYMBOL.search(symbol):
        return "preferred share"
    # What follows "Common Stock" or "American Depositary Shares" describes the underlying.
    description = _SHARE_DESCRIPTION.search(name)
    title = name[: description.start()] if description else name
    if _STOCK_WARRANT.search(name):
        return "warrant"
    if _UNIT.search(title) and _UNIT_SYMBOL.search(symbol):
        return "unit of shares and warrants"
    if _FUND.search(title) and not _FUND_SENIOR_SECURITY.search(title):
        return None
    return next(
        (kind for kind, pattern in _NON_COMMON_KINDS.items() if pattern.search(title)), None
    )


def strip_share_description(name: str) -> str:
    """Cut `Common Stock`, `American Depositary Shares ...` and the like, keeping the class."""
    description = _SHARE_DESCRIPTION.search(name, pos=1)
    issuer = name[: description.start()] if description else name
    issuer = _REPEATED_NAME.sub(r"\1", _TRAILING_REMARK.sub("", issuer))
    share_class = description and _SHARE_CLASS.match(name[description.end() :])
    return f"{issuer} {share_class[1]}" if share_class else issuer
