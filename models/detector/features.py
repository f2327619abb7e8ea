"""Caches the frozen detector's features, so that the head trains in minutes.

python -m detector.features DATA CACHE [--exclude FOLDER] [--workers N]
"""

import argparse
import random
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import numpy as np
import torch
from numpy.typing import NDArray
from PIL import Image, ImageEnhance, ImageOps
from torch.ao.quantization import get_default_qconfig_mapping
from torch.ao.quantization.quantize_fx import convert_fx, prepare_fx
from torch.nn import functional

from detector.detr import Detr, normalise
from detector.letterbox import CELL, SIDE, fitted_size
from detector.sources import DOOR, MAP_SIDE, Labels, Photo, photos

SAME_PHOTO_ABOVE = 0.9


def thumbprint(image: Image.Image) -> NDArray[np.float32]:
    """A unit vector that resizing and re-encoding hardly change."""
    small = np.asarray(image.convert("L").resize((16, 16)), np.float32).flatten()
    small = small - small.mean()
    return np.asarray(small / (np.linalg.norm(small) + 1e-6), np.float32)


def vary(image: Image.Image, labels: Labels, dice: random.Random) -> tuple[Image.Image, Labels]:
    """Crops, mirrors, dims and softens, as an unaimed camera would."""
    width, height = (dice.randint(MAP_SIDE * 7 // 10, MAP_SIDE) for _ in "xy")
    left, top = dice.randint(0, MAP_SIDE - width), dice.randint(0, MAP_SIDE - height)
    labels = labels[:, top : top + height, left : left + width]
    x, y = image.width / MAP_SIDE, image.height / MAP_SIDE
    image = image.crop((left * x, top * y, (left + width) * x, (top + height) * y))
    if dice.random() < 0.5:
        image, labels = ImageOps.mirror(image), labels[:, :, ::-1]
    if dice.random() < 0.25:
        image = ImageOps.contain(image, (224, 224))
    image = ImageEnhance.Brightness(image).enhance(dice.uniform(0.55, 1.2))
    return ImageEnhance.Color(image).enhance(dice.uniform(0.5, 1.3)), labels


def pixels_of(image: Image.Image, side: int) -> torch.Tensor:
    rgb = np.asarray(image.resize(fitted_size(image.size, side)))
    return normalise(torch.tensor(rgb).float()[None])


def cache_view(detr: Detr, photo: Photo, image: Image.Image, file: Path) -> None:
    labels, side = photo.labels(), SIDE
    if not photo.held_out:
        dice = random.Random(file.name)
        image, labels = vary(image, labels, dice)
        # The stairs were photographed from close by; small copies stand in for far ones.
        small = photo.source == "stairs" and dice.random() < 0.4
        side = dice.choice([128, 160, 192] if small else [256, 320, 320, 384, 448])
    pixels = pixels_of(image, side)
    cells = (pixels.shape[2] // CELL, pixels.shape[3] // CELL)
    seen = detr(pixels, torch.ones(cells))
    maps = torch.tensor(labels.copy())
    view = {
        "features": seen.features[0].half(),
        "logits": seen.logits.half(),
        "boxes": seen.boxes,
        "present": functional.adaptive_avg_pool2d((maps == 1).float(), cells),
        "absent": functional.adaptive_avg_pool2d((maps == 0).float(), cells),
        "source": photo.source,
        "path": str(photo.path),
    }
    torch.save(view, file.with_suffix(".part"))
    file.with_suffix(".part").rename(file)


def list_views(data: Path) -> list[tuple[Photo, int]]:
    views = []
    for photo in photos(data):
        # Photos of whole doors are scarce, so each is seen three ways.
        scarce = photo.source == "doordetect" and not photo.held_out and 1 in photo.labels()[DOOR]
        views += [(photo, turn) for turn in range(3 if scarce else 1)]
    random.Random(0).shuffle(views)
    return views


def int8_detr(samples: list[Photo]) -> Detr:
    """Twice as fast, and about as noisy as the file that ships."""
    detr = Detr()
    inputs = [pixels_of(photo.open(), 320) for photo in samples]
    observed = prepare_fx(detr.backbone, get_default_qconfig_mapping(), (inputs[0],))
    for pixels in inputs:
        observed(pixels)
    detr.add_module("backbone", convert_fx(observed))
    return detr


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("cache", type=Path)
    parser.add_argument("--exclude", type=Path, help="test photos, whose copies are left out")
    parser.add_argument("--workers", type=int, default=1)
    arguments = parser.parse_args()

    excluded = sorted(arguments.exclude.iterdir()) if arguments.exclude else []
    prints = [thumbprint(Image.open(path)) for path in excluded]
    views = list_views(arguments.data)
    torch.set_num_threads(1)
    detr = int8_detr([photo for photo, _ in views[:12]])

    def cache(view: tuple[Photo, int]) -> None:
        photo, turn = view
        folder = arguments.cache / ("held-out" if photo.held_out else "train")
        folder.mkdir(parents=True, exist_ok=True)
        file = folder / f"{photo.source}-{photo.path.stem[:80]}-{turn}.pt"
        if file.exists():
            return
        image = photo.open()
        own = thumbprint(image)
        if any(own @ other > SAME_PHOTO_ABOVE for other in prints):
            print(f"left out {photo.path.name}", flush=True)
        else:
            cache_view(detr, photo, image, file)

    print(f"{len(views)} views", flush=True)
    with ThreadPoolExecutor(arguments.workers) as pool:
        list(pool.map(cache, views))


if __name__ == "__main__":
    main()
