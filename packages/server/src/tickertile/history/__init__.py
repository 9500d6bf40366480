"""The long series of S&P 500 closes, its statistics and its bundled form."""
