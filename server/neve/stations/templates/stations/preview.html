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
<div class="table-scroll">
  <table class="table" id="columns-read">
    <thead>
      <tr><th>{{ _("Value") }}</th><th>{{ _("Column") }}</th><th>{{ _("Unit") }}</th><th class="numeric">{{ _("Latest") }}</th></tr>
    </thead>
    <tbody>
      {% for key, unit in api_units.items() %}
        <tr>
          <th scope="row">{{ form.columns[key].label.text }}</th>
          {% if key in columns %}
            <td class="column-name"><code>{{ columns[key].name }}</code></td>
            <td>{{ columns[key].unit.symbol }}</td>
          {% else %}
            <td colspan="2" class="muted">{{ _("No column found") }}</td>
          {% endif %}
          <td class="numeric"><strong>{{ readings[-1] | attr(key) | format_number(unit, 1) }}</strong></td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
</div>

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
