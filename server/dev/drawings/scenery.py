"""Sample pictures of landscapes and of space."""

import math
from random import Random

from dev.drawings.canvas import HEIGHT, WIDTH, Canvas, Point

RAINBOW_COLORS = ("#F87171", "#FB923C", "#FDE047", "#4ADE80", "#60A5FA", "#6366F1", "#A78BFA")


def draw_rainbow() -> Canvas:
    canvas = Canvas("#7DD3FC", "#E0F2FE")
    for index, color in enumerate(RAINBOW_COLORS):
        radius = 168 - index * 11
        canvas.draw_curve(_trace_arc(200, 240, radius, radius, math.pi, math.tau), 12, color)
    draw_cloud(canvas, 55, 60)
    draw_cloud(canvas, 345, 85)
    canvas.draw_ellipse(60, 300, 220, 85, "#6EE7A0")
    canvas.draw_ellipse(340, 315, 240, 88, "#34C77B")
    for x, y in ((85, 222), (305, 240), (338, 248)):
        canvas.draw_curve([(x, y), (x, y + 20)], 5, "#92400E")
        canvas.draw_circle(x, y - 6, 15, "#15803D")
    return canvas


def draw_volcano() -> Canvas:
    canvas = Canvas("#7C6BD6", "#FDBA8C")
    for x, y, radius in ((205, 72, 26), (178, 48, 28), (222, 36, 32), (258, 44, 22)):
        canvas.draw_circle(x, y, radius, "#E9E3F5")
    for x, y in ((150, 88), (175, 72), (228, 74), (252, 92)):
        canvas.draw_curve([(200, 125), ((200 + x) / 2, y - 8), (x, y)], 6, "#FBBF24")
    canvas.draw_polygon([(20, 290), (168, 118), (232, 118), (380, 290)], "#7A5548")
    canvas.draw_polygon([(232, 118), (380, 290), (255, 290), (210, 118)], "#5F4038")
    canvas.draw_curve([(180, 122), (170, 155), (150, 172), (146, 198)], 13, "#F4511E")
    canvas.draw_curve([(202, 122), (194, 165), (214, 195), (202, 235)], 16, "#F4511E")
    canvas.draw_curve([(222, 122), (236, 148), (242, 168)], 12, "#F4511E")
    canvas.draw_ellipse(200, 119, 36, 10, "#F4511E")
    canvas.draw_ellipse(200, 117, 25, 5, "#FDE047")
    canvas.draw_ellipse(50, 310, 190, 55, "#2FA36B")
    canvas.draw_ellipse(340, 318, 210, 56, "#1E8455")
    return canvas


def draw_pyramids() -> Canvas:
    canvas = Canvas("#6EC6F5", "#FEF3C7")
    canvas.draw_circle(70, 62, 42, "#FFFFFF40")
    canvas.draw_circle(70, 62, 28, "#FEF08A")
    draw_cloud(canvas, 325, 55)
    canvas.draw_polygon([(0, 215), (400, 215), (400, 300), (0, 300)], "#F3D08A")
    for x, base_y, height in ((315, 222, 95), (70, 224, 62), (190, 240, 155)):
        apex, corner = (x, base_y - height), (x + height * 0.25, base_y + 6)
        canvas.draw_polygon([apex, (x - height * 0.8, base_y), corner], "#EDB458")
        canvas.draw_polygon([apex, corner, (x + height * 0.8, base_y - 3)], "#C4842F")
    canvas.draw_ellipse(70, 320, 220, 58, "#E9BC68")
    canvas.draw_ellipse(350, 325, 200, 55, "#DFA94F")
    return canvas


def draw_moon() -> Canvas:
    canvas = _create_space_canvas()
    for radius in (128, 114, 102):
        canvas.draw_circle(200, 150, radius, "#FFFFFF10")
    canvas.draw_circle(200, 150, 90, "#F4F1E4")
    for x, y, radius in ((168, 115, 19), (232, 170, 24), (165, 185, 12), (230, 103, 10)):
        canvas.draw_circle(x, y, radius, "#CFCBBB")
        canvas.draw_circle(x + 1.5, y + 2, radius - 3, "#DEDACB")
    return canvas


def draw_saturn() -> Canvas:
    canvas = _create_space_canvas()
    ring_colors = ("#B99A6B", "#F3DFB2", "#D9BC86")
    _draw_rings(canvas, ring_colors, math.pi)
    canvas.draw_circle(200, 150, 72, "#E8B468")
    canvas.draw_circle(193, 143, 61, "#F4CB86")
    _draw_rings(canvas, ring_colors, 0)
    canvas.draw_circle(62, 70, 11, "#CBD5E1")
    canvas.draw_circle(338, 238, 15, "#FDBA74")
    return canvas


def draw_black_hole() -> Canvas:
    canvas = _create_space_canvas()
    for radius in range(130, 70, -4):
        canvas.draw_circle(200, 150, radius, "#F9731612")
    ring_colors = ("#FEF3C7", "#FBBF24", "#F97316")
    _draw_rings(canvas, ring_colors, math.pi)
    for radius, color in ((80, "#F97316"), (73, "#FBBF24"), (66, "#FEF3C7"), (61, "#05030F")):
        canvas.draw_circle(200, 150, radius, color)
    _draw_rings(canvas, ring_colors, 0)
    return canvas


def draw_cloud(canvas: Canvas, x: float, y: float) -> None:
    canvas.draw_curve([(x - 30, y + 8), (x + 30, y + 8)], 22, "#FFFFFF")
    canvas.draw_circle(x - 10, y - 4, 19, "#FFFFFF")
    canvas.draw_circle(x + 14, y, 14, "#FFFFFF")


def scatter_dots(canvas: Canvas, count: int, max_radius: float, color: str) -> None:
    """Draws snow, bubbles or stars, at the same positions on every call."""
    random = Random(count)
    for _ in range(count):
        radius = max_radius * random.uniform(0.4, 1)
        canvas.draw_circle(random.uniform(0, WIDTH), random.uniform(0, HEIGHT), radius, color)


def _create_space_canvas() -> Canvas:
    canvas = Canvas("#0F1235", "#35297A")
    scatter_dots(canvas, 80, 1.6, "#FFFFFFD0")
    return canvas


def _draw_rings(canvas: Canvas, colors: tuple[str, ...], start_angle: float) -> None:
    """Draws the near half of tilted rings from `start_angle` 0, or the far half from pi."""
    for index, color in enumerate(colors):
        radius = 108 + index * 16
        end_angle = start_angle + math.pi
        inner_edge = _trace_arc(200, 150, radius, radius / 4, start_angle, end_angle)
        outer_edge = _trace_arc(200, 150, radius + 17, (radius + 17) / 4, end_angle, start_angle)
        canvas.draw_polygon([(x, y - (x - 200) / 5) for x, y in inner_edge + outer_edge], color)


def _trace_arc(
    x: float, y: float, radius_x: float, radius_y: float, start_angle: float, end_angle: float
) -> list[Point]:
    segment_count = 60
    step = (end_angle - start_angle) / segment_count
    angles = (start_angle + index * step for index in range(segment_count + 1))
    return [(x + radius_x * math.cos(angle), y + radius_y * math.sin(angle)) for angle in angles]
