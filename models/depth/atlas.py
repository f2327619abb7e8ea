"""Holds whole folders of frames in memory, so that no step waits for the disk."""

from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import Any, NamedTuple

import cv2
import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor

from depth.frames import (
    FAR_CODE,
    LABEL_SIDE,
    PERSON_BIT,
    Frame,
    read_image,
    read_index,
    to_label_size,
)

FRAMES_PER_COPY = 256


class Source(NamedTuple):
    """A folder, its share of each batch, and how far its pictures may be enlarged.

    Views of a `carried` folder keep their true scale, so that they teach how high a phone is held.
    """

    name: str
    share: float = 1.0
    max_zoom: float = 1.0
    carried: bool = False


def to_codes(depth_m: Tensor, person: Tensor) -> Tensor:
    millimetres = (depth_m * 1000).clamp(1, FAR_CODE).int()
    return (millimetres - PERSON_BIT * person.int()).short()


def from_codes(codes: Tensor) -> tuple[Tensor, Tensor]:
    """Gives metres, with 0 for unknown and infinity for sky, and where there are people."""
    millimetres = codes & FAR_CODE
    return torch.where(millimetres == FAR_CODE, torch.inf, millimetres / 1000), codes < 0


def decode(frame: Frame) -> tuple[NDArray[Any], NDArray[Any]]:
    rgb = cv2.cvtColor(read_image(frame.picture), cv2.COLOR_BGR2RGB).reshape(-1, 3)
    depth_file = frame.picture.with_suffix(".png")
    if not depth_file.exists():
        return rgb, np.zeros((LABEL_SIDE, LABEL_SIDE), np.int16)
    return rgb, to_label_size(read_image(depth_file, cv2.IMREAD_UNCHANGED)).view(np.int16)


class Atlas:
    """Every picture's pixels end to end, with a row a frame in each of the other tensors."""

    def __init__(self, data: Path, sources: list[Source]) -> None:
        frames: list[Frame] = []
        weights: list[float] = []
        zooms: list[float] = []
        carried: list[bool] = []
        self.rows: dict[str, slice] = {}
        for source in sources:
            found = read_index(data / source.name)
            self.rows[source.name] = slice(len(frames), len(frames) + len(found))
            frames += found
            weights += [source.share / len(found)] * len(found)
            zooms += [source.max_zoom] * len(found)
            carried += [source.carried] * len(found)
        self.carried = torch.tensor(carried)
        self.weights = torch.tensor(weights)
        self.max_zoom = torch.tensor(zooms).float()
        self.sizes = torch.tensor([[f.width, f.height] for f in frames])
        self.gravity = torch.tensor([f.gravity for f in frames]).float()
        self.tangents = self.sizes / torch.tensor([[2.0 * f.focal_px] for f in frames])
        areas = self.sizes.prod(1)
        self.starts = areas.cumsum(0) - areas
        self.pixels = torch.empty(int(areas.sum()), 3, dtype=torch.uint8)
        self.codes = self.pixels.new_empty(len(frames), LABEL_SIDE, LABEL_SIDE, dtype=torch.int16)
        self._fill(frames)

    def _fill(self, frames: list[Frame]) -> None:
        cv2.setNumThreads(1)
        starts = self.starts.tolist()

        def copy(first: int) -> None:
            pictures, codes = zip(
                *map(decode, frames[first : first + FRAMES_PER_COPY]), strict=True
            )
            pixels = torch.from_numpy(np.concatenate(pictures))
            self.pixels[starts[first] : starts[first] + len(pixels)].copy_(pixels)
            self.codes[first : first + len(codes)].copy_(torch.from_numpy(np.stack(codes)))

        with ThreadPoolExecutor() as pool:
            list(pool.map(copy, range(0, len(frames), FRAMES_PER_COPY)))
