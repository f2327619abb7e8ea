"""Has the teacher give depth, people, shape and gravity to the photos that come with no depth."""

import argparse
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional

from depth.atlas import DEVICE, Atlas, Source, to_codes
from depth.rounds import save
from depth.student import log_spread
from depth.teacher import BACKBONE, FAR_M, INPUT_SIDE, Lesson, Teacher
from depth.views import pictures, whole_views, with_one

PHOTO_FOLDERS = ("sun-photos", "pavements", "coco")
SQUASHED_FOLDERS = ("coco",)
SKY_BEYOND_M = 0.7 * FAR_M


def averaged_with_mirror(teacher: Teacher, rgb: Tensor) -> Lesson:
    plain, mirrored = teacher(rgb), teacher(rgb.flip(-1))
    return Lesson(
        (plain.log_size + mirrored.log_size.flip(-1)) / 2,
        (plain.person + mirrored.person.flip(-1)) / 2,
        (plain.log_aspect + mirrored.log_aspect) / 2,
        plain.horizon,
    )


def label(teacher: Teacher, atlas: Atlas, rows: Tensor, squashed: bool) -> None:
    rgb = pictures(atlas, whole_views(atlas, rows), INPUT_SIDE, INPUT_SIDE, aliased_share=0)
    lesson = averaged_with_mirror(teacher, rgb)
    if squashed:
        aspect = lesson.log_aspect.exp().clamp(0.6, 1.8)
        atlas.tangents[rows] *= torch.stack([aspect, 1 / aspect], dim=1).clamp(max=1)
    tangents, measured = atlas.tangents[rows], atlas.gravity[rows]
    depth_m = (lesson.log_size - log_spread(tangents)).exp()
    depth_m = torch.where(depth_m > SKY_BEYOND_M, torch.inf, depth_m)
    atlas.codes[rows] = to_codes(depth_m, lesson.person > 0)
    guessed = functional.normalize(lesson.horizon / with_one(tangents))
    atlas.gravity[rows] = torch.where(measured.any(1, keepdim=True), measured, guessed)


@torch.no_grad()
def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("checkpoints", type=Path)
    parser.add_argument("--batch", type=int, default=128)
    parser.add_argument("--backbone", default=BACKBONE, help="a Hugging Face name or a folder")
    args = parser.parse_args()

    teacher = Teacher(args.backbone).to(DEVICE).eval()
    teacher.load_state_dict(torch.load(args.checkpoints / "teacher.pt", map_location=DEVICE))
    labels = {}
    for name in PHOTO_FOLDERS:
        atlas = Atlas(args.data, [Source(name)])
        for rows in torch.arange(len(atlas.codes), device=DEVICE).split(args.batch):
            label(teacher, atlas, rows, squashed=name in SQUASHED_FOLDERS)
        labels[name] = (atlas.codes, atlas.tangents, atlas.gravity)
        print(f"{name}: {len(atlas.codes)} photos labelled", flush=True)
    save(labels, args.checkpoints / "labels.pt")


if __name__ == "__main__":
    main()
