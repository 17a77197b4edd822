"""A transparent board to draw one sign on. The sign is one unit wide, centred on (0, 0)."""

from collections.abc import Sequence
from random import Random

import cv2
import numpy as np
from PIL import Image, ImageDraw

from fonts import ink_mask

Colour = tuple[int, int, int]

BOARD_PIXELS = 224
UNIT_PIXELS = 88
# How much bolder than its font the lettering is.
ANY_STROKE = (-1, 0, 0, 0, 0, 1, 1, 2, 3)
THIN_STROKE = (-1, -1, 0)

WHITE = (238, 238, 238)
BLACK = (22, 22, 24)
GREY = (125, 125, 128)
RED = (200, 32, 38)
YELLOW = (245, 200, 35)
ORANGE = (245, 130, 30)
BLUE = (25, 75, 170)
GREEN = (15, 115, 75)
BROWN = (105, 60, 35)


class Board:
    def __init__(self, rng: Random, strokes: Sequence[int] = ANY_STROKE) -> None:
        self.rng = rng
        self.sign_height = 1.0
        self._image = Image.new("RGBA", (BOARD_PIXELS, BOARD_PIXELS))
        self._draw = ImageDraw.Draw(self._image)
        self._stroke = rng.choice(strokes)
        self._tracking = rng.choice((-2, 0, 3, 6, 9))

    def shade(self, colour: Colour, spread: int = 18) -> Colour:
        """A nearby colour, as paints and their fading differ."""
        red, green, blue = (
            min(255, max(0, round(value + self.rng.uniform(-spread, spread)))) for value in colour
        )
        return red, green, blue

    def disc(self, radius: float, colour: Colour, x: float = 0, y: float = 0) -> None:
        self._draw.ellipse(_corners(x, y, 2 * radius, 2 * radius), colour)

    def plate(
        self, width: float, height: float, colour: Colour, x: float = 0, y: float = 0
    ) -> None:
        radius = round(min(width, height) * UNIT_PIXELS * 0.06)
        self._draw.rounded_rectangle(_corners(x, y, width, height), radius, colour)

    def framed_plate(
        self, width: float, height: float, ground: Colour, ink: Colour, y: float = 0
    ) -> None:
        margin, line = self.rng.uniform(0, 0.06), self.rng.uniform(0.025, 0.07)
        self.plate(width, height, ground, y=y)
        self.plate(width - margin, height - margin, ink, y=y)
        self.plate(width - margin - line, height - margin - line, ground, y=y)

    def polygon(self, points: Sequence[tuple[float, float]], colour: Colour, k: float = 1) -> None:
        self._draw.polygon([(_pixel(x * k), _pixel(y * k)) for x, y in points], colour)

    def line(self, ends: Sequence[tuple[float, float]], width: float, colour: Colour) -> None:
        points = [(_pixel(x), _pixel(y)) for x, y in ends]
        self._draw.line(points, colour, max(1, round(width * UNIT_PIXELS)))

    def text(
        self,
        text: str,
        font: str,
        colour: Colour,
        height: float,
        max_width: float,
        x: float = 0,
        y: float = 0,
    ) -> None:
        """Centres the text on (x, y), squeezed where it would be too wide."""
        mask = ink_mask(text, font, self._stroke, self._tracking)
        width = min(max_width, height * mask.width / mask.height * self.rng.uniform(0.88, 1.15))
        left, top, right, bottom = _corners(x, y, width, height)
        size = (max(1, right - left), max(1, bottom - top))
        mask = _bend(self.rng, mask) if self.rng.random() < 0.5 else mask
        self._image.paste((*colour, 255), (left, top), mask.resize(size, Image.Resampling.BILINEAR))

    def pixels(self) -> np.ndarray:
        """RGBA, black wherever it is transparent."""
        return np.asarray(self._image)


def _bend(rng: Random, mask: Image.Image) -> Image.Image:
    """Moves waists and bowls a little, as each country's own lettering does."""
    width, height = mask.size
    knots = np.zeros((5, 2 + 3 * width // height, 2), np.float32)
    inner = knots[1:-1, 1:-1]
    inner.flat = [rng.gauss(0, 0.035 * height) for _ in range(inner.size)]
    shift = cv2.resize(knots, mask.size, interpolation=cv2.INTER_CUBIC)
    grid = np.dstack(np.meshgrid(range(width), range(height))).astype(np.float32)
    return Image.fromarray(cv2.remap(np.asarray(mask), grid + shift, None, cv2.INTER_LINEAR))


def _pixel(position: float) -> int:
    return round(BOARD_PIXELS / 2 + position * UNIT_PIXELS)


def _corners(x: float, y: float, width: float, height: float) -> tuple[int, int, int, int]:
    return (
        _pixel(x - width / 2),
        _pixel(y - height / 2),
        _pixel(x + width / 2),
        _pixel(y + height / 2),
    )
