"""Quicker ways to train the student's convolutions on a CPU. The results are torch's own."""

import itertools
from typing import Protocol, cast

import torch
from torch import Tensor, nn
from torch.nn import functional

WIDEST_FAST_KERNEL = 3
FEWEST_FOR_MATRIX_PRODUCT = 80


class Saved(Protocol):
    """What autograd keeps between the two passes."""

    stride: int
    saved_tensors: tuple[Tensor, Tensor]

    def save_for_backward(self, *tensors: Tensor) -> None: ...


class InStrips(torch.autograd.Function):
    """oneDNN finds a depthwise kernel's gradient quickly only if it is at most three cells wide."""

    @staticmethod
    def forward(
        context: Saved, features: Tensor, weights: Tensor, bias: Tensor, stride: int
    ) -> Tensor:
        context.save_for_backward(features, weights)
        context.stride = stride
        return functional.conv2d(
            features, weights, bias, stride, weights.shape[-1] // 2, groups=len(weights)
        )

    @staticmethod
    def backward(context: Saved, *gradients: Tensor) -> tuple[Tensor, Tensor, Tensor, None]:
        features, weights = context.saved_tensors
        side = weights.shape[-1]
        reach = side // 2

        def gradient(of: int, given: Tensor, kernel: Tensor, padding: list[int]) -> Tensor:
            layout = ([context.stride] * 2, padding, [1, 1], False, [0, 0], len(kernel))
            wanted = [of == 0, of == 1, False]
            return torch.ops.aten.convolution_backward(
                gradients[0], given, kernel, None, *layout, wanted
            )[of]

        strips = [
            gradient(
                1,
                functional.pad(features, (reach - first, last - 1 - reach)),
                weights[..., first:last],
                [reach, 0],
            )
            for first, last in ((0, WIDEST_FAST_KERNEL), (WIDEST_FAST_KERNEL, side))
        ]
        of_features = gradient(0, features, weights, [reach, reach])
        return of_features, torch.cat(strips, dim=3), gradients[0].sum((0, 2, 3)), None


class FoldedConvolution(nn.Conv2d):
    """Does the work of the fixed batch norm after it on its weights, not on every cell."""

    norms: list[nn.BatchNorm2d]

    def forward(self, input: Tensor) -> Tensor:
        weights, bias = self.weight, self.bias
        for norm in self.norms:
            assert norm.running_mean is not None and norm.running_var is not None
            scale = norm.weight * (norm.running_var + norm.eps).rsqrt()
            weights = weights * scale.view(-1, 1, 1, 1)
            bias = norm.bias - norm.running_mean * scale
        if self.kernel_size == (1, 1) and self.in_channels >= FEWEST_FOR_MATRIX_PRODUCT:
            cells = input.permute(0, 2, 3, 1)
            return functional.linear(cells, weights.flatten(1), bias).permute(0, 3, 1, 2)
        if self.kernel_size == (5, 5):
            return InStrips.apply(input, weights, bias, self.stride[0])
        return functional.conv2d(input, weights, bias, self.stride, self.padding, 1, self.groups)


class FoldedNorm(nn.BatchNorm2d):
    """All that is left of it is the activation that timm keeps inside its norms."""

    def forward(self, input: Tensor) -> Tensor:
        for layer in self.children():
            input = layer(input)
        return input


def quicken(model: nn.Module) -> None:
    for layer, following in itertools.pairwise(model.modules()):
        if isinstance(layer, nn.Conv2d):
            layer.__class__ = FoldedConvolution
            norms = [following] if isinstance(following, nn.BatchNorm2d) else []
            cast(FoldedConvolution, layer).norms = norms
            for norm in norms:
                norm.__class__ = FoldedNorm
        if isinstance(layer, nn.Hardswish):
            layer.inplace = False  # In place, it copies its input for the gradient.
