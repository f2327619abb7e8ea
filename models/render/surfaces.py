"""What things are made of: paint, and photographed materials at about their true size."""

import colorsys
from dataclasses import dataclass, replace
from enum import IntEnum

from render.dice import Colour, Dice
from render.library import Library
from render.mesh import Picture

# The sources give no sizes, so each kind repeats over the range usual for its photographs.
TILE_RANGES_M = {
    "asphalt": (1.8, 3.2),
    "brick": (1.3, 2.4),
    "carpet": (0.5, 1.4),
    "concrete": (1.2, 2.8),
    "fabric": (0.2, 0.6),
    "floorboards": (1.3, 2.2),
    "grass": (1.0, 2.0),
    "paving": (1.4, 2.4),
    "tiles": (1.0, 2.4),
    "wood": (0.6, 1.3),
}


class Shading(IntEnum):
    LIT = 0
    GLOWING = 1
    WINDOW = 2  # Shows the panorama, at the pane's depth.
    BACKDROP = 3  # Shows the panorama's own ground, and takes shadows.


@dataclass(frozen=True)
class Surface:
    colour: Colour = (1, 1, 1)
    picture: Picture | None = None
    tile_m: float | None = None  # None stretches the picture over each face.
    gloss: float = 0.1
    dyed: bool = False  # Keeps only the picture's fine shading, under `colour`.
    shading: Shading = Shading.LIT


class Palette:
    def __init__(self, library: Library, dice: Dice, game_like: bool) -> None:
        self._library = library
        self._dice = dice
        self._game_like = game_like

    def material(self, kind: str, gloss: float = 0.05) -> Surface:
        dice = self._dice
        if self._game_like and dice.chance(0.5):
            return Surface(dice.colour((0.05, 0.5), (0.35, 0.85)))
        picture = self._library.picture(kind, dice)
        surface = Surface(dice.grey(0.85, 1.2), picture, dice.uniform(*TILE_RANGES_M[kind]), gloss)
        if kind in ("carpet", "fabric", "tiles") and dice.chance(0.65):
            return replace(surface, colour=dice.colour((0, 0.35), (0.25, 0.85)), dyed=True)
        if kind in ("asphalt", "concrete", "paving", "brick") and dice.chance(0.25):
            return replace(surface, colour=dice.grey(0.35, 0.8), dyed=True)
        return surface

    def printed(self, kind: str) -> Surface:
        return Surface(picture=self._library.picture(kind, self._dice), gloss=0.2)

    def paint(self) -> Surface:
        return Surface(self._dice.made_colour(), gloss=self._dice.uniform(0.05, 0.6))

    def metal(self) -> Surface:
        return Surface(self._dice.grey(0.1, 0.75), gloss=self._dice.uniform(0.3, 0.9))

    def white(self) -> Surface:
        return Surface(self._dice.grey(0.8, 0.95), gloss=self._dice.uniform(0, 0.4))

    def joinery(self) -> Surface:
        if self._dice.chance(0.5):
            return self.material("wood", self._dice.uniform(0.1, 0.6))
        return self.white() if self._dice.chance(0.5) else self.paint()

    def plain_wall(self) -> Surface:
        dice = self._dice
        if dice.chance(0.25):
            return Surface(dice.colour((0.1, 0.55), (0.4, 0.9)))
        hue = dice.uniform(0.06, 0.17)
        return Surface(colorsys.hsv_to_rgb(hue, dice.uniform(0, 0.18), dice.uniform(0.7, 0.95)))

    def textured_wall(self) -> Surface:
        kinds = {"brick": 4, "concrete": 3, "tiles": 1.5, "wood": 1, "fabric": 0.7}
        return self.material(self._dice.weighted(kinds))

    def wall(self) -> Surface:
        return self.plain_wall() if self._dice.chance(0.7) else self.textured_wall()

    def floor(self) -> Surface:
        dice = self._dice
        kind = dice.weighted({"floorboards": 3, "carpet": 3, "tiles": 2.5, "concrete": 1.2})
        gloss = 0 if kind == "carpet" else dice.uniform(0.1, 0.85)
        if dice.chance(0.14):
            return Surface(dice.colour((0, 0.3), (0.3, 0.8)), gloss=gloss)
        return self.material(kind, gloss)

    def pavement(self) -> Surface:
        return self.material(self._dice.weighted({"paving": 5, "concrete": 3, "asphalt": 2}))
