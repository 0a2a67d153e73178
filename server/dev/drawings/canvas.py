"""A 400 by 300 drawing surface with smooth edges."""

from collections.abc import Iterable, Sequence
from io import BytesIO
from itertools import pairwise

from PIL import Image, ImageDraw, ImageOps

WIDTH = 400
HEIGHT = 300
# Pillow does not antialias shapes, so they are drawn large and the result is reduced.
DRAWING_SCALE = 4
REDUCTION_FACTOR = 2
SMOOTHING_PASS_COUNT = 4

Point = tuple[float, float]


class Canvas:
    """Colours are CSS strings; an eight-digit hex colour is blended with what is below it."""

    def __init__(self, top_color: str, bottom_color: str) -> None:
        size = (WIDTH * DRAWING_SCALE, HEIGHT * DRAWING_SCALE)
        gradient = Image.linear_gradient("L").resize(size)
        self._image = ImageOps.colorize(gradient, top_color, bottom_color)
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def draw_ellipse(
        self, x: float, y: float, radius_x: float, radius_y: float, color: str
    ) -> None:
        box = _scale_points([(x - radius_x, y - radius_y), (x + radius_x, y + radius_y)])
        self._draw.ellipse(box, fill=color)

    def draw_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self.draw_ellipse(x, y, radius, radius, color)

    def draw_polygon(self, points: list[Point], color: str) -> None:
        self._draw.polygon(_scale_points(points), fill=color)

    def draw_curve(self, points: Sequence[Point], width: float, color: str) -> None:
        """Draws a smooth line with round ends, from the first of `points` to the last."""
        for _ in range(SMOOTHING_PASS_COUNT):
            points = _cut_corners(points)
        self._draw.line(_scale_points(points), fill=color, width=round(width * DRAWING_SCALE))
        for x, y in points:
            self.draw_circle(x, y, width / 2, color)

    def encode_png(self) -> bytes:
        output = BytesIO()
        self._image.reduce(REDUCTION_FACTOR).save(output, "PNG")
        return output.getvalue()


def _scale_points(points: Iterable[Point]) -> list[Point]:
    return [(x * DRAWING_SCALE, y * DRAWING_SCALE) for x, y in points]


def _cut_corners(points: Sequence[Point]) -> list[Point]:
    """Applies one pass of Chaikin's algorithm, keeping the end points."""
    inner_points = [
        (x1 + (x2 - x1) * ratio, y1 + (y2 - y1) * ratio)
        for (x1, y1), (x2, y2) in pairwise(points)
        for ratio in (0.25, 0.75)
    ]
    return [points[0], *inner_points, points[-1]]
