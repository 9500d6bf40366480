from tickertile.history.bundle import read_bundle
from tickertile.history.figures import compute_condensed_history, extract_closes

BUNDLE = read_bundle()


def test_bundle_has_every_year_from_1926_to_2026() -> None:
    assert [item.year for item in BUNDLE.years] == list(range(1926, 2027))


def test_bundle_has_the_known_annual_returns() -> None:
    returns = {item.year: round(item.return_pct, 2) for item in BUNDLE.years}

    assert (returns[1931], returns[1954], returns[2008]) == (-47.07, 45.02, -38.49)


def test_only_the_first_two_years_are_approximate() -> None:
    assert [item.year for item in BUNDLE.years if item.is_approximate] == [1926, 1927]


def test_last_of_34_drawdowns_is_the_only_unrecovered_one() -> None:
    assert [item.recovery_date is None for item in BUNDLE.drawdowns] == [False] * 33 + [True]


def test_bundle_has_the_known_bear_markets() -> None:
    rows = [
        f"{item.peak_date} {item.trough_date} {item.drawdown_pct:.2f} {item.recovery_date}"
        for item in BUNDLE.bear_markets
    ]

    assert rows == [
        "1929-09-07 1932-06-01 -86.22 1954-09-22",
        "1937-03-06 1942-04-28 -60.01 1946-02-02",
        "1946-05-29 1949-06-13 -29.61 1950-06-09",
        "1956-08-03 1957-10-22 -21.47 1958-09-24",
        "1961-12-12 1962-06-26 -27.97 1963-09-03",
        "1966-02-09 1966-10-07 -22.18 1967-05-04",
        "1968-11-29 1970-05-26 -36.06 1972-03-06",
        "1973-01-11 1974-10-03 -48.20 1980-07-17",
        "1980-11-28 1982-08-12 -27.11 1982-11-03",
        "1987-08-25 1987-12-04 -33.51 1989-07-26",
        "2000-03-24 2002-10-09 -49.15 2007-05-30",
        "2007-10-09 2009-03-09 -56.78 2013-03-28",
        "2020-02-19 2020-03-23 -33.92 2020-08-18",
        "2022-01-03 2022-10-12 -25.43 2024-01-19",
    ]


def test_bundled_closes_reproduce_the_bundled_figures() -> None:
    """A server computes from these closes, so it must arrive at the figures that the app has."""
    assert compute_condensed_history(extract_closes(BUNDLE)) == BUNDLE
