{% set columns = form.preview.columns %}
{% set readings = form.preview.readings %}
{% set api_units = {"temp_c": "°C", "wind_kmh": "km/h", "gust_kmh": "km/h", "wind_dir_deg": "°", "snow_depth_cm": "cm"} %}

<div>
  <h3>{{ _("Latest reading: %(time)s (%(age)s)", time=readings[-1].time | format_instant, age=readings[-1].time | format_relative_time) }}</h3>
  <p class="muted">
    {{ _("Readings to store: %(count)s", count=readings | length) }}
    {% if form.preview.skipped_row_count %}· {{ _("Unreadable rows skipped: %(count)s", count=form.preview.skipped_row_count) }}{% endif %}
  </p>
</div>
<ul class="list" id="columns-read">
  {% for key, unit in api_units.items() %}
    <li>
      <div class="grow">
        <h3>{{ form.columns[key].label.text }}</h3>
        <p class="hint">
          {{ _("Column %(name)s, read in %(unit)s", name=columns[key].name, unit=columns[key].unit.symbol) if key in columns else _("No column found") }}
        </p>
      </div>
      <strong class="nowrap">{{ readings[-1] | attr(key) | format_number(unit, 1) }}</strong>
    </li>
  {% endfor %}
</ul>

{% if readings | length > 1 %}
  <h3>{{ _("Earlier readings") }}</h3>
  <div class="table-scroll" tabindex="0">
    <table class="table">
      <thead>
        <tr>
          <th>{{ form.columns.time.label.text }}</th>
          {% for key in columns %}<th class="numeric">{{ form.columns[key].label.text }}</th>{% endfor %}
        </tr>
      </thead>
      <tbody>
        {% for reading in readings[-5:-1] | reverse %}
          <tr>
            <td class="nowrap" title="{{ reading.time | format_instant }}">{{ reading.time | format_time }}</td>
            {% for key in columns %}<td class="numeric">{{ reading | attr(key) | format_number(api_units[key], 1) }}</td>{% endfor %}
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% endif %}
<p class="hint">{{ _("Columns in the file: %(names)s", names=form.preview.column_names | select | join(", ")) }}</p>
