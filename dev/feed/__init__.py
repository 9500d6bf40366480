"""A stand-in market data feed: real companies with simulated prices. See docs/sample-data.md."""
