"""Trains the student on the CPU: on small pictures first, and with its early layers fixed."""

import argparse
import copy
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import torch
from torch import Tensor

from depth import optics
from depth.atlas import Atlas, Source, from_codes
from depth.held_out import HeldOut
from depth.losses import student_loss
from depth.muon import Muon
from depth.rounds import THREADS, resume, run_round
from depth.student import INPUT_HEIGHT, INPUT_WIDTH, OUTPUT_STRIDE, Student, normalised
from depth.views import pictures, random_views, truth_of

MEASURED_SOURCES = [
    Source("renders", 0.17, max_zoom=1.6),
    Source("renders-walking", 0.22, max_zoom=1.15, carried=True),
    Source("renders-tables", 0.07, max_zoom=1.4),
    Source("nyu", 0.16, max_zoom=6),
    Source("sun-measured", 0.12, max_zoom=6),
    Source("sun3d", 0.012, max_zoom=6),
]
LABELLED_SOURCES = [
    Source("sun-photos", 0.15, max_zoom=5),
    Source("coco", 0.125, max_zoom=1.5),
    Source("pavements", 0.012, max_zoom=1.3),
]
CAUTIOUS_SHARE_FACTORS = {"renders-tables": 2.4, "coco": 0.8}
VIEWS_PER_THREAD = 16
ROOM_SIZE_M = 7.0
CLOSE_SHARE = 0.45
FAULT_SHARE = 0.008


def adopt_labels(atlas: Atlas, labels: Path) -> None:
    """Seldom draws an open-air photo with nobody near: the teacher reads those as too small."""
    for name, (codes, tangents) in torch.load(labels).items():
        rows = atlas.rows[name]
        atlas.codes[rows], atlas.tangents[rows] = codes, tangents
        depth_m, person = from_codes(codes[:, ::4, ::4])
        has_scale = (depth_m.amax((1, 2)) < ROOM_SIZE_M) | (person.float().mean((1, 2)) > 0.06)
        atlas.weights[rows] *= torch.where(has_scale, 1.15, 0.2)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("checkpoints", type=Path)
    parser.add_argument("--seconds", type=float, required=True)
    parser.add_argument("--rate", type=float, default=1.2e-3)
    parser.add_argument("--size", type=int, nargs=2, default=(INPUT_WIDTH, INPUT_HEIGHT))
    parser.add_argument("--labels", type=Path, help="depth.label's file: trains on every source")
    parser.add_argument(
        "--adapt-norms",
        action="store_true",
        help="use batch statistics, which a new decoder needs but which later blur the scale",
    )
    parser.add_argument("--cautious", action="store_true", help="stress near things read as far")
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
    atlas = Atlas(args.data, MEASURED_SOURCES + (LABELLED_SOURCES if args.labels else []))
    if args.labels:
        adopt_labels(atlas, args.labels)
    if args.cautious:
        for name, rows in atlas.rows.items():
            atlas.weights[rows] *= CAUTIOUS_SHARE_FACTORS.get(name, 1)
    held_out = HeldOut(args.data, height, width)
    cut = torch.compile(pictures)

    def share_of_batch(_: int) -> tuple[Tensor, ...]:
        views = random_views(atlas, VIEWS_PER_THREAD, CLOSE_SHARE)
        told_gravity = torch.where(atlas.carried[views.rows], 0.8, 0.4).bernoulli()
        views.camera[:, 2:] *= told_gravity[:, None]
        faults = optics.random_faults(views.is_close, FAULT_SHARE)
        rgb = cut(atlas, views, height, width, aliased_share=0.3).contiguous()
        rgb, sighted = optics.expose(optics.blur(rgb, faults, share=0.25), faults)
        quarter = early[0](normalised(rgb))
        prediction = student.finish([quarter, early[1](quarter)], views.camera)
        truth = truth_of(atlas, views, height // OUTPUT_STRIDE, width // OUTPUT_STRIDE)
        loss = student_loss(prediction, truth, sighted, args.cautious) / THREADS
        return loss.detach(), *torch.autograd.grad(loss, trained)

    def find_gradients() -> Tensor:
        student.train(args.adapt_norms)
        losses, *gradients = zip(*pool.map(share_of_batch, range(THREADS)), strict=True)
        for weights, shares in zip(trained, gradients, strict=True):
            weights.grad = sum(shares, torch.zeros_like(weights))
        return torch.stack(losses).sum()

    share_of_batch(0)  # Compiles before the threads and the clock start.
    with ThreadPoolExecutor(THREADS) as pool:
        optimizer = Muon(student, args.rate, pool.map)
        for status in run_round(student, optimizer, find_gradients, args.seconds, checkpoint):
            print(status)
            held_out.report(lambda rgb, camera: student(rgb, camera).log_depth)


if __name__ == "__main__":
    main()
