"""Streets, car parks and parks, and people standing in real panoramas."""

from collections.abc import Callable
from dataclasses import replace
from functools import partial

from render.lighting import daylight
from render.people import crowd
from render.places import hazards
from render.places.furniture import stand_model, table
from render.places.greenery import hedge, tree
from render.places.walls import door
from render.scene import Area, Scene, Site
from render.shapes import CYLINDER
from render.surfaces import Shading, Surface

GROUND_SIDE_M = 140

STREET_FURNITURE: dict[str, Callable[[Site], None]] = {
    "model": partial(stand_model, kind="street"),
    "plant": partial(stand_model, kind="plant"),
    "bush": lambda site: hedge(site, site.dice.uniform(0.7, 2)),
    "fence": lambda site: hazards.fence(site, site.dice.uniform(1.5, 4)),
    "pole": hazards.pole,
    "box": hazards.low_box,
    "sign": hazards.head_height_sign,
    "cone": hazards.cone,
    "barrier": hazards.barrier,
    "board": hazards.sandwich_board,
    "stairs": hazards.stairs,
    "table": table,
    "tree": tree,
}
FURNITURE_ODDS = dict.fromkeys(STREET_FURNITURE, 1.0) | {
    "pole": 5,
    "model": 3,
    "tree": 2,
    "cone": 2,
}


def _furnish(scene: Scene, area: Area, count: int) -> None:
    for _ in range(count):
        STREET_FURNITURE[scene.dice.weighted(FURNITURE_ODDS)](scene.anywhere(area))


def _ground(scene: Scene, surface: Surface, level_m: float = 0) -> None:
    scene.lighting = daylight(scene.lighting.panorama, scene.dice)
    scene.at(y=level_m - 0.1).shadowless().box(surface, (GROUND_SIDE_M, 0.1, GROUND_SIDE_M))


def flat_marks(scene: Scene, area: Area) -> None:
    """Covers and patches, which look like things but are only floor."""
    dice = scene.dice
    for index in range(dice.randint(0, 5)):
        site, thickness_m = scene.anywhere(area).shadowless(), 0.004 + index * 0.001
        if dice.chance(0.4):
            site.solid(CYLINDER, Surface(dice.grey(0.15, 0.4)), (0.6, thickness_m, 0.6))
        else:
            size = (dice.uniform(0.3, 1.2), thickness_m, dice.uniform(0.3, 1.5))
            site.box(scene.palette.pavement(), size)


def _building(site: Site, length_m: float) -> None:
    dice, palette = site.dice, site.palette
    storeys, trim = dice.randint(1, 4), palette.joinery()
    face = palette.material(dice.choice(("brick", "concrete")))
    face = palette.plain_wall() if dice.chance(0.2) else face
    site.box(face, (length_m, storeys * 3 + 0.7, 7), (0, -0.2, -3.5))
    site.scene.taken.append(site.at(z=-3.5).footprint(length_m, 7))
    if dice.chance(0.5):
        site.box(palette.material("concrete"), (length_m, dice.uniform(0.2, 0.6), 0.03))
    glass, is_shop = Surface(dice.grey(0.05, 0.3), gloss=1), dice.chance(0.35)
    bays = max(1, int(length_m / dice.uniform(2, 3)))
    for bay in range(bays):
        column = site.at((bay + 0.5) * length_m / bays - length_m / 2)
        column.mark("wall", 2)
        for storey in range(storeys):
            if storey == 0 and dice.chance(0.3):
                door(column)
                continue
            is_display = is_shop and storey == 0
            width_m, height_m, sill_m = (1.8, 1.9, 0.5) if is_display else (1, 1.35, 0.95)
            opening = column.at(y=storey * 3 + sill_m)
            opening.box(trim, (width_m + 0.14, height_m + 0.14, 0.06), (0, -0.07, 0))
            opening.box(glass, (width_m, height_m, 0.07))
            opening.box(trim, (0.05, height_m, 0.09))
            if is_display:
                opening.box(palette.printed("sign"), (width_m, 0.55, 0.15), (0, 2.1, 0))


def _frontage(scene: Scene, x: float, facing_deg: float, length_m: float, built_up: float) -> None:
    """Buildings and garden boundaries along one side of a street."""
    dice, z = scene.dice, -10.0
    while z < length_m + 14:
        plot_m = dice.uniform(5, 11)
        site = scene.at(x, 0, z + plot_m / 2, facing_deg)
        is_near = abs(x) < 5 and -5 < z < length_m
        odds = {"building": built_up, "open": 1, "wall": 1, "fence": is_near, "hedge": is_near}
        kind = dice.weighted(odds)
        if kind == "building":
            _building(site.at(z=-dice.choice((0, 0.2, dice.uniform(0, 4)))), plot_m)
        elif kind == "fence":
            hazards.fence(site, plot_m - 0.1)
        elif kind == "hedge":
            hedge(site.at(z=-0.5), plot_m - 0.1)
        elif kind == "wall":
            size = (plot_m - 0.1, dice.uniform(0.5, 2.2), 0.3)
            if site.at(z=-0.15).claim("wall", size):
                site.box(scene.palette.material("brick"), size, (0, 0, -0.15))
        z += plot_m


def street(scene: Scene, length_m: float) -> None:
    dice, palette, side = scene.dice, scene.palette, scene.dice.side()
    inner_m, kerb_m, road_m = dice.uniform(0.9, 2.4), dice.uniform(0.9, 2.8), dice.uniform(6, 11)
    drop_m = dice.uniform(0.08, 0.15)
    _ground(scene, palette.material("asphalt"), -drop_m)
    paving, kerb = palette.pavement(), palette.material("concrete")
    verge = palette.material("grass") if dice.chance(0.6) else paving
    flat = scene.at(y=-0.2).shadowless()
    for edge_m, away, width_m in ((kerb_m, -1, inner_m + kerb_m), (kerb_m + road_m, 1, 2.5)):
        flat.box(paving, (width_m, 0.2, 120), (side * (edge_m + away * width_m / 2), 0, 0))
        flat.box(kerb, (0.16, 0.205, 120), (side * edge_m, 0, 0))
        flat.box(verge, (40, 0.195, 120), (side * (edge_m + away * (width_m + 20)), 0, 0))
    road, line = scene.at(y=-drop_m), palette.white()
    for z in range(-12, 48, 5):
        road.shadowless().box(line, (0.12, 0.004, 2.2), (side * (kerb_m + road_m / 2), 0, z))
    built_up = dice.choice((0.3, 3, 12))
    _frontage(scene, -side * inner_m, side * 90, length_m, built_up)
    if dice.chance(0.6):
        _frontage(scene, side * (kerb_m + road_m + 2.5), -side * 90, length_m, built_up)
    for _ in range(dice.randint(0, 5)):
        x = side * (kerb_m + dice.choice((1.25, 1.25, road_m - 1.25)))
        stand_model(road.at(x, 0, dice.uniform(-4, length_m + 8), dice.choice((0, 180))), "vehicle")
    x0, x1 = sorted((-side * inner_m, side * kerb_m))
    scene.walkable = Area(x0, x1, -1, length_m)
    flat_marks(scene, Area(x0 + 0.7, x1 - 0.7, 0, length_m))
    crowd(scene, dice.choice((0, 2, 4, 6, 8)))
    kerbside_x = side * (kerb_m - 0.3)
    _furnish(scene, Area(kerbside_x, kerbside_x, -3, length_m + 8), dice.randint(1, 7))
    _furnish(scene, scene.walkable, dice.randint(0, 5))


def open_ground(scene: Scene, length_m: float) -> None:
    """A car park, a square or a park with a path."""
    dice, palette = scene.dice, scene.palette
    kind = dice.weighted({"asphalt": 2, "paving": 2, "concrete": 1, "grass": 1.5})
    _ground(scene, palette.material(kind))
    scene.walkable = Area(-6, 6, -1, length_m)
    flat = scene.at().shadowless()
    if kind == "grass":
        flat.box(palette.pavement(), (dice.uniform(1.5, 3.5), 0.003, 120))
    else:
        flat_marks(scene, scene.walkable)
    if dice.chance(0.5):
        _building(
            scene.at(dice.within(8), 0, length_m + dice.uniform(0, 12), 180), dice.uniform(8, 20)
        )
    if kind == "asphalt":
        line = palette.white()
        for bay in range(12):
            spot = flat.at((-1) ** bay * 5, 0, bay // 2 * 2.6, 90)
            spot.box(line, (0.1, 0.003, 4.8), (1.3, 0, 0))
            if dice.chance(0.4):
                stand_model(replace(spot, casts_shadow=True), "vehicle")
    crowd(scene, dice.choice((0, 2, 4, 6, 8)))
    _furnish(scene, scene.walkable, dice.randint(3, 14))
    for _ in range(dice.randint(0, 6)):
        tree(scene.anywhere(Area(-16, 16, -10, length_m + 14)))


def backdrop(scene: Scene, length_m: float) -> None:
    """People and things on a panorama's own ground. Most of the panorama's depth is unknown."""
    dice = scene.dice
    _ground(scene, Surface(shading=Shading.BACKDROP))
    if dice.chance(0.3):
        panorama = scene.library.picture("indoor_panorama", dice)
        scene.lighting = replace(
            scene.lighting, panorama=panorama, sun=(0.4, 0.4, 0.4), has_sky=False
        )
    scene.lighting = replace(scene.lighting, panorama_is_near=True)
    scene.walkable = Area(-5, 5, -1, length_m)
    crowd(scene, dice.randint(4, 8))
    for _ in range(dice.randint(0, 5)):
        name = dice.choice(("pole", "pole", "cone", "box", "model", "barrier", "board", "sign"))
        STREET_FURNITURE[name](scene.anywhere())
