{% import "console/ui.html" as ui %}

{# Goes in the `head` block of a page that calls `preview`. #}
{% macro assets() -%}
  {{ ui.stylesheet("map_preview/map") }}
  {{ ui.script("map_preview/map") }}
{%- endmacro %}

{% macro swatch(color, label) -%}
  <span class="chip chip-neutral"><svg class="icon" viewBox="0 0 4 4" aria-hidden="true"><rect width="4" height="4" rx="1" fill="{{ color }}"/></svg>{{ label }}</span>
{%- endmacro %}

{#
  Draws lists of GeoJSON features. A click on a feature that has a `url` property opens it.

  routes: lines with `id`, `kind` and `name`.
  sectors: polygons with `name` and an optional `is_highlighted`.
  ates: polygons with `rating`. Default: the published zones.
  bounds: west, south, east, north. Default: those of the features, or else of the range.
  overlay: "ates", "slope" or "none".
  selection_name: name of the page's radio buttons whose values are ids of `routes`.
#}
{% macro preview(routes=[], sectors=[], ates=none, bounds=none, overlay="ates", selected_route_id="", selection_name=none, id="map") -%}
  {% set base_map = load_base_map() %}
  <map-preview id="{{ id }}" aria-busy="true">
    <script type="application/json">{{ {
      "baseMap": {"bounds": base_map.bounds, "archives": base_map.archives},
      "routes": routes,
      "sectors": sectors,
      "ates": ates,
      "bounds": bounds,
      "selectionName": selection_name,
      "display": {"language": get_language(), "overlay": overlay, "selectedRouteId": selected_route_id},
      "locale": {
        "Map.Title": _("Map"),
        "NavigationControl.ZoomIn": _("Zoom in"),
        "NavigationControl.ZoomOut": _("Zoom out"),
        "CooperativeGesturesHandler.WindowsHelpText": _("Hold Ctrl and scroll to zoom"),
        "CooperativeGesturesHandler.MacHelpText": _("Hold ⌘ and scroll to zoom"),
        "CooperativeGesturesHandler.MobileHelpText": _("Use two fingers to move the map"),
      },
    } | tojson }}</script>
    <div class="map-canvas"></div>
    {{ ui.notice(_("Part of the map could not be drawn. Reload the page before you rely on it."), "error", data_map_error=true, hidden=true) }}
    <div class="row row-between">
      <div class="segments" role="radiogroup" aria-label="{{ _('Overlay') }}">
        {% for value, label in [("ates", _("ATES")), ("slope", _("Slope")), ("none", _("Topo"))] if base_map.archives or value != "slope" %}
          {# The empty `form` attribute keeps the control out of an enclosing form. #}
          <label><input type="radio" form="" name="{{ id }}-overlay" value="{{ value }}" autocomplete="off" {{ "checked" if value == overlay }}><span>{{ label }}</span></label>
        {% endfor %}
      </div>
      <div class="map-legend map-legend-ates">
        {% for rating in ATES_LABELS %}{{ ui.ates(rating) }}{% endfor %}
      </div>
      <div class="map-legend map-legend-slope">
        {% for angle_deg, color in base_map.slope_colors.items() %}{{ swatch(color, angle_deg ~ "°") }}{% endfor %}
        {{ swatch(base_map.no_data_color, _("No data")) }}
      </div>
    </div>
    {% if not base_map.archives %}
      <p class="map-caption">{{ _("No terrain has been imported yet") }}</p>
    {% elif base_map.has_osm_data %}
      <p class="map-caption">{{ _("© OpenStreetMap contributors") }}</p>
    {% endif %}
  </map-preview>
{%- endmacro %}
