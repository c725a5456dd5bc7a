"""A drawing that stands in for a meal's photo."""

import io
import math

from PIL import Image, ImageDraw

SIZE_PX = (960, 720)
CENTER_X, CENTER_Y = 480, 360
BOWL_COLORS_BY_RADIUS = {300: "#5E8C8A", 276: "#7FAAA6", 244: "#FBF7EE"}
BERRY_RINGS = ((176, 9, 40, "#D9403F"), (84, 8, 24, "#454C8C"), (0, 1, 24, "#454C8C"))
"""Each ring's radius, its number of berries, their radius and their colour."""


def draw_yogurt_bowl() -> bytes:
    """Return a JPEG."""
    image = Image.new("RGB", SIZE_PX, "#E3CBA8")
    canvas = ImageDraw.Draw(image)
    for radius, color in BOWL_COLORS_BY_RADIUS.items():
        canvas.circle((CENTER_X, CENTER_Y), radius, color)
    for ring_radius, berry_count, berry_radius, color in BERRY_RINGS:
        for index in range(berry_count):
            angle = math.tau * index / berry_count
            x, y = ring_radius * math.cos(angle), ring_radius * math.sin(angle)
            canvas.circle((CENTER_X + x, CENTER_Y + y), berry_radius, color)
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=90)
    return buffer.getvalue()
