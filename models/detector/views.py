"""Reads the cached views: features, and each cell's labels."""

from dataclasses import dataclass
from pathlib import Path

import torch
from torch import Tensor

from detector.sources import CABINET, DOOR, SHELVES, TABLE, WINDOW

# COCO's numbers from "bottle" on: tableware, food, furniture and appliances. Then cat and dog.
INDOOR_CLASSES = [*range(44, 91), 17, 18]


@dataclass(frozen=True)
class View:
    source: str
    path: str
    features: Tensor
    present: Tensor
    """[fixtures, rows, columns]: the share of each cell that is labelled as that kind."""
    absent: Tensor
    """The share that is known not to be; the rest is unknown."""


def load_view(file: Path) -> View:
    cached = torch.load(file, mmap=True)
    absent = cached["absent"].clone()
    # COCO labels no fixtures. Its outdoor photos have few, but its indoor ones have many.
    if cached["source"] == "coco":
        chances = cached["logits"].float().softmax(-1)
        if chances[:, INDOOR_CLASSES].max() > 0.7:
            absent[[WINDOW, CABINET, SHELVES, TABLE]] = 0
            absent[DOOR] /= 2
    return View(cached["source"], cached["path"], cached["features"], cached["present"], absent)


def load_views(folder: Path) -> list[View]:
    files = sorted(folder.glob("*.pt"))
    if not files:
        raise SystemExit(f"{folder} has no cached views. Run detector.features first.")
    return [load_view(file) for file in files]
