"""A pinhole camera. Its axes are x right, y down and z forward."""

import math
from dataclasses import dataclass
from functools import cached_property

import numpy as np

from render.transforms import Vector, about_x, about_y, about_z, shift


@dataclass(frozen=True)
class Lens:
    width: int  # Both sides are even.
    height: int
    long_side_fov_deg: float

    @property
    def focal_px(self) -> float:
        return max(self.width, self.height) / 2 / math.tan(math.radians(self.long_side_fov_deg / 2))

    @property
    def half_tangents(self) -> tuple[float, float]:
        return self.width / 2 / self.focal_px, self.height / 2 / self.focal_px


@dataclass(frozen=True)
class Camera:
    lens: Lens
    position: Vector
    heading_deg: float
    tilt_deg: float  # Downwards.
    roll_deg: float

    @cached_property
    def to_world(self) -> np.ndarray:
        turn = about_y(self.heading_deg) @ about_x(self.tilt_deg) @ about_z(180 + self.roll_deg)
        return shift(*self.position) @ turn

    @property
    def gravity(self) -> np.ndarray:
        return -self.to_world[1, :3]
