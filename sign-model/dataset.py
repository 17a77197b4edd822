"""Loads the real training images. Nothing in this recipe opens a dev-* set."""

import csv
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from boxes import Box

OTHER_SIGN = 0
UNREADABLE = -1
LIMIT_ENDS = -2
OTHER_BAN_ENDS = -3
TILE = 48

# The labels count struck-through signs among the other signs. These files hold no other kind.
END_FRAMES = ("00087", "00289", "00295", "00313", "00315", "00317", "00320", "00352")
RELABELLED = {
    **dict.fromkeys(("class06", "class32", *END_FRAMES), LIMIT_ENDS),
    **dict.fromkeys(("class41", "class42"), OTHER_BAN_ENDS),
}
# Its limit has no box, so it would be mined as a mistake.
MISLABELLED = "train-photos-rsd/road876.jpg"


@dataclass(frozen=True)
class Label:
    box: Box
    limit: int


@dataclass(frozen=True)
class Photo:
    pixels: np.ndarray
    labels: list[Label]


@dataclass(frozen=True)
class RealSign:
    photo: Photo
    label: Label


@dataclass(frozen=True)
class RealData:
    frames: list[Photo]
    snapshots: list[Photo]
    scene_signs: list[RealSign]
    tile_signs: list[RealSign]

    @property
    def scenes(self) -> list[Photo]:
        return self.frames + self.snapshots


def load_real_data(folder: Path) -> RealData:
    frames = _load_set(folder, "train-frames-de")
    snapshots = _load_set(folder, "train-photos-rsd")
    sheets = _load_set(folder, "train-crops-de")
    return RealData(
        frames=frames,
        snapshots=snapshots,
        scene_signs=[
            RealSign(photo, label)
            for photo in frames + snapshots
            for label in photo.labels
            if label.limit != UNREADABLE
        ],
        tile_signs=[_tile(sheet, label) for sheet in sheets for label in sheet.labels],
    )


def _load_set(folder: Path, name: str) -> list[Photo]:
    labels: dict[str, list[Label]] = defaultdict(list)
    with (folder / f"{name}.csv").open(newline="") as table:
        for row in csv.DictReader(table):
            in_file = labels[row["file"]]
            if row["limit"]:
                box = Box.from_corners(*(float(row[key]) for key in ("x1", "y1", "x2", "y2")))
                in_file.append(
                    Label(box, RELABELLED.get(Path(row["file"]).stem, int(row["limit"])))
                )
    labels.pop(MISLABELLED, None)
    return [Photo(_read_rgb(folder / file), in_file) for file, in_file in labels.items()]


def _read_rgb(path: Path) -> np.ndarray:
    pixels = cv2.imread(str(path), cv2.IMREAD_COLOR_RGB)
    if pixels is None:
        raise FileNotFoundError(f"Cannot read {path}. Unpack each .tar beside its .csv.")
    return pixels


def _tile(sheet: Photo, label: Label) -> RealSign:
    left, top = int(label.box.x) // TILE * TILE, int(label.box.y) // TILE * TILE
    own = Label(label.box._replace(x=label.box.x - left, y=label.box.y - top), label.limit)
    return RealSign(Photo(sheet.pixels[top : top + TILE, left : left + TILE].copy(), [own]), own)
