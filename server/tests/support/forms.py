from tests.console.pages import parse_page


def read_form_values(response, selector="#form"):
    """Return what a browser submits for a form, as lists of strings by field name."""
    values = {}
    for element in parse_page(response).select(f"{selector} [name]"):
        if element.get("type") not in ("checkbox", "radio") or element.has_attr("checked"):
            values.setdefault(element["name"], []).append(_get_value(element))
    return values


def submit_form(client, url, selector="#form", **changes):
    """Open the form at `url` and submit it with `changes`."""
    return client.post(url, data=read_form_values(client.get(url), selector) | changes)


def _get_value(element):
    if element.name == "textarea":
        return element.text.lstrip("\r\n")
    if element.name == "select":
        return (element.select_one("option[selected]") or element.option)["value"]
    return element.get("value", "")
