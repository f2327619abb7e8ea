"""Things to walk into or trip over: poles, boxes, signs, cones, barriers, fences and stairs."""

from dataclasses import replace

from render.scene import Site, Tag
from render.shapes import BALL, BOX, CYLINDER, TAPER
from render.surfaces import Surface
from render.transforms import about_x

WARNING_COLOURS = ((0.95, 0.35, 0.08), (0.8, 0.1, 0.1), (0.92, 0.78, 0.1))


def pole(site: Site) -> None:
    """A signpost, lamp post, bollard or pillar."""
    dice, palette = site.dice, site.palette
    is_bollard = dice.chance(0.25)
    width_m = dice.uniform(0.09, 0.22) if is_bollard else dice.log_uniform(0.06, 0.3)
    height_m = (
        dice.uniform(0.8, 1.15) if is_bollard else site.scene.ceiling_m or dice.uniform(2.6, 6)
    )
    if not site.claim("hazard", (width_m, height_m, width_m)):
        return
    rough = palette.material(dice.choice(("concrete", "wood")))
    surface = dice.choice((palette.metal(), palette.metal(), palette.paint(), rough))
    shape = CYLINDER if dice.chance(0.8) else BOX
    site.solid(shape, surface, (width_m, height_m, width_m))
    if dice.chance(0.4):
        site.solid(shape, surface, (width_m * 1.4, dice.uniform(0.03, 0.7), width_m * 1.4))
    if dice.chance(0.3):
        band = (width_m + 0.006, dice.uniform(0.05, 0.15), width_m + 0.006)
        site.solid(
            shape, palette.paint(), band, (0, min(height_m - 0.2, dice.uniform(0.7, 1.6)), 0)
        )
    if is_bollard:
        site.solid(BALL, surface, (width_m, width_m, width_m), (0, height_m - width_m / 2, 0))
    elif site.scene.ceiling_m is None and dice.chance(0.5):
        site.box(palette.printed("sign"), (0.5, 0.55, 0.01), (0, 2.1, width_m / 2))


def low_box(site: Site) -> None:
    dice, palette = site.dice, site.palette
    width_m, height_m, depth_m = (
        dice.uniform(0.3, 0.8),
        dice.uniform(0.2, 0.55),
        dice.uniform(0.3, 0.6),
    )
    if not site.claim("hazard", (width_m, height_m, depth_m)):
        return
    shade = dice.uniform(0.75, 1.2)
    cardboard = Surface((0.66 * shade, 0.51 * shade, 0.34 * shade))
    rough = palette.material(dice.choice(("wood", "concrete", "fabric")))
    surface = dice.choice((cardboard, cardboard, palette.paint(), rough, palette.printed("poster")))
    site.box(surface, (width_m, height_m, depth_m))
    if surface is cardboard:
        tape = Surface((0.6, 0.45, 0.25), gloss=0.5)
        site.box(tape, (0.05, 0.08, depth_m + 0.004), (0, height_m - 0.078, 0))
        site.box(palette.printed("page"), (0.1, 0.08, depth_m + 0.004), (width_m / 4, 0.06, 0))


def head_height_sign(site: Site) -> None:
    """Hangs from the ceiling, or from a post well to one side."""
    dice, metal = site.dice, site.palette.metal()
    width_m, height_m, foot_m = (
        dice.uniform(0.5, 1.1),
        dice.uniform(0.3, 0.6),
        dice.uniform(1.35, 1.65),
    )
    if not site.claim("sign", (width_m, foot_m + height_m, 0.1)):
        return
    site.box(site.palette.printed("sign"), (width_m, height_m, 0.04), (0, foot_m, 0))
    support, top_m = replace(site, tag=Tag.NONE), foot_m + height_m
    if site.scene.ceiling_m:
        for x in (-0.4 * width_m, 0.4 * width_m):
            support.box(metal, (0.012, site.scene.ceiling_m - top_m, 0.012), (x, top_m, 0))
        return
    post_x = dice.side() * (width_m / 2 + 0.45)
    support.solid(CYLINDER, metal, (0.08, top_m + 0.3, 0.08), (post_x, 0, 0))
    support.box(metal, (width_m + 0.45, 0.04, 0.03), (0.225 * post_x / abs(post_x), top_m, 0))


def cone(site: Site) -> None:
    """A traffic cone or a roadworks drum."""
    is_drum = site.dice.chance(0.3)
    width_m, band_m = (0.5, 0.19) if is_drum else (0.28, site.dice.uniform(0.15, 0.23))
    if not site.claim("hazard", (width_m + 0.1, band_m * 4, width_m + 0.1)):
        return
    stripes = (Surface(WARNING_COLOURS[0], gloss=0.3), site.palette.white())
    site.box(Surface((0.12, 0.12, 0.12)), (width_m + 0.1, 0.035, width_m + 0.1))
    for band in range(5 if is_drum else 4):
        across_m = width_m * (0.96 if is_drum else 0.66) ** band
        size, foot = (across_m, band_m, across_m), (0, band * band_m, 0)
        site.solid(CYLINDER if is_drum else TAPER, stripes[band % 2], size, foot)


def barrier(site: Site) -> None:
    dice = site.dice
    stripes = (Surface(dice.choice(WARNING_COLOURS)), site.palette.white())
    count, height_m = dice.randint(5, 10), dice.uniform(0.9, 1.2)
    if not site.claim("hazard", (count * 0.2, height_m, 0.4)):
        return
    for side in (-1, 1):
        site.box(stripes[1], (0.05, height_m, 0.05), (side * count * 0.1, 0, 0))
        site.box(Surface(dice.grey(0.1, 0.3)), (0.14, 0.07, 0.45), (side * count * 0.1, 0, 0))
    for rail in range(dice.randint(1, 3)):
        for stripe in range(count):
            foot = ((stripe + 0.5 - count / 2) * 0.2, height_m - 0.2 - 0.32 * rail, 0)
            site.box(stripes[(stripe + rail) % 2], (0.2, 0.18, 0.03), foot)


def sandwich_board(site: Site) -> None:
    width_m, height_m = site.dice.uniform(0.5, 0.9), site.dice.uniform(0.8, 1.2)
    if site.claim("hazard", (width_m, height_m, 0.5)):
        face = site.palette.printed(site.dice.choice(("sign", "poster")))
        for side in (-1, 1):
            leaning = site.at(z=side * height_m * 0.22).moved(about_x(-side * 12))
            leaning.box(face, (width_m, height_m, 0.025))


def fence(site: Site, length_m: float) -> None:
    dice = site.dice
    is_wooden, height_m = dice.chance(0.4), dice.uniform(0.9, 1.9)
    if not site.claim("wall", (length_m, height_m, 0.08)):
        return
    surface = site.palette.joinery() if is_wooden else site.palette.metal()
    bar_m = dice.uniform(0.07, 0.125) if is_wooden else 0.02
    for bar in range(int(length_m / 0.13) + 1):
        site.box(surface, (bar_m, height_m, 0.02), (bar * 0.13 - length_m / 2, 0, 0))
    for y in (0.15, height_m - 0.12):
        site.box(surface, (length_m, 0.045, 0.04), (0, y, 0))


def stairs(site: Site) -> None:
    """A flight that climbs away from the site's front."""
    dice, palette = site.dice, site.palette
    steps, width_m = dice.randint(3, 12), dice.uniform(0.9, 2.2)
    rise_m, going_m = dice.uniform(0.15, 0.19), dice.uniform(0.26, 0.31)
    depth_m = steps * going_m
    if not site.claim("stairs", (width_m, steps * rise_m, depth_m)):
        return
    tread = palette.floor() if site.scene.ceiling_m else palette.pavement()
    riser, rail = tread if dice.chance(0.6) else palette.white(), palette.metal()
    for step in range(steps):
        z, top_m = depth_m / 2 - (step + 0.5) * going_m, (step + 1) * rise_m
        site.box(riser, (width_m, top_m - 0.03, going_m), (0, 0, z))
        site.box(tread, (width_m + 0.02, 0.03, going_m + 0.03), (0, top_m - 0.03, z))
        site.box(rail, (0.025, 0.9, 0.025), (width_m / 2 - 0.04, top_m, z))
    handrail = site.at(width_m / 2 - 0.04, 0.88 + (steps + 1) * rise_m / 2)
    handrail.moved(about_x(52 * rise_m / going_m)).box(rail, (0.05, 0.05, depth_m * 1.15))
