"""What both networks are trained to get right, with most weight on near things and the beam.

`truth` is a batch of the maps that views.truth_of gives. Each loss has one value a frame.
"""

import math

import torch
from torch import Tensor
from torch.nn.functional import avg_pool2d, smooth_l1_loss
from torch.nn.functional import binary_cross_entropy_with_logits as cross_entropy

from depth.student import Prediction

FULL_WEIGHT_WITHIN_M = 3.5
NEAR_M = 1.5
STANDING_OUT_WEIGHT = 5
ACCURATE_WITHIN = math.log(1.25)
TIMELY_WITHIN = math.log(1.1)
TRAITS_WEIGHT = 3
CELLS = (1, 2)


def beam(maps: Tensor) -> Tensor:
    """The middle 20% of the width and 30% of the height, which the radar reads."""
    height, width = maps.shape[-2:]
    rows = slice(round(0.35 * height), round(0.65 * height))
    return maps[..., rows, round(0.4 * width) : round(0.6 * width)]


def weighted_mean(values: Tensor, weights: Tensor) -> Tensor:
    return (values * weights).sum(CELLS) / (weights.sum(CELLS) + 1)


def soft_abs(error: Tensor) -> Tensor:
    """A scale that is nearly right pulls gently, or its noise would drown out the shapes."""
    return smooth_l1_loss(error, torch.zeros_like(error), reduction="none", beta=0.12)


def soft_nearest(log_depth: Tensor, known: Tensor) -> Tensor:
    """Follows the beam's 10th percentile closely, and has a gradient in every near cell."""
    nearness = torch.exp(-4 * beam(log_depth).clamp(-3, 3))
    return -torch.log(weighted_mean(nearness, beam(known)) + 1e-9) / 4


def slope_loss(error: Tensor, weights: Tensor) -> Tensor:
    terms = [
        weighted_mean((e[:, step:] - e[:, :-step]).abs(), w[:, step:] * w[:, :-step])
        for e, w in ((error, weights), (error.mT, weights.mT))
        for step in (1, 2, 4, 8)
    ]
    return torch.stack(terms).mean(0)


def standing_out(true_depth: Tensor, known: Tensor) -> Tensor:
    """How much nearer each cell is than those around it. Unweighted, thin things melt away."""
    total, count = (avg_pool2d(m, (5, 9), 1, (2, 4)) for m in (true_depth * known, known))
    return (total / (count + 1e-6) - true_depth).clamp(0, 0.6)


def depth_loss(log_depth: Tensor, truth: Tensor, caution: float = 0) -> Tensor:
    """Scale, shape, edges and the beam. `caution` adds a cost for a near thing read as far."""
    true_depth, known, _ = truth.unbind(1)
    nearness = (FULL_WEIGHT_WITHIN_M / true_depth.exp()).clamp(0.3, 1)
    ahead = 1.5 - torch.linspace(-1, 1, truth.shape[-1]).abs()
    weights = known * nearness * ahead * (1 + STANDING_OUT_WEIGHT * standing_out(true_depth, known))
    error = log_depth - true_depth
    scale_error = weighted_mean(error, weights)
    true_nearest = soft_nearest(true_depth, known)
    beam_error = soft_nearest(log_depth, known) - true_nearest
    return (
        0.7 * soft_abs(scale_error)
        + 2 * weighted_mean((error - scale_error[:, None, None]).abs(), weights)
        + 2.5 * slope_loss(error, weights)
        + 0.6 * soft_abs(beam_error)
        + caution * (beam_error - TIMELY_WITHIN).relu() * (true_nearest.exp() < NEAR_M)
    )


def person_loss(person: Tensor, truth: Tensor) -> Tensor:
    _, known, is_person = truth.unbind(1)
    return weighted_mean(cross_entropy(person, is_person, reduction="none"), known)


def traits_loss(traits: Tensor, taught: Tensor) -> Tensor:
    """A view that has no traits is given zeros, and costs nothing."""
    return TRAITS_WEIGHT * (traits - taught).square().flatten(1).mean(1) * taught.flatten(1).any(1)


def student_loss(
    prediction: Prediction, truth: Tensor, traits: Tensor, marks_people: Tensor, sighted: Tensor
) -> Tensor:
    true_depth, known, _ = truth.unbind(1)
    accurate = (prediction.log_depth - true_depth).abs() < ACCURATE_WITHIN
    doubt = cross_entropy(prediction.accurate, accurate.float(), reduction="none")
    maps = (
        depth_loss(prediction.log_depth, truth, caution=0.6)
        + person_loss(prediction.person, truth) * marks_people
        + traits_loss(prediction.traits, traits)
        + 0.1 * weighted_mean(doubt, known)
    )
    return maps * sighted + cross_entropy(prediction.sighted, sighted.float(), reduction="none")
