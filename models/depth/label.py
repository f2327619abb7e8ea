"""Has the teacher give depth, people, traits and a true shape to photos that come with no depth."""

import argparse
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import NamedTuple

import cv2
import numpy as np
import torch
from torch import Tensor

from depth.crew import CORES
from depth.dino import INPUT_SIZE, Dino, Traits, summary_of
from depth.frames import Capture, read_image, write_folder
from depth.known_sizes import corrections, hint_of
from depth.photos import PHOTOS, Photo
from depth.teacher import Head, Lesson

ASSUMED_FOCAL_PER_WIDTH = 0.87  # 60 degrees, for photos that do not give their lens.
PHOTOS_TO_CHOOSE_TRAITS = 512
LABEL_SIZE = (108, 108)
EDGE_WINDOW = np.ones((9, 9), np.uint8)
EDGE_STEP = 0.12


class Notes(NamedTuple):
    """What the teacher makes of one photo."""

    lesson: Lesson
    traits: np.ndarray
    summary: Tensor


def between_surfaces(log_depth: np.ndarray) -> np.ndarray:
    """The teacher's edges are soft. Left unknown, they are learnt from the other sources."""
    nearest, farthest = cv2.erode(log_depth, EDGE_WINDOW), cv2.dilate(log_depth, EDGE_WINDOW)
    return np.minimum(log_depth - nearest, farthest - log_depth) > EDGE_STEP


def labelled(photo: Photo, notes: Notes, correction: float) -> Capture:
    bgr, aspect = read_image(photo.file), notes.lesson.aspect
    if bgr.shape[0] == bgr.shape[1]:  # COCO's copies are squashed into squares.
        bgr = cv2.resize(bgr, None, None, max(1, aspect), max(1, 1 / aspect), cv2.INTER_CUBIC)
    focal_px = photo.focal_px or ASSUMED_FOCAL_PER_WIDTH * max(bgr.shape)
    spread = np.sqrt(bgr.shape[0] * bgr.shape[1]) / (2 * focal_px)
    log_size, chance = (cv2.resize(cells.numpy(), LABEL_SIZE) for cells in notes.lesson[:2])
    depth_m = np.exp(log_size + correction) / spread
    depth_m[between_surfaces(log_size)] = 0
    return Capture(bgr, focal_px, photo.gravity, depth_m, chance > 0, notes.traits)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("downloads", type=Path)
    parser.add_argument("data", type=Path)
    parser.add_argument("checkpoints", type=Path)
    args = parser.parse_args()

    cv2.setNumThreads(0)
    torch.set_num_threads(1)
    dino, head = Dino(), Head().eval().requires_grad_(False)
    head.load_state_dict(torch.load(args.checkpoints / "teacher.pt"))

    def features_of(photo: Photo) -> Tensor:
        rgb = read_image(photo.file, cv2.IMREAD_COLOR_RGB)
        small = cv2.resize(rgb, INPUT_SIZE, interpolation=cv2.INTER_AREA)
        return dino.features(torch.from_numpy(small)[None])

    folders = {name: list(find(args.downloads)) for name, find in PHOTOS.items()}
    traits = Traits(torch.cat(list(map(features_of, folders["coco"][:PHOTOS_TO_CHOOSE_TRAITS]))))

    def study(photo: Photo) -> Notes:
        features = features_of(photo)
        [lesson] = map(Lesson, *head(features))
        return Notes(lesson, traits.of(features)[0].numpy(), summary_of(features)[0])

    for name, photos in folders.items():
        with ThreadPoolExecutor(CORES) as pool:
            notes = list(pool.map(study, photos))
        hints = [hint_of(photo.boxes, n.lesson) for photo, n in zip(photos, notes, strict=True)]
        shifts = corrections(torch.stack([n.summary for n in notes]), hints)
        write_folder(args.data / f"{name}-labelled", map(labelled, photos, notes, shifts))
        print(f"{name} is labelled", flush=True)


if __name__ == "__main__":
    main()
