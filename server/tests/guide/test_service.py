import pytest

from neve.errors import InputError
from neve.guide import service
from neve.guide.content import PageContent
from neve.guide.markdown import render_html
from tests.guide.builders import create_guide_page
from tests.photos.builders import create_photo

pytestmark = pytest.mark.usefixtures("app")


def create_chapter_with_pages(title, page_titles):
    chapter = service.create_chapter("", title)
    for page_title in page_titles:
        create_guide_page(chapter, title_en=page_title)
    return chapter


def list_page_positions():
    return [
        f"{chapter.number}.{page.order} {page.title_en}"
        for chapter in service.list_chapters()
        for page in chapter.pages
    ]


def test_pages_with_one_title_get_distinct_ids():
    chapter = create_chapter_with_pages("Welcome", ["Accès", "Accès"])

    assert [page.id for page in chapter.pages] == ["acces", "acces-2"]


def test_move_page_within_its_chapter():
    chapter = create_chapter_with_pages("Welcome", ["A", "B", "C"])

    service.move_page(chapter.pages[2], chapter, 1)

    assert list_page_positions() == ["1.1 C", "1.2 A", "1.3 B"]


def test_move_page_renumbers_both_chapters():
    source = create_chapter_with_pages("Welcome", ["A", "B"])
    destination = create_chapter_with_pages("Terrain", ["C"])

    service.move_page(source.pages[0], destination, 99)

    assert list_page_positions() == ["1.1 B", "2.1 C", "2.2 A"]


def test_move_chapter_shifts_the_others():
    create_chapter_with_pages("Welcome", ["A"])

    service.move_chapter(create_chapter_with_pages("Terrain", ["B"]), 1)

    assert list_page_positions() == ["1.1 B", "2.1 A"]


def test_delete_page_leaves_no_gap():
    chapter = create_chapter_with_pages("Welcome", ["A", "B"])

    service.delete_page(chapter.pages[0])

    assert list_page_positions() == ["1.1 B"]


def test_delete_chapter_leaves_no_gap():
    empty_chapter = create_chapter_with_pages("Welcome", [])
    create_chapter_with_pages("Terrain", ["A"])

    service.delete_chapter(empty_chapter)

    assert list_page_positions() == ["1.1 A"]


def test_delete_chapter_refuses_a_chapter_with_pages():
    with pytest.raises(InputError, match="Move or delete the chapter's pages first"):
        service.delete_chapter(create_chapter_with_pages("Welcome", ["A"]))


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ({"title_en": " "}, "A title is required"),
        ({"title_en": "a" * 121}, "has 121 characters. The limit is 120"),
        ({"body_fr": "a" * 50_001}, "has 50001 characters. The limit is 50000"),
        ({"body_fr": "a\0"}, "null character"),
        ({"body_en": "![](https://images.example/a.jpg)"}, "is not an uploaded image"),
    ],
)
def test_create_page_rejects_invalid_content(content, expected_message):
    with pytest.raises(InputError, match=expected_message):
        create_guide_page(**content)


def test_file_keys_include_only_images_that_a_page_shows():
    removed_photo, current_photo = create_photo("red"), create_photo("green")
    page = create_guide_page(body_en=f"![](/files/{removed_photo.key})")

    service.update_page(page, PageContent("Accès", body_fr=f"![](/files/{current_photo.key})"))

    assert set(service.list_guide_file_keys()) == {current_photo.key, current_photo.thumbnail_key}


def test_html_in_a_page_stays_text():
    assert render_html("<script>a</script>") == "<p>&lt;script&gt;a&lt;/script&gt;</p>\n"
