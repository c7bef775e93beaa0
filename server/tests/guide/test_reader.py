import re

import pytest

from neve.errors import InputError
from neve.guide.reader import read_guide_directory

PAGE_PATH = "1-welcome/1-access.fr.md"


def read_pages(directory):
    return read_guide_directory(directory)[0].pages


@pytest.mark.parametrize(
    "text",
    [
        "# Accès\n\nUn\ndeux\n",
        "\ufeff# Accès\r\n\r\nUn\r\ndeux\r\n",
        "\n\n#  Accès  #\nUn\ndeux\n\n\n",
        "Accès\n=====\n\nUn\ndeux",
        "#\xa0Accès\n\nUn\ndeux",
        "# **Accès**\n\nUn\ndeux",
        "# Acce\u0300s\n\nUn\ndeux",
        "---\ntitle: Accès\n---\nUn\ndeux",
        "---\ntitle: Accès\n---\n# Accès\n\nUn\ndeux",
    ],
)
def test_common_spellings_of_a_page_give_one_result(tmp_path, write_file, text):
    write_file(PAGE_PATH, text)

    document = read_pages(tmp_path)[0].french

    assert (document.title, document.body) == ("Accès", "Un\ndeux")


def test_pages_are_sorted_by_number_not_by_name(tmp_path, write_file):
    write_file("1-welcome/10-huts.en.md", "# Huts")
    write_file("1-welcome/2-roads.en.md", "# Roads")

    assert [page.id for page in read_pages(tmp_path)] == ["welcome_roads", "welcome_huts"]


def test_languages_are_paired_regardless_of_case_and_separator(tmp_path, write_file):
    write_file("1-welcome/1-Access_FR.MD", "# Accès")
    write_file("1-welcome/1-access.en.md", "# Access")

    (page,) = read_pages(tmp_path)

    assert (page.french.title, page.english.title) == ("Accès", "Access")


def test_readme_and_hidden_files_are_ignored(tmp_path, write_file):
    write_file("README.md", "Notes")
    write_file("1-welcome/._1-access.fr.md", b"\x00\x05\x16\x07\xff")

    assert read_pages(tmp_path) == []


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        ("Du texte", "The file must start with its title"),
        ("# Accès".encode("cp1252"), "The file is not UTF-8 text"),
        ("# Accès".encode("utf-16"), "The file is not UTF-8 text"),
        ("# A\0", "The text contains a null character"),
        ("---\ntitle: [\n---\n", "The front matter is not valid YAML"),
        ("---\ndate: 2027-31-01\n---\n# A", "The front matter is not valid YAML: month must be"),
        ("# A\n![](absent.jpg)", "The image “absent.jpg” is not a file in the guidebook"),
        ("# A\n![](https://images.example/a.jpg)", "The image “https://images.example/a.jpg”"),
        ("# A\n![](my hut.jpg)", "“![](my hut.jpg)” is not a Markdown image"),
        ("# A\n<img src=a.jpg>", "“<img src=a.jpg>” is not a Markdown image"),
        pytest.param("a" * 250_001, "The file exceeds 250 kB", id="oversized"),
    ],
)
def test_error_names_the_file_and_the_cause(tmp_path, write_file, content, expected_cause):
    write_file(PAGE_PATH, content)

    with pytest.raises(InputError, match=re.escape(f"{PAGE_PATH}: {expected_cause}")):
        read_guide_directory(tmp_path)


@pytest.mark.parametrize(
    ("path", "expected_message"),
    [
        ("1-welcome/2-huts.md", "Expected a path such as"),
        ("1-welcome/huts.en.md", "“huts” must start with a number"),
        ("1-welcome/2-access.en.md", "must differ by more than their number"),
        ("1-welcome/1-access_fr.md", "Another file has the same name and language"),
        ("1-welcome/1-roads.en.md", "“1-access” and “1-roads” have the same number"),
        ("2-terrain/1-wind.en.md", "2-terrain needs chapter.fr.md or chapter.en.md"),
    ],
)
def test_ambiguous_layout_is_refused(tmp_path, write_file, path, expected_message):
    write_file(PAGE_PATH, "# Accès")
    write_file(path, "# Title")

    with pytest.raises(InputError, match=expected_message):
        read_guide_directory(tmp_path)


def test_image_outside_the_directory_is_refused(tmp_path, write_file):
    write_file("book/1-welcome/1-access.en.md", "# Access\n![](../../images/hut.jpg)")

    with pytest.raises(InputError, match="is not a file in the guidebook's directory"):
        read_guide_directory(tmp_path / "book")


def test_file_names_that_differ_by_case_are_refused(tmp_path, write_file):
    if write_file("images/HUT.jpg", "").samefile(tmp_path / "images/hut.jpg"):
        pytest.skip("The file system ignores case.")

    with pytest.raises(InputError, match="differs from another file's by case only"):
        read_guide_directory(tmp_path)


def test_directory_without_markdown_is_refused(tmp_path):
    with pytest.raises(InputError, match="The directory has no Markdown file"):
        read_guide_directory(tmp_path)
