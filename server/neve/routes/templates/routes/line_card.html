{% import "console/ui.html" as ui %}
{% import "map_preview/map.html" as map %}

{% call ui.card(_("Line"), action=ui.link_button(_("Replace the line"), url_for(".uploads.upload_file", route_id=route.id), "quiet", "upload")) %}
  {{ map.preview(routes=[feature], selected_route_id=route.id) }}

  <dl class="facts">
    {% for label, value in [
      (_("Length"), route.length_km | format_number("km", 2)),
      (_("Gain"), route.elevation_gain_m | format_number("m")),
      (_("Loss"), route.elevation_loss_m | format_number("m")),
      (_("Steepest"), "–" if route.max_slope_deg is none else route.max_slope_deg ~ "°"),
      (_("Aspect"), ASPECT_LABELS.get(route.aspect, "–")),
    ] %}
      <div><dt class="label">{{ label }}</dt><dd class="figure">{{ value }}</dd></div>
    {% endfor %}
  </dl>

  <figure class="route-profile">
    <svg viewBox="0 0 100 100" preserveAspectRatio="none" role="img" aria-label="{{ _('Elevation profile, coloured by slope') }}">
      {% for points, color in chart.areas %}<polygon points="{{ points }}" fill="{{ color }}"/>{% endfor %}
      <polyline points="{{ chart.line_points }}"/>
    </svg>
    <figcaption class="muted">
      <strong>{{ route.profile[0][1] | format_number("m") }}</strong>
      {{ _("Elevation profile, coloured by slope") }}
      <strong>{{ route.profile[-1][1] | format_number("m") }}</strong>
    </figcaption>
  </figure>

  {% if route.max_slope_deg is none %}
    {{ ui.notice(_("The elevation model has no data under part of the line, so its steepest slope is unknown.")) }}
  {% endif %}
  {% if not route.in_forecast_area %}
    {{ ui.notice(_("The line leaves the forecast area, so the app shows no bulletin on this route.")) }}
  {% endif %}
  {% if not coverages.values() | select | list %}
    {{ ui.notice(_("No sector contains this line. Add or enlarge a sector so that skiers can download its map.")) }}
  {% elif route.sector_id and coverages[route.sector_id] < 1 %}
    {{ ui.notice(_("Part of the line is outside its sector, where the offline map can be blank. Enlarge the sector.")) }}
  {% endif %}
{% endcall %}
