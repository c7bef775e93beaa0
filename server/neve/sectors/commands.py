from pathlib import Path

import click

from neve.cli import INPUT_FILE, CommandGroup, dry_run_option, open_transaction, print_json
from neve.geodata.limits import MAX_FILE_SIZE_MB
from neve.inputs.files import read_input_file
from neve.maps.progress_bar import show_progress_bar
from neve.maps.service import find_range_map
from neve.sectors.importer import parse_sectors
from neve.sectors.service import delete_sector, import_sectors

cli = CommandGroup("sectors", help="Manage the sectors that the app downloads.")


@cli.command("import")
@click.argument("path", metavar="FILE", type=INPUT_FILE)
@dry_run_option
def import_sector_file(path: Path, dry_run: bool) -> None:
    """Add or replace one sector per named polygon of a GeoJSON, KML or KMZ file."""
    sectors = parse_sectors(read_input_file(path, MAX_FILE_SIZE_MB), path.name)
    if dry_run:
        print_json([{"id": item.id, "name": item.name, "bbox": item.bbox} for item in sectors])
        return
    with open_transaction(), show_progress_bar("Building the sectors") as report_progress:
        import_sectors(sectors, report_progress)
        has_terrain = find_range_map() is not None
    click.echo(f"Imported {', '.join(sector.name for sector in sectors)}.")
    if not has_terrain:
        click.echo("Run `terrain import` to build their maps.")


@cli.command("delete")
@click.argument("sector_id", metavar="ID")
def delete_sector_by_id(sector_id: str) -> None:
    """Delete a sector that has no routes, with its closures."""
    with open_transaction():
        name = delete_sector(sector_id).name
    click.echo(f"Deleted {name}.")
