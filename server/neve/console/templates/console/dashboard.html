{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "feeds/status.html" as feed_status %}

{% macro publication_item(icon, label, url) %}
  <li>
    <span class="icon-badge">{{ ui.icon(icon) }}</span>
    <div class="grow">
      <a href="{{ url }}">{{ label }}</a>
      <p class="muted">{{ caller() }}</p>
    </div>
  </li>
{% endmacro %}

{% block title %}{{ _("Today") }}{% endblock %}
{% block subtitle %}{{ range_name }} · {{ today | format_date("long") }}{% endblock %}
{% block head %}{{ ui.stylesheet("bulletins/display") }}{% endblock %}

{% block actions %}
  {{ ui.post_button(_("Write the next bulletin"), url_for("console.bulletins.drafts.open_next_draft"), "primary", "plus") }}
{% endblock %}

{% block content %}
<div id="warnings" class="notices" data-live-topic="activity">
  {% if expiring_revision and status.state == "valid" %}
    {{ ui.notice(_("The bulletin expires at %(time)s, and no other is scheduled by then.", time=expiring_revision.valid_until | format_time), "error") }}
  {% endif %}
  {% if not has_map %}
    {% call ui.notice(_("The app has no map yet.")) %}<a href="{{ url_for('console.terrain.show_terrain') }}">{{ _("Import the terrain") }}</a>{% endcall %}
  {% endif %}
  {% if not config.MAIL_SERVER %}
    {{ ui.notice(_("This server cannot send email, so nobody is alerted when a feed fails or the bulletin expires.")) }}
  {% endif %}
</div>

<div class="with-aside">
  <div class="stack">
    <div id="bulletin" class="stack" data-live-topic="activity bulletin-drafts">
      {% include "console/dashboard_bulletin.html" %}
    </div>

    {% call ui.card(_("Feeds"), id="feeds", data_live_topic="activity feeds") %}
      {% if sources %}
        <ul class="list">
          {% for source in sources %}
            {% set section = source_sections[source.kind] %}
            <li>
              <span class="icon-badge">{{ ui.icon(section.icon) }}</span>
              <div class="grow">
                <div class="row-tight row-between">
                  <a href="{{ section.url }}">{{ source.display_name }}</a>
                  {{ feed_status.state_chip(source) }}
                </div>
                {{ feed_status.data_age(source) }}
                {{ feed_status.state_cause(source) }}
              </div>
            </li>
          {% endfor %}
        </ul>
      {% else %}
        {% call ui.empty_state("rss", _("No feeds yet"), _("Add the public forecast, network reports, stations and webcams, and follow their state here.")) %}
          {{ ui.link_button(_("Set up the feeds"), source_sections.forecast.url, "quiet") }}
        {% endcall %}
      {% endif %}
    {% endcall %}
  </div>

  <aside class="stack">
    {% call ui.card(_("Other publications"), id="publications", data_live_topic="activity") %}
      <ul class="list">
        {% call publication_item("wind", _("Alpine forecast"), url_for("console.alpine_forecasts.edit_forecast")) %}
          {% if not forecast %}
            {{ _("Nothing published yet") }}
          {% elif forecast.valid_until < now %}
            <span class="field-error">{{ _("Expired %(time)s", time=forecast.valid_until | format_relative_time) }}</span>
          {% else %}
            {{ _("Until %(time)s", time=forecast.valid_until | format_instant) }}
          {% endif %}
        {% endcall %}
        {% call publication_item("ruler-vertical", _("Snow report"), url_for("console.snow_reports.edit_snow_report")) %}
          {% if not snow_report %}
            {{ _("Nothing published yet") }}
          {% elif snow_report.date == today %}
            {{ _("Published today") }}
          {% else %}
            {{ _("Latest: %(date)s", date=snow_report.date | format_date) }}
          {% endif %}
        {% endcall %}
        {% call publication_item("ban", _("Closures"), url_for("console.closures.list_closures")) %}
          {{ _("%(count)s in effect or upcoming", count=closures | length) }}
        {% endcall %}
      </ul>
    {% endcall %}

    {% call ui.card(_("Recent activity"), action=ui.link_button(_("Audit log"), url_for("console.editors.audit.list_entries"), "icon", "arrow-right"), id="activity", data_live_topic="activity") %}
      <ul class="list">
        {% for entry in entries %}
          <li>
            <div class="grow">
              <p>{{ entry.message }}</p>
              <p class="muted">{{ entry.editor.name if entry.editor else _("Server") }} · {{ entry.recorded_at | format_instant }}</p>
            </div>
          </li>
        {% else %}
          <li class="muted">{{ _("Publications and changes appear here as editors make them.") }}</li>
        {% endfor %}
      </ul>
    {% endcall %}
  </aside>
</div>
{% endblock %}
