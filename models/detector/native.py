"""Runs the detector on TensorFlow Lite 2.17, the iPhone's runtime, and measures its memory.

python -m detector.native DETECTOR.tflite PHOTO

It needs Linux, and an environment of its own with tensorflow-cpu 2.17 and pillow.
"""

import argparse
import ctypes
import time
from pathlib import Path

import numpy as np
import tensorflow as tf
from numpy.typing import NDArray
from PIL import Image

from detector.letterbox import letterbox

VISITS = 4


def memory_mb(field: str) -> float:
    lines = Path("/proc/self/status").read_text().splitlines()
    return next(int(line.split()[1]) for line in lines if line.startswith(field)) * 1024 / 1e6


def visit(file: Path, pixels: NDArray[np.uint8]) -> list[NDArray[np.float32]]:
    """Loads from memory, runs and unloads, as one stay in Describe does."""
    interpreter = tf.lite.Interpreter(model_content=file.read_bytes(), num_threads=1)
    interpreter.allocate_tensors()
    interpreter.set_tensor(interpreter.get_input_details()[0]["index"], pixels)
    interpreter.invoke()
    return [interpreter.get_tensor(out["index"]) for out in interpreter.get_output_details()]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", type=Path)
    parser.add_argument("photo", type=Path)
    arguments = parser.parse_args()

    pixels = letterbox(Image.open(arguments.photo))
    before_mb = memory_mb("VmRSS")
    for _ in range(VISITS):
        start_s = time.process_time()
        objects, fixtures = visit(arguments.model, pixels)
        # Freed memory stays with the C library until it is asked for.
        ctypes.CDLL(None).malloc_trim(0)
        peak_mb, kept_mb = (memory_mb(field) - before_mb for field in ("VmHWM", "VmRSS"))
        print(
            f"{time.process_time() - start_s:.2f} s, peak {peak_mb:.0f} MB, kept {kept_mb:.0f} MB"
        )

    np.set_printoptions(precision=2, suppress=True)
    print("class, score, left, top, right, bottom", objects[objects[..., 1] > 0.9], sep="\n")
    print("door, stairs, cabinet, table", fixtures.max((0, 1, 2)), sep="\n")


if __name__ == "__main__":
    main()
