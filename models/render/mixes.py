"""The mixes of training views: which scenes are built, and where they are seen from."""

from collections.abc import Callable
from functools import partial
from typing import NamedTuple

from render.camera import Camera
from render.people import crowd, person
from render.places import PLACES, hazards
from render.places.furniture import laden_table, stand_model, table
from render.places.outdoors import flat_marks
from render.places.walls import door, wall, wall_style
from render.scene import Area, Scene, Site, Tag
from render.viewpoints import (
    any_camera,
    clear_way_camera,
    last_steps_camera,
    person_camera,
    table_camera,
    walking_camera,
    wall_camera,
)

# Each place's share of the views, and its shortest and longest length in metres.
PLACE_MIX = {
    "room": (0.2, 3.0, 8.0),
    "office": (0.2, 3.5, 11.0),
    "shop": (0.06, 6.0, 15.0),
    "corridor": (0.15, 5.0, 24.0),
    "street": (0.18, 10.0, 18.0),
    "open_ground": (0.11, 8.0, 14.0),
    "backdrop": (0.1, 7.0, 10.0),
}
IN_THE_WAY: list[Callable[[Site], None]] = [
    *[partial(table, with_chairs=False), partial(stand_model, kind="chair")] * 3,
    *[person, hazards.pole, hazards.low_box, hazards.head_height_sign],
]


class Mix(NamedTuple):
    build: Callable[[Scene], None]
    camera: Callable[[Scene, int], Camera | None]
    game_like_share: float


def _any_place(scene: Scene) -> None:
    dice = scene.dice
    place = dice.weighted({name: mix[0] for name, mix in PLACE_MIX.items()})
    length_m = dice.uniform(*PLACE_MIX[place][1:])
    if dice.chance(0.55):
        half_width_m = dice.uniform(0.4, 0.8)
        scene.lane = Area(-half_width_m, half_width_m, 0, length_m - dice.uniform(0, 2))
    if length_m > 5 and dice.chance(0.35):
        scene.doorways_z = [dice.uniform(2, length_m - 2)]
    PLACES[place](scene, length_m)


def _place_with_hazards(scene: Scene) -> None:
    _any_place(scene)
    for hazard in (hazards.pole, hazards.low_box, hazards.low_box, hazards.head_height_sign):
        hazard(scene.anywhere())
    for _ in range(2):
        stand_model(scene.anywhere(), "chair")
        table(scene.anywhere(), with_chairs=False)


def _things_in_the_way(scene: Scene) -> None:
    """Each stands alone on open floor, with nothing beside it to lend it a size."""
    dice, length_m = scene.dice, 13
    place = dice.choice(("room", "office", "shop", "street", "open_ground"))
    scene.lane = Area(-0.9, 0.9, -1, length_m)
    PLACES[place](scene, length_m)
    scene.subjects.clear()
    for z in (2.5, 6.5, 10.5):
        turn_deg = dice.turn_deg() if dice.chance(0.5) else dice.gauss(180, 20)
        dice.choice(IN_THE_WAY)(scene.at(dice.within(0.3), 0, z, turn_deg).tagged(Tag.OBSTACLE))


def _clear_way(scene: Scene) -> None:
    """A patch on the ground can pass for a box, and a joint that runs straight ahead for a pole."""
    dice, length_m = scene.dice, 16
    place = dice.choice(("room", "office", "shop", "corridor", *["street", "open_ground"] * 2))
    scene.lane, scene.doorways_z = Area(-0.7, 0.7, -1, length_m), [dice.uniform(4, 12)]
    PLACES[place](scene, length_m)
    flat_marks(scene, scene.lane)
    for _ in range(dice.randint(0, 2)):
        line = scene.at(dice.within(0.3), 0, length_m / 2).shadowless()
        line.box(scene.palette.paint(), (dice.log_uniform(0.008, 0.1), 0.003, length_m))


def _wide_wall(scene: Scene) -> None:
    """With nothing else in view, the ground before a wall can pass for a table top."""
    dice, length_m = scene.dice, 12
    scene.lane = Area(-1, 1, -1, length_m)
    PLACES[dice.choice(("room", "office", "shop", "street", "open_ground"))](scene, length_m)
    site, palette = scene.at(z=length_m / 2, turn_deg=180 + dice.within(20)), scene.palette
    surface = palette.textured_wall() if dice.chance(0.3) else None
    wall(site, 20, wall_style(scene, scene.ceiling_m or dice.uniform(2, 6), surface))
    if dice.chance(0.2):
        door(site.at(dice.within(1)))
    scene.subjects.clear()
    site.mark("wall", 2)


def _place_with_people(scene: Scene) -> None:
    place = scene.dice.weighted({"street": 3, "open_ground": 4, "backdrop": 2, "shop": 1})
    PLACES[place](scene, 10)
    crowd(scene, 3)


def _room_of_tables(scene: Scene) -> None:
    for z in (1.2, 3.2, 5.2, 7.2):
        laden_table(scene.at(z=z, turn_deg=scene.dice.choice((0, 180))))
    PLACES[scene.dice.choice(("room", "office"))](scene, 9)


MIXES = {
    "general": Mix(_any_place, any_camera, 0.1),
    "walking": Mix(_place_with_hazards, walking_camera, 0.3),
    "last-steps": Mix(_things_in_the_way, last_steps_camera, 0.1),
    "clear-ways": Mix(_clear_way, clear_way_camera, 0.1),
    "wide-walls": Mix(_wide_wall, wall_camera, 0.05),
    "people": Mix(_place_with_people, person_camera, 0),
    "tables": Mix(_room_of_tables, table_camera, 0),
}
