"""Writes the app's signature.tflite.

python -m signature.export DATA OUTPUT.tflite
"""

import argparse
import random
from pathlib import Path

import litert_torch
import numpy as np
import torch
from numpy.typing import NDArray
from PIL import Image

from detector.runner import Runner
from signature.network import SIDE, Signature

AVERAGED_PHOTOS = {"sun/images": 250, "coco": 200, "worn/non_obs": 50}


def stretched(image: Image.Image) -> NDArray[np.uint8]:
    return np.array(image.resize((SIDE, SIDE)).convert("RGBA"))[None]


@torch.no_grad()
def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("output", type=Path)
    arguments = parser.parse_args()

    samples = [
        torch.tensor(stretched(Image.open(path)))
        for folder, count in AVERAGED_PHOTOS.items()
        for path in random.Random(0).sample(sorted((arguments.data / folder).glob("*.jpg")), count)
    ]
    model = Signature().eval()
    model.average = torch.stack([model.embed(each[..., :3].float()) for each in samples]).mean(0)
    converted = litert_torch.convert(model, sample_kwargs={"pixels": samples[0]})
    converted.export(str(arguments.output))

    outputs = Runner(arguments.output)(samples[1].numpy())
    for actual, wanted in zip(outputs, model(samples[1]), strict=True):
        np.testing.assert_allclose(actual, wanted.numpy(), atol=1e-3)
    print(f"{arguments.output}: {arguments.output.stat().st_size / 1e6:.1f} MB")


if __name__ == "__main__":
    main()
