{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}

{% macro filter_select(name, label, options) -%}
  <select name="{{ name }}" aria-label="{{ label }}">
    {% for value, option_label in options %}
      <option value="{{ value }}" {{ "selected" if value == filters[name] }}>{{ option_label }}</option>
    {% endfor %}
  </select>
{%- endmacro %}

{% block title %}{{ _("Routes") }}{% endblock %}
{% block subtitle %}{{ ngettext("%(num)s route", "%(num)s routes", page.total) }}{% endblock %}
{% block head %}{{ ui.stylesheet("routes/list") }}{% endblock %}
{% block actions %}{{ ui.link_button(_("New route"), url_for(".uploads.upload_file"), icon="plus") }}{% endblock %}

{% block content %}
  {% set is_filtered = filters.values() | select | list %}
  {% if page.total or is_filtered %}
    <form class="row route-filters" role="search">
      <input type="search" name="query" value="{{ filters.query }}" placeholder="{{ _('Search by name') }}" aria-label="{{ _('Search by name') }}">
      {{ filter_select("sector_id", _("Sector"), [("", _("All sectors"))] + sector_names.items() | list) }}
      {{ filter_select("status", _("Status"), [("", _("Any status"))] + STATUS_LABELS.items() | list) }}
      {{ ui.button(_("Search"), "quiet", "magnifying-glass") }}
    </form>
  {% endif %}

  {% call ui.card(id="route-list", data_live_topic="activity") %}
    {% if page.total %}
      <table class="table route-table">
        <thead>
          <tr>
            <th>{{ _("Route") }}</th>
            <th class="wide-only">{{ _("Type") }}</th>
            <th>{{ _("ATES") }}</th>
            <th class="numeric wide-only">{{ _("Difficulty") }}</th>
            <th class="numeric wide-only">{{ _("Vertical") }}</th>
            <th class="numeric wide-only">{{ _("Length") }}</th>
            <th class="numeric wide-only">{{ _("Steepest") }}</th>
          </tr>
        </thead>
        <tbody>
          {% for route in page %}
            <tr>
              <td>
                <div class="route-summary">
                  {% if route.photos %}
                    <img class="thumbnail" src="{{ get_file_url(route.photos[0].thumbnail_key) }}" alt="">
                  {% else %}
                    <span class="thumbnail">{{ ui.icon("route") }}</span>
                  {% endif %}
                  <div>
                    <a href="{{ url_for('.edit_route', route_id=route.id) }}">{{ route | localize_field("name") }}</a>
                    {{ ui.chip(STATUS_LABELS.draft, "accent", "pen") if not route.is_published }}
                    <p class="muted">{{ sector_names.get(route.sector_id, _("No sector")) }}{% if not route.premium %} · {{ _("Free") }}{% endif %}</p>
                  </div>
                </div>
              </td>
              <td class="wide-only">{{ ui.chip(KIND_LABELS[route.kind], route.kind) }}</td>
              <td>{{ ui.ates(route.ates) if route.ates else "–" }}</td>
              <td class="numeric wide-only">{{ route.difficulty | format_number }}</td>
              <td class="numeric wide-only">
                {% if route.kind == "ascent" %}+{{ route.elevation_gain_m | format_number("m") }}{% else %}−{{ route.elevation_loss_m | format_number("m") }}{% endif %}
              </td>
              <td class="numeric wide-only">{{ route.length_km | format_number("km", 1) }}</td>
              <td class="numeric wide-only">{{ route.max_slope_deg | format_number }}{{ "°" if route.max_slope_deg is not none }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
      {{ ui.pagination(page) }}
    {% elif is_filtered %}
      {% call ui.empty_state("magnifying-glass", _("No route matches"), _("Try another name, or remove a filter.")) %}
        {{ ui.link_button(_("Show all routes"), url_for(".list_routes"), "secondary") }}
      {% endcall %}
    {% else %}
      {% call ui.empty_state("route", _("No routes yet"), _("Start from a GPS track or a line drawn in a mapping tool.")) %}
        {{ ui.link_button(_("Upload a line"), url_for(".uploads.upload_file"), "secondary") }}
      {% endcall %}
    {% endif %}
  {% endcall %}
{% endblock %}
