"""Trains the sign finder and the sign reader side by side, and writes them as .tflite files."""

import argparse
import logging
import multiprocessing
import os
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from contextlib import closing
from functools import partial
from itertools import pairwise
from pathlib import Path
from typing import NamedTuple

import cv2
import keras
import tensorflow as tf

from batches import Samples, batches
from dataset import load_real_data
from export import export_finder, export_reader
from finder_samples import finder_sample
from fit import Loss, finder_loss, fit, reader_loss
from mining import find_mistakes
from networks import build_finder, build_reader
from reader_samples import reader_sample

SEED = 7
FIRST_RATE = 6e-3

# Where the rounds begin and end, as shares of the run. Each goes on from the weights of the one
# before, and adds the mistakes that its finder makes on the training photographs to the samples.
ROUNDS = list(pairwise((0, 0.08, 0.35, 0.7, 1)))


class Network(NamedTuple):
    build: Callable[[], keras.Model]
    sample: Callable[..., Samples]
    loss: Loss
    export: Callable[[keras.Model], dict[str, bytes]]
    steps: int
    batch: int
    uses: int


NETWORKS = {
    "finder": Network(build_finder, finder_sample, finder_loss, export_finder, 135_000, 32, 6),
    "reader": Network(build_reader, reader_sample, reader_loss, export_reader, 50_000, 96, 3),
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
    network = NETWORKS[name]
    model, saved = network.build(), checkpoint(paths.checkpoints, number, name)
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
        sampler = partial(network.sample, data=data, mistakes=mistakes)
        workers = max(1, os.cpu_count() // len(NETWORKS) - 1)
        stream = batches(sampler, f"{SEED}/{number}/{name}", network.batch, network.uses, workers)
        start, end = ROUNDS[number]
        rates = [FIRST_RATE * (1 - start), FIRST_RATE * (1 - end)]
        with closing(stream):
            fit(model, network.loss, stream, round(network.steps * (end - start)), rates)
        model.save_weights(saved)
    for file, flatbuffer in network.export(model).items():
        (paths.out / f"sign-{file}.tflite").write_bytes(flatbuffer)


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
    for number in range(len(ROUNDS)):
        with ProcessPoolExecutor(len(NETWORKS), multiprocessing.get_context("spawn")) as processes:
            list(processes.map(partial(train, paths, number), NETWORKS))


if __name__ == "__main__":
    main()
