"""Trains the student with no GPU: on small pictures first, and with its early layers fixed."""

import argparse
import copy
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import torch
from torch import Tensor

from depth import optics
from depth.atlas import Atlas, Source
from depth.chance import Dice
from depth.held_out import HeldOut
from depth.losses import student_loss
from depth.muon import Muon
from depth.rounds import resume, run_round
from depth.student import INPUT_HEIGHT, INPUT_WIDTH, OUTPUT_STRIDE, Student, normalised
from depth.train import CLOSE_SHARE, FAR_M, FAULT_SHARE
from depth.views import pictures, random_views, truth_of

SOURCES = [
    Source("renders", 0.52, max_zoom=2),
    Source("nyu", 0.26, max_zoom=8),
    Source("sun-measured", 0.195, max_zoom=8),
    Source("sun3d", 0.025, max_zoom=8),
]
THREADS = 4
VIEWS_PER_THREAD = 16


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("checkpoints", type=Path)
    parser.add_argument("--seconds", type=float, required=True)
    parser.add_argument("--rate", type=float, default=1.2e-3)
    parser.add_argument("--size", type=int, nargs=2, default=(INPUT_WIDTH, INPUT_HEIGHT))
    args = parser.parse_args()

    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    width, height = args.size
    checkpoint = args.checkpoints / "student.pt"
    student = Student(pretrained=not checkpoint.exists())
    resume(student, checkpoint)
    torch.nn.utils.convert_conv2d_weight_memory_format(student, torch.channels_last)
    early = copy.deepcopy(student.encoder[:2].requires_grad_(False)).eval()
    trained = [weights for weights in student.parameters() if weights.requires_grad]
    atlas = Atlas(args.data, SOURCES)
    held_out = HeldOut(args.data, height, width)
    cut = torch.compile(pictures)

    def share_of_batch(_: int) -> tuple[Tensor, ...]:
        views = random_views(atlas, VIEWS_PER_THREAD, CLOSE_SHARE)
        views.camera[:, 2:] *= Dice(VIEWS_PER_THREAD, 1).chance(0.5)
        faults = optics.random_faults(views.is_close, FAULT_SHARE)
        rgb = cut(atlas, views, height, width, aliased_share=0.3).contiguous()
        rgb, sighted = optics.expose(optics.blur(rgb, faults, share=0.25), faults)
        quarter = early[0](normalised(rgb))
        prediction = student.finish([quarter, early[1](quarter)], views.camera)
        truth = truth_of(atlas, views, height // OUTPUT_STRIDE, width // OUTPUT_STRIDE, FAR_M)
        loss = student_loss(prediction, truth, sighted) / THREADS
        return loss.detach(), *torch.autograd.grad(loss, trained)

    def find_gradients() -> Tensor:
        losses, *gradients = zip(*pool.map(share_of_batch, range(THREADS)), strict=True)
        for weights, shares in zip(trained, gradients, strict=True):
            weights.grad = sum(shares, torch.zeros_like(weights))
        return torch.stack(losses).sum()

    def report() -> str:
        return held_out.report(lambda rgb, camera: student(rgb, camera).log_depth)

    share_of_batch(0)  # Compiles before the threads and the clock start.
    with ThreadPoolExecutor(THREADS) as pool:
        optimizer = Muon(student, args.rate, pool.map)
        run_round(student, optimizer, find_gradients, report, args.seconds, checkpoint)


if __name__ == "__main__":
    main()
