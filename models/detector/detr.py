"""DETR-ResNet-50 from its published weights, in operators that a phone has."""

from typing import NamedTuple

import numpy as np
import torch
from huggingface_hub import hf_hub_download
from safetensors.torch import load_file
from torch import Tensor, nn
from torch.nn import functional
from torchvision.models import resnet50

WEIGHTS = "facebook/detr-resnet-50"
WIDTH = 256
HEADS = 8
LAYERS = 6
QUERIES = 100
CLASSES = 91


class Attention(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.q_proj = nn.Linear(WIDTH, WIDTH)
        self.k_proj = nn.Linear(WIDTH, WIDTH)
        self.v_proj = nn.Linear(WIDTH, WIDTH)
        self.out_proj = nn.Linear(WIDTH, WIDTH)

    def forward(
        self, queries: Tensor, keys: Tensor, values: Tensor, bias: Tensor | None = None
    ) -> Tensor:
        def by_head(tokens: Tensor) -> Tensor:
            return tokens.reshape(-1, HEADS, WIDTH // HEADS).transpose(0, 1)

        scaled = self.q_proj(queries) * (WIDTH // HEADS) ** -0.5
        match = by_head(scaled) @ by_head(self.k_proj(keys)).transpose(1, 2)
        weights = (match if bias is None else match + bias).softmax(-1)
        mixed = weights @ by_head(self.v_proj(values))
        result: Tensor = self.out_proj(mixed.transpose(0, 1).reshape(-1, WIDTH))
        return result


class Layer(nn.Module):
    """What encoder and decoder layers share. Names follow the weights file."""

    def __init__(self) -> None:
        super().__init__()
        self.self_attn = Attention()
        self.self_attn_layer_norm = nn.LayerNorm(WIDTH)
        self.fc1 = nn.Linear(WIDTH, 8 * WIDTH)
        self.fc2 = nn.Linear(8 * WIDTH, WIDTH)
        self.final_layer_norm = nn.LayerNorm(WIDTH)

    def attend(self, tokens: Tensor, places: Tensor, bias: Tensor | None) -> Tensor:
        placed = tokens + places
        change = self.self_attn(placed, placed, tokens, bias)
        result: Tensor = self.self_attn_layer_norm(tokens + change)
        return result

    def feed_forward(self, tokens: Tensor) -> Tensor:
        change = self.fc2(self.fc1(tokens).relu())
        result: Tensor = self.final_layer_norm(tokens + change)
        return result


class EncoderLayer(Layer):
    def forward(self, cells: Tensor, places: Tensor, bias: Tensor) -> Tensor:
        return self.feed_forward(self.attend(cells, places, bias))


class DecoderLayer(Layer):
    def __init__(self) -> None:
        super().__init__()
        self.encoder_attn = Attention()
        self.encoder_attn_layer_norm = nn.LayerNorm(WIDTH)

    def forward(
        self, slots: Tensor, queries: Tensor, keys: Tensor, cells: Tensor, bias: Tensor
    ) -> Tensor:
        slots = self.attend(slots, queries, None)
        change = self.encoder_attn(slots + queries, keys, cells, bias)
        return self.feed_forward(self.encoder_attn_layer_norm(slots + change))


class Backbone(nn.Module):
    """ResNet-50's last two stages."""

    def __init__(self) -> None:
        super().__init__()
        self.model = resnet50()
        del self.model.fc

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor]:
        net = self.model
        stem = net.bn1(net.conv1(pixels)).relu()
        # After a ReLU zeros pad as well as minus infinity, and they quantise.
        stem = functional.max_pool2d(functional.pad(stem, (1, 1, 1, 1)), 3, 2)
        fine = net.layer3(net.layer2(net.layer1(stem)))
        return fine, net.layer4(fine)


def axis_code(filled: Tensor) -> Tensor:
    """The sine code along one axis, scaled to the cells that hold the picture."""
    channels = np.arange(WIDTH // 2)
    rates = 2 * np.pi * 10000 ** -(channels // 2 * 4 / WIDTH)
    angles = torch.tensor(np.outer(np.arange(len(filled)) + 1, rates).tolist())
    quarter_turns = torch.tensor((channels % 2 * np.pi / 2).tolist())
    return torch.sin(angles / filled.sum(0, keepdim=True) + quarter_turns)


class Seen(NamedTuple):
    logits: Tensor
    """[queries, classes + 1], the last being "nothing"."""
    boxes: Tensor
    """[queries, 4]: centre and size, as fractions of the picture."""
    features: Tensor
    """[1, channels, rows, columns], for the fixtures head."""


class Detr(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.backbone = Backbone()
        self.input_projection = nn.Conv2d(2048, WIDTH, 1)
        self.encoder = nn.ModuleList(EncoderLayer() for _ in range(LAYERS))
        self.decoder = nn.ModuleList(DecoderLayer() for _ in range(LAYERS))
        self.layernorm = nn.LayerNorm(WIDTH)
        self.query_position_embeddings = nn.Embedding(QUERIES, WIDTH)
        self.class_labels_classifier = nn.Linear(WIDTH, CLASSES + 1)
        self.bbox_predictor = nn.ModuleList(nn.Linear(WIDTH, size) for size in (WIDTH, WIDTH, 4))
        weights = load_file(hf_hub_download(WEIGHTS, "model.safetensors"))
        self.load_state_dict({our_name(name): value for name, value in weights.items()})
        self.eval().requires_grad_(False)

    def forward(self, pixels: Tensor, filled: Tensor) -> Seen:
        """`filled` is 1 for each 32-pixel cell that holds picture, 0 for padding."""
        rows, columns = filled.shape
        fine, coarse = self.backbone(pixels)
        down = axis_code(filled[:, 0])[:, None].expand(-1, columns, -1)
        across = axis_code(filled[0])[None].expand(rows, -1, -1)
        places = torch.cat([down, across], -1).reshape(-1, WIDTH)
        bias = (filled.flatten() - 1) * 1e4

        cells = self.input_projection(coarse).permute(0, 2, 3, 1).reshape(-1, WIDTH)
        for layer in self.encoder:
            cells = layer(cells, places, bias)
        queries = self.query_position_embeddings.weight
        slots = torch.zeros_like(queries)
        for layer in self.decoder:
            slots = layer(slots, queries, cells + places, cells, bias)
        slots = self.layernorm(slots)

        first, second, last = self.bbox_predictor
        encoded = cells.reshape(1, rows, columns, WIDTH).permute(0, 3, 1, 2)
        return Seen(
            logits=self.class_labels_classifier(slots),
            boxes=last(second(first(slots).relu()).relu()).sigmoid(),
            features=torch.cat([functional.avg_pool2d(fine, 2), coarse, encoded], 1),
        )


def our_name(published: str) -> str:
    name = published.removeprefix("model.").replace("conv_encoder.", "")
    return name.replace(".layers.", ".").replace("decoder.layernorm", "layernorm")


def normalise(rgb: Tensor) -> Tensor:
    """From [1, height, width, 3] in 0-255 to the backbone's input."""
    mean = torch.tensor([0.485, 0.456, 0.406]) * 255
    spread = torch.tensor([0.229, 0.224, 0.225]) * 255
    return ((rgb - mean) * (1 / spread)).permute(0, 3, 1, 2)
