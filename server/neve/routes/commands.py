from pathlib import Path

import click

from neve.cli import (
    INPUT_DIRECTORY,
    INPUT_FILE,
    CommandGroup,
    dry_run_option,
    open_transaction,
    print_json,
)
from neve.geodata.limits import MAX_FILE_SIZE_MB
from neve.inputs.files import read_input_file
from neve.routes.importer import import_routes
from neve.routes.lines import read_route_lines
from neve.routes.models import Route

cli = CommandGroup("routes", help="Manage ascent and descent routes.")


@cli.command("import")
@click.argument("path", metavar="FILE", type=INPUT_FILE)
@click.option(
    "--photo-directory",
    type=INPUT_DIRECTORY,
    help="Directory of the files that the `photos` property names. Default: photos/ beside FILE.",
)
@dry_run_option
def import_route_file(path: Path, photo_directory: Path | None, dry_run: bool) -> None:
    """Create or update a route for each line of a GPX, KML, KMZ or GeoJSON file."""
    lines = read_route_lines(read_input_file(path, MAX_FILE_SIZE_MB), path.name)
    if dry_run:
        print_json(
            [
                {"name": line.name, "point_count": line.point_count, "length_m": line.length_m}
                | line.attributes
                for line in lines
            ]
        )
        return
    with open_transaction():
        summary = _summarize_import(import_routes(lines, photo_directory or path.parent / "photos"))
    click.echo(summary)


def _summarize_import(routes: list[Route]) -> str:
    drafts = [route for route in routes if not route.is_published]
    counts = f"Imported routes: {len(routes) - len(drafts)} published, {len(drafts)} in draft."
    return "\n".join([counts, *map(_describe_draft, drafts)])


def _describe_draft(route: Route) -> str:
    if route.is_complete:
        return f"  {route.id}: review and publish it in the console"
    return f"  {route.id}: no {', '.join(route.missing_columns)}"
