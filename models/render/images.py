"""Reading, shrinking, blurring and encoding pictures, always in RGB or RGBA order."""

from pathlib import Path

import cv2
import numpy as np


def _swap_red_and_blue(image: np.ndarray) -> np.ndarray:
    if image.ndim == 2:
        return image
    return cv2.cvtColor(image, cv2.COLOR_BGR2RGB if image.shape[2] == 3 else cv2.COLOR_BGRA2RGBA)


def decode_image(data: bytes) -> np.ndarray:
    image = cv2.imdecode(np.frombuffer(data, np.uint8), cv2.IMREAD_UNCHANGED)
    if image is None:
        raise ValueError("not a picture that OpenCV can read")
    return _swap_red_and_blue(image)


def read_image(path: Path) -> np.ndarray:
    return decode_image(path.read_bytes())


def encode_image(image: np.ndarray, quality: int = 80) -> bytes:
    """JPEG, or PNG for a picture with an alpha channel."""
    swapped = _swap_red_and_blue(image)
    if image.shape[2] == 4:
        return cv2.imencode(".png", swapped)[1].tobytes()
    return cv2.imencode(".jpg", swapped, [cv2.IMWRITE_JPEG_QUALITY, quality])[1].tobytes()


def write_jpeg(path: Path, image: np.ndarray, quality: int) -> None:
    path.write_bytes(encode_image(image, quality))


def shrink(image: np.ndarray, long_side: int) -> np.ndarray:
    scale = long_side / max(image.shape[:2])
    if scale >= 1:
        return image
    size = (max(1, round(image.shape[1] * scale)), max(1, round(image.shape[0] * scale)))
    return cv2.resize(image, size, interpolation=cv2.INTER_AREA)


def streak_kernel(points_px: np.ndarray, reach_px: int) -> np.ndarray:
    """Blurs along [N, 2] offsets across and down, none further out than `reach_px`."""
    taps = np.arange(-reach_px, reach_px + 1)
    across, down = np.maximum(0, 1 - np.abs(points_px.T[..., None] - taps))
    return down.T @ across / len(points_px)


def compress_light(light: np.ndarray) -> np.ndarray:
    """Squeezes unbounded linear light into bytes. The lighting shader uses the same curve."""
    return (np.sqrt(light / (1 + light)) * 255 + 0.5).astype(np.uint8)


def expand_light(codes: np.ndarray) -> np.ndarray:
    squeezed = np.minimum((codes / 255) ** 2, 0.98)
    return squeezed / (1 - squeezed)
