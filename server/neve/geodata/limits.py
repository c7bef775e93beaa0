"""Limits of one geodata file."""

MAX_FILE_SIZE_MB = 20
MAX_UNPACKED_SIZE_MB = 20
MAX_POINT_COUNT = 500_000
