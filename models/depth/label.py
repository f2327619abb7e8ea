"""Has the teacher give depth, people and a true shape to the photos that come with no depth."""

import argparse
import itertools
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import cv2
import numpy as np
import torch
from torch.utils.data import default_collate

from depth.crew import CORES
from depth.frames import Capture, Frame, read_image, read_index, write_folder
from depth.teacher import INPUT_SIZE, Backbone, Head, Lesson

PHOTO_FOLDERS = ("sun-photos", "pavements", "coco")
BATCH = 8
LABEL_SIZE = (108, 108)
EDGE_WINDOW = np.ones((9, 9), np.uint8)
EDGE_STEP = 0.12
ROOM_SIZE_M = 7.0
NEAR_PERSON_SHARE = 0.04
OPEN_AIR_STRIDE = 4


def between_surfaces(log_depth: np.ndarray) -> np.ndarray:
    """The teacher's edges are soft. Left unknown, they are learnt from the other sources."""
    nearest, farthest = cv2.erode(log_depth, EDGE_WINDOW), cv2.dilate(log_depth, EDGE_WINDOW)
    return np.minimum(log_depth - nearest, farthest - log_depth) > EDGE_STEP


def labelled(frame: Frame, bgr: np.ndarray, lesson: Lesson) -> Capture | None:
    """Keeps few open-air photos with nobody near: the teacher reads those as too small."""
    if frame.width == frame.height:  # COCO's copies are squashed into squares.
        aspect = lesson.log_aspect.exp().clamp(0.67, 1.5).item()
        bgr = cv2.resize(bgr, None, None, min(1, aspect), min(1, 1 / aspect), cv2.INTER_CUBIC)
    spread = np.sqrt(bgr.shape[0] * bgr.shape[1]) / (2 * frame.focal_px)
    log_size, chance = (cv2.resize(cells.numpy(), LABEL_SIZE) for cells in lesson[:2])
    depth_m, person = np.exp(log_size) / spread, chance > 0
    has_scale = np.percentile(depth_m, 90) < ROOM_SIZE_M or person.mean() > NEAR_PERSON_SHARE
    if not has_scale and int(frame.picture.stem) % OPEN_AIR_STRIDE:
        return None
    depth_m[between_surfaces(log_size)] = 0
    return Capture(bgr, frame.focal_px, frame.gravity, depth_m, person)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("checkpoints", type=Path)
    args = parser.parse_args()

    cv2.setNumThreads(0)
    torch.set_num_threads(1)
    backbone, head = Backbone(), Head().eval()
    head.load_state_dict(torch.load(args.checkpoints / "teacher.pt"))

    @torch.no_grad()
    def label(frames: list[Frame]) -> list[Capture]:
        photos = [read_image(frame.picture) for frame in frames]
        small = [cv2.resize(bgr, INPUT_SIZE, interpolation=cv2.INTER_AREA) for bgr in photos]
        lessons = map(Lesson, *head(backbone.features(default_collate(small).flip(-1))))
        return list(filter(None, map(labelled, frames, photos, lessons)))

    with ThreadPoolExecutor(CORES) as pool:
        for name in PHOTO_FOLDERS:
            frames = read_index(args.data / name)
            batches = (frames[first : first + BATCH] for first in range(0, len(frames), BATCH))
            captures = itertools.chain.from_iterable(pool.map(label, batches))
            write_folder(args.data / f"{name}-labelled", captures)
            print(f"{name} is labelled", flush=True)


if __name__ == "__main__":
    main()
