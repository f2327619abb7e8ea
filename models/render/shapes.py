"""Unit shapes centred on the origin, and the merging of many of them into one mesh."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from render.mesh import NO_TEXTURE, Mesh
from render.surfaces import Surface
from render.transforms import Vector


@dataclass(frozen=True, eq=False)
class Shape:
    positions: np.ndarray
    normals: np.ndarray
    picture_axes: np.ndarray  # For each vertex, the directions of a picture's u and v.
    faces: np.ndarray


class Solid(NamedTuple):
    shape: Shape
    surface: Surface
    matrix: np.ndarray
    centre: Vector
    size: Vector


def _flat_sided(sides: list[tuple[Vector, Vector]], half_depth: float) -> Shape:
    """A square for each (normal, down) pair."""
    positions, normals, axes, faces = [], [], [], []
    for index, (normal, down) in enumerate(np.array(sides, float)):
        right = np.cross(normal, down)
        for u, v in ((-0.5, -0.5), (0.5, -0.5), (0.5, 0.5), (-0.5, 0.5)):
            positions.append(normal * half_depth + right * u + down * v)
            normals.append(normal)
            axes.append((right, down))
        faces.append(4 * index + np.array([(0, 2, 1), (0, 3, 2)]))
    return Shape(np.array(positions), np.array(normals), np.array(axes), np.vstack(faces))


def _turned(profile: list[tuple[float, float, float]], sides: int = 12) -> Shape:
    """Spins rows of radius, height and the normal's elevation in degrees about the y axis."""
    around = np.linspace(0, 2 * np.pi, sides, endpoint=False)
    ring = np.column_stack([np.sin(around), np.zeros(sides), np.cos(around)])
    up = np.array([0, 1, 0])
    positions = np.vstack([ring * radius + up * height for radius, height, _ in profile])
    elevations = np.radians([elevation for *_, elevation in profile])
    normals = np.vstack([ring * np.cos(angle) + up * np.sin(angle) for angle in elevations])
    faces = []
    for row in range(len(profile) - 1):
        for side in range(sides):
            here, beside = row * sides + side, row * sides + (side + 1) % sides
            faces += [(here, beside, beside + sides), (here, beside + sides, here + sides)]
    axes = np.tile([[0.7, 0, 0.7], [0, -1, 0]], (len(positions), 1, 1))
    return Shape(positions, normals, axes, np.array(faces))


_DOWN = (0, -1, 0)
CARD = _flat_sided([((0, 0, 1), _DOWN)], 0)
BOX = _flat_sided(
    [
        *((normal, _DOWN) for normal in ((0, 0, 1), (0, 0, -1), (1, 0, 0), (-1, 0, 0))),
        ((0, 1, 0), (0, 0, 1)),
        (_DOWN, (0, 0, 1)),
    ],
    0.5,
)
CYLINDER = _turned([(0.5, -0.5, 0), (0.5, 0.5, 0), (0.5, 0.5, 90), (0, 0.5, 90)])
TAPER = _turned([(0.5, -0.5, 10), (0.33, 0.5, 10), (0.33, 0.5, 90), (0, 0.5, 90)])
BALL = _turned(
    [
        (np.cos(angle) / 2, np.sin(angle) / 2, np.degrees(angle))
        for angle in np.arange(-3, 4) * 0.523
    ]
)


def merge(solids: list[Solid]) -> Mesh:
    """One mesh in world coordinates, with each solid's colour in its vertices."""
    rows, faces, vertex_count = [], [], 0
    for shape in dict.fromkeys(solid.shape for solid in solids):
        alike = [solid for solid in solids if solid.shape is shape]
        matrices = np.array([solid.matrix for solid in alike])
        turns = matrices[:, :3, :3].transpose(0, 2, 1)
        local = shape.positions * np.array([solid.size for solid in alike])[:, None]
        local += np.array([solid.centre for solid in alike])[:, None]
        tiles_m = np.array([solid.surface.tile_m or np.nan for solid in alike])[:, None, None]
        tiled = np.einsum("svj,vaj->sva", local, shape.picture_axes) / tiles_m
        stretched = np.einsum("vj,vaj->va", shape.positions, shape.picture_axes) + 0.5
        colours = np.array([solid.surface.colour for solid in alike])[:, None]
        columns = [
            local @ turns + matrices[:, None, :3, 3],
            shape.normals @ turns,
            np.where(np.isnan(tiles_m), stretched, tiled),
            np.broadcast_to(colours, local.shape),
        ]
        rows.append(np.concatenate(columns, axis=2).reshape(-1, 11))
        firsts = vertex_count + len(shape.positions) * np.arange(len(alike))
        faces.append((shape.faces + firsts[:, None, None]).reshape(-1, 3))
        vertex_count += len(rows[-1])
    positions, normals, uvs, colours = np.split(np.vstack(rows), [3, 6, 8], axis=1)
    all_faces = np.vstack(faces)
    parts = np.array([[0, len(all_faces), NO_TEXTURE]])
    return Mesh(positions, normals, uvs, colours, all_faces, parts)
