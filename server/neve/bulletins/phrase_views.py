"""The library of advice phrases."""

from flask import Blueprint, flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.bulletins.forms import PhraseForm
from neve.bulletins.models import AdvicePhrase
from neve.bulletins.phrases import add_phrase, list_phrases, update_phrase
from neve.console.forms import render_form
from neve.editors.audit import record_action
from neve.extensions import db

blueprint = Blueprint("phrases", __name__, url_prefix="/phrases")


@blueprint.route("/", methods=["GET", "POST"])
@blueprint.route("/<int:phrase_id>", methods=["GET", "POST"])
def edit_phrases(phrase_id: int | None = None) -> ResponseReturnValue:
    phrase = None if phrase_id is None else db.get_or_404(AdvicePhrase, phrase_id)
    form = PhraseForm(obj=phrase)
    if form.validate_on_submit():
        with form.catch_input_error():
            if phrase:
                update_phrase(phrase, form.text_fr.data, form.text_en.data)
            else:
                add_phrase(form.text_fr.data, form.text_en.data)
            record_action("Saved the advice phrase “%(text)s”", text=form.text_fr.data)
            db.session.commit()
            flash(gettext("The phrase was saved."))
            return redirect(url_for(".edit_phrases"))
    return render_form("bulletins/phrases.html", form, phrase=phrase, phrases=list_phrases())


@blueprint.post("/<int:phrase_id>/delete")
def delete_phrase(phrase_id: int) -> ResponseReturnValue:
    phrase = db.get_or_404(AdvicePhrase, phrase_id)
    db.session.delete(phrase)
    record_action("Deleted the advice phrase “%(text)s”", text=phrase.text_fr)
    db.session.commit()
    flash(gettext("The phrase was deleted."))
    return redirect(url_for(".edit_phrases"))
