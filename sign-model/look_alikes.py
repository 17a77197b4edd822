"""Draws things that resemble a speed limit and must not be read as one."""

import math
from collections.abc import Callable
from random import Random

from board import BLACK, BLUE, BROWN, GREEN, GREY, ORANGE, RED, WHITE, YELLOW, Board, Colour
from contract import ROUND_VALUES
from fonts import ANY_SANS, HIGHWAY, PICTOGRAMS
from limit_signs import US_VALUES, post, red_ring, struck_disc, upright_plate, words_over_number

SYMBOLS = "🚚🚛🚗🚘🚌🚲🏍🚶🚜🐎📯⬆⬅➡↰↱↶⇅⛟♿✈☎"
TONNES = ("3.5", "7.5", "5,5", "2,8", "8", "12", "18", "26", "44")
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


def _measure(
    board: Board, number: str, unit: str, ink: Colour, height: float, room: float, y: float = 0
) -> None:
    """A number and its unit, which may be of any size, and beside, above or below it."""
    rng = board.rng
    font, place = rng.choice(ANY_SANS), rng.random()
    if place < 0.15:
        board.text(number + unit, font, ink, height, room, y=y)
        return
    unit_height = height * rng.uniform(0.32, 0.8) * (0.75 if unit == "m" else 1)
    if place < 0.3:
        board.text(number, font, ink, height * 0.9, room * 0.8, y=y - unit_height * 0.45)
        board.text(unit, font, ink, unit_height * 0.8, 0.16, y=y + height * 0.55)
        return
    unit_width = min(room * 0.3, unit_height * {"t": 0.55, "T": 0.75}.get(unit, 1.4))
    gap = rng.uniform(0.01, 0.05)
    width = min(room - unit_width - gap, height * 0.68 * len(number))
    # Mostly the pair is centred; some makers centre the number and squeeze the unit in.
    x = -(unit_width + gap) / 2 * rng.choice((1, 1, 1, 0.6, 0.3))
    board.text(number, font, ink, height, width, x, y)
    level = rng.choice((1, 1, 1, 1, 0, -1, -1)) * (height - unit_height) / 2
    board.text(
        unit, font, ink, unit_height, unit_width, x + (width + unit_width) / 2 + gap, y + level
    )


def _weight_limit(board: Board) -> None:
    rng = board.rng
    inner, ink = red_ring(board)
    number = rng.choice(TONNES) if rng.random() < 0.4 else str(rng.randrange(5, 61, 5))
    unit, height = rng.choice("ttT"), inner * rng.uniform(0.7, 1.15)
    layout = rng.random()
    if layout < 0.15:  # Axle load
        _measure(board, number, unit, ink, height * 0.7, inner * 1.3, -0.1)
        board.line([(-0.2, 0.18), (0.2, 0.18)], 0.03, ink)
        for x in (-0.18, 0.18):
            board.plate(0.07, 0.17, ink, x, 0.18)
    elif layout < 0.22:  # On a lorry
        board.plate(0.46, 0.3, ink, 0.07, -0.03)
        board.plate(0.14, 0.2, ink, -0.25, 0.02)
        board.text(number + unit, rng.choice(ANY_SANS), WHITE, 0.19, 0.4, 0.07, -0.03)
    else:
        _measure(board, number, unit, ink, height, inner * rng.uniform(1.55, 1.8))


def _size_limit(board: Board) -> None:
    """Heights and widths between arrows, and lengths and distances with or without them."""
    rng = board.rng
    inner, ink = red_ring(board)
    height, kind = inner * rng.uniform(0.55, 0.95), rng.random()
    if kind < 0.25:
        _measure(board, str(rng.randrange(5, 101, 5)), "m", ink, height, inner * 1.75)
        return
    upright = rng.random() < 0.7
    room = inner * (1.7 if upright else 1.25)
    metres = rng.choice((f"{rng.randint(2, 5)}{rng.choice('.,')}{rng.choice('0025578')}", "4", "5"))
    if kind < 0.5:
        feet = f"{rng.randint(6, 16)}'-{rng.choice('0369')}\""
        board.text(rng.choice((metres, feet)), rng.choice(ANY_SANS), ink, height, room)
    else:
        _measure(board, metres, "m", ink, height, room)
    _arrows(board, inner, ink, upright)


def _arrows(board: Board, inner: float, ink: Colour, upright: bool) -> None:
    tip, half = inner - board.rng.uniform(0.1, 0.16), board.rng.uniform(0.07, 0.12)
    for side in (-1, 1):
        arrow = [(-half, side * inner), (half, side * inner), (0, side * tip)]
        board.polygon(arrow if upright else [(y, x) for x, y in arrow], ink)


def _minimum_speed(board: Board) -> None:
    """White on blue in Europe; in East Asia, a limit with a bar beneath its number."""
    rng = board.rng
    font, underlined = rng.choice(ANY_SANS), rng.random() < 0.4
    if underlined and rng.random() < 0.6:
        _, ink = red_ring(board)
    else:
        ink = board.shade(WHITE, 12)
        post(board)
        board.disc(0.5, ink)
        board.disc(rng.uniform(0.46, 0.5), board.shade(BLUE, 30))
    board.text(_number(rng), font, ink, rng.uniform(0.32, 0.44), 0.62, y=-0.05 * underlined)
    if underlined:
        board.line([(-0.24, 0.22), (0.24, 0.22)], rng.uniform(0.045, 0.08), ink)
    elif rng.random() < 0.25:
        board.line([(0.35, -0.35), (-0.35, 0.35)], 0.09, board.shade(RED))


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


def _no_parking(board: Board) -> None:
    """Europe's commonest red ring, whose stroke does not end a limit."""
    inner, _ = red_ring(board)
    board.disc(inner, board.shade(BLUE, 35))
    width, red = board.rng.uniform(0.07, 0.13), board.shade(RED)
    for side in board.rng.choice(((1,), (1, -1))):
        board.line([(-0.3 * side, -0.3), (0.3 * side, 0.3)], width, red)


def _end_of_other_ban(board: Board) -> None:
    """The end of a ban on overtaking, parking or horns leaves the limit as it is."""
    rng = board.rng

    def draw_face(ink: Colour) -> None:
        if rng.random() < 0.35:
            board.text(rng.choice(SYMBOLS), PICTOGRAMS, ink, 0.45, 0.6)
            return
        for x in (-0.17, 0.17):
            board.text("🚘", PICTOGRAMS, ink, 0.27, 0.3, x=x)

    struck_disc(board, draw_face)


def _notice(board: Board) -> None:
    rng = board.rng
    ink = board.shade(rng.choice((BLACK, BLACK, BLACK, BLACK, RED, GREEN)))
    upright_plate(board, board.shade(WHITE, 12), ink)
    font = rng.choice(HIGHWAY)
    lines = rng.choice(NOTICES).format(n=rng.choice(US_VALUES)).split("|")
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
    """State routes and mile posts."""
    rng = board.rng
    upright_plate(board, board.shade(WHITE, 12), BLACK)
    words = rng.choice(("MINIMUM", "ILLINOIS", "INDIANA", "ROUTE", "EXIT", "MILE"))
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
    _weight_limit,
    _weight_limit,
    _weight_limit,
    _size_limit,
    _size_limit,
    _other_prohibition,
    _end_of_other_ban,
    _notice,
    _notice,
    _notice,
    _numbered_plate,
)
DISTANT: tuple[Callable[[Board], None], ...] = (
    _minimum_speed,
    _minimum_speed,
    _route_shield,
    _route_shield,
    _coloured_number,
    _no_parking,
    _wheel_or_lamp,
    _lettering,
)


def draw_look_alike(rng: Random) -> tuple[Board, bool]:
    """A look-alike, and whether it is a close one."""
    board = Board(rng)
    close = rng.random() < 0.68
    rng.choice(CLOSE if close else DISTANT)(board)
    return board, close


def draw_small_print(rng: Random) -> Board:
    """A figure as large as a limit's, with a tiny unit or tiny decimals at its head or foot."""
    board = Board(rng)
    inner, ink = red_ring(board)
    font, height = rng.choice(ANY_SANS), inner * rng.uniform(0.8, 1.15)
    if rng.random() < 0.6:
        number = str(rng.choice((5, 5, 5, 8, 10, 15, 20, 25, 30, 40, 50)))
        marks = [(rng.choice("tTT"), rng.choice((-1, -1, 0, 1)))]
        mark_height = height * rng.uniform(0.3, 0.5)
        mark_width = mark_height * rng.uniform(0.45, 0.8)
    else:  # Italy writes 3.60 m as a large 3, with "m" over ",60"
        number = str(rng.randint(2, 5))
        marks = [("m", -1), (f",{rng.randint(0, 9)}{rng.choice('005')}", 1)]
        mark_height, mark_width = height * rng.uniform(0.35, 0.5), inner * rng.uniform(0.6, 0.85)
        _arrows(board, inner, ink, rng.random() < 0.7)
    width, gap = height * rng.uniform(0.5, 0.65) * len(number), rng.uniform(0.02, 0.06)
    x = -(mark_width + gap) / 2 * rng.uniform(0.6, 1)
    board.text(number, font, ink, height, width, x)
    for mark, level in marks:
        at = (x + (width + mark_width) / 2 + gap, level * (height - mark_height) / 2)
        board.text(mark, font, ink, mark_height, mark_width, *at)
    return board
