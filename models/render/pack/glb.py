"""Reads skinned, meshopt-compressed binary glTF, which trimesh does not."""

import json
import struct
from pathlib import Path

import meshoptimizer
import numpy as np
from trimesh.transformations import quaternion_matrix

from render.images import decode_image

COMPONENTS = {5120: "i1", 5121: "u1", 5122: "i2", 5123: "u2", 5125: "u4", 5126: "f4"}
WIDTHS = {"SCALAR": 1, "VEC2": 2, "VEC3": 3, "VEC4": 4, "MAT4": 16}


class Glb:
    def __init__(self, path: Path) -> None:
        data = path.read_bytes()
        (json_length,) = struct.unpack_from("<I", data, 12)
        self.tree = json.loads(data[20 : 20 + json_length])
        self.nodes = self.tree["nodes"]
        self.parent_of = {
            child: index
            for index, node in enumerate(self.nodes)
            for child in node.get("children", [])
        }
        self._binary = data[28 + json_length :]
        self._views: dict[int, bytes] = {}

    def accessor(self, index: int) -> np.ndarray:
        accessor = self.tree["accessors"][index]
        view = accessor["bufferView"]
        if view not in self._views:
            self._views[view] = self._read_view(view)
        dtype, width = np.dtype(COMPONENTS[accessor["componentType"]]), WIDTHS[accessor["type"]]
        stride = self.tree["bufferViews"][view].get("byteStride", dtype.itemsize * width)
        values: np.ndarray = np.ndarray(
            (accessor["count"], width),
            dtype,
            self._views[view],
            accessor.get("byteOffset", 0),
            (stride, dtype.itemsize),
        )
        return values / np.iinfo(dtype).max if accessor.get("normalized") else values

    def colour_texture(self, material: int) -> np.ndarray:
        slot = self.tree["materials"][material]["pbrMetallicRoughness"]["baseColorTexture"]
        image = self.tree["textures"][slot["index"]]["extensions"]["EXT_texture_webp"]["source"]
        return decode_image(self._read_view(self.tree["images"][image]["bufferView"]))[..., :3]

    def world_matrices(self) -> np.ndarray:
        matrices = np.zeros((len(self.nodes), 4, 4))
        roots = [index for index in range(len(self.nodes)) if index not in self.parent_of]
        pending = [(index, np.eye(4)) for index in roots]
        while pending:
            index, parent = pending.pop()
            node = self.nodes[index]
            local = quaternion_matrix(np.roll(node.get("rotation", [0, 0, 0, 1]), 1))
            local[:3, :3] *= node.get("scale", [1, 1, 1])
            local[:3, 3] = node.get("translation", [0, 0, 0])
            matrices[index] = parent @ local
            pending += [(child, matrices[index]) for child in node.get("children", [])]
        return matrices

    def _read_view(self, index: int) -> bytes:
        view = self.tree["bufferViews"][index]
        packed = view.get("extensions", {}).get("EXT_meshopt_compression")
        stored = packed or view
        start = stored.get("byteOffset", 0)
        data = self._binary[start : start + stored["byteLength"]]
        if packed is None:
            return data
        count, stride = packed["count"], packed["byteStride"]
        if packed["mode"] == "ATTRIBUTES":
            return meshoptimizer.decode_vertex_buffer(count, stride, data).tobytes()
        return meshoptimizer.decode_index_buffer(count, 4, data).astype(f"u{stride}").tobytes()
