"""Our head: for each cell of the detector's features, which fixtures cover it."""

from torch import Tensor, nn

from detector.sources import FIXTURES

FEATURES = 1024 + 2048 + 256
WIDTH = 96


class FixturesHead(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.narrow = nn.Conv2d(FEATURES, WIDTH, 1)
        self.neighbours = nn.ModuleList(nn.Conv2d(WIDTH, WIDTH, 3, padding=1) for _ in range(3))
        self.dropout = nn.Dropout2d(0.1)
        self.classify = nn.Conv2d(WIDTH, len(FIXTURES), 1)

    def forward(self, features: Tensor, filled: Tensor) -> Tensor:
        """Logits. `filled` keeps padding at zero, so a picture's shape changes nothing."""
        cells = self.narrow(features).relu() * filled
        for layer in self.neighbours:
            cells = cells + layer(self.dropout(cells)).relu() * filled
        return self.classify(self.dropout(cells))
