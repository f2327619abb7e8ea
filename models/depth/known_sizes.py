"""Corrects the teacher's scale by things of known size.

The teacher learns from rooms, so it takes a plate of food for a table two or three times as wide.
The box round a cup or a keyboard says how wide the view really is.
"""

import math
from collections import defaultdict
from collections.abc import Sequence
from statistics import fmean, median
from typing import NamedTuple

import torch
from torch import Tensor

from depth.photos import Box
from depth.teacher import Lesson


class Known(NamedTuple):
    """The usual diagonal of a thing's box, and how far to trust it."""

    name: str
    diagonal_m: float
    weight: float


KNOWN_BY_COCO_CLASS = {
    15: Known("cat", 0.5, 1),
    39: Known("bottle", 0.21, 0.8),
    40: Known("wine glass", 0.2, 1.4),
    41: Known("cup", 0.145, 1.4),
    42: Known("fork", 0.15, 0.7),
    43: Known("knife", 0.17, 0.5),
    44: Known("spoon", 0.14, 0.5),
    45: Known("bowl", 0.19, 0.5),
    46: Known("banana", 0.2, 0.5),
    47: Known("apple", 0.115, 0.7),
    48: Known("sandwich", 0.16, 1),
    49: Known("orange", 0.105, 0.8),
    50: Known("broccoli", 0.08, 0.5),
    51: Known("carrot", 0.07, 0.3),
    52: Known("hot dog", 0.16, 1),
    53: Known("pizza", 0.29, 0.6),
    54: Known("donut", 0.11, 1.2),
    61: Known("toilet", 0.75, 1),
    63: Known("laptop", 0.45, 1.6),
    64: Known("mouse", 0.11, 2),
    65: Known("remote", 0.15, 0.7),
    66: Known("keyboard", 0.38, 1.4),
    67: Known("cell phone", 0.115, 1),
    68: Known("microwave", 0.58, 1),
    76: Known("scissors", 0.18, 0.7),
    79: Known("toothbrush", 0.14, 0.6),
}
SMALLEST_DIAGONAL = 0.04
WEIGHT_WITHOUT_THINGS = 0.7
FIT_WEIGHT = 4.0
RIDGE = 2000.0


class Hint(NamedTuple):
    """What a photo's things would add to the teacher's log size."""

    shift: float
    weight: float


def hint_of(boxes: Sequence[Box], lesson: Lesson) -> Hint:
    """Things of one kind count once, since a photo's cups tend to be alike."""
    stretch, cells = math.sqrt(lesson.aspect), len(lesson.log_size)
    shifts = defaultdict(list)
    for box in boxes:
        known = KNOWN_BY_COCO_CLASS.get(box.kind)
        diagonal = math.hypot(box.width * stretch, box.height / stretch)
        if known and box.is_whole and diagonal > SMALLEST_DIAGONAL:
            taught = float(lesson.log_size[int(box.y * cells), int(box.x * cells)])
            shifts[known].append(math.log(known.diagonal_m / diagonal / 2) - taught)
    weights = [known.weight for known in shifts]
    return Hint(fmean(map(median, shifts.values()), weights) if shifts else 0.0, sum(weights))


def fit_shift(summaries: Tensor, shifts: Tensor, weights: Tensor) -> Tensor:
    """Weights that tell a photo's hint from its look. With no things, the teacher stands."""
    weighted = summaries.T * weights.where(weights > 0, WEIGHT_WITHOUT_THINGS)
    spread = weighted @ summaries + RIDGE * torch.eye(len(weighted))
    return torch.linalg.solve(spread, weighted @ shifts)


def corrections(summaries: Tensor, hints: Sequence[Hint]) -> list[float]:
    """One box is a rough guide, so each photo leans on the fit over all that look like it."""
    shifts, weights = torch.tensor(hints).T
    fitted = summaries @ fit_shift(summaries, shifts, weights)
    return fitted.lerp(shifts, weights / (weights + FIT_WEIGHT)).tolist()
