"""Fine-tunes the teacher on measured and rendered depth."""

import argparse
import re
from collections import defaultdict
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional

from depth import optics
from depth.atlas import DEVICE, Atlas, Source
from depth.frames import LABEL_SIDE
from depth.held_out import HeldOut
from depth.losses import map_loss
from depth.rounds import resume, run_round
from depth.student import log_spread
from depth.teacher import BACKBONE, FAR_M, INPUT_SIDE, Lesson, Teacher
from depth.views import pictures, random_views, truth_of, with_one

SOURCES = [
    Source("renders", 0.52, max_zoom=2),
    Source("nyu", 0.25, max_zoom=4),
    Source("sun-measured", 0.2, max_zoom=4),
    Source("sun3d", 0.03, max_zoom=4),
]
HEAD_RATE = 4e-4
TOP_LAYER_RATE = 3e-5
RATE_KEPT_PER_LAYER = 0.85


def optimizer_for(teacher: Teacher) -> torch.optim.Optimizer:
    """Early layers move least, so the teacher keeps what it knows of things it sees no depth of."""
    by_rate = defaultdict(list)
    for name, parameter in teacher.named_parameters():
        layer = re.search(r"\.(\d+)\.", name)
        rate = TOP_LAYER_RATE * RATE_KEPT_PER_LAYER ** (11 - int(layer[1]) if layer else 0)
        by_rate[rate if name.startswith("backbone") else HEAD_RATE].append(parameter)
    groups = [{"params": parameters, "lr": rate} for rate, parameters in by_rate.items()]
    return torch.optim.AdamW(groups, betas=(0.9, 0.98), fused=True)


def camera_loss(lesson: Lesson, camera: Tensor) -> Tensor:
    tangents, gravity = camera[:, :2], camera[:, 2:]
    aspect_error = lesson.log_aspect - torch.log(tangents[:, 0] / tangents[:, 1])
    horizon_error = lesson.horizon - functional.normalize(gravity * with_one(tangents))
    return aspect_error.abs() + horizon_error.abs().sum(1) * gravity.norm(dim=1)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("checkpoints", type=Path)
    parser.add_argument("--seconds", type=float, required=True)
    parser.add_argument("--batch", type=int, default=64)
    parser.add_argument("--backbone", default=BACKBONE, help="a Hugging Face name or a folder")
    args = parser.parse_args()

    checkpoint = args.checkpoints / "teacher.pt"
    teacher = Teacher(args.backbone).to(DEVICE).train()
    resume(teacher, checkpoint)
    atlas = Atlas(args.data, SOURCES)
    held_out = HeldOut(args.data, INPUT_SIDE, INPUT_SIDE)

    def find_gradients() -> Tensor:
        views = random_views(atlas, args.batch, close_share=0.3)
        faults = optics.no_faults(args.batch)
        rgb = pictures(atlas, views, INPUT_SIDE, INPUT_SIDE, aliased_share=0.1)
        lesson = teacher(optics.expose(optics.blur(rgb, faults, share=0.1), faults)[0])
        truth = truth_of(atlas, views, LABEL_SIDE, LABEL_SIDE, FAR_M)
        maps = map_loss(lesson.log_size - log_spread(views.camera), lesson.person, truth)
        loss = (maps + 0.3 * camera_loss(lesson, views.camera)).mean()
        loss.backward()
        return loss

    def report() -> str:
        return held_out.report(lambda rgb, camera: teacher(rgb).log_size - log_spread(camera))

    find_gradients()  # The first step is slow, and would use up the warm-up.
    run_round(teacher, optimizer_for(teacher), find_gradients, report, args.seconds, checkpoint)


if __name__ == "__main__":
    main()
