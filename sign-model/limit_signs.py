"""Draws speed-limit signs in the styles of many countries."""

import math
from collections.abc import Callable
from random import Random

from board import BLACK, BLUE, GREY, ORANGE, RED, THIN_STROKE, WHITE, YELLOW, Board, Colour
from contract import END_OF_LIMIT, ROUND_VALUES, rectangular_class, round_class
from fonts import ANY_SANS, HIGHWAY

# Round signs that end in 5 are rare on the road, so a doubtful 30 should not lean towards 35.
ROUND_WEIGHTS = tuple(
    (5 if value in (10, 40, 90, 110, 130) else 4) if value % 10 == 0 else 2 if value < 50 else 1
    for value in ROUND_VALUES
)
US_VALUES = tuple(range(10, 86, 5))
CANADIAN_VALUES = (*range(30, 121, 10), 90, 100, 110, 120)
PLATE_WORDS = ("ZONE", "AREA", "RAPPEL", "300 m", "7-17h", "AHEAD", "ROAD WORK", "RADAR", "2 km")


def draw_limit(rng: Random) -> tuple[Board, int]:
    """A sign that sets or ends a limit, and its class."""
    board, choice = Board(rng), rng.random()
    if choice < 0.58:
        value = rng.choices(ROUND_VALUES, ROUND_WEIGHTS)[0]
        _round_limit(board, value)
        return board, round_class(value)
    if choice < 0.65:
        _end_of_limit(board)
        return board, END_OF_LIMIT
    if choice < 0.71:
        words, value = ("MAXIMUM",), rng.choice(CANADIAN_VALUES)
    else:  # Oregon leaves out the second word
        words = ("SPEED",) if rng.random() < 0.05 else ("SPEED", "LIMIT")
        value = rng.choice(US_VALUES)
    _plate(board, words, value)
    return board, rectangular_class(value)


def draw_thin_plate(rng: Random) -> Board:
    board = Board(rng, THIN_STROKE)
    words = ("MAXIMUM",) if rng.random() < 0.12 else ("SPEED", "LIMIT")
    _plate(board, words, rng.choice(US_VALUES))
    return board


def _plate(board: Board, words: tuple[str, ...], value: int) -> None:
    ink = board.shade(BLACK, 20)
    upright_plate(board, board.shade(WHITE, 12), ink)
    words_over_number(board, words, str(value), ink)


def post(board: Board) -> None:
    rng = board.rng
    if rng.random() < 0.75:
        top = rng.choice((0, 0, -1.3))
        board.line([(0, top), (0, 1.3)], rng.uniform(0.06, 0.22), board.shade(GREY, 25))


def red_ring(board: Board) -> tuple[float, Colour]:
    """An empty prohibition sign on its mount. Returns its inner radius and its ink."""
    rng = board.rng
    style = rng.choices(("white", "yellow", "lit", "blue ink"), (76, 13, 7, 4))[0]
    ground = board.shade({"yellow": YELLOW, "lit": BLACK}.get(style, WHITE), 14)
    ink = board.shade({"lit": rng.choice((WHITE, YELLOW)), "blue ink": BLUE}.get(style, BLACK))
    post(board)
    if style == "lit":
        board.plate(rng.uniform(1.1, 1.8), rng.uniform(1.1, 1.8), ground)
    else:
        _round_mount(board)
    faded = rng.random() < 0.15
    board.disc(0.5, board.shade(rng.choice(((215, 105, 95), (140, 45, 55))) if faded else RED, 28))
    inner = rng.uniform(0.335, 0.425)
    board.disc(inner, ground)
    return inner, ink


def _round_mount(board: Board) -> None:
    rng = board.rng
    white, font = board.shade(WHITE, 12), rng.choice(ANY_SANS)
    choice = rng.random()
    if choice < 0.18:  # Zone boards, and the upright plates of Australia
        y = rng.choice((0, 0.15, -0.15))
        board.framed_plate(rng.uniform(1.12, 1.5), rng.uniform(1.5, 1.7), white, BLACK, y)
        if y:
            board.text(rng.choice(PLATE_WORDS), font, BLACK, 0.2, 0.95, y=y * 4.8)
    elif choice < 0.27:
        backing = board.shade(rng.choice((YELLOW, YELLOW, GREY, BLACK, BLUE, ORANGE)), 30)
        board.plate(rng.uniform(1.15, 1.7), rng.uniform(1.15, 1.9), backing)
    elif choice < 0.45:
        y = rng.choice((0.78, 0.78, -0.78))
        board.framed_plate(rng.uniform(0.7, 1.1), 0.45, white, BLACK, y)
        board.text(rng.choice(PLATE_WORDS), font, BLACK, 0.2, 0.65, y=y)
    if rng.random() < 0.5:
        board.disc(rng.uniform(0.51, 0.54), white)


def _round_limit(board: Board, value: int) -> None:
    rng = board.rng
    inner, ink = red_ring(board)
    font = rng.choice(ANY_SANS)
    height = inner * (rng.uniform(0.74, 1.1) if value >= 100 else rng.uniform(0.8, 1.32))
    width = 2 * (inner**2 - (height / 2) ** 2) ** 0.5 * rng.uniform(0.9, 1.03)
    if rng.random() < 0.07:  # Ireland and others print the unit
        board.text(str(value), font, ink, height * 0.85, width * 0.9, y=-0.07)
        board.text(rng.choice(("km/h", "km/h", "km")), font, ink, 0.12, 0.36, y=0.22)
    else:
        x, y = rng.uniform(-0.015, 0.015), rng.uniform(-0.02, 0.02)
        board.text(str(value), font, ink, height, width, x, y)


def upright_plate(board: Board, ground: Colour, ink: Colour) -> None:
    """An empty US regulatory plate, often with another above or below it."""
    rng = board.rng
    board.sign_height = rng.uniform(1.18, 1.38)
    post(board)
    if rng.random() < 0.25:
        y = rng.choice((-1, 1)) * (board.sign_height / 2 + 0.23)
        colour = board.shade(rng.choice((WHITE, WHITE, YELLOW, ORANGE)))
        board.framed_plate(1, 0.4, colour, BLACK, y)
        words = rng.choice(("RADAR", "WORK ZONE", "ENFORCED", "NO PARKING", "CITYWIDE"))
        board.text(words, rng.choice(HIGHWAY), BLACK, 0.15, 0.8, y=y)
    board.framed_plate(1, board.sign_height, ground, ink)


def words_over_number(board: Board, words: tuple[str, ...], number: str, ink: Colour) -> None:
    """The layout of the US sign R2-1."""
    rng = board.rng
    tall = board.sign_height
    font = rng.choice(HIGHWAY if rng.random() < 0.8 else ANY_SANS)
    word_height = tall * rng.uniform(0.105, 0.155)
    rows = (-0.31, -0.105) if len(words) == 2 else (-0.25,)
    for word, row in zip(words, rows, strict=True):
        y = tall * (row + rng.uniform(-0.015, 0.015))
        board.text(word, font, ink, word_height, rng.uniform(0.72, 0.84), y=y)
    height = tall * (rng.uniform(0.25, 0.39) if len(words) == 2 else rng.uniform(0.36, 0.48))
    y = tall * (rng.uniform(0.19, 0.245) if len(words) == 2 else 0.16)
    board.text(number, font, ink, height, rng.uniform(0.68, 0.84), y=y)


def struck_disc(board: Board, draw_face: Callable[[Colour], None]) -> None:
    """The end of a restriction: its face in grey or black, struck through."""
    rng = board.rng
    ground = board.shade(rng.choice((WHITE, WHITE, WHITE, YELLOW)), 12)
    ink = board.shade(rng.choice((GREY, GREY, BLACK)), 10)
    post(board)
    if rng.random() < 0.2:
        board.framed_plate(1.3, 1.6, ground, BLACK, 0.15)
        board.text("ZONE", rng.choice(ANY_SANS), ink, 0.2, 0.9, y=0.72)
    board.disc(0.5, ink)
    board.disc(rng.choice((0.485, 0.47, 0.46, 0.39)), ground)
    draw_face(ink)
    stripes = rng.choice((1, 3, 5))
    width = rng.uniform(0.08, 0.24) if stripes == 1 else 0.02
    # Most countries' band leans by 45 degrees, and Italy's by 20 or less.
    lean = math.radians(45 if rng.random() < 0.6 else rng.uniform(8, 40))
    sin, cos = math.sin(lean), math.cos(lean)
    for index in range(stripes):
        shift = (index - stripes // 2) * 0.05
        ends = [(shift * cos + reach * sin, shift * sin - reach * cos) for reach in (-0.48, 0.48)]
        board.line(ends, width, BLACK)


def _end_of_limit(board: Board) -> None:
    rng = board.rng
    number, font = str(rng.randrange(20, 131, 10)), rng.choice(ANY_SANS)

    def draw_face(ink: Colour) -> None:
        if rng.random() < 0.6:  # Without a number, it ends every restriction
            board.text(number, font, ink, rng.uniform(0.33, 0.46), 0.68)

    if rng.random() < 0.85:
        struck_disc(board, draw_face)
        return
    _, ink = red_ring(board)
    board.text(number, font, ink, 0.38, 0.62)
    board.line([(0.36, -0.36), (-0.36, 0.36)], rng.uniform(0.07, 0.12), rng.choice((RED, ink)))
