import gc

# Allocations between two searches for reference cycles. At Python's default of a few hundred,
# a batch of quotes spends a third of its time rescanning the market data, which has no cycles.
COLLECTION_THRESHOLD = 100_000


def configure_garbage_collection() -> None:
    gc.set_threshold(COLLECTION_THRESHOLD)
