from pathlib import Path

import click

from neve.cli import INPUT_DIRECTORY, CommandGroup, dry_run_option, open_transaction, print_json
from neve.database import JsonObject
from neve.guide.importer import import_guide
from neve.guide.reader import SourceChapter, SourcePage, read_guide_directory

cli = CommandGroup("guide", help="Manage the guidebook.")


@cli.command("import")
@click.argument("directory", type=INPUT_DIRECTORY)
@dry_run_option
def import_guide_directory(directory: Path, dry_run: bool) -> None:
    """Load chapters and pages from Markdown files, with their images.

    \b
    DIRECTORY/1-welcome/chapter.fr.md      # Title of the chapter
    DIRECTORY/1-welcome/1-access.fr.md     # Title of the page, then its text

    Each file has an .en.md counterpart. A page that was imported before is replaced, and pages
    that are not in DIRECTORY are kept.
    """
    chapters = read_guide_directory(directory)
    if dry_run:
        print_json([_describe_chapter(chapter) for chapter in chapters])
        return
    with open_transaction():
        import_guide(chapters)
    page_count = sum(len(chapter.pages) for chapter in chapters)
    click.echo(f"Imported {page_count} pages in {len(chapters)} chapters.")


def _describe_chapter(chapter: SourceChapter) -> JsonObject:
    return {
        "id": chapter.id,
        "title_fr": chapter.title_fr,
        "title_en": chapter.title_en,
        "pages": [_describe_page(page) for page in chapter.pages],
    }


def _describe_page(page: SourcePage) -> JsonObject:
    return {
        "id": page.id,
        "title_fr": page.french.title,
        "title_en": page.english.title,
        "word_count_fr": len(page.french.body.split()),
        "word_count_en": len(page.english.body.split()),
        "images": sorted(path.name for path in page.image_paths),
    }
