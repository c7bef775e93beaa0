{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% from "feeds/status.html" import source_actions, status %}
{% from "reports/summary.html" import report_summary %}
{% from "weather/summary.html" import forecast_summary %}

{% block title %}{{ _("Feeds") }}{% endblock %}
{% block subtitle %}{{ _("Read every 10 minutes. When a feed fails, the app keeps its last good data.") }}{% endblock %}
{% block head %}{{ ui.stylesheet("feeds/sources") }}{% endblock %}

{% macro feed_card(title, provider, source, edit_url, icon, empty_text) %}
  {% set content = caller() %}
  {% call ui.card(title, provider, source_actions(source, edit_url) if source) %}
    {% if source %}
      {{ status(source) }}
      {{ content }}
    {% else %}
      {% call ui.empty_state(icon, _("Not set up"), empty_text) %}{{ ui.link_button(_("Set up"), edit_url) }}{% endcall %}
    {% endif %}
  {% endcall %}
{% endmacro %}

{% block content %}
<div id="feeds" class="source-layout" data-live-topic="activity feeds">
  {% call feed_card(_("Public forecast"), _("Environment and Climate Change Canada"), forecast_source,
    url_for("console.weather.edit_source"), "cloud-sun", _("The app shows the forecast and the weather warnings of one site.")) %}
    {% if forecast %}{{ forecast_summary(forecast) }}{% endif %}
  {% endcall %}

  {% call feed_card(_("Network reports"), _("Mountain Information Network"), report_source,
    url_for("console.reports.edit_source"), "comments", _("The app shows the public’s reports from inside the range.")) %}
    <ul class="list">
      {% for report in reports %}
        <li class="report">
          {% call report_summary(report) %}
            {% if report.is_hidden %}
              {{ ui.chip(_("Hidden"), "alert", "eye-slash") }}
            {% elif report not in public_reports %}
              {{ ui.chip(_("Not among the app’s latest %(count)s", count=public_reports | length)) }}
            {% endif %}
            {% for photo in report.photos %}
              <a href="{{ get_file_url(photo.key) }}" target="_blank"><img class="thumbnail" src="{{ get_file_url(photo.thumbnail_key) }}" alt="{{ _('Photo %(number)s', number=loop.index) }}"></a>
            {% endfor %}
            {% if report.is_hidden %}
              {{ ui.post_button(_("Show"), url_for("console.reports.restore_report", report_id=report.id), icon="eye") }}
            {% else %}
              {{ ui.post_button(_("Hide"), url_for("console.reports.hide_report", report_id=report.id), icon="eye-slash") }}
            {% endif %}
          {% endcall %}
        </li>
      {% else %}
        <li class="muted">{{ _("No report from inside the range in the last 14 days.") }}</li>
      {% endfor %}
    </ul>
  {% endcall %}
</div>
{% endblock %}
