"""One round of training, scheduled by the clock, that carries on from the last checkpoint."""

import time
from collections.abc import Callable, Iterator
from pathlib import Path
from statistics import fmean

import torch
from torch import nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

WARM_UP_STEPS = 50
DECAY_SHARE = 0.7
AVERAGED_STEPS = 200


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
    find_gradients: Callable[[], float],
    seconds: float,
    checkpoint: Path,
    checkpoints: int,
) -> Iterator[tuple[str, nn.Module]]:
    """Yields a line of progress at each checkpoint, and the averaged weights that it holds."""
    peak_rates = [group["lr"] for group in optimizer.param_groups]
    parameters = list(model.parameters())
    average = AveragedModel(model, multi_avg_fn=get_ema_multi_avg_fn(1 - 1 / AVERAGED_STEPS))
    started = time.monotonic()
    losses: list[float] = []
    saved = 0
    while saved < checkpoints:
        progress = min(1.0, (time.monotonic() - started) / seconds)
        rate = min(len(losses) / WARM_UP_STEPS, 1.0, (1 - progress) / DECAY_SHARE)
        for group, peak in zip(optimizer.param_groups, peak_rates, strict=True):
            group["lr"] = peak * rate
        optimizer.zero_grad()
        losses.append(find_gradients())
        nn.utils.clip_grad_norm_(parameters, 1.0, error_if_nonfinite=True, foreach=True)
        optimizer.step()
        average.update_parameters(model)
        if progress >= (saved + 1) / checkpoints:
            saved += 1
            save(average.module.state_dict(), checkpoint)
            loss = fmean(losses[-AVERAGED_STEPS:])
            yield f"{progress:.0%}, step {len(losses)}, loss {loss:.3f}", average.module.eval()
