"""Runs a .tflite file as the app does: one thread, and outputs by position."""

from pathlib import Path

import numpy as np
from ai_edge_litert.interpreter import Interpreter
from numpy.typing import NDArray


class Runner:
    def __init__(self, file: Path) -> None:
        self.interpreter = Interpreter(model_content=file.read_bytes(), num_threads=1)
        self.interpreter.allocate_tensors()

    def __call__(self, pixels: NDArray[np.uint8]) -> list[NDArray[np.float32]]:
        interpreter = self.interpreter
        interpreter.set_tensor(interpreter.get_input_details()[0]["index"], pixels)
        interpreter.invoke()
        return [interpreter.get_tensor(out["index"]) for out in interpreter.get_output_details()]
