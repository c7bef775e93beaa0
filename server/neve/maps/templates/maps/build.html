{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "maps/parts.html" as parts %}

{% block title %}{{ _("Terrain build") if build.kind == "terrain" else _("Sector build") }}{% endblock %}
{% block subtitle %}{{ build.file_name }} · {{ build.requested_at | format_instant }}{% endblock %}

{% block content %}
{% set section_endpoint = "console.terrain.show_terrain" if build.kind == "terrain" else "console.sectors.show_sectors" %}
{% set pending_text = _("You can leave this page. The app keeps the current map until the build is finished.") %}
{{ parts.tabs(section_endpoint) }}
{% call ui.card(id="build", data_live_topic="map-builds") %}
  {% if build.status == "queued" %}
    {{ ui.empty_state("clock", _("Waiting to start"), pending_text) }}
  {% elif build.status == "running" %}
    {% call ui.empty_state("gear", _("Building the map"), pending_text) %}
      <progress max="100" value="{{ build.progress_pct }}" aria-label="{{ _('Building the map') }}"></progress>
      {{ parts.build_status(build) }}
    {% endcall %}
  {% elif build.status == "succeeded" %}
    {% call ui.empty_state("circle-check", _("The build is finished"), _("The result is published in the app.")) %}
      {{ ui.link_button(_("See the map"), url_for(section_endpoint)) }}
    {% endcall %}
  {% else %}
    {% call ui.empty_state("circle-exclamation", _("The build failed and changed nothing"), build | localize_field("error")) %}
      {{ ui.link_button(_("Choose another file"), url_for(section_endpoint)) }}
    {% endcall %}
  {% endif %}
{% endcall %}
{% endblock %}
