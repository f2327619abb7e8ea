"""Furniture and the clutter on it: packed models, and pieces built to common sizes."""

from dataclasses import replace

from render.mesh import NO_TEXTURE, Mesh
from render.scene import Site
from render.shapes import BOX, CYLINDER
from render.surfaces import Shading, Surface

CORNERS = ((-1, -1), (-1, 1), (1, -1), (1, 1))


def put_model(site: Site, mesh: Mesh, gloss: float | None = None) -> None:
    """The model as it came, or in another colour."""
    dice = site.dice
    plain = Surface(dice.grey(0.75, 1.05), gloss=gloss or dice.uniform(0, 0.5))
    if dice.chance(0.7):
        site.model(mesh, [plain] * len(mesh.parts))
        return
    tinted = replace(plain, colour=dice.colour((0, 0.6), (0.25, 0.9)))
    site.model(mesh, [replace(tinted, dyed=slot != NO_TEXTURE) for *_, slot in mesh.parts.tolist()])


def stand_model(site: Site, kind: str, against_wall: bool = False) -> None:
    mesh = site.scene.library.mesh(kind, site.dice)
    if against_wall:
        site = site.at(z=mesh.size_m[2] / 2 + 0.03)
    if site.claim("chair" if kind == "chair" else "furniture", tuple(mesh.size_m)):
        put_model(site, mesh, 0.7 if kind == "vehicle" else None)


def _computer(site: Site) -> None:
    dice = site.dice
    case = Surface(dice.grey(0.06, 0.2) if dice.chance(0.75) else dice.grey(0.6, 0.9), gloss=0.3)
    width_m = dice.uniform(0.38, 0.62)
    height_m = width_m * dice.uniform(0.58, 0.8)
    lit = replace(site.palette.printed(dice.choice(("poster", "page"))), shading=Shading.GLOWING)
    screen = replace(lit, colour=dice.grey(0.3, 0.55))
    site.box(case, (0.22, 0.015, 0.17))
    site.box(case, (0.06, 0.2, 0.03), (0, 0, -0.03))
    site.box(case, (width_m, height_m, 0.035), (0, 0.11, 0))
    site.box(
        screen if dice.chance(0.4) else Surface(dice.grey(0.04, 0.12), gloss=0.6),
        (width_m - 0.035, height_m - 0.04, 0.004),
        (0, 0.13, 0.018),
    )
    keyboard = site.at(dice.within(0.1), 0, 0.27, dice.within(12))
    keyboard.box(case, (0.44, 0.015, 0.15))
    keyboard.box(case, (0.06, 0.03, 0.1), (0.32, 0, 0))
    keys = Surface(dice.grey())
    for key in range(36):
        foot = (key % 12 * 0.034 - 0.187, 0.015, key // 12 * 0.04 - 0.04)
        keyboard.box(keys, (0.027, 0.007, 0.03), foot)


def small_thing(site: Site) -> None:
    dice, palette = site.dice, site.palette
    kind = dice.weighted({"model": 6, "paper": 2, "books": 1.5, "cup": 1})
    if kind == "model":
        put_model(site, site.scene.library.mesh("clutter", dice))
    elif kind == "paper":
        site.box(palette.printed("page"), (0.21, dice.uniform(0.001, 0.01), 0.297))
    elif kind == "cup":
        site.solid(CYLINDER, palette.paint(), (0.075, dice.uniform(0.09, 0.24), 0.075))
    else:
        for book in range(dice.randint(1, 4)):
            lying = site.at(y=0.03 * book, turn_deg=dice.within(15))
            lying.box(palette.printed("poster"), (0.17, 0.03, 0.24))


def clutter(top: Site, width_m: float, depth_m: float) -> None:
    dice = top.dice
    for _ in range(round(width_m * depth_m * dice.choice((0, 2, 5, 9)))):
        x, z = dice.within(width_m * 0.4), dice.within(depth_m * 0.35)
        small_thing(top.at(x, 0, z, dice.turn_deg()))


def _built_table(site: Site, width_m: float, height_m: float, depth_m: float) -> None:
    dice, top = site.dice, site.palette.joinery()
    legs = top if dice.chance(0.5) else site.palette.metal()
    thickness_m, leg_m = dice.uniform(0.02, 0.05), dice.uniform(0.03, 0.07)
    under_m, shape = height_m - thickness_m, dice.choice((BOX, CYLINDER))
    site.box(top, (width_m, thickness_m, depth_m), (0, under_m, 0))
    for x, z in CORNERS:
        foot = (x * (width_m / 2 - 0.06), 0, z * (depth_m / 2 - 0.06))
        site.solid(shape, legs, (leg_m, under_m, leg_m), foot)
    if dice.chance(0.3):
        site.box(top, (0.4, under_m - 0.05, depth_m - 0.1), (width_m / 2 - 0.3, 0.04, 0))


def table(site: Site, is_desk: bool = False, with_chairs: bool = True) -> None:
    dice = site.dice
    mesh = site.scene.library.mesh("table", dice) if dice.chance(0.45) else None
    built = (dice.uniform(0.8, 2), dice.uniform(0.71, 0.77), dice.uniform(0.6, 1))
    width_m, height_m, depth_m = built if mesh is None else mesh.size_m.tolist()
    if not site.claim("table", (width_m, height_m, depth_m)):
        return
    if mesh is None:
        _built_table(site, width_m, height_m, depth_m)
    else:
        put_model(site, mesh)
    clutter(site.at(y=height_m), width_m, depth_m)
    if is_desk:
        _computer(site.at(dice.within(width_m / 4), height_m, -depth_m / 5, dice.within(20)))
    for _ in range(dice.randint(0, 3) if with_chairs else 0):
        beside = site.at(turn_deg=dice.choice((0, 180)))
        seat = beside.at(dice.within(width_m / 2), 0, depth_m / 2 + 0.42, 180 + dice.within(30))
        stand_model(seat, "chair")


def laden_table(site: Site) -> None:
    """A table or counter with things crowded about its middle."""
    dice = site.dice
    size = width_m, height_m, depth_m = (
        dice.uniform(1.1, 2.2),
        dice.uniform(0.7, 0.92),
        dice.uniform(0.75, 1.5),
    )
    if not site.claim("laden table", size):
        return
    _built_table(site, *size)
    if dice.chance(0.25):
        cover = site.palette.material(dice.choice(("fabric", "concrete")), gloss=0.2)
        site.box(cover, (width_m + 0.01, 0.05, depth_m + 0.01), (0, height_m - 0.048, 0))
    top = site.at(y=height_m + 0.002)
    for spot in dice.sample(range(15), dice.randint(3, 13)):
        x, z = (spot % 5 - 2) * 0.21, (spot // 5 - 1) * 0.22
        small_thing(top.at(x + dice.within(0.06), 0, z + dice.within(0.06), dice.turn_deg()))
    if dice.chance(0.35):
        _computer(top.at(dice.within(0.3), 0, -0.3, dice.within(20)))


def _fill_shelf(shelf: Site, width_m: float, gap_m: float, covers: list[Surface]) -> None:
    dice, x = shelf.dice, -width_m / 2 + 0.03
    while x < width_m / 2 - 0.3:
        kind = dice.weighted({"books": 4, "packets": 3, "thing": 0.8, "gap": 1.2})
        end = x + dice.uniform(0.2, 0.3)
        if kind == "thing":
            small_thing(shelf.at(x + 0.12))
        packet = (dice.uniform(0.07, 0.2), gap_m * dice.uniform(0.4, 0.85), 0.16)
        cover, shape = dice.choice(covers), dice.choice((BOX, BOX, CYLINDER))
        while kind == "packets" and x < end:
            shelf.solid(shape, cover, packet, (x + packet[0] / 2, 0, 0.04))
            x += packet[0] + 0.008
        while kind == "books" and x < end:
            book = (dice.uniform(0.02, 0.065), min(gap_m - 0.03, dice.uniform(0.19, 0.31)), 0.2)
            shelf.box(
                Surface(dice.made_colour()), book, (x + book[0] / 2, 0, dice.uniform(0, 0.04))
            )
            x += book[0] + 0.002
        x = max(x, end)


def shelves(wall: Site) -> None:
    dice, wood = wall.dice, wall.palette.joinery()
    width_m, depth_m, gap_m = (
        dice.uniform(0.7, 1.5),
        dice.uniform(0.28, 0.45),
        dice.uniform(0.3, 0.4),
    )
    rows = dice.randint(3, 6)
    site, height_m = wall.at(z=depth_m / 2 + 0.02), rows * gap_m + 0.08
    if not site.claim("furniture", (width_m, height_m, depth_m)):
        return
    site.box(wood, (width_m, height_m, 0.01), (0, 0, -depth_m / 2))
    for side in (-1, 1):
        site.box(wood, (0.022, height_m + 0.003, depth_m + 0.004), (side * width_m / 2, 0, 0))
    covers = [wall.palette.printed(kind) for kind in ("poster", "sign")] + [wall.palette.paint()]
    for row in range(rows + 1):
        site.box(wood, (width_m, 0.022, depth_m), (0, 0.058 + row * gap_m, 0))
        if row < rows:
            _fill_shelf(site.at(y=0.08 + row * gap_m), width_m, gap_m, covers)


def cabinets(wall: Site) -> None:
    """A run of kitchen units, filing drawers, lockers or wardrobes."""
    dice, front, handle = wall.dice, wall.palette.joinery(), wall.palette.metal()
    count, unit_m, depth_m = dice.randint(1, 4), dice.uniform(0.4, 0.6), dice.uniform(0.42, 0.62)
    height_m = dice.choice((0.88, 0.88, dice.uniform(0.7, 1.4), dice.uniform(1.75, 2.1)))
    site, width_m = wall.at(z=depth_m / 2 + 0.02), count * unit_m
    if not site.claim("furniture", (width_m, height_m, depth_m + 0.03)):
        return
    site.box(front, (width_m, height_m, depth_m - 0.02))
    site.box(Surface((0.1, 0.1, 0.1)), (width_m - 0.01, height_m - 0.01, depth_m - 0.01))
    for unit in range(count):
        x, rows = (unit + 0.5) * unit_m - width_m / 2, dice.choice((1, 1, 2, 4))
        row_m = (height_m - 0.07) / rows
        for row in range(rows):
            y = 0.07 + row * row_m
            site.box(front, (unit_m - 0.007, row_m - 0.007, 0.02), (x, y, depth_m / 2))
            size = (0.014, 0.13, 0.03) if rows == 1 else (0.13, 0.014, 0.03)
            grip_x = x + (unit_m * 0.38 * (-1) ** unit if rows == 1 else 0)
            site.box(handle, size, (grip_x, y + min(0.95, row_m * 0.7), depth_m / 2 + 0.025))
    if height_m < 1.4:
        site.box(wall.palette.joinery(), (width_m + 0.02, 0.03, depth_m + 0.04), (0, height_m, 0))
        clutter(site.at(y=height_m + 0.03), width_m, depth_m)
        if height_m < 0.9 and dice.chance(0.5):
            for unit in range(count):
                wall.box(
                    front,
                    (unit_m - 0.008, 0.7, 0.33),
                    ((unit + 0.5) * unit_m - width_m / 2, 1.42, 0.17),
                )
