"""Trees and hedges, as clouds of leafy cards."""

from render.scene import Site
from render.shapes import CARD, CYLINDER
from render.surfaces import Surface
from render.transforms import Vector, about_x


def _foliage(site: Site, reach: Vector, card_m: float, count: int) -> None:
    dice = site.dice
    leaves = site.scene.library.picture("leaves", dice)
    for _ in range(count):
        spot = site.at(*(dice.within(metres) for metres in reach)).at(turn_deg=dice.turn_deg())
        surface = Surface(dice.grey(0.6, 1.1), leaves)
        spot.moved(about_x(dice.within(60))).solid(
            CARD, surface, (card_m, card_m, 1), (0, -card_m / 2, 0)
        )


def tree(site: Site) -> None:
    dice = site.dice
    trunk_m, crown_m = dice.uniform(0.14, 0.55), dice.uniform(0.8, 1.8)
    if not site.claim("hazard", (trunk_m, 3, trunk_m)):
        return
    shade = dice.uniform(0.2, 0.5)
    bark = Surface(
        (shade, shade * 0.87, shade * 0.72),
        site.scene.library.picture("grass", dice),
        1.5,
        dyed=True,
    )
    site.solid(CYLINDER, bark, (trunk_m, 3.2 + crown_m, trunk_m))
    _foliage(site.at(y=3 + crown_m), (crown_m, crown_m * 0.8, crown_m), 1.5, round(crown_m * 36))


def hedge(site: Site, length_m: float) -> None:
    height_m = site.dice.uniform(0.6, 1.9)
    if site.claim("wall", (length_m, height_m, 0.9)):
        site.box(Surface((0.08, 0.13, 0.06)), (length_m - 0.2, height_m - 0.15, 0.35))
        reach = (length_m / 2, height_m / 2 - 0.1, 0.3)
        _foliage(site.at(y=height_m / 2), reach, 0.55, round(length_m * height_m * 26))
