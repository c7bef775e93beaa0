{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("Replace the line") if route else _("New route") }}{% endblock %}
{% block subtitle %}{{ route | localize_field("name") if route else _("It stays a draft until you publish it.") }}{% endblock %}

{% block actions %}
  {% include "routes/cancel_button.html" %}
  {{ ui.button(_("Continue"), form="form") if has_terrain }}
{% endblock %}

{% block content %}
  {% if has_terrain %}
    <div class="with-aside">
      {% call ui.form(form, warn_unsaved=false) %}
        {% call ui.card(_("Upload a line"), _("Start from a GPS track or a line drawn in a mapping tool.")) %}
          {{ ui.field(form.file, hint=_("At most %(count)s points. A KMZ file may unpack to %(size)s MB.", count=max_point_count | format_number, size=max_unpacked_size_mb)) }}
        {% endcall %}
      {% endcall %}
      {% call ui.card(_("What happens next")) %}
        <ul class="list">
          {% for icon, text in [
            ("route", _("If the file holds several lines, you choose one on the map.")),
            ("mountain", _("Elevations, slopes and aspects come from the elevation model, not from the GPS.")),
            ("user-shield", _("The route takes no times or sensor data from the recording.")),
          ] %}
            <li><span class="icon-badge">{{ ui.icon(icon) }}</span><span class="muted">{{ text }}</span></li>
          {% endfor %}
        </ul>
      {% endcall %}
    </div>
  {% else %}
    {% call ui.card() %}
      {% call ui.empty_state("mountain", _("Import the terrain first"), _("Elevations, slopes and aspects come from the elevation model, not from the GPS.")) %}
        {{ ui.link_button(_("Import the terrain"), url_for("console.terrain.show_terrain"), "secondary") }}
      {% endcall %}
    {% endcall %}
  {% endif %}
{% endblock %}
