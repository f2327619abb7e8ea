"""Keeps meshes and pictures on the graphics device for as long as they are in use."""

from typing import NamedTuple
from weakref import WeakKeyDictionary

import cv2
import moderngl
import numpy as np

from render.mesh import Mesh, Picture


class UploadedMesh(NamedTuple):
    for_camera: moderngl.VertexArray
    for_sun: moderngl.VertexArray
    centre: np.ndarray
    radius_m: float


class Uploads:
    def __init__(
        self, context: moderngl.Context, surface: moderngl.Program, shadow: moderngl.Program
    ) -> None:
        self._context = context
        self._surface = surface
        self._shadow = shadow
        self._meshes: WeakKeyDictionary[Mesh, UploadedMesh] = WeakKeyDictionary()
        self._textures: WeakKeyDictionary[Picture, moderngl.Texture] = WeakKeyDictionary()
        self._white = context.texture((1, 1), 4, b"\xff" * 4)
        self._white.filter = (moderngl.NEAREST, moderngl.NEAREST)

    def mesh(self, mesh: Mesh) -> UploadedMesh:
        if mesh not in self._meshes:
            context = self._context
            rows = np.hstack([mesh.positions, mesh.normals, mesh.uvs, mesh.colours], dtype="f4")
            vertices, faces = context.buffer(rows), context.buffer(mesh.faces.astype("u4", "C"))
            everything = (vertices, "3f 3f 2f 3f", "position", "normal", "uv", "colour")
            outline = (vertices, "3f 12x 2f 12x", "position", "uv")
            low, high = mesh.positions.min(axis=0), mesh.positions.max(axis=0)
            self._meshes[mesh] = UploadedMesh(
                context.vertex_array(self._surface, [everything], faces),
                context.vertex_array(self._shadow, [outline], faces),
                centre=(low + high) / 2,
                radius_m=float(np.linalg.norm(high - low)) / 2,
            )
        return self._meshes[mesh]

    def texture(self, picture: Picture | None) -> moderngl.Texture:
        if picture is None:
            return self._white
        if picture not in self._textures:
            pixels = picture.pixels()
            if pixels.shape[2] == 3:
                pixels = cv2.cvtColor(pixels, cv2.COLOR_RGB2RGBA)
            texture = self._context.texture((pixels.shape[1], pixels.shape[0]), 4, pixels)
            texture.build_mipmaps()
            self._textures[picture] = texture
        return self._textures[picture]
