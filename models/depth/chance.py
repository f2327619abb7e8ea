"""Random draws, one for each frame of a batch."""

import math

import torch
from torch import Tensor


class Dice:
    def __init__(self, *shape: int) -> None:
        self.shape = shape

    def uniform(self, low: float, high: float) -> Tensor:
        return low + (high - low) * torch.rand(self.shape)

    def log_uniform(self, low: float, high: float) -> Tensor:
        return self.uniform(math.log(low), math.log(high)).exp()

    def normal(self, deviation: float) -> Tensor:
        return deviation * torch.randn(self.shape)

    def chance(self, probability: float) -> Tensor:
        return self.uniform(0, 1) < probability
