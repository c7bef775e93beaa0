from io import BytesIO

import pytest

from neve.extensions import db
from neve.files.service import get_file_url
from neve.guide.content import PageContent
from neve.guide.service import create_chapter, create_page
from neve.photos.models import Photo
from tests.console.pages import get_field_value, list_audit_messages, list_texts
from tests.photos.builders import build_image, create_photo
from tests.routes.builders import create_route
from tests.sectors.builders import create_sector


def upload_file(client, content, file_name):
    return client.post(
        "/console/photos/",
        data={"file": (BytesIO(content), file_name)},
        headers={"X-Requested-With": "fetch"},
    )


def add_to_route(photo):
    create_route(create_sector().id, photos=[photo])


def add_to_guide_page(photo):
    body = f"![]({get_file_url(photo.key)})"
    content = PageContent(title_fr="", title_en="Access", body_fr="", body_en=body)
    create_page(create_chapter("", "Planning"), content)
    db.session.commit()


def test_uploads_a_phone_photo(console_client):
    response = upload_file(console_client, build_image(image_format="HEIF"), "IMG_0042.HEIC")

    assert db.session.get_one(Photo, response.json["id"]).width == 64


def test_upload_enters_the_audit_log(console_client):
    upload_file(console_client, build_image(), "summit.jpg")

    assert list_audit_messages() == ["Uploaded the photo summit.jpg"]


def test_refusal_names_the_file_and_the_cause(console_client):
    response = upload_file(console_client, b"not an image", "summit.jpg")

    assert response.json == {
        "message": "Photo summit.jpg: The file is not a JPEG, PNG, WebP, HEIC or GIF image."
    }


def test_refuses_another_file_type(console_client):
    response = upload_file(console_client, b"<svg/>", "map.svg")

    assert response.json["message"].startswith("map.svg is not one of these file types")


@pytest.mark.parametrize("path", ["/console/photos/", "/console/photos/choices"])
def test_searches_the_captions_of_both_languages(console_client, path):
    create_photo("red", caption_fr="La crête", caption_en="The ridge")
    create_photo("blue", caption_en="The bowl")

    response = console_client.get(path, query_string={"query": "crete"})

    assert list_texts(response, ".photo-caption") == ["The ridge"]


def test_marks_only_the_unused_photos(console_client):
    add_to_route(create_photo("red"))
    add_to_guide_page(create_photo("green"))
    create_photo("blue", caption_en="The bowl")

    response = console_client.get("/console/photos/")

    assert list_texts(response, ".card:has(.chip) .photo-caption") == ["The bowl"]


def test_edited_caption_reaches_phones(console_client):
    photo = create_photo()
    add_to_route(photo)
    cursor = console_client.get("/routes").json["cursor"]
    url = f"/console/photos/{photo.id}/edit"
    version = get_field_value(console_client.get(url), "version")

    console_client.post(url, data={"caption_en": "The ridge", "version": version})

    [route] = console_client.get("/routes", query_string={"updated_since": cursor}).json["routes"]
    assert route["photos"][0]["caption_en"] == "The ridge"


def test_lists_where_a_photo_appears(console_client):
    photo = create_photo()
    add_to_route(photo)
    add_to_guide_page(photo)

    response = console_client.get(f"/console/photos/{photo.id}/edit")

    assert list_texts(response, ".list a") == ["North Bowl", "Access"]


def test_deletes_an_unused_photo(console_client):
    photo_id = create_photo().id

    console_client.post(f"/console/photos/{photo_id}/delete")

    assert db.session.get(Photo, photo_id) is None


@pytest.mark.parametrize("use_photo", [add_to_route, add_to_guide_page])
def test_refuses_to_delete_a_photo_in_use(console_client, use_photo):
    photo = create_photo()
    use_photo(photo)

    response = console_client.post(f"/console/photos/{photo.id}/delete")

    assert "Remove the photo from its routes and guidebook pages first." in response.text
