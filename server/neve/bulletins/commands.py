from pathlib import Path

import click

from neve.bulletins.avalanche_canada.publishing import (
    ImportResult,
    build_revision_values,
    import_product,
)
from neve.bulletins.avalanche_canada.reader import (
    MAX_PRODUCT_SIZE_MB,
    Product,
    merge_languages,
    parse_product,
)
from neve.bulletins.schemas import BulletinSchema
from neve.bulletins.service import build_first_revision
from neve.cli import INPUT_FILE, CommandGroup, dry_run_option, open_transaction, print_json
from neve.inputs.files import name_file_in_errors, read_input_file

RESULT_MESSAGES = {
    ImportResult.PUBLISHED: "Published the bulletin for {date}.",
    ImportResult.ARCHIVED: "Archived the bulletin for {date}. A later bulletin stays current.",
    ImportResult.AMENDED: "Added a revision to the bulletin for {date}.",
    ImportResult.UNCHANGED: "The product for {date} changes nothing.",
    ImportResult.SEASON_ENDED: "Ended the season: the product for {date} is off season.",
}

cli = CommandGroup("bulletins", help="Manage avalanche bulletins.")


@cli.command("import")
@click.argument("paths", metavar="FILE...", type=INPUT_FILE, nargs=-1, required=True)
@click.option("--product", "selector", help="Owner, title or id of one product in a list.")
@click.option("--time-zone", help="IANA time zone of a product that states none.")
@dry_run_option
def import_bulletin(
    paths: tuple[Path, ...], selector: str | None, time_zone: str | None, dry_run: bool
) -> None:
    """Publish an Avalanche Canada product, given as one JSON file per language."""
    product = merge_languages([_read_product(path, selector, time_zone) for path in paths])
    if dry_run:
        values = build_revision_values(product, product.content)
        revision = build_first_revision(product.id, product.issued_at, values)
        print_json(BulletinSchema().dump(revision) | {"season_ended": product.is_off_season})
        return
    with open_transaction():
        result = import_product(product)
    click.echo(RESULT_MESSAGES[result].format(date=product.content["days"][0]["date"]))


def _read_product(path: Path, selector: str | None, time_zone: str | None) -> Product:
    with name_file_in_errors(path.name):
        return parse_product(read_input_file(path, MAX_PRODUCT_SIZE_MB), selector, time_zone)
