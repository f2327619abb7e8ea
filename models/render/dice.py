"""Seeded random choices."""

import colorsys
import math
import random

Colour = tuple[float, float, float]


class Dice(random.Random):
    def chance(self, probability: float) -> bool:
        return self.random() < probability

    def within(self, reach: float) -> float:
        return self.uniform(-reach, reach)

    def side(self) -> int:
        return self.choice((-1, 1))

    def turn_deg(self) -> float:
        return self.uniform(0, 360)

    def log_uniform(self, low: float, high: float) -> float:
        return math.exp(self.uniform(math.log(low), math.log(high)))

    def weighted(self, weights: dict[str, float]) -> str:
        return self.choices(list(weights), list(weights.values()))[0]

    def colour(
        self, saturation: tuple[float, float] = (0.2, 0.9), value: tuple[float, float] = (0.2, 0.9)
    ) -> Colour:
        return colorsys.hsv_to_rgb(self.random(), self.uniform(*saturation), self.uniform(*value))

    def grey(self, low: float = 0.1, high: float = 0.92) -> Colour:
        return self.colour((0, 0.07), (low, high))

    def made_colour(self) -> Colour:
        """Most things that people make are black, white or grey."""
        return self.grey() if self.chance(0.6) else self.colour()
