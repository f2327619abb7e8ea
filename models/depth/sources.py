"""Draws views at random from a mix of folders."""

from pathlib import Path
from typing import NamedTuple

import numpy as np

from depth.frames import read_index
from depth.views import Size, View, close_zoom, random_view, truth_of
from render.dice import Dice


class Source(NamedTuple):
    """A folder, its share of the views, and how far and how often its pictures are enlarged.

    Views of a `carried` folder keep their true scale, so that they teach how high a phone is held.
    """

    name: str
    share: float = 1.0
    max_zoom: float = 1.0
    close_share: float = 0.38
    carried: bool = False
    marks_people: bool = True
    has_traits: bool = False


class Example(NamedTuple):
    source: Source
    view: View
    truth: np.ndarray
    is_close: bool


class Mixture:
    def __init__(self, data: Path, sources: list[Source]) -> None:
        self.frames = {source: read_index(data / source.name) for source in sources}

    def draw(self, dice: Dice, cells: Size) -> Example:
        [source] = dice.choices(list(self.frames), [source.share for source in self.frames])
        frame = dice.choice(self.frames[source])
        codes = frame.read_codes()
        is_close = not source.carried and dice.chance(source.close_share)
        slight = 1 + dice.uniform(0, 0.35 if source.carried else 0.6) ** 2
        zoom = close_zoom(codes, source.max_zoom, dice) if is_close else slight
        view = random_view(frame, zoom, source.carried, dice)
        return Example(source, view, truth_of(view, codes, cells), is_close)
