{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% from "feeds/status.html" import source_actions, status %}

{% block title %}{{ _("Stations") }}{% endblock %}
{% block subtitle %}{{ _("Read every 10 minutes. The app gets the last 24 hours.") }}{% endblock %}
{% block head %}{{ ui.stylesheet("feeds/sources") }}{% endblock %}
{% block actions %}{{ ui.link_button(_("Add a station"), url_for(".edit_station"), icon="plus") }}{% endblock %}

{% block content %}
<div id="stations" class="source-tiles" data-live-topic="activity feeds">
  {% for station in stations %}
    {% set reading = readings_by_id[station.id] | last %}
    {% call ui.card(station.name, station.elevation_m | format_number("m") ~ " · " ~ station.hostname) %}
      {% if reading %}
        <dl class="facts {{ 'stale-reading' if station.state != 'ok' }}">
          {% for label, value, unit in [
            (_("Temperature"), reading.temp_c, "°C"),
            (_("Snow depth"), reading.snow_depth_cm, "cm"),
            (_("Wind"), reading.wind_kmh, "km/h"),
            (_("Gusts"), reading.gust_kmh, "km/h"),
          ] %}
            <div><dt class="label">{{ label }}</dt><dd class="figure">{{ value | format_number(unit, 1) }}</dd></div>
          {% endfor %}
        </dl>
      {% endif %}
      {{ status(station) }}
      {{ source_actions(station, url_for(".edit_station", station_id=station.id)) }}
    {% endcall %}
  {% else %}
    {% call ui.card() %}
      {{ ui.empty_state("temperature-half", _("No station yet"), _("Add an Avalanche Canada station, or a logger that publishes a TOA5 or CSV file.")) }}
    {% endcall %}
  {% endfor %}
</div>
{% endblock %}
