from neve.guide.service import create_chapter
from tests.guide.builders import create_guide_page
from tests.photos.builders import create_photo
from tests.support.queries import record_queries


def create_illustrated_page(color):
    create_guide_page(body_en=f"![](/files/{create_photo(color).key})")


def count_queries(client):
    with record_queries() as statements:
        client.get("/guide")
    return len(statements)


def test_guide_is_empty_before_import(client):
    guide = client.get("/guide").json

    assert (guide["chapters"], guide["pages"]) == ([], [])


def test_pages_are_in_reading_order(client):
    first_chapter = create_chapter("", "Welcome")
    create_guide_page(create_chapter("", "Terrain"), title_en="Wind")
    create_guide_page(first_chapter, title_en="Roads")
    create_guide_page(first_chapter, title_en="Huts")

    pages = client.get("/guide").json["pages"]

    assert [(page["chapter"], page["order"], page["id"]) for page in pages] == [
        (1, 1, "roads"),
        (1, 2, "huts"),
        (2, 1, "wind"),
    ]


def test_chapter_without_pages_is_omitted(client):
    create_chapter("", "Draft")

    assert client.get("/guide").json["chapters"] == []


def test_images_are_in_order_of_appearance(client):
    urls = [f"/files/{create_photo(color).key}" for color in ("red", "green", "blue")][::-1]
    create_guide_page(body_en="\n\n".join(f"![]({url})" for url in urls))

    images = client.get("/guide").json["pages"][0]["images"]

    assert [image["url"] for image in images] == urls


def test_query_count_does_not_grow_with_the_page_count(client):
    create_illustrated_page("red")
    initial_query_count = count_queries(client)
    create_illustrated_page("green")
    create_illustrated_page("blue")

    assert count_queries(client) == initial_query_count
