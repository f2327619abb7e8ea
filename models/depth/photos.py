"""Lists the public photos that come with no depth, for the teacher to label."""

from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import NamedTuple

from PIL import Image

from depth.sun import calibration_of, cloud_names

NYU_SIZE_IN_SUN = (561, 427)
PAVEMENT_STRIDE = 15  # The frames come from video, so neighbours are near copies.
COCO_PERSON, COCO_CLOCK = 0, 74
COCO_HOUSEHOLD = set(range(39, 80)) - {COCO_CLOCK}  # Most of its clocks are on towers.
NEAR_PERSON_HEIGHT = 0.5


class Box(NamedTuple):
    """A COCO class, and its middle and size as shares of the photo."""

    kind: int
    x: float
    y: float
    width: float
    height: float

    @property
    def is_whole(self) -> bool:
        return max(abs(2 * self.x - 1) + self.width, abs(2 * self.y - 1) + self.height) < 0.98


class Photo(NamedTuple):
    file: Path
    focal_px: float | None = None
    gravity: list[float] | None = None
    boxes: Sequence[Box] = ()


def sun_photos(root: Path) -> Iterator[Photo]:
    measured = set(cloud_names(root))
    for file in sorted(root.glob("sun/image/*.jpg")):
        with Image.open(file) as image:
            if file.stem not in measured and image.size != NYU_SIZE_IN_SUN:
                calibration = calibration_of(root, file.stem)
                yield Photo(file, calibration.focal_px, calibration.gravity)


def pavements(root: Path) -> Iterator[Photo]:
    return map(Photo, sorted(root.glob("worn/train/*/*.jpg"))[::PAVEMENT_STRIDE])


def is_wanted(number: int, boxes: Sequence[Box]) -> bool:
    """All photos with a household thing, most with a near person, and few of the rest."""
    if any(box.kind in COCO_HOUSEHOLD for box in boxes):
        return True
    if any(box.kind == COCO_PERSON and box.height > NEAR_PERSON_HEIGHT for box in boxes):
        return number % 3 > 0
    return number % 16 == 0


def coco(root: Path) -> Iterator[Photo]:
    for file in sorted(root.glob("coco/labels/train2017/*.txt")):
        lines = map(str.split, file.read_text().splitlines())
        boxes = [Box(int(kind), *map(float, place)) for kind, *place in lines]
        if is_wanted(int(file.stem), boxes):
            yield Photo(root / f"coco/train2017/{file.stem}.jpg", boxes=boxes)


PHOTOS = {"sun-photos": sun_photos, "pavements": pavements, "coco": coco}
