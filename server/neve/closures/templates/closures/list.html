{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% set KIND_ICONS = {"wildlife": "paw", "road": "road", "other": "ban"} %}

{% macro closure_item(closure) %}
  <li>
    <span class="icon-badge">{{ ui.icon(KIND_ICONS[closure.kind]) }}</span>
    <div class="row row-between grow">
      <div>
        <a href="{{ url_for('.edit_closure', closure_id=closure.id) }}">{{ closure | localize_field("title") }}</a>
        <p>{{ get_target_name(closure) }} · {{ kind_labels[closure.kind] }}</p>
        <p class="muted">
          {% if closure.ends_on %}
            {{ _("From %(start)s through %(end)s", start=closure.starts_on | format_date("year"), end=closure.ends_on | format_date("year")) }}
          {% else %}
            {{ _("From %(start)s until further notice", start=closure.starts_on | format_date("year")) }}
          {% endif %}
        </p>
      </div>
      {% if closure.starts_on > today %}
        {{ ui.chip(_("Upcoming"), icon="clock") }}
      {% elif closure in closures %}
        {{ ui.chip(_("Closed today"), "accent", "ban") }}
      {% endif %}
    </div>
  </li>
{% endmacro %}

{% block title %}{{ _("Closures") }}{% endblock %}
{% block subtitle %}{{ _("Every skier sees them on the Conditions screen, the map and the routes.") }}{% endblock %}
{% block actions %}{{ ui.link_button(_("Add a closure"), url_for(".edit_closure"), icon="plus") }}{% endblock %}

{% block content %}
<div id="closures" class="stack" data-live-topic="activity">
  {% call ui.card(_("Current and upcoming") if closures) %}
    {% if closures %}
      <ul class="list">{% for closure in closures %}{{ closure_item(closure) }}{% endfor %}</ul>
    {% else %}
      {{ ui.empty_state("ban", _("Nothing is closed"), _("Add a closure to keep skiers out of a sector or off a route.")) }}
    {% endif %}
  {% endcall %}
  {% if ended_page.items %}
    {% call ui.card(_("Ended")) %}
      <ul class="list">{% for closure in ended_page %}{{ closure_item(closure) }}{% endfor %}</ul>
      {{ ui.pagination(ended_page) }}
    {% endcall %}
  {% endif %}
</div>
{% endblock %}
