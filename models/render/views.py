"""Renders training views: python -m render.views PACK OUT --count N"""

import argparse
import itertools
import multiprocessing
import time
from collections.abc import Iterator
from functools import partial
from pathlib import Path

import cv2
import numpy as np

from render.dice import Dice
from render.drawing.exposure import Exposure, meter
from render.drawing.renderer import Renderer
from render.library import Library
from render.lighting import game_light
from render.mixes import MIXES, Mix
from render.samples import Sample, write_sample
from render.scene import Scene, Tag

VIEWS_PER_SCENE = 14
NEAREST_M = 0.22
MOST_SHARES = 4


def generate(library: Library, mix: Mix, seed: str, long_side: int) -> Iterator[Sample]:
    """Views without end. A process can run only one of these."""
    dice, renderer = Dice(seed), Renderer()
    while True:
        game_like = dice.chance(mix.game_like_share)
        scene = Scene(library, dice, game_like)
        mix.build(scene)
        if game_like:
            scene.lighting = game_light(scene.lighting, dice)
        renderer.show(scene)
        for _ in range(VIEWS_PER_SCENE):
            camera = mix.camera(scene, long_side)
            if camera is None:
                continue
            view = renderer.draw(camera)
            if np.mean((view.depth_m > 0) & (view.depth_m < NEAREST_M)) > 0.03:
                continue
            yield Sample(
                rgb=Exposure.choose(dice).develop(view.light, meter(view.light)),
                depth_m=view.depth_m,
                person=view.tags & Tag.PERSON.value > 0,
                focal_px=camera.lens.focal_px,
                gravity=camera.gravity,
            )


def _work(arguments: argparse.Namespace, worker: int) -> int:
    cv2.setNumThreads(1)
    deadline = time.monotonic() + arguments.seconds
    library = Library(
        arguments.pack, arguments.held_out, (worker, min(arguments.workers, MOST_SHARES))
    )
    name = f"{arguments.seed}-{worker}"
    count, written = len(range(worker, arguments.count, arguments.workers)), 0
    with (arguments.out / f"index-{name}.jsonl").open("w", buffering=1) as index:
        for sample in itertools.islice(
            generate(library, MIXES[arguments.mix], name, arguments.long_side), count
        ):
            index.write(write_sample(arguments.out, f"{name}-{written:06}", sample))
            written += 1
            if time.monotonic() > deadline:
                break
    return written


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("pack", type=Path)
    parser.add_argument("out", type=Path)
    parser.add_argument("--count", type=int, required=True)
    parser.add_argument("--mix", choices=list(MIXES), default="general")
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--workers", type=int, default=1)
    parser.add_argument("--long-side", type=int, default=384, help="in pixels; even")
    parser.add_argument("--seconds", type=float, default=float("inf"), help="stop early after this")
    parser.add_argument("--held-out", action="store_true", help="use the assets kept from training")
    arguments = parser.parse_args()
    if not (arguments.pack / ("held_out" if arguments.held_out else "train")).is_dir():
        parser.error(f"{arguments.pack} is not a pack. Build one with python -m render.pack.")
    arguments.out.mkdir(parents=True, exist_ok=True)
    with multiprocessing.Pool(arguments.workers) as pool:
        counts = pool.map(partial(_work, arguments), range(arguments.workers), chunksize=1)
    print(f"Rendered {sum(counts)} views into {arguments.out}")


if __name__ == "__main__":
    main()
