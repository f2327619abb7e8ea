"""Packs the VALID avatars: decimated, on a small skeleton, and cut into garments to be dyed."""

import zlib
from pathlib import Path

import numpy as np

from render.images import encode_image, shrink
from render.mesh import Mesh, Picture, save_mesh
from render.pack.decimate import simplify, smooth_normals, unique_rows
from render.pack.folder import path_in_pack
from render.pack.glb import Glb
from render.skeleton import GARMENTS, JOINTS

FACE_BUDGETS = {"H_DDS_HighRes": 4500, "h_wig": 900, "h_L_eye": 50, "h_R_eye": 50}
OUTFITS = ("Casual", "Busi", "Util")
SKIN_COLOUR_DISTANCE = 45
GARMENT_AT_JOINT = {
    "Hips": "trousers",
    "UpLeg": "trousers",
    "Leg": "shins",
    "Foot": "shoes",
    "ForeArm": "sleeves",
    "Hand": "skin",
    "Head": "skin",
}


def _kept_joint(glb: Glb, node: int) -> int:
    """Fingers, toes and the like move with their nearest ancestor on the small skeleton."""
    while glb.nodes[node]["name"] not in JOINTS:
        node = glb.parent_of[node]
    return JOINTS.index(glb.nodes[node]["name"])


def _read_piece(glb: Glb, node: dict, world: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    """Rows of position, uv, four joints and four weights in the rest pose; and faces."""
    primitive = glb.tree["meshes"][node["mesh"]]["primitives"][0]
    stored, uvs, joints, weights = (
        glb.accessor(primitive["attributes"][name])
        for name in ("POSITION", "TEXCOORD_0", "JOINTS_0", "WEIGHTS_0")
    )
    first, welded = unique_rows(np.hstack([stored, uvs]))
    faces = welded[glb.accessor(primitive["indices"]).reshape(-1, 3)]
    faces = first[simplify(stored[first], faces, FACE_BUDGETS[node["name"]])]
    used, indices = np.unique(faces, return_inverse=True)

    skin = glb.tree["skins"][node["skin"]]
    unbind = glb.accessor(skin["inverseBindMatrices"]).reshape(-1, 4, 4).transpose(0, 2, 1)
    blend = np.einsum("vk,vkij->vij", weights[used], (world[skin["joints"]] @ unbind)[joints[used]])
    positions = np.einsum("vij,vj->vi", blend[:, :3, :3], stored[used]) + blend[:, :3, 3]
    kept = np.array([_kept_joint(glb, joint) for joint in skin["joints"]])
    rows = np.hstack([positions, uvs[used], kept[joints[used]], weights[used]])
    return rows, indices.reshape(-1, 3)


def _garments(rows: np.ndarray, faces: np.ndarray, texture: np.ndarray) -> np.ndarray:
    """Each face's garment, from the joint that moves it. Bare necks are told by their colour."""
    strongest = rows[np.arange(len(rows)), 5 + rows[:, 9:].argmax(axis=1)].astype(int)
    bones = np.array([name.removeprefix("Left").removeprefix("Right") for name in JOINTS])
    face_bones = bones[strongest[faces[:, 0]]]
    garments = np.array([GARMENTS.index(GARMENT_AT_JOINT.get(bone, "top")) for bone in face_bones])
    centres = rows[faces].mean(axis=1)
    texels = (centres[:, 3:5] % 1 * texture.shape[1::-1]).astype(int)
    colours = texture[texels[:, 1], texels[:, 0]].astype(float)
    skin_colour = np.median(colours[face_bones == "Head"], axis=0)
    is_bare = np.linalg.norm(colours - skin_colour, axis=1) < SKIN_COLOUR_DISTANCE
    at_neck = (np.abs(centres[:, 0]) < 0.1) & (centres[:, 1] > 0.76 * rows[:, 1].max())
    garments[is_bare & at_neck] = GARMENTS.index("skin")
    garments[is_bare & (face_bones == "Arm")] = GARMENTS.index("sleeves")
    return garments


def _level_hem(mesh: Mesh) -> Mesh:
    """Garments are cut along the edges of faces, which would leave the waist jagged."""
    top, trousers = (
        mesh.faces[first : first + count]
        for first, count, _ in mesh.parts[[GARMENTS.index("top"), GARMENTS.index("trousers")]]
    )
    hem = np.intersect1d(top, trousers)
    mesh.positions[hem, 1] = np.median(mesh.positions[hem, 1]) if len(hem) else 0
    return mesh


def _read_avatar(path: Path) -> Mesh:
    glb = Glb(path)
    world = glb.world_matrices()
    textures = [shrink(glb.colour_texture(0), 640)]
    all_rows: list[np.ndarray] = []
    all_faces, all_garments = [], []
    for node in glb.nodes:
        if node["name"] not in FACE_BUDGETS:
            continue
        rows, faces = _read_piece(glb, node, world)
        if node["name"] == "H_DDS_HighRes":
            all_garments.append(_garments(rows, faces, textures[0]))
        elif node["name"] == "h_wig":
            material = glb.tree["meshes"][node["mesh"]]["primitives"][0]["material"]
            textures.append(shrink(glb.colour_texture(material), 192))
            all_garments.append(np.full(len(faces), GARMENTS.index("hair")))
        else:
            all_garments.append(np.full(len(faces), GARMENTS.index("skin")))
        all_faces.append(faces + sum(len(earlier) for earlier in all_rows))
        all_rows.append(rows)

    garments = np.concatenate(all_garments)
    faces = np.vstack(all_faces)[np.argsort(garments, kind="stable")]
    counts = np.bincount(garments, minlength=len(GARMENTS))
    slots = [len(textures) - 1 if garment == "hair" else 0 for garment in GARMENTS]
    positions, uvs, joints, weights = np.split(np.vstack(all_rows), [3, 5, 9], axis=1)
    node_named = {node["name"]: index for index, node in enumerate(glb.nodes)}
    return Mesh(
        positions,
        smooth_normals(positions, faces),
        uvs,
        np.ones_like(positions),
        faces,
        parts=np.column_stack([np.cumsum(counts) - counts, counts, slots]),
        textures=[Picture(encode_image(texture, quality=72)) for texture in textures],
        skin={
            "joints": joints.astype(np.uint8),
            "weights": np.round(weights * 255).astype(np.uint8),
            "pivots": np.array([world[node_named[name], :3, 3] for name in JOINTS]),
        },
    )


def pack_avatars(source: Path, pack: Path) -> None:
    distinct = {zlib.crc32(path.read_bytes()): path for path in sorted(source.rglob("*.glb"))}
    for path in distinct.values():
        person, _, outfit = path.stem.rpartition("_")
        if outfit in OUTFITS:
            mesh = _level_hem(_read_avatar(path))
            save_mesh(path_in_pack(pack, "person", f"{path.stem}.npz", person), mesh)
