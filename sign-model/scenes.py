"""Backgrounds, and placing signs on them."""

import math
from random import Random

import cv2
import numpy as np

from board import BOARD_PIXELS, UNIT_PIXELS, Board
from boxes import Box, cut
from camera import log_uniform, smooth_field
from dataset import OTHER_SIGN, Photo, RealData, RealSign


def random_photo(rng: Random, data: RealData) -> Photo:
    return rng.choice(data.frames if rng.random() < 0.65 else data.snapshots)


def random_window(rng: Random, photo: Photo, side: float) -> Box:
    height, width = photo.pixels.shape[:2]
    side = min(side, width, height)
    x, y = rng.uniform(side / 2, width - side / 2), rng.uniform(side / 2, height - side / 2)
    return Box(x, y, side, side)


def background(rng: Random, data: RealData, size: int) -> np.ndarray:
    """A square with no limit sign in it."""
    if rng.random() < 0.07:
        return _flat_shapes(rng, size)
    while True:
        photo = random_photo(rng, data)
        window = random_window(rng, photo, size * log_uniform(rng, 0.5, 1.8))
        if not any(it.limit != OTHER_SIGN and it.box.touches(window) for it in photo.labels):
            pixels = _varied(rng, cut(photo.pixels, window, size))
            return cv2.convertScaleAbs(pixels, alpha=0.25) if rng.random() < 0.08 else pixels


def _varied(rng: Random, pixels: np.ndarray) -> np.ndarray:
    """The photographs are few, so some are turned or recoloured into clutter that they lack."""
    if rng.random() < 0.35:
        pixels = np.rot90(pixels, rng.randint(1, 3))
    if rng.random() < 0.2:
        pixels = pixels[..., rng.sample(range(3), 3)]
    return np.ascontiguousarray(pixels)


def _flat_shapes(rng: Random, size: int) -> np.ndarray:
    def colour() -> list[int]:
        level = rng.randint(10, 240)
        return [min(255, max(0, level + rng.randint(-60, 60))) for _ in range(3)]

    image = np.full((size, size, 3), colour(), np.uint8)
    for _ in range(rng.randint(0, 5)):
        corners = [[rng.randint(-size, 2 * size) for _ in range(2)] for _ in range(3)]
        cv2.fillPoly(image, [np.int32(corners)], colour(), cv2.LINE_AA)
    return image


def place_board(rng: Random, image: np.ndarray, board: Board, at: Box) -> Box:
    """Lights the board, turns it in space and pastes it. Returns the box of the sign itself."""
    side = min(BOARD_PIXELS, round(BOARD_PIXELS * at.width / UNIT_PIXELS * 1.3))
    face = _light(rng, cv2.resize(board.pixels(), (side, side), interpolation=cv2.INTER_AREA))

    half_height = board.sign_height / 2
    corners = np.array([[-1, -1], [1, -1], [1, 1], [-1, 1]]) * [0.5, half_height]
    narrowing = rng.uniform(0.55, 0.9) if rng.random() < 0.35 else rng.uniform(0.9, 1.12)
    angle = math.radians(rng.gauss(0, 11 if rng.random() < 0.1 else 3.5))  # Some posts lean
    turn = np.array([[math.cos(angle), -math.sin(angle)], [math.sin(angle), math.cos(angle)]])
    view = turn @ np.array([[narrowing, 0], [rng.gauss(0, 0.06), 1]]) * at.width
    seen = corners @ view.T * (1 + corners[:, :1] * rng.gauss(0, 0.05)) + [at.x, at.y]
    on_face = corners * UNIT_PIXELS * side / BOARD_PIXELS + side / 2
    warp = cv2.getPerspectiveTransform(np.float32(on_face - 0.5), np.float32(seen - 0.5))
    _blend(image, face, warp, Box(at.x, at.y, at.width, at.width).grown(2.8))
    width, height = np.hypot(view[:, 0], view[:, 1] * board.sign_height)
    return Box(at.x, at.y, width, height)


def place_real(rng: Random, image: np.ndarray, sign: RealSign, at: Box) -> Box:
    """Pastes a photographed round sign through a soft oval."""
    side = 48
    mask = np.zeros((side, side), np.uint8)
    cv2.circle(mask, (side // 2, side // 2), 21, 255, -1)
    alpha = cv2.blur(mask, (3, 3))[..., None].astype(np.float32)
    pixels = cut(sign.photo.pixels, sign.label.box.grown(1.2), side, rng.gauss(0, 3))
    # A very dark cut-out on a bright scene would teach the finder to look for dark discs.
    behind = cut(image, at, 4).mean() * rng.uniform(0.3, 1)
    pixels = cv2.convertScaleAbs(pixels, alpha=max(1, behind / (1 + pixels.mean())))
    box = Box(at.x, at.y, at.width * rng.uniform(0.8, 1.05), at.width)
    outer = box.grown(1.2)
    warp = np.array(
        [
            [outer.width / side, 0, outer.x - outer.width / 2],
            [0, outer.height / side, outer.y - outer.height / 2],
            [0, 0, 1],
        ]
    )
    _blend(image, np.dstack([pixels * (alpha / 255), alpha]), warp, outer)
    return box


def _light(rng: Random, face: np.ndarray) -> np.ndarray:
    lit = face.astype(np.float32)
    side = len(lit)
    gain = log_uniform(rng, 0.18, 0.55) if rng.random() < 0.25 else rng.uniform(0.55, 1.2)
    warmth = rng.gauss(0, 0.07)
    tint = np.float32([1 + warmth, 1, 1 - warmth]) * gain
    fade = rng.uniform(0, 0.35) if rng.random() < 0.5 else 0
    faded = np.column_stack([np.eye(3) * (1 - fade), np.full(3, fade * 0.8)])
    colour = cv2.transform(lit, faded * tint[:, None])
    if rng.random() < 0.4:  # Shade from trees, and dirt
        colour *= smooth_field(rng, side, side, rng.uniform(0.3, 0.9), 1.1)
    if rng.random() < 0.12:  # A branch, a wire or a sticker
        start = [round(side * rng.uniform(0.3, 0.7)) for _ in range(2)]
        end = [value + round(side * rng.uniform(-0.12, 0.12)) for value in start]
        cv2.line(colour, start, end, [rng.uniform(0, 200) * gain] * 3, max(1, side // 60))
    alpha = cv2.extractChannel(lit, 3)
    return cv2.merge([*(cv2.min(channel, alpha) for channel in cv2.split(colour)), alpha])


def _blend(image: np.ndarray, face: np.ndarray, warp: np.ndarray, reach: Box) -> None:
    """Draws a premultiplied RGBA face through `warp`, working only inside `reach`."""
    left, top = max(0, int(reach.x - reach.width / 2)), max(0, int(reach.y - reach.height / 2))
    area = image[top : int(reach.y + reach.height / 2), left : int(reach.x + reach.width / 2)]
    to_area = np.array([[1, 0, -left], [0, 1, -top], [0, 0, 1]])
    layer = cv2.warpPerspective(face, to_area @ warp, (area.shape[1], area.shape[0]))
    area[:] = np.clip(area * (1 - layer[..., 3:] / 255) + layer[..., :3], 0, 255)
