from string import Formatter
from typing import Any
from uuid import uuid4

import pytest

from tests.helpers import NOW
from tickertile.domain.alerts import Language
from tickertile.domain.markets import MarketId
from tickertile.push.content import AlertContent
from tickertile.push.text import load_catalog, render_notification
from tickertile.schemas.notifications import Notification

TOYOTA = {"symbol": "7203.T", "short_name": "Toyota", "local_name": "トヨタ", "target": 2500}


def render_alert(language: str = "en", time_zone: str = "UTC", **fields: Any) -> Notification:
    defaults = {
        "symbol": "AAPL",
        "short_name": "Apple",
        "local_name": None,
        "direction": "above",
        "target": 1234.5,
        "price": 1240,
        "currency": None,
        "quoted_at": NOW,
    }
    content = AlertContent.model_validate(defaults | fields)
    return render_notification(uuid4(), content, Language(language), time_zone)


def list_placeholders(language: Language) -> dict[str, set[str]]:
    templates = load_catalog(language).model_dump(exclude={"markets"})
    return {
        key: {name for _, name, _, _ in Formatter().parse(template) if name}
        for key, template in templates.items()
    }


@pytest.mark.parametrize("language", Language)
def test_a_catalog_has_the_english_placeholders(language: Language) -> None:
    assert list_placeholders(language) == list_placeholders(Language.ENGLISH)


@pytest.mark.parametrize("language", Language)
def test_a_catalog_names_every_market(language: Language) -> None:
    assert load_catalog(language).markets.keys() == set(MarketId)


@pytest.mark.parametrize(
    ("language", "expected_body"),
    [
        ("en", "Price $1,240.00 as of Mar 4, 3:00\u202fPM"),
        ("de", "Kurs: 1.240,00\xa0$ (4. März, 15:00)"),
        ("ja", "3月4日 15:00時点で$1,240.00"),
    ],
)
def test_numbers_and_times_follow_the_language(language: str, expected_body: str) -> None:
    assert render_alert(language).body == expected_body


@pytest.mark.parametrize(
    ("fields", "expected_title"),
    [
        ({"symbol": "SHEL.L", "target": 500}, "SHEL.L rose above 500p"),
        ({"target": 0.1234}, "AAPL rose above $0.1234"),
        (TOYOTA, "Toyota rose above ¥2,500"),
    ],
)
def test_a_target_is_in_the_currency_of_the_security(
    fields: dict[str, Any], expected_title: str
) -> None:
    assert render_alert(**fields).title == expected_title


def test_a_numeric_code_takes_the_local_name_in_its_language() -> None:
    assert render_alert("ja", "UTC", **TOYOTA).title.startswith("トヨタ")


@pytest.mark.parametrize(("time_zone", "expected"), [("Europe/Berlin", "16:00"), ("Mars", "15:00")])
def test_the_time_is_in_the_zone_of_the_install_or_else_utc(time_zone: str, expected: str) -> None:
    assert expected in render_alert("de", time_zone).body
