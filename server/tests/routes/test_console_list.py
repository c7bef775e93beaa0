import pytest

from tests.console.pages import list_texts
from tests.photos.builders import create_photo
from tests.routes.builders import create_route
from tests.sectors.builders import create_sector
from tests.support.queries import record_queries


def list_names(client, **filters):
    return list_texts(client.get("/console/routes/", query_string=filters), "tbody a")


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("crete", "Crête"),
        ("coeur", "Cœur"),
        ("l'est", "Cuve de l’Est"),
        (" EST cuve", "Cuve de l’Est"),
    ],
)
def test_search_ignores_case_accents_and_punctuation(french_console_client, sector, query, name):
    create_route(sector.id, id="match", name_fr=name)
    create_route(sector.id, id="other")

    assert list_names(french_console_client, query=query) == [name]


def test_search_reads_the_other_language(console_client, sector):
    create_route(sector.id, name_fr="Cuve nord", name_en="North Bowl")

    assert list_names(console_client, query="cuve") == ["North Bowl"]


def test_sorts_accented_names_alphabetically(french_console_client, sector):
    for index, name in enumerate(["Faucon", "Éclipse", "Aigle"]):
        create_route(sector.id, id=f"route-{index}", name_fr=name)

    assert list_names(french_console_client) == ["Aigle", "Éclipse", "Faucon"]


def test_filters_by_status(console_client, sector):
    create_route(sector.id)
    create_route(None, id="gully", name_en="Gully", is_published=False, ates=None, difficulty=None)

    assert list_names(console_client, status="draft") == ["Gully"]


def test_filters_by_sector(console_client, sector):
    create_route(sector.id)
    create_route(create_sector(id="valley").id, id="gully", name_en="Gully")

    assert list_names(console_client, sector_id="valley") == ["Gully"]


def test_second_page_continues_the_first(console_client, sector):
    for number in range(10, 36):
        create_route(sector.id, id=f"route-{number}", name_en=f"Route {number}")

    assert list_names(console_client, page=2) == ["Route 35"]


def test_empty_list_says_how_to_start(console_client):
    assert list_texts(console_client.get("/console/routes/"), ".empty-state a") == ["Upload a line"]


@pytest.mark.parametrize("path", ["/routes", "/console/routes/", "/console/photos/"])
def test_query_count_does_not_grow_with_routes(console_client, sector, path):
    query_counts = []
    for colors in (["red"], ["green", "blue", "white"]):
        for color in colors:
            create_route(create_sector(id=color).id, id=color, photos=[create_photo(color)])
        with record_queries() as statements:
            console_client.get(path)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
