"""Pence: London prices are in GBp, while caps and per-share amounts are in pounds."""

PENCE = "GBp"


def to_major_unit(price: float, currency: str) -> float:
    return price / 100 if currency == PENCE else price


def get_major_currency(currency: str) -> str:
    return "GBP" if currency == PENCE else currency
