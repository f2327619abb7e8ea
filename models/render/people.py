"""Dresses and poses the packed people."""

import math
from dataclasses import dataclass, replace

import numpy as np

from render.dice import Dice
from render.mesh import Mesh
from render.scene import Scene, Site, Tag
from render.shapes import BALL, TAPER
from render.skeleton import GARMENTS, JOINTS, PARENT_OF
from render.surfaces import Surface
from render.transforms import about_x, about_y, about_z, shift, stretch

Pose = dict[str, np.ndarray]  # Each joint's turn from the T-pose, which faces +z.

SIDES = (("Left", 1), ("Right", -1))
HIGH_VISIBILITY = ((0.85, 0.95, 0.1), (1.0, 0.42, 0.05))
# Ranges in degrees for the arm's drop, forward swing and inward twist, and the elbow's bend.
ARM_POSES = {
    "hanging": ((64, 76), (-8, 10), (0, 30), (5, 28)),
    "holding": ((62, 74), (0, 30), (15, 55), (60, 115)),
    "folded": ((62, 70), (22, 36), (65, 85), (92, 112)),
    "on_hip": ((30, 45), (-25, -10), (70, 90), (75, 100)),
    "reaching": ((20, 75), (30, 110), (0, 40), (5, 70)),
}


@dataclass(frozen=True)
class Person:
    mesh: Mesh
    clothes: list[Surface]
    build: np.ndarray  # Stretches the mesh to this person's height and girth.


def _cloth(scene: Scene) -> Surface:
    dice = scene.dice
    if dice.chance(0.18):
        return Surface(picture=scene.library.picture("fabric", dice), tile_m=dice.uniform(0.1, 0.5))
    colour = dice.colour((0, 0.6), (0.08, 0.3)) if dice.chance(0.4) else dice.made_colour()
    return Surface(colour, dyed=True)


def _outfit(scene: Scene) -> list[Surface]:
    dice = scene.dice
    outfit = dict.fromkeys(GARMENTS, Surface())
    if dice.chance(0.8):
        is_worker = dice.chance(0.1)
        vest = Surface(dice.choice(HIGH_VISIBILITY), dyed=True)
        outfit["top"] = vest if is_worker else _cloth(scene)
        if dice.chance(0.8):
            outfit["sleeves"] = _cloth(scene) if is_worker else outfit["top"]
    if dice.chance(0.7):
        shade = dice.uniform(0.5, 1.7)
        denim = Surface((0.17 * shade, 0.23 * shade, 0.34 * shade), dyed=True)
        outfit["trousers"] = outfit["shins"] = denim if dice.chance(0.4) else _cloth(scene)
        outfit["shoes"] = Surface(dice.grey(), dyed=True)
    if dice.chance(0.25):
        shade = dice.uniform(0.2, 0.75)
        outfit["hair"] = Surface((shade, shade * 0.82, shade * dice.uniform(0.5, 0.8)), dyed=True)
    return list(outfit.values())


def _padded(mesh: Mesh, padding_m: dict[str, float]) -> Mesh:
    """Swells garments into coats and loose trousers."""
    swell_m = np.zeros((len(mesh.positions), 1), np.float32)
    for garment, metres in padding_m.items():
        first, count, _ = mesh.parts[GARMENTS.index(garment)]
        swell_m[mesh.faces[first : first + count]] = metres
    return replace(mesh, positions=mesh.positions + mesh.normals * swell_m)


def choose_person(scene: Scene) -> Person:
    dice = scene.dice
    mesh = scene.library.mesh("person", dice)
    scale = min(1.93, max(1.5, dice.gauss(1.71, 0.08))) / mesh.size_m[1]
    girth = dice.uniform(0.95, 1.15)
    coat_m, loose_m = dice.choice((0, dice.uniform(0.005, 0.028))), dice.uniform(0, 0.012)
    padding_m = {"trousers": loose_m, "shins": loose_m, "sleeves": coat_m / 2, "top": coat_m}
    build = stretch(scale * girth, scale, scale * girth**1.5)
    return Person(_padded(mesh, padding_m), _outfit(scene), build)


def _arm(side: str, sign: int, drop: float, swing: float, twist: float, bend: float) -> Pose:
    return {
        f"{side}Shoulder": about_z(-sign * 14),
        f"{side}Arm": about_x(-swing) @ about_z(-sign * (drop - 6)) @ about_x(twist),
        f"{side}ForeArm": about_y(-sign * bend),
    }


def _leg(side: str, swing: float, bend: float, spread: float = 0) -> Pose:
    return {f"{side}UpLeg": about_x(-swing) @ about_z(spread), f"{side}Leg": about_x(bend)}


def walking_pose(phase: float) -> Pose:
    """`phase` runs from 0 to 1 over two steps."""
    pose = {"Spine": about_x(3)}
    for side, sign in SIDES:
        reach, lift = sign * math.sin(math.tau * phase), sign * math.cos(math.tau * phase)
        pose |= _leg(side, 6 + 22 * reach, 8 + 45 * max(0, lift), -sign)
        pose |= _arm(side, sign, 72, -18 * reach, 10, 22 - 10 * reach)
    return pose


def still_pose(dice: Dice, stance: str) -> Pose:
    lean, swing, bend = {
        "standing": (dice.uniform(-3, 6), 2, 4),
        "bending": (dice.uniform(20, 60), 15, 22),
        "sitting": (dice.uniform(-5, 20), 84, 84),
        "crouching": (dice.uniform(20, 40), 100, 130),
    }[stance]
    pose = {
        "Spine": about_x(lean) @ about_z(dice.within(4)),
        "Spine2": about_y(dice.within(14)),
        "Head": about_y(dice.gauss(0, 20)) @ about_x(dice.uniform(-8, 22)),
    }
    odds = {"hanging": 5, "holding": 3, "folded": 1, "on_hip": 0.6, "reaching": 0.8}
    arms = dice.weighted(odds)
    for side, sign in SIDES:
        pose |= _leg(
            side, swing + dice.within(7), bend + dice.within(4), sign * dice.uniform(-2, 5)
        )
        pose |= _arm(side, sign, *(dice.uniform(*limits) for limits in ARM_POSES[arms]))
        arms = dice.weighted(odds) if dice.chance(0.4) else arms
    return pose


def posed(mesh: Mesh, pose: Pose) -> tuple[Mesh, dict[str, np.ndarray]]:
    """The mesh in the pose with its feet on the floor, and a frame at each joint."""
    pivots = dict(zip(JOINTS, mesh.skin["pivots"], strict=True))
    moves: dict[str | None, np.ndarray] = {None: np.eye(4)}
    for joint, pivot in pivots.items():
        turn = shift(*pivot) @ pose[joint] @ shift(*-pivot) if joint in pose else moves[None]
        moves[joint] = moves[PARENT_OF[joint]] @ turn
    matrices = np.array([moves[joint][:3].ravel() for joint in JOINTS], np.float32)
    weights = mesh.skin["weights"].astype(np.float32)
    weights /= weights.sum(axis=1, keepdims=True)
    blend = (weights[:, None] @ matrices[mesh.skin["joints"]]).reshape(-1, 3, 4)
    positions = np.einsum("vij,vj->vi", blend[..., :3], mesh.positions) + blend[..., 3]
    normals = np.einsum("vij,vj->vi", blend[..., :3], mesh.normals)
    lowest_m = float(positions[:, 1].min())
    positions[:, 1] -= lowest_m
    frames = {name: shift(0, -lowest_m, 0) @ moves[name] @ shift(*pivots[name]) for name in JOINTS}
    return replace(mesh, positions=positions, normals=normals), frames


def _accessories(site: Site, frames: dict[str, np.ndarray], upright: bool) -> None:
    dice = site.dice
    if dice.chance(0.2):
        hat = site.palette.paint()
        site.moved(frames["Head"]).solid(BALL, hat, (0.2, 0.15, 0.25), (0, 0.075, 0.02))
    if upright and dice.chance(0.15):
        rucksack = site.palette.material("fabric")
        site.moved(frames["Spine2"]).solid(BALL, rucksack, (0.33, 0.5, 0.26), (0, -0.3, -0.17))
    if upright and dice.chance(0.12):
        length_m, skirt = dice.uniform(0.45, 0.8), site.palette.material("fabric")
        site.moved(frames["Hips"]).solid(
            TAPER, skirt, (0.52, length_m, 0.42), (0, 0.06 - length_m, 0)
        )
    if upright and dice.chance(0.12):
        x, y, z = frames["LeftHand"][:3, 3]
        site.box(site.palette.paint(), (0.1, 0.3, 0.34), (x, y - 0.42, z))


def person(site: Site, stance: str | None = None) -> None:
    dice = site.dice
    odds = {"standing": 5, "walking": 4, "sitting": 1, "bending": 0.6, "crouching": 0.3}
    stance = stance or dice.weighted(odds)
    upright = stance in ("standing", "walking")
    if not site.claim("person", (0.5, 1.7 if upright else 1.25, 0.36)):
        return
    if stance == "sitting":
        site.box(site.palette.joinery(), (0.42, 0.42, 0.4))
    chosen = choose_person(site.scene)
    pose = walking_pose(dice.random()) if stance == "walking" else still_pose(dice, stance)
    mesh, frames = posed(chosen.mesh, pose)
    body = site.tagged(Tag.PERSON).moved(chosen.build)
    body.model(mesh, chosen.clothes)
    _accessories(body, frames, upright)


def crowd(scene: Scene, count: int) -> None:
    for _ in range(count):
        site = scene.anywhere().at(turn_deg=scene.dice.within(25))
        if scene.dice.chance(0.9):
            person(site)
            continue
        figure = scene.library.mesh("figure", scene.dice)
        if site.claim("person", tuple(figure.size_m)):
            site.tagged(Tag.PERSON).model(figure, [Surface()] * len(figure.parts))
