"""Measures the beam's error on frames that training never sees, to choose between checkpoints."""

from collections.abc import Callable
from pathlib import Path

import torch
from torch import Tensor
from torch.utils.data import default_collate

from depth.losses import beam
from depth.sources import Mixture, Source
from depth.views import Size, picture_of
from render.dice import Dice

FOLDERS = (
    Source("held-out-realsense", max_zoom=5),
    Source("held-out-sun", max_zoom=5),
    Source("held-out-renders", max_zoom=2),
    Source("held-out-walking", carried=True),
)
RANGE_M = 3.0

LogDepthOf = Callable[[Tensor, Tensor], Tensor]


def beam_m(log_depth: Tensor, known: Tensor) -> Tensor:
    cells = beam(torch.where(known > 0, log_depth, torch.nan)).flatten(1)
    return cells.nanquantile(0.1, dim=1).exp()


class HeldOut:
    """Only the views of a carried phone are told gravity."""

    def __init__(self, data: Path, size: Size, cells: Size, count: int) -> None:
        self.sets = {}
        for source in FOLDERS:
            mixture, dice = Mixture(data, [source]), Dice(0)
            examples = (mixture.draw(dice, cells) for _ in range(count))
            pixels, camera, truth = default_collate(
                [(picture_of(e.view, size), e.view.camera, e.truth) for e in examples]
            )
            camera[:, 2:] *= source.carried
            self.sets[source.name] = pixels, camera, truth

    @torch.no_grad()
    def report(self, log_depth_of: LogDepthOf) -> str:
        figures = []
        for name, (pixels, camera, truth) in self.sets.items():
            log_depth = torch.cat(list(map(log_depth_of, pixels.split(16), camera.split(16))))
            true_depth, known, _ = truth.unbind(1)
            true_m = beam_m(true_depth, known)
            error = (beam_m(log_depth, known) / true_m - 1).abs().clamp(max=1)
            figures.append(f"{name} {error[true_m <= RANGE_M].mean():.1%}")
        return ", ".join(figures)
