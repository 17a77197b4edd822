"""Trains the sign finder, then the sign reader, and writes both as .tflite files."""

import argparse
import logging
from functools import partial
from pathlib import Path
from typing import NamedTuple

import cv2
import keras
import tensorflow as tf

from dataset import RealData, load_real_data
from export import export_finder, export_reader
from finder_samples import finder_sample
from fit import finder_loss, fit, reader_loss
from mining import find_mistakes
from networks import build_finder, build_reader
from pools import make_pool
from reader_samples import reader_sample

SEED = 7


class Round(NamedTuple):
    """Each round draws fresh samples and goes on from the weights of the one before."""

    network: str
    samples: int
    steps: int
    rate: float


ROUNDS = (
    Round("finder", 16_000, 3_000, 8e-3),
    Round("finder", 36_000, 12_000, 8e-3),
    Round("reader", 130_000, 6_000, 4e-3),
    Round("finder", 36_000, 10_000, 6e-3),
    Round("reader", 110_000, 5_000, 2e-3),
)
# The rounds before which the finder's mistakes on the training photographs are collected afresh.
MINED_BEFORE = (1, 2)
BATCH = {"finder": 32, "reader": 96}


def train(data: RealData, checkpoints: Path, out: Path, threads: int) -> None:
    keras.utils.set_random_seed(SEED)
    models = {"finder": build_finder(), "reader": build_reader()}
    mistakes = []
    for number, (network, samples, steps, rate) in enumerate(ROUNDS):
        if number in MINED_BEFORE:
            mistakes = find_mistakes(models["finder"], data.scenes)
        model = models[network]
        checkpoint = checkpoints / f"round-{number}-{network}.weights.h5"
        if checkpoint.exists():
            logging.info("round %d: loading %s", number, checkpoint)
            model.load_weights(checkpoint)
        else:
            keras.utils.set_random_seed(SEED + number)
            logging.info("round %d: %s, with %d mined mistakes", number, network, len(mistakes))
            sample = finder_sample if network == "finder" else reader_sample
            sampler = partial(sample, data=data, mistakes=mistakes)
            pool = make_pool(sampler, samples, f"{SEED}/{number}", threads)
            logging.info("round %d: drew %d samples", number, samples)
            loss = finder_loss if network == "finder" else reader_loss
            fit(model, loss, pool, steps, BATCH[network], rate)
            del pool
            model.save_weights(checkpoint)
        export = export_finder if network == "finder" else export_reader
        (out / f"sign-{network}.tflite").write_bytes(export(model))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="the train-* sets, each unpacked beside its .csv")
    parser.add_argument("checkpoints", type=Path, help="rounds found here are not trained again")
    parser.add_argument("out", type=Path, help="where the .tflite files go")
    parser.add_argument("--threads", type=int, default=2)
    arguments = parser.parse_args()

    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s", force=True)
    cv2.setNumThreads(0)
    tf.config.threading.set_intra_op_parallelism_threads(arguments.threads)
    tf.config.threading.set_inter_op_parallelism_threads(1)
    for folder in (arguments.checkpoints, arguments.out):
        folder.mkdir(parents=True, exist_ok=True)
    train(load_real_data(arguments.data), arguments.checkpoints, arguments.out, arguments.threads)


if __name__ == "__main__":
    main()
