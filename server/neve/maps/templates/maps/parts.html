{# Shared by the sector, ATES and terrain pages. #}
{% import "console/ui.html" as ui %}

{% macro tabs(current_endpoint=request.endpoint) -%}
  <nav class="tabs" aria-label="{{ _('Sectors and ATES') }}">
    {% for endpoint, label in [
      ("console.sectors.show_sectors", _("Sectors")),
      ("console.ates.show_areas", _("ATES zones")),
      ("console.terrain.show_terrain", _("Terrain")),
    ] %}
      <a href="{{ url_for(endpoint) }}" {% if endpoint == current_endpoint %}aria-current="page"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
{%- endmacro %}

{% macro build_status(build) -%}
  {% if build.status == "queued" %}{{ ui.chip(_("Waiting"), icon="clock") }}
  {% elif build.status == "running" %}{{ ui.chip((build.progress_pct / 100) | percentformat, "accent", "gear") }}
  {% elif build.status == "succeeded" %}{{ ui.chip(_("Finished"), icon="check") }}
  {% else %}{{ ui.chip(_("Failed"), "alert", "circle-exclamation") }}
  {% endif %}
{%- endmacro %}

{% macro recent_builds(builds) -%}
  <div id="builds" data-live-topic="map-builds activity">
    {% if builds %}
      {% call ui.card(_("Recent builds")) %}
        <ul class="list">
          {% for build in builds %}
            <li>
              <div class="grow">
                <div class="truncate"><a href="{{ url_for('console.terrain.show_build', build_id=build.id) }}">{{ build.file_name }}</a></div>
                <p class="hint">{{ build.requested_at | format_instant }}</p>
              </div>
              {{ build_status(build) }}
            </li>
          {% endfor %}
        </ul>
      {% endcall %}
    {% endif %}
  </div>
{%- endmacro %}
