import pytest

from tests.photos.builders import build_image


@pytest.fixture
def write_file(tmp_path):
    """Writes a file into `tmp_path`, a guidebook that has one empty chapter and one image."""

    def write_relative_file(relative_path, content):
        path = tmp_path / relative_path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return path

    write_relative_file("1-welcome/chapter.en.md", "# Welcome")
    write_relative_file("images/hut.jpg", build_image())
    return write_relative_file
