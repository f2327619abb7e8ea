"""Lays shadows and patches of sun over a view, so that a dark shape cannot pass for a solid one."""

import math

import cv2
import numpy as np

from render.dice import Dice


def outline(dice: Dice) -> np.ndarray:
    """A slab, a blob or a stripe in the picture's lower part, as shares of its sides."""
    angles = np.linspace(0, math.tau, dice.choice((4, 4, 12)), endpoint=False) + math.pi / 4
    corners = np.array([[math.cos(a), math.sin(a)] for a in angles])
    corners *= [[dice.uniform(0.8, 1.2)] for _ in angles]
    sides = (dice.log_uniform(0.008, 0.4), dice.log_uniform(0.1, 0.45))
    turn = cv2.getRotationMatrix2D((0, 0), dice.gauss(0, dice.choice((12, 90))), 1)[:, :2]
    return corners * sides @ turn + (dice.gauss(0.5, 0.2), dice.uniform(0.5, 1))


def shadowed(rgb: np.ndarray, dice: Dice) -> np.ndarray:
    light = np.ones(rgb.shape, np.float32)
    gain = dice.uniform(0.35, 0.8) if dice.chance(0.75) else dice.uniform(1.2, 1.9)
    tint = [gain * dice.log_uniform(0.92, 1.08) for _ in range(3)]
    for _ in range(dice.randint(1, 3)):
        cv2.fillPoly(light, [(outline(dice) * rgb.shape[1::-1]).astype(np.int32)], tint)
    soft = cv2.GaussianBlur(light, (0, 0), dice.log_uniform(0.5, 2))
    return cv2.multiply(rgb, soft, dtype=cv2.CV_8U)
