import pytest

from neve.extensions import db
from neve.guide.service import create_chapter
from tests.console.pages import get_field_value, list_audit_messages, list_errors
from tests.guide.builders import create_guide_page
from tests.photos.builders import create_photo
from tests.support.forms import read_form_values, submit_form

EDIT_URL = "/console/guide/pages/access/edit"
NEW_URL = "/console/guide/pages/new?chapter=welcome"


@pytest.fixture(autouse=True)
def guide(app):
    page = create_guide_page(title_en="Access", body_en="By road.")
    create_guide_page(page.chapter, title_en="Huts")
    create_chapter("Sécurité", "Safety")
    db.session.commit()


def list_pages(client, *names):
    return [tuple(page[name] for name in names) for page in client.get("/guide").json["pages"]]


def list_chapter_titles(client):
    return [chapter["title_en"] for chapter in client.get("/guide").json["chapters"]]


def render_preview(client, body):
    headers = {"X-Requested-With": "fetch"}
    return client.post("/console/guide/preview", data={"body": body}, headers=headers).json


def test_new_page_ends_its_chapter(console_client):
    submit_form(console_client, NEW_URL, title_en="Parking")

    assert list_pages(console_client, "order", "title_en")[-1] == (3, "Parking")


def test_publication_is_audited(console_client):
    submit_form(console_client, EDIT_URL)

    assert list_audit_messages() == ["Published the guidebook page “Access”"]


def test_heading_typed_with_a_no_break_space_is_a_heading(console_client):
    submit_form(console_client, EDIT_URL, body_fr="##\u00a0Accès\r\n\r\nTexte")

    assert list_pages(console_client, "body_fr")[0] == ("## Accès\n\nTexte",)


def test_page_moves_to_another_chapter(console_client):
    submit_form(console_client, EDIT_URL, chapter_id="safety")

    assert list_pages(console_client, "chapter", "order", "id") == [
        (1, 1, "huts"),
        (2, 1, "access"),
    ]


def test_page_moves_within_its_chapter(console_client):
    console_client.post("/console/guide/pages/huts/move/1")

    assert list_pages(console_client, "order", "id") == [(1, "huts"), (2, "access")]


def test_deleted_page_leaves_the_api(console_client):
    console_client.post("/console/guide/pages/access/delete")

    assert list_pages(console_client, "order", "id") == [(1, "huts")]


def test_external_image_is_refused_and_the_text_is_kept(console_client):
    body = "![Hut](https://example.org/hut.jpg)"

    response = submit_form(console_client, NEW_URL, title_en="Parking", body_en=body)

    assert list_errors(response) == [
        "The image “https://example.org/hut.jpg” is not an uploaded image."
    ]
    assert get_field_value(response, "body_en") == body


def test_conflicting_save_is_refused_and_keeps_both_texts(console_client):
    fields = read_form_values(console_client.get(EDIT_URL))
    submit_form(console_client, EDIT_URL, body_en="By train.")

    response = console_client.post(EDIT_URL, data=fields | {"body_en": "By bus."})

    assert (response.status_code, get_field_value(response, "body_en")) == (409, "By bus.")
    assert list_pages(console_client, "body_en")[0] == ("By train.",)


def test_second_save_after_a_conflict_replaces_the_other_version(console_client):
    response = submit_form(console_client, EDIT_URL, version="old", body_en="By bus.")

    console_client.post(EDIT_URL, data=read_form_values(response))

    assert list_pages(console_client, "body_en")[0] == ("By bus.",)


def test_chapter_is_renamed(console_client):
    submit_form(console_client, "/console/guide/chapters/welcome/edit", title_en="Arrival")

    assert list_chapter_titles(console_client)[0] == "Arrival"


def test_new_chapter_moves_to_the_front(console_client):
    submit_form(console_client, "/console/guide/chapters/new", title_en="Preface")
    submit_form(console_client, EDIT_URL, chapter_id="preface")

    console_client.post("/console/guide/chapters/preface/move/1")

    assert list_chapter_titles(console_client)[:2] == ["Preface", "Welcome"]


@pytest.mark.parametrize(("chapter_id", "expected_status"), [("safety", 302), ("welcome", 422)])
def test_only_an_empty_chapter_can_be_deleted(console_client, chapter_id, expected_status):
    response = console_client.post(f"/console/guide/chapters/{chapter_id}/delete")

    assert response.status_code == expected_status


def test_preview_renders_markdown_and_keeps_html_as_text(console_client):
    assert render_preview(console_client, "**a** <b>c</b>") == {
        "html": "<p><strong>a</strong> &lt;b&gt;c&lt;/b&gt;</p>\n"
    }


def test_preview_names_an_image_that_publishing_would_refuse(console_client):
    assert render_preview(console_client, "![Hut](hut.jpg)") == {
        "message": "The image “hut.jpg” is not an uploaded image."
    }


def test_inserted_image_keeps_the_punctuation_of_its_caption(console_client):
    photo = create_photo(caption_en="Lines *1* to 3]")
    markdown = console_client.get(f"/console/guide/images/{photo.id}").json["en"]

    assert 'alt="Lines *1* to 3]"' in render_preview(console_client, markdown)["html"]
