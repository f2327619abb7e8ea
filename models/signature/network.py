"""The signature of a view, and three measures of whether the picture is usable."""

import timm
import torch
from torch import Tensor, nn
from torch.nn import functional

from detector.detr import normalise

WEIGHTS = "mobilenetv3_large_100.ra_in1k"
SIDE = 256
LENGTH = 448
LONG_STEP = 4


def step_filters(length: int) -> Tensor:
    """Differences between pixels `length` apart: across, down and on both diagonals."""
    filters = torch.zeros(4, 1, LONG_STEP + 1, LONG_STEP + 1)
    ends = [((0, 0), (0, 1)), ((0, 0), (1, 0)), ((0, 0), (1, 1)), ((0, 1), (1, 0))]
    for direction, (start, end) in enumerate(ends):
        filters[direction, 0, start[0] * length, start[1] * length] = -1
        filters[direction, 0, end[0] * length, end[1] * length] = 1
    return filters


class Measures(nn.Module):
    """Brightness, detail and sharpness, each from 0 to about 1.

    A sharp edge rises nearly as much in one pixel as in four; a blurred one, a quarter as
    much. Movement blurs one way only, so the worst direction counts.
    """

    def __init__(self) -> None:
        super().__init__()
        self.luminance = torch.tensor([0.299, 0.587, 0.114]).reshape(1, 3, 1, 1) / 255
        self.filters = torch.cat([step_filters(1), step_filters(LONG_STEP)])

    def forward(self, rgb: Tensor) -> Tensor:
        grey = functional.conv2d(rgb.permute(0, 3, 1, 2), self.luminance)
        steps = functional.conv2d(grey, self.filters)
        squares = steps * steps
        # Fourth powers let a few real edges outweigh wide plain areas and their noise.
        strength = (squares * squares).mean((2, 3)).sqrt().sqrt()
        short, long = strength[:, :4], strength[:, 4:]
        sharpness = ((short + 1e-3) / (long + 1e-3)).amin(1, keepdim=True)
        return torch.cat([grey.mean((2, 3)), long.amax(1, keepdim=True), sharpness], 1)


class Signature(nn.Module):
    """Takes [1, 256, 256, 4] RGBA bytes. Gives a unit vector [1, 448] and measures [1, 3]."""

    def __init__(self) -> None:
        super().__init__()
        net = timm.create_model(WEIGHTS, pretrained=True)
        parts = ["conv_stem", "bn1", *(f"blocks.{stage}" for stage in range(5))]
        self.trunk = nn.Sequential(*(net.get_submodule(part) for part in parts))
        self.measures = Measures()
        # Without its removal, every view's signature points much the same way.
        self.average = torch.zeros(1, LENGTH)

    def embed(self, rgb: Tensor) -> Tensor:
        features = self.trunk(functional.avg_pool2d(normalise(rgb), 2))
        return functional.avg_pool2d(features, 4).permute(0, 2, 3, 1).flatten(1)

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor]:
        rgb = pixels.float()[..., :3]
        centred = self.embed(rgb) - self.average
        length = (centred * centred).sum(1, keepdim=True).sqrt()
        return centred / length, self.measures(rgb)
