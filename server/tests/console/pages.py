"""Reads console responses as an editor sees them."""

from bs4 import BeautifulSoup
from sqlalchemy import select

from neve.editors.models import AuditEntry
from neve.extensions import db


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def list_texts(response, selector):
    elements = parse_page(response).select(f":is({selector}):not(template *)")
    return [" ".join(element.text.split()) for element in elements]


def list_errors(response):
    """Return the messages beside fields, or else those above the form."""
    field_errors = list_texts(response, "main .field-error:not(:empty)")
    return field_errors or list_texts(response, ".notice-error:not([hidden])")


def get_field_value(response, name):
    element = parse_page(response).select_one(f'main [name="{name}"]')
    return element.text.lstrip("\r\n") if element.name == "textarea" else element.get("value")


def list_audit_messages():
    entries = db.session.scalars(select(AuditEntry).order_by(AuditEntry.id))
    return [entry.template % entry.values for entry in entries]
