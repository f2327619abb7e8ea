"""The kinds of place. Each is laid out around a walk along x = 0, from z = 0 to `length_m`."""

from collections.abc import Callable

from render.places.indoors import corridor, office, room, shop
from render.places.outdoors import backdrop, open_ground, street
from render.scene import Scene

PLACES: dict[str, Callable[[Scene, float], None]] = {
    "room": room,
    "office": office,
    "shop": shop,
    "corridor": corridor,
    "street": street,
    "open_ground": open_ground,
    "backdrop": backdrop,
}
