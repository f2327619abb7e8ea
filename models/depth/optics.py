"""Makes clean views look like a phone's: blurred, tinted, dim and noisy, and at times unusable."""

import math
from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from depth.chance import Dice

BLUR_MARGIN_PX = 16
BLACK_LEVEL = 0.035
BLOWN_SHARE = 0.85
SMEAR_CONTRAST = 0.06


class Faults(NamedTuple):
    """Which frames of a batch to spoil, and how."""

    covered: Tensor
    black: Tensor
    blown: Tensor
    smeared: Tensor


def random_faults(is_close: Tensor, share_of_each: float) -> Faults:
    kind = (Dice(len(is_close), 1, 1, 1).uniform(0, 1) / share_of_each).floor()
    return Faults(kind == 0, kind == 1, kind == 2, (kind // 3 == 1) & ~is_close.view(-1, 1, 1, 1))


def no_faults(count: int) -> Faults:
    never = Dice(count, 1, 1, 1).chance(0)
    return Faults(never, never, never, never)


def blur(rgb: Tensor, faults: Faults, share: float) -> Tensor:
    """Defocuses and streaks views at any distance, so that softness cannot pass for nearness."""
    dice = Dice(len(rgb), 1, 1, 1)
    side = rgb.shape[-1]
    sigma_px = side * dice.log_uniform(0.003, 0.022) * dice.chance(share)
    streak_px = side * dice.log_uniform(0.01, 0.1) * dice.chance(share * 0.7)
    greasy = dice.chance(0.6)
    sigma_px = torch.where(faults.smeared & greasy, side * dice.log_uniform(0.04, 0.12), sigma_px)
    streak_px = torch.where(faults.smeared & ~greasy, side * dice.uniform(0.25, 0.6), streak_px)
    angle = dice.uniform(0, math.pi)

    padded = functional.pad(rgb, (BLUR_MARGIN_PX,) * 4, mode="reflect")
    down = torch.fft.fftfreq(padded.shape[-2])[:, None] * dice.log_uniform(0.7, 1.6)
    across = torch.fft.rfftfreq(padded.shape[-1])
    frequency_squared = down**2 + across**2
    response = (
        torch.exp(-2 * math.pi**2 * sigma_px**2 * frequency_squared)
        * torch.sinc(streak_px * (across * angle.cos() + down * angle.sin()))
        * (1 + dice.uniform(-0.8, 0.8).clamp(min=0) * (1 - torch.exp(-15 * frequency_squared)))
    )
    blurred = torch.fft.irfft2(torch.fft.rfft2(padded) * response, s=padded.shape[-2:])
    return blurred[..., BLUR_MARGIN_PX:-BLUR_MARGIN_PX, BLUR_MARGIN_PX:-BLUR_MARGIN_PX]


def shading(rgb: Tensor, dice: Dice) -> Tensor:
    """The log of uneven light: a slope, a soft wave and the lens's darker corners."""
    x = torch.linspace(-1, 1, rgb.shape[-1])
    y = torch.linspace(-1, 1, rgb.shape[-2])[:, None]
    wave = torch.sin(dice.normal(2) * x + dice.normal(2) * y + dice.uniform(0, math.tau))
    slope = dice.normal(0.07) * x + dice.normal(0.07) * y
    return slope + dice.normal(0.05) * wave - dice.uniform(-0.1, 0.15).clamp(min=0) * (x**2 + y**2)


def recolour(rgb: Tensor, dice: Dice) -> Tensor:
    other_hue = torch.where(dice.chance(0.5), rgb.roll(1, 1), rgb.roll(2, 1))
    rgb = torch.lerp(rgb, other_hue, dice.uniform(0, 1) * dice.chance(0.15))
    grey = rgb.mean(1, keepdim=True)
    rgb = (grey + (rgb - grey) * dice.log_uniform(0.55, 1.6)).clamp(1e-4, 1)
    return rgb ** dice.log_uniform(0.72, 1.4) * Dice(len(rgb), 3, 1, 1).normal(0.05).exp()


def cover(rgb: Tensor, dice: Dice) -> Tensor:
    """A finger over the lens glows red. A coat or a pocket is nearly black."""
    red = dice.log_uniform(0.08, 1.0)
    green = red * dice.uniform(0, 0.33)
    finger = torch.cat([red, green, green * dice.uniform(0.2, 1.1)], dim=1)
    colour = torch.where(dice.chance(0.7), finger, dice.uniform(0, 0.06))
    return colour * (dice.uniform(0, 5) * shading(rgb, dice)).exp()


def expose(rgb: Tensor, faults: Faults) -> tuple[Tensor, Tensor]:
    """Gives the frames as a sensor would record them, and 1 for each that can still be read."""
    dice = Dice(len(rgb), 1, 1, 1)
    whole = (1, 2, 3)
    rgb = recolour(rgb, dice) * (shading(rgb, dice) * dice.chance(0.7)).exp()
    metered = (0.47 / rgb.mean(whole, keepdim=True)).clamp(0.5, 2)
    gain = torch.where(dice.chance(0.4), metered, 1.0) * dice.log_uniform(0.7, 1.25)
    gain = torch.where(dice.chance(0.1), gain * dice.uniform(0.2, 0.6), gain)
    gain = torch.where(faults.black, dice.uniform(0, 0.06), gain)
    rgb = torch.where(faults.blown, rgb * dice.uniform(2, 12) + dice.uniform(0, 1), rgb * gain)
    rgb = rgb + (1 - rgb) * gain * dice.uniform(-0.3, 0.12).clamp(min=0)
    rgb = torch.where(faults.covered, cover(rgb, dice), rgb)
    grain = torch.randn_like(rgb[:, :1]) + dice.uniform(0, 1) * torch.randn_like(rgb)
    rgb = rgb + grain * dice.log_uniform(0.001, 0.03) * dice.chance(0.7)
    rgb = (rgb.clamp(0, 1) * 255).round() / 255

    grey = rgb.mean(1, keepdim=True)
    blind = (
        faults.covered.flatten()
        | (grey.mean(whole) < BLACK_LEVEL)
        | ((grey > 0.98).float().mean(whole) > BLOWN_SHARE)
        # A smeared plain wall is still a plain wall.
        | (faults.smeared.flatten() & (grey.std(whole) > SMEAR_CONTRAST))
    )
    return rgb.contiguous(memory_format=torch.channels_last), (~blind).float()
