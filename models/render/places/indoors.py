"""Rooms, offices, shops and corridors."""

from collections.abc import Callable
from functools import partial

from render.lighting import LAMP_COUNT, room_light
from render.people import crowd
from render.places import hazards
from render.places.furniture import cabinets, shelves, small_thing, stand_model, table
from render.places.walls import WallStyle, decorate, partition, wall, wall_style
from render.scene import Area, Scene, Site
from render.surfaces import Shading, Surface

HOME_FIXTURES = {"bare": 3.0, "door": 2, "window": 2.5, "picture": 3, "switch": 1, "fitting": 1}
WORK_FIXTURES = {**HOME_FIXTURES, "picture": 1.5, "board": 2, "radiator": 0.7}
CORRIDOR_FIXTURES = {**WORK_FIXTURES, "bare": 6, "door": 7, "window": 1, "board": 1}

AGAINST_WALLS: dict[str, Callable[[Site], None]] = {
    "furniture": partial(stand_model, kind="furniture", against_wall=True),
    "chair": partial(stand_model, kind="chair", against_wall=True),
    "plant": partial(stand_model, kind="plant", against_wall=True),
    "desk": lambda site: table(site.at(z=0.53), is_desk=True),
    "box": lambda site: hazards.low_box(site.at(z=0.35)),
    "shelves": shelves,
    "cabinets": cabinets,
}
FREE_STANDING: dict[str, Callable[[Site], None]] = {
    "furniture": partial(stand_model, kind="furniture"),
    "chair": partial(stand_model, kind="chair"),
    "desk": partial(table, is_desk=True),
    "table": table,
    "shelves": shelves,
    "cabinets": cabinets,
    "dropped": small_thing,
    "box": hazards.low_box,
    "pole": hazards.pole,
    "sign": hazards.head_height_sign,
    "stairs": hazards.stairs,
}


def _ceiling(scene: Scene, height_m: float) -> None:
    dice, (x0, x1, z0, z1) = scene.dice, scene.walkable
    above = scene.at((x0 + x1) / 2, height_m, 0).shadowless()
    above.box(scene.palette.white(), (x1 - x0, 0.1, z1 - z0), (0, 0, (z0 + z1) / 2))
    panel = dice.choice(((0.6, 0.03, 0.6), (0.15, 0.06, 1.2), (1.2, 0.05, 0.2), (0.2, 0.05, 0.2)))
    for z in range(round(z0) + 1, round(z1), dice.randint(2, 4)):
        for x in (0,) if x1 - x0 < 4 else (-1.3, 1.3):
            above.box(Surface(shading=Shading.GLOWING), panel, (x, -panel[1], z))
    spots = [
        (dice.uniform(x0 + 0.4, x1 - 0.4), dice.uniform(1.6, height_m - 0.3), dice.uniform(z0, z1))
        for _ in range(LAMP_COUNT)
    ]
    scene.lighting = room_light(scene.lighting.panorama, dice, spots)


def _shell(
    scene: Scene, length_m: float, sides_m: tuple[float, float], fixtures: dict[str, float]
) -> list[tuple[Site, float]]:
    """Floor, ceiling and walls, `sides_m` each side of the walk. Returns walls and lengths."""
    dice = scene.dice
    x0, x1, z0, z1 = -dice.uniform(*sides_m), dice.uniform(*sides_m), -0.8, length_m
    middle_x, middle_z = (x0 + x1) / 2, (z0 + z1) / 2
    scene.walkable = Area(x0, x1, z0, z1)
    scene.ceiling_m = dice.uniform(2.4, 3.1) if x1 - x0 < 7 else dice.uniform(2.7, 4.5)
    style = wall_style(scene, scene.ceiling_m)
    floor = scene.at(middle_x, -0.1, middle_z, dice.choice((0, 90))).shadowless()
    floor.box(scene.palette.floor(), (60, 0.1, 60))
    _ceiling(scene, scene.ceiling_m)
    walls = [
        (scene.at(middle_x, 0, z0), x1 - x0),
        (scene.at(middle_x, 0, z1, 180), x1 - x0),
        (scene.at(x0, 0, middle_z, 90), z1 - z0),
        (scene.at(x1, 0, middle_z, -90), z1 - z0),
    ]
    for site, wall_m in walls:
        wall(site, wall_m, style if dice.chance(0.85) else wall_style(scene, scene.ceiling_m))
        decorate(site, wall_m, fixtures)
    _doorways(scene, style)
    return walls


def _doorways(scene: Scene, style: WallStyle) -> None:
    for z in scene.doorways_z:
        site = scene.at(0, 0, z, 180)
        partition(site, scene.walkable.x1, -scene.walkable.x0, style)


def _line_walls(walls: list[tuple[Site, float]], per_metre: float, odds: dict[str, float]) -> None:
    for site, length_m in walls:
        for _ in range(round(length_m * per_metre)):
            AGAINST_WALLS[site.dice.weighted(odds)](site.at(site.dice.within(length_m / 2 - 0.4)))


def _scatter(scene: Scene, per_square_metre: float, odds: dict[str, float]) -> None:
    x0, x1, z0, z1 = scene.walkable
    for _ in range(min(28, round((x1 - x0) * (z1 - z0) * per_square_metre))):
        FREE_STANDING[scene.dice.weighted(odds)](scene.anywhere())


def room(scene: Scene, length_m: float) -> None:
    dice = scene.dice
    walls = _shell(scene, length_m, (1.3, 3.2), HOME_FIXTURES)
    if dice.chance(0.4):
        rug = (dice.uniform(0.8, 2.4), 0.01, dice.uniform(1.2, 3))
        scene.anywhere().shadowless().box(scene.palette.material("carpet"), rug)
    crowd(scene, dice.choice((0, 0, 2, 3, 4)))
    beside_walls = {
        "furniture": 5,
        "cabinets": 2,
        "shelves": 1.3,
        "desk": 1,
        "chair": 1,
        "plant": 1,
    }
    _line_walls(walls, dice.uniform(0.4, 1.3), beside_walls)
    loose = {"table": 3, "chair": 2, "furniture": 2, "box": 1, "dropped": 1.5, "stairs": 0.5}
    _scatter(scene, dice.uniform(0.1, 0.5), loose)


def office(scene: Scene, length_m: float) -> None:
    dice = scene.dice
    walls = _shell(scene, length_m, (1.5, 4.5), WORK_FIXTURES)
    crowd(scene, dice.choice((0, 0, 2, 3, 5)))
    beside_walls = {"desk": 4, "cabinets": 2, "shelves": 2, "furniture": 1, "box": 1, "plant": 0.5}
    _line_walls(walls, dice.uniform(0.3, 0.9), beside_walls)
    loose = {"desk": 4, "table": 2, "chair": 2, "box": 1, "pole": 0.7, "cabinets": 0.6, "sign": 0.3}
    _scatter(scene, dice.uniform(0.05, 0.45), loose)


def shop(scene: Scene, length_m: float) -> None:
    dice = scene.dice
    walls = _shell(scene, length_m, (1.4, 5.5), WORK_FIXTURES)
    crowd(scene, dice.choice((0, 2, 4, 6)))
    _line_walls(walls, dice.uniform(0.1, 1), {"shelves": 5, "cabinets": 1, "plant": 0.5})
    loose = {
        "shelves": 3.0,
        "table": 2,
        "sign": 1,
        "pole": 2,
        "box": 2,
        "stairs": 1,
        "furniture": 1,
    }
    _scatter(scene, dice.uniform(0.04, 0.25), loose)


def corridor(scene: Scene, length_m: float) -> None:
    dice = scene.dice
    walls = _shell(scene, length_m, (0.7, 1.6), CORRIDOR_FIXTURES)
    crowd(scene, dice.choice((0, 0, 2, 4, 6)))
    beside_walls = {"chair": 2.0, "plant": 1, "box": 1, "cabinets": 1, "furniture": 1}
    _line_walls(walls, dice.uniform(0, 0.2), beside_walls)
    _scatter(scene, dice.uniform(0, 0.1), {"box": 2, "sign": 2, "stairs": 2, "pole": 1, "chair": 1})
