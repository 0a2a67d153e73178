"""Sample pictures of animals."""

import math

from dev.drawings.canvas import Canvas
from dev.drawings.scenery import draw_cloud, scatter_dots

OUTLINE_COLOR = "#1F2937"


def draw_penguins() -> Canvas:
    canvas = Canvas("#7DD3FC", "#F0F9FF")
    canvas.draw_circle(340, 56, 26, "#FEF9C3")
    canvas.draw_polygon([(-20, 220), (60, 110), (105, 165), (135, 140), (210, 220)], "#F8FAFC")
    canvas.draw_polygon([(60, 110), (105, 165), (120, 220), (72, 220)], "#CFE8FA")
    canvas.draw_polygon([(260, 220), (345, 135), (430, 220)], "#F8FAFC")
    canvas.draw_polygon([(345, 135), (430, 220), (356, 220)], "#CFE8FA")
    canvas.draw_polygon([(0, 205), (400, 205), (400, 300), (0, 300)], "#38A7E0")
    canvas.draw_ellipse(200, 300, 270, 80, "#FFFFFF")
    scatter_dots(canvas, 45, 2.2, "#FFFFFFD0")
    _draw_penguin(canvas, 135, 262, 1.0, "#1E293B")
    _draw_penguin(canvas, 268, 260, 0.92, "#1E293B")
    _draw_penguin(canvas, 203, 276, 0.52, "#8794A6")
    return canvas


def draw_octopus() -> Canvas:
    canvas = _create_underwater_canvas("#22B8DD", "#0B5C8C")
    for side in (-1, 1):
        for arm in (
            [(38, 145), (95, 185), (135, 160), (122, 128)],
            [(32, 155), (70, 215), (118, 222), (124, 196)],
            [(22, 160), (38, 230), (74, 252), (88, 238)],
            [(8, 160), (12, 220), (14, 252), (36, 260)],
        ):
            canvas.draw_curve([(200 + side * x, y) for x, y in arm], 19, "#F97362")
    canvas.draw_ellipse(200, 112, 66, 68, "#FB8672")
    for x, y, radius in ((172, 72, 8), (192, 61, 5), (230, 76, 6)):
        canvas.draw_circle(x, y, radius, "#FDB5A6")
    _draw_face(canvas, 200, 122, 26)
    return canvas


def draw_axolotl() -> Canvas:
    canvas = _create_underwater_canvas("#99F6E4", "#0F9488")
    canvas.draw_curve([(215, 190), (285, 205), (330, 165)], 40, "#FBC4D6")
    canvas.draw_curve([(215, 190), (285, 205), (332, 163)], 18, "#F9A8C4")
    for x in (165, 200, 245):
        canvas.draw_curve([(x, 200), (x - 3, 232), (x - 14, 240)], 15, "#F48FB1")
    canvas.draw_ellipse(208, 188, 68, 36, "#F9A8C4")
    for side in (-1, 1):
        for reach, y in ((78, 72), (98, 106), (94, 146)):
            gill = [(160 + side * 45, 130), (160 + side * reach * 0.85, (130 + y) / 2 + 6)]
            canvas.draw_curve([*gill, (160 + side * reach, y)], 17, "#EC5F94")
    canvas.draw_ellipse(160, 138, 68, 52, "#FDC6D8")
    _draw_face(canvas, 160, 136, 32)
    return canvas


def draw_bee() -> Canvas:
    canvas = Canvas("#93D8FB", "#ECFDF5")
    draw_cloud(canvas, 330, 55)
    canvas.draw_ellipse(200, 320, 300, 65, "#5CCB8A")
    for x, y, color in ((55, 205, "#F472B6"), (135, 245, "#FFFFFF"), (335, 215, "#A78BFA")):
        canvas.draw_curve([(x, y), (x + 8, y + 45), (x, 300)], 5, "#15803D")
        for index in range(6):
            angle = index * math.tau / 6
            canvas.draw_circle(x + 19 * math.cos(angle), y + 19 * math.sin(angle), 12, color)
        canvas.draw_circle(x, y, 11, "#FBBF24")
    canvas.draw_ellipse(228, 76, 20, 34, "#FFFFFFB0")
    canvas.draw_ellipse(198, 72, 22, 38, "#FFFFFFE0")
    canvas.draw_polygon([(268, 128), (294, 138), (268, 147)], OUTLINE_COLOR)
    for index, radius in enumerate((33, 39, 43, 45, 45)):
        color = OUTLINE_COLOR if index % 2 else "#FBBF24"
        canvas.draw_circle(242 - index * 19, 136, radius, color)
    for x in (150, 176):
        canvas.draw_curve([(x, 98), (x - 4, 76), (x - 16, 68)], 3, OUTLINE_COLOR)
        canvas.draw_circle(x - 16, 68, 5, OUTLINE_COLOR)
    _draw_face(canvas, 162, 132, 17)
    return canvas


def _create_underwater_canvas(top_color: str, bottom_color: str) -> Canvas:
    canvas = Canvas(top_color, bottom_color)
    for x in (70, 190, 310):
        canvas.draw_polygon([(x, 0), (x + 40, 0), (x + 10, 300), (x - 80, 300)], "#FFFFFF14")
    scatter_dots(canvas, 16, 7, "#FFFFFF45")
    canvas.draw_ellipse(200, 320, 290, 52, "#F5DDA6")
    for x, top in ((22, 180), (42, 215), (358, 220), (380, 175)):
        stem = [(x, 300), (x - 12, top + 60), (x + 12, top + 30), (x, top)]
        canvas.draw_curve(stem, 9, "#34D399")
    return canvas


def _draw_face(canvas: Canvas, x: float, y: float, eye_offset: float) -> None:
    for side in (-1, 1):
        canvas.draw_circle(x + side * eye_offset, y, 7, OUTLINE_COLOR)
        canvas.draw_circle(x + side * eye_offset + 2, y - 2.5, 2.4, "#FFFFFF")
        canvas.draw_ellipse(x + side * (eye_offset + 11), y + 15, 8, 5, "#F43F5E50")
    smile = [(x - 12, y + 15), (x - 6, y + 23), (x + 6, y + 23), (x + 12, y + 15)]
    canvas.draw_curve(smile, 3, OUTLINE_COLOR)


def _draw_penguin(canvas: Canvas, x: float, ground_y: float, scale: float, color: str) -> None:
    def draw_part(dx: float, height: float, radius_x: float, radius_y: float, fill: str) -> None:
        canvas.draw_ellipse(
            x + dx * scale, ground_y - height * scale, radius_x * scale, radius_y * scale, fill
        )

    draw_part(0, -2, 54, 9, "#D6EAF8")
    for side in (-1, 1):
        flipper = [(36, 104), (58, 80), (60, 48)]
        points = [(x + side * dx * scale, ground_y - height * scale) for dx, height in flipper]
        canvas.draw_curve(points, 15 * scale, color)
    draw_part(0, 66, 48, 66, color)
    draw_part(0, 130, 36, 36, color)
    draw_part(0, 96, 25, 17, "#FDE68A")
    draw_part(0, 55, 36, 49, "#FFFFFF")
    for side in (-1, 1):
        draw_part(side * 19, 2, 16, 6, "#FB923C")
        draw_part(side * 13, 130, 16, 19, "#FFFFFF")
        draw_part(side * 13, 134, 4.2, 4.8, OUTLINE_COLOR)
        draw_part(side * 20, 123, 5, 3, "#FECDD9")
    beak = [(-8, 126), (8, 126), (0, 113)]
    canvas.draw_polygon([(x + dx * scale, ground_y - dy * scale) for dx, dy in beak], "#FB923C")
