{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "map_preview/map.html" as map %}

{% block title %}{{ sector.name }}{% endblock %}
{% block subtitle %}<a href="{{ url_for('.show_sectors') }}">{{ _("Sectors") }}</a> · {{ sector.id }}{% endblock %}
{% block head %}{{ map.assets() }}{% endblock %}
{% block actions %}
  {% if not manifest.route_ids %}
    {{ ui.post_button(_("Delete"), url_for(".delete_sector", sector_id=sector.id), confirm=_("Skiers will no longer be able to download this sector. Its closures are deleted too.")) }}
  {% endif %}
  {{ ui.button(_("Save"), form="form") }}
{% endblock %}

{% block content %}
<div class="with-aside">
  {% call ui.card() %}{{ map.preview(sectors=features) }}{% endcall %}
  <aside class="stack">
    {% call ui.form(form) %}
      {% call ui.card(_("Sector")) %}
        {{ ui.field(form.name, hint=_("To change the outline, upload a polygon with the same name.")) }}
      {% endcall %}
    {% endcall %}
    {% call ui.card(_("Offline download")) %}
      <dl class="facts">
        <div><dt class="label">{{ _("Routes") }}</dt><dd class="figure">{{ manifest.route_ids | length }}</dd></div>
        <div><dt class="label">{{ _("Size") }}</dt><dd class="figure">{{ manifest.size_bytes | format_size }}</dd></div>
      </dl>
      <p class="hint">{{ _("The map, the photos of the published routes and the guidebook. It follows their changes automatically.") }}</p>
      {% if manifest.route_ids %}<p class="hint">{{ _("A sector can be deleted once it has no routes.") }}</p>{% endif %}
    {% endcall %}
  </aside>
</div>
{% endblock %}
