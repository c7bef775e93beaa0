{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "map_preview/map.html" as map %}
{% import "maps/parts.html" as parts %}

{% block title %}{{ _("ATES zones") }}{% endblock %}
{% block subtitle %}{{ _("Terrain rated on the Avalanche Terrain Exposure Scale. The rest shows as not rated.") }}{% endblock %}
{% block head %}{{ map.assets() }}{% endblock %}

{% block content %}
{{ parts.tabs() }}
<div class="with-aside">
  <div class="stack">
    {% if areas %}
      {% call ui.card() %}{{ map.preview(ates=features) }}{% endcall %}
      {% call ui.card(id="areas") %}
        <ul class="list">
          {% for area in areas %}
            <li>
              <div class="grow row row-between">
                <strong>{{ area.name }}</strong>
                {% include "ates/zone_counts.html" %}
              </div>
              {{ ui.post_button(_("Delete"), url_for(".delete_area", area_id=area.id), "icon", "trash", confirm=_("The terrain of “%(name)s” will show as not rated.", name=area.name)) }}
            </li>
          {% endfor %}
        </ul>
      {% endcall %}
    {% else %}
      {% call ui.card() %}
        {{ ui.empty_state("draw-polygon", _("No rated terrain yet"), _("Upload one file per area, such as a KMZ file from Avalanche Canada.")) }}
      {% endcall %}
    {% endif %}
  </div>
  {% call ui.card(_("Add or replace an area"), _("A KMZ file from Avalanche Canada, or polygons whose name or “rating” property is simple, challenging or complex.")) %}
    {% call ui.form(form, warn_unsaved=false) %}
      {{ ui.field(form.file) }}
      {{ ui.field(form.name, hint=_("The name of an existing area replaces its zones. Empty: the name of the file."), list="area-names", autocomplete="off") }}
      <datalist id="area-names">{% for area in areas %}<option value="{{ area.name }}">{% endfor %}</datalist>
      {{ ui.button(_("Preview")) }}
    {% endcall %}
  {% endcall %}
</div>
{% endblock %}
