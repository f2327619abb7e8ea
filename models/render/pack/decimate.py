"""Reduces a loaded model to a few thousand triangles and small textures."""

import meshoptimizer
import numpy as np
import trimesh
from PIL import Image

from render.images import encode_image, shrink
from render.mesh import NO_TEXTURE, Mesh, Picture

SMOOTH_ABOVE_COSINE = 0.8
CLEAR_GLASS_BELOW_ALPHA = 0.5


def simplify(positions: np.ndarray, faces: np.ndarray, face_budget: int) -> np.ndarray:
    """Fewer faces over the same vertices."""
    if len(faces) <= face_budget:
        return faces
    points = np.ascontiguousarray(positions, np.float32)
    indices = np.ascontiguousarray(faces, np.uint32).ravel()
    kept = np.zeros_like(indices)
    count = meshoptimizer.simplify(
        kept, indices, points, target_index_count=3 * face_budget, target_error=0.012
    )
    return kept[:count].reshape(-1, 3).astype(np.int64)


def unique_rows(rows: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    """The index of each distinct row, and for every row its place among those."""
    packed = np.ascontiguousarray(rows + 0.0, np.float32)
    keys = packed.view(f"V{4 * packed.shape[1]}").ravel()
    _, first, inverse = np.unique(keys, return_index=True, return_inverse=True)
    return first, inverse


def _unit(vectors: np.ndarray) -> np.ndarray:
    return vectors / np.maximum(np.linalg.norm(vectors, axis=-1, keepdims=True), 1e-20)


def _face_areas(positions: np.ndarray, faces: np.ndarray) -> np.ndarray:
    corners = positions[faces]
    return np.cross(corners[:, 1] - corners[:, 0], corners[:, 2] - corners[:, 0])


def smooth_normals(positions: np.ndarray, faces: np.ndarray) -> np.ndarray:
    first, welded = unique_rows(positions)
    sums = np.zeros((len(first), 3))
    np.add.at(sums, welded[faces], _face_areas(positions, faces)[:, None])
    return _unit(sums)[welded]


def _corners(positions: np.ndarray, uvs: np.ndarray, faces: np.ndarray) -> np.ndarray:
    """Position, normal and uv of every face's corners, with creases kept sharp."""
    flat = _unit(_face_areas(positions, faces))[:, None]
    smooth = smooth_normals(positions, faces)[faces]
    is_smooth = (smooth * flat).sum(axis=2, keepdims=True) > SMOOTH_ABOVE_COSINE
    normals = np.round(np.where(is_smooth, smooth, flat) * 31) / 31
    return np.concatenate([positions[faces], normals, uvs[faces]], axis=2).reshape(-1, 8)


def _look(piece: trimesh.Trimesh) -> tuple[np.ndarray, Image.Image | None, np.ndarray]:
    """A piece's RGBA colour, texture and texture coordinates."""
    material = getattr(piece.visual, "material", None)
    image = getattr(material, "image", None) or getattr(material, "baseColorTexture", None)
    uvs = getattr(piece.visual, "uv", None)
    if image is not None and uvs is not None and min(image.size) > 2:
        return np.ones(4), image, np.clip(uvs * [1, -1] + [0, 1], -500, 500)
    colour = np.array([200, 200, 200, 255]) if material is None else material.main_color
    return np.asarray(colour) / 255, None, np.zeros((len(piece.vertices), 2))


def _small_texture(image: Image.Image, side_px: int) -> bytes:
    if image.has_transparency_data:
        pixels = shrink(np.asarray(image.convert("RGBA")), side_px // 2)
        if pixels[..., 3].min() < 128:
            return encode_image(pixels)
    return encode_image(shrink(np.asarray(image.convert("RGB")), side_px), quality=72)


def decimate(pieces: list[trimesh.Trimesh], face_budget: int, texture_px: int) -> Mesh | None:
    """One mesh standing on the origin, or None if the model is all glass or will not reduce."""
    total_faces = sum(len(piece.faces) for piece in pieces)
    by_texture: dict[bytes, list[np.ndarray]] = {}
    for piece in pieces:
        colour, image, uvs = _look(piece)
        if colour[3] < CLEAR_GLASS_BELOW_ALPHA:
            continue
        first, welded = unique_rows(np.hstack([piece.vertices, uvs]))
        positions = np.asarray(piece.vertices)[first]
        share = max(24, face_budget * len(piece.faces) // total_faces)
        corners = _corners(positions, uvs[first], simplify(positions, welded[piece.faces], share))
        texture = b"" if image is None else _small_texture(image, texture_px)
        coloured = np.hstack([corners, np.tile(colour[:3], (len(corners), 1))])
        by_texture.setdefault(texture, []).append(coloured)

    counts = [sum(len(corners) for corners in group) // 3 for group in by_texture.values()]
    if not 0 < sum(counts) <= 3 * face_budget:
        return None
    corners = np.vstack([corners for group in by_texture.values() for corners in group])
    first, indices = unique_rows(corners)
    positions, normals, uvs, colours = np.split(corners[first], [3, 6, 8], axis=1)
    low, high = positions.min(axis=0), positions.max(axis=0)
    foot = [(low[0] + high[0]) / 2, low[1], (low[2] + high[2]) / 2]
    textures = [texture for texture in by_texture if texture]
    slots = [textures.index(texture) if texture else NO_TEXTURE for texture in by_texture]
    parts = np.column_stack([np.cumsum([0, *counts[:-1]]), counts, slots])
    pictures = [Picture(texture) for texture in textures]
    return Mesh(positions - foot, normals, uvs, colours, indices.reshape(-1, 3), parts, pictures)
