"""Turns the public depth sets, laid out as README.md describes, into training folders."""

import argparse
from collections.abc import Callable, Iterator
from pathlib import Path

import cv2
import numpy as np

from depth.close_sets import desks, table_tops
from depth.frames import Capture, read_image, write_folder
from depth.sun import sun_held_out, sun_measured

NYU_FOCAL_PX = 519.0
NYU_METRES_PER_STEP = 10 / 255
NYU_PERSON_CLASS = 30
NYU_INSIDE_BORDER = np.s_[12:-12, 16:-16]
SUN3D_FOCAL_PX = 570.3
SUN3D_HALLS = ("mit_gym_z_squash",)  # Fused depth past 6.5 m wraps round to near.
REALSENSE_FOCAL_PX = 425.9


def nyu(root: Path) -> Iterator[Capture]:
    data = root / "nyu/data"
    for photo in sorted(data.glob("nyu_images/*.jpg")):
        steps = read_image(data / f"nyu_depths/{photo.stem}.png", cv2.IMREAD_GRAYSCALE)
        classes = read_image(data / f"nyu_labels40/{photo.stem}.png", cv2.IMREAD_GRAYSCALE)
        yield Capture(
            read_image(photo)[NYU_INSIDE_BORDER],
            NYU_FOCAL_PX,
            depth_m=steps[NYU_INSIDE_BORDER] * NYU_METRES_PER_STEP,
            person=classes[NYU_INSIDE_BORDER] == NYU_PERSON_CLASS,
        )


def sensor_scenes(root: Path, pattern: str, focal_px: float, steps_per_m: int) -> Iterator[Capture]:
    for scene in sorted(root.glob(pattern)):
        if scene.parent.name in SUN3D_HALLS:
            continue
        photos = sorted(scene.glob("image/*.[jp][pn]g"))
        for photo, depth in zip(photos, sorted(scene.glob("depthTSDF/*.png")), strict=False):
            steps = read_image(depth, cv2.IMREAD_UNCHANGED)
            yield Capture(read_image(photo), focal_px, depth_m=steps / steps_per_m)


def sun3d(root: Path) -> Iterator[Capture]:
    return sensor_scenes(root, "sun3d/mit_*/*", SUN3D_FOCAL_PX, steps_per_m=10_000)


def realsense(root: Path) -> Iterator[Capture]:
    return sensor_scenes(root, "sun3d/RealSense/*", REALSENSE_FOCAL_PX, steps_per_m=1000)


FOLDERS: dict[str, Callable[[Path], Iterator[Capture]]] = {
    "nyu": nyu,
    "sun-measured": sun_measured,
    "sun3d": sun3d,
    "desks": desks,
    "table-tops": table_tops,
    "held-out-sun": sun_held_out,
    "held-out-realsense": realsense,
}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("downloads", type=Path)
    parser.add_argument("data", type=Path)
    args = parser.parse_args()
    cv2.setNumThreads(1)
    for name, read in FOLDERS.items():
        if not any((args.data / name).glob("index-*.jsonl")):
            write_folder(args.data / name, read(args.downloads))
        print(f"{name} is ready", flush=True)


if __name__ == "__main__":
    main()
