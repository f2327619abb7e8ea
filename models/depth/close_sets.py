"""Reads the two public sets that were shot from within arm's reach."""

import math
from collections.abc import Iterator
from pathlib import Path

import numpy as np
from pypcd4 import PointCloud
from scipy.io import loadmat

from depth.clouds import project_cloud
from depth.frames import Capture, read_image

LISBON_DEPTH_LENS = np.array([[567.896, 0, 312.124], [0, 568.856, 242.569], [0, 0, 1]])
LISBON_COLOUR_LENS = np.array([[534.286, 0, 309.567], [0, 534.745, 243.072], [0, 0, 1]])
LISBON_BASELINE_M = (0.0263, 0, 0)
FRAMES_PER_SCENE = 12  # Most of its cameras stand still.
KINECT_SHAPE = (480, 640)
KINECT_FOCAL_PX = 525.0


def lisbon_capture(photo: Path, depth_file: Path) -> Capture:
    depth = np.nan_to_num(loadmat(depth_file)["depth_array"])
    rows, columns = depth.nonzero()
    along = depth[rows, columns]
    # Each year's course saved metres, millimetres or microns.
    along_m = along / 1000 ** round(math.log(np.median(along), 1000))
    rays = np.stack([columns, rows, np.ones_like(rows)], 1) @ np.linalg.inv(LISBON_DEPTH_LENS).T
    points = rays * along_m[:, None] - LISBON_BASELINE_M
    depth_m = project_cloud(points, LISBON_COLOUR_LENS, depth.shape)
    return Capture(read_image(photo), LISBON_COLOUR_LENS[0, 0], depth_m=depth_m)


def desks(root: Path) -> Iterator[Capture]:
    for scene in sorted({file.parent for file in root.glob("lisbon/**/depth*.mat")}):
        pairs = list(zip(sorted(scene.glob("rgb*")), sorted(scene.glob("depth*.mat")), strict=True))
        for pair in pairs[:: math.ceil(len(pairs) / FRAMES_PER_SCENE)]:
            yield lisbon_capture(*pair)


def table_tops(root: Path) -> Iterator[Capture]:
    for file in sorted(root.glob("mosd/**/*.pcd")):
        points = PointCloud.from_path(file).pc_data
        if len(points) == math.prod(KINECT_SHAPE):  # A few clouds hold no picture.
            bgr = points["rgba"].copy().view(np.uint8).reshape(*KINECT_SHAPE, 4)[..., :3]
            depth_m = np.nan_to_num(points["z"]).reshape(KINECT_SHAPE)
            yield Capture(bgr, KINECT_FOCAL_PX, depth_m=depth_m)
