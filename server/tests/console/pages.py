"""Reads console responses as an editor sees them."""

from bs4 import BeautifulSoup
from sqlalchemy import select

from neve.editors.models import AuditEntry
from neve.extensions import db


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def list_texts(response, selector):
    return [" ".join(element.text.split()) for element in parse_page(response).select(selector)]


def list_errors(response):
    """Return the messages beside fields, or else those above the form."""
    field_errors = list_texts(response, "main .field-error:not(:empty)")
    return field_errors or list_texts(response, ".notice-error:not([hidden])")


def get_field_value(response, name):
    element = parse_page(response).select_one(f'main [name="{name}"]')
    return element.text.lstrip("\r\n") if element.name == "textarea" else element.get("value")


def read_form(response):
    """Return what a browser would submit for the text inputs and selects of the page's form."""
    form = parse_page(response).select_one("#form")
    for template in form.select("template"):
        template.decompose()
    inputs = form.select("input[name]:not([type=checkbox], [type=radio], [type=file])")
    return {
        **{element["name"]: element.get("value", "") for element in inputs},
        **{element["name"]: element.text.lstrip("\r\n") for element in form.select("textarea")},
        **{option.parent["name"]: option["value"] for option in form.select("[selected]")},
    }


def list_audit_messages():
    entries = db.session.scalars(select(AuditEntry).order_by(AuditEntry.id))
    return [entry.template % entry.values for entry in entries]
