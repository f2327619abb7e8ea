"""Builds the renderer's pack: python -m render.pack SOURCES PACK

SOURCES holds these folders:
  avatars/     the VALID avatars as .glb
  materials/   Poly Haven and ambientCG materials at 1k
  panoramas/   Poly Haven 2k .hdr files, as *interiors*/NAME/, *streets*/NAME/ and *parks*/NAME/
  fonts/       .ttf files for signs and posters
  catalogues/  Sweet Home 3D's .sh3f files
  models/      Poly Haven 1k glTF models, those for indoors in a folder named *furniture*
  scans/       Google's scanned objects, each a model.obj with its texture.png
"""

import argparse
from pathlib import Path

from render.pack.avatars import pack_avatars
from render.pack.drawings import pack_drawings
from render.pack.objects import pack_catalogues, pack_models, pack_scans
from render.pack.photographs import pack_materials, pack_panoramas

STEPS = {
    "avatars": pack_avatars,
    "materials": pack_materials,
    "panoramas": pack_panoramas,
    "fonts": pack_drawings,
    "catalogues": pack_catalogues,
    "models": pack_models,
    "scans": pack_scans,
}


def main() -> None:
    parser = argparse.ArgumentParser(
        description=__doc__, formatter_class=argparse.RawDescriptionHelpFormatter
    )
    parser.add_argument("sources", type=Path)
    parser.add_argument("pack", type=Path)
    parser.add_argument("--only", nargs="+", choices=list(STEPS), default=list(STEPS))
    arguments = parser.parse_args()
    for name in arguments.only:
        if not (arguments.sources / name).is_dir():
            parser.error(f"{arguments.sources / name} is not a folder")
    for name in arguments.only:
        print(f"Packing {name}", flush=True)
        STEPS[name](arguments.sources / name, arguments.pack)


if __name__ == "__main__":
    main()
