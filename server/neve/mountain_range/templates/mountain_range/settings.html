{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "map_preview/map.html" as map %}

{% macro row(row_form, pair_name, field_name) %}
  <li class="settings-row">
    {{ ui.bilingual(row_form, pair_name, has_label=false) }}
    {{ ui.field(row_form[field_name]) }}
    {{ ui.button(_("Remove"), "icon", "trash-can", type="button", data_remove_row=true) }}
  </li>
{% endmacro %}

{# assets/settings.entry.js copies the template and replaces ROW_INDEX. #}
{% macro rows_card(rows, title, hint, add_label, pair_name, field_name) %}
  {% call ui.card(title, hint, ui.button(add_label, "quiet", "plus", type="button", data_add_row=true), id=rows.id, data_last_index=rows.last_index) %}
    <ul class="list">{% for entry in rows %}{{ row(entry.form, pair_name, field_name) }}{% endfor %}</ul>
    <template>{{ row(form.create_blank_row(rows), pair_name, field_name) }}</template>
  {% endcall %}
{% endmacro %}

{% block title %}{{ _("Range settings") if settings else _("Set up your range") }}{% endblock %}
{% block subtitle %}
  {{ _("Saved settings go to the app at once.") if settings else _("The rest of the console opens once these settings are saved.") }}
  {{ ui.presence("range-settings") }}
{% endblock %}
{% block actions %}{{ ui.button(_("Save"), form="form") }}{% endblock %}

{% block head %}
  {{ ui.stylesheet("mountain_range/settings") }}
  {{ ui.script("mountain_range/settings") }}
  {{ map.assets() if area_features }}
{% endblock %}

{% block content %}
  {% call ui.form(form) %}
    <div class="columns">
      <div class="stack">
        {% call ui.card(_("Range"), _("The app and the console show every time in this time zone.")) %}
          {{ ui.field(form.name) }}
          {{ ui.field(form.time_zone, list="time-zones", placeholder="America/Toronto", autocomplete="off") }}
          <datalist id="time-zones">{% for time_zone in time_zones %}<option>{{ time_zone }}</option>{% endfor %}</datalist>
        {% endcall %}

        {% call ui.card(_("Elevation bands"), _("They decide which danger ratings and avalanche problems apply to each route. Use the bulletin’s values.")) %}
          <div class="field-row">
            {{ ui.field(form.treeline_elevation_m, unit="m", inputmode="numeric") }}
            {{ ui.field(form.alpine_elevation_m, unit="m", inputmode="numeric") }}
          </div>
        {% endcall %}

        {% call ui.card(_("Limits"), _("In decimal degrees. Longitudes in the Americas are negative. Routes, sectors and reports must lie inside."), class="grow") %}
          <div class="bounds-fields">{% for field in form.bounds %}{{ ui.field(field, unit="°") }}{% endfor %}</div>
          {% for message in form.bounds.form_errors %}<p class="field-error">{{ ui.icon("circle-exclamation") }}{{ message }}</p>{% endfor %}
        {% endcall %}
      </div>

      {% call ui.card(_("Area of the bulletin"), _("The app shows no danger rating for a route outside this area.")) %}
        {% if area_features %}
          {{ map.preview(sectors=area_features, bounds=settings.bounds, overlay="none") }}
          {{ ui.field(form.covers_whole_range) }}
        {% else %}
          {{ ui.empty_state("draw-polygon", _("The bulletin covers the whole range"), _("If it covers only a part, upload the outline of that part.")) }}
        {% endif %}
        {{ ui.field(form.forecast_area) }}
      {% endcall %}
    </div>

    {{ rows_card(form.emergency_contacts, _("Emergency contacts"), _("Shown in this order on the app’s Emergency screen."), _("Add a contact"), "name", "phone") }}
    {{ rows_card(form.attributions, _("Credits"), _("Sources of the maps and data, shown on the app’s About screen."), _("Add a credit"), "text", "url") }}
  {% endcall %}
{% endblock %}
