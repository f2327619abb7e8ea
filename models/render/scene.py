"""A place being built: what is in it, which floor is taken, and what is worth a close look."""

import math
from collections import defaultdict
from dataclasses import dataclass, replace
from enum import IntFlag
from typing import NamedTuple

import numpy as np

from render.dice import Dice
from render.library import Library
from render.lighting import Lighting
from render.mesh import Mesh
from render.shapes import BOX, Shape, Solid, merge
from render.surfaces import Palette, Surface
from render.transforms import Vector, about_y, shift


class Tag(IntFlag):
    NONE = 0
    PERSON = 1
    OBSTACLE = 2  # The thing that a trial walk heads for.


class Area(NamedTuple):
    """A rectangle of floor."""

    x0: float
    x1: float
    z0: float
    z1: float

    def overlaps(self, other: "Area") -> bool:
        return (
            self.x0 < other.x1 and other.x0 < self.x1 and self.z0 < other.z1 and other.z0 < self.z1
        )


class Subject(NamedTuple):
    """Something to point a camera at."""

    kind: str
    x: float
    z: float
    height_m: float
    radius_m: float
    facing_deg: float


class Thing(NamedTuple):
    mesh: Mesh
    matrix: np.ndarray
    surfaces: list[Surface]  # One for each part. Without a picture, the part keeps its own.
    tag: Tag
    casts_shadow: bool


class Scene:
    def __init__(self, library: Library, dice: Dice, game_like: bool = False) -> None:
        self.library = library
        self.dice = dice
        self.palette = Palette(library, dice, game_like)
        self.lighting = Lighting(library.picture("outdoor_panorama", dice))
        self.walkable = Area(0, 0, 0, 0)
        self.ceiling_m: float | None = None
        self.lane: Area | None = None  # Floor that furnishing leaves clear.
        self.doorways_z: list[float] = []  # Where walls with a doorway cross an indoor place.
        self.taken: list[Area] = []
        self.subjects: list[Subject] = []
        self.models: list[Thing] = []
        self.solids: dict[tuple[Tag, bool], list[Solid]] = defaultdict(list)

    def at(self, x: float = 0, y: float = 0, z: float = 0, turn_deg: float = 0) -> "Site":
        return Site(self, shift(x, y, z) @ about_y(turn_deg))

    def anywhere(self, area: Area | None = None) -> "Site":
        x0, x1, z0, z1 = area or self.walkable
        dice = self.dice
        turn_deg = dice.turn_deg() if dice.chance(0.5) else 90 * dice.randrange(4)
        return self.at(dice.uniform(x0, x1), 0, dice.uniform(z0, z1), turn_deg)

    def can_stand(self, x: float, z: float) -> bool:
        feet = Area(x - 0.15, x + 0.15, z - 0.15, z + 0.15)
        return Area(x, x, z, z).overlaps(self.walkable) and not any(map(feet.overlaps, self.taken))

    def things(self) -> list[Thing]:
        """The models, and the solids merged into one mesh for each finish."""
        things = list(self.models)
        for (tag, casts_shadow), solids in self.solids.items():
            by_finish = defaultdict(list)
            for solid in solids:
                look = solid.surface
                by_finish[look.picture, round(look.gloss * 4), look.dyed, look.shading].append(
                    solid
                )
            for alike in by_finish.values():
                finish = replace(alike[0].surface, colour=(1, 1, 1), tile_m=None)
                things.append(Thing(merge(alike), np.eye(4), [finish], tag, casts_shadow))
        return things


@dataclass(frozen=True)
class Site:
    """A spot in a scene to build on. What is built there faces the site's +z."""

    scene: Scene
    matrix: np.ndarray
    tag: Tag = Tag.NONE
    casts_shadow: bool = True

    @property
    def dice(self) -> Dice:
        return self.scene.dice

    @property
    def palette(self) -> Palette:
        return self.scene.palette

    def moved(self, matrix: np.ndarray) -> "Site":
        return Site(self.scene, self.matrix @ matrix, self.tag, self.casts_shadow)

    def at(self, x: float = 0, y: float = 0, z: float = 0, turn_deg: float = 0) -> "Site":
        return self.moved(shift(x, y, z) @ about_y(turn_deg))

    def tagged(self, tag: Tag) -> "Site":
        return replace(self, tag=self.tag | tag)

    def shadowless(self) -> "Site":
        return replace(self, casts_shadow=False)

    def solid(self, shape: Shape, surface: Surface, size: Vector, foot: Vector = (0, 0, 0)) -> None:
        """`foot` is the middle of the shape's underside."""
        centre = (foot[0], foot[1] + size[1] / 2, foot[2])
        solid = Solid(shape, surface, self.matrix, centre, size)
        self.scene.solids[self.tag, self.casts_shadow].append(solid)

    def box(self, surface: Surface, size: Vector, foot: Vector = (0, 0, 0)) -> None:
        self.solid(BOX, surface, size, foot)

    def model(self, mesh: Mesh, surfaces: list[Surface]) -> None:
        self.scene.models.append(Thing(mesh, self.matrix, surfaces, self.tag, self.casts_shadow))

    def footprint(self, width_m: float, depth_m: float) -> Area:
        (cos, _, sin, x), _, (*_, z), _ = self.matrix.tolist()
        half_x = (abs(cos) * width_m + abs(sin) * depth_m) / 2
        half_z = (abs(sin) * width_m + abs(cos) * depth_m) / 2
        return Area(x - half_x, x + half_x, z - half_z, z + half_z)

    def claim(self, kind: str, size: Vector) -> bool:
        """Takes the floor here for a subject, if it is free. A trial's obstacle always fits."""
        scene, area = self.scene, self.footprint(size[0], size[2])
        in_lane = scene.lane is not None and area.overlaps(scene.lane)
        if Tag.OBSTACLE not in self.tag and (in_lane or any(map(area.overlaps, scene.taken))):
            return False
        scene.taken.append(area)
        self.mark(kind, size[1], size[2] / 2)
        return True

    def mark(self, kind: str, height_m: float, radius_m: float = 0) -> None:
        (cos, _, sin, x), _, (*_, z), _ = self.matrix.tolist()
        facing_deg = math.degrees(math.atan2(sin, cos))
        self.scene.subjects.append(Subject(kind, x, z, height_m, radius_m, facing_deg))
