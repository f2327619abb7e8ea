"""The optimiser: Muon (Jordan et al., 2024) for weight matrices, AdamW for the rest.

Torch's own Muon takes no convolutions, and works in bfloat16, which most CPUs only emulate.
"""

from collections.abc import Callable, Iterator
from typing import Any

import torch
from torch import Tensor, nn

MOMENTUM = 0.92
WEIGHT_DECAY = 0.03
SMALLEST_MATRIX_SIDE = 16
RATE_FACTORS = {"decoder": 3, "maps": 3}  # Small layers that start from nothing.


def orthogonalised(matrix: Tensor) -> Tensor:
    """Pushes every singular value towards 1 with Newton-Schulz steps."""
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalised(matrix.T).T
    matrix = matrix / (matrix.norm() + 1e-9)
    for _ in range(4):
        gram = matrix @ matrix.T
        polynomial = torch.addmm(gram, gram, gram, beta=-4.775, alpha=2.0315)
        matrix = torch.addmm(matrix, polynomial, matrix, beta=3.4445)
    return matrix


def is_matrix(weights: Tensor) -> bool:
    return weights.ndim > 1 and min(weights.shape[:2]) >= SMALLEST_MATRIX_SIDE


class Muon(torch.optim.AdamW):
    def __init__(
        self, model: nn.Module, rate: float, for_each: Callable[..., Iterator[Any]] = map
    ) -> None:
        trained = {name: w for name, w in model.named_parameters() if w.requires_grad}
        groups = [
            {"params": [weights], "lr": rate * RATE_FACTORS.get(name.split(".")[0], 1)}
            for name, weights in trained.items()
        ]
        super().__init__(groups, betas=(0.9, 0.98), weight_decay=0, fused=True)
        self.for_each = for_each
        self.momenta = {w: torch.zeros_like(w) for w in trained.values() if is_matrix(w)}
        self.register_step_pre_hook(self._step_matrices)

    def _step_matrices(self, *_: object) -> None:
        groups = [group for group in self.param_groups if group["params"][0] in self.momenta]
        list(
            self.for_each(lambda group: self._step_matrix(group["params"][0], group["lr"]), groups)
        )

    @torch.no_grad()
    def _step_matrix(self, weights: nn.Parameter, rate: float) -> None:
        """Uses up the gradient, so that AdamW then passes this matrix by."""
        gradient, weights.grad = weights.grad, None
        assert gradient is not None
        momentum = self.momenta[weights].lerp_(gradient, 1 - MOMENTUM)
        update = orthogonalised(gradient.lerp(momentum, MOMENTUM).flatten(1))
        weights.mul_(1 - rate * WEIGHT_DECAY)
        weights.sub_(update.reshape(weights.shape), alpha=rate * 0.2 * max(update.shape) ** 0.5)
