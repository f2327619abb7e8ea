"""Packs true-size objects: Sweet Home 3D's catalogues, glTF models and scanned objects."""

import re
import tempfile
import zipfile
from collections import defaultdict
from pathlib import Path

import numpy as np
import trimesh
from PIL import Image

from render.mesh import save_mesh
from render.pack.decimate import decimate
from render.pack.folder import path_in_pack, spread

SCAN_COUNT = 200
FACE_BUDGETS = {"clutter": 600, "hanging": 900, "vehicle": 6000, "figure": 5000, "plant": 3500}
USUAL_FACE_BUDGET = 1800
LARGEST_MODEL_FILE_BYTES = 12_000_000

UNWANTED = re.compile(
    r"lying|sitting|mannequin|pool$|ceiling|pendant|chandelier|hanging light|track|fluorescent"
    r"|glass table|shower|chimney|living room|snow|horse$",
    re.IGNORECASE,
)
PLANT = re.compile(r"plant|bamboo|ficus|yucca|bush|cactus|spathi|tree", re.IGNORECASE)


def _kind_of(name: str, category: str, size_m: np.ndarray, elevation_m: float) -> str | None:
    width_m, height_m, depth_m = size_m
    if UNWANTED.search(name) or category in ("Doors and windows", "Staircases"):
        return None
    if category == "Characters" and re.search(r"male|boy|girl", name, re.IGNORECASE):
        return "figure"
    if category == "Vehicles":
        return "vehicle" if max(size_m) > 2.4 else "street"
    if not 0.06 < max(size_m) < 3.2:
        return None
    if re.search(r"(table|desk)(?![a-z])", name, re.IGNORECASE) and min(width_m, depth_m) > 0.45:
        return "table" if 0.6 < height_m < 0.95 else "furniture"
    if re.search(r"chair|stool", name, re.IGNORECASE) and height_m > 0.65 and depth_m < 1.1:
        return "chair"
    if elevation_m > 0.95 or re.search(r"switch|plug|socket|frame|wall", name, re.IGNORECASE):
        return "hanging" if depth_m < 0.45 else None
    if max(size_m) < 0.6:
        return "clutter"
    if height_m < 0.25:
        return None
    if PLANT.search(name):
        return "plant"
    return "street" if category in ("Exterior", "Characters") else "furniture"


def _pieces(path: Path) -> list[trimesh.Trimesh]:
    scene = trimesh.load_scene(path, process=False)
    pieces = []
    for node in scene.graph.nodes_geometry:
        matrix, name = scene.graph[node]
        piece = scene.geometry[name]
        if isinstance(piece, trimesh.Trimesh) and len(piece.faces):
            vertices = trimesh.transform_points(piece.vertices, matrix)
            pieces.append(
                trimesh.Trimesh(vertices, piece.faces, visual=piece.visual, process=False)
            )
    return pieces


def _extent(pieces: list[trimesh.Trimesh]) -> np.ndarray:
    return np.ptp(np.vstack([piece.vertices for piece in pieces]), axis=0)


def _save(path: Path, pieces: list[trimesh.Trimesh], texture_px: int) -> None:
    mesh = decimate(pieces, FACE_BUDGETS.get(path.parent.name, USUAL_FACE_BUDGET), texture_px)
    if mesh is not None:
        save_mesh(path, mesh)


def _catalogue(folder: Path) -> list[dict[str, str]]:
    text = (folder / "PluginFurnitureCatalog.properties").read_text(encoding="latin1")
    entries: dict[str, dict[str, str]] = defaultdict(dict)
    for key, number, value in re.findall(r"^(\w+)#(\d+)=(.*)$", text, re.MULTILINE):
        entries[number][key] = value.strip()
    return list(entries.values())


def _pack_catalogue_entry(folder: Path, entry: dict[str, str], pack: Path) -> None:
    size_m = np.array([float(entry[side]) for side in ("width", "height", "depth")]) / 100
    elevation_m = float(entry.get("elevation", 0)) / 100
    kind = _kind_of(entry["name"], entry["category"], size_m, elevation_m)
    model = folder / entry["model"].lstrip("/")
    if kind is None or model.stat().st_size > LARGEST_MODEL_FILE_BYTES:
        return
    path = path_in_pack(pack, kind, f"{entry['id']}.npz")
    if path.exists():
        return
    pieces = _pieces(model)
    rotation = np.array(entry.get("modelRotation", "1 0 0 0 1 0 0 0 1").split(), float)
    for piece in pieces:
        piece.vertices = piece.vertices @ rotation.reshape(3, 3).T
    scale = size_m / np.maximum(_extent(pieces), 1e-6)
    for piece in pieces:
        piece.vertices = piece.vertices * scale
    _save(path, pieces, 384 if kind == "figure" else 192)


def pack_catalogues(source: Path, pack: Path) -> None:
    for archive in sorted(source.glob("*.sh3f")):
        with tempfile.TemporaryDirectory() as folder, zipfile.ZipFile(archive) as files:
            files.extractall(folder)
            for entry in _catalogue(Path(folder)):
                _pack_catalogue_entry(Path(folder), entry, pack)


def pack_models(source: Path, pack: Path) -> None:
    for model in sorted(source.rglob("*_1k.gltf")):
        pieces = _pieces(model)
        is_furniture = "furniture" in model.relative_to(source).parts[0]
        kind = _kind_of(model.stem, "" if is_furniture else "Exterior", _extent(pieces), 0)
        if kind is not None:
            _save(path_in_pack(pack, kind, f"{model.stem}.npz"), pieces, 512)


def pack_scans(source: Path, pack: Path) -> None:
    textures = [
        path for path in source.rglob("texture.png") if path.with_name("model.obj").exists()
    ]
    for texture in spread(textures, SCAN_COUNT):
        pieces = _pieces(texture.with_name("model.obj"))
        for piece in pieces:
            uvs = getattr(piece.visual, "uv", None)
            piece.visual = trimesh.visual.TextureVisuals(uv=uvs, image=Image.open(texture))
        _save(path_in_pack(pack, "clutter", f"{texture.parent.name[:60]}.npz"), pieces, 256)
