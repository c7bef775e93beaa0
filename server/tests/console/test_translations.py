import re

import pytest

from neve.console.catalogs import list_packages, list_untranslated_messages, read_catalog
from tests.console.fixtures import create_console_client
from tests.console.pages import list_texts


def list_placeholders(text):
    return set(re.findall(r"%\(\w+\)", str(text)))


@pytest.mark.parametrize("package", list_packages())
def test_every_message_has_a_french_translation(package):
    assert list_untranslated_messages(package) == []


@pytest.mark.parametrize("package", list_packages())
def test_translations_keep_their_placeholders(package):
    mismatched_ids = [
        message.id
        for message in read_catalog(package)
        if list_placeholders(message.id) != list_placeholders(message.string)
    ]

    assert mismatched_ids == []


@pytest.mark.parametrize(
    ("accept_language", "expected_title"),
    [("fr-CA,en;q=0.8", "Aujourd’hui"), ("en-CA,fr;q=0.8", "Today"), ("de", "Today")],
)
def test_language_follows_the_browser(app, editor, mountain_range, accept_language, expected_title):
    client = create_console_client(app, editor, language=accept_language)

    assert list_texts(client.get("/console/"), "h1") == [expected_title]


def test_language_switch_overrides_the_browser(console_client):
    response = console_client.post("/console/language/fr", follow_redirects=True)

    assert list_texts(response, "h1") == ["Aujourd’hui"]
