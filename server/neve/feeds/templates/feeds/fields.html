{# The fields that several kinds of source have. #}

{% import "console/ui.html" as ui %}

{% macro url_field(form, hint) -%}
  {{ ui.field(form.url, hint=hint, inputmode="url", autocomplete="off", autocapitalize="off", spellcheck="false") }}
{%- endmacro %}

{% macro point_card(form, title) -%}
  {% call ui.card(title) %}
    {{ ui.field(form.name, autocomplete="off") }}
    <div class="field-row">
      {{ ui.field(form.latitude, unit="°") }}
      {{ ui.field(form.longitude, unit="°") }}
      {% if "elevation_m" in form %}{{ ui.field(form.elevation_m, unit="m", inputmode="numeric") }}{% endif %}
    </div>
    <p class="hint">{{ _("Decimal degrees, for the pin on the app’s map. Western longitudes are negative.") }}</p>
  {% endcall %}
{%- endmacro %}
