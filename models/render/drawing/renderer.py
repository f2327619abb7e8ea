"""Draws a scene in three passes: the sun's shadows, the nearest surfaces, then their light."""

import math
from pathlib import Path
from typing import Any, NamedTuple, cast

import cv2
import moderngl
import numpy as np

from render.camera import Camera
from render.drawing.uploads import UploadedMesh, Uploads
from render.lighting import LAMP_COUNT
from render.mesh import NO_TEXTURE
from render.scene import Scene, Thing
from render.transforms import apply, shift, stretch

NEAR_M, FAR_M = 0.08, 120.0
SHADOW_MAP_PX = 1024
SHADOW_DEPTH_M = 40.0
SMALLEST_DRAWN_RADIANS = 0.008
UNKNOWN_DEPTH_BIT = 4
LIGHTING_UNIFORMS = (
    *("panorama_turn", "panorama_gain", "panorama_is_near", "has_sky", "towards_sun", "sun"),
    *("shadow_blur_m", "from_above", "from_below", "brighter_side", "shadow_strength", "realism"),
)


class View(NamedTuple):
    """`depth_m` and `tags` are half the size of `light`."""

    light: np.ndarray  # As `compress_light` gives it.
    depth_m: np.ndarray  # Along the axis; FAR_M for the sky, and 0 where unknown.
    tags: np.ndarray


class _Drawable(NamedTuple):
    mesh: UploadedMesh
    matrix: bytes
    centre: np.ndarray
    casts_shadow: bool
    parts: list[tuple[int, int, moderngl.Texture, tuple, tuple]]


def _columns(matrix: np.ndarray) -> bytes:
    return matrix.T.astype("f4").tobytes()


def _uniform(program: moderngl.Program, name: str) -> moderngl.Uniform:
    return cast(moderngl.Uniform, program[name])


def _projection(camera: Camera) -> np.ndarray:
    across, down = camera.lens.half_tangents
    scale, offset = (FAR_M + NEAR_M) / (FAR_M - NEAR_M), -2 * FAR_M * NEAR_M / (FAR_M - NEAR_M)
    return np.array(
        [[1 / across, 0, 0, 0], [0, 1 / down, 0, 0], [0, 0, scale, offset], [0, 0, 1, 0]]
    )


class Renderer:
    def __init__(self) -> None:
        settings: dict[str, Any] = {"backend": "egl"}
        self._context = context = moderngl.create_context(standalone=True, **settings)
        context.gc_mode = "auto"
        self._surface = self._program("surface.vert", "surface.frag")
        self._shadow = self._program("surface.vert", "shadow.frag")
        self._light = self._program("light.vert", "light.frag")
        for unit, name in enumerate(("colours", "normals", "depths", "shadow_map", "panorama"), 1):
            self._light[name] = unit
        self._whole_picture = context.vertex_array(self._light, [])
        self._uploads = Uploads(context, self._surface, self._shadow)
        self._shadow_map = context.depth_texture((SHADOW_MAP_PX, SHADOW_MAP_PX))
        self._shadow_map.compare_func = ""
        self._shadow_target = context.framebuffer(depth_attachment=self._shadow_map)
        self._targets: dict[tuple[int, int], tuple[moderngl.Framebuffer, moderngl.Framebuffer]] = {}
        self._still: list[_Drawable] = []
        self._moving: list[_Drawable] = []

    def show(self, scene: Scene) -> None:
        lighting = scene.lighting
        self._still, self._moving = [self._drawable(thing) for thing in scene.things()], []
        for name in LIGHTING_UNIFORMS:
            self._light[name] = getattr(lighting, name)
        self._light["lamps"] = lighting.lamps or [(0, 99, 0, 0)] * LAMP_COUNT
        self._uploads.texture(lighting.panorama).use(5)
        self._aim_sun(scene)
        self._draw_shadows()

    def move(self, things: list[Thing]) -> None:
        """Replaces the things that move through the scene being shown."""
        self._moving = [self._drawable(thing) for thing in things]
        self._draw_shadows()

    def draw(self, camera: Camera) -> View:
        """Draws at 1.5 times the size asked for, so each label is at a drawn pixel's centre."""
        width, height = camera.lens.width * 3 // 2, camera.lens.height * 3 // 2
        surfaces, lit = self._targets_of((width, height))
        self._draw_surfaces(camera, surfaces)
        lit.use()
        self._context.disable(moderngl.DEPTH_TEST)
        for unit, texture in enumerate((*surfaces.color_attachments, self._shadow_map), 1):
            cast(moderngl.Texture, texture).use(unit)
        _uniform(self._light, "camera_to_world").write(_columns(camera.to_world))
        self._light["half_tangents"] = camera.lens.half_tangents
        self._whole_picture.render(vertices=3)

        pixels = np.frombuffer(lit.read(components=4), np.uint8).reshape(height, width, 4)
        depths = np.frombuffer(surfaces.read(components=1, attachment=2, dtype="f4"), "f4")
        depth_m, codes = depths.reshape(height, width)[1::3, 1::3].copy(), pixels[1::3, 1::3, 3]
        depth_m[depth_m == 0] = FAR_M
        depth_m[codes >= UNKNOWN_DEPTH_BIT] = 0
        size = (camera.lens.width, camera.lens.height)
        light = cv2.resize(pixels, size, interpolation=cv2.INTER_AREA)
        return View(cv2.cvtColor(light, cv2.COLOR_RGBA2RGB), depth_m, codes % UNKNOWN_DEPTH_BIT)

    def _program(self, vertex: str, fragment: str) -> moderngl.Program:
        folder = Path(__file__).parent
        return self._context.program((folder / vertex).read_text(), (folder / fragment).read_text())

    def _targets_of(
        self, size: tuple[int, int]
    ) -> tuple[moderngl.Framebuffer, moderngl.Framebuffer]:
        if size not in self._targets:
            context = self._context
            layers = [context.texture(size, 4), context.texture(size, 4)]
            layers.append(context.texture(size, 1, dtype="f4"))
            surfaces = context.framebuffer(layers, context.depth_renderbuffer(size))
            self._targets[size] = surfaces, context.framebuffer([context.texture(size, 4)])
        return self._targets[size]

    def _drawable(self, thing: Thing) -> _Drawable:
        parts = []
        for (first, count, slot), surface in zip(
            thing.mesh.parts.tolist(), thing.surfaces, strict=True
        ):
            picture = surface.picture or (None if slot == NO_TEXTURE else thing.mesh.textures[slot])
            tint = (*surface.colour, 1 / (surface.tile_m or 1))
            code = int(thing.tag) + 4 * surface.shading
            finish = (surface.gloss, surface.dyed, picture is not None, code)
            if count:
                parts.append((3 * first, 3 * count, self._uploads.texture(picture), tint, finish))
        mesh = self._uploads.mesh(thing.mesh)
        centre = apply(thing.matrix, mesh.centre)
        return _Drawable(mesh, _columns(thing.matrix), centre, thing.casts_shadow, parts)

    def _aim_sun(self, scene: Scene) -> None:
        x0, x1, z0, z1 = scene.walkable
        reach_m = math.hypot(x1 - x0, z1 - z0) / 2 + (1 if scene.ceiling_m else 5)
        forward = -np.array(scene.lighting.towards_sun)
        right = np.cross(forward, [0, 1, 0])
        right /= np.linalg.norm(right)
        turn = np.eye(4)
        turn[:3, :3] = right, np.cross(forward, right), forward
        squeeze = stretch(1 / reach_m, 1 / reach_m, 1 / SHADOW_DEPTH_M)
        world_to_sun = _columns(squeeze @ turn @ shift(-(x0 + x1) / 2, -1, -(z0 + z1) / 2))
        _uniform(self._shadow, "to_clip").write(world_to_sun)
        _uniform(self._light, "world_to_sun").write(world_to_sun)
        self._light["shadow_reach_m"] = reach_m

    def _draw_shadows(self) -> None:
        self._shadow_target.use()
        self._shadow_target.clear()
        self._context.enable(moderngl.DEPTH_TEST)
        to_world = _uniform(self._shadow, "to_world")
        for drawable in self._still + self._moving:
            if drawable.casts_shadow:
                to_world.write(drawable.matrix)
                for first, count, texture, *_ in drawable.parts:
                    texture.use(0)
                    drawable.mesh.for_sun.render(vertices=count, first=first)

    def _in_view(self, camera: Camera, to_camera: np.ndarray) -> list[_Drawable]:
        """Those that may show, small and near ones first so that less is drawn over."""
        drawables = self._still + self._moving
        centres = apply(to_camera, np.array([drawable.centre for drawable in drawables]))
        radii = np.array([drawable.mesh.radius_m for drawable in drawables]) * 1.25
        tangents = np.array(camera.lens.half_tangents)
        outside_m = (np.abs(centres[:, :2]) - centres[:, 2:] * tangents) / np.hypot(1, tangents)
        shows = (outside_m.max(axis=1) < radii) & (radii > centres[:, 2] * SMALLEST_DRAWN_RADIANS)
        return [drawables[index] for index in np.argsort(centres[:, 2] + radii) if shows[index]]

    def _draw_surfaces(self, camera: Camera, target: moderngl.Framebuffer) -> None:
        target.use()
        target.clear()
        self._context.enable(moderngl.DEPTH_TEST)
        to_camera = np.linalg.inv(camera.to_world)
        _uniform(self._surface, "to_clip").write(_columns(_projection(camera) @ to_camera))
        to_world, tint, finish = (
            _uniform(self._surface, name) for name in ("to_world", "tint_and_repeat", "finish")
        )
        for drawable in self._in_view(camera, to_camera):
            to_world.write(drawable.matrix)
            for first, count, texture, part_tint, part_finish in drawable.parts:
                texture.use(0)
                tint.value, finish.value = part_tint, part_finish
                drawable.mesh.for_camera.render(vertices=count, first=first)
