"""A textured triangle mesh in metres (y up, front towards +z), and its file in the pack."""

from dataclasses import dataclass, field
from functools import cached_property
from pathlib import Path

import numpy as np

from render.images import decode_image

NO_TEXTURE = -1


@dataclass(eq=False)
class Picture:
    """An encoded image, decoded only when it is drawn."""

    data: bytes

    def pixels(self) -> np.ndarray:
        return decode_image(self.data)


@dataclass(eq=False)
class Mesh:
    positions: np.ndarray
    normals: np.ndarray
    uvs: np.ndarray  # v runs down the picture.
    colours: np.ndarray
    faces: np.ndarray
    parts: np.ndarray  # Rows of first face, face count and index into `textures`.
    textures: list[Picture] = field(default_factory=list)
    skin: dict[str, np.ndarray] = field(default_factory=dict)  # joints, weights and pivots.

    @cached_property
    def size_m(self) -> np.ndarray:
        return np.ptp(self.positions, axis=0)


def save_mesh(path: Path, mesh: Mesh) -> None:
    arrays = {
        "positions": mesh.positions.astype(np.float16),
        "normals": np.round(mesh.normals * 127).astype(np.int8),
        "uvs": mesh.uvs.astype(np.float16),
        "colours": np.round(mesh.colours * 255).astype(np.uint8),
        "faces": mesh.faces.astype(np.min_scalar_type(len(mesh.positions))),
        "parts": mesh.parts,
    }
    for index, picture in enumerate(mesh.textures):
        arrays[f"texture_{index}"] = np.frombuffer(picture.data, np.uint8)
    arrays |= {f"skin_{name}": values for name, values in mesh.skin.items()}
    np.savez_compressed(path, allow_pickle=False, **arrays)


def load_mesh(path: Path) -> Mesh:
    with np.load(path) as file:
        return Mesh(
            positions=file["positions"].astype(np.float32),
            normals=file["normals"].astype(np.float32) / 127,
            uvs=file["uvs"].astype(np.float32),
            colours=file["colours"].astype(np.float32) / 255,
            faces=file["faces"].astype(np.uint32),
            parts=file["parts"],
            textures=[Picture(file[key].tobytes()) for key in file if key.startswith("texture_")],
            skin={key.removeprefix("skin_"): file[key] for key in file if key.startswith("skin_")},
        )
