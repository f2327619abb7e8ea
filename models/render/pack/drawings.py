"""Draws the pack's signs, posters, pages and leaves."""

from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageFont, ImageOps

from render.pack.folder import path_in_pack

SIDE_PX = 256
COUNT_OF_EACH = 120
LEAF_SHEETS = 36
WORDS = (
    *("Exit", "Open", "Sale", "Platform", "Library", "Cafe", "Stop", "Road", "Closed", "Ahead"),
    *("Parking", "Bus", "Notice", "Room", "Fire", "Door", "Keep", "Left", "Market", "Street"),
    *("Tickets", "Today", "Fresh", "Bakery", "Hotel", "Slow", "Museum", "12", "40", "305", "7"),
)
SIGN_COLOURS = ("white", "gold", "darkorange", "firebrick", "navy", "darkgreen", "black", "ivory")


def _write(
    image: Image.Image, rng: np.random.Generator, fonts: list[Path], top_px: int, size_px: int
) -> None:
    is_light = np.asarray(image)[top_px:].mean() > 110
    font = ImageFont.truetype(fonts[rng.integers(len(fonts))], size_px)
    for y in range(top_px, SIDE_PX - size_px - 8, round(size_px * 1.3)):
        line = " ".join(rng.choice(WORDS, max(1, 64 // size_px)))
        ImageDraw.Draw(image).text(
            (SIDE_PX / 2, y), line, "black" if is_light else "white", font, anchor="ma"
        )


def _sign(rng: np.random.Generator, fonts: list[Path]) -> Image.Image:
    image = Image.new("RGB", (SIDE_PX, SIDE_PX), str(rng.choice(SIGN_COLOURS)))
    if rng.random() < 0.6:
        border = (6, 6, SIDE_PX - 7, SIDE_PX - 7)
        ImageDraw.Draw(image).rounded_rectangle(border, 14, None, str(rng.choice(SIGN_COLOURS)), 6)
    _write(image, rng, fonts, int(rng.integers(20, 60)), int(rng.integers(30, 72)))
    return image


def _page(rng: np.random.Generator, fonts: list[Path]) -> Image.Image:
    image = Image.new("RGB", (SIDE_PX, SIDE_PX), tuple(rng.integers(228, 256, 3).tolist()))
    _write(image, rng, fonts, int(rng.integers(16, 70)), int(rng.integers(8, 22)))
    return image


def _poster(rng: np.random.Generator, fonts: list[Path], panoramas: list[Path]) -> Image.Image:
    panorama = Image.open(panoramas[rng.integers(len(panoramas))])
    left, top = int(rng.integers(panorama.width - SIDE_PX)), (panorama.height - SIDE_PX) // 2
    image = ImageOps.autocontrast(panorama.crop((left, top, left + SIDE_PX, top + SIDE_PX)), 2)
    if rng.random() < 0.6:
        band_top = int(rng.integers(90, 190))
        image.paste(tuple(rng.integers(0, 256, 3).tolist()), (0, band_top, SIDE_PX, SIDE_PX))
        _write(image, rng, fonts, band_top + 6, int(rng.integers(14, 44)))
    return image


def _leaves(rng: np.random.Generator) -> Image.Image:
    green = np.array([rng.uniform(50, 120), rng.uniform(90, 140), rng.uniform(25, 70)])
    image = Image.new("RGBA", (128, 128), (*green.astype(int).tolist(), 0))
    outline = np.array([[-1, 0], [-0.3, 0.45], [0.4, 0.4], [1, 0], [0.4, -0.4], [-0.3, -0.45]])
    length_px = rng.uniform(4, 9)
    for _ in range(round(9000 / length_px**2)):
        angle = rng.uniform(0, 2 * np.pi)
        turn = np.array([[np.cos(angle), np.sin(angle)], [-np.sin(angle), np.cos(angle)]])
        points = outline @ turn * length_px + np.clip(rng.normal(64, 25, 2), 9, 119)
        colour = (green * rng.uniform(0.4, 1.5)).astype(int).tolist()
        ImageDraw.Draw(image).polygon(points.ravel().tolist(), (*colour, 255))
    return image


def pack_drawings(source: Path, pack: Path) -> None:
    """Posters show panoramas of their own split, so those are packed first."""
    rng = np.random.default_rng(0)
    fonts = sorted(source.rglob("*.ttf"))
    for index in range(COUNT_OF_EACH):
        _sign(rng, fonts).save(path_in_pack(pack, "sign", f"{index}.jpg"))
        _page(rng, fonts).save(path_in_pack(pack, "page", f"{index}.jpg"), quality=55)
        path = path_in_pack(pack, "poster", f"{index}.jpg")
        _poster(rng, fonts, sorted(path.parents[1].glob("*_panorama/*.jpg"))).save(path)
    for index in range(LEAF_SHEETS):
        _leaves(rng).save(path_in_pack(pack, "leaves", f"{index}.png"))
