"""The network that ships: MobileNetV3, attention over its two coarsest maps, and a decoder."""

from typing import NamedTuple

import timm
import torch
from torch import Tensor, nn
from torch.nn import functional

from depth.frames import TRAITS

INPUT_WIDTH, INPUT_HEIGHT = 128, 160
INPUT_SIZE = (INPUT_WIDTH, INPUT_HEIGHT)
OUTPUT_SIZE = (INPUT_WIDTH // 4, INPUT_HEIGHT // 4)
TRAITS_SIZE = (INPUT_WIDTH // 16, INPUT_HEIGHT // 16)
BACKBONE = "mobilenetv3_large_100.ra_in1k"
HEADS = 4
LEAST_DESCENT = 0.06


class Prediction(NamedTuple):
    """Maps of log metres and of logits, and one logit a frame for whether it can be read.

    `traits` is for training only: matching the teacher's teaches it what things are.
    """

    log_depth: Tensor
    accurate: Tensor
    person: Tensor
    sighted: Tensor
    traits: Tensor


def log_spread(camera: Tensor) -> Tensor:
    """Log of the view's half-size at one metre.

    A picture shows how large a patch of the world fills the frame, not how far away it is. Both
    networks predict that size, and dividing by this turns it into depth for any lens.
    """
    return 0.5 * torch.log(camera[:, 0:1] * camera[:, 1:2]).unsqueeze(-1)


def normalised(pixels: Tensor) -> Tensor:
    """From [N, H, W, 3] in 0-255 to about the ImageNet statistics that both backbones know."""
    return (pixels * (4.4 / 255) - 2.0).permute(0, 3, 1, 2)


def to_tokens(features: Tensor) -> Tensor:
    return features.permute(0, 2, 3, 1).flatten(1, 2)


def to_map(tokens: Tensor, like: Tensor) -> Tensor:
    return tokens.unflatten(1, like.shape[2:]).permute(0, 3, 1, 2)


def convolution(
    inputs: int, outputs: int, kernel: tuple[int, int] = (1, 1), groups: int = 1
) -> nn.Sequential:
    padding = (kernel[0] // 2, kernel[1] // 2)
    return nn.Sequential(
        nn.Conv2d(inputs, outputs, kernel, padding=padding, groups=groups, bias=False),
        nn.BatchNorm2d(outputs),
    )


def rays(camera: Tensor, height: int, width: int) -> tuple[Tensor, Tensor]:
    """Each cell's place from -1 to 1, and how far its ray drops in a metre of depth."""
    cells = [
        ((2 * column + 1) / width - 1, (2 * row + 1) / height - 1)
        for row in range(height)
        for column in range(width)
    ]
    place = torch.tensor([cells]).expand(len(camera), -1, -1)
    slope = (camera[:, 0:2] * camera[:, 2:4]).unsqueeze(1)
    return place, (place * slope).sum(2, keepdim=True) + camera[:, 4:5].unsqueeze(1)


def ground_hints(camera: Tensor, stride: int) -> Tensor:
    """Where each cell is, and how far away level ground would be if it showed there."""
    place, descent = rays(camera, INPUT_HEIGHT // stride, INPUT_WIDTH // stride)
    log_size = log_spread(camera) - descent.clamp(min=LEAST_DESCENT).log()
    knows_gravity = camera[:, 2:].square().sum(1, keepdim=True).unsqueeze(1)
    return torch.cat([place, 2 * descent, knows_gravity * log_size], dim=2)


def doubled(features: Tensor) -> Tensor:
    return functional.interpolate(features, scale_factor=2, mode="bilinear")


class Ground(nn.Linear):
    def __init__(self, width: int) -> None:
        super().__init__(4, width)

    def add_to(self, features: Tensor, hints: Tensor) -> Tensor:
        return features + to_map(self(hints), features)


class Attention(nn.Module):
    def __init__(self, width: int, hidden: int) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(width)
        self.projections = nn.ModuleList(nn.Linear(width, width) for _ in range(3))
        self.merge = nn.Linear(width, width)
        self.mix = nn.Sequential(
            nn.LayerNorm(width), nn.Linear(width, hidden), nn.ReLU(), nn.Linear(hidden, width)
        )

    def forward(self, tokens: Tensor) -> Tensor:
        normed = self.norm(tokens)
        query, key, value = (
            project(normed).unflatten(2, (HEADS, -1)).transpose(1, 2)
            for project in self.projections
        )
        weights = (query * query.shape[-1] ** -0.5 @ key.transpose(2, 3)).softmax(-1)
        tokens = tokens + self.merge((weights @ value).transpose(1, 2).flatten(2))
        return tokens + self.mix(tokens)


class Context(nn.Module):
    """Lets a thing of known size, or a foot on the ground, set the depth of cells far from it."""

    def __init__(self, stride: int, width: int, hidden: int, blocks: int) -> None:
        super().__init__()
        cells = INPUT_WIDTH * INPUT_HEIGHT // stride**2
        self.position = nn.Parameter(0.2 * torch.randn(1, cells, width))
        self.camera = nn.Sequential(nn.Linear(5, 64), nn.ReLU(), nn.Linear(64, width))
        self.blocks = nn.Sequential(*(Attention(width, hidden) for _ in range(blocks)))

    def forward(self, features: Tensor, camera: Tensor) -> Tensor:
        tokens = to_tokens(features) + self.position + self.camera(camera).unsqueeze(1)
        return to_map(self.blocks(tokens), features)


def upright_block(width: int) -> nn.Sequential:
    """Its tall kernel carries a depth up a leg or a pole."""
    return nn.Sequential(
        convolution(width, width, (9, 3), groups=width),
        convolution(width, 2 * width),
        nn.ReLU(),
        convolution(2 * width, width),
    )


class Refine(nn.Module):
    """Doubles a map's size and sharpens it with the backbone's map of that size."""

    def __init__(self, inputs: int, skip: int, outputs: int, kernel: int, uprights: int) -> None:
        super().__init__()
        self.narrow = convolution(inputs, outputs)
        self.skip = convolution(skip, outputs)
        self.ground = Ground(outputs)
        self.blend = nn.Sequential(
            convolution(outputs, outputs, (kernel, kernel), groups=outputs),
            nn.ReLU(),
            convolution(outputs, outputs),
        )
        self.uprights = nn.ModuleList(upright_block(outputs) for _ in range(uprights))

    def forward(self, coarse: Tensor, skip: Tensor, hints: Tensor) -> Tensor:
        enlarged = doubled(self.narrow(coarse))
        joined = functional.relu(self.ground.add_to(enlarged + self.skip(skip), hints))
        features = functional.relu(joined + self.blend(joined))
        for block in self.uprights:
            features = features + block(features)
        return features


class Recogniser(nn.Module):
    """Guesses the teacher's traits. The exported file leaves it out."""

    def __init__(self, coarse: int, skip: int, hidden: int) -> None:
        super().__init__()
        self.coarse, self.skip = nn.Conv2d(coarse, hidden, 1), nn.Conv2d(skip, hidden, 1)
        self.traits = nn.Conv2d(hidden, TRAITS, 1)
        nn.init.zeros_(self.traits.weight)

    def forward(self, coarse: Tensor, skip: Tensor) -> Tensor:
        return self.traits(functional.relu(doubled(self.coarse(coarse)) + self.skip(skip)))


class Student(nn.Module):
    def __init__(self, pretrained: bool = False) -> None:
        super().__init__()
        backbone = timm.create_model(BACKBONE, pretrained=pretrained)
        stages = list(backbone.get_submodule("blocks").children())
        stem = [backbone.get_submodule(name) for name in ("conv_stem", "bn1")]
        groups = (stem + stages[:2], stages[2:3], stages[3:5], stages[5:6])
        self.encoder = nn.ModuleList(nn.Sequential(*group) for group in groups)
        self.early_ground, self.late_ground = Ground(40), Ground(160)
        self.token_norm = nn.BatchNorm2d(160)
        self.coarse_context = Context(stride=32, width=160, hidden=480, blocks=3)
        self.fine_context = Context(stride=16, width=96, hidden=192, blocks=2)
        self.decoder = nn.ModuleList(
            [
                Refine(160, 112, 96, kernel=5, uprights=0),
                Refine(96, 40, 48, kernel=5, uprights=2),
                Refine(48, 24, 24, kernel=3, uprights=1),
            ]
        )
        self.maps = nn.Conv2d(24, 3, 1)
        nn.init.zeros_(self.maps.weight)
        self.whole = nn.Sequential(
            nn.LayerNorm(160), nn.Linear(160, 64), nn.ReLU(), nn.Linear(64, 2)
        )
        self.recogniser = Recogniser(160, 112, hidden=192)

    def forward(self, pixels: Tensor, camera: Tensor) -> Prediction:
        """Takes [N, H, W, 3] colours in 0-255, and two half-angle tangents then gravity."""
        hints = {stride: ground_hints(camera, stride) for stride in (4, 8, 16, 32)}
        quarter = self.encoder[0](normalised(pixels))
        eighth = self.encoder[1](quarter)
        sixteenth = self.encoder[2](self.early_ground.add_to(eighth, hints[8]))
        coarsest = self.late_ground.add_to(self.token_norm(self.encoder[3](sixteenth)), hints[32])
        coarsest = self.coarse_context(coarsest, camera)
        features = self.fine_context(self.decoder[0](coarsest, sixteenth, hints[16]), camera)
        features = self.decoder[2](self.decoder[1](features, eighth, hints[8]), quarter, hints[4])
        maps, whole = self.maps(features), self.whole(to_tokens(coarsest).mean(1))
        log_scale = whole[:, 0:1].unsqueeze(-1) - log_spread(camera)
        traits = self.recogniser(coarsest, sixteenth)
        return Prediction(maps[:, 0] + log_scale, maps[:, 1], maps[:, 2], whole[:, 1], traits)
