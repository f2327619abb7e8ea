"""Where each asset goes in the pack: PACK/SPLIT/KIND/NAME."""

import re
import zlib
from pathlib import Path

HELD_OUT_ONE_IN = 6


def path_in_pack(pack: Path, kind: str, file_name: str, family: str | None = None) -> Path:
    """A fixed share is held out of training by name. A family is never split."""
    held_out = zlib.crc32((family or file_name).encode()) % HELD_OUT_ONE_IN == 0
    folder = pack / ("held_out" if held_out else "train") / kind
    folder.mkdir(parents=True, exist_ok=True)
    return folder / re.sub(r"[^\w.]+", "_", file_name, flags=re.ASCII)


def spread(paths: list[Path], count: int) -> list[Path]:
    """At most `count` of the paths, evenly spaced through their sorted order."""
    ordered = sorted(paths)
    count = min(count, len(ordered))
    return [ordered[index * len(ordered) // count] for index in range(count)]
