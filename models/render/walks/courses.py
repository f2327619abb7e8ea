"""Lays out one trial walk. Every walk runs along x = 0 from z = 0."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

import numpy as np

from render.people import choose_person, person, posed, walking_pose
from render.places import PLACES, hazards
from render.places.furniture import stand_model, table
from render.places.walls import door, wall, wall_style
from render.scene import Area, Scene, Site, Tag, Thing
from render.surfaces import Surface
from render.transforms import apply

SPEED_M_PER_S = 1.2
OBSTACLE_Z = 4.1
CLEAR_WALK_M = 12.0
BEYOND_ANY_RANGE_M = 6.0
LANE_HALF_WIDTH_M = 0.7
BODY_HALF_WIDTH_M = 0.35
STEP_IN_FROM_M = 1.1
INDOORS = ("room", "office", "shop", "corridor")
OUTDOORS = ("street", "open_ground")


@dataclass(frozen=True)
class Course:
    place: str
    contact_z: float | None  # Where the walker would touch the obstacle; None on a clear walk.
    moving: Callable[[float], list[Thing] | None] = lambda _: None  # By time; None if unchanged.


def _wall_across(site: Site, surface: Surface) -> None:
    wall(site, 16, wall_style(site.scene, site.scene.ceiling_m or 3, surface))


def _shut_door(site: Site) -> None:
    _wall_across(site, site.palette.wall())
    door(site)


OBSTACLES: dict[str, Callable[[Site], None]] = {
    "plain wall": lambda site: _wall_across(site, site.palette.plain_wall()),
    "textured wall": lambda site: _wall_across(site, site.palette.textured_wall()),
    "door": _shut_door,
    "person standing": lambda site: person(site.at(turn_deg=site.dice.turn_deg()), "standing"),
    "table": partial(table, with_chairs=False),
    "chair": lambda site: stand_model(site.at(turn_deg=site.dice.turn_deg()), "chair"),
    "pole": hazards.pole,
    "low box": hazards.low_box,
    "sign": hazards.head_height_sign,
}
APPROACH_KINDS = (*OBSTACLES, "person stepping in")
CLEAR_KINDS = ("clear corridor", "clear doorway", "clear pavement")


def _clear(scene: Scene, kind: str) -> Course:
    dice, length_m = scene.dice, CLEAR_WALK_M + BEYOND_ANY_RANGE_M
    place = dice.choice(("street", *OUTDOORS)) if kind == "clear pavement" else "corridor"
    if kind == "clear doorway":
        place, scene.doorways_z = dice.choice(INDOORS), [dice.uniform(5, 10)]
    scene.lane = Area(-LANE_HALF_WIDTH_M, LANE_HALF_WIDTH_M, -1, length_m)
    PLACES[place](scene, length_m)
    return Course(place, None)


def _stepping_in(scene: Scene, place: str) -> Course:
    """Someone walks in from the side, and stops when the walker is 1.2 to 2 m away."""
    dice, chosen, side = scene.dice, choose_person(scene), scene.dice.side()

    def at(left_m: float) -> Thing:
        mesh, _ = posed(chosen.mesh, walking_pose(0.2 - left_m / 1.4))
        matrix = scene.at(side * left_m, 0, OBSTACLE_Z, -side * 90).matrix @ chosen.build
        return Thing(mesh, matrix, chosen.clothes, Tag.PERSON | Tag.OBSTACLE, casts_shadow=True)

    contact_z = _nearest_z([at(0)])
    arrives_s = (contact_z - dice.uniform(1.2, 2)) / SPEED_M_PER_S

    def moving(time_s: float) -> list[Thing] | None:
        left_m = (arrives_s - time_s) * SPEED_M_PER_S
        is_under_way = -0.1 < left_m < STEP_IN_FROM_M
        return (
            [at(float(np.clip(left_m, 0, STEP_IN_FROM_M)))] if is_under_way or time_s == 0 else None
        )

    return Course(place, contact_z, moving)


def _nearest_z(things: list[Thing]) -> float:
    """Where the walker's body would first touch the obstacle."""
    along_edges = np.linspace(0, 1, 24)[:, None, None, None]
    nearest_z = np.inf
    for thing in things:
        if Tag.OBSTACLE in thing.tag:
            corners = apply(thing.matrix, thing.mesh.positions)[thing.mesh.faces]
            points = corners + along_edges * (np.roll(corners, 1, axis=1) - corners)
            in_the_way = np.abs(points[..., 0]) <= BODY_HALF_WIDTH_M
            nearest_z = points[in_the_way, 2].min(initial=nearest_z)
    return float(nearest_z)


def lay_out(scene: Scene, kind: str) -> Course:
    if kind in CLEAR_KINDS:
        return _clear(scene, kind)
    dice, steps_in = scene.dice, kind == "person stepping in"
    indoors = INDOORS[:-1] if steps_in or kind == "table" else INDOORS
    place = dice.choice(indoors if dice.chance(0.6) else OUTDOORS)
    scene.lane = Area(-LANE_HALF_WIDTH_M, LANE_HALF_WIDTH_M, -1, OBSTACLE_Z + 1)
    scene.taken.append(Area(-1.4, 1.4, OBSTACLE_Z - 0.5, OBSTACLE_Z + 0.5))
    PLACES[place](scene, dice.uniform(7, 11))
    if steps_in:
        return _stepping_in(scene, place)
    site = scene.at(dice.within(0.1), 0, OBSTACLE_Z, 180 + dice.within(15))
    OBSTACLES[kind](site.tagged(Tag.OBSTACLE))
    spans_the_way = kind in ("plain wall", "textured wall", "door")
    return Course(place, OBSTACLE_Z if spans_the_way else _nearest_z(scene.things()))
