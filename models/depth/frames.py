"""The folder format that every training source shares with the renderer's output.

A folder holds ID.webp or ID.jpg, an ID.png of depth codes where depth was measured, and
index-*.jsonl files that list each frame's size, focal length and gravity.
"""

import json
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

# A depth code is millimetres in the low 15 bits, 0 for unknown, with the top bit set on people.
FAR_CODE = 0x7FFF
PERSON_BIT = 0x8000
LABEL_SIDE = 128
DEPTH_STEPS_PER_LOG = 100


@dataclass
class Capture:
    """A photo with whatever its source knows about it. Gravity is in camera axes."""

    bgr: NDArray[Any]
    focal_px: float
    gravity: list[float] | None = None
    depth_m: NDArray[Any] | None = None
    person: NDArray[Any] | None = None


@dataclass(frozen=True)
class Frame:
    """One line of a folder's index. Unknown gravity is all zeros."""

    picture: Path
    width: int
    height: int
    focal_px: float
    gravity: list[float]


def read_image(path: Path, flags: int = cv2.IMREAD_COLOR) -> NDArray[Any]:
    image = cv2.imread(str(path), flags)
    if image is None:
        raise ValueError(f"{path} is missing or is not a picture")
    return image


def to_label_size(values: NDArray[Any]) -> NDArray[Any]:
    return cv2.resize(values, (LABEL_SIDE, LABEL_SIDE), interpolation=cv2.INTER_NEAREST_EXACT)


def encode_depth(depth_m: NDArray[Any], person: NDArray[Any] | None) -> NDArray[np.uint16]:
    """Rounds depth to steps of 1%, which is under the sensors' noise and halves the file."""
    small = to_label_size(depth_m.astype(np.float32))
    steps = np.round(np.log(small.clip(1e-3)) * DEPTH_STEPS_PER_LOG)
    millimetres = np.where(small > 0, np.exp(steps / DEPTH_STEPS_PER_LOG) * 1000, 0)
    codes = millimetres.clip(0, FAR_CODE).astype(np.uint16)
    if person is not None:
        codes[to_label_size(person.astype(np.uint8)) > 0] |= PERSON_BIT
    return codes


def write_folder(folder: Path, captures: Iterable[Capture], long_side: int, quality: int) -> None:
    """Writes the index last, so a folder that has one is complete."""
    folder.mkdir(parents=True, exist_ok=True)
    lines = []
    for number, capture in enumerate(captures):
        name = f"{number:06}"
        scale = min(1.0, long_side / max(capture.bgr.shape))
        bgr = cv2.resize(capture.bgr, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
        cv2.imwrite(str(folder / f"{name}.webp"), bgr, [cv2.IMWRITE_WEBP_QUALITY, quality])
        if capture.depth_m is not None:
            cv2.imwrite(str(folder / f"{name}.png"), encode_depth(capture.depth_m, capture.person))
        entry = {
            "id": name,
            "width": bgr.shape[1],
            "height": bgr.shape[0],
            "focal_px": round(capture.focal_px * scale, 2),
            "gravity": capture.gravity or [0, 0, 0],
        }
        lines.append(json.dumps(entry) + "\n")
    (folder / "index-0.jsonl").write_text("".join(lines))


def read_index(folder: Path) -> list[Frame]:
    indexes = sorted(folder.glob("index-*.jsonl"))
    entries = [json.loads(line) for index in indexes for line in index.read_text().splitlines()]
    if not entries:
        raise FileNotFoundError(f"{folder} has no frames: run depth.prepare or render.views")
    suffix = ".jpg" if (folder / f"{entries[0]['id']}.jpg").exists() else ".webp"
    return [
        Frame(folder / f"{e['id']}{suffix}", e["width"], e["height"], e["focal_px"], e["gravity"])
        for e in entries
    ]
