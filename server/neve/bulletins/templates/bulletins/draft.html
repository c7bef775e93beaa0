{# draft.entry.js renders each [data-draft-region] again after a save. #}
{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "bulletins/fields.html" as fields with context %}
{% import "bulletins/display.html" as display with context %}

{% macro publication_buttons() %}
  {% set publish_url = url_for("console.bulletins.review.review_draft", draft_id=draft.id, timing="now") %}
  {% set schedule_url = url_for("console.bulletins.review.review_draft", draft_id=draft.id, timing="scheduled") %}
  {% set preview_url = url_for("console.bulletins.review.preview_draft", draft_id=draft.id) %}
  {{ ui.button(_("Preview"), "quiet", "eye", type="button", data_save_and_open=preview_url) }}
  {{ ui.button(_("Publish now"), "secondary" if draft.can_be_scheduled else "primary", type="button", data_save_and_open=publish_url) }}
  {% if draft.can_be_scheduled %}
    {{ ui.button(_("Schedule for %(time)s", time=draft.scheduled_at | format_time), type="button", data_save_and_open=schedule_url) }}
  {% endif %}
{% endmacro %}

{% macro text_card(name, hint=none) %}
  {% call ui.card(labels.TEXT_LABELS[name], hint) %}{{ ui.bilingual(form, name, has_label=false, rows=1) }}{% endcall %}
{% endmacro %}

{% block title %}{{ display.draft_title(draft) }}{% endblock %}

{% block head %}
  {{ ui.stylesheet("bulletins/draft") }}
  {{ ui.script("bulletins/draft") }}
{% endblock %}

{% block subtitle %}
  <span class="draft-origin">{{ display.draft_origin(draft) }}</span>
  <span id="save-time" data-draft-region data-save-states="saved">
    {%- if draft.saved_by == current_user.name %}
      {{ _("Saved %(time)s", time=draft.saved_at | format_time) }}
    {% else %}
      {{ _("Saved %(time)s by %(name)s", time=draft.saved_at | format_time, name=draft.saved_by) }}
    {% endif -%}
  </span>
  <span data-save-states="saving" hidden>{{ _("Saving…") }}</span>
  <strong class="field-error" data-save-states="unreachable invalid signedOut deleted conflict published" hidden>{{ _("Not saved") }}</strong>
  {{ ui.presence("bulletin-draft-" ~ draft.id) }}
{% endblock %}

{% block actions %}
  <div id="header-buttons" class="actions" data-draft-region>{{ publication_buttons() }}</div>
{% endblock %}

{% block content %}
{% if draft.is_amendment and status.scheduled %}
  {{ ui.notice(_("Another bulletin is scheduled for %(time)s. This amendment does not change it.", time=status.scheduled.publish_at | format_instant)) }}
{% endif %}

<div class="with-aside">
  <form id="draft-form" class="stack" method="post" autocomplete="off" novalidate data-draft-id="{{ draft.id }}" data-version="{{ draft.version }}">
    {{ text_card("amendment", _("Skiers see it above the bulletin.")) if draft.is_amendment }}
    {{ text_card("headline") }}

    {% call ui.card(_("Danger ratings"), id="ratings") %}
      {{ fields.rating_grid(form.days, draft.content.days) }}
      <p class="hint keyboard-hint">{{ _("Keyboard: type 1 to 5 to rate a band and move to the next one.") }}</p>
    {% endcall %}

    <div id="problems" class="stack" data-title="{{ _('Avalanche problems') }}" data-max-count="{{ max_problem_count }}">
      {%- for problem in form.problems %}{{ fields.problem_card(problem.form, loop.index) }}{% endfor -%}
    </div>
    {{ ui.button(_("Add a problem"), "quiet", "plus", type="button", id="add-problem") }}

    {% call ui.card(labels.TEXT_LABELS.advice, _("One item per line."), ui.button(_("Choose phrases"), "quiet", "list-check", type="button", data_open_dialog="phrases")) %}
      {{ ui.bilingual(form, "advice", has_label=false) }}
    {% endcall %}

    {% call ui.card(_("Forecaster’s notes")) %}
      {{ ui.bilingual(form, "avalanche_summary") }}
      {{ ui.bilingual(form, "snowpack_summary") }}
      {{ ui.bilingual(form, "weather_summary") }}
      {{ ui.field(form.confidence) }}
    {% endcall %}

    {{ text_card("special_warning", _("Only for exceptional danger. The app shows it above everything else.")) }}

    {% call ui.card(_("Dates and times"), _("In the range’s time zone.")) %}
      <div class="field-row schedule-fields">
        {{ ui.field(form.first_date, readonly=draft.is_amendment) }}
        {{ ui.field(form.scheduled_at) if not draft.is_amendment }}
        {{ ui.field(form.valid_until) }}
        {{ ui.field(form.next_update_at) }}
      </div>
    {% endcall %}

    <div class="row row-between">
      {{ ui.button(_("Discard the draft"), "quiet", "trash", form="discard-form", data_confirm=_("The draft will be deleted for every editor.")) }}
      <div id="footer-buttons" class="actions" data-draft-region>{{ publication_buttons() }}</div>
    </div>
    {% include "bulletins/save_notices.html" %}
  </form>
  {% include "bulletins/draft_aside.html" %}
</div>

<form id="discard-form" method="post" action="{{ url_for('.discard_draft', draft_id=draft.id) }}" hidden>{{ ui.csrf_input() }}</form>

<template id="problem-template">{{ fields.problem_card(blank_problem, 1) }}</template>

{% call ui.dialog("phrases", _("Advice phrases")) %}
  <p class="hint">{{ _("A checked phrase appears in the advice in both languages.") if phrases else _("There are no phrases yet.") }}</p>
  <div id="phrase-list" data-draft-region>
    {% for phrase in phrases %}
      <label class="checkbox">
        <input type="checkbox" data-fr="{{ phrase.text_fr }}" data-en="{{ phrase.text_en }}">{{ phrase | localize_field("text") }}
      </label>
    {% endfor %}
  </div>
  <form method="dialog" class="actions">
    {{ ui.link_button(_("Edit the phrases"), url_for("console.bulletins.phrases.edit_phrases"), "quiet", target="_blank") }}
    {{ ui.button(_("Done")) }}
  </form>
{% endcall %}
{% endblock %}
