"""Trains the fixtures head on cached features.

python -m detector.train CACHE HEAD.pt [--epochs N]
"""

import argparse
import random
from collections import defaultdict
from dataclasses import replace
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional

from detector.head import FEATURES, Branch, FixturesHead
from detector.sources import DOOR, FIXTURES, STAIRS
from detector.views import View, load_views

BATCH = 12
FEATURE_DROPOUT = 0.25
IMPORTANCE = torch.tensor([{"door": 4.0, "stairs": 2.0}.get(name, 1.0) for name in FIXTURES])
DOOR_WORTH = {"doordetect": 3.0, "opendoor": 1.5, "sun": 0.7}
STAIRS_WORTH = 2.0


def emphasised(view: View) -> View:
    """Stairs and whole doors count for more, and a room photo's strip of door for less."""
    present = view.present.clone()
    present[DOOR] *= DOOR_WORTH.get(view.source, 1)
    present[STAIRS] *= STAIRS_WORTH
    return replace(view, present=present)


def batches(views: list[View], dice: random.Random) -> list[list[View]]:
    by_shape = defaultdict(list)
    for view in dice.sample(views, len(views)):
        by_shape[view.features.shape].append(view)
    result = [
        alike[start : start + BATCH]
        for alike in by_shape.values()
        for start in range(0, len(alike), BATCH)
    ]
    return dice.sample(result, len(result))


def batch_loss(branch: Branch, batch: list[View], mean: Tensor, spread: Tensor) -> Tensor:
    kept = functional.dropout(torch.ones(len(batch), FEATURES, 1, 1), FEATURE_DROPOUT)
    features = torch.stack([view.features for view in batch]).float()
    logits = branch(features.sub_(mean).mul_(kept / spread), torch.ones(1, 1, 1, 1))
    present = torch.stack([view.present for view in batch])
    absent = torch.stack([view.absent for view in batch])
    losses = present * functional.softplus(-logits) + absent * functional.softplus(logits)
    return (losses.mean((0, 2, 3)) * IMPORTANCE).mean() * len(batch) / BATCH


def fit(branch: Branch, views: list[View], epoch_count: int) -> None:
    dice = random.Random(0)
    cells = torch.cat([view.features.flatten(1) for view in dice.choices(views, k=200)], 1).float()
    mean, spread = cells.mean(1)[:, None, None], cells.std(1)[:, None, None]
    # Some channels are nearly always zero, and must not be magnified.
    spread = spread + spread.median() / 2

    weights = branch.state_dict()
    weights["classify.bias"].fill_(-3)
    epochs = [batches(views, dice) for _ in range(epoch_count)]
    optimiser = torch.optim.AdamW(branch.parameters(), weight_decay=0.1, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimiser, 1.5e-3, total_steps=sum(map(len, epochs)), pct_start=0.1
    )
    for number, epoch in enumerate(epochs, 1):
        total = 0.0
        for batch in epoch:
            loss = batch_loss(branch, batch, mean, spread)
            optimiser.zero_grad()
            loss.backward()
            optimiser.step()
            schedule.step()
            total += loss.item()
        print(f"epoch {number}: loss {total * BATCH / len(views):.4f}", flush=True)

    # Folds the standardising into the first layer, so the branch takes raw features.
    weights["narrow.weight"].div_(spread)
    weights["narrow.bias"].sub_((weights["narrow.weight"] * mean).sum((1, 2, 3)))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("cache", type=Path)
    parser.add_argument("head", type=Path)
    parser.add_argument("--epochs", type=int, default=8)
    arguments = parser.parse_args()

    torch.manual_seed(0)
    views = load_views(arguments.cache / "train")
    head = FixturesHead()
    fit(head.wide, views, arguments.epochs)
    fit(head.local, [emphasised(view) for view in views], arguments.epochs)
    torch.save(head.state_dict(), arguments.head)


if __name__ == "__main__":
    main()
