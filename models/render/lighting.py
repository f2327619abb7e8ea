"""How a place is lit. Colours here are linear light."""

import math
from dataclasses import dataclass, field, replace

from render.dice import Colour, Dice
from render.mesh import Picture
from render.transforms import Vector

LAMP_COUNT = 3


@dataclass(frozen=True)
class Lighting:
    panorama: Picture
    panorama_turn: float = 0  # In whole turns.
    panorama_gain: float = 1
    panorama_is_near: bool = False  # Then only its sky and nearby ground have a known depth.
    has_sky: bool = True
    towards_sun: Vector = (0, 1, 0)  # Indoors the sun stands for the ceiling's lights.
    sun: Colour = (0, 0, 0)
    shadow_blur_m: float = 0.03
    from_above: Colour = (1, 1, 1)
    from_below: Colour = (0.5, 0.5, 0.5)
    brighter_side: Vector = (0, 0, 0)
    lamps: list[tuple[float, float, float, float]] = field(default_factory=list)  # x, y, z, power.
    shadow_strength: float = 1
    realism: float = 1  # At 0 there is no corner shade, dirt or reflection.


def _light(dice: Dice, low: float, high: float, warmth: float) -> Colour:
    level = dice.uniform(low, high)
    return (level * (1 + warmth), level, level * (1 - warmth))


def _direction(dice: Dice, lowest_deg: float, highest_deg: float) -> Vector:
    up, around = math.radians(dice.uniform(lowest_deg, highest_deg)), dice.uniform(0, math.tau)
    return (math.cos(up) * math.sin(around), math.sin(up), math.cos(up) * math.cos(around))


def daylight(panorama: Picture, dice: Dice) -> Lighting:
    sunny = dice.chance(0.5)
    weakest, strongest = (1.2, 3.0) if sunny else (0.2, 0.6)
    return Lighting(
        panorama,
        panorama_turn=dice.random(),
        panorama_gain=dice.uniform(0.8, 1.4),
        towards_sun=_direction(dice, 18, 75),
        sun=_light(dice, weakest, strongest, dice.uniform(0, 0.15)),
        shadow_blur_m=0.025 if sunny else dice.uniform(0.1, 0.25),
        from_above=_light(dice, *((0.45, 0.9) if sunny else (0.9, 1.4)), -dice.uniform(0, 0.15)),
        from_below=_light(dice, 0.2, 0.5, 0.05),
        brighter_side=(dice.within(0.3), 0, dice.within(0.3)),
    )


def room_light(panorama: Picture, dice: Dice, lamp_spots: list[Vector]) -> Lighting:
    warmth = dice.uniform(-0.05, 0.15)
    return Lighting(
        panorama,
        panorama_turn=dice.random(),
        panorama_gain=dice.log_uniform(1, 10),
        towards_sun=_direction(dice, 35, 85),
        sun=_light(dice, 0.15, 0.8, warmth),
        shadow_blur_m=dice.log_uniform(0.03, 0.2),
        from_above=_light(dice, 0.2, 0.65, warmth),
        from_below=_light(dice, 0.15, 0.45, warmth + 0.05),
        brighter_side=(dice.within(0.45), 0, dice.within(0.45)),
        lamps=[(*spot, dice.log_uniform(0.3, 3.5)) for spot in lamp_spots],
    )


def game_light(lighting: Lighting, dice: Dice) -> Lighting:
    """The flat light of a simple real-time scene."""
    return replace(
        lighting,
        sun=_light(dice, 0.2, 0.9, 0),
        from_above=_light(dice, 0.6, 1, 0),
        from_below=_light(dice, 0.4, 0.8, 0),
        lamps=lighting.lamps if dice.chance(0.4) else [],
        shadow_strength=dice.choice((0, 1)),
        realism=0,
    )
