"""One rendered view, and how a folder of them is written."""

import json
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from render.images import write_jpeg

PERSON_BIT = 0x8000
FARTHEST_MM = 0x7FFF


@dataclass(frozen=True)
class Sample:
    """`depth_m` and `person` are half the size of `rgb`. Depth is along the axis, 0 if unknown."""

    rgb: np.ndarray
    depth_m: np.ndarray
    person: np.ndarray
    focal_px: float
    gravity: np.ndarray  # Unit, pointing down, in camera axes: x right, y down, z forward.


def to_codes(depth_m: np.ndarray, person: np.ndarray | None) -> np.ndarray:
    """Millimetres in the low 15 bits, 0 for unknown, with the top bit set on people."""
    codes = (depth_m * 1000 + 0.5).clip(0, FARTHEST_MM).astype(np.uint16)
    if person is not None:
        codes[person] |= PERSON_BIT
    return codes


def index_line(name: str, picture: np.ndarray, focal_px: float, gravity: Iterable[float]) -> str:
    entry = {
        "id": name,
        "width": picture.shape[1],
        "height": picture.shape[0],
        "focal_px": round(focal_px, 3),
        "gravity": [round(float(part), 5) for part in gravity],
    }
    return json.dumps(entry) + "\n"


def write_sample(folder: Path, name: str, sample: Sample) -> str:
    """Writes NAME.jpg and NAME.png, and returns the sample's line for the folder's index."""
    write_jpeg(folder / f"{name}.jpg", sample.rgb, quality=92)
    cv2.imwrite(str(folder / f"{name}.png"), to_codes(sample.depth_m, sample.person))
    return index_line(name, sample.rgb, sample.focal_px, sample.gravity)
