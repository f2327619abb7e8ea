"""Packs photographed materials and panoramas as small JPEG files."""

import re
from pathlib import Path

import numpy as np
from PIL import Image

from render.images import compress_light, read_image, shrink, write_jpeg
from render.pack.folder import path_in_pack, spread

# The first pattern that matches a material's name gives its kind.
MATERIAL_KINDS = (
    (r"roof", None),
    (r"carpet", "carpet"),
    (r"fabric", "fabric"),
    (r"^grass", "grass"),
    (r"woodfloor", "floorboards"),
    (r"^wood", "wood"),
    (r"asphalt|road|tar", "asphalt"),
    (r"pav|cobble|brick_floor|brick_crosswalk|herringbone|patio|path", "paving"),
    (r"tile|terrazzo|marble|mosaic", "tiles"),
    (r"brick|block|stone", "brick"),
    (r"plaster|concrete|wall|stucco|floor", "concrete"),
)
SEEN_CLOSE_UP = ("brick", "concrete")
PANORAMA_COUNTS = {"interiors": 45, "streets": 110, "parks": 25}
PANORAMA_WIDTH_PX = 1792
PANORAMA_MIDDLE_LIGHT = 0.22


def pack_materials(source: Path, pack: Path) -> None:
    for path in sorted(source.rglob("*.jpg")):
        match = re.fullmatch(r"(.+?)_(1K-JPG_Color|(diff|diffuse|col|albedo)_1k)", path.stem)
        if match is None:
            continue
        name = match[1].lower()
        kind = next((kind for pattern, kind in MATERIAL_KINDS if re.search(pattern, name)), None)
        if kind is not None:
            pixels = np.asarray(Image.open(path).convert("RGB"))
            small = shrink(pixels, 768 if kind in SEEN_CLOSE_UP else 512)
            write_jpeg(path_in_pack(pack, kind, f"{name}.jpg"), small, quality=68)


def pack_panoramas(source: Path, pack: Path) -> None:
    for group, count in PANORAMA_COUNTS.items():
        kind = "indoor_panorama" if group == "interiors" else "outdoor_panorama"
        for path in spread(list(source.glob(f"*{group}*/*/*_2k.hdr")), count):
            light = read_image(path)
            light *= PANORAMA_MIDDLE_LIGHT / np.median(light[len(light) * 2 // 5 :: 8, ::8])
            codes = shrink(compress_light(light), PANORAMA_WIDTH_PX)
            site = re.sub(r"(_\d+)?_2k$", "", path.stem)
            write_jpeg(path_in_pack(pack, kind, f"{path.stem}.jpg", site), codes, quality=74)
