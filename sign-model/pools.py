"""Makes many samples ahead of training, in parallel and repeatably."""

import multiprocessing
from collections.abc import Callable
from random import Random

import cv2
import numpy as np

Sampler = Callable[[Random], tuple[np.ndarray, np.ndarray | int]]
Pool = tuple[np.ndarray, np.ndarray]

CHUNK = 500

# Forked workers inherit the sampler, and the gigabyte of photographs behind it, without a copy.
_sampler: Sampler


def make_pool(sampler: Sampler, count: int, seed: str, workers: int) -> Pool:
    """`count` images and targets. The result does not depend on `workers`."""
    global _sampler
    _sampler = sampler
    image, target = sampler(Random(seed))
    images = np.empty((count, *image.shape), np.uint8)
    targets = np.empty((count, *np.shape(target)), np.float32)
    starts = range(0, count, CHUNK)
    jobs = [(f"{seed}/{start}", min(CHUNK, count - start)) for start in starts]
    with multiprocessing.get_context("fork").Pool(workers) as pool:
        for start, chunk in zip(starts, pool.imap(_make_chunk, jobs), strict=True):
            images[start : start + CHUNK], targets[start : start + CHUNK] = chunk
    return images, targets


def _make_chunk(job: tuple[str, int]) -> Pool:
    seed, count = job
    rng = Random(seed)
    cv2.setRNGSeed(rng.getrandbits(31))
    images, targets = zip(*(_sampler(rng) for _ in range(count)), strict=True)
    return np.stack(images), np.array(targets, np.float32)
