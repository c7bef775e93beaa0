from datetime import UTC, datetime

from tests.console.pages import list_texts
from tests.editors.builders import create_audit_entry


def test_entry_shows_who_did_what_in_the_time_zone_of_the_range(console_client, editor):
    create_audit_entry(editor=editor, recorded_at=datetime(2027, 1, 12, 23, tzinfo=UTC))

    assert list_texts(console_client.get("/console/audit-log/"), "main li") == [
        "Invited new@example.org Test Editor · editor@example.org Jan 12, 2027, 18:00"
    ]


def test_entry_is_in_the_language_of_its_reader(french_console_client):
    create_audit_entry()

    response = french_console_client.get("/console/audit-log/")

    assert list_texts(response, "main li strong") == ["A invité new@example.org"]


def test_filter_keeps_one_editor(console_client, editor, administrator):
    create_audit_entry(editor=editor)
    create_audit_entry(editor=administrator)

    response = console_client.get(f"/console/audit-log/?editor={administrator.id}")

    assert list_texts(response, "main li p") == ["Test Administrator · admin@example.org"]


def test_second_page_holds_the_oldest_entries(console_client):
    for index in range(51):
        create_audit_entry(values={"email": f"{index}@example.org"})

    response = console_client.get("/console/audit-log/?page=2")

    assert list_texts(response, "main li strong") == ["Invited 0@example.org"]
