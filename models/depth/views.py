"""Cuts a view from a stored frame by turning and zooming a virtual camera.

A zoomed view that is given an ordinary lens is a true picture of something nearer, which is how
sets shot from across a room come to teach the last metre.
"""

import math
from typing import NamedTuple

import cv2
import numpy as np

from depth.frames import Frame, read_image
from render.dice import Dice
from render.samples import FARTHEST_MM, PERSON_BIT
from render.transforms import about_x, about_y, about_z

NEAREST_M = 0.4
FAR_M = 16.0
NARROWEST_TANGENT = math.tan(math.radians(32 / 2))
LONG_SIDE_TANGENTS = (math.tan(math.radians(50 / 2)), math.tan(math.radians(80 / 2)))

Size = tuple[int, int]


class View(NamedTuple):
    """`homography` maps the view's coordinates to its frame's, both running from -1 to 1."""

    frame: Frame
    homography: np.ndarray
    camera: np.ndarray
    nearer_by: float

    @property
    def share_of_frame(self) -> np.ndarray:
        """Across and down."""
        return np.abs(self.homography.diagonal()[:2])


def largest_view(tangents: np.ndarray, dice: Dice) -> np.ndarray:
    """Half-angle tangents of the largest view of a random shape that fits the frame."""
    aspect = dice.uniform(0.54, 0.82) if dice.chance(0.7) else dice.uniform(1.0, 1.8)
    across = min(tangents[0], tangents[1] * aspect)
    return np.array([across, across / aspect])


def close_zoom(codes: np.ndarray, max_zoom: float, dice: Dice) -> float:
    typical_m = np.percentile(codes[::8, ::8] & FARTHEST_MM, 60) / 1000
    return min(max_zoom, max(1.5, typical_m / NEAREST_M)) ** dice.uniform(0.2, 1)


def random_view(frame: Frame, zoom: float, true_scale: bool, dice: Dice) -> View:
    whole = frame.tangents
    tangents = (whole if true_scale or dice.chance(0.55) else largest_view(whole, dice)) / zoom
    yaw, pitch = map(dice.within, np.arctan(whole) - np.arctan(tangents))
    roll = dice.gauss(0, 0.25 if not true_scale and dice.chance(0.16) else 0.03)
    mirror = [dice.side(), 1, 1]
    aim = about_y(math.degrees(yaw)) @ about_x(math.degrees(pitch)) @ about_z(math.degrees(roll))
    turn = aim[:3, :3] * mirror
    homography = turn * [*tangents, 1] / np.array([[*whole, 1]]).T

    is_lens = tangents.max() > NARROWEST_TANGENT
    keeps_lens = true_scale or (is_lens and dice.chance(0.6 if zoom < 1.35 else 0.25))
    nearer_by = 1.0 if keeps_lens else dice.log_uniform(*LONG_SIDE_TANGENTS) / tangents.max()
    # A small change of lens keeps the horizon in place; a close-up keeps its walls upright.
    gravity = frame.gravity @ turn * [1, 1, min(nearer_by, 1.4)]
    # Ground brought nearer by zooming would teach that a phone can be held at knee height.
    gravity *= nearer_by < 1.2 or gravity[2] < 0.3
    if gravity.any():
        gravity += [dice.gauss(0, 0.018) for _ in gravity]
        gravity /= np.linalg.norm(gravity)
    camera = np.array([*tangents * nearer_by, *gravity], np.float32)
    return View(frame, homography, camera, nearer_by)


def cut(image: np.ndarray, view: View, size: Size, sampling: int, border: int) -> np.ndarray:
    def to_pixels(width: int, height: int) -> np.ndarray:
        return np.array([[width, 0, width - 1], [0, height, height - 1], [0, 0, 2]]) / 2

    matrix = to_pixels(*image.shape[1::-1]) @ view.homography @ np.linalg.inv(to_pixels(*size))
    return cv2.warpPerspective(image, matrix, size, None, sampling | cv2.WARP_INVERSE_MAP, border)


def picture_of(view: View, size: Size, aliased: bool = False) -> np.ndarray:
    """RGB bytes. `aliased` shrinks without smoothing, as some phones' resizers do."""
    rgb = read_image(view.frame.picture, cv2.IMREAD_COLOR_RGB)
    spanned_px = view.share_of_frame * rgb.shape[1::-1]
    if aliased or (spanned_px / size).max() < 1.8:
        return cut(rgb, view, size, cv2.INTER_CUBIC, cv2.BORDER_REFLECT)
    doubled = cut(rgb, view, (2 * size[0], 2 * size[1]), cv2.INTER_LINEAR, cv2.BORDER_REFLECT)
    return cv2.resize(doubled, size, interpolation=cv2.INTER_AREA)


def truth_of(view: View, codes: np.ndarray, size: Size) -> np.ndarray:
    """Maps of log depth, whether it is known, and people.

    A cell takes the nearest of four points in it, so that a pole or a table's edge is never lost.
    """
    width, height = size
    points = cut(codes, view, (2 * width, 2 * height), cv2.INTER_NEAREST, cv2.BORDER_CONSTANT)
    points = np.stack([points[row::2, column::2] for row in (0, 1) for column in (0, 1)])
    millimetres = ((points & FARTHEST_MM) - 1).min(0) + 1  # Unknown wraps round to the farthest.
    x, y = ((2 * np.arange(side) + 1) / side - 1 for side in size)
    stretch = view.homography[2, 0] * x + view.homography[2, 1] * y[:, None] + view.homography[2, 2]
    log_depth = np.log((millimetres / (1000 * view.nearer_by * stretch)).clip(0.1, FAR_M))
    maps = [log_depth, millimetres > 0, (points >= PERSON_BIT).any(0)]
    return np.stack(maps).astype(np.float32)


def traits_of(view: View, size: Size) -> np.ndarray:
    cells = cut(view.frame.read_traits(), view, size, cv2.INTER_LINEAR, cv2.BORDER_REPLICATE)
    return cells.transpose(2, 0, 1)
