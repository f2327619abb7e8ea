"""Turns a point cloud into a depth map."""

import numpy as np

CLOUD_SIDE = 160


def project_cloud(points: np.ndarray, lens: np.ndarray, shape: tuple[int, ...]) -> np.ndarray:
    """Draws points in camera axes into a small depth map, 0 where none falls."""
    pixels = points @ lens.T / points[:, 2:]
    columns = (pixels[:, 0] / shape[1] * CLOUD_SIDE).astype(int).clip(0, CLOUD_SIDE - 1)
    rows = (pixels[:, 1] / shape[0] * CLOUD_SIDE).astype(int).clip(0, CLOUD_SIDE - 1)
    depth_m = np.zeros((CLOUD_SIDE, CLOUD_SIDE), np.float32)
    depth_m[rows, columns] = points[:, 2]
    return depth_m
