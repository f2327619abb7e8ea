"""Fits a photo into the detector's square, as the app does."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image

SIDE = 512
CELL = 32


def fitted_size(size: tuple[int, int], side: int = SIDE) -> tuple[int, int]:
    """The nearest size in whole cells whose longer edge is `side`."""
    width, height = (max(1, int(edge / max(size) * side / CELL + 0.5)) * CELL for edge in size)
    return width, height


def letterbox(image: Image.Image) -> NDArray[np.uint8]:
    """[1, SIDE, SIDE, 4]: the photo at the top left, and zeros elsewhere."""
    square = Image.new("RGBA", (SIDE, SIDE))
    square.paste(image.convert("RGB").resize(fitted_size(image.size)))
    return np.array(square)[None]
