"""One split of the pack, loaded as it is needed."""

from pathlib import Path

from render.dice import Dice
from render.mesh import Mesh, Picture, load_mesh

FEWEST_IN_A_SHARE = 12


class Library:
    def __init__(self, pack: Path, held_out: bool, share: tuple[int, int] = (0, 1)) -> None:
        """`share` is (index, count): workers that each load a part of the pack start sooner."""
        split = pack / ("held_out" if held_out else "train")
        self._paths: dict[str, list[Path]] = {}
        for folder in split.iterdir():
            paths = sorted(folder.iterdir())
            step = max(1, min(share[1], len(paths) // FEWEST_IN_A_SHARE))
            self._paths[folder.name] = paths[share[0] % step :: step]
        self._meshes: dict[Path, Mesh] = {}
        self._pictures: dict[Path, Picture] = {}

    def mesh(self, kind: str, dice: Dice) -> Mesh:
        path = dice.choice(self._paths[kind])
        if path not in self._meshes:
            self._meshes[path] = load_mesh(path)
        return self._meshes[path]

    def picture(self, kind: str, dice: Dice) -> Picture:
        path = dice.choice(self._paths[kind])
        if path not in self._pictures:
            self._pictures[path] = Picture(path.read_bytes())
        return self._pictures[path]
