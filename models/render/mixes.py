"""The mixes of training views: which scenes are built, and where they are seen from."""

from collections.abc import Callable
from typing import NamedTuple

from render.camera import Camera
from render.places import PLACES, hazards
from render.places.furniture import laden_table, stand_model
from render.scene import Area, Scene
from render.viewpoints import any_camera, table_camera, walking_camera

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


class Mix(NamedTuple):
    build: Callable[[Scene], str]  # Returns the kind of place.
    camera: Callable[[Scene, int], Camera | None]
    game_like_share: float


def _any_place(scene: Scene) -> str:
    dice = scene.dice
    place = dice.weighted({name: mix[0] for name, mix in PLACE_MIX.items()})
    length_m = dice.uniform(*PLACE_MIX[place][1:])
    if dice.chance(0.55):
        half_width_m = dice.uniform(0.4, 0.8)
        scene.lane = Area(-half_width_m, half_width_m, 0, length_m - dice.uniform(0, 2))
    if length_m > 5 and dice.chance(0.35):
        scene.doorways_z = [dice.uniform(2, length_m - 2)]
    PLACES[place](scene, length_m)
    return place


def _place_with_hazards(scene: Scene) -> str:
    place = _any_place(scene)
    for hazard in (hazards.pole, hazards.low_box, hazards.low_box, hazards.head_height_sign):
        hazard(scene.anywhere())
    for _ in range(2):
        stand_model(scene.anywhere(), "chair")
    return place


def _room_of_tables(scene: Scene) -> str:
    for z in (1.2, 3.2, 5.2, 7.2):
        laden_table(scene.at(z=z, turn_deg=scene.dice.choice((0, 180))))
    PLACES[scene.dice.choice(("room", "office"))](scene, 9)
    return "tables"


MIXES = {
    "general": Mix(_any_place, any_camera, 0.1),
    "walking": Mix(_place_with_hazards, walking_camera, 0.3),
    "tables": Mix(_room_of_tables, table_camera, 0),
}
