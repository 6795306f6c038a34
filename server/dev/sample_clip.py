"""Draws the 360 recording that the app's template picker plays, and the demo business uses."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from random import Random

import numpy as np
from av import VideoFrame
from av.video.reformatter import Colorspace
from PIL import Image, ImageDraw, ImageFilter, ImageOps

from boothlight.media_processing.video.audio import SAMPLE_RATE
from boothlight.media_processing.video.encoding import write_mp4
from boothlight.media_processing.video.planes import PIXEL_FORMAT
from boothlight.media_processing.video.schedule import OUTPUT_FRAME_RATE
from dev import SERVER_DIRECTORY

SAMPLE_CLIP_PATH = SERVER_DIRECTORY.parent / "assets" / "video" / "sample-spin.mp4"
DURATION_S = 10
TURN_COUNT = 2
# Frames are drawn at twice the clip's size, then reduced to smooth their edges.
WIDTH, HEIGHT = 1080, 1920
PLATFORM_Y = 1560
# Frequent key frames keep seeking fast.
ENCODER_OPTIONS = {"preset": "slow", "crf": "30", "g": "15"}
CONFETTI_COLORS = ("#FFC857", "#FF5E7E", "#2EC4B6", "#FFFFFF", "#9B7BFF")


@dataclass(frozen=True)
class Guest:
    skin_color: str
    hair_color: str
    outfit_color: str
    hair_radius: int
    has_dress: bool


GUESTS = (
    Guest("#F2C3A0", "#59301F", "#FF5E7E", 128, has_dress=True),
    Guest("#9A6240", "#15101A", "#2EC4B6", 92, has_dress=False),
    Guest("#D39A70", "#C98F3C", "#FFC857", 108, has_dress=True),
)


def draw_room(turns: float) -> Image.Image:
    gradient = ImageOps.colorize(Image.linear_gradient("L"), "#1B1145", "#2A1238", mid="#8A2F7A")
    room = gradient.resize((WIDTH // 4, HEIGHT // 4))
    draw, random = ImageDraw.Draw(room, "RGBA"), Random(1)
    for _ in range(110):
        x = ((random.random() - turns) % 1 * 4 - 1) * room.width
        center = (x, random.uniform(0, room.height * 0.68))
        draw.circle(center, random.uniform(4, 20), (255, 210, 170, random.randint(25, 110)))
    return room.filter(ImageFilter.GaussianBlur(1.2)).resize((WIDTH, HEIGHT))


def draw_guest(draw: ImageDraw.ImageDraw, guest: Guest, angle: float, dance_phase: float) -> None:
    scale = 1 + 0.08 * math.cos(angle)
    origin_x, origin_y = WIDTH / 2 + 200 * math.sin(angle), PLATFORM_Y + 48 * math.cos(angle)
    sway = 20 * math.sin(dance_phase)

    def locate_point(x: float, height: float) -> tuple[float, float]:
        return origin_x + (x + sway * height / 800) * scale, origin_y - height * scale

    def draw_limb(points: list[tuple[float, float]], width: int, color: str) -> None:
        draw.line([locate_point(*point) for point in points], color, round(width * scale))
        for point in points:
            draw.circle(locate_point(*point), width * scale / 2, color)

    draw.circle(locate_point(0, 850), guest.hair_radius * scale, guest.hair_color)
    for side in (-1, 1):
        leg_color = guest.skin_color if guest.has_dress else "#18204A"
        draw_limb([(side * 40, 420), (side * 56, 30)], 62, leg_color)
        draw_limb([(side * 52, 8), (side * 80, 4)], 52, "#FFFFFF")
        lift = side * 90 * math.sin(dance_phase)
        arm = [(side * 84, 680), (side * 176, 680 + lift), (side * 206, 830 + 1.3 * lift)]
        draw_limb(list(arm), 48, guest.skin_color)
        draw_limb([(side * 44, 668), (side * 22, 470)], 116, guest.outfit_color)
    if guest.has_dress:
        skirt = [(-78, 480), (78, 480), (146, 240), (0, 220), (-146, 240)]
        draw.polygon([locate_point(*point) for point in skirt], guest.outfit_color)
    draw_limb([(0, 760), (0, 710)], 56, guest.skin_color)
    draw.circle(locate_point(0, 826), 84 * scale, guest.skin_color)
    draw.chord([locate_point(-88, 922), locate_point(88, 770)], 192, 348, guest.hair_color)
    for x in (-32, 32):
        draw.arc([locate_point(x - 16, 842), locate_point(x + 16, 814)], 200, 340, "#24140F", 7)
    draw.chord([locate_point(-34, 822), locate_point(34, 762)], 0, 180, "#5A1A22")
    draw.chord([locate_point(-27, 802), locate_point(27, 780)], 0, 180, "#FFFFFF")


def draw_confetti(draw: ImageDraw.ImageDraw, time_s: float) -> None:
    random = Random(2)
    for _ in range(46):
        spin = time_s * random.uniform(3, 7) + random.random() * math.tau
        x = random.uniform(0, WIDTH) + 30 * math.sin(spin / 2)
        y = (random.uniform(0, HEIGHT) + time_s * random.uniform(260, 420)) % HEIGHT
        end = (x + 30 * math.cos(spin), y + 30 * math.sin(spin))
        draw.line([(x, y), end], random.choice(CONFETTI_COLORS), 14)


def generate_frames() -> Iterator[VideoFrame]:
    for index in range(DURATION_S * OUTPUT_FRAME_RATE):
        time_s = index / OUTPUT_FRAME_RATE
        turns = TURN_COUNT * time_s / DURATION_S
        image = draw_room(turns)
        draw = ImageDraw.Draw(image)
        for offset, color in ((64, "#0D0820"), (0, "#241A4A")):
            bounds = (130, PLATFORM_Y - 110 + offset, WIDTH - 130, PLATFORM_Y + 130 + offset)
            draw.ellipse(bounds, color, "#7FE3FF", 8)
        angles = [math.tau * (turns + number / len(GUESTS)) for number in range(len(GUESTS))]
        for number in sorted(range(len(GUESTS)), key=lambda number: math.cos(angles[number])):
            draw_guest(draw, GUESTS[number], angles[number], math.tau * time_s + 2 * number)
        draw_confetti(draw, time_s)
        frame = VideoFrame.from_ndarray(np.asarray(image.reduce(2)), "rgb24")
        yield frame.reformat(format=PIXEL_FORMAT, dst_colorspace=Colorspace.ITU709)


if __name__ == "__main__":
    silence = np.zeros((2, DURATION_S * SAMPLE_RATE), np.float32)
    write_mp4(
        SAMPLE_CLIP_PATH, (WIDTH // 2, HEIGHT // 2), generate_frames(), silence, ENCODER_OPTIONS
    )
