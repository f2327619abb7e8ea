"""Scores the fixtures head on held-out views, at each chance that the app might ask for.

python -m detector.evaluate CACHE HEAD.pt
"""

import argparse
from dataclasses import dataclass
from pathlib import Path

import torch
from torch import Tensor

from detector.head import FixturesHead
from detector.sources import FIXTURES
from detector.views import View, load_views

SURE_CELLS = 6
SURE_CHANCES = (0.4, 0.5, 0.6, 0.7, 0.8, 0.85, 0.9)
PLAIN_SHARE = 0.08


@dataclass(frozen=True)
class Claim:
    """What the head would say of one kind in one view, judged at its likeliest cells."""

    view: View
    chance: float
    right: bool
    wrong: bool
    """Neither right nor wrong where the source does not label that kind."""
    plain: bool
    """Whether the kind covers enough of the view that it ought to be named."""


def claim(view: View, kind: int, chances: Tensor) -> Claim:
    likeliest = chances[kind].flatten().topk(SURE_CELLS)
    present = view.present[kind].flatten()[likeliest.indices]
    absent = view.absent[kind].flatten()[likeliest.indices]
    unboxed = view.source == "worn" and bool(view.present[kind].any())
    right = unboxed or float(present.max()) > 0.5
    wrong = not right and float(absent.mean()) > 0.5
    plain = float(view.present[kind].mean()) >= PLAIN_SHARE
    return Claim(view, float(likeliest.values[-1]), right, wrong, plain)


@torch.no_grad()
def claims_by_kind(cache: Path, weights: Path) -> dict[str, list[Claim]]:
    head = FixturesHead().eval()
    head.load_state_dict(torch.load(weights))
    claims: dict[str, list[Claim]] = {name: [] for name in FIXTURES}
    for view in load_views(cache / "held-out"):
        chances = head(view.features[None].float(), torch.ones(1, 1, 1, 1))[0].sigmoid()
        for kind, name in enumerate(FIXTURES):
            claims[name].append(claim(view, kind, chances))
    return claims


def report(name: str, claims: list[Claim]) -> None:
    plain = sum(each.plain for each in claims)
    print(f"{name}: in plain view in {plain} of {len(claims)}")
    for sure in SURE_CHANCES:
        named = [each for each in claims if each.chance >= sure and (each.right or each.wrong)]
        there = sum(each.right for each in named) / max(1, len(named))
        found = sum(each.right and each.plain for each in named) / max(1, plain)
        print(
            f"  at {sure:.2f}: {there:4.0%} of {len(named):3} named are there, {found:4.0%} found"
        )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("cache", type=Path)
    parser.add_argument("head", type=Path)
    arguments = parser.parse_args()
    for name, claims in claims_by_kind(arguments.cache, arguments.head).items():
        report(name, claims)


if __name__ == "__main__":
    main()
