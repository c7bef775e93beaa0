from datetime import UTC, datetime
from io import BytesIO

import pytest
from bs4 import BeautifulSoup
from flask import render_template_string
from wtforms.validators import InputRequired, Optional

from neve.console.fields import (
    CellsField,
    LocalDateTimeField,
    LongTextField,
    NumberField,
    TextField,
    UploadField,
    WholeNumberField,
    require_either_language,
)
from neve.console.forms import ConsoleForm


class ExampleForm(ConsoleForm):
    name = TextField("Name", [InputRequired()], max_length=10)
    notes_fr = LongTextField("Notes", [require_either_language])
    notes_en = LongTextField()
    temp_c = NumberField("Temperature", [Optional()])
    elevation_m = WholeNumberField("Elevation", [Optional()])
    issued_at = LocalDateTimeField("Issued", [Optional()])
    cells = CellsField("Cells")
    track = UploadField("Track", max_bytes=1_000_000, extensions=["gpx", "kml"])


@pytest.fixture
def submit_form(app, mountain_range):
    def submit_values(**values):
        with app.test_request_context("/console/", method="POST", data=values):
            form = ExampleForm()
            form.validate()
            return form

    return submit_values


@pytest.mark.parametrize("text", ["-3,5", "-3.5", "−3,5", " -3.50 "])
def test_number_accepts_either_decimal_separator(submit_form, text):
    assert submit_form(temp_c=text).temp_c.data == -3.5


@pytest.mark.parametrize("text", ["nan", "inf", "1e9", "3,5,1", "1 2", "1_0", "cold"])
def test_number_rejects_other_text(submit_form, text):
    assert submit_form(temp_c=text).temp_c.errors == ["Enter a number, such as 12 or -3.5."]


@pytest.mark.parametrize("text", ["1200", "1 200", "1\u202f200"])
def test_whole_number_accepts_a_space_between_thousands(submit_form, text):
    assert submit_form(elevation_m=text).elevation_m.data == 1200


def test_whole_number_rejects_an_ambiguous_comma(submit_form):
    assert submit_form(elevation_m="1,000").elevation_m.errors == [
        "Enter a whole number, without a comma or a point."
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2027-03-13T18:00", datetime(2027, 3, 13, 23, tzinfo=UTC)),
        ("2027-03-14T18:00", datetime(2027, 3, 14, 22, tzinfo=UTC)),
    ],
)
def test_local_time_uses_the_offset_of_its_date(submit_form, text, expected):
    assert submit_form(issued_at=text).issued_at.data == expected


@pytest.mark.parametrize("text", ["2027-03-14T02:30", "2027-11-07T01:30"])
def test_local_time_rejects_a_skipped_or_repeated_time(submit_form, text):
    assert submit_form(issued_at=text).issued_at.errors == [
        "The clock change skips or repeats this time. Choose another time."
    ]


def test_text_is_trimmed_and_normalized(submit_form):
    assert submit_form(notes_fr=" cre\u0302te\r\nnord\0 ").notes_fr.data == "crête\nnord"


def test_required_text_rejects_whitespace(submit_form):
    assert submit_form(name="  ").name.errors == ["This field is required."]


def test_text_over_the_limit_names_both_lengths(submit_form):
    assert submit_form(name="x" * 11).name.errors == [
        "This text has 11 characters; the limit is 10."
    ]


def test_one_language_of_a_pair_is_enough(submit_form):
    assert submit_form(notes_en="Wind slab").notes_fr.errors == []


def test_empty_pair_is_rejected(submit_form):
    assert submit_form(name="A").notes_fr.errors == ["Enter this text in at least one language."]


def test_upload_accepts_an_uppercase_extension(submit_form):
    assert submit_form(track=(BytesIO(b"x"), "TRACK.GPX")).track.errors == []


def test_upload_rejects_another_file_type(submit_form):
    assert submit_form(track=(BytesIO(b"x"), "track.fit")).track.errors == [
        "track.fit is not one of these file types: GPX, KML."
    ]


def test_upload_names_the_file_over_the_limit(submit_form):
    track = (BytesIO(bytes(1_000_001)), "large.gpx")

    assert submit_form(track=track).track.errors == ["large.gpx is larger than 1\u00a0MB."]


def render_submitted_form(app, source, **values):
    with app.test_request_context("/console/", method="POST", data=values):
        form = ExampleForm()
        form.validate()
        page = render_template_string('{% import "console/ui.html" as ui %}' + source, form=form)
    return BeautifulSoup(page, "html.parser")


def test_rose_checks_the_submitted_cells(app):
    page = render_submitted_form(app, "{{ ui.rose(form.cells) }}", cells=["NE_alpine", "W_below"])

    assert [cell["value"] for cell in page.select("input[checked]")] == ["NE_alpine", "W_below"]


def test_rejected_number_keeps_the_typed_text(app):
    page = render_submitted_form(app, "{{ ui.field(form.temp_c, unit='°C') }}", temp_c="-3,5 C")

    assert page.input["value"] == "-3,5 C"


def test_bilingual_fields_have_distinct_labels(app):
    page = render_submitted_form(app, "{{ ui.bilingual(form, 'notes', rows=4) }}")

    assert [label.text for label in page.select("label")] == ["Notes, Français", "Notes, English"]


def test_form_with_an_upload_is_multipart(app):
    page = render_submitted_form(
        app, "{% call ui.form(form) %}{{ ui.field(form.track) }}{% endcall %}"
    )

    assert page.form["enctype"] == "multipart/form-data"
