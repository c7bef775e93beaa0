{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "map_preview/map.html" as map %}

{% block title %}{{ _("Preview of the sectors") }}{% endblock %}
{% block subtitle %}{{ file_name }} · {{ _("Nothing is published yet") }}{% endblock %}
{% block head %}{{ map.assets() }}{% endblock %}
{% block actions %}
  {{ ui.link_button(_("Cancel"), url_for(".show_sectors"), "secondary") }}
  {{ ui.post_button(_("Publish"), request.full_path, "primary") }}
{% endblock %}

{% block content %}
<div class="with-aside">
  {% call ui.card() %}{{ map.preview(sectors=features, overlay="none") }}{% endcall %}
  {% call ui.card(_("In this file"), _("The other sectors stay as they are."), id="changes") %}
    <ul class="list">
      {% for sector in sectors %}
        {% set stored_sector = stored_sectors.get(sector.id) %}
        <li>
          <div class="grow">
            <strong>{{ sector.name }}</strong>
            {% if stored_sector and stored_sector.name != sector.name %}
              <p class="hint">{{ _("Replaces “%(name)s”", name=stored_sector.name) }}</p>
            {% endif %}
          </div>
          {% if not stored_sector %}{{ ui.chip(_("New sector"), "accent") }}
          {% elif stored_sector.bbox != sector.bbox %}{{ ui.chip(_("New outline"), "accent") }}
          {% else %}{{ ui.chip(_("Same outline")) }}
          {% endif %}
        </li>
      {% endfor %}
    </ul>
  {% endcall %}
</div>
{% endblock %}
