"""The network that ships: MobileNetV3, attention over its coarsest map, and a light decoder."""

import math
from typing import NamedTuple

import timm
import torch
from torch import Tensor, nn
from torch.nn import functional

INPUT_WIDTH, INPUT_HEIGHT = 128, 160
OUTPUT_STRIDE = 4
BACKBONE = "mobilenetv3_large_100.ra_in1k"
TOKEN_WIDTH = 160
POSITION_GRID = (6, 5)
HEADS = 4
SKIP_WIDTHS = (112, 40, 24)
DECODER_WIDTHS = (96, 48, 24)


class Prediction(NamedTuple):
    """Maps of log metres and of logits, and one logit a frame for whether it can be read."""

    log_depth: Tensor
    accurate: Tensor
    person: Tensor
    sighted: Tensor


def log_spread(camera: Tensor) -> Tensor:
    """Log of the view's half-size at one metre.

    A picture shows how large a patch of the world fills the frame, not how far away it is. Both
    networks predict that size, and dividing by this turns it into depth for any lens.
    """
    return 0.5 * torch.log(camera[:, 0:1] * camera[:, 1:2]).unsqueeze(-1)


def normalised(rgb: Tensor) -> Tensor:
    """Close to the ImageNet statistics that both backbones were trained with."""
    return rgb * 4.4 - 2.0


def convolution(inputs: int, outputs: int, kernel: int = 1, groups: int = 1) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(inputs, outputs, kernel, padding=kernel // 2, groups=groups, bias=False),
        nn.BatchNorm2d(outputs),
    )


class Attention(nn.Module):
    """Lets a thing of known size anywhere in the frame set the scale of the rest."""

    def __init__(self) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(TOKEN_WIDTH)
        self.projections = nn.ModuleList(nn.Linear(TOKEN_WIDTH, TOKEN_WIDTH) for _ in range(3))
        self.merge = nn.Linear(TOKEN_WIDTH, TOKEN_WIDTH)
        self.mix = nn.Sequential(
            nn.LayerNorm(TOKEN_WIDTH),
            nn.Linear(TOKEN_WIDTH, 3 * TOKEN_WIDTH),
            nn.ReLU(),
            nn.Linear(3 * TOKEN_WIDTH, TOKEN_WIDTH),
        )

    def forward(self, tokens: Tensor) -> Tensor:
        normed = self.norm(tokens)
        query, key, value = (
            project(normed).unflatten(2, (HEADS, -1)).transpose(1, 2)
            for project in self.projections
        )
        weights = (query @ key.transpose(2, 3) * (TOKEN_WIDTH / HEADS) ** -0.5).softmax(-1)
        tokens = tokens + self.merge((weights @ value).transpose(1, 2).flatten(2))
        return tokens + self.mix(tokens)


class Refine(nn.Module):
    """Doubles a map's size and sharpens it with the backbone's map of that size."""

    def __init__(self, inputs: int, skip: int, outputs: int, kernel: int) -> None:
        super().__init__()
        self.narrow = convolution(inputs, outputs)
        self.skip = convolution(skip, outputs)
        self.blend = nn.Sequential(
            convolution(outputs, outputs, kernel, groups=outputs),
            nn.ReLU(),
            convolution(outputs, outputs),
        )

    def forward(self, coarse: Tensor, skip: Tensor) -> Tensor:
        enlarged = functional.interpolate(self.narrow(coarse), scale_factor=2, mode="bilinear")
        joined = functional.relu(enlarged + self.skip(skip))
        return functional.relu(joined + self.blend(joined))


class Student(nn.Module):
    def __init__(self, pretrained: bool = False) -> None:
        super().__init__()
        backbone = timm.create_model(BACKBONE, pretrained=pretrained)
        stages = list(backbone.get_submodule("blocks").children())
        stem = [backbone.get_submodule(name) for name in ("conv_stem", "bn1")]
        groups = (stem + stages[:2], stages[2:3], stages[3:5], stages[5:6])
        self.encoder = nn.ModuleList(nn.Sequential(*group) for group in groups)
        self.token_norm = nn.BatchNorm2d(TOKEN_WIDTH)
        self.position = nn.Parameter(0.2 * torch.randn(1, math.prod(POSITION_GRID), TOKEN_WIDTH))
        self.camera = nn.Sequential(nn.Linear(5, 64), nn.ReLU(), nn.Linear(64, TOKEN_WIDTH))
        self.attention = nn.Sequential(Attention(), Attention(), Attention())
        inputs = (TOKEN_WIDTH, *DECODER_WIDTHS[:-1])
        self.decoder = nn.ModuleList(map(Refine, inputs, SKIP_WIDTHS, DECODER_WIDTHS, (5, 5, 3)))
        self.maps = nn.Conv2d(DECODER_WIDTHS[-1], 3, 1)
        self.whole = nn.Sequential(
            nn.LayerNorm(TOKEN_WIDTH), nn.Linear(TOKEN_WIDTH, 64), nn.ReLU(), nn.Linear(64, 2)
        )

    def forward(self, rgb: Tensor, camera: Tensor) -> Prediction:
        """Takes [N, 3, H, W] colours in 0-1, and two half-angle tangents then gravity."""
        quarter = self.encoder[0](normalised(rgb))
        return self.finish([quarter, self.encoder[1](quarter)], camera)

    def positions(self, grid: torch.Size) -> Tensor:
        """Fitted to the map, because the first round trains on smaller pictures."""
        laid_out = self.position.mT.unflatten(2, POSITION_GRID)
        return functional.interpolate(laid_out, grid, mode="bilinear").flatten(2).mT

    def finish(self, skips: list[Tensor], camera: Tensor) -> Prediction:
        """Everything after the maps at a quarter and an eighth of the input's size."""
        skips = [*skips, self.encoder[2](skips[-1])]
        features = self.encoder[3](skips[-1])
        tokens = self.token_norm(features).flatten(2).transpose(1, 2)
        tokens = tokens + self.positions(features.shape[2:]) + self.camera(camera).unsqueeze(1)
        tokens = self.attention(tokens)
        features = tokens.unflatten(1, features.shape[2:]).permute(0, 3, 1, 2)
        for refine in self.decoder:
            features = refine(features, skips.pop())
        maps, whole = self.maps(features), self.whole(tokens.mean(1))
        log_scale = whole[:, 0:1].unsqueeze(-1) - log_spread(camera)
        return Prediction(maps[:, 0] + log_scale, maps[:, 1], maps[:, 2], whole[:, 1])
