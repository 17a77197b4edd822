"""What light, weather and a phone camera do to a picture."""

import math
from random import Random

import cv2
import numpy as np


def log_uniform(rng: Random, low: float, high: float) -> float:
    return math.exp(rng.uniform(math.log(low), math.log(high)))


def smooth_field(rng: Random, width: int, height: int, low: float, high: float) -> np.ndarray:
    """A random gradient between two levels, as height x width x 1."""
    knots = rng.choice((2, 3, 6))
    grid = np.float32([[rng.uniform(low, high) for _ in range(knots)] for _ in range(knots)])
    return cv2.resize(grid, (width, height), interpolation=cv2.INTER_LINEAR)[..., None]


def photograph(rng: Random, image: np.ndarray, max_blur: float) -> np.ndarray:
    """Degrades an RGB image. `max_blur` is the widest Gaussian sigma, in pixels."""
    if rng.random() < 0.08:
        return image
    if rng.random() < 0.06:
        image = _rain(rng, image)
    image = _blur(rng, image, max_blur)
    light = _expose(rng, image.astype(np.float32))
    if rng.random() < 0.6:
        noise = np.empty(light.shape, np.float32)
        level = log_uniform(rng, 0.5, 2 + float(light.mean()) / 20)
        cv2.randn(noise, (0, 0, 0), (level, level, level))
        light += cv2.blur(noise, (2, 2)) if rng.random() < 0.5 else noise
    image = np.clip(light, 0, 255).astype(np.uint8)
    return _compress(rng, image) if rng.random() < 0.75 else image


def _blur(rng: Random, image: np.ndarray, max_blur: float) -> np.ndarray:
    choice = rng.random()
    if choice < 0.5:
        return cv2.GaussianBlur(image, (0, 0), rng.uniform(0.3, max(0.3, max_blur)))
    if choice < 0.72:
        reach = max(1, round(rng.uniform(0.5, 2) * max_blur))
        rise = round(reach * rng.uniform(-0.7, 0.7))
        kernel = np.zeros((2 * reach + 1, 2 * reach + 1), np.float32)
        cv2.line(kernel, (0, reach - rise), (2 * reach, reach + rise), 1)
        return cv2.filter2D(image, -1, kernel / kernel.sum())
    if choice < 0.82:  # Phones sharpen their video
        amount = rng.uniform(0.3, 1.2)
        return cv2.addWeighted(image, 1 + amount, cv2.GaussianBlur(image, (0, 0), 1.2), -amount, 0)
    return image


def _expose(rng: Random, light: np.ndarray) -> np.ndarray:
    height, width = light.shape[:2]
    saturation = rng.uniform(0.45, 1.25)
    gain = log_uniform(rng, 0.3, 0.7) if rng.random() < 0.15 else log_uniform(rng, 0.75, 1.6)
    warmth = rng.gauss(0, 0.09)
    balance = np.float32([1 + warmth, 1 + rng.gauss(0, 0.03), 1 - warmth]) * gain
    mix = np.eye(3, dtype=np.float32) * saturation + (1 - saturation) / 3
    light = cv2.transform(light, mix * balance[:, None])
    if rng.random() < 0.25:  # Fog, glare and reflections in the windscreen
        veil = smooth_field(rng, width, height, 0, rng.uniform(0.2, 0.7))
        light += veil * (rng.uniform(80, 255) * min(1, gain) - light)
    return light


def _rain(rng: Random, image: np.ndarray) -> np.ndarray:
    height, width = image.shape[:2]
    wet = image.copy()
    for _ in range(2 + width * height // 500):
        x, y = rng.randrange(width), rng.randrange(height)
        end = (x + rng.randint(-3, 3), y + rng.randint(1, 14))
        cv2.line(wet, (x, y), end, (200, 205, 210), rng.choice((1, 1, 2)), cv2.LINE_AA)
    return cv2.addWeighted(image, 0.65, wet, 0.35, 0)


def _compress(rng: Random, image: np.ndarray) -> np.ndarray:
    quality = [cv2.IMWRITE_JPEG_QUALITY, rng.randint(40, 95)]
    _, jpeg = cv2.imencode(".jpg", cv2.cvtColor(image, cv2.COLOR_RGB2BGR), quality)
    return cv2.imdecode(jpeg, cv2.IMREAD_COLOR_RGB)
