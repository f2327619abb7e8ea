"""The network that labels photos for the student: a small head on a frozen DINOv2.

DINOv2 knows a mug, a face or a kerb in any photo, so a head fitted on rooms and renders carries
their sizes over to scenes that no depth sensor recorded.
"""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional
from transformers import Dinov2Model

from depth.student import normalised

BACKBONE = "facebook/dinov2-small"
LAYERS = (8, 10, 12)
FEATURE_WIDTH = 384 * len(LAYERS)
PATCHES = 12
CELLS_PER_PATCH = 3
INPUT_SIZE = (14 * PATCHES, 14 * PATCHES)
OUTPUT_SIZE = (CELLS_PER_PATCH * PATCHES, CELLS_PER_PATCH * PATCHES)
HEAD_WIDTH = 96


class Lesson(NamedTuple):
    """Log of the view's half-size in metres and a person logit by cell, and the picture's shape."""

    log_size: Tensor
    person: Tensor
    log_aspect: Tensor


class Backbone:
    def __init__(self) -> None:
        self.model = Dinov2Model.from_pretrained(BACKBONE)
        self.features(torch.zeros(1, *INPUT_SIZE, 3))  # Sets itself up before threads share it.

    @torch.no_grad()
    def features(self, pixels: Tensor) -> Tensor:
        states = self.model(normalised(pixels), output_hidden_states=True).hidden_states
        layers = [functional.layer_norm(states[n], states[n].shape[-1:]) for n in LAYERS]
        return torch.cat(layers, dim=2)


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
        context = self.context(torch.cat([features[:, 0], features.mean(1)], dim=1))
        tokens = self.narrow(features)[:, 1:] + context[:, None]
        grid = tokens.unflatten(1, (PATCHES, PATCHES)).permute(0, 3, 1, 2)
        for block in self.blocks:
            grid = grid + block(grid)
        maps = functional.pixel_shuffle(self.maps(grid), CELLS_PER_PATCH)
        # Small outputs keep the optimiser's fixed-size steps from shaking the scale.
        whole = 0.3 * self.whole(context)
        return Lesson(0.3 * maps[:, 0] + whole[:, 0, None, None], maps[:, 1], whole[:, 1])
