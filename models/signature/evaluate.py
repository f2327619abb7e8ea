"""Measures a signature.tflite on room photos: shaken, turned, dimmed, covered and blurred.

python -m signature.evaluate DATA SIGNATURE.tflite
"""

import argparse
import random
from collections import defaultdict
from pathlib import Path

import cv2
import numpy as np
from PIL import Image, ImageEnhance, ImageFilter

from detector.runner import Runner
from signature.export import stretched

PHOTOS = 150
FOV_DEG = 58
PERCENTILES = (0, 1, 5, 50, 95, 99, 100)


def aimed(photo: Image.Image, right_deg: float, down_deg: float, roll_deg: float) -> Image.Image:
    """The middle 70% of a photo, as seen after a small turn."""
    pixels = photo.width / FOV_DEG
    shift = (round(-right_deg * pixels), round(-down_deg * pixels))
    turned = photo.rotate(roll_deg, Image.Resampling.BILINEAR, translate=shift)
    width, height = photo.size
    return turned.crop((0.15 * width, 0.15 * height, 0.85 * width, 0.85 * height))


def exposed(photo: Image.Image, gain: float) -> Image.Image:
    """With a new exposure and a camera's noise."""
    pixels = np.asarray(ImageEnhance.Brightness(photo).enhance(gain))
    noise = np.random.default_rng(0).normal(0, 3, (*pixels.shape[:2], 1))
    return Image.fromarray((pixels + noise).clip(0, 255).astype(np.uint8))


def smeared(photo: Image.Image, degrees: float) -> Image.Image:
    length = round(photo.width * degrees / FOV_DEG)
    return Image.fromarray(cv2.blur(np.asarray(photo), (length, 1)))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("model", type=Path)
    arguments = parser.parse_args()

    run = Runner(arguments.model)
    dice = random.Random(1)
    paths = dice.sample(sorted((arguments.data / "sun/images").glob("*.jpg")), PHOTOS)
    results = defaultdict(list)
    for number, path in enumerate(paths):
        photo = Image.open(path)
        shake = [dice.uniform(-limit_deg, limit_deg) for limit_deg in (2, 2, 3)]
        views = {
            "trembling": exposed(aimed(photo, *(angle / 3 for angle in shake)), 1),
            "shaken": exposed(aimed(photo, *shake), dice.uniform(0.7, 1.3)),
            "another room": aimed(Image.open(paths[number - 1]), 0, 0, 0),
        }
        signature = run(stretched(aimed(photo, 0, 0, 0)))[0][0]
        for name, view in views.items():
            results[f"distance, {name}"].append(1 - signature @ run(stretched(view))[0][0])
        pictures = {
            "as taken": photo,
            "smeared": exposed(smeared(photo, 3), 1),
            "unfocused": exposed(photo.filter(ImageFilter.GaussianBlur(photo.width / 90)), 1),
            "covered": exposed(photo.filter(ImageFilter.GaussianBlur(photo.width / 4)), 0.5),
        }
        for name, picture in pictures.items():
            _, detail, sharpness = run(stretched(picture))[1][0]
            results[f"detail, {name}"].append(detail)
            results[f"sharpness, {name}"].append(sharpness)

    print(f"{'percentile':24}", *(f"{each:5}" for each in PERCENTILES))
    for name, values in sorted(results.items()):
        print(f"{name:24}", *(f"{each:.3f}" for each in np.percentile(values, PERCENTILES)))


if __name__ == "__main__":
    main()
