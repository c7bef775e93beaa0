from collections.abc import Sequence
from typing import Any

from flask import request
from flask_babel import gettext, lazy_gettext
from flask_wtf.file import FileRequired
from wtforms import BooleanField, Field, RadioField, SelectChoice, SelectField
from wtforms.validators import DataRequired, InputRequired, Optional, StopValidation

from neve.console.fields import (
    CellsField,
    LongTextField,
    TextField,
    UploadField,
    VersionField,
    require_either_language,
)
from neve.console.forms import ConsoleForm
from neve.console.labels import ATES_LABELS
from neve.geodata.limits import MAX_FILE_SIZE_MB
from neve.geodata.reader import FILE_EXTENSIONS
from neve.photos.forms import CaptionForm
from neve.photos.models import Photo
from neve.photos.service import find_photos, update_captions
from neve.routes import service
from neve.routes.exposure import sort_cells
from neve.routes.geometry import compute_sector_coverage
from neve.routes.labels import KIND_LABELS
from neve.routes.models import DIFFICULTIES, MAX_CHARACTERISTICS_LENGTH, MAX_NAME_LENGTH, Route
from neve.sectors.models import Sector

# The fields that are copied to the column of the same name.
COLUMN_FIELD_NAMES = (
    "name_fr",
    "name_en",
    "characteristics_fr",
    "characteristics_en",
    "sector_id",
    "ates",
    "difficulty",
    "premium",
)


class LineUploadForm(ConsoleForm):
    file = UploadField(
        lazy_gettext("File"),
        [FileRequired(lazy_gettext("Choose a file."))],
        max_bytes=MAX_FILE_SIZE_MB * 1_000_000,
        extensions=FILE_EXTENSIONS,
    )


class LineChoiceForm(ConsoleForm):
    line_index = RadioField(
        lazy_gettext("Line"), [InputRequired(lazy_gettext("Choose a line."))], coerce=int
    )


def require_to_publish(form: "RouteForm", field: Field) -> None:
    if form.should_publish and not field.data:
        field.errors = []
        raise StopValidation(gettext("A published route needs this value."))


class RouteForm(ConsoleForm):
    version = VersionField()
    name_fr = TextField(lazy_gettext("Name"), [require_either_language], max_length=MAX_NAME_LENGTH)
    name_en = TextField(max_length=MAX_NAME_LENGTH)
    characteristics_fr = LongTextField(
        lazy_gettext("Characteristics"), max_length=MAX_CHARACTERISTICS_LENGTH
    )
    characteristics_en = LongTextField(max_length=MAX_CHARACTERISTICS_LENGTH)
    kind = RadioField(
        lazy_gettext("Type"), choices=[SelectChoice(*item) for item in KIND_LABELS.items()]
    )
    ates = RadioField(
        lazy_gettext("ATES class"),
        [require_to_publish, Optional()],
        choices=[SelectChoice(*item) for item in ATES_LABELS.items()],
    )
    difficulty = RadioField(
        lazy_gettext("Difficulty"),
        [require_to_publish, Optional()],
        choices=[SelectChoice(str(difficulty)) for difficulty in DIFFICULTIES],
        coerce=int,
    )
    sector_id = SelectField(
        lazy_gettext("Sector"), [require_to_publish], coerce=lambda value: value or None
    )
    premium = BooleanField(lazy_gettext("For subscribers only"))
    cells = CellsField(
        lazy_gettext("On the route"),
        [DataRequired(lazy_gettext("Select at least one aspect and elevation."))],
    )
    overhead_cells = CellsField(lazy_gettext("Above the route"))

    def __init__(self, route: Route, sectors: Sequence[Sector]) -> None:
        super().__init__(obj=route, version=service.capture_route_state(route))
        self.should_publish = "publish" in request.form
        self.sector_id.choices = _list_sector_choices(route, sectors)
        photos = (
            find_photos(request.form.getlist("photo_ids")) if self.is_submitted() else route.photos
        )
        self.caption_forms = {photo: create_caption_form(photo) for photo in photos}

    def validate(self, extra_validators: Any = None) -> bool:
        super().validate(extra_validators)
        caption_results = [form.validate() for form in self.caption_forms.values()]
        if not all(caption_results):
            self.add_error(gettext("Nothing was saved. Correct the marked fields."))
        return not self.errors

    def validate_version(self, field: VersionField) -> None:
        if not field.errors:
            return
        # The next submission is accepted, so it must not drop cells that the editor never saw.
        for rose in (self.cells, self.overhead_cells):
            rose.data = sort_cells([*rose.data, *rose.object_data])

    def populate_obj(self, route: Route) -> None:
        route.is_published = self.should_publish
        for name in COLUMN_FIELD_NAMES:
            self[name].populate_obj(route, name)
        route.overhead_cells = sort_cells(self.overhead_cells.data)
        service.set_route_cells(route, self.cells.data)
        service.set_route_kind(route, self.kind.data)
        service.set_route_photos(route, list(self.caption_forms))
        for photo, caption_form in self.caption_forms.items():
            update_captions(photo, **caption_form.data)


def create_caption_form(photo: Photo) -> CaptionForm:
    return CaptionForm(obj=photo, prefix=f"photo-{photo.id}")


def _list_sector_choices(route: Route, sectors: Sequence[Sector]) -> list[SelectChoice]:
    """Offer only the sectors whose offline map shows some of the line."""
    choices = [SelectChoice("", gettext("No sector"))]
    for sector in sectors:
        coverage = compute_sector_coverage(route.geometry, sector)
        if coverage == 1:
            choices.append(SelectChoice(sector.id, sector.name))
        elif coverage > 0:
            choices.append(
                SelectChoice(sector.id, gettext("%(name)s (part of the line)", name=sector.name))
            )
    return choices
