"""Writes a student checkpoint as the app's depth.tflite, and checks the file against torch."""

import argparse
import math
import tempfile
from pathlib import Path

import litert_torch
import numpy as np
import torch
from ai_edge_litert.interpreter import Interpreter
from ai_edge_quantizer import qtyping, quantizer
from torch import Tensor, nn
from torch.nn import functional

from depth.student import INPUT_HEIGHT, INPUT_WIDTH, Student, rays

NEAREST_M, FARTHEST_M = 0.1, 30.0
# Held-out things within 0.7 m read too far, and a late warning is the worse fault. So near things
# are brought a little nearer, but not the ground, which the radar must find at its true height.
CAUTION = 0.06
GROUND_BELOW_M = (0.75, 0.85)
NEAR_WITHIN_M = (2.0, 2.5)
LARGE_LAYERS = r"Student_student/[\w.]+(Sequential_[23]|coarse_context)/"
TOLERANCE = 0.1


def fading(metres: Tensor, full_m: float, none_m: float) -> Tensor:
    return ((none_m - metres) / (none_m - full_m)).clamp(1e-3, 1)


class AppModel(nn.Module):
    """Takes RGBA bytes and the camera; gives metres, confidence and person for each cell."""

    def __init__(self, student: Student) -> None:
        super().__init__()
        self.student = student

    def forward(self, pixels: Tensor, camera: Tensor) -> Tensor:
        log_depth, accurate, person, sighted, _ = self.student(pixels.float()[..., :3], camera)
        depth_m = log_depth.clamp(math.log(NEAREST_M), math.log(FARTHEST_M)).exp()
        below_m = depth_m * rays(camera, *depth_m.shape[1:])[1].reshape(depth_m.shape)
        caution = CAUTION * fading(below_m, *GROUND_BELOW_M) * fading(depth_m, *NEAR_WITHIN_M)
        depth_m = depth_m * (1 - caution)
        # Doubt about scale alone never goes under 0.5, so a plain wall stays an obstacle.
        confidence = sighted.sigmoid().reshape(1, 1, 1) * (0.5 + 0.5 * accurate.sigmoid())
        return torch.stack([depth_m, confidence, person.sigmoid()], dim=-1)


def with_byte_weights(model_file: Path) -> bytes:
    """Stores the large layers' weights in 8 bits. Float16 is four times slower on LiteRT.js."""
    shrinker = quantizer.Quantizer(str(model_file))
    for operation in (qtyping.TFLOperationName.CONV_2D, qtyping.TFLOperationName.FULLY_CONNECTED):
        shrinker.add_dynamic_config(LARGE_LAYERS, operation, num_bits=8)
    return bytes(shrinker.quantize().quantized_model)


def example_inputs() -> dict[str, Tensor]:
    torch.manual_seed(0)
    patches = functional.interpolate(torch.rand(1, 4, 6, 5), (INPUT_HEIGHT, INPUT_WIDTH))
    return {
        "pixels": (patches * 255).byte().permute(0, 2, 3, 1).contiguous(),
        "camera": torch.tensor([[0.48, 0.64, 0.0, 1.0, 0.0]]),
    }


def check(content: bytes, model: AppModel) -> None:
    """Feeds the file by position, as the app does."""
    inputs, interpreter = example_inputs(), Interpreter(model_content=content)
    interpreter.allocate_tensors()
    for detail, value in zip(interpreter.get_input_details(), inputs.values(), strict=True):
        interpreter.set_tensor(detail["index"], value.numpy())
    interpreter.invoke()
    actual = interpreter.get_tensor(interpreter.get_output_details()[0]["index"])
    np.testing.assert_allclose(actual, model(**inputs).numpy(), rtol=TOLERANCE, atol=TOLERANCE)


@torch.no_grad()
def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("output", type=Path)
    args = parser.parse_args()

    student = Student()
    student.load_state_dict(torch.load(args.checkpoint))
    model = AppModel(student).eval()
    with tempfile.TemporaryDirectory() as folder:
        full_size = Path(folder) / "float32.tflite"
        litert_torch.convert(model, sample_kwargs=example_inputs()).export(str(full_size))
        content = with_byte_weights(full_size)
    check(content, model)
    args.output.write_bytes(content)
    print(f"{args.output}: {len(content) / 1e6:.1f} MB")


if __name__ == "__main__":
    main()
