{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("New alpine forecast") }}{% endblock %}
{% block subtitle %}{{ _("It replaces the current one in the app.") }} {{ ui.presence("alpine-forecast") }}{% endblock %}
{% block actions %}
  {{ ui.link_button(_("Copy the last forecast"), url_for(".edit_forecast", copy=1), "secondary", "copy") if latest }}
{% endblock %}

{% block content %}
<div class="with-aside">
  {% call ui.form(form) %}
    {{ form.id() }}
    {% call ui.card(_("Summary"), _("A few words, shown on the Conditions screen.")) %}
      {{ ui.bilingual(form, "summary", has_label=false) }}
    {% endcall %}
    {% call ui.card(_("Forecast")) %}
      {{ ui.bilingual(form, "text", has_label=false, rows=6) }}
      <div class="field-row">
        {{ ui.field(form.freezing_level_m, unit="m", inputmode="numeric", hint=_("0 is the valley bottom.")) }}
        {{ ui.field(form.ridge_wind_direction) }}
        {{ ui.field(form.ridge_wind_kmh, unit="km/h", inputmode="numeric") }}
      </div>
      {{ ui.field(form.valid_until) }}
    {% endcall %}
    <div class="actions">{{ ui.button(_("Publish the forecast")) }}</div>
  {% endcall %}

  <aside id="forecasts" class="stack" data-live-topic="activity">
    {% if latest %}
      {% call ui.card(_("Last forecast"), action=ui.chip(_("Expired"), "alert", "circle-exclamation") if is_expired else ui.chip(_("In the app"), "accent", "circle-check")) %}
        <h3>{{ latest | localize_field("summary") }}</h3>
        <dl class="facts">
          <div><dt class="label">{{ _("Freezing level") }}</dt><dd class="figure">{{ latest.freezing_level_m | format_number("m") }}</dd></div>
          <div><dt class="label">{{ _("Wind") }} {{ ASPECT_LABELS[latest.ridge_wind_direction] }}</dt><dd class="figure">{{ latest.ridge_wind_kmh | format_number("km/h") }}</dd></div>
        </dl>
        <p class="multiline">{{ latest | localize_field("text") }}</p>
        <p class="muted">{{ _("Valid until %(time)s", time=latest.valid_until | format_instant) }}</p>
      {% endcall %}
      {% call ui.card(_("History")) %}
        <ul class="list">
          {% for forecast in page %}
            <li>
              <div class="grow">
                <strong>{{ forecast | localize_field("summary") }}</strong>
                <p class="muted">{{ forecast.issued_at | format_instant }}</p>
              </div>
            </li>
          {% endfor %}
        </ul>
        {{ ui.pagination(page) }}
      {% endcall %}
    {% else %}
      {% call ui.card() %}{{ ui.empty_state("wind", _("No alpine forecast yet"), _("The first one you publish appears here and in the app.")) }}{% endcall %}
    {% endif %}
  </aside>
</div>
{% endblock %}
