"""Trains the student on the CPU, with its earliest layers fixed."""

import argparse
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.utils.data import default_collate

from depth.crew import Crew
from depth.frames import TRAITS
from depth.held_out import HeldOut
from depth.kernels import quicken
from depth.losses import student_loss
from depth.muon import Muon
from depth.optics import photograph
from depth.rounds import resume, run_round
from depth.shadows import shadowed
from depth.sources import Mixture, Source
from depth.student import INPUT_SIZE, OUTPUT_SIZE, TRAITS_SIZE, Student
from depth.views import picture_of, traits_of
from render.dice import Dice

# With COCO's real close-ups in the mix, more zoomed crops make whole rooms read too near.
ROOMS_CLOSE = 0.24
SOURCES = [
    Source("renders", 0.065, max_zoom=1.4),
    Source("renders-walking", 0.105, carried=True),
    Source("renders-wide-walls", 0.025, carried=True),
    Source("renders-last-steps", 0.07, carried=True),
    Source("renders-clear-ways", 0.05, carried=True),
    Source("renders-people", 0.045, max_zoom=1.2),
    Source("renders-tables", 0.035, max_zoom=1.3),
    Source("nyu", 0.065, max_zoom=4, close_share=ROOMS_CLOSE),
    Source("sun-measured", 0.05, max_zoom=4, close_share=ROOMS_CLOSE),
    Source("sun3d", 0.008, max_zoom=4, close_share=ROOMS_CLOSE),
    Source("desks", 0.008, max_zoom=2, close_share=ROOMS_CLOSE, marks_people=False),
    Source("table-tops", 0.003, max_zoom=2, close_share=ROOMS_CLOSE),
    Source("sun-photos-labelled", 0.15, max_zoom=3.5, close_share=ROOMS_CLOSE, has_traits=True),
    Source("coco-labelled", 0.3, close_share=0, has_traits=True),
    Source("pavements-labelled", 0.006, max_zoom=1.3, has_traits=True),
]
LEAST_SHARE_FOR_TRAITS = 0.2  # A smaller view spans too few of the teacher's patches.
NO_TRAITS = np.zeros((TRAITS, *TRAITS_SIZE[::-1]), np.float32)
VIEWS_PER_SHARE = 16
HELD_OUT_VIEWS = 320
CHECKPOINT_EVERY_S = 480


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("checkpoints", type=Path)
    parser.add_argument("--seconds", type=int, required=True)
    parser.add_argument("--rate", type=float, default=1.2e-3)
    args = parser.parse_args()

    cv2.setNumThreads(0)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    checkpoint = args.checkpoints / "student.pt"
    student = Student(pretrained=not checkpoint.exists())
    resume(student, checkpoint)
    student.encoder[:2].requires_grad_(False)
    # Batch statistics would blur the scale, which is the very thing to be learnt.
    quicken(student.eval())
    mixture = Mixture(args.data, SOURCES)

    def lesson(dice: Dice) -> tuple:
        source, view, truth, is_close = mixture.draw(dice, OUTPUT_SIZE)
        view.camera[2:] *= dice.chance(0.85 if source.carried else 0.45)
        clean = picture_of(view, INPUT_SIZE, aliased=dice.chance(0.3))
        if dice.chance(0.3 if source.carried else 0.05):
            clean = shadowed(clean, dice)
        pixels, sighted = photograph(clean, not is_close, dice)
        has_traits = source.has_traits and view.share_of_frame.prod() > LEAST_SHARE_FOR_TRAITS
        traits = traits_of(view, TRAITS_SIZE) if has_traits else NO_TRAITS
        return pixels, view.camera, truth, traits, source.marks_people, sighted

    def loss_of_share(dice: Dice) -> Tensor:
        pixels, camera, *answers = default_collate([lesson(dice) for _ in range(VIEWS_PER_SHARE)])
        return student_loss(student(pixels, camera), *answers).mean()

    crew = Crew(student, loss_of_share)
    held_out = HeldOut(args.data, INPUT_SIZE, OUTPUT_SIZE, HELD_OUT_VIEWS)
    optimizer, count = Muon(student, args.rate), 1 + args.seconds // CHECKPOINT_EVERY_S
    stages = run_round(student, optimizer, crew.find_gradients, args.seconds, checkpoint, count)
    for status, saved in stages:
        report = held_out.report(lambda *inputs, saved=saved: saved(*inputs).log_depth)
        print(f"{status}: {report}", flush=True)


if __name__ == "__main__":
    main()
