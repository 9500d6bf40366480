import pytest

from tickertile.domain.company_names import shorten_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Alphabet Inc. (Class A)", "Alphabet"),
        ("Alphabet Inc. Class C Capital Stock", "Alphabet"),
        ("Samsung Electronics Co., Ltd.", "Samsung Electronics"),
        ("JPMorgan Chase & Co.", "JPMorgan Chase"),
        ("The Coca-Cola Company", "Coca-Cola"),
        ("Visa", "Visa"),
        ("Class A", "Class A"),
    ],
)
def test_short_name_has_no_class_or_legal_form(name: str, expected: str) -> None:
    assert shorten_name(name) == expected
