{% import "console/ui.html" as ui %}

{% macro forecast_summary(forecast) -%}
  <div>
    <h3>{{ forecast | localize_field("location") }}</h3>
    <p class="muted">{{ _("Issued %(time)s", time=forecast.issued_at | format_instant) }}</p>
  </div>
  {% for warning in forecast.warnings %}
    {{ ui.chip(warning | localize_field("title"), "alert", "triangle-exclamation") }}
  {% endfor %}
  <ul class="list">
    {% for period in forecast.periods %}
      <li>
        <div class="grow">
          <h3>{{ _("%(date)s, night", date=period.date | format_date) if period.is_night else period.date | format_date }}</h3>
          <p class="muted">{{ period | localize_field("text") }}</p>
        </div>
        <strong class="nowrap">{{ period.temp_c | format_number("°C") }}</strong>
      </li>
    {% endfor %}
  </ul>
{%- endmacro %}
