"""A phone carried by a walker: its sway, and the flaws of its camera and sensors."""

import math

import cv2
import numpy as np

from render.camera import Camera, Lens
from render.dice import Dice
from render.drawing.exposure import Exposure, meter
from render.images import streak_kernel
from render.walks.courses import SPEED_M_PER_S

FRAME_SIZES = ((160, 212), (160, 212), (144, 256))
DIM_SHARE = 0.25
SENSOR_REACH_M = 8.0
SENSOR_NOISE_SHARE = 0.02
SENSOR_DROPOUT_SHARE = 0.03
GRAVITY_NOISE_DEG = 1.0


class CarriedPhone:
    def __init__(self, dice: Dice) -> None:
        self.lens = Lens(*dice.choice(FRAME_SIZES), dice.uniform(60, 78))
        self.height_m = dice.uniform(0.9, 1.5)
        self.tilt_deg = dice.uniform(0, 30)
        self.is_dim = dice.chance(DIM_SHARE)
        self._shutter_s = 1 / 15 if self.is_dim else dice.log_uniform(1 / 250, 1 / 30)
        self._strides_per_s = dice.uniform(0.8, 1)
        self._sway = dice.uniform(0.6, 1.3)
        self._phases = [dice.uniform(0, math.tau) for _ in range(5)]
        self._lean_deg = dice.within(4)
        self._exposure = Exposure.choose(dice)
        self._metered: float | None = None
        self._noise = np.random.default_rng(dice.getrandbits(32))

    def camera(self, time_s: float) -> Camera:
        stride = math.tau * self._strides_per_s * time_s
        aside, bob, turn, nod, roll = (
            self._sway * math.sin(per_stride * stride + phase)
            for per_stride, phase in zip((1, 2, 1, 2, 1), self._phases, strict=True)
        )
        position = (0.025 * aside, self.height_m + 0.02 * bob, SPEED_M_PER_S * time_s)
        return Camera(
            self.lens, position, 2.5 * turn, self.tilt_deg + 1.5 * nod, self._lean_deg + 2 * roll
        )

    def photograph(self, light: np.ndarray, time_s: float) -> np.ndarray:
        now = meter(light)
        self._metered = now if self._metered is None else 0.8 * self._metered + 0.2 * now
        sharp = self._exposure.develop(light, self._metered * (7 if self.is_dim else 1))
        blurred = cv2.filter2D(sharp, cv2.CV_32F, self._blur_kernel(time_s))
        grain = self._noise.standard_normal(blurred.shape, np.float32) * (5 if self.is_dim else 1.5)
        return np.clip(blurred + grain, 0, 255).astype(np.uint8)

    def sensed_depth_mm(self, depth_m: np.ndarray) -> np.ndarray:
        """A grid of half the size, with 0 where the sensor has no value."""
        true_m = depth_m[::2, ::2]
        noisy_m = true_m * self._noise.normal(1, SENSOR_NOISE_SHARE, true_m.shape)
        is_lost = (true_m > SENSOR_REACH_M) | (
            self._noise.random(true_m.shape) < SENSOR_DROPOUT_SHARE
        )
        return np.where(is_lost, 0, noisy_m * 1000).astype("<u2")

    def sensed_gravity(self, camera: Camera) -> np.ndarray:
        gravity = camera.gravity + self._noise.normal(0, math.radians(GRAVITY_NOISE_DEG), 3)
        return gravity / np.linalg.norm(gravity)

    def _blur_kernel(self, time_s: float) -> np.ndarray:
        """The streak that the middle of the picture makes while the shutter is open."""
        opening, closing = self.camera(time_s), self.camera(time_s + self._shutter_s)
        streak_px = (opening.to_world.T @ closing.to_world)[:2, 2] * self.lens.focal_px
        points = np.linspace(-0.5, 0.5, 9)[:, None] * streak_px
        return streak_kernel(points, reach_px=4).astype(np.float32)
