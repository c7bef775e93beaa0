"""The French message catalogs, one `fr.po` per package.

`python -m neve.console.catalogs PACKAGE...` updates catalogs from the source code.
"""

from pathlib import Path

import click
from babel.messages import Catalog
from babel.messages.extract import DEFAULT_KEYWORDS, extract_from_dir
from babel.messages.pofile import read_po, write_po

ROOT_DIRECTORY = Path(__file__).parent.parent
EXTRACTION_METHODS = [("**.py", "python"), ("**.html", "jinja2"), ("**.txt", "jinja2")]
EXTRACTION_OPTIONS = {"**": {"trimmed": "true", "silent": "false"}}
KEYWORDS = DEFAULT_KEYWORDS | dict.fromkeys(["lazy_gettext", "InputError", "record_action"])


def list_packages() -> list[str]:
    return sorted(path.parent.name for path in ROOT_DIRECTORY.glob("*/__init__.py"))


def get_catalog_path(package: str) -> Path:
    return ROOT_DIRECTORY / package / "fr.po"


def read_catalog(package: str) -> Catalog:
    path = get_catalog_path(package)
    if not path.exists():
        return Catalog(locale="fr")
    with path.open("rb") as file:
        return read_po(file, locale="fr")


def extract_catalog(package: str) -> Catalog:
    """Return the messages in the source code of `package`, without translations."""
    catalog = Catalog(locale="fr")
    for _path, _line, message_id, _comments, context in extract_from_dir(
        ROOT_DIRECTORY / package, EXTRACTION_METHODS, EXTRACTION_OPTIONS, KEYWORDS
    ):
        # Babel also extracts the separator of `InputError(" ".join(...))`.
        if str(message_id).strip():
            catalog.add(message_id, context=context)
    return catalog


def list_untranslated_messages(package: str) -> list[str]:
    catalog = read_catalog(package)
    untranslated_ids = []
    for message in extract_catalog(package):
        entry = catalog.get(message.id, message.context)
        if message.id and not (entry and entry.string and all(entry.string)):
            untranslated_ids.append(str(message.id))
    return untranslated_ids


@click.command()
@click.argument("packages", nargs=-1, required=True, type=click.Choice(list_packages()))
def update_catalogs(packages: tuple[str, ...]) -> None:
    """Add new messages, remove unused ones, and print those that need a translation."""
    catalogs = {package: read_catalog(package) for package in list_packages()}
    for package in packages:
        known_strings = {
            (message.id, message.context): message.string
            for catalog in (*catalogs.values(), catalogs[package])
            for message in catalog
            if message.string
        }
        updated_catalog = extract_catalog(package)
        for message in updated_catalog:
            message.string = known_strings.get((message.id, message.context), message.string)
        if len(updated_catalog):
            with get_catalog_path(package).open("wb") as file:
                write_po(file, updated_catalog, width=0, omit_header=True, sort_output=True)
        for message_id in list_untranslated_messages(package):
            click.echo(f"{package}: {message_id}")


if __name__ == "__main__":
    update_catalogs()
