"""Our head: for each cell of the detector's features, which fixtures cover it."""

from torch import Tensor, nn

from detector.sources import FIXTURES

FEATURES = 1024 + 2048 + 256
WIDTH = 96


class Branch(nn.Module):
    def __init__(self, sees_whole_view: bool) -> None:
        super().__init__()
        self.narrow = nn.Conv2d(FEATURES, WIDTH, 1)
        self.whole_view = nn.Conv2d(WIDTH, WIDTH, 1) if sees_whole_view else None
        self.neighbours = nn.ModuleList(nn.Conv2d(WIDTH, WIDTH, 3, padding=1) for _ in range(3))
        self.dropout = nn.Dropout2d(0.1)
        self.classify = nn.Conv2d(WIDTH, len(FIXTURES), 1)

    def forward(self, features: Tensor, filled: Tensor) -> Tensor:
        """Logits. `filled` keeps padding at zero, so a picture's shape changes nothing."""
        cells = self.narrow(features).relu() * filled
        if self.whole_view is not None:
            average = cells.mean((2, 3), keepdim=True) / filled.mean((2, 3), keepdim=True)
            cells = (cells + self.whole_view(average)) * filled
        for layer in self.neighbours:
            cells = cells + layer(self.dropout(cells)).relu() * filled
        return self.classify(self.dropout(cells))


class FixturesHead(nn.Module):
    """Two branches, trained apart. They make different mistakes, so their mean makes fewer."""

    def __init__(self) -> None:
        super().__init__()
        self.wide = Branch(sees_whole_view=True)
        self.local = Branch(sees_whole_view=False)

    def forward(self, features: Tensor, filled: Tensor) -> Tensor:
        return (self.wide(features, filled) + self.local(features, filled)) * 0.5
