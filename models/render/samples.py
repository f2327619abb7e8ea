"""One rendered view, and how a folder of them is written."""

import json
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
    camera_height_m: float
    place: str


def write_sample(folder: Path, name: str, sample: Sample) -> str:
    """Writes NAME.jpg and NAME.png, and returns the sample's line for the folder's index."""
    write_jpeg(folder / f"{name}.jpg", sample.rgb, quality=92)
    labels = np.minimum(sample.depth_m * 1000 + 0.5, FARTHEST_MM).astype(np.uint16)
    labels[sample.person] |= PERSON_BIT
    cv2.imwrite(str(folder / f"{name}.png"), labels)
    entry = {
        "id": name,
        "width": sample.rgb.shape[1],
        "height": sample.rgb.shape[0],
        "focal_px": round(sample.focal_px, 3),
        "gravity": [round(float(part), 5) for part in sample.gravity],
        "camera_height_m": round(sample.camera_height_m, 3),
        "place": sample.place,
    }
    return json.dumps(entry) + "\n"
