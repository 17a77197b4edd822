"""Finds what the finder mistakes for a limit in the training photographs."""

import cv2
import keras
import numpy as np
import tensorflow as tf

from boxes import Box
from contract import CELL
from dataset import OTHER_SIGN, Photo
from networks import halve, halved_stem

SCALES = (0.7, 1.0, 1.4)
MIN_LOGIT = -3
MOST_PER_PICTURE = 4
COARSEST_STRIDE = 64


def find_mistakes(finder: keras.Model, photos: list[Photo]) -> list[tuple[Photo, Box]]:
    @tf.function
    def run(image: tf.Tensor) -> tf.Tensor:
        return finder(halved_stem(tf.cast(image[None], tf.float32)), training=False)[0]

    mistakes = []
    for photo in photos:
        limits = [label.box for label in photo.labels if label.limit != OTHER_SIGN]
        for scale in SCALES:
            image = cv2.resize(photo.pixels, None, fx=scale, fy=scale)
            padding = [(0, -length % COARSEST_STRIDE) for length in image.shape[:2]]
            for found in _peaks(run(halve(np.pad(image, [*padding, (0, 0)]))).numpy()):
                box = found.scaled(1 / scale)
                if not any(box.grown(0.5).touches(limit) for limit in limits):
                    mistakes.append((photo, box))
    return mistakes


def _peaks(cells: np.ndarray) -> list[Box]:
    logits = np.ascontiguousarray(cells[..., 0])
    peaks = (logits > MIN_LOGIT) & (logits == cv2.dilate(logits, np.ones((3, 3))))
    boxes = []
    for row, column in np.argwhere(peaks)[np.argsort(-logits[peaks])[:MOST_PER_PICTURE]]:
        _, dx, dy, log_width, log_height = cells[row, column].tolist()
        box = Box(column + 0.5 + dx, row + 0.5 + dy, np.exp(log_width), np.exp(log_height))
        boxes.append(box.scaled(CELL))
    return boxes
