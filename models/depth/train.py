"""Trains the student on measured depth, renders, and the photos that the teacher labelled."""

import argparse
import time
from pathlib import Path

import torch
from torch import Tensor

from depth import optics
from depth.atlas import DEVICE, Atlas, Source
from depth.chance import Dice
from depth.held_out import HeldOut
from depth.losses import beam, student_loss
from depth.muon import Muon
from depth.rounds import resume, run_round
from depth.student import INPUT_HEIGHT, INPUT_WIDTH, OUTPUT_STRIDE, Student
from depth.views import pictures, random_views, truth_of

SOURCES = [
    Source("renders", 0.28, max_zoom=2.5),
    Source("nyu", 0.07, max_zoom=8),
    Source("sun-measured", 0.05, max_zoom=8),
    Source("sun3d", 0.01, max_zoom=8),
    Source("sun-photos", 0.29, max_zoom=7),
    Source("pavements", 0.03, max_zoom=1.6),
    Source("coco", 0.22, max_zoom=2),
]
PEOPLE_WEIGHT = 1.6
FAR_M = 16.0
CLOSE_SHARE = 0.42
FAULT_SHARE = 0.008


def adopt_labels(atlas: Atlas, labels: Path) -> None:
    """Waits for the file, so that the student can load and compile while the teacher works."""
    print(f"Waiting for depth.label to write {labels}", flush=True)
    while not labels.exists():
        time.sleep(0.5)
    for name, (codes, tangents, gravity) in torch.load(labels, map_location=DEVICE).items():
        rows = atlas.rows[name]
        atlas.codes[rows], atlas.tangents[rows], atlas.gravity[rows] = codes, tangents, gravity
        person_ahead = (beam(codes) < 0).float().mean((1, 2)) > 0.2
        atlas.weights[rows] *= torch.where(person_ahead, PEOPLE_WEIGHT, 1.0)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("checkpoints", type=Path)
    parser.add_argument("--seconds", type=float, required=True)
    parser.add_argument("--batch", type=int, default=256)
    parser.add_argument("--rate", type=float, default=1.2e-3)
    args = parser.parse_args()

    torch.backends.cudnn.benchmark = True
    torch.set_float32_matmul_precision("high")
    checkpoint = args.checkpoints / "student.pt"
    student = Student(pretrained=not checkpoint.exists()).to(DEVICE)
    resume(student, checkpoint)
    torch.nn.utils.convert_conv2d_weight_memory_format(student, torch.channels_last)
    atlas = Atlas(args.data, SOURCES)
    held_out = HeldOut(args.data, INPUT_HEIGHT, INPUT_WIDTH)
    cut = torch.compile(pictures)
    expose = torch.compile(optics.expose)
    loss_of = torch.compile(student_loss)
    predict = torch.compile(student, mode="reduce-overhead")
    cells = (INPUT_HEIGHT // OUTPUT_STRIDE, INPUT_WIDTH // OUTPUT_STRIDE)

    def find_gradients() -> Tensor:
        torch.compiler.cudagraph_mark_step_begin()
        views = random_views(atlas, args.batch, CLOSE_SHARE)
        views.camera[:, 2:] *= Dice(args.batch, 1).chance(0.5)
        faults = optics.random_faults(views.is_close, FAULT_SHARE)
        rgb = cut(atlas, views, INPUT_HEIGHT, INPUT_WIDTH, aliased_share=0.3)
        rgb, sighted = expose(optics.blur(rgb, faults, share=0.25), faults)
        with torch.autocast(DEVICE.type, torch.bfloat16, enabled=rgb.is_cuda):
            prediction = predict(rgb, views.camera)
        loss = loss_of(prediction, truth_of(atlas, views, *cells, FAR_M), sighted)
        loss.backward()
        return loss

    def report() -> str:
        with torch.backends.cudnn.flags(enabled=True, benchmark=False):
            return held_out.report(lambda rgb, camera: student(rgb, camera).log_depth)

    find_gradients()  # Compiles every stage before the clock starts.
    adopt_labels(atlas, args.checkpoints / "labels.pt")
    optimizer = Muon(student, args.rate)
    run_round(student, optimizer, find_gradients, report, args.seconds, checkpoint)


if __name__ == "__main__":
    main()
