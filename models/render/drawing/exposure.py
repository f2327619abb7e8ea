"""Turns rendered light into a photograph, as a camera's exposure and tone curve would."""

from dataclasses import dataclass

import cv2
import numpy as np

from render.dice import Dice
from render.images import expand_light

LIGHT_OF_CODE = expand_light(np.arange(256))


def meter(light: np.ndarray) -> float:
    """The picture's typical linear light."""
    return float(expand_light(light[::8, ::8].mean())) + 0.004


@dataclass(frozen=True)
class Exposure:
    middle_grey: float
    warmth: float
    contrast: float

    @staticmethod
    def choose(dice: Dice) -> "Exposure":
        return Exposure(dice.log_uniform(0.15, 0.4), dice.gauss(0, 0.05), dice.uniform(0, 0.6))

    def develop(self, light: np.ndarray, metered: float) -> np.ndarray:
        # Like a real camera, it corrects most of the way to middle grey, not all of it.
        gain = self.middle_grey / 0.25 * (0.25 / metered) ** 0.8
        exposed = LIGHT_OF_CODE[:, None] * gain * [1 + self.warmth, 1, 1 - self.warmth]
        tone = (1 - np.exp(-1.15 * exposed)) ** (1 / 2.1)
        tone += self.contrast * (tone * tone * (3 - 2 * tone) - tone)
        return cv2.LUT(light, (tone * 255 + 0.5).astype(np.uint8)[None])
