"""The folder format that every training source shares with the renderer's output.

A folder holds ID.jpg, an ID.png of depth codes where depth is known, an ID.npy of traits where the
teacher labelled it, and index-*.jsonl files that list each frame's size, focal length and gravity.
"""

import json
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

import cv2
import numpy as np

from render.samples import index_line, to_codes

PICTURE_SIDE = 640
LABEL_SIDE = 256
TRAITS, TRAIT_ZERO, STEPS_PER_TRAIT = 64, 128, 24


@dataclass
class Capture:
    """A photo with whatever its source knows about it. Gravity is in camera axes."""

    bgr: np.ndarray
    focal_px: float
    gravity: list[float] | None = None
    depth_m: np.ndarray | None = None
    person: np.ndarray | None = None
    traits: np.ndarray | None = None


class Frame(NamedTuple):
    """One line of a folder's index. Unknown gravity is all zeros."""

    picture: Path
    width: int
    height: int
    focal_px: float
    gravity: list[float]

    @property
    def tangents(self) -> np.ndarray:
        """Of half the view, across and down."""
        return np.array([self.width, self.height]) / (2 * self.focal_px)

    def read_codes(self) -> np.ndarray:
        return read_image(self.picture.with_suffix(".png"), cv2.IMREAD_UNCHANGED)

    def read_traits(self) -> np.ndarray:
        steps = np.load(self.picture.with_suffix(".npy")).astype(np.float32)
        return (steps - TRAIT_ZERO) / STEPS_PER_TRAIT


def read_image(path: Path, flags: int = cv2.IMREAD_COLOR) -> np.ndarray:
    image = cv2.imread(str(path), flags)
    if image is None:
        raise ValueError(f"{path} is missing or is not a picture")
    return image


def shrunk(codes: np.ndarray) -> np.ndarray:
    size = [min(side, LABEL_SIDE) for side in codes.shape[::-1]]
    return cv2.resize(codes, size, interpolation=cv2.INTER_NEAREST_EXACT)


def write_folder(folder: Path, captures: Iterable[Capture]) -> None:
    """Writes the index last, so a folder that has one is complete."""
    folder.mkdir(parents=True, exist_ok=True)
    lines = []
    for number, capture in enumerate(captures):
        name = f"{number:06}"
        scale = min(1.0, PICTURE_SIDE / max(capture.bgr.shape))
        bgr = cv2.resize(capture.bgr, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
        cv2.imwrite(str(folder / f"{name}.jpg"), bgr, [cv2.IMWRITE_JPEG_QUALITY, 92])
        if capture.depth_m is not None:
            codes = to_codes(capture.depth_m, capture.person)
            cv2.imwrite(str(folder / f"{name}.png"), shrunk(codes))
        if capture.traits is not None:
            np.save(folder / f"{name}.npy", capture.traits)
        lines.append(index_line(name, bgr, capture.focal_px * scale, capture.gravity or [0, 0, 0]))
    (folder / "index-0.jsonl").write_text("".join(lines))


def read_index(folder: Path) -> list[Frame]:
    indexes = sorted(folder.glob("index-*.jsonl"))
    entries = [json.loads(line) for index in indexes for line in index.read_text().splitlines()]
    if not entries:
        raise FileNotFoundError(f"{folder} has no frames: README.md says how to make it")
    return [
        Frame(folder / f"{e['id']}.jpg", e["width"], e["height"], e["focal_px"], e["gravity"])
        for e in entries
    ]
