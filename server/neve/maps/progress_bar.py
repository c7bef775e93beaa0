import sys
from collections.abc import Iterator
from contextlib import contextmanager

import click

from neve.terrain.build import ProgressCallback

STEP_COUNT = 1000


@contextmanager
def show_progress_bar(label: str) -> Iterator[ProgressCallback]:
    with click.progressbar(length=STEP_COUNT, label=label, file=sys.stderr) as bar:
        yield lambda fraction: bar.update(round(fraction * STEP_COUNT) - bar.pos)
