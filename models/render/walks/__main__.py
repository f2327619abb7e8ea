"""Renders trial walks: python -m render.walks PACK OUT

Each walk is a folder of numbered JPEG frames, sensor.bin (every frame's depth grid, as
little-endian 16-bit millimetres) and walk.json (the phone, and the truth of each frame).
Walks that are already in OUT are kept.
"""

import argparse
import json
import math
from pathlib import Path

import numpy as np

from render.dice import Dice
from render.drawing.renderer import Renderer, View
from render.images import write_jpeg
from render.library import Library
from render.scene import Scene, Tag
from render.walks.courses import APPROACH_KINDS, CLEAR_KINDS, CLEAR_WALK_M, SPEED_M_PER_S, lay_out
from render.walks.phone import CarriedPhone

FRAMES_PER_S = 15
STOP_SHORT_M = 0.45
BEAM_WIDTH, BEAM_HEIGHT, BEAM_PERCENTILE = 0.2, 0.3, 10


def _obstacle_in_beam_m(view: View) -> float | None:
    """What the beam would read of the obstacle alone, given exact depth."""
    rows, columns = view.tags.shape
    top, left = round(rows * (1 - BEAM_HEIGHT) / 2), round(columns * (1 - BEAM_WIDTH) / 2)
    depth_m = np.where(view.tags & Tag.OBSTACLE.value, view.depth_m, np.inf)
    nearest_m = float(np.percentile(depth_m[top:-top, left:-left], BEAM_PERCENTILE, method="lower"))
    return round(nearest_m, 3) if math.isfinite(nearest_m) else None


def _render_walk(renderer: Renderer, scene: Scene, kind: str, folder: Path) -> None:
    phone, course = CarriedPhone(scene.dice), lay_out(scene, kind)
    renderer.show(scene)
    length_m = CLEAR_WALK_M if course.contact_z is None else course.contact_z - STOP_SHORT_M
    frames, grids = [], []
    for index in range(round(length_m / SPEED_M_PER_S * FRAMES_PER_S)):
        time_s = index / FRAMES_PER_S
        if moved := course.moving(time_s):
            renderer.move(moved)
        camera = phone.camera(time_s)
        view = renderer.draw(camera)
        write_jpeg(folder / f"{index}.jpg", phone.photograph(view.light, time_s), quality=88)
        grids.append(phone.sensed_depth_mm(view.depth_m))
        gravity = dict(zip("xyz", phone.sensed_gravity(camera).round(5).tolist(), strict=True))
        frames.append({"gravity": gravity, "obstacleInBeamM": _obstacle_in_beam_m(view)})
    np.array(grids).tofile(folder / "sensor.bin")
    walk = {
        "kind": kind,
        "place": course.place,
        "heightM": round(phone.height_m, 2),
        "tiltDeg": round(phone.tilt_deg, 1),
        "dim": phone.is_dim,
        "horizontalFovDeg": math.degrees(2 * math.atan(phone.lens.half_tangents[0])),
        "sensor": {"width": grids[0].shape[1], "height": grids[0].shape[0]},
        "frameMs": 1000 / FRAMES_PER_S,
        "speedMPerS": SPEED_M_PER_S,
        "startGapM": course.contact_z,
        "frames": frames,
    }
    (folder / "walk.json").write_text(json.dumps(walk))


def main() -> None:
    parser = argparse.ArgumentParser(
        description=__doc__, formatter_class=argparse.RawDescriptionHelpFormatter
    )
    parser.add_argument("pack", type=Path)
    parser.add_argument("out", type=Path)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--each", type=int, default=20, help="walks of each of the 13 kinds")
    arguments = parser.parse_args()
    if not (arguments.pack / "held_out").is_dir():
        parser.error(f"{arguments.pack} is not a pack. Build one with python -m render.pack.")
    library, renderer = Library(arguments.pack, held_out=True), Renderer()
    for number in range(arguments.each):
        for kind in (*APPROACH_KINDS, *CLEAR_KINDS):
            folder = arguments.out / f"{kind.replace(' ', '-')}-{arguments.seed}-{number:02}"
            if not (folder / "walk.json").exists():
                folder.mkdir(parents=True, exist_ok=True)
                _render_walk(renderer, Scene(library, Dice(folder.name)), kind, folder)
        print(f"{number + 1} of {arguments.each} walks of each kind", flush=True)


if __name__ == "__main__":
    main()
