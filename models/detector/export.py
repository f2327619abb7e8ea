"""Writes DETR and the fixtures head as the app's detector.tflite.

python -m detector.export DATA HEAD.pt OUTPUT.tflite
"""

import argparse
import random
import tempfile
from pathlib import Path

import litert_torch
import numpy as np
import torch
from ai_edge_quantizer import qtyping, quantizer
from numpy.typing import NDArray
from PIL import Image
from torch import Tensor, nn
from torch.fx.experimental.optimization import fuse

from detector.detr import CLASSES, Detr, normalise
from detector.head import FixturesHead
from detector.letterbox import CELL, letterbox
from detector.runner import Runner
from detector.sources import CABINET, DOOR, STAIRS, TABLE

# COCO numbers its 80 classes from 1 to 90, with gaps.
UNUSED_CLASSES = {0, 12, 26, 29, 30, 45, 66, 68, 69, 71, 83}
# Windows and shelves are learnt as things that a door is not. They are too unproven to name.
SHIPPED_FIXTURES = [DOOR, STAIRS, CABINET, TABLE]
CALIBRATION_FOLDERS = ("doordetect/images", "sun/images", "stairs/valid/images")
CALIBRATION_PHOTOS_EACH = 4
MEAN_TOLERANCE = 0.05


def keep_outputs(layer: nn.Module, outputs: list[int]) -> None:
    for name in ("weight", "bias"):
        layer.register_parameter(name, nn.Parameter(layer.get_parameter(name)[outputs]))


class AppModel(nn.Module):
    """Takes a letterboxed RGBA square.

    Gives [1, 100, 6] (class, score, left, top, right, bottom) and [1, 16, 16, fixtures].
    """

    def __init__(self, head: FixturesHead) -> None:
        super().__init__()
        self.detr = Detr()
        # The wrapper keeps "backbone" in its tensors' names, by which they are quantised.
        self.detr.add_module("backbone", nn.Sequential(fuse(self.detr.backbone)))
        self.head = head
        used = [number for number in range(CLASSES + 1) if number not in UNUSED_CLASSES]
        keep_outputs(self.detr.class_labels_classifier, used)
        for branch in (head.wide, head.local):
            keep_outputs(branch.classify, SHIPPED_FIXTURES)

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor]:
        rgba = pixels.float()
        filled = rgba[0, ::CELL, ::CELL, 3] * (1 / 255)
        seen = self.detr(normalise(rgba[..., :3]), filled)
        chances = seen.logits.softmax(-1)[:, :-1]
        centre, half = seen.boxes[:, :2], seen.boxes[:, 2:] * 0.5
        edges = torch.cat([centre - half, centre + half], -1).clamp(0, 1)
        best = [chances.argmax(-1, keepdim=True).float(), chances.amax(-1, keepdim=True)]
        fixtures = self.head(seen.features, filled[None, None]).sigmoid()
        return torch.cat([*best, edges], -1)[None], fixtures.permute(0, 2, 3, 1)


def quantised(model_file: Path, samples: list[NDArray[np.uint8]]) -> bytes:
    """The backbone runs wholly in int8, which halves memory; the rest has int8 weights."""
    operations = qtyping.TFLOperationName
    recipe = quantizer.Quantizer(str(model_file))
    # Not BATCH_MATMUL: with its constant quantised the model gives NaN.
    for operation in (operations.CONV_2D, operations.FULLY_CONNECTED):
        recipe.add_dynamic_config(".*", operation, 8)
    for operation in (operations.CONV_2D, operations.ADD, operations.PAD, operations.MAX_POOL_2D):
        recipe.add_static_config("_backbone", operation, 8, 8)
    inputs = [{"pixels": sample} for sample in samples]
    ranges = recipe.calibrate({"serving_default": inputs}, num_threads=1)
    return bytes(recipe.quantize(ranges).quantized_model)


def check(file: Path, model: AppModel, sample: NDArray[np.uint8]) -> None:
    objects, fixtures = Runner(file)(sample)
    wanted_objects, wanted_fixtures = (part.numpy() for part in model(torch.tensor(sample)))
    for gap in ((objects - wanted_objects)[..., 1:], fixtures - wanted_fixtures):
        if not np.abs(gap).mean() < MEAN_TOLERANCE:
            raise SystemExit(f"{file} differs from torch by {np.abs(gap).mean():.3f} on average")


@torch.no_grad()
def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("head", type=Path)
    parser.add_argument("output", type=Path)
    arguments = parser.parse_args()

    head = FixturesHead()
    head.load_state_dict(torch.load(arguments.head))
    model = AppModel(head).eval()
    dice = random.Random(0)
    samples = [
        letterbox(Image.open(path))
        for folder in CALIBRATION_FOLDERS
        for path in dice.sample(
            sorted((arguments.data / folder).glob("*.jpg")), CALIBRATION_PHOTOS_EACH
        )
    ]
    with tempfile.TemporaryDirectory() as scratch:
        full_size = Path(scratch) / "float32.tflite"
        inputs = {"pixels": torch.tensor(samples[0])}
        litert_torch.convert(model, sample_kwargs=inputs).export(str(full_size))
        arguments.output.write_bytes(quantised(full_size, samples))
    check(arguments.output, model, samples[-1])
    print(f"{arguments.output}: {arguments.output.stat().st_size / 1e6:.1f} MB")


if __name__ == "__main__":
    main()
