{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "map_preview/map.html" as map %}
{% import "maps/parts.html" as parts %}

{% block title %}{{ _("Terrain") }}{% endblock %}
{% block subtitle %}{{ _("The source of the relief, contours, slope angles and route figures.") }}{% endblock %}
{% block head %}{{ map.assets() }}{% endblock %}

{% block content %}
{{ parts.tabs() }}
<div class="with-aside">
  {% call ui.card() %}
    {% if range_map %}
      {{ map.preview(overlay="slope") }}
      <dl class="facts">
        <div><dt class="label">{{ _("Resolution") }}</dt><dd class="figure">{{ range_map.resolution_m | format_number("m") }}</dd></div>
        <div><dt class="label">{{ _("Map size") }}</dt><dd class="figure">{{ range_map.archives.values() | sum("size_bytes") | format_size }}</dd></div>
      </dl>
      {% if not range_map.osm_key %}
        {{ ui.notice(_("The map has no forest, water, roads or place names. Add an OpenStreetMap extract.")) }}
      {% endif %}
    {% else %}
      {{ ui.empty_state("mountain", _("No terrain yet"), _("The app has no map until you upload an elevation model of the range.")) }}
    {% endif %}
  {% endcall %}
  <aside class="stack">
    {% call ui.card(_("Replace the terrain") if range_map else _("Import the terrain")) %}
      {% call ui.form(form, warn_unsaved=false) %}
        {{ ui.field(form.model, hint=_(
          "Any coordinate system. At most %(cell_size)s per cell, %(length)s across and %(size)s unpacked.",
          cell_size=max_cell_size_m | format_number("m"),
          length=max_side_length_km | format_number("km"),
          size=(max_unpacked_size_mb * 10**6) | format_size,
        )) }}
        {{ ui.field(form.extract, hint=_("Optional. Without a file, the current extract is kept.") if range_map and range_map.osm_key else _("Optional. Adds forest, water, roads and place names.")) }}
        {{ ui.button(_("Build the map"), data_confirm=_("The map is replaced and every route is measured again. Skiers will be offered an update of their saved sectors.") if range_map else none) }}
      {% endcall %}
    {% endcall %}
    {{ parts.recent_builds(builds) }}
  </aside>
</div>
{% endblock %}
