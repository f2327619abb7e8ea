"""One round of training, scheduled by the clock, that carries on from the last checkpoint."""

import time
from collections.abc import Callable, Iterator
from pathlib import Path

import torch
from torch import Tensor, nn

THREADS = 4
WARM_UP_SHARE = 0.04
DECAY_SHARE = 0.7
CHECKPOINTS = 5


def resume(model: nn.Module, checkpoint: Path) -> None:
    if checkpoint.exists():
        model.load_state_dict(torch.load(checkpoint, map_location="cpu"))


def save(value: object, path: Path) -> None:
    """Renames into place, so that an interrupted write leaves the earlier file whole."""
    path.parent.mkdir(parents=True, exist_ok=True)
    torch.save(value, path.with_suffix(".part"))
    path.with_suffix(".part").replace(path)


def run_round(
    model: nn.Module,
    optimizer: torch.optim.Optimizer,
    find_gradients: Callable[[], Tensor],
    seconds: float,
    checkpoint: Path,
) -> Iterator[str]:
    """Yields a line of progress at each checkpoint, with the model ready to be measured."""
    peak_rates = [group["lr"] for group in optimizer.param_groups]
    parameters = list(model.parameters())
    started = time.monotonic()
    steps = saved = 0
    while saved < CHECKPOINTS:
        progress = min(1.0, (time.monotonic() - started) / seconds)
        rate = min(progress / WARM_UP_SHARE, 1.0, (1 - progress) / DECAY_SHARE)
        for group, peak in zip(optimizer.param_groups, peak_rates, strict=True):
            group["lr"] = peak * rate
        optimizer.zero_grad()
        loss = find_gradients()
        nn.utils.clip_grad_norm_(parameters, 1.0)
        optimizer.step()
        steps += 1
        if progress >= (saved + 1) / CHECKPOINTS:
            saved += 1
            save(model.state_dict(), checkpoint)
            model.eval()
            yield f"{progress:.0%}, step {steps}, loss {loss.item():.3f}"
            model.train()
