"""Tensor layouts and classes. src/device/signs/sign-tensors.ts states the same."""

# Each finder takes the even rows of an area of the frame, of this width and height.
FINDER_AREAS = {"landscape-finder": (1280, 576), "portrait-finder": (576, 768)}

# The finder answers once per square cell: score, centre offset x and y, log width, log height.
# Offsets and sizes are in cells.
CELL = 16
CELL_VALUES = 5

# The reader sees a box widened by CROP_MARGIN and stretched to a square.
CROP_SIZE = 48
CROP_MARGIN = 1.2
# After its classes, it says where the sign really is: centre offset x and y, log width, log height.
# Offsets and sizes are relative to the box.
CORRECTION_VALUES = 4

ROUND_VALUES = tuple(range(5, 131, 5))
RECTANGULAR_VALUES = (*range(10, 86, 5), 90, 100, 110, 120)

NO_LIMIT = 0
END_OF_LIMIT = 1 + len(ROUND_VALUES) + len(RECTANGULAR_VALUES)
CLASS_COUNT = END_OF_LIMIT + 1


def round_class(value: int) -> int:
    return 1 + ROUND_VALUES.index(value)


def rectangular_class(value: int) -> int:
    return 1 + len(ROUND_VALUES) + RECTANGULAR_VALUES.index(value)
