{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "map_preview/map.html" as map %}
{% import "maps/parts.html" as parts %}

{% block title %}{{ _("Sectors") }}{% endblock %}
{% block subtitle %}{{ _("The areas that skiers download to use the app without a connection.") }}{% endblock %}
{% block head %}{{ map.assets() }}{% endblock %}

{% block content %}
{{ parts.tabs() }}
<div class="with-aside">
  <div class="stack">
    {% if manifests %}
      {% call ui.card() %}{{ map.preview(sectors=features, overlay="none") }}{% endcall %}
      {% call ui.card(id="sectors") %}
        <ul class="list">
          {% for manifest in manifests %}
            <li>
              {% if manifest.thumbnail_key %}
                <img class="thumbnail" src="{{ get_file_url(manifest.thumbnail_key) }}" alt="">
              {% endif %}
              <div class="grow">
                <a href="{{ url_for('.edit_sector', sector_id=manifest.sector.id) }}">{{ manifest.sector.name }}</a>
                <p class="hint">{{ ngettext("%(num)s published route", "%(num)s published routes", manifest.route_ids | length) }}</p>
              </div>
              {{ ui.chip(manifest.size_bytes | format_size, icon="download") if manifest.version else ui.chip(_("Needs terrain"), "alert") }}
            </li>
          {% endfor %}
        </ul>
      {% endcall %}
    {% else %}
      {% call ui.card() %}
        {{ ui.empty_state("map", _("No sectors yet"), _("Draw one named polygon per sector in CalTopo, Google Earth or QGIS, then upload the file.")) }}
      {% endcall %}
    {% endif %}
  </div>
  <aside class="stack">
    {% call ui.card(_("Add or replace sectors"), _("One named polygon per sector. The download covers the rectangle around it.")) %}
      {% call ui.form(form, warn_unsaved=false) %}
        {{ ui.field(form.file) }}
        {{ ui.button(_("Preview")) }}
      {% endcall %}
    {% endcall %}
    {{ parts.recent_builds(builds) }}
  </aside>
</div>
{% endblock %}
