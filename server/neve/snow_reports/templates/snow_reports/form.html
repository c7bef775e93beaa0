{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("Snow report for %(date)s", date=report_date | format_date("long")) }}{% endblock %}
{% block subtitle %}
  {{ _("Published. You can still correct it.") if is_published else _("Not published yet.") }}
  {{ ui.presence("snow-report-" ~ report_date) }}
{% endblock %}
{% block actions %}
  {% if is_published %}
    {{ ui.post_button(_("Delete"), url_for(".delete_snow_report", date=report_date), icon="trash", confirm=_("The app will show the latest remaining report.")) }}
  {% endif %}
{% endblock %}

{% block content %}
<div class="with-aside">
  {# The action names the date, so that a form sent after midnight keeps its day. #}
  {% call ui.form(form, action=url_for(".edit_snow_report", date=report_date)) %}
    {% call ui.card(_("Measurements"), _("Rounded to the centimetre. Leave empty what was not measured.")) %}
      <div class="field-row">
        {% for field in [form.new24_cm, form.new72_cm, form.base_cm] %}
          {{ ui.field(field, unit="cm", inputmode="decimal", autocomplete="off") }}
        {% endfor %}
      </div>
    {% endcall %}
    {% call ui.card(_("Surface conditions")) %}{{ ui.bilingual(form, "surface", has_label=false) }}{% endcall %}
    {% call ui.card(_("Notes")) %}{{ ui.bilingual(form, "notes", has_label=false, rows=4) }}{% endcall %}
    <div class="actions">{{ ui.button(_("Publish the report")) }}</div>
  {% endcall %}

  <aside class="stack">
    <div id="snow-reports" data-live-topic="activity">
      {% call ui.card(_("History") if page.items) %}
        {% if page.items %}
          <table class="table">
            <thead>
              <tr>
                <th>{{ _("Date") }}</th>
                <th class="numeric">24 h</th>
                <th class="numeric">{{ _("Base") }}</th>
              </tr>
            </thead>
            <tbody>
              {% for report in page %}
                <tr>
                  <td><a href="{{ url_for('.edit_snow_report', date=report.date) }}">{{ report.date | format_date }}</a></td>
                  <td class="numeric">{{ report.new24_cm | format_number("cm") }}</td>
                  <td class="numeric">{{ report.base_cm | format_number("cm") }}</td>
                </tr>
              {% endfor %}
            </tbody>
          </table>
          {{ ui.pagination(page) }}
        {% else %}
          {{ ui.empty_state("ruler-vertical", _("No snow report yet"), _("The first one you publish appears here and in the app.")) }}
        {% endif %}
      {% endcall %}
    </div>
    {% call ui.card(_("Another day")) %}
      <form class="row" action="{{ url_for('.edit_snow_report') }}">
        <input class="grow" type="date" name="date" value="{{ report_date }}" max="{{ today }}" aria-label="{{ _('Date') }}" required>
        {{ ui.button(_("Open"), "quiet") }}
      </form>
    {% endcall %}
  </aside>
</div>
{% endblock %}
