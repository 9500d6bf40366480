"""Seeded random paths that can be evaluated at any time, without the steps before it."""

from collections.abc import Iterable
from zlib import crc32

import numpy as np
from numpy.typing import NDArray

Floats = NDArray[np.float64]
Seeds = NDArray[np.uint64]

TRADING_DAYS_PER_YEAR = 261
_SEED = 188
# Periods of 2**-9 to 2**10 trading days. Without longer ones, a path stays near its trend.
_PERIOD_EXPONENTS = range(-9, 11)


def create_seeds(names: Iterable[str]) -> Seeds:
    return np.array([crc32(name.encode(), _SEED) for name in names], dtype=np.uint64)


def draw_values(seeds: Seeds, steps: Floats, stream: int) -> Floats:
    """Return a value of mean 0 and variance 1 for each seed (rows) and whole step (columns).

    Each `stream`, from 0 to 31, is independent of the others. `compute_paths` uses 1 to 20.
    """
    bits = (seeds[:, None] << np.uint64(32)) + steps.astype(np.uint64) * np.uint64(32)
    bits += np.uint64(stream)
    # The SplitMix64 finalizer.
    bits = (bits ^ (bits >> np.uint64(30))) * np.uint64(0xBF58476D1CE4E5B9)
    bits = (bits ^ (bits >> np.uint64(27))) * np.uint64(0x94D049BB133111EB)
    uniform = ((bits >> np.uint64(12)).astype(np.float64) + 0.5) / 2**52
    # A logistic distribution has the heavy tails of price changes.
    values: Floats = np.log(uniform / (1 - uniform)) * (np.sqrt(3) / np.pi)
    return values


def compute_paths(seeds: Seeds, times: Floats) -> Floats:
    """Return Brownian paths of annual variance 1, for each seed (rows) and time (columns).

    `times` are in trading days. A path is the sum of one random triangle per period (the
    Lévy-Ciesielski construction), so all resolutions of it agree with each other.
    """
    unique_seeds, seed_indexes = np.unique(seeds, return_inverse=True)
    paths = np.zeros((len(unique_seeds), len(times)))
    for stream, exponent in enumerate(_PERIOD_EXPONENTS, start=1):
        period = 2.0**exponent
        steps, phases = np.divmod(times / period, 1)
        heights = np.minimum(phases, 1 - phases) * np.sqrt(period / TRADING_DAYS_PER_YEAR)
        if heights.any():
            unique_steps, step_indexes = np.unique(steps, return_inverse=True)
            paths += draw_values(unique_seeds, unique_steps, stream)[:, step_indexes] * heights
    return paths[seed_indexes]
