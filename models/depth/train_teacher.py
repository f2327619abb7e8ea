"""Fits the teacher's head on measured and rendered depth."""

import argparse
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import torch
from torch import Tensor

from depth.atlas import Atlas, Source
from depth.held_out import HeldOut
from depth.losses import map_loss
from depth.muon import Muon
from depth.rounds import THREADS, resume, run_round
from depth.student import log_spread
from depth.teacher import INPUT_SIDE, OUTPUT_SIDE, Backbone, Head
from depth.views import Truth, pictures, random_views, truth_of

SOURCES = [
    Source("renders", 0.55, max_zoom=1.6),
    Source("nyu", 0.27, max_zoom=4),
    Source("sun-measured", 0.18, max_zoom=4),
]
VIEWS = 4800
BATCH = 32


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("checkpoints", type=Path)
    parser.add_argument("--seconds", type=float, required=True)
    args = parser.parse_args()

    torch.set_num_threads(1)
    checkpoint = args.checkpoints / "teacher.pt"
    backbone, head = Backbone(), Head()
    resume(head, checkpoint)
    atlas = Atlas(args.data, SOURCES)

    def encode_batch(_: int) -> list[tuple[Tensor, ...]]:
        views = random_views(atlas, BATCH, close_share=0.4)
        rgb = pictures(atlas, views, INPUT_SIDE, INPUT_SIDE, aliased_share=0)
        truth = truth_of(atlas, views, OUTPUT_SIDE, OUTPUT_SIDE)
        return list(zip(backbone.features(rgb).half(), views.camera, *truth, strict=True))

    examples = encode_batch(0)  # The backbone sets itself up on first use.
    with ThreadPoolExecutor(THREADS) as pool:
        for batch in pool.map(encode_batch, range(1, VIEWS // BATCH)):
            examples += batch

    def find_gradients() -> Tensor:
        chosen = [examples[index] for index in torch.randint(len(examples), (BATCH,))]
        features, camera, *truth = map(torch.stack, zip(*chosen, strict=True))
        lesson = head(features.float())
        maps = map_loss(lesson.log_size - log_spread(camera), lesson.person, Truth(*truth))
        aspect_error = lesson.log_aspect - torch.log(camera[:, 0] / camera[:, 1])
        loss = (maps + 0.3 * aspect_error.abs()).mean()
        loss.backward()
        return loss

    for status in run_round(head, Muon(head, 2e-3), find_gradients, args.seconds, checkpoint):
        print(status, flush=True)
    head.eval()
    HeldOut(args.data, INPUT_SIDE, INPUT_SIDE).report(
        lambda rgb, camera: head(backbone.features(rgb)).log_size - log_spread(camera)
    )


if __name__ == "__main__":
    main()
