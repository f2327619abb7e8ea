"""The labelled photos that the fixtures head learns from.

Each source labels only some kinds, so a label map says what is there (1), what
is not (0) and what is unknown (NaN).
"""

import random
import zlib
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import partial
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageFilter, ImageOps

FIXTURES = ("door", "stairs", "window", "cabinet", "shelves", "table")
DOOR, STAIRS, WINDOW, CABINET, SHELVES, TABLE = range(len(FIXTURES))
MAP_SIDE = 96
HELD_OUT_ONE_IN = 6

# SUN RGB-D's class numbers for each kind, then those too alike to count against it.
SUN_CLASSES = {
    DOOR: ([8], []),
    WINDOW: ([9], [13, 16]),
    CABINET: ([3, 17], [12, 32]),
    SHELVES: ([10, 15], [23]),
    TABLE: ([7, 14], [12, 32]),
}

Labels = NDArray[np.float32]


@dataclass(frozen=True)
class Photo:
    source: str
    path: Path
    group: str | None
    """Photos of one place share a side of the split. Those of no known place only train."""
    labels: Callable[[], Labels]

    @property
    def held_out(self) -> bool:
        return self.group is not None and zlib.crc32(self.group.encode()) % HELD_OUT_ONE_IN == 0

    def open(self) -> Image.Image:
        image = ImageOps.exif_transpose(Image.open(self.path)).convert("RGB")
        # This set's training photos were published with salt-and-pepper noise.
        speckled = self.source == "stairs" and self.path.parts[-3] == "train"
        return despeckle(image) if speckled else image


def despeckle(image: Image.Image) -> Image.Image:
    pixels = np.asarray(image)
    median = np.asarray(image.filter(ImageFilter.MedianFilter(3)))
    stray = np.abs(pixels.astype(int) - median).max(-1, keepdims=True) > 20
    return Image.fromarray(np.where(stray, median, pixels))


def blank(absent: list[int]) -> Labels:
    labels = np.full((len(FIXTURES), MAP_SIDE, MAP_SIDE), np.nan, np.float32)
    labels[absent] = 0
    return labels


def boxes(photo: Path) -> Iterator[tuple[int, slice, slice]]:
    """The class, rows and columns of each box in a photo's YOLO label file."""

    def span(centre: float, size: float) -> slice:
        start, end = (centre - size / 2) * MAP_SIDE, (centre + size / 2) * MAP_SIDE
        return slice(max(0, round(start)), round(end))

    text = (photo.parents[1] / "labels" / f"{photo.stem}.txt").read_text()
    for line in text.strip().splitlines():
        kind, x, y, width, height = map(float, line.split())
        yield int(kind), span(y, height), span(x, width)


def door_labels(photo: Path) -> Labels:
    room_door, handle, cabinet_door = 0, 1, 2
    labels = blank([DOOR])
    for kind, rows, columns in boxes(photo):
        if kind != handle:
            labels[:, rows, columns] = 0
            labels[DOOR, rows, columns] = kind == room_door
            labels[CABINET, rows, columns] = kind == cabinet_door
    if all(kind == handle for kind, _, _ in boxes(photo)):
        # Many of these show a doorway, or part of a door, with no box.
        labels[DOOR] = np.nan
    elif not labels[DOOR].any():
        # Front doors often have steps, which are not labelled; kitchens have none.
        labels[STAIRS] = 0
    return labels


def boxed_labels(photo: Path, kind: int, absent: list[int]) -> Labels:
    """For a set in which every box is of one kind."""
    labels = blank([kind, *absent])
    for _, rows, columns in boxes(photo):
        labels[:, rows, columns] = 0
        labels[kind, rows, columns] = 1
    if not labels[kind].any():
        labels[kind] = np.nan
    return labels


def nothing() -> Labels:
    return blank(list(range(len(FIXTURES))))


def underfoot_stair_labels() -> Labels:
    """These photos have no boxes, but the steps nearly always cross the middle."""
    labels = nothing()
    middle = slice(MAP_SIDE // 3, MAP_SIDE * 3 // 4)
    labels[STAIRS] = np.nan
    labels[STAIRS, middle, middle] = 1
    return labels


def room_labels(mask: Path) -> Labels:
    size = (MAP_SIDE, MAP_SIDE)
    classes = np.asarray(Image.open(mask).resize(size, Image.Resampling.NEAREST))
    labels = nothing()
    for kind, (same, alike) in SUN_CLASSES.items():
        labels[kind][np.isin(classes, [0, *alike])] = np.nan
        labels[kind][np.isin(classes, same)] = 1
    return labels


def rooms(folder: Path) -> Iterator[Photo]:
    """Every room with a good view of a door, and a share of the rest."""
    for number, path in enumerate(sorted((folder / "images").glob("*.jpg"))):
        labels = partial(room_labels, folder / "labels" / f"img-{path.stem}.png")
        if number % 14 == 0 or (labels()[DOOR] == 1).mean() > 0.07:
            yield Photo("sun", path, f"sun-{number // 40}", labels)


def photos(data: Path) -> Iterator[Photo]:
    def some(folder: str, count: int) -> list[Path]:
        return random.Random(0).sample(sorted((data / folder).glob("*.jpg")), count)

    for path in sorted((data / "doordetect/images").iterdir()):
        yield Photo("doordetect", path, path.stem, partial(door_labels, path))
    for path in sorted(data.glob("stairs/*/images/*.jpg")):
        original = path.name.split(".rf.")[0]
        unfurnished = partial(boxed_labels, path, STAIRS, [CABINET, SHELVES, TABLE])
        yield Photo("stairs", path, original, unfurnished)
    # OpenDoor's own training photos were published distorted.
    for part in ("valid", "test"):
        for path in sorted(data.glob(f"opendoor/{part}/images/*.jpg")):
            yield Photo("opendoor", path, None, partial(boxed_labels, path, DOOR, []))
    for folder, labels in (("obs", underfoot_stair_labels), ("non_obs", nothing)):
        for path in some(f"worn/{folder}", 120):
            video, frame = path.stem.rsplit("_", 1)
            yield Photo("worn", path, f"{video}-{int(frame) // 1000}", labels)
    yield from rooms(data / "sun")
    for path in some("coco", 550):
        yield Photo("coco", path, path.stem, nothing)
