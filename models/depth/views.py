"""Cuts training views from stored frames by turning and zooming a virtual camera.

A zoomed view that is given an ordinary lens is a true picture of something nearer, which is how
sets shot from across a room come to teach the last metre.
"""

import math
from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from depth.atlas import Atlas, from_codes
from depth.chance import Dice
from depth.frames import LABEL_SIDE

NEAREST_M = 0.4
FAR_M = 16.0
NARROWEST_TANGENT = math.tan(math.radians(32 / 2))
LONG_SIDE_TANGENTS = (math.tan(math.radians(54 / 2)), math.tan(math.radians(80 / 2)))


class Views(NamedTuple):
    """`homography` maps a view's coordinates to its frame's, both running from -1 to 1."""

    rows: Tensor
    homography: Tensor
    camera: Tensor
    nearer_by: Tensor
    is_close: Tensor


class Truth(NamedTuple):
    log_depth: Tensor
    known: Tensor
    person: Tensor


def rotation(angle: Tensor, first_axis: int, second_axis: int) -> Tensor:
    matrix = torch.eye(3).repeat(len(angle), 1, 1)
    matrix[:, first_axis, first_axis] = matrix[:, second_axis, second_axis] = angle.cos()
    matrix[:, first_axis, second_axis] = angle.sin()
    matrix[:, second_axis, first_axis] = -angle.sin()
    return matrix


def with_one(pairs: Tensor) -> Tensor:
    return functional.pad(pairs, (0, 1), value=1.0)


def largest_view(tangents: Tensor, dice: Dice) -> Tensor:
    """Half-angle tangents of the largest view of a random shape that fits each frame."""
    other = torch.where(dice.chance(0.7), dice.uniform(0.54, 0.82), dice.uniform(1.0, 1.8))
    aspect = torch.where(dice.chance(0.5), tangents[:, 0] / tangents[:, 1], other)
    across = torch.minimum(tangents[:, 0], tangents[:, 1] * aspect)
    return torch.stack([across, across / aspect], dim=1)


def random_views(atlas: Atlas, count: int, close_share: float) -> Views:
    dice = Dice(count)
    rows = torch.multinomial(atlas.weights, count, replacement=True)
    centre_m, _ = from_codes(atlas.codes[:, LABEL_SIDE // 2, LABEL_SIDE // 2][rows])
    max_zoom = torch.minimum(atlas.max_zoom[rows], (centre_m / NEAREST_M).clamp(min=1.5))
    is_close = dice.chance(close_share)
    zoom = torch.where(is_close, max_zoom ** dice.uniform(0.2, 1), 1 + dice.uniform(0, 0.6) ** 2)
    whole = atlas.tangents[rows]
    tangents = largest_view(whole, dice) / zoom[:, None]

    yaw, pitch = (Dice(count, 2).uniform(-1, 1) * (whole.atan() - tangents.atan())).unbind(1)
    roll = torch.where(dice.chance(0.12), dice.normal(0.25), dice.normal(0.04))
    turn = rotation(yaw, 0, 2) @ rotation(pitch, 1, 2) @ rotation(roll, 0, 1)
    turn[:, :, 0] *= torch.where(dice.chance(0.5), -1.0, 1.0)[:, None]
    homography = turn * with_one(tangents)[:, None, :] / with_one(whole)[:, :, None]

    to_ordinary_lens = dice.log_uniform(*LONG_SIDE_TANGENTS) / tangents.amax(1)
    narrow_lens = dice.chance(0.25) & (tangents.amax(1) > NARROWEST_TANGENT)
    keeps_lens = torch.where(is_close, narrow_lens, dice.chance(0.6)) | atlas.carried[rows]
    nearer_by = torch.where(keeps_lens, 1.0, to_ordinary_lens)
    gravity = (atlas.gravity[rows][:, None, :] @ turn)[:, 0]
    # A small change of lens keeps the horizon in place; a close-up keeps its walls upright.
    gravity[:, 2] *= nearer_by.clamp(max=1.4)
    gravity += Dice(count, 3).normal(0.025) * gravity.norm(dim=1, keepdim=True)
    # Ground brought nearer by zooming would teach that a phone can be held at knee height.
    gravity *= ~((nearer_by > 1.2) & (gravity[:, 2] > 0.3))[:, None]
    camera = torch.cat([tangents * nearer_by[:, None], functional.normalize(gravity)], dim=1)
    return Views(rows, homography, camera, nearer_by, is_close)


def whole_views(atlas: Atlas, rows: Tensor) -> Views:
    ones = torch.ones(len(rows))
    camera = torch.cat([atlas.tangents[rows], atlas.gravity[rows]], dim=1)
    return Views(rows, rotation(0 * ones, 0, 1), camera, ones, ones < 0)


def project(
    views: Views, height: int, width: int, shift_x: Tensor | float, shift_y: Tensor | float
) -> tuple[Tensor, Tensor, Tensor]:
    """Where each pixel falls in its frame, from 0 to 1, and the frame's depth over the view's."""
    x = (torch.arange(width)[None, None, :] + 0.5 + shift_x) * (2 / width) - 1
    y = (torch.arange(height)[None, :, None] + 0.5 + shift_y) * (2 / height) - 1
    matrix = views.homography[..., None, None]
    u, v, w = (matrix[:, i, 0] * x + matrix[:, i, 1] * y + matrix[:, i, 2] for i in range(3))
    return (u / w + 1) / 2, (v / w + 1) / 2, w


def bilinear(atlas: Atlas, rows: Tensor, u: Tensor, v: Tensor) -> Tensor:
    width, height = atlas.sizes[rows][..., None, None].unbind(1)

    def split(position: Tensor, size: Tensor) -> tuple[Tensor, Tensor]:
        mirrored = 1 - (1 - position.abs()).abs()
        pixel = torch.minimum((mirrored * size - 0.5).clamp(min=0), size - 1.001)
        return pixel.long(), (pixel - pixel.floor())[..., None]

    (column, across), (row, down) = split(u, width), split(v, height)
    corner = atlas.starts[rows][:, None, None] + row * width + column
    top, bottom = (
        torch.lerp(atlas.pixels[left].float(), atlas.pixels[left + 1].float(), across)
        for left in (corner, corner + width)
    )
    return torch.lerp(top, bottom, down)


def pictures(atlas: Atlas, views: Views, height: int, width: int, aliased_share: float) -> Tensor:
    """Averages four taps a pixel. Bunching them together mimics a phone's aliasing resizer."""
    reach = torch.where(Dice(len(views.rows), 1, 1).chance(aliased_share), 0.0, 0.25)
    a, b, c, d = (
        bilinear(atlas, views.rows, *project(views, height, width, x * reach, y * reach)[:2])
        for x in (-1, 1)
        for y in (-1, 1)
    )
    return ((a + b + c + d) / (4 * 255)).permute(0, 3, 1, 2)


def truth_of(atlas: Atlas, views: Views, height: int, width: int) -> Truth:
    u, v, stretch = project(views, height, width, 0.0, 0.0)
    column, row = ((p * LABEL_SIDE).long().clamp(0, LABEL_SIDE - 1) for p in (u, v))
    depth_m, person = from_codes(atlas.codes[views.rows[:, None, None], row, column])
    known = (depth_m > 0) & (u >= 0) & (u <= 1) & (v >= 0) & (v <= 1)
    depth_m = depth_m / (stretch * views.nearer_by[:, None, None])
    return Truth(depth_m.clamp(0.1, FAR_M).log(), known.float(), person.float())
