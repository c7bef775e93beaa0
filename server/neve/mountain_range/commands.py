from pathlib import Path

import click

from neve.cli import INPUT_FILE, CommandGroup, dry_run_option, open_transaction, print_json
from neve.mountain_range.importer import parse_range_settings
from neve.mountain_range.settings import replace_settings

cli = CommandGroup("range", help="Manage the range's settings.")


@cli.command("import")
@click.argument("path", metavar="FILE", type=INPUT_FILE)
@dry_run_option
def import_range(path: Path, dry_run: bool) -> None:
    """Replace the range's settings with those of a JSON file."""
    settings = parse_range_settings(path.read_bytes())
    if dry_run:
        print_json(settings)
        return
    with open_transaction():
        replace_settings(settings)
    click.echo(f"Imported the settings of {settings['name']}.")
