"""The optimiser: Muon (Jordan et al., 2024) for weight matrices, AdamW for the rest.

Torch's own Muon takes no convolutions, and works in bfloat16, which most CPUs only emulate.
"""

from collections import defaultdict

import torch
from torch import Tensor, nn

MOMENTUM = 0.92
WEIGHT_DECAY = 0.03
SMALLEST_MATRIX_SIDE = 16
# Small layers have large weights.
RATE_FACTORS = {"decoder": 2, "fine_context": 2, "maps": 2, "recogniser": 2}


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


def is_matrix(name: str, weights: Tensor) -> bool:
    """The squeeze-and-excite layers are left out: they are half of the cost, for little gain."""
    is_large = weights.ndim > 1 and min(weights.shape[:2]) >= SMALLEST_MATRIX_SIDE
    return is_large and ".se." not in name


class Muon(torch.optim.AdamW):
    def __init__(self, model: nn.Module, rate: float) -> None:
        trained = {name: w for name, w in model.named_parameters() if w.requires_grad}
        by_factor = defaultdict(list)
        for name, weights in trained.items():
            by_factor[RATE_FACTORS.get(name.split(".")[0], 1)].append(weights)
        groups = [{"params": group, "lr": rate * factor} for factor, group in by_factor.items()]
        super().__init__(groups, betas=(0.9, 0.98), weight_decay=0, fused=True)
        self.momenta = {w: torch.zeros_like(w) for name, w in trained.items() if is_matrix(name, w)}
        self.register_step_pre_hook(self._step_matrices)

    def _step_matrices(self, *_: object) -> None:
        for group in self.param_groups:
            for weights in group["params"]:
                if weights in self.momenta:
                    self._step_matrix(weights, group["lr"])

    @torch.no_grad()
    def _step_matrix(self, weights: nn.Parameter, rate: float) -> None:
        """Uses up the gradient, so that AdamW then passes this matrix by."""
        gradient, weights.grad = weights.grad, None
        assert gradient is not None
        momentum = self.momenta[weights].lerp_(gradient, 1 - MOMENTUM)
        update = orthogonalised(gradient.lerp(momentum, MOMENTUM).flatten(1))
        weights.mul_(1 - rate * WEIGHT_DECAY)
        weights.sub_(update.reshape(weights.shape), alpha=rate * 0.2 * max(update.shape) ** 0.5)
