{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "map_preview/map.html" as map %}

{% block title %}{{ _("Replace the line") if route else _("Choose the line") }}{% endblock %}
{% block subtitle %}{% if route %}{{ route | localize_field("name") }} · {% endif %}{{ file_name }}{% endblock %}
{% block head %}{{ map.assets() }}{{ ui.stylesheet("routes/line-choice") }}{% endblock %}

{% block actions %}
  {% include "routes/cancel_button.html" %}
  {{ ui.button(_("Use this line"), form="form") }}
{% endblock %}

{% block content %}
  {% call ui.form(form, class="with-aside", warn_unsaved=false) %}
    {% call ui.card() %}
      {{ map.preview(routes=features, selection_name=form.line_index.name) }}
      {% if route %}
        <p class="hint">
          {{ _("The dashed line is the current one.") }}
          {{ _("If the new line crosses other terrain, the route becomes a draft until you check its ratings.") if route.is_published }}
        </p>
      {% endif %}
    {% endcall %}
    <div class="stack">
      {% call ui.card(ngettext("%(num)s line", "%(num)s lines", lines | length)) %}
        <fieldset class="line-list" aria-label="{{ form.line_index.label.text }}">
          {% for option in form.line_index %}
            {% set line = lines[loop.index0] %}
            <label class="checkbox">
              {{ option() }}
              <span class="grow">
                {{ line.name }}<br>
                <span class="muted">{{ (line.length_m / 1000) | format_number("km", 2) }} · {{ _("%(count)s points", count=line.point_count | format_number) }}</span>
              </span>
            </label>
          {% endfor %}
        </fieldset>
        {{ ui.field_messages(form.line_index) }}
      {% endcall %}
      {% if refusals %}
        {% call ui.card(_("Cannot be used")) %}
          <ul class="list line-list">
            {% for name, message in refusals %}
              <li><div class="grow"><h3>{{ name }}</h3><p class="muted">{{ message }}</p></div></li>
            {% endfor %}
          </ul>
        {% endcall %}
      {% endif %}
    </div>
  {% endcall %}
{% endblock %}
