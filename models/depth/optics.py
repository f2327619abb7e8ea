"""Makes a clean view look like a phone's: blurred, tinted, dim and noisy, and at times unusable."""

import math

import cv2
import numpy as np

from render.dice import Dice
from render.images import streak_kernel

FAULT_SHARES = {"none": 0.958, "covered": 0.004, "black": 0.004, "blown": 0.004, "smeared": 0.03}
BLURRED_SHARE = 0.11
BLACK_LEVEL = 0.035 * 255
BLOWN_SHARE = 0.85
SMEAR_CONTRAST = 0.03
GRAIN = np.random.default_rng(0).standard_normal(1 << 20, np.float32)


def streaked(rgb: np.ndarray, length_px: float, dice: Dice) -> np.ndarray:
    """A hand mostly turns sideways."""
    angle = dice.gauss(0, 0.05) if dice.chance(0.5) else dice.uniform(0, math.pi)
    reach = math.ceil(length_px / 2)
    points = np.outer(np.linspace(-0.5, 0.5, 4 * reach), [math.cos(angle), math.sin(angle)])
    return cv2.filter2D(rgb, -1, streak_kernel(length_px * points, reach))


def defocused(rgb: np.ndarray, sigma_px: float, dice: Dice) -> np.ndarray:
    return cv2.GaussianBlur(rgb, (0, 0), sigma_px, None, sigma_px * dice.log_uniform(0.7, 1.6))


def enlarged(rgb: np.ndarray, times: float) -> np.ndarray:
    small = cv2.resize(rgb, None, None, 1 / times, 1 / times, cv2.INTER_AREA)
    return cv2.resize(small, rgb.shape[1::-1], interpolation=cv2.INTER_CUBIC)


def smear(rgb: np.ndarray, dice: Dice) -> np.ndarray:
    side = rgb.shape[1]
    if dice.chance(0.45):
        return defocused(rgb, side * dice.log_uniform(0.04, 0.12), dice)
    length_px = side * dice.uniform(0.25, 0.7)
    return streaked(defocused(rgb, dice.uniform(0.5, 2), dice), length_px, dice)


def blur(rgb: np.ndarray, dice: Dice) -> np.ndarray:
    """Softens views at any distance, so that softness cannot pass for nearness."""
    side = rgb.shape[1]
    if dice.chance(BLURRED_SHARE):
        rgb = enlarged(rgb, dice.uniform(1.3, 3))
    if dice.chance(BLURRED_SHARE):
        rgb = defocused(rgb, side * dice.log_uniform(0.003, 0.022), dice)
    if dice.chance(BLURRED_SHARE):
        rgb = streaked(rgb, side * dice.log_uniform(0.01, 0.1), dice)
    sharpening = max(0, dice.within(0.8))
    return cv2.addWeighted(rgb, 1 + sharpening, cv2.GaussianBlur(rgb, (3, 3), 0), -sharpening, 0)


def recolour(rgb: np.ndarray, dice: Dice) -> np.ndarray:
    """From bytes to floats of about 0 to 1."""
    same = np.eye(3)
    hue = same + (np.roll(same, dice.side(), 0) - same) * dice.random() * dice.chance(0.15)
    rgb = cv2.transform(rgb, 1 / 3 + (hue - 1 / 3) * dice.log_uniform(0.55, 1.6))
    tones = np.linspace(0, 1, 256)[None, :, None] ** dice.log_uniform(0.72, 1.4)
    balance = np.exp([dice.gauss(0, 0.05) for _ in range(3)])
    return cv2.LUT(rgb, (tones * balance).astype(np.float32))


def shading(shape: tuple[int, ...], strength: float, dice: Dice) -> np.ndarray:
    """Uneven light: a slope, a soft wave and the lens's darker corners."""
    x = np.linspace(-1, 1, 16, dtype=np.float32)
    y = x[:, None]
    wave = np.sin(dice.gauss(0, 2) * x + dice.gauss(0, 2) * y + dice.uniform(0, math.tau))
    slope = dice.gauss(0, 0.07) * x + dice.gauss(0, 0.07) * y
    corners = max(0, dice.uniform(-0.1, 0.15)) * (x**2 + y**2)
    light = np.exp(strength * (slope + dice.gauss(0, 0.05) * wave - corners))
    return cv2.cvtColor(cv2.resize(light, shape[1::-1]), cv2.COLOR_GRAY2RGB)


def cover(shape: tuple[int, ...], dice: Dice) -> np.ndarray:
    """A finger over the lens glows red. A coat or a pocket is nearly black."""
    red = dice.log_uniform(0.08, 1.0)
    green = red * dice.uniform(0, 0.33)
    finger = [red, green, green * dice.uniform(0.2, 1.1)]
    colour = np.array(finger if dice.chance(0.7) else dice.uniform(0, 0.06), np.float32)
    return colour * shading(shape, dice.uniform(0, 5), dice)


def expose(light: np.ndarray, fault: str, dice: Dice) -> np.ndarray:
    if fault == "covered":
        return cover(light.shape, dice)
    if fault == "black":
        return light * dice.uniform(0, 0.06)
    if fault == "blown":
        return light * dice.uniform(2, 12) + dice.random()
    gain = dice.log_uniform(0.78, 1.28)
    if dice.chance(0.4):
        gain *= 0.47 / min(0.94, max(0.235, float(light.mean())))
    if dice.chance(0.15):
        gain *= dice.uniform(0.3, 0.65)
    haze = max(0, dice.uniform(-0.3, 0.12))
    return light * (gain * (1 - haze)) + gain * haze


def grain(shape: tuple[int, ...], dice: Dice) -> np.ndarray:
    def noise(shape: tuple[int, ...]) -> np.ndarray:
        return GRAIN[dice.randrange(len(GRAIN) // 2) :][: math.prod(shape)].reshape(shape)

    return cv2.cvtColor(noise(shape[:2]), cv2.COLOR_GRAY2RGB) + dice.random() * noise(shape)


def photograph(rgb: np.ndarray, may_smear: bool, dice: Dice) -> tuple[np.ndarray, bool]:
    """Gives the view as a sensor would record it, and whether it can still be read."""
    fault = dice.weighted(FAULT_SHARES)
    smeared = may_smear and fault == "smeared"
    light = recolour((smear if smeared else blur)(rgb, dice), dice)
    # A smeared plain wall is still a plain wall.
    shows_smear = smeared and light[::4, ::4].std((0, 1)).max() > SMEAR_CONTRAST
    if dice.chance(0.7):
        light *= shading(light.shape, 1, dice)
    light = expose(light, fault, dice)
    if dice.chance(0.7):
        light += grain(light.shape, dice) * dice.log_uniform(0.001, 0.025)
    rgb = cv2.convertScaleAbs(np.maximum(light, 0), alpha=255)

    grey = cv2.cvtColor(rgb, cv2.COLOR_RGB2GRAY)[::4, ::4]
    blind = (
        fault == "covered"
        or grey.mean() < BLACK_LEVEL
        or (grey >= 250).mean() > BLOWN_SHARE
        or shows_smear
    )
    return rgb, not blind
