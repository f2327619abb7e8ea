"""Frozen DINOv2 features, with 8-bit weights, which nearly doubles their speed on a CPU."""

import tempfile
from pathlib import Path

import onnxruntime
import torch
from onnxruntime.quantization import quantize_dynamic
from torch import Tensor, nn
from torch.nn import functional
from transformers import Dinov2Model

from depth.frames import STEPS_PER_TRAIT, TRAIT_ZERO, TRAITS
from depth.student import normalised

BACKBONE = "facebook/dinov2-small"
LAYERS = (8, 10, 12)
LAYER_WIDTH = 384
FEATURE_WIDTH = LAYER_WIDTH * len(LAYERS)
PATCHES = 12
INPUT_SIZE = (14 * PATCHES, 14 * PATCHES)


class Layers(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.model = Dinov2Model.from_pretrained(BACKBONE)

    def forward(self, pixels: Tensor) -> Tensor:
        states = self.model(normalised(pixels.float()), output_hidden_states=True).hidden_states
        return torch.cat([functional.layer_norm(states[n], (LAYER_WIDTH,)) for n in LAYERS], dim=2)


class Dino:
    def __init__(self) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        example = torch.zeros(1, *INPUT_SIZE, 3, dtype=torch.uint8)
        with tempfile.TemporaryDirectory() as folder:
            file = Path(folder) / "dino.onnx"
            torch.onnx.export(
                Layers(), (example,), file, input_names=["pixels"], opset_version=20, dynamo=False
            )
            # At full range, AVX2's 16-bit sums overflow.
            quantize_dynamic(file, file, ["MatMul"], per_channel=True, reduce_range=True)
            self.session = onnxruntime.InferenceSession(file, options)

    def features(self, pixels: Tensor) -> Tensor:
        """From [N, H, W, 3] RGB bytes to a token for each whole picture, then one a patch."""
        runs = (self.session.run(None, {"pixels": one.numpy()}) for one in pixels.split(1))
        return torch.cat([torch.from_numpy(tokens) for [tokens] in runs])


def summary_of(features: Tensor) -> Tensor:
    """One vector for each whole picture."""
    return torch.cat([features[:, 0], features.mean(1)], dim=1)


def last_patches(features: Tensor) -> Tensor:
    return features[:, 1:, -LAYER_WIDTH:].unflatten(1, (PATCHES, PATCHES))


class Traits:
    """What each patch shows, as the last layer's principal components over some photos."""

    def __init__(self, features: Tensor) -> None:
        patches = last_patches(features).flatten(0, 2)
        variances, directions = torch.linalg.eigh(patches.T.cov())
        self.mean = patches.mean(0)
        self.basis = directions[:, -TRAITS:] / variances[-TRAITS:].sqrt()

    def of(self, features: Tensor) -> Tensor:
        values = (last_patches(features) - self.mean) @ self.basis
        return (values * STEPS_PER_TRAIT + TRAIT_ZERO).round().clamp(0, 255).byte()
