"""Draws samples in other processes while a network trains on them, and does so repeatably."""

import multiprocessing
from collections import deque
from collections.abc import Callable, Iterator
from itertools import count
from random import Random

import cv2
import numpy as np

Samples = tuple[np.ndarray, np.ndarray]
Sampler = Callable[[Random], Samples]

CHUNK = 200
CHUNKS_AT_START = 20
CHUNKS_AHEAD = 16
POOL_BYTES = 1_500_000_000

# Forked workers inherit the sampler, and the gigabyte of photographs behind it, without a copy.
_sampler: Sampler


def batches(sampler: Sampler, seed: str, size: int, uses: int, workers: int) -> Iterator[Samples]:
    """Endless images and targets, which do not depend on `workers`.

    Drawing is slower than training, so a sample waits in a pool and is taken about `uses` times.
    """
    image, target = sampler(Random(seed))
    capacity = POOL_BYTES // image.nbytes // CHUNK * CHUNK
    images = np.empty((capacity, *image.shape), np.uint8)
    targets = np.empty((capacity, *target.shape), np.float32)
    drawn = taken = 0
    for chunk in _chunks(sampler, seed, workers):
        place = slice(drawn % capacity, drawn % capacity + CHUNK)
        images[place], targets[place] = chunk
        drawn += CHUNK
        while taken < (drawn - CHUNKS_AT_START * CHUNK) * uses:
            chosen = np.random.randint(min(drawn, capacity), size=size)
            taken += size
            yield images[chosen], targets[chosen]


def _chunks(sampler: Sampler, seed: str, workers: int) -> Iterator[Samples]:
    global _sampler
    _sampler = sampler
    with multiprocessing.get_context("fork").Pool(workers) as pool:
        ahead = deque()
        for number in count():
            ahead.append(pool.apply_async(_draw_chunk, (f"{seed}/{number}",)))
            if len(ahead) > CHUNKS_AHEAD:
                yield ahead.popleft().get()


def _draw_chunk(seed: str) -> Samples:
    rng = Random(seed)
    cv2.setRNGSeed(rng.getrandbits(31))
    images, targets = zip(*(_sampler(rng) for _ in range(CHUNK)), strict=True)
    return np.stack(images), np.stack(targets)
