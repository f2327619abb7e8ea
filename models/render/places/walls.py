"""Walls and what is fixed to them. A wall's site is the middle of its foot, facing the room."""

from dataclasses import dataclass

from render.places.furniture import put_model
from render.scene import Scene, Site
from render.shapes import CYLINDER
from render.surfaces import Shading, Surface

THICKNESS_M = 0.12


@dataclass(frozen=True)
class WallStyle:
    height_m: float
    surface: Surface
    trim: Surface
    skirting_m: float
    dado: Surface | None


def wall_style(scene: Scene, height_m: float, surface: Surface | None = None) -> WallStyle:
    dice, palette = scene.dice, scene.palette
    dado = palette.wall() if surface is None and dice.chance(0.15) else None
    skirting_m = dice.uniform(0.06, 0.15) if dice.chance(0.8) else 0
    return WallStyle(height_m, surface or palette.wall(), palette.joinery(), skirting_m, dado)


def wall(site: Site, length_m: float, style: WallStyle) -> None:
    site = site.shadowless() if site.scene.ceiling_m else site
    middle = -THICKNESS_M / 2
    site.box(style.surface, (length_m, style.height_m, THICKNESS_M), (0, 0, middle))
    site.scene.taken.append(site.at(z=middle).footprint(length_m, THICKNESS_M))
    if style.skirting_m:
        site.box(
            style.trim, (length_m + 0.004, style.skirting_m, THICKNESS_M + 0.03), (0, 0, middle)
        )
    if style.dado:
        site.box(style.dado, (length_m + 0.002, 0.95, THICKNESS_M + 0.01), (0, 0, middle))
        site.box(style.trim, (length_m + 0.002, 0.05, THICKNESS_M + 0.03), (0, 0.95, middle))


def _frame(site: Site, trim: Surface, width_m: float, height_m: float, depth_m: float) -> None:
    for side in (-1, 1):
        site.box(trim, (0.07, height_m, depth_m), (side * (width_m / 2 + 0.03), 0, 0))
    site.box(trim, (width_m + 0.13, 0.07, depth_m), (0, height_m, 0))


def door(site: Site) -> None:
    dice, palette = site.dice, site.palette
    width_m, height_m = dice.uniform(0.76, 0.98), dice.uniform(1.98, 2.1)
    leaf, metal, side = palette.joinery(), palette.metal(), dice.side()
    site.mark("door", height_m)
    _frame(site, leaf if dice.chance(0.5) else palette.joinery(), width_m, height_m, 0.08)
    site.box(Surface((0.05, 0.05, 0.05)), (width_m, height_m, 0.036))
    site.box(leaf, (width_m - 0.022, height_m - 0.016, 0.046), (0, 0.01, 0))
    handle_x, handle_y = side * (width_m / 2 - 0.075), dice.uniform(0.95, 1.08)
    site.box(metal, (0.045, dice.uniform(0.05, 0.22), 0.06), (handle_x, handle_y - 0.04, 0))
    site.box(metal, (0.125, 0.02, 0.02), (handle_x - side * 0.045, handle_y, 0.07))
    style = dice.weighted({"flush": 4, "panelled": 3, "glazed": 2, "notice": 2})
    if style == "panelled":
        for x in (-0.2 * width_m, 0.2 * width_m):
            site.box(leaf, (width_m * 0.28, 0.62, 0.066), (x, 0.2, 0))
            site.box(leaf, (width_m * 0.28, 0.8, 0.066), (x, 1.05, 0))
    elif style == "glazed":
        glass = dice.choice(
            (Surface(shading=Shading.WINDOW), Surface(dice.grey(0.1, 0.4), gloss=1))
        )
        site.box(glass, (dice.uniform(0.15, 0.55), dice.uniform(0.5, 0.75), 0.052), (0, 1.15, 0))
        site.box(metal, (width_m - 0.05, 0.2, 0.052), (0, 0.02, 0))
    elif style == "notice":
        notice = palette.printed(dice.choice(("page", "sign")))
        site.box(notice, (0.21, dice.uniform(0.1, 0.3), 0.052), (0, 1.4, 0))


def partition(site: Site, left_m: float, right_m: float, style: WallStyle) -> None:
    """A wall that reaches `left_m` along -x and `right_m` along +x, with a doorway at the site."""
    gap_m, height_m = site.dice.uniform(0.85, 1.3), 2.05
    for side, reach_m in ((-1, left_m), (1, right_m)):
        if reach_m > gap_m / 2:
            wall(site.at(side * (reach_m + gap_m / 2) / 2), reach_m - gap_m / 2, style)
    inside = site.at(z=-THICKNESS_M / 2).shadowless()
    inside.box(
        style.surface, (gap_m, style.height_m - height_m, THICKNESS_M), (0, height_m + 0.01, 0)
    )
    _frame(inside, style.trim, gap_m, height_m, THICKNESS_M + 0.05)
    site.mark("doorway", height_m)


def window(site: Site) -> None:
    dice, trim = site.dice, site.palette.white()
    width_m, sill_m = dice.uniform(0.7, 1.4), dice.uniform(0.7, 1.05)
    height_m, pane = dice.uniform(2, 2.25) - sill_m, site.at(y=sill_m).shadowless()
    pane.box(Surface(shading=Shading.WINDOW), (width_m, height_m, 0.04))
    _frame(pane, trim, width_m, height_m, 0.09)
    pane.box(trim, (0.05, height_m, 0.07))
    pane.box(trim, (width_m + 0.2, 0.04, 0.2), (0, -0.04, 0))
    dressing = dice.weighted({"none": 2, "blind": 1, "curtains": 1})
    if dressing == "blind":
        for slat in range(int(height_m * dice.uniform(0.3, 1) / 0.05)):
            pane.box(trim, (width_m, 0.035, 0.01), (0, height_m - 0.05 * slat, 0.06))
    elif dressing == "curtains":
        cloth = site.palette.material("fabric")
        for fold in range(dice.randint(6, 16)):
            x = (-1) ** fold * (width_m / 2 + 0.12 - fold // 2 * 0.085)
            site.solid(CYLINDER, cloth, (0.1, 2.15, 0.08), (x, 0.15, 0.13))


def _picture(site: Site) -> None:
    dice = site.dice
    width_m, height_m = dice.uniform(0.3, 1), dice.uniform(0.35, 1)
    hung = site.at(y=dice.uniform(1.4, 1.65) - height_m / 2)
    printed = site.palette.printed(dice.weighted({"poster": 4, "sign": 1, "page": 1}))
    hung.box(printed, (width_m, height_m, 0.04))
    if dice.chance(0.6):
        hung.box(site.palette.joinery(), (width_m + 0.07, height_m + 0.07, 0.034), (0, -0.035, 0))


def _notice_board(site: Site) -> None:
    dice, palette = site.dice, site.palette
    site.box(palette.metal(), (1.34, 0.94, 0.034), (0, 1.03, 0))
    site.box(
        palette.white() if dice.chance(0.6) else palette.paint(), (1.3, 0.9, 0.04), (0, 1.05, 0)
    )
    for sheet in range(dice.randint(0, 5)):
        foot = (dice.within(0.5), dice.uniform(1.08, 1.62), 0.022 + sheet * 0.001)
        site.box(palette.printed(dice.choice(("page", "poster"))), (0.21, 0.297, 0.001), foot)


def _radiator(site: Site) -> None:
    enamel = site.palette.white()
    for rib in range(-site.dice.randint(5, 10), 9):
        site.box(enamel, (0.04, 0.6, 0.08), (rib * 0.055, 0.15, 0.07))


def _switch(site: Site) -> None:
    height_m = site.dice.choice((0.3, 1.15))
    site.box(site.palette.white(), (0.085, 0.085, 0.036), (0, height_m, 0))
    site.box(site.palette.paint(), (0.03, 0.04, 0.046), (0, height_m + 0.022, 0))


def _fitting(site: Site) -> None:
    mesh = site.scene.library.mesh("hanging", site.dice)
    _, height_m, depth_m = mesh.size_m
    put_model(site.at(y=max(0.1, 1.6 - height_m / 2), z=min(depth_m / 2, 0.2 - depth_m / 2)), mesh)


FIXTURES = {
    "door": door,
    "window": window,
    "picture": _picture,
    "board": _notice_board,
    "radiator": _radiator,
    "switch": _switch,
    "fitting": _fitting,
}


def decorate(site: Site, length_m: float, odds: dict[str, float]) -> None:
    """Fixes things along a wall. `odds` weighs the names in FIXTURES, and "bare"."""
    x = -length_m / 2 + site.dice.uniform(0.6, 1.2)
    while x < length_m / 2 - 0.55:
        name = site.dice.weighted(odds)
        site.at(x).mark("wall", 2)
        if name != "bare":
            FIXTURES[name](site.at(x))
        x += site.dice.uniform(1.4, 2.1)
