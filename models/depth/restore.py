"""Turns a depth.tflite back into a checkpoint, so that training can carry on from what ships."""

import argparse
import itertools
from collections.abc import Iterator
from pathlib import Path

import torch
from ai_edge_litert.interpreter import Interpreter
from ai_edge_litert.schema_py_generated import BuiltinOperator, ModelT
from torch import Tensor, nn

from depth.export import AppModel, check, example_inputs
from depth.rounds import save
from depth.student import HEADS, Attention, Student

WEIGHTED = (
    BuiltinOperator.CONV_2D,
    BuiltinOperator.DEPTHWISE_CONV_2D,
    BuiltinOperator.FULLY_CONNECTED,
)
ELEMENTWISE = (BuiltinOperator.ADD, BuiltinOperator.SUB, BuiltinOperator.MUL)
HARD_SIGMOID_OFFSET = 3


class ModelFile:
    def __init__(self, content: bytes) -> None:
        self.model = ModelT.InitFromPackedBuf(content)
        self.interpreter = Interpreter(model_content=content)

    def _value(self, index: int) -> Tensor:
        value = torch.tensor(self.interpreter.get_tensor(index))
        if value.is_floating_point():
            return value
        steps = torch.tensor(self.model.subgraphs[0].tensors[index].quantization.scale)
        return (value.transpose(0, -1) * steps).transpose(0, -1)

    def constants(self, kinds: tuple[int, ...]) -> Iterator[list[Tensor]]:
        """The stored operands of each operation of these kinds, in the order that they run."""
        [graph] = self.model.subgraphs
        varying = {*graph.inputs, *(index for step in graph.operators for index in step.outputs)}
        for step in graph.operators:
            if self.model.operatorCodes[step.opcodeIndex].builtinCode in kinds:
                yield [self._value(int(index)) for index in step.inputs if index not in varying]


def in_running_order(model: AppModel) -> list[nn.Conv2d | nn.Linear]:
    layers: list[nn.Conv2d | nn.Linear] = []
    hooks = [
        layer.register_forward_pre_hook(lambda layer, _: layers.append(layer))
        for layer in model.modules()
        if isinstance(layer, nn.Conv2d | nn.Linear)
    ]
    model(**example_inputs())
    for hook in hooks:
        hook.remove()
    return layers


def restore_layers(model: AppModel, file: ModelFile) -> None:
    """The file has each batch norm folded into the layer before it, and has no recogniser."""
    following = dict(itertools.pairwise(model.modules()))
    stored = file.constants(WEIGHTED)
    for layer, (weights, bias) in zip(in_running_order(model), stored, strict=False):
        if isinstance(layer, nn.Conv2d):
            weights = weights.permute(0, 3, 1, 2).reshape(layer.weight.shape)
        if layer.bias is None and isinstance(norm := following[layer], nn.BatchNorm2d):
            assert norm.running_mean is not None and norm.running_var is not None
            scale = norm.weight * (norm.running_var + norm.eps).rsqrt()
            layer.weight.copy_(weights / scale.view(-1, 1, 1, 1))
            norm.bias.copy_(bias + norm.running_mean * scale)
        else:
            layer.load_state_dict({"weight": weights, "bias": bias})


def unfold(layer: nn.Module) -> None:
    """The converter folds in the gates' offset and the queries' scale, and finds queries last."""
    if hasattr(layer, "conv_expand"):
        layer.get_parameter("conv_expand.bias").sub_(HARD_SIGMOID_OFFSET)
    if isinstance(layer, Attention):
        key, value, query = layer.projections
        layer.projections = nn.ModuleList([query, key, value])
        for weights in query.parameters():
            weights.mul_((len(weights) // HEADS) ** 0.5)


def rebalance(decoder: nn.Module) -> None:
    """Moves each layer's gain into its norm, as the optimiser's steps suit weights of one size."""
    for layer, norm in itertools.pairwise(decoder.modules()):
        if isinstance(layer, nn.Conv2d):
            gain = layer.weight.flatten(1).norm(dim=1).mean()
            layer.weight.div_(gain)
            norm.get_buffer("running_var").div_(gain**2)


def restore_the_rest(student: Student, file: ModelFile) -> None:
    """The two norms that were not folded away, and the attention blocks' positions."""
    stored = [c for step in file.constants(ELEMENTWISE) for c in step if c.shape[-1:] > (2,)]
    mean, inverse_spread, gain, shift, coarse, fine, whole_gain, whole_shift = stored
    values = {
        "token_norm.running_mean": mean,
        "token_norm.running_var": inverse_spread**-2 - student.token_norm.eps,
        "token_norm.weight": gain,
        "token_norm.bias": shift,
        "coarse_context.position": coarse,
        "fine_context.position": fine,
        "whole.0.weight": whole_gain,
        "whole.0.bias": whole_shift,
    }
    state = student.state_dict()
    for name, value in values.items():
        state[name].copy_(value.view_as(state[name]))


@torch.no_grad()
def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", type=Path)
    parser.add_argument("checkpoint", type=Path)
    args = parser.parse_args()
    if args.checkpoint.exists():
        parser.error(f"{args.checkpoint} already exists")

    content, model = args.model.read_bytes(), AppModel(Student(pretrained=True)).eval()
    file = ModelFile(content)
    restore_layers(model, file)
    model.apply(unfold)
    rebalance(model.student.decoder)
    restore_the_rest(model.student, file)
    check(content, model)
    save(model.student.state_dict(), args.checkpoint)


if __name__ == "__main__":
    main()
