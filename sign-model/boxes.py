"""Boxes, and cutting them out of an image."""

from typing import NamedTuple

import cv2
import numpy as np


class Box(NamedTuple):
    """A centre and a size, in pixels."""

    x: float
    y: float
    width: float
    height: float

    @classmethod
    def from_corners(cls, x1: float, y1: float, x2: float, y2: float) -> "Box":
        return cls((x1 + x2) / 2, (y1 + y2) / 2, x2 - x1, y2 - y1)

    def grown(self, factor: float) -> "Box":
        return Box(self.x, self.y, self.width * factor, self.height * factor)

    def scaled(self, factor: float) -> "Box":
        return Box(*(value * factor for value in self))

    def touches(self, other: "Box") -> bool:
        return (
            abs(self.x - other.x) * 2 < self.width + other.width
            and abs(self.y - other.y) * 2 < self.height + other.height
        )


def cut(image: np.ndarray, box: Box, size: int, degrees: float = 0) -> np.ndarray:
    """Samples the box bilinearly into a square, as the app does, optionally turned."""
    cos, sin = np.cos(np.radians(degrees)), np.sin(np.radians(degrees))
    linear = np.array([[cos, -sin], [sin, cos]]) * [box.width / size, box.height / size]
    shift = np.array([box.x, box.y]) - 0.5 - linear @ np.full(2, (size - 1) / 2)
    return cv2.warpAffine(
        image,
        np.column_stack([linear, shift]),
        (size, size),
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )
