"""The typefaces that signs are drawn in, all from Debian packages."""

from functools import cache, lru_cache
from pathlib import Path

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

FONT_FOLDER = Path("/usr/share/fonts")
RENDER_SIZE = 64

HIGHWAY = ("RG2014C.ttf", "RG2014D.ttf", "RG2014E.ttf", "RG2014E.ttf", "RG2014EM.ttf")
ANY_SANS = (
    *HIGHWAY,
    "RG2014B.ttf",
    "OSP-DIN.ttf",
    "OSP-DIN.ttf",
    "routed-gothic.ttf",
    "routed-gothic-narrow.ttf",
    "Roboto-Medium.ttf",
    "Roboto-Bold.ttf",
    "RobotoCondensed-Regular.ttf",
    "RobotoCondensed-Bold.ttf",
    "Inter-Medium.otf",
    "Inter-Bold.otf",
    "LiberationSans-Bold.ttf",
    "LiberationSansNarrow-Bold.ttf",
    "DejaVuSans-Bold.ttf",
    "DejaVuSansCondensed.ttf",
    "URWGothic-Demi.otf",
    "NimbusSans-Regular.otf",
    "NimbusSansNarrow-Bold.otf",
    "OpenSans-Semibold.ttf",
    "OpenSans-ExtraBold.ttf",
    "Lato-Bold.ttf",
    "Dosis-Bold.otf",
    "Cabin-Bold.otf",
    "FreeSansBold.ttf",
)
PICTOGRAMS = "Symbola_hint.ttf"


@cache
def _font(name: str) -> ImageFont.FreeTypeFont:
    path = next(FONT_FOLDER.rglob(name), None)
    if path is None:
        raise FileNotFoundError(f"The font {name} is missing. README.md lists the packages.")
    return ImageFont.truetype(path, RENDER_SIZE)


@lru_cache(maxsize=30_000)
def ink_mask(text: str, font_name: str, stroke: int, tracking: int) -> Image.Image:
    """The text as a mask, trimmed to its ink. A negative stroke thins it."""
    font = _font(font_name)
    mask = Image.new("L", (RENDER_SIZE * (2 * len(text) + 1), RENDER_SIZE * 2))
    draw = ImageDraw.Draw(mask)
    left = RENDER_SIZE / 4
    for character in text:
        draw.text((left, RENDER_SIZE / 4), character, 255, font, stroke_width=max(0, stroke))
        left += font.getlength(character) + tracking + 2 * stroke
    box = mask.getbbox()
    if stroke < 0:
        thinned = Image.fromarray(cv2.erode(np.asarray(mask), np.ones((3, 3))))
        mask = Image.blend(mask, thinned, 0.8)
    return mask.crop(box)
