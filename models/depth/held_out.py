"""Measures the beam's error on frames that training never sees, to choose between checkpoints."""

from collections.abc import Callable
from pathlib import Path

import torch
from torch import Tensor

from depth.atlas import Atlas, Source
from depth.losses import beam
from depth.views import pictures, random_views, truth_of

FOLDERS = (
    Source("held-out-realsense", max_zoom=5),
    Source("held-out-sun", max_zoom=5),
    Source("held-out-renders", max_zoom=2),
)
VIEWS_PER_FRAME = 4
MOST_VIEWS = 256
RANGE_M = 3.0

LogDepthOf = Callable[[Tensor, Tensor], Tensor]


def beam_m(log_depth: Tensor, known: Tensor) -> Tensor:
    cells = beam(torch.where(known > 0, log_depth, torch.nan)).flatten(1)
    return cells.nanquantile(0.1, dim=1).exp()


class HeldOut:
    def __init__(self, data: Path, height: int, width: int) -> None:
        self.sets = []
        for source in FOLDERS:
            atlas = Atlas(data, [source])
            with torch.random.fork_rng():
                torch.manual_seed(0)
                count = min(MOST_VIEWS, VIEWS_PER_FRAME * len(atlas.codes))
                views = random_views(atlas, count, close_share=0.4)
            views.camera[:, 2:] = 0
            rgb = pictures(atlas, views, height, width, aliased_share=0)
            self.sets.append((source.name, atlas, views, rgb))

    @torch.no_grad()
    def report(self, log_depth_of: LogDepthOf) -> None:
        for name, atlas, views, rgb in self.sets:
            log_depth = torch.cat(list(map(log_depth_of, rgb.split(64), views.camera.split(64))))
            _, height, width = log_depth.shape
            truth = truth_of(atlas, views, height, width)
            true_m = beam_m(truth.log_depth, truth.known)
            error = (beam_m(log_depth, truth.known) / true_m - 1).abs().clamp(max=1)
            wide, close = (
                error[(true_m <= RANGE_M) & kind].mean()
                for kind in (~views.is_close, views.is_close)
            )
            print(f"  {name}: wide views {wide:.1%}, close views {close:.1%}", flush=True)
