"""The large network that labels photos for the student: DINOv2 with a dense head.

It is not told the camera, because most photos do not give theirs. It predicts how large a patch of
the world fills the frame, and also the picture's true shape and where its horizon lies.
"""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional
from transformers import Dinov2Model

from depth.frames import LABEL_SIDE
from depth.student import normalised

BACKBONE = "facebook/dinov2-base"
INPUT_SIDE = 280
PATCHES = INPUT_SIDE // 14
FAR_M = 30.0
HEAD_WIDTH = 128
# The layers that the head reads, deepest first, and how much each one's map is enlarged.
TAPS = ((12, 1), (9, 1), (6, 2), (3, 4))


class Lesson(NamedTuple):
    log_size: Tensor
    person: Tensor
    log_aspect: Tensor
    horizon: Tensor


class Fuse(nn.Module):
    def __init__(self, token_width: int, scale: int) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(token_width)
        self.enlarge = nn.ConvTranspose2d(token_width, HEAD_WIDTH, scale, stride=scale)
        self.refine = nn.Sequential(
            nn.ReLU(),
            nn.Conv2d(HEAD_WIDTH, HEAD_WIDTH, 3, padding=1),
            nn.ReLU(),
            nn.Conv2d(HEAD_WIDTH, HEAD_WIDTH, 3, padding=1),
        )

    def forward(self, tokens: Tensor, coarse: Tensor) -> Tensor:
        grid = self.norm(tokens[:, 1:]).unflatten(1, (PATCHES, PATCHES)).permute(0, 3, 1, 2)
        features = self.enlarge(grid)
        features = features + functional.interpolate(coarse, features.shape[2:], mode="bilinear")
        return features + self.refine(features)


class Teacher(nn.Module):
    def __init__(self, backbone: str) -> None:
        super().__init__()
        self.backbone = Dinov2Model.from_pretrained(backbone)
        self.backbone.embeddings.requires_grad_(False)
        width = self.backbone.config.hidden_size
        self.context = nn.Linear(width, HEAD_WIDTH)
        self.stages = nn.ModuleList(Fuse(width, scale) for _, scale in TAPS)
        self.finish = nn.Sequential(
            nn.Conv2d(HEAD_WIDTH, 32, 3, padding=1),
            nn.Upsample(size=LABEL_SIDE, mode="bilinear"),
            nn.Conv2d(32, 32, 3, padding=1),
            nn.ReLU(),
        )
        self.maps = nn.Conv2d(32, 2, 1)
        self.whole = nn.Sequential(nn.Linear(2 * width, 256), nn.GELU(), nn.Linear(256, 5))

    def forward(self, rgb: Tensor) -> Lesson:
        with torch.autocast(rgb.device.type, torch.bfloat16, enabled=rgb.is_cuda):
            encoded = self.backbone(normalised(rgb), output_hidden_states=True)
            tokens = encoded.last_hidden_state
            features = self.context(tokens[:, 0])[..., None, None].expand(-1, -1, PATCHES, PATCHES)
            for (layer, _), fuse in zip(TAPS, self.stages, strict=True):
                features = fuse(encoded.hidden_states[layer], features)
            features = self.finish(features)
        maps = self.maps(features.float())
        whole = self.whole(torch.cat([tokens[:, 0], tokens.mean(1)], dim=1).float())
        return Lesson(maps[:, 0] + whole[:, 0, None, None], maps[:, 1], whole[:, 1], whole[:, 2:])
