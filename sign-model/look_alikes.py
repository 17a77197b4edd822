"""Draws things that resemble a speed limit and must not be read as one."""

import math
from collections.abc import Callable
from random import Random

from board import BLACK, BLUE, BROWN, GREEN, GREY, ORANGE, RED, WHITE, YELLOW, Board
from contract import RECTANGULAR_VALUES, ROUND_VALUES
from fonts import ANY_SANS, HIGHWAY, PICTOGRAMS
from limit_signs import post, red_ring, upright_plate, words_over_number

SYMBOLS = "🚚🚛🚗🚘🚌🚲🏍🚶🚜🐎📯⬆⬅➡↰↱↶⇅⛟♿✈☎"
NOTICES = (
    "NO|PARKING|ANY|TIME",
    "DO|NOT|PASS",
    "KEEP|RIGHT",
    "ONE|WAY",
    "NO TURN|ON RED",
    "LEFT|LANE|ONLY",
    "SLOWER|TRAFFIC|KEEP|RIGHT",
    "REDUCED|SPEED|AHEAD",
    "SPEED|ZONE|AHEAD",
    "SPEED|CHECKED|BY RADAR",
    "END|SPEED|LIMIT",
    "END|SPEED|LIMIT|{n}",
    "END|{n}|MPH",
    "END|{n} MILE|SPEED",
    "WEIGHT|LIMIT|{n}|TONS",
    "WEIGHT|LIMIT|{n}|TONS",
    "AXLE|WEIGHT|LIMIT|{n} TONS",
    "MINIMUM|SPEED|{n}",
    "{n}|MINUTE|PARKING",
    "FINE|${n}",
    "HOV 2+|ONLY|6AM-9AM",
    "FOR|SALE|555-01{n}",
)
SHIELD = (
    (-0.36, -0.5),
    (-0.18, -0.44),
    (0, -0.5),
    (0.18, -0.44),
    (0.36, -0.5),
    (0.49, -0.33),
    (0.44, -0.12),
    (0.49, 0.16),
    (0.34, 0.38),
    (0, 0.5),
    (-0.34, 0.38),
    (-0.49, 0.16),
    (-0.44, -0.12),
    (-0.49, -0.33),
)


def _number(rng: Random) -> str:
    return str(rng.choice(ROUND_VALUES) if rng.random() < 0.5 else rng.randrange(10, 131, 10))


def _weight_limit(board: Board) -> None:
    rng = board.rng
    inner, ink = red_ring(board)
    font = rng.choice(ANY_SANS)
    number = rng.choice(("3.5", "7.5", "5,5", "2,8", "5", "8", "10", "12", "15", "20", "30", "40"))
    unit, height = rng.choice("ttT"), inner * rng.uniform(0.7, 1.05)
    layout = rng.random()
    if layout < 0.2:  # Axle load
        board.text(number + unit, font, ink, height * 0.7, inner * 1.3, y=-0.1)
        board.line([(-0.2, 0.18), (0.2, 0.18)], 0.03, ink)
        for x in (-0.18, 0.18):
            board.plate(0.07, 0.17, ink, x, 0.18)
    elif layout < 0.55:
        board.text(number + unit, font, ink, height, inner * 1.65)
    else:
        x = 0.13 if len(number) == 1 else inner * 0.62
        board.text(number, font, ink, height, inner * 1.15, x=-0.08)
        board.text(unit, font, ink, height * 0.62, 0.12, x, height * 0.19)


def _size_limit(board: Board) -> None:
    rng = board.rng
    inner, ink = red_ring(board)
    metres = rng.choice((f"{rng.randint(2, 5)}{rng.choice('.,')}{rng.choice('0025578')}", "4", "5"))
    text = rng.choice((metres + "m",) * 4 + (f"{rng.randint(6, 16)}'-{rng.choice('0369')}\"",))
    upright = rng.random() < 0.7
    font, height = rng.choice(ANY_SANS), inner * rng.uniform(0.55, 0.9)
    if text.endswith("m") and upright and rng.random() < 0.5:
        board.text(metres, font, ink, height, inner * 1.15, x=-0.08)
        board.text("m", font, ink, height * 0.42, 0.15, inner * 0.6, height * 0.29)
    else:
        board.text(text, font, ink, height, inner * (1.7 if upright else 1.25))
    tip, half = inner - rng.uniform(0.1, 0.16), rng.uniform(0.07, 0.12)
    for side in (-1, 1):
        arrow = [(-half, side * inner), (half, side * inner), (0, side * tip)]
        board.polygon(arrow if upright else [(y, x) for x, y in arrow], ink)


def _other_prohibition(board: Board) -> None:
    rng = board.rng
    inner, ink = red_ring(board)
    font, choice = rng.choice(ANY_SANS), rng.random()
    if choice < 0.2:  # Length and distance limits
        board.text(f"{rng.choice((10, 12, 30, 50, 70))}m", font, ink, 0.2, 0.55, y=-0.12)
        board.text(rng.choice("🚚🚛🚗"), PICTOGRAMS, ink, 0.2, 0.55, y=0.14)
    elif choice < 0.35:
        word = rng.choice(("STOP", "ZOLL", "TAXI", "BUS", "P", "E", "SOS", "TOLL", "GO"))
        board.text(word, font, ink, inner * rng.uniform(0.5, 1), inner * 1.6)
    elif choice < 0.5:  # No overtaking
        board.text("🚘", PICTOGRAMS, RED, 0.26, 0.28, x=-0.16)
        board.text("🚘", PICTOGRAMS, ink, 0.26, 0.28, x=0.16)
    elif choice < 0.95:
        board.text(rng.choice(SYMBOLS), PICTOGRAMS, ink, inner * rng.uniform(0.9, 1.4), inner * 1.5)
        if rng.random() < 0.5:
            board.line([(-0.3, -0.3), (0.3, 0.3)], 0.08, board.shade(RED))


def _end_of_limit(board: Board) -> None:
    rng = board.rng
    font = rng.choice(ANY_SANS)
    if rng.random() < 0.2:
        _, ink = red_ring(board)
        board.text(_number(rng), font, ink, 0.38, 0.62)
        board.line([(0.36, -0.36), (-0.36, 0.36)], rng.uniform(0.07, 0.12), rng.choice((RED, ink)))
        return
    ground = board.shade(rng.choice((WHITE, WHITE, WHITE, YELLOW)), 12)
    ink = board.shade(rng.choice((GREY, BLACK)), 10)
    post(board)
    if rng.random() < 0.25:
        board.framed_plate(1.3, 1.6, ground, BLACK, 0.15)
        board.text("ZONE", font, ink, 0.2, 0.9, y=0.72)
    board.disc(0.5, ink)
    board.disc(rng.choice((0.48, 0.46, 0.39)), ground)
    if rng.random() < 0.9:
        board.text(_number(rng), font, ink, rng.uniform(0.33, 0.46), 0.68)
    stripes = rng.choice((1, 3, 5))
    for index in range(stripes):
        shift = (index - stripes // 2) * 0.035
        ends = [(0.34 + shift, -0.34 + shift), (-0.34 + shift, 0.34 + shift)]
        board.line(ends, 0.12 if stripes == 1 else 0.02, BLACK)


def _notice(board: Board) -> None:
    rng = board.rng
    ink = board.shade(rng.choice((BLACK, BLACK, BLACK, BLACK, RED, GREEN)))
    upright_plate(board, board.shade(WHITE, 12), ink)
    font = rng.choice(HIGHWAY)
    lines = rng.choice(NOTICES).format(n=rng.choice(RECTANGULAR_VALUES)).split("|")
    if lines[0] == "MINIMUM" and rng.random() < 0.7:
        words_over_number(board, ("MINIMUM", "SPEED"), lines[2], ink)
        return
    if rng.random() < 0.2:
        board.text(rng.choice(SYMBOLS), PICTOGRAMS, ink, 0.6, 0.7, y=-0.17)
        board.text(lines[0], font, ink, 0.18, 0.8, y=0.38)
        return
    shares = [1.7 if line.isdigit() else 1 for line in lines]
    step = board.sign_height * 0.84 / sum(shares)
    top = -board.sign_height * 0.42
    for line, share in zip(lines, shares, strict=True):
        board.text(line, font, ink, min(step, 0.34) * share * 0.7, 0.82, y=top + step * share / 2)
        top += step * share


def _numbered_plate(board: Board) -> None:
    """State routes, and Canada's MAXIMUM, which is in km/h and would be taken for mph."""
    rng = board.rng
    upright_plate(board, board.shade(WHITE, 12), BLACK)
    words = rng.choice(("MAXIMUM", "MAXIMUM", "ILLINOIS", "INDIANA", "ROUTE", "EXIT", "MILE"))
    words_over_number(board, (words,), _number(rng), BLACK)


def _route_shield(board: Board) -> None:
    rng = board.rng
    font, number, choice = rng.choice(HIGHWAY), _number(rng), rng.random()
    white = board.shade(WHITE, 12)
    post(board)
    if rng.random() < 0.5:
        board.framed_plate(1, 0.42, white, BLACK, -0.75)
        board.text(rng.choice(("NORTH", "SOUTH", "EAST", "JCT")), font, BLACK, 0.2, 0.8, y=-0.75)
    if choice < 0.25:
        board.polygon(SHIELD, white)
        board.polygon(SHIELD, board.shade(BLUE), 0.93)
        board.plate(0.8, 0.2, board.shade(RED), y=-0.33)
        board.text(number, font, white, 0.4, 0.68, y=0.04)
        return
    board.plate(1.04, 1.04, board.shade(rng.choice((BLACK, BLACK, GREEN))))
    if choice < 0.55:
        board.polygon(SHIELD, white)
    elif choice < 0.8:
        board.disc(0.48, white)
    else:
        board.plate(0.94, 0.94, white)
    board.text(number, font, BLACK, rng.uniform(0.38, 0.52), 0.74)


def _coloured_number(board: Board) -> None:
    """Advisory and minimum speeds, exits and mile posts."""
    rng = board.rng
    ground, ink = rng.choice(
        ((YELLOW, BLACK), (ORANGE, BLACK), (BLUE, WHITE), (GREEN, WHITE), (BROWN, WHITE))
    )
    ground, font, choice = board.shade(ground), rng.choice(ANY_SANS), rng.random()
    if choice < 0.35:
        post(board)
        board.disc(0.5, ink)
        board.disc(0.47, board.shade(rng.choice((BLUE, RED, GREEN))) if ink == WHITE else ground)
        board.text(_number(rng), font, ink, 0.44, 0.72)
    elif choice < 0.6:
        upright_plate(board, ground, ink)
        word = rng.choice(("EXIT", "RAMP", "MILE"))
        words_over_number(board, (word,), _number(rng), ink)
    else:
        post(board)
        board.framed_plate(1, 1, ground, ink)
        board.text(_number(rng), font, ink, 0.42, 0.75, y=-0.13)
        board.text(rng.choice(("MPH", "M.P.H.", "km/h")), font, ink, 0.17, 0.7, y=0.28)


def _wheel_or_lamp(board: Board) -> None:
    rng = board.rng
    board.disc(0.5, board.shade(rng.choice((BLACK, BLACK, RED, GREY)), 25))
    board.disc(rng.uniform(0.2, 0.42), board.shade(rng.choice((WHITE, GREY, YELLOW, ORANGE)), 25))
    spokes, start = rng.choice((0, 3, 5, 6, 8)), rng.random()
    for index in range(spokes):
        angle = start + index * math.tau / spokes
        board.disc(rng.uniform(0.04, 0.08), BLACK, 0.22 * math.cos(angle), 0.22 * math.sin(angle))


def _lettering(board: Board) -> None:
    """Shop signs, prices and number plates."""
    rng = board.rng
    ground, ink = rng.sample((WHITE, WHITE, BLACK, RED, YELLOW, BLUE, GREEN), 2)
    board.plate(rng.uniform(1.2, 2.5), rng.uniform(0.6, 1.8), board.shade(ground))
    for y in rng.choice(((0,), (-0.25, 0.25), (-0.45, 0, 0.45))):
        text = rng.choice(("OPEN", "SALE", "HOTEL", "Oslo 50", "3.59", "B-OS 80", _number(rng)))
        board.text(text, rng.choice(ANY_SANS), board.shade(ink), rng.uniform(0.2, 0.42), 1.2, y=y)


# Only their details tell these from a limit, so the finder is not blamed for proposing them.
CLOSE: tuple[Callable[[Board], None], ...] = (
    _weight_limit,
    _weight_limit,
    _size_limit,
    _size_limit,
    _other_prohibition,
    _notice,
    _notice,
    _numbered_plate,
)
DISTANT: tuple[Callable[[Board], None], ...] = (
    _end_of_limit,
    _end_of_limit,
    _route_shield,
    _route_shield,
    _coloured_number,
    _wheel_or_lamp,
    _lettering,
)


def draw_look_alike(rng: Random) -> tuple[Board, bool]:
    """A look-alike, and whether it is a close one."""
    board = Board(rng)
    close = rng.random() < 0.6
    rng.choice(CLOSE if close else DISTANT)(board)
    return board, close
