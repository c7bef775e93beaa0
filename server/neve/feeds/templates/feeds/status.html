{# The status of a polled source. #}

{% import "console/ui.html" as ui %}

{% macro state_chip(source) -%}
  {% set label, tone, icon = {
    "pending": (_("Not read yet"), "neutral", "hourglass-half"),
    "ok": (_("Working"), "accent", "check"),
    "stale": (_("Old data"), "alert", "clock"),
    "failing": (_("Failing"), "alert", "circle-exclamation"),
    "overdue": (_("Not being read"), "alert", "pause"),
  }[source.state] %}
  {{ ui.chip(label, tone, icon) }}
{%- endmacro %}

{# Explains any state other than "ok". #}
{% macro state_cause(source) -%}
  {% if source.state == "failing" %}
    <p class="field-error">{{ source.error | translate_error }}</p>
    <p class="muted">{{ _("First failure: %(time)s", time=source.failing_since | format_instant) }}</p>
  {% elif source.state == "stale" %}
    <p class="muted">{{ _("The address answers, but has nothing new.") }}</p>
  {% elif source.state == "overdue" %}
    <p class="muted">{{ _("The background worker is not running. Tell the server’s operator.") }}</p>
  {% endif %}
{%- endmacro %}

{% macro data_age(source) -%}
  {% if source.latest_data_at %}
    <span class="muted" title="{{ source.latest_data_at | format_instant }}">{{ _("Latest data %(age)s", age=source.latest_data_at | format_relative_time) }}</span>
  {% endif %}
{%- endmacro %}

{% macro status(source) -%}
  <div class="field">
    <div class="row">{{ state_chip(source) }}{{ data_age(source) }}</div>
    {{ state_cause(source) }}
  </div>
{%- endmacro %}

{% macro source_actions(source, edit_url) -%}
  <div class="actions source-actions">
    {{ ui.link_button(_("Settings"), edit_url, "quiet", "sliders") }}
    {{ ui.post_button(_("Read now"), url_for("console.feeds.poll_now", source_id=source.id), icon="rotate") }}
  </div>
{%- endmacro %}
