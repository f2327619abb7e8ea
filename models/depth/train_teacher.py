"""Fits the teacher's head on measured and rendered depth."""

import argparse
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import cv2
import torch
from torch import Tensor
from torch.utils.data import default_collate

from depth.crew import CORES, Crew
from depth.dino import INPUT_SIZE, Dino
from depth.held_out import HeldOut
from depth.losses import depth_loss, person_loss
from depth.muon import Muon
from depth.rounds import resume, run_round
from depth.sources import Mixture, Source
from depth.student import log_spread
from depth.teacher import OUTPUT_SIZE, Head
from depth.views import picture_of
from render.dice import Dice

SOURCES = [
    Source("renders", 0.3, max_zoom=1.6),
    Source("renders-tables", 0.12, max_zoom=1.6),
    Source("renders-people", 0.08, max_zoom=1.3),
    Source("nyu", 0.25, max_zoom=4),
    Source("sun-measured", 0.18, max_zoom=4),
    Source("sun3d", 0.02, max_zoom=4),
    Source("desks", 0.035, max_zoom=3, marks_people=False),
    Source("table-tops", 0.015, max_zoom=2),
]
VIEWS = 20_000
VIEWS_PER_SHARE = 8
HELD_OUT_VIEWS = 96


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("checkpoints", type=Path)
    parser.add_argument("--seconds", type=int, required=True)
    args = parser.parse_args()

    cv2.setNumThreads(0)
    torch.set_num_threads(1)
    checkpoint = args.checkpoints / "teacher.pt"
    backbone, head = Dino(), Head()
    resume(head, checkpoint)
    mixture = Mixture(args.data, SOURCES)
    held_out = HeldOut(args.data, INPUT_SIZE, OUTPUT_SIZE, HELD_OUT_VIEWS)

    def encode(seed: int) -> list[tuple]:
        dice = Dice(seed)
        drawn = [mixture.draw(dice, OUTPUT_SIZE) for _ in range(VIEWS_PER_SHARE)]
        pixels = default_collate([picture_of(example.view, INPUT_SIZE) for example in drawn])
        return [
            (features, example.view.camera, example.truth, example.source.marks_people)
            for features, example in zip(backbone.features(pixels).half(), drawn, strict=True)
        ]

    with ThreadPoolExecutor(CORES) as pool:
        examples = [e for part in pool.map(encode, range(VIEWS // VIEWS_PER_SHARE)) for e in part]

    def loss_of_share(dice: Dice) -> Tensor:
        features, camera, truth, marked = default_collate(dice.sample(examples, VIEWS_PER_SHARE))
        lesson = head(features.float())
        return (
            depth_loss(lesson.log_size - log_spread(camera), truth)
            + person_loss(lesson.person, truth) * marked
            + 0.3 * (lesson.log_aspect - torch.log(camera[:, 0] / camera[:, 1])).abs()
        ).mean()

    crew = Crew(head, loss_of_share)
    [(status, saved)] = run_round(
        head, Muon(head, 2e-3), crew.find_gradients, args.seconds, checkpoint, checkpoints=1
    )
    crew.dismiss()
    report = held_out.report(
        lambda pixels, camera: saved(backbone.features(pixels)).log_size - log_spread(camera)
    )
    print(f"{status}: {report}")


if __name__ == "__main__":
    main()
