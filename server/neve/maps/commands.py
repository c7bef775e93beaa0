from pathlib import Path

import click

from neve.cli import INPUT_FILE, OUTPUT_DIRECTORY, CommandGroup, open_transaction
from neve.maps.importer import import_terrain
from neve.maps.progress_bar import show_progress_bar
from neve.terrain.build import build_archives_from_files
from neve.terrain.geodesy import Bounds, format_bounds

cli = CommandGroup("terrain", help="Build the map from an elevation model.")


def parse_bbox(text: str) -> Bounds:
    error = click.BadParameter(f"Expected west,south,east,north in degrees, got {text!r}.")
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError:
        raise error from None
    if not (-180 <= west < east <= 180 and -90 <= south < north <= 90):
        raise error
    return west, south, east, north


model_argument = click.argument("model_path", metavar="DEM", type=INPUT_FILE)
osm_option = click.option(
    "--osm", "osm_path", type=INPUT_FILE, help="OpenStreetMap extract, .osm.pbf or .osm."
)
bbox_option = click.option(
    "--bbox", type=parse_bbox, metavar="W,S,E,N", help="Area of the map, in degrees."
)


@cli.command("import")
@model_argument
@osm_option
@bbox_option
def import_terrain_files(model_path: Path, osm_path: Path | None, bbox: Bounds | None) -> None:
    """Replace the map, rebuild the sectors and measure the routes again.

    DEM is a GeoTIFF or an SRTM .hgt file, zipped or not. --bbox defaults to the range's bounds.
    Without --osm, the previous extract is kept.
    """
    with open_transaction(), show_progress_bar("Building the map") as report_progress:
        range_map = import_terrain(model_path, osm_path, bbox, report_progress)
        summary = f"{format_bounds(range_map.bounds)} at {range_map.resolution_m:g} m"
    click.echo(f"Imported the terrain of {summary}.")


@cli.command("build")
@model_argument
@osm_option
@bbox_option
@click.option("--output-directory", required=True, type=OUTPUT_DIRECTORY)
def build_terrain_archives(
    model_path: Path, osm_path: Path | None, bbox: Bounds | None, output_directory: Path
) -> None:
    """Write the three PMTiles archives, without configuration or database."""
    with show_progress_bar("Building the map") as report_progress:
        paths = build_archives_from_files(
            model_path, osm_path, bbox, output_directory, report_progress
        )
    for path in paths.values():
        click.echo(f"{path}: {path.stat().st_size / 10**6:.2f} MB")
