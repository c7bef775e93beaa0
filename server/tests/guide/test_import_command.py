import json

import pytest
from click.testing import CliRunner
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from neve.extensions import db
from neve.guide.commands import cli
from neve.guide.importer import import_guide
from neve.guide.service import lock_guide
from tests.guide.builders import create_guide_page
from tests.photos.builders import build_image
from tests.support.sessions import run_in_other_session

PAGE_PATH = "1-welcome/1-access.en.md"


@pytest.fixture
def run_import(cli_runner, tmp_path):
    return lambda: cli_runner.invoke(cli, ["import", str(tmp_path)])


def fetch_pages(client):
    db.session.expire_all()
    return client.get("/guide").json["pages"]


def test_both_languages_reach_the_api(client, write_file, run_import):
    write_file(PAGE_PATH, "# Access\n\nOne road.")
    write_file("1-welcome/1-access.fr.md", "# Accès\n\nUne route.")

    run_import()

    assert fetch_pages(client) == [
        {
            "id": "welcome_access",
            "chapter": 1,
            "order": 1,
            "title_fr": "Accès",
            "title_en": "Access",
            "body_fr": "Une route.",
            "body_en": "One road.",
            "image_ids": [],
            "images": [],
        }
    ]


@pytest.mark.parametrize(
    ("source", "expected_body"),
    [
        ("![Hut](../images/hut.jpg)", "![Hut]({url})"),
        ('![Hut](../images/hut.jpg "Title")', '![Hut]({url} "Title")'),
        ("![Hut](..\\images\\hut.jpg)", "![Hut]({url})"),
        ("![Hut](../Images/HUT.JPG)", "![Hut]({url})"),
        ("![Hut][hut]\n\n[hut]: ../images/hut.jpg", "![Hut][hut]\n\n[hut]: {url}"),
        ("![Ridge](<crête (1).jpg>)", "![Ridge]({url})"),
        ("![Ridge](cr%C3%AAte%20(1).jpg)", "![Ridge]({url})"),
    ],
)
def test_image_target_becomes_a_stored_file(client, write_file, run_import, source, expected_body):
    # macOS writes a file name with decomposed accents.
    write_file("1-welcome/cre\u0302te (1).jpg", build_image())
    write_file(PAGE_PATH, f"# Access\n\n{source}")

    run_import()

    (page,) = fetch_pages(client)
    assert page["body_en"] == expected_body.format(url=page["images"][0]["url"])


def test_import_is_idempotent(client, write_file, run_import):
    write_file(PAGE_PATH, "# Access\n\n![Hut](../images/hut.jpg)")
    run_import()
    (expected_page,) = fetch_pages(client)

    assert run_import().exit_code == 0
    assert fetch_pages(client) == [expected_page]


def test_renumbered_page_moves_and_keeps_its_id(client, write_file, run_import):
    path = write_file(PAGE_PATH, "# Access")
    write_file("1-welcome/2-huts.en.md", "# Huts")
    run_import()

    path.rename(path.with_name("3-access.en.md"))
    run_import()

    assert [page["id"] for page in fetch_pages(client)] == ["welcome_huts", "welcome_access"]


def test_import_keeps_pages_that_editors_wrote(client, write_file, run_import):
    create_guide_page(title_en="News")
    db.session.commit()
    write_file(PAGE_PATH, "# Access")

    run_import()

    assert [page["id"] for page in fetch_pages(client)] == ["welcome_access", "news"]


def test_damaged_image_imports_nothing(client, write_file, run_import):
    write_file(PAGE_PATH, "# Access\n\n![Hut](../images/hut.jpg)")
    write_file("images/hut.jpg", "not an image")

    assert "hut.jpg: The file is not a JPEG" in run_import().stderr
    assert fetch_pages(client) == []


def test_dry_run_prints_the_pages_without_an_application(tmp_path, write_file):
    write_file(PAGE_PATH, "# Access\n\n![Hut](../images/hut.jpg)")

    result = CliRunner().invoke(cli, ["import", str(tmp_path), "--dry-run"])

    (page,) = json.loads(result.stdout)[0]["pages"]
    assert (page["title_en"], page["images"]) == ("Access", ["hut.jpg"])


def test_import_waits_for_a_change_in_the_console(app):
    def import_without_waiting():
        db.session.execute(text("SET LOCAL lock_timeout = 1"))
        import_guide([])

    lock_guide()

    with pytest.raises(OperationalError, match="LockNotAvailable"):
        run_in_other_session(app, import_without_waiting)
