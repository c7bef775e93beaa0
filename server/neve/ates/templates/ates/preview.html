{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "map_preview/map.html" as map %}

{% block title %}{{ _("Preview of “%(name)s”", name=area.name) }}{% endblock %}
{% block subtitle %}{{ _("ATES zones") }} · {{ _("Nothing is published yet") }}{% endblock %}
{% block head %}{{ map.assets() }}{% endblock %}
{% block actions %}
  {{ ui.link_button(_("Cancel"), url_for(".show_areas"), "secondary") }}
  {{ ui.post_button(_("Publish"), request.full_path, "primary") }}
{% endblock %}

{% block content %}
<div class="with-aside">
  {% call ui.card() %}{{ map.preview(ates=features, bounds=bounds) }}{% endcall %}
  <aside class="stack">
    {% call ui.card(_("Rating changes"), _("Replaces all the zones of “%(name)s”.", name=replaced_area.name) if replaced_area else _("New area. The others stay as they are."), id="changes") %}
      <ul class="list">
        {% for change in changes %}
          <li>
            <span class="grow">{{ ATES_LABELS.get(change.old_rating, _("Not rated")) }} → <strong>{{ ATES_LABELS.get(change.new_rating, _("Not rated")) }}</strong></span>
            <span class="muted nowrap">{{ change.area_ha | format_number("ha", 1) }}</span>
          </li>
        {% else %}
          <li>{{ _("No rating changes.") }}</li>
        {% endfor %}
      </ul>
    {% endcall %}
    {% call ui.card(_("Zones in this file")) %}{% include "ates/zone_counts.html" %}{% endcall %}
  </aside>
</div>
{% endblock %}
