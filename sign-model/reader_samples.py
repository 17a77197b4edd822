"""Training crops for the reader, with their classes and where their signs really are."""

import math
from random import Random

import cv2
import numpy as np

from board import Board
from boxes import Box, cut
from camera import log_uniform, photograph
from contract import CROP_MARGIN, CROP_SIZE, END_OF_LIMIT, NO_LIMIT, round_class
from dataset import LIMIT_ENDS, Photo, RealData, RealSign
from limit_signs import draw_limit
from look_alikes import draw_look_alike, draw_small_print
from scenes import background, place_board, place_real

Sample = tuple[np.ndarray, np.ndarray]

# Values of a target: the class, the box's correction, and 1 where there is a sign to frame.
CLASS, CORRECTION, FRAMED = 0, slice(1, 5), 5


def reader_sample(rng: Random, data: RealData, mistakes: list[tuple[Photo, Box]]) -> Sample:
    choice = rng.random()
    if choice < 0.42:
        return _drawn(rng, data, *draw_limit(rng))
    if choice < 0.59:
        return _drawn(rng, data, draw_look_alike(rng)[0], NO_LIMIT)
    if choice < 0.64:
        return _drawn(rng, data, draw_small_print(rng), NO_LIMIT)
    if choice < 0.66:
        return _partly_seen(rng, data)
    if choice < 0.93:
        return _real(rng, data, rng.choice(data.tile_signs if choice < 0.86 else data.scene_signs))
    if choice < 0.985 and mistakes:
        image, box = _rephotographed(rng, *rng.choice(mistakes))
        return _no_sign(cut(image, _as_found(rng, box).grown(CROP_MARGIN), CROP_SIZE))
    return _no_sign(photograph(rng, background(rng, data, CROP_SIZE), 1.5))


def _drawn(rng: Random, data: RealData, board: Board, label: int) -> Sample:
    image, box = _staged(rng, data, board)
    return _sample(image, box, _as_found(rng, box), label)


def _staged(rng: Random, data: RealData, board: Board) -> tuple[np.ndarray, Box]:
    # Upright plates carry smaller figures, so they need more pixels to be legible.
    round_sign = board.sign_height == 1
    width = log_uniform(rng, 15 if round_sign else 20, 80)
    if rng.random() < 0.1:  # Near signs, which the crop thins out
        width = rng.uniform(80, 130)
    image, at = _stage(rng, data, width, 0.3 if round_sign else 0)
    box = place_board(rng, image, board, at)
    return photograph(rng, image, min(width / 24, 2.2)), box


def _stage(
    rng: Random, data: RealData, width: float, neighbour_share: float
) -> tuple[np.ndarray, Box]:
    """A background and a place on it, some with another sign on the same post."""
    side = round(width * 2.3)
    image = background(rng, data, side)
    at = Box(side / 2 + rng.uniform(-0.5, 0.5), side / 2 + rng.uniform(-0.5, 0.5), width, width)
    if rng.random() < neighbour_share:
        y = at.y + rng.choice((-1, 1)) * width * rng.uniform(1, 1.2)
        place_real(rng, image, rng.choice(data.tile_signs), at._replace(y=y))
    return image, at


def _partly_seen(rng: Random, data: RealData) -> Sample:
    """A limit with one side hidden or outside the box: what is left of 120 looks like 20."""
    image, box = _staged(rng, data, draw_limit(rng)[0])
    side = rng.choice((-1, 1))
    if rng.random() < 0.25:
        found = box._replace(x=box.x + side * box.width * rng.uniform(0.5, 0.7))
        return _sample(image, box, _as_found(rng, found), NO_LIMIT)
    edge = round(box.x + side * box.width * rng.uniform(-0.03, 0.17))
    hidden = slice(edge, None) if side > 0 else slice(0, edge)
    black_bar, picture_edge = 0, image[:, edge, None].copy()
    obstacle = background(rng, data, len(image))[:, hidden]
    image[:, hidden] = rng.choice((black_bar, picture_edge, obstacle))
    shown = box._replace(x=box.x - side * box.width * 0.12, width=box.width * 0.85)
    return _sample(image, box, _as_found(rng, rng.choice((box, shown))), NO_LIMIT)


def _real(rng: Random, data: RealData, sign: RealSign) -> Sample:
    limit = sign.label.limit
    label = round_class(limit) if limit > 0 else END_OF_LIMIT if limit == LIMIT_ENDS else NO_LIMIT
    if rng.random() < 0.35:  # A tile shows nothing around its sign
        image, at = _stage(rng, data, log_uniform(rng, 18, 48), 0.5)
        box = place_real(rng, image, sign, at)
        image = photograph(rng, image, at.width / 50)
    else:
        image, box = _rephotographed(rng, sign.photo, sign.label.box)
    return _sample(image, box, _as_found(rng, box), label, rng.gauss(0, 3))


def _rephotographed(rng: Random, photo: Photo, box: Box) -> tuple[np.ndarray, Box]:
    if rng.random() < 0.5:
        return photo.pixels, box
    image = cut(photo.pixels, box.grown(2), 100)
    side = round(log_uniform(rng, 36, 100))
    image = cv2.resize(image, (side, side), interpolation=cv2.INTER_AREA)
    # A photograph is already degraded once, so it takes less blur than a drawing.
    return photograph(rng, image, side / 100), Box(side / 2, side / 2, side / 2, side / 2)


def _as_found(rng: Random, box: Box) -> Box:
    """The box with the errors of the finder, or the smaller ones that a correction leaves."""
    error = rng.choices((0.022, 0.045, 0.08), (35, 40, 25))[0]
    zoom = math.exp(rng.gauss(0, 1.6 * error))
    # The finder's box slips along the post, towards the sign above or below.
    slip = rng.uniform(-0.45, 0.45) if rng.random() < 0.1 else rng.gauss(0, error)
    return Box(
        box.x + box.width * rng.gauss(0, error),
        box.y + box.height * slip,
        box.width * zoom * math.exp(rng.gauss(0, 1.2 * error)),
        box.height * zoom * math.exp(rng.gauss(0, 1.2 * error)),
    )


def _sample(image: np.ndarray, sign: Box, found: Box, label: int, degrees: float = 0) -> Sample:
    correction = (
        (sign.x - found.x) / found.width,
        (sign.y - found.y) / found.height,
        math.log(sign.width / found.width),
        math.log(sign.height / found.height),
    )
    crop = cut(image, found.grown(CROP_MARGIN), CROP_SIZE, degrees)
    return crop, np.float32([label, *correction, 1])


def _no_sign(crop: np.ndarray) -> Sample:
    return crop, np.float32([NO_LIMIT, 0, 0, 0, 0, 0])
