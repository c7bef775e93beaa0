from pathlib import Path

import click

from neve.ates.importer import count_ratings, parse_zones
from neve.ates.service import delete_area, import_area
from neve.cli import INPUT_FILE, CommandGroup, dry_run_option, open_transaction, print_json
from neve.geodata.limits import MAX_FILE_SIZE_MB
from neve.inputs.files import read_input_file

cli = CommandGroup("ates", help="Manage the avalanche terrain exposure ratings.")


@cli.command("import")
@click.argument("path", metavar="FILE", type=INPUT_FILE)
@click.option("--area", "area_name", help="Name of the area. Defaults to the file's name.")
@dry_run_option
def import_zone_file(path: Path, area_name: str | None, dry_run: bool) -> None:
    """Replace the zones of one area with those of a KMZ, KML or GeoJSON file."""
    zones = parse_zones(read_input_file(path, MAX_FILE_SIZE_MB), path.name)
    if dry_run:
        print_json(count_ratings(zones))
        return
    with open_transaction():
        name = import_area(area_name or path.stem, zones).name
    counts = ", ".join(f"{count} {rating}" for rating, count in count_ratings(zones).items())
    click.echo(f"Imported the zones of {name}: {counts}.")


@cli.command("delete")
@click.argument("area_name", metavar="AREA")
def delete_area_by_name(area_name: str) -> None:
    """Delete an area. Its terrain becomes unrated."""
    with open_transaction():
        name = delete_area(area_name).name
    click.echo(f"Deleted the zones of {name}.")
