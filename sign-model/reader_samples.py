"""Training crops for the reader, with their classes."""

import math
from random import Random

import cv2
import numpy as np

from board import Board
from boxes import Box, cut
from camera import log_uniform, photograph
from contract import CROP_MARGIN, CROP_SIZE, END_OF_LIMIT, NO_LIMIT, round_class
from dataset import LIMIT_ENDS, OTHER_SIGN, Photo, RealData, RealSign
from limit_signs import draw_limit
from look_alikes import draw_look_alike, draw_small_print
from scenes import background, place_board


def reader_sample(
    rng: Random, data: RealData, mistakes: list[tuple[Photo, Box]]
) -> tuple[np.ndarray, int]:
    choice = rng.random()
    if choice < 0.44:
        board, label = draw_limit(rng)
        return _crop(rng, *_staged(rng, data, board)), label
    if choice < 0.64:
        return _crop(rng, *_staged(rng, data, draw_look_alike(rng)[0])), NO_LIMIT
    if choice < 0.66:
        return _partly_seen(rng, data), NO_LIMIT
    if choice < 0.93:
        return _real(rng, rng.choice(data.tile_signs if choice < 0.86 else data.scene_signs))
    if choice < 0.985 and mistakes:
        photo, box = rng.choice(mistakes)
        return _crop(rng, *_rephotographed(rng, photo, box)), NO_LIMIT
    return photograph(rng, background(rng, data, CROP_SIZE), 1.5), NO_LIMIT


def small_print_sample(
    rng: Random, data: RealData, mistakes: list[tuple[Photo, Box]]
) -> tuple[np.ndarray, int]:
    """As `reader_sample`, with more of the look-alikes that are the last to be learnt."""
    if rng.random() < 0.1:
        return _crop(rng, *_staged(rng, data, draw_small_print(rng))), NO_LIMIT
    return reader_sample(rng, data, mistakes)


def _staged(rng: Random, data: RealData, board: Board) -> tuple[np.ndarray, Box]:
    # Upright plates carry smaller figures, so they need more pixels to be legible.
    width = log_uniform(rng, 15 if board.sign_height == 1 else 20, 80)
    if rng.random() < 0.1:  # Near signs, which the crop thins out
        width = rng.uniform(80, 130)
    side = round(width * 2)
    image = background(rng, data, side)
    x, y = (side / 2 + rng.uniform(-0.5, 0.5) for _ in range(2))
    box = place_board(rng, image, board, Box(x, y, width, width))
    return photograph(rng, image, min(width / 24, 2.2)), box


def _partly_seen(rng: Random, data: RealData) -> np.ndarray:
    """A limit with one side hidden or outside the box: what is left of 120 looks like 20."""
    image, box = _staged(rng, data, draw_limit(rng)[0])
    side = rng.choice((-1, 1))
    if rng.random() < 0.25:
        return _crop(rng, image, box._replace(x=box.x + side * box.width * rng.uniform(0.5, 0.7)))
    edge = round(box.x + side * box.width * rng.uniform(-0.03, 0.17))
    hidden = slice(edge, None) if side > 0 else slice(0, edge)
    black_bar, picture_edge = 0, image[:, edge, None].copy()
    obstacle = background(rng, data, len(image))[:, hidden]
    image[:, hidden] = rng.choice((black_bar, picture_edge, obstacle))
    if rng.random() < 0.5:
        box = box._replace(x=box.x - side * box.width * 0.12, width=box.width * 0.85)
    return _crop(rng, image, box)


def _real(rng: Random, sign: RealSign) -> tuple[np.ndarray, int]:
    limit = sign.label.limit
    crop = _crop(rng, *_rephotographed(rng, sign.photo, sign.label.box), rng.gauss(0, 3))
    unnumbered = {OTHER_SIGN: NO_LIMIT, LIMIT_ENDS: END_OF_LIMIT}
    return crop, unnumbered[limit] if limit in unnumbered else round_class(limit)


def _rephotographed(rng: Random, photo: Photo, box: Box) -> tuple[np.ndarray, Box]:
    if rng.random() < 0.4:
        return photo.pixels, box
    image = cut(photo.pixels, box.grown(1.6), 80)
    side = round(log_uniform(rng, 32, 80))
    image = cv2.resize(image, (side, side), interpolation=cv2.INTER_AREA)
    # A photograph is already degraded once, so it takes less blur than a drawing.
    return photograph(rng, image, side / 80), Box(side / 2, side / 2, side / 1.6, side / 1.6)


def _crop(rng: Random, image: np.ndarray, box: Box, degrees: float = 0) -> np.ndarray:
    """Cuts the box with the errors that the finder makes."""
    error = 0.075 if rng.random() < 0.35 else 0.04
    zoom = CROP_MARGIN * math.exp(rng.gauss(0.01, 1.6 * error))
    found = Box(
        box.x + box.width * rng.gauss(0, error),
        box.y + box.height * rng.gauss(0, error),
        box.width * zoom * math.exp(rng.gauss(0, 1.2 * error)),
        box.height * zoom * math.exp(rng.gauss(0, 1.2 * error)),
    )
    return cut(image, found, CROP_SIZE, degrees)
