"""Trains the sign finder and the sign reader side by side, and writes both as .tflite files."""

import argparse
import logging
import multiprocessing
import os
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path
from typing import NamedTuple

import cv2
import keras
import tensorflow as tf

from dataset import load_real_data
from export import export_finder, export_reader
from finder_samples import finder_sample
from fit import finder_loss, fit, reader_loss
from mining import find_mistakes
from networks import build_finder, build_reader
from pools import make_pool
from reader_samples import reader_sample, small_print_sample

SEED = 7


class Lesson(NamedTuple):
    samples: int
    steps: int
    rate: float
    sampler: Callable


with_plates = partial(finder_sample, plate_share=0.5)

# Each round goes on from the weights of the one before, with fresh samples. Among them are the
# mistakes that the finder of the round before makes on the training photographs.
LESSONS = {
    "finder": (
        Lesson(20_000, 8_000, 8e-3, finder_sample),
        Lesson(60_000, 30_000, 7e-3, finder_sample),
        Lesson(60_000, 28_000, 5e-3, with_plates),
        Lesson(60_000, 24_000, 3e-3, with_plates),
    ),
    "reader": (
        Lesson(50_000, 2_500, 4e-3, reader_sample),
        Lesson(150_000, 9_000, 4e-3, reader_sample),
        Lesson(150_000, 9_000, 3e-3, reader_sample),
        Lesson(150_000, 8_000, 1.5e-3, reader_sample),
        Lesson(70_000, 3_000, 5e-4, small_print_sample),
    ),
}
NETWORKS = {
    "finder": (build_finder, finder_loss, 32, export_finder),
    "reader": (build_reader, reader_loss, 96, export_reader),
}


def checkpoint(folder: Path, number: int, name: str) -> Path:
    return folder / f"round-{number}-{name}.weights.h5"


def train(paths: argparse.Namespace, number: int, name: str) -> None:
    """One network's round, in a process of its own. Networks this small gain little by threads."""
    logging.basicConfig(level=logging.INFO, format=f"%(asctime)s {name} %(message)s", force=True)
    cv2.setNumThreads(0)
    tf.config.threading.set_intra_op_parallelism_threads(1)
    tf.config.threading.set_inter_op_parallelism_threads(1)
    keras.utils.set_random_seed(SEED + number)
    build, loss, batch, export = NETWORKS[name]
    model, saved = build(), checkpoint(paths.checkpoints, number, name)
    if saved.exists():
        model.load_weights(saved)
    else:
        data, mistakes = load_real_data(paths.data), []
        if number > 0:
            model.load_weights(checkpoint(paths.checkpoints, number - 1, name))
            finder = build_finder()
            finder.load_weights(checkpoint(paths.checkpoints, number - 1, "finder"))
            mistakes = find_mistakes(finder, data.scenes)
        logging.info("round %d, with %d mined mistakes", number, len(mistakes))
        samples, steps, rate, sample = LESSONS[name][number]
        sampler = partial(sample, data=data, mistakes=mistakes)
        pool = make_pool(sampler, samples, f"{SEED}/{number}/{name}", os.cpu_count())
        fit(model, loss, pool, steps, batch, rate)
        model.save_weights(saved)
    (paths.out / f"sign-{name}.tflite").write_bytes(export(model))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="the train-* sets, each unpacked beside its .csv")
    parser.add_argument("checkpoints", type=Path, help="rounds found here are not trained again")
    parser.add_argument("out", type=Path, help="where the .tflite files go")
    paths = parser.parse_args()
    for folder in (paths.checkpoints, paths.out):
        folder.mkdir(parents=True, exist_ok=True)

    # It nearly halves a step's time, but TensorFlow turns it on by itself only on some processors.
    os.environ["TF_ENABLE_ONEDNN_OPTS"] = "1"
    for number in range(max(map(len, LESSONS.values()))):
        names = [name for name, lessons in LESSONS.items() if number < len(lessons)]
        with ProcessPoolExecutor(len(names), multiprocessing.get_context("spawn")) as processes:
            list(processes.map(partial(train, paths, number), names))


if __name__ == "__main__":
    main()
