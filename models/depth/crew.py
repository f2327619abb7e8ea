"""Finds gradients on every core: one single-threaded process each, over shared weights.

No worker waits for another or for the optimiser, so a batch's first shares are one step stale.
"""

import multiprocessing
import os
from collections.abc import Callable

import torch
from torch import Tensor, nn

from render.dice import Dice

CORES = len(os.sched_getaffinity(0))
SHARES_PER_STEP = 8
PATIENCE_S = 300


class Crew:
    def __init__(self, model: nn.Module, loss_of_share: Callable[[Dice], Tensor]) -> None:
        context = multiprocessing.get_context("fork")
        self.weights = [w for w in model.share_memory().parameters() if w.requires_grad]
        count, loss = torch.zeros(()), torch.zeros(())
        self.sums = [torch.zeros_like(t).share_memory_() for t in (count, loss, *self.weights)]
        self.added = context.Condition()
        self.workers = [
            context.Process(target=self._work, args=(loss_of_share,), daemon=True)
            for _ in range(CORES)
        ]
        for worker in self.workers:
            worker.start()

    def dismiss(self) -> None:
        for worker in self.workers:
            worker.terminate()

    def _work(self, loss_of_share: Callable[[Dice], Tensor]) -> None:
        os.nice(10)  # The optimiser goes first, which keeps the weights fresh.
        dice, parent = Dice(), os.getppid()
        while os.getppid() == parent:
            loss = loss_of_share(dice)
            found = (1, loss.item(), *torch.autograd.grad(loss, self.weights))
            with self.added:
                for total, value in zip(self.sums, found, strict=True):
                    total.add_(value)
                self.added.notify()

    def find_gradients(self) -> float:
        """Waits for a batch, gives the weights its gradients, and returns its loss."""
        with self.added:
            if not self.added.wait_for(lambda: bool(self.sums[0] >= SHARES_PER_STEP), PATIENCE_S):
                raise RuntimeError("The training workers have stopped")
            _, loss, *gradients = (total / self.sums[0] for total in self.sums)
            for total in self.sums:
                total.zero_()
        for weights, gradient in zip(self.weights, gradients, strict=True):
            weights.grad = gradient
        return loss.item()
