from pathlib import Path

import click

from neve.cli import INPUT_FILE, CommandGroup, dry_run_option, open_transaction, print_json
from neve.inputs.files import read_input_file
from neve.stations.measurements import MEASUREMENTS
from neve.stations.parser import ParserOptions, parse_station_file
from neve.stations.readings import Reading
from neve.stations.schemas import StationReadingSchema
from neve.stations.service import (
    filter_recent_readings,
    get_parser_options,
    require_station,
    save_readings,
)
from neve.stations.table import MAX_FILE_SIZE_MB
from neve.stations.timestamps import DATE_ORDERS, MAX_UTC_OFFSET_HOURS, MIN_UTC_OFFSET_HOURS

cli = CommandGroup("stations", help="Manage weather stations.")


def _parse_assignments(
    _context: click.Context, _parameter: click.Parameter, assignments: tuple[str, ...]
) -> dict[str, str]:
    keys = ("time", *MEASUREMENTS)
    values = {}
    for assignment in assignments:
        key, _, value = assignment.partition("=")
        if key not in keys or not value:
            raise click.BadParameter(
                f"expected KEY=VALUE with a KEY among {', '.join(keys)}; got {assignment!r}."
            )
        values[key] = value
    return values


@cli.command("import")
@click.argument("path", metavar="FILE", type=INPUT_FILE)
@click.option("--station", "station_name", help="Name or ID of the station that gets the readings.")
@click.option(
    "--column",
    "columns",
    multiple=True,
    metavar="KEY=NAME",
    callback=_parse_assignments,
    help=f"Column of a value. Keys: time, {', '.join(MEASUREMENTS)}.",
)
@click.option(
    "--unit",
    "units",
    multiple=True,
    metavar="KEY=UNIT",
    callback=_parse_assignments,
    help="Unit of a column, such as wind_kmh=m/s. Overrides the file's unit.",
)
@click.option(
    "--utc-offset",
    "utc_offset_hours",
    type=click.FloatRange(MIN_UTC_OFFSET_HOURS, MAX_UTC_OFFSET_HOURS),
    metavar="HOURS",
    help="UTC offset of times that state none, such as -5.",
)
@click.option(
    "--date-order", type=click.Choice(DATE_ORDERS), help="Order of dates like 01/02/2027."
)
@dry_run_option
def import_readings(
    path: Path,
    station_name: str | None,
    columns: dict[str, str],
    units: dict[str, str],
    utc_offset_hours: float | None,
    date_order: str | None,
    dry_run: bool,
) -> None:
    """Add the last 48 hours of a TOA5, CSV or Avalanche Canada JSON file to a station.

    Options default to the station's settings.
    """
    if dry_run:
        readings = _read_file(path, ParserOptions(columns, units, utc_offset_hours, date_order))
        print_json(StationReadingSchema(many=True).dump(readings))
        return
    if station_name is None:
        raise click.UsageError("Pass --station NAME, or --dry-run.")

    with open_transaction():
        station = require_station(station_name)
        defaults = get_parser_options(station)
        options = ParserOptions(
            {**defaults.columns, **columns},
            {**defaults.units, **units},
            defaults.utc_offset_hours if utc_offset_hours is None else utc_offset_hours,
            date_order or defaults.date_order,
        )
        readings = _read_file(path, options)
        recent_readings = filter_recent_readings(readings)
        save_readings(station, recent_readings)
    click.echo(f"Stored the latest {len(recent_readings)} of {len(readings)} readings.")


def _read_file(path: Path, options: ParserOptions) -> list[Reading]:
    parsed_file = parse_station_file(read_input_file(path, MAX_FILE_SIZE_MB), options)
    if parsed_file.skipped_row_count:
        click.echo(f"Unreadable rows skipped: {parsed_file.skipped_row_count}.", err=True)
    return parsed_file.readings
