"""Detection of share classes that each report the whole company's market cap."""

from collections import defaultdict
from collections.abc import Iterable
from math import isclose
from typing import NamedTuple

TOLERANCE = 0.02


class ShareClass(NamedTuple):
    symbol: str
    issuer_id: str | None
    short_name: str
    currency: str
    market_cap: float
    price: float | None


def group_share_classes(share_classes: Iterable[ShareClass]) -> dict[str, frozenset[str]]:
    """Map each symbol that shares one company's cap with others to all the symbols that do."""
    classes_by_issuer: dict[tuple[str, ...], list[ShareClass]] = defaultdict(list)
    groups: dict[str, frozenset[str]] = {}
    for share_class in share_classes:
        issuer_keys = [("name", share_class.short_name.casefold(), share_class.currency)]
        if share_class.issuer_id:
            issuer_keys.append(("id", share_class.issuer_id.lstrip("0"), share_class.currency))
        for issuer_key in issuer_keys:
            for sibling in classes_by_issuer[issuer_key]:
                if _report_same_company(share_class, sibling):
                    pair = frozenset({share_class.symbol, sibling.symbol})
                    group = pair.union(*(groups.get(symbol, ()) for symbol in pair))
                    groups.update(dict.fromkeys(group, group))
            classes_by_issuer[issuer_key].append(share_class)
    return groups


def _report_same_company(first: ShareClass, second: ShareClass) -> bool:
    if isclose(first.market_cap, second.market_cap, rel_tol=TOLERANCE):
        return True
    if first.price is None or second.price is None:
        return False
    share_counts = (first.market_cap / first.price, second.market_cap / second.price)
    return isclose(*share_counts, rel_tol=TOLERANCE)
