"""Reads SUN RGB-D: a lens and a tilt for every photo, and a point cloud for some."""

from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

import numpy as np

from depth.clouds import project_cloud
from depth.frames import Capture, read_image

FIRST_TRAINING_ID = 5051


class Calibration(NamedTuple):
    lens: np.ndarray
    upright_to_camera: np.ndarray

    @property
    def focal_px(self) -> float:
        return float(self.lens[0, 0])

    @property
    def gravity(self) -> list[float]:
        return (self.upright_to_camera @ [0, 0, -1]).round(4).tolist()


def calibration_of(root: Path, name: str) -> Calibration:
    rows = np.loadtxt(root / f"sun/calib/{name}.txt")
    tilt, lens = (row.reshape(3, 3, order="F") for row in rows)
    # The set's axes are x right, y forward and z up.
    return Calibration(lens, np.array([[1, 0, 0], [0, 0, -1], [0, 1, 0]]) @ tilt.T)


def cloud_names(root: Path) -> list[str]:
    return sorted(cloud.name[:6] for cloud in root.glob("sun/clouds/*_pc.npz"))


def capture_of(root: Path, name: str) -> Capture:
    calibration, bgr = calibration_of(root, name), read_image(root / f"sun/image/{name}.jpg")
    upright = np.load(root / f"sun/clouds/{name}_pc.npz")["pc"][:, :3]
    depth_m = project_cloud(upright @ calibration.upright_to_camera.T, calibration.lens, bgr.shape)
    return Capture(bgr, calibration.focal_px, calibration.gravity, depth_m)


def sun_measured(root: Path) -> Iterator[Capture]:
    return (capture_of(root, name) for name in cloud_names(root) if int(name) >= FIRST_TRAINING_ID)


def sun_held_out(root: Path) -> Iterator[Capture]:
    return (capture_of(root, name) for name in cloud_names(root) if int(name) < FIRST_TRAINING_ID)
