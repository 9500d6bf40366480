import pytest

from tickertile.domain.sectors import SectorId, find_sector


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("health-care", SectorId.HEALTH_CARE),
        ("Healthcare", SectorId.HEALTH_CARE),
        ("INFORMATION TECHNOLOGY", SectorId.TECHNOLOGY),
        ("Consumer Defensive", SectorId.CONSUMER_STAPLES),
        ("Zyklische Konsumgüter\xa0", SectorId.CONSUMER_CYCLICAL),
        ("Bonds", SectorId.FIXED_INCOME),
        ("Shell Companies", None),
        ("", None),
    ],
)
def test_vendor_name_maps_to_a_sector(name: str, expected: SectorId | None) -> None:
    assert find_sector(name) == expected
