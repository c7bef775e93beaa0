import pytest

from neve.files.service import get_file_url
from tests.console.builders import create_failing_station
from tests.editors.builders import create_audit_entry, create_editor
from tests.guide.builders import create_guide_page
from tests.photos.builders import create_photo
from tests.support.queries import record_queries


def create_rows(color):
    create_audit_entry(editor=create_editor(email=f"{color}@example.org"))
    create_failing_station(name=color)
    create_guide_page(body_en=f"![]({get_file_url(create_photo(color).key)})")


def count_queries(client, url):
    with record_queries() as statements:
        assert client.get(url).status_code == 200
    return len(statements)


@pytest.mark.parametrize(
    "path", ["", "editors/", "audit-log/", "guide/", "guide/pages/access/edit"]
)
def test_query_count_does_not_grow_with_row_count(administrator_client, path):
    create_rows("red")
    initial_count = count_queries(administrator_client, f"/console/{path}")

    for color in ("green", "blue", "black"):
        create_rows(color)

    assert count_queries(administrator_client, f"/console/{path}") == initial_count
