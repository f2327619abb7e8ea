"""Blends in a little of the checkpoint that training started from, which evens out its drift."""

import argparse
from pathlib import Path

import torch

from depth.rounds import save

EARLIER_SHARE = 0.1


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("earlier", type=Path)
    parser.add_argument("later", type=Path)
    parser.add_argument("output", type=Path)
    args = parser.parse_args()
    if args.output.exists():
        parser.error(f"{args.output} already exists")

    earlier, blended = torch.load(args.earlier), torch.load(args.later)
    for name, weights in blended.items():
        if weights.is_floating_point():
            weights.lerp_(earlier[name], EARLIER_SHARE)
    save(blended, args.output)


if __name__ == "__main__":
    main()
