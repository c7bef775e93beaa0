{# `report` is a Report or a Submission. A call block adds a row under its text. #}
{% macro report_summary(report) -%}
  {% set type_labels = {
    "incident": _("Incident"),
    "avalanche": _("Avalanche"),
    "instability": _("Signs of instability"),
    "conditions": _("Conditions"),
  } %}
  <div class="grow">
    <h3>{{ report.title }}</h3>
    <p class="label">{{ type_labels[report.type] }} · {{ report.observed_on | format_date }}</p>
    <p class="muted">{{ report.summary }}</p>
    {% if caller %}<div class="row">{{ caller() }}</div>{% endif %}
  </div>
{%- endmacro %}
