"""Drives the console's bulletin pages as their scripts do."""

from tests.support.forms import read_form_values

LAST_DAY_RATINGS = {f"days-2-{band}-rating": "2" for band in ("alpine", "treeline", "below")}
AMENDMENT_NOTE = {"amendment_fr": "Indice relevé", "amendment_en": "Rating raised"}


def open_draft(client, origin="next"):
    return client.post(f"/console/bulletins/drafts/{origin}").location


def save_draft(client, url, changes, base_version=1, client_id="tab-1"):
    identity = {"base_version": base_version, "client_id": client_id, "client_sequence": 1}
    values = read_form_values(client.get(url), "#draft-form")
    return client.post(url, data=values | identity | changes)


def prepare_draft(client, changes=None):
    """Copy the current bulletin, rate its new day and return the draft's URL."""
    url = open_draft(client)
    save_draft(client, url, LAST_DAY_RATINGS | (changes or {}))
    return url


def prepare_amendment(client, changes=None):
    url = open_draft(client, "amendment")
    save_draft(client, url, AMENDMENT_NOTE | (changes or {}))
    return url


def publish_draft(client, url, timing="now", version=2, confirmed=()):
    return client.post(
        f"{url}/publish/{timing}", data={"version": version, "confirmed": list(confirmed)}
    )


def get_served_bulletin(client):
    return client.get("/bulletin").json["bulletin"]
