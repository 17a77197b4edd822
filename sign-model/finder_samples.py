"""Training patches for the finder, with what it should answer in each cell."""

from random import Random

import numpy as np

from boxes import Box, cut
from camera import log_uniform, photograph
from contract import CELL
from dataset import OTHER_SIGN, UNREADABLE, Photo, RealData
from limit_signs import draw_limit, draw_thin_plate
from look_alikes import draw_look_alike
from networks import halve
from scenes import background, place_board, place_real, random_photo, random_window

PATCH = 256
CELLS = PATCH // CELL
SMALLEST_SIGN = 15
SMALLEST_PLATE = 24
SMALLEST_TOLD_APART = 32
LEAST_CONTRAST = 0.1

# Channels of a target: the cell's share of one sign's weight, its box, and 1 where no sign is near.
CENTRE, BOX, EMPTY = 0, slice(1, 5), 5


def finder_sample(
    rng: Random, data: RealData, mistakes: list[tuple[Photo, Box]]
) -> tuple[np.ndarray, np.ndarray]:
    """A halved patch and its target."""
    image, limits, ignored = _base(rng, data, mistakes)
    if not limits + ignored and rng.random() < 0.4:
        limits.append(_add_plate(rng, image))
    for index in range(rng.choice((0, 1, 2, 3, 4, 5))):
        # A near sign only finds room if it is placed first.
        near = index == 0 and rng.random() < 0.5
        width = log_uniform(rng, 50, 210) if near else log_uniform(rng, 16, 56)
        x, y = (rng.uniform(width * 0.45, PATCH - width * 0.45) for _ in range(2))
        at = Box(x, y, width, width * 1.3)
        if any(at.grown(1.4).touches(other) for other in limits + ignored):
            continue
        choice = rng.random()
        if choice < (0.75 if near else 0.35):
            board, _ = draw_limit(rng)
            box = place_board(rng, image, board, at)
            legible = board.sign_height == 1 or width >= SMALLEST_PLATE
            (limits if legible else ignored).append(box)
        elif near or choice < 0.47:
            board, close = draw_look_alike(rng)
            box = place_board(rng, image, board, at)
            if close:
                ignored.append(box)
        else:
            sign = rng.choice(data.tile_signs if rng.random() < 0.75 else data.scene_signs)
            box = place_real(rng, image, sign, at)
            if sign.label.limit != OTHER_SIGN:
                limits.append(box)
                _add_neighbour(rng, image, data, box, limits, ignored)
            elif width < SMALLEST_TOLD_APART:
                ignored.append(box)
    image = photograph(rng, image, 1.1)
    # Asking for a sign that the degradation has wiped out teaches the finder to answer noise.
    ignored += [box for box in limits if not _is_visible(image, box)]
    limits = [box for box in limits if box not in ignored]
    if rng.random() < 0.08:
        _letterbox(rng, image, limits)
    return halve(image), _target(limits, ignored)


def _add_plate(rng: Random, image: np.ndarray) -> Box:
    """A near plate's words and figures each look like a far sign, so it is the hardest to frame."""
    width = log_uniform(rng, 36, 130)
    x, y = (rng.uniform(width * 0.6, PATCH - width * 0.6) for _ in range(2))
    return place_board(rng, image, draw_thin_plate(rng), Box(x, y, width, width))


def _add_neighbour(
    rng: Random, image: np.ndarray, data: RealData, box: Box, limits: list[Box], ignored: list[Box]
) -> None:
    """Limits often share a post with another sign, just above or below."""
    at = box._replace(y=box.y + rng.choice((-1, 1)) * box.height * rng.uniform(1.05, 1.2))
    free = not any(at.touches(other) for other in limits + ignored)
    if free and 0 < at.y < PATCH and rng.random() < 0.6:
        sign = rng.choice(data.tile_signs if rng.random() < 0.5 else data.scene_signs)
        (ignored if sign.label.limit == OTHER_SIGN else limits).append(
            place_real(rng, image, sign, at)
        )


def _is_visible(image: np.ndarray, box: Box) -> bool:
    face = cut(image, box.grown(0.9), 10)
    return bool(face.std((0, 1)).max() > LEAST_CONTRAST * (face.mean() + 12))


def _base(
    rng: Random, data: RealData, mistakes: list[tuple[Photo, Box]]
) -> tuple[np.ndarray, list[Box], list[Box]]:
    choice = rng.random()
    if choice < 0.25:
        return background(rng, data, PATCH), [], []
    side = PATCH * log_uniform(rng, 0.7, 1.5)
    if choice < 0.48:
        sign = rng.choice(data.scene_signs)
        if rng.random() < 0.4:  # Far signs are the hardest, and the photographs have few
            side = PATCH * min(2.5, sign.label.box.height / rng.uniform(SMALLEST_SIGN, 26))
        photo, window = sign.photo, _around(rng, sign.photo, sign.label.box, side)
    elif choice < 0.85 and mistakes:
        photo, box = rng.choice(mistakes)
        window = _around(rng, photo, box, side)
    else:
        photo = random_photo(rng, data)
        window = random_window(rng, photo, side)

    image = cut(photo.pixels, window, PATCH)
    scale = PATCH / window.width
    limits, ignored = [], []
    for label in photo.labels:
        if not label.box.touches(window):
            continue
        box = label.box.scaled(scale)
        box = box._replace(
            x=box.x - window.x * scale + PATCH / 2, y=box.y - window.y * scale + PATCH / 2
        )
        if label.limit == OTHER_SIGN:
            if box.height < SMALLEST_TOLD_APART:
                ignored.append(box)
            continue
        whole = all(box.width * 0.3 < centre < PATCH - box.width * 0.3 for centre in box[:2])
        readable = label.limit != UNREADABLE and box.height >= SMALLEST_SIGN
        (limits if whole and readable else ignored).append(box)
    return image, limits, ignored


def _around(rng: Random, photo: Photo, box: Box, side: float) -> Box:
    """A window on the box, as far inside the photograph as it can be."""
    x, y = (
        max(min(centre + rng.uniform(-0.35, 0.35) * side, length - side / 2), min(side, length) / 2)
        for centre, length in zip(box[:2], photo.pixels.shape[1::-1], strict=True)
    )
    return Box(x, y, side, side)


def _letterbox(rng: Random, image: np.ndarray, limits: list[Box]) -> None:
    """The resizer's black bar, on the left or on top. Mirroring in training gives the right."""
    axis = rng.choice((0, 1))
    free = min((box[axis] - box[axis + 2] / 2 for box in limits), default=PATCH / 2)
    image.swapaxes(0, 1 - axis)[: max(0, round(free * rng.uniform(0.5, 1)))] = 0


def _target(limits: list[Box], ignored: list[Box]) -> np.ndarray:
    """Cells on a sign but off its centre are left free, as the app merges boxes that overlap."""
    target = np.zeros((CELLS, CELLS, 6), np.float32)
    target[..., EMPTY] = 1
    rows, columns = np.mgrid[:CELLS, :CELLS] + 0.5
    for box in limits + ignored:
        x, y, width, height = box.scaled(1 / CELL)
        near = (abs(x - columns) < max(1, width * 0.3)) & (abs(y - rows) < max(1, height * 0.3))
        target[near, EMPTY] = 0
    for box in limits:
        x, y, width, height = box.scaled(1 / CELL)
        dx, dy = x - columns, y - rows
        spread = max(0.4, (width * height) ** 0.5 / 7)
        heat = np.exp(-(dx**2 + dy**2) / (2 * spread**2))
        # Any cell that may answer must know the box, however little it is pushed to answer.
        own = (abs(dx) < max(1, width * 0.4)) & (abs(dy) < max(1, height * 0.4))
        heat = heat + 0.1 * heat.max()
        sizes = np.broadcast_to(np.log([width, height]), (CELLS, CELLS, 2))
        target[own, BOX] = np.dstack([dx, dy, sizes])[own]
        target[own, CENTRE] = heat[own] / heat[own].sum()
    return target
