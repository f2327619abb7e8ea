"""The network that labels photos for the student: a small head on a frozen DINOv2.

DINOv2 knows a mug, a face or a kerb in any photo, so a head fitted on rooms and renders carries
their sizes over to scenes that no depth sensor recorded.
"""

from typing import NamedTuple

from torch import Tensor, nn
from torch.nn import functional

from depth.dino import FEATURE_WIDTH, PATCHES, summary_of

CELLS_PER_PATCH = 3
OUTPUT_SIZE = (CELLS_PER_PATCH * PATCHES, CELLS_PER_PATCH * PATCHES)
HEAD_WIDTH = 96


class Lesson(NamedTuple):
    """Log of the view's half-size in metres and a person logit by cell, and the picture's shape."""

    log_size: Tensor
    person: Tensor
    log_aspect: Tensor

    @property
    def aspect(self) -> float:
        return self.log_aspect.exp().clamp(0.67, 1.5).item()


def residual_block() -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(HEAD_WIDTH, HEAD_WIDTH, 3, padding=1),
        nn.GELU(),
        nn.Conv2d(HEAD_WIDTH, HEAD_WIDTH, 1),
    )


class Head(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.narrow = nn.Linear(FEATURE_WIDTH, HEAD_WIDTH)
        self.context = nn.Sequential(
            nn.Dropout(0.3), nn.Linear(2 * FEATURE_WIDTH, HEAD_WIDTH), nn.GELU(), nn.Dropout(0.1)
        )
        self.blocks = nn.ModuleList(residual_block() for _ in range(3))
        self.maps = nn.Conv2d(HEAD_WIDTH, 2 * CELLS_PER_PATCH**2, 1)
        self.whole = nn.Linear(HEAD_WIDTH, 2)

    def forward(self, features: Tensor) -> Lesson:
        context = self.context(summary_of(features))
        tokens = self.narrow(features)[:, 1:] + context[:, None]
        grid = tokens.unflatten(1, (PATCHES, PATCHES)).permute(0, 3, 1, 2)
        for block in self.blocks:
            grid = grid + block(grid)
        maps = functional.pixel_shuffle(self.maps(grid), CELLS_PER_PATCH)
        # Small outputs keep the optimiser's fixed-size steps from shaking the scale.
        whole = 0.3 * self.whole(context)
        return Lesson(0.3 * maps[:, 0] + whole[:, 0, None, None], maps[:, 1], whole[:, 1])
