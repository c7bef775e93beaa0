{% extends "feeds/source_form.html" %}
{% import "console/ui.html" as ui %}
{% from "feeds/fields.html" import point_card, url_field %}

{% block title %}{{ source.name if source else _("New station") }}{% endblock %}
{% block subtitle %}{{ _("Saving other source settings replaces the stored readings.") if source }}{% endblock %}

{% block delete_button %}
  {{ ui.post_button(_("Delete"), url_for(".delete_station", station_id=source.id), icon="trash", confirm=_("This station and its readings will be removed from the app.")) }}
{% endblock %}

{% block leading_cards %}{{ point_card(form, _("Station")) }}{% endblock %}

{% block source_fields %}
  {{ url_field(form, _("A Campbell TOA5 or CSV file of up to 20 MB, or an Avalanche Canada station: %(url)s",
    url="https://weather.prod.avalanche.ca/stations/161/measurements")) }}
  <div class="field-row">
    {{ ui.field(form.utc_offset_hours, unit="h", hint=_("For times without a zone. Eastern Standard Time is -5.")) }}
    {{ ui.field(form.date_order, hint=_("For dates such as 01/02/2027.")) }}
  </div>
  <table class="table column-table">
    <thead>
      <tr><th>{{ _("Value") }}</th><th id="column-heading">{{ _("Column") }}</th><th id="unit-heading">{{ _("Unit") }}</th></tr>
    </thead>
    <tbody>
      {% for field in form.columns %}
        {% set key = field.short_name %}
        <tr>
          <th scope="row" id="{{ key }}-heading">{{ field.label.text }}</th>
          <td>
            {{ ui.control(field, list="column-names", placeholder=_("Automatic"), autocomplete="off", aria_labelledby=key ~ "-heading column-heading") }}
            {{ ui.field_messages(field) }}
          </td>
          <td>
            {% if key in form.units.form %}
              {{ ui.control(form.units[key], aria_labelledby=key ~ "-heading unit-heading") }}
              {{ ui.field_messages(form.units[key]) }}
            {% endif %}
          </td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
  <datalist id="column-names">
    {% for name in form.preview.column_names if name %}<option value="{{ name }}"></option>{% endfor %}
  </datalist>
  <p class="hint">{{ _("Automatic uses the customary column names and the units that the file states. If the file states none, check the units that the test shows.") }}</p>
{% endblock %}

{% block preview %}{% include "stations/preview.html" %}{% endblock %}
