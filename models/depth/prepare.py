"""Turns the public data sets, laid out as README.md describes, into training folders."""

import argparse
import random
from collections.abc import Callable, Iterator
from pathlib import Path

import cv2
import numpy as np

from depth.close_sets import desks, table_tops
from depth.clouds import project_cloud
from depth.frames import Capture, read_image, write_folder

NYU_FOCAL_PX = 519.0
NYU_METRES_PER_STEP = 10 / 255
NYU_PERSON_CLASS = 30
NYU_INSIDE_BORDER = np.s_[12:-12, 16:-16]
NYU_SHAPE_IN_SUN = (427, 561)
SUN_FIRST_TRAINING_ID = 5051
SUN3D_FOCAL_PX = 570.3
SUN3D_HALLS = ("mit_gym_z_squash",)  # Fused depth past 6.5 m wraps round to near.
REALSENSE_FOCAL_PX = 425.9
ASSUMED_FOCAL_PER_WIDTH = 0.87  # 60 degrees, for photos that do not give their lens.
COCO_PHOTOS = 20_000
PAVEMENT_STRIDE = 15  # The frames come from video, so neighbours are near copies.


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


def sun_capture(root: Path, name: str) -> Capture:
    calibration = np.loadtxt(root / f"sun/calib/{name}.txt")
    tilt, lens = (row.reshape(3, 3, order="F") for row in calibration)
    # The set's axes are x right, y forward and z up.
    upright_to_camera = np.array([[1, 0, 0], [0, 0, -1], [0, 1, 0]]) @ tilt.T
    gravity = (upright_to_camera @ [0, 0, -1]).round(4).tolist()
    capture = Capture(read_image(root / f"sun/image/{name}.jpg"), float(lens[0, 0]), gravity)
    cloud = root / f"sun/clouds/{name}_pc.npz"
    if cloud.exists():
        points = np.load(cloud)["pc"][:, :3] @ upright_to_camera.T
        capture.depth_m = project_cloud(points, lens, capture.bgr.shape)
    return capture


def sun_cloud_names(root: Path) -> list[str]:
    return sorted(cloud.name[:6] for cloud in root.glob("sun/clouds/*_pc.npz"))


def sun_measured(root: Path) -> Iterator[Capture]:
    return (sun_capture(root, n) for n in sun_cloud_names(root) if int(n) >= SUN_FIRST_TRAINING_ID)


def sun_held_out(root: Path) -> Iterator[Capture]:
    return (sun_capture(root, n) for n in sun_cloud_names(root) if int(n) < SUN_FIRST_TRAINING_ID)


def sun_photos(root: Path) -> Iterator[Capture]:
    names = {photo.stem for photo in root.glob("sun/image/*.jpg")} - set(sun_cloud_names(root))
    captures = (sun_capture(root, name) for name in sorted(names))
    return (capture for capture in captures if capture.bgr.shape[:2] != NYU_SHAPE_IN_SUN)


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


def without_lens(photos: list[Path]) -> Iterator[Capture]:
    for bgr in map(read_image, photos):
        yield Capture(bgr, ASSUMED_FOCAL_PER_WIDTH * max(bgr.shape))


def coco(root: Path) -> Iterator[Capture]:
    photos = sorted(root.glob("coco/train2017/*.jpg"))
    return without_lens(random.Random(0).sample(photos, COCO_PHOTOS))


def pavements(root: Path) -> Iterator[Capture]:
    return without_lens(sorted(root.glob("worn/train/*/*.jpg"))[::PAVEMENT_STRIDE])


FOLDERS: dict[str, Callable[[Path], Iterator[Capture]]] = {
    "nyu": nyu,
    "sun-measured": sun_measured,
    "sun3d": sun3d,
    "desks": desks,
    "table-tops": table_tops,
    "held-out-sun": sun_held_out,
    "held-out-realsense": realsense,
    "sun-photos": sun_photos,
    "pavements": pavements,
    "coco": coco,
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
