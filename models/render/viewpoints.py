"""Chooses where a training view is taken from: mostly a carried phone, often close to something."""

import math

from render.camera import Camera, Lens
from render.dice import Dice
from render.scene import Scene, Subject

# How often each kind of subject is chosen, and from how near and far.
SUBJECTS = {
    "person": (11.0, 0.45, 5.5),
    "table": (3.0, 0.2, 2.8),
    "furniture": (2.5, 0.35, 3.2),
    "chair": (1.0, 0.35, 3.2),
    "hazard": (3.5, 0.35, 3.5),
    "sign": (0.8, 0.4, 3.2),
    "stairs": (0.8, 0.3, 3.0),
    "wall": (2.4, 0.27, 3.0),
    "door": (1.4, 0.3, 3.2),
    "doorway": (2.0, 0.2, 3.5),
}
WIDE_VIEW_SHARE = 0.33
WALKED_AT = {
    "wall": 3.5,
    "door": 2,
    "hazard": 5,
    "person": 3.5,
    "furniture": 1.5,
    "chair": 3,
    "table": 4,
    "sign": 2,
    "doorway": 9,
    "stairs": 0.5,
}


def _lens(dice: Dice, long_side: int, portrait_share: float = 0.55) -> Lens:
    short_side = 2 * round(long_side * dice.choice((3 / 4, 3 / 4, 9 / 16)) / 2)
    fov_deg = dice.uniform(55, 83)
    if dice.chance(portrait_share):
        return Lens(short_side, long_side, fov_deg)
    return Lens(long_side, short_side, fov_deg)


def _carried_tilt_deg(dice: Dice) -> float:
    return dice.triangular(-8, 40, 6) if dice.chance(0.95) else dice.uniform(30, 60)


def _wide_view(scene: Scene) -> tuple[float, float, float]:
    """x, z and heading: along the place's length, or across it from anywhere."""
    dice, (x0, x1, z0, z1) = scene.dice, scene.walkable
    z = dice.uniform(z0, z1)
    if dice.chance(0.6):
        return dice.within(0.3), z, dice.gauss(0, 6) + (180 if z > z0 + (z1 - z0) * 0.6 else 0)
    x = dice.uniform(x0, x1)
    to_middle_deg = math.degrees(math.atan2((x0 + x1) / 2 - x, (z0 + z1) / 2 - z))
    return x, z, to_middle_deg + dice.gauss(0, 40)


def _subjects_of_one_kind(scene: Scene, odds: dict[str, float]) -> list[Subject]:
    present = {subject.kind for subject in scene.subjects}
    kind = scene.dice.weighted({kind: weight for kind, weight in odds.items() if kind in present})
    return [subject for subject in scene.subjects if subject.kind == kind]


def _away_from(subject: Subject, bearing_deg: float, away_m: float) -> tuple[float, float]:
    bearing = math.radians(bearing_deg)
    return subject.x + away_m * math.sin(bearing), subject.z + away_m * math.cos(bearing)


def _view_of(subject: Subject, dice: Dice, height_m: float) -> tuple[float, float, float, float]:
    """x, z, heading and tilt."""
    _, nearest_m, farthest_m = SUBJECTS[subject.kind]
    draw = dice.log_uniform if dice.chance(0.65) else dice.uniform
    away_m = subject.radius_m + draw(nearest_m, farthest_m)
    from_any_side = subject.kind in ("person", "hazard", "table") and dice.chance(0.6)
    bearing_deg = dice.turn_deg() if from_any_side else subject.facing_deg + dice.gauss(0, 22)
    x, z = _away_from(subject, bearing_deg, away_m)
    tilt_deg = _carried_tilt_deg(dice)
    if dice.chance(0.65 if subject.kind == "table" else 0.25):
        aim_m = min(subject.height_m, 1.9) * (
            1 if subject.kind == "table" else dice.uniform(0.4, 0.9)
        )
        tilt_deg = min(
            62, max(-15, math.degrees(math.atan2(height_m - aim_m, away_m)) + dice.within(8))
        )
    return x, z, bearing_deg + 180 + dice.gauss(0, dice.choice((4, 14))), tilt_deg


def any_camera(scene: Scene, long_side: int) -> Camera | None:
    """None if there seems to be nowhere to stand."""
    dice = scene.dice
    is_wide = not scene.subjects or dice.chance(WIDE_VIEW_SHARE)
    height_m = dice.uniform(0.9, 1.6) if dice.chance(0.8) else dice.uniform(0.35, 1.9)
    if scene.lighting.panorama_is_near:
        # A panorama's ground is true to scale only from about its tripod's height.
        is_wide, height_m = not scene.subjects, dice.uniform(1.15, 1.75)
    subjects = (
        []
        if is_wide
        else _subjects_of_one_kind(scene, {kind: row[0] for kind, row in SUBJECTS.items()})
    )
    for _ in range(40):
        if is_wide:
            x, z, heading_deg, tilt_deg = *_wide_view(scene), _carried_tilt_deg(dice)
        else:
            x, z, heading_deg, tilt_deg = _view_of(dice.choice(subjects), dice, height_m)
        if scene.can_stand(x, z):
            roll_deg = dice.gauss(0, dice.choice((1.5, 3, 7)))
            return Camera(_lens(dice, long_side), (x, height_m, z), heading_deg, tilt_deg, roll_deg)
    return None


def walking_camera(scene: Scene, long_side: int) -> Camera | None:
    """An upright phone, heading for something or along the way."""
    dice = scene.dice
    is_wide = not scene.subjects or dice.chance(0.25)
    subjects = [] if is_wide else _subjects_of_one_kind(scene, WALKED_AT)
    lowest_m = 1.15 if scene.lighting.panorama_is_near else 0.9
    for _ in range(40):
        x, z, heading_deg = _wide_view(scene)
        if subjects:
            subject = dice.choice(subjects)
            is_flat = subject.kind in ("wall", "door", "doorway", "sign")
            bearing_deg = subject.facing_deg + dice.gauss(0, 14 if is_flat else 70)
            x, z = _away_from(subject, bearing_deg, subject.radius_m + dice.triangular(0.2, 4, 0.8))
            heading_deg = bearing_deg + 180 + dice.gauss(0, 5)
        if scene.can_stand(x, z):
            position, lens = (x, dice.uniform(lowest_m, 1.5), z), _lens(dice, long_side, 1)
            return Camera(lens, position, heading_deg, dice.uniform(-2, 32), dice.gauss(0, 3))
    return None


def last_steps_camera(scene: Scene, long_side: int) -> Camera | None:
    """Near enough to need a warning, and often held low: a table is then seen edge on."""
    dice = scene.dice
    subject, bearing_deg = dice.choice(scene.subjects), dice.choice((0, 180)) + dice.gauss(0, 18)
    away_m = dice.uniform(0.6, 1.6) if dice.chance(0.7) else dice.uniform(1.6, 3.4)
    x, z = _away_from(subject, bearing_deg, subject.radius_m + away_m)
    position, heading_deg = (x, dice.triangular(0.88, 1.75, 0.88), z), bearing_deg + 180
    aim_deg = (heading_deg + dice.gauss(0, 8), dice.uniform(-2, 32), dice.gauss(0, 3))
    return Camera(_lens(dice, long_side, 1), position, *aim_deg) if scene.can_stand(x, z) else None


def clear_way_camera(scene: Scene, long_side: int) -> Camera:
    dice = scene.dice
    position = (dice.within(0.2), dice.uniform(0.9, 1.55), dice.uniform(0, 11))
    aim_deg = (dice.gauss(0, 3), dice.triangular(0, 34, 26), dice.gauss(0, 3))
    return Camera(_lens(dice, long_side, 1), position, *aim_deg)


def wall_camera(scene: Scene, long_side: int) -> Camera:
    dice, [wall] = scene.dice, scene.subjects
    position = (dice.within(0.4), dice.uniform(0.9, 1.55), wall.z - dice.uniform(0.6, 5))
    aim_deg = (dice.gauss(0, 8), dice.uniform(-2, 32), dice.gauss(0, 3))
    return Camera(_lens(dice, long_side, 1), position, *aim_deg)


def person_camera(scene: Scene, long_side: int) -> Camera | None:
    """From any height, so that a person's size gives the distance, not their place in the frame."""
    dice = scene.dice
    people = [subject for subject in scene.subjects if subject.kind == "person"]
    for subject in dice.sample(people, len(people)):
        bearing_deg = dice.turn_deg()
        x, z = _away_from(subject, bearing_deg, dice.log_uniform(0.7, 3.8))
        if scene.can_stand(x, z):
            position, lens = (x, dice.uniform(1.15, 2.05), z), _lens(dice, long_side, 0.35)
            heading_deg = bearing_deg + 180 + dice.gauss(0, 6)
            return Camera(lens, position, heading_deg, dice.gauss(7, 9), dice.gauss(0, 4))
    return None


def table_camera(scene: Scene, long_side: int) -> Camera:
    """Leaning over a table, whose top could be taken for a floor."""
    dice = scene.dice
    top = dice.choice([subject for subject in scene.subjects if subject.kind == "laden table"])
    away_m, tilt_deg, bearing_deg = dice.uniform(0.33, 1.25), dice.uniform(10, 70), dice.turn_deg()
    x, z = _away_from(top, bearing_deg, away_m * math.cos(math.radians(tilt_deg)))
    position = (x, top.height_m + 0.08 + away_m * math.sin(math.radians(tilt_deg)), z)
    heading_deg = bearing_deg + 180 + dice.gauss(0, 8)
    return Camera(_lens(dice, long_side, 0.4), position, heading_deg, tilt_deg, dice.gauss(0, 5))
