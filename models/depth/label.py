"""Has the teacher give depth, people and a true shape to the photos that come with no depth."""

import argparse
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional

from depth.atlas import Atlas, Source, to_codes
from depth.frames import LABEL_SIDE
from depth.rounds import THREADS, save
from depth.student import log_spread
from depth.teacher import INPUT_SIDE, Backbone, Head
from depth.views import pictures, whole_views

PHOTO_FOLDERS = ("sun-photos", "coco", "pavements")
BATCH = 16


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("checkpoints", type=Path)
    args = parser.parse_args()

    torch.set_num_threads(1)
    backbone, head = Backbone(), Head().eval()
    head.load_state_dict(torch.load(args.checkpoints / "teacher.pt"))
    atlas = Atlas(args.data, [Source(name) for name in PHOTO_FOLDERS])

    @torch.no_grad()
    def label(rows: Tensor) -> None:
        rgb = pictures(atlas, whole_views(atlas, rows), INPUT_SIDE, INPUT_SIDE, aliased_share=0)
        lesson = head(backbone.features(rgb))
        squashed_square = atlas.sizes[rows, 0] == atlas.sizes[rows, 1]
        aspect = torch.where(squashed_square, lesson.log_aspect.exp().clamp(0.67, 1.5), 1.0)
        atlas.tangents[rows] *= torch.stack([aspect, 1 / aspect], dim=1).clamp(max=1)
        maps = torch.stack([lesson.log_size - log_spread(atlas.tangents[rows]), lesson.person], 1)
        log_depth, person = functional.interpolate(maps, LABEL_SIDE, mode="bilinear").unbind(1)
        atlas.codes[rows] = to_codes(log_depth.exp(), person > 0)

    first, *batches = torch.arange(len(atlas.codes)).split(BATCH)
    label(first)  # The backbone sets itself up on first use.
    with ThreadPoolExecutor(THREADS) as pool:
        list(pool.map(label, batches))
    labels = {name: (atlas.codes[rows], atlas.tangents[rows]) for name, rows in atlas.rows.items()}
    save(labels, args.checkpoints / "labels.pt")


if __name__ == "__main__":
    main()
