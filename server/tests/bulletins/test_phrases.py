from neve.bulletins.phrases import list_phrases
from tests.bulletins.console import open_draft
from tests.console.pages import get_field_value, list_errors, list_texts

URL = "/console/bulletins/phrases/"


def add_phrase(client, text_fr="Évitez les corniches.", text_en="Avoid cornices."):
    client.post(URL, data={"text_fr": text_fr, "text_en": text_en})
    return f"{URL}{list_phrases()[-1].id}"


def test_draft_offers_a_phrase_once(console_client):
    add_phrase(console_client)
    add_phrase(console_client)

    response = console_client.get(open_draft(console_client))

    assert list_texts(response, "#phrase-list label") == ["Avoid cornices."]


def test_phrase_in_one_language_is_rejected_and_kept(console_client):
    response = console_client.post(URL, data={"text_fr": "Évitez", "text_en": " "})

    assert (response.status_code, get_field_value(response, "text_fr")) == (422, "Évitez")


def test_edit_replaces_the_phrase(console_client):
    console_client.post(add_phrase(console_client), data={"text_fr": "Non", "text_en": "No"})

    assert [phrase.text_en for phrase in list_phrases()] == ["No"]


def test_edit_that_duplicates_a_phrase_is_rejected(console_client):
    add_phrase(console_client, "Non", "No")

    response = console_client.post(
        add_phrase(console_client), data={"text_fr": "Non", "text_en": "No"}
    )

    assert list_errors(response) == ["This phrase is already in the list."]


def test_delete_removes_the_phrase(console_client):
    console_client.post(f"{add_phrase(console_client)}/delete")

    assert list_phrases() == []
