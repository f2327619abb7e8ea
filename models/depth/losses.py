"""What both networks are trained to get right, with most weight on near things and the beam."""

import math

import torch
from torch import Tensor
from torch.nn.functional import avg_pool1d
from torch.nn.functional import binary_cross_entropy_with_logits as cross_entropy

from depth.student import Prediction
from depth.views import Truth

FULL_WEIGHT_WITHIN_M = 5.0
NEAR_M = 1.3
STANDING_OUT_WEIGHT = 8
ACCURATE_WITHIN = math.log(1.25)
CELLS = (1, 2)


def beam(maps: Tensor) -> Tensor:
    """The middle 20% of the width and 30% of the height, which the radar reads."""
    height, width = maps.shape[-2:]
    rows = slice(round(0.35 * height), round(0.65 * height))
    return maps[..., rows, round(0.4 * width) : round(0.6 * width)]


def weighted_mean(values: Tensor, weights: Tensor) -> Tensor:
    return (values * weights).sum(CELLS) / (weights.sum(CELLS) + 1)


def soft_nearest(log_depth: Tensor, known: Tensor) -> Tensor:
    """Follows the beam's 10th percentile closely, and has a gradient in every near cell."""
    nearness = torch.exp(-6 * beam(log_depth).clamp(-3, 3))
    return -torch.log(weighted_mean(nearness, beam(known)) + 1e-9) / 6


def slope_loss(error: Tensor, weights: Tensor) -> Tensor:
    terms = [
        weighted_mean((e[:, step:] - e[:, :-step]).abs(), w[:, step:] * w[:, :-step])
        for e, w in ((error, weights), (error.mT, weights.mT))
        for step in (1, 2, 4, 8)
    ]
    return torch.stack(terms).mean(0)


def standing_out(truth: Truth) -> Tensor:
    """How much nearer each cell is than those beside it. Unweighted, poles and legs melt away."""
    total, known = (avg_pool1d(m, 9, 1, 4) for m in (truth.log_depth * truth.known, truth.known))
    return (total / (known + 1e-6) - truth.log_depth).clamp(0, 0.6)


def map_loss(log_depth: Tensor, person: Tensor, truth: Truth) -> Tensor:
    """One value a frame: metric error, shape whatever the scale, edges, the beam, and people."""
    nearness = (FULL_WEIGHT_WITHIN_M / truth.log_depth.exp()).clamp(0.3, 1)
    weights = truth.known * nearness * (1 + STANDING_OUT_WEIGHT * standing_out(truth))
    error = log_depth - truth.log_depth
    scale_error = weighted_mean(error, weights)[:, None, None]
    beam_error = soft_nearest(log_depth, truth.known) - soft_nearest(truth.log_depth, truth.known)
    return (
        weighted_mean(error.abs(), weights)
        + weighted_mean((error - scale_error).abs(), weights)
        + 2 * slope_loss(error, weights)
        + 0.7 * beam_error.abs()
        + weighted_mean(cross_entropy(person, truth.person, reduction="none"), truth.known)
    )


def miss_loss(log_depth: Tensor, truth: Truth) -> Tensor:
    """Reading a near thing as far is the one error that lets someone walk into it."""
    true_nearest = soft_nearest(truth.log_depth, truth.known)
    too_far = soft_nearest(log_depth, truth.known) - true_nearest - ACCURATE_WITHIN
    return too_far.relu() * (true_nearest.exp() < NEAR_M)


def student_loss(prediction: Prediction, truth: Truth, sighted: Tensor, cautious: bool) -> Tensor:
    accurate = (prediction.log_depth - truth.log_depth).abs() < ACCURATE_WITHIN
    doubt = cross_entropy(prediction.accurate, accurate.float(), reduction="none")
    maps = map_loss(prediction.log_depth, prediction.person, truth)
    maps = maps + 0.1 * weighted_mean(doubt, truth.known)
    if cautious:
        maps = maps + 2.5 * miss_loss(prediction.log_depth, truth)
    return (maps * sighted).mean() + 0.5 * cross_entropy(prediction.sighted, sighted)
