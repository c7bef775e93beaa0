{# The inputs that only a bulletin has. #}
{% import "console/ui.html" as ui %}

{% macro rating_grid(day_fields, days) %}
  <div class="rating-grid">
    {% for day_field in day_fields %}
      <div class="rating-day">
        <h3 id="{{ day_field.id }}-date" class="label" data-draft-region>{{ get_day_date(days[loop.index0]) | format_date }}</h3>
        {% for band, band_label in BAND_LABELS.items() %}
          {{ band_rating(day_field[band].form, band_label, day_field.id ~ "-date") }}
        {% endfor %}
      </div>
    {% endfor %}
  </div>
{% endmacro %}

{% macro band_rating(form, band_label, date_id) %}
  {% set id = form.rating.id %}
  <div id="{{ id }}" class="band-rating" role="radiogroup" aria-labelledby="{{ id }}-band {{ date_id }}" aria-describedby="{{ id }}-messages">
    <strong id="{{ id }}-band" class="band-name">{{ band_label }}</strong>
    <div class="rating-options">
      {% for option in form.rating %}
        {% set level = option.data | int(none) %}
        <label class="danger-{{ option.data }}" title="{{ DANGER_LABELS[level] }}">
          {{ option(aria_label=((level or "") ~ " " ~ DANGER_LABELS[level]) | trim) }}
          <span aria-hidden="true">{{ level or "…" }}</span>
        </label>
      {% endfor %}
    </div>
    {{ form.reason(aria_label=_("Reason for no rating")) }}
    {{ ui.field_messages(form.rating) }}
  </div>
{% endmacro %}

{# A range on a scale: one checkbox per step, which scales.js keeps contiguous. #}
{% macro scale(field) %}
  <fieldset id="{{ field.id }}" class="field scale" aria-describedby="{{ field.id }}-messages">
    <legend class="label">{{ field.label.text }}</legend>
    <output data-empty="{{ _('Not set') }}" data-format="{{ _('%(min)s to %(max)s', min='{min}', max='{max}') }}"></output>
    <div class="scale-steps">
      {% for choice in field.iter_choices() %}
        <label><input type="checkbox" name="{{ field.name }}" value="{{ choice.value }}" {{ "checked" if choice.selected }}><span>{{ choice.label }}</span></label>
      {% endfor %}
    </div>
    {{ ui.field_messages(field) }}
  </fieldset>
{% endmacro %}

{% macro problem_card(form, number) -%}
  <section class="card problem" aria-labelledby="{{ form.type.id }}-title">
    <header class="card-header">
      <h2 id="{{ form.type.id }}-title" data-format="{{ _('Problem %(number)s: %(type)s', number='{number}', type='{type}') }}"
        data-untyped-format="{{ _('Problem %(number)s', number='{number}') }}">{{ _("Problem %(number)s", number=number) }}</h2>
      <div class="problem-actions">
        {{ ui.button(_("Move up"), "icon", "arrow-up", type="button", data_problem_action="move") }}
        {{ ui.button(_("Remove the problem"), "icon", "trash", type="button", data_problem_action="remove", data_question=_("The problem and its description will be removed.")) }}
      </div>
    </header>
    <div class="problem-values">
      <div class="problem-scales">
        {{ ui.field(form.type) }}
        {{ scale(form.likelihood) }}
        {{ scale(form.size) }}
        <p class="hint">{{ _("Click the rose to set aspects and elevations. Centre is alpine.") }}</p>
      </div>
      <div id="{{ form.cells.id }}">{{ ui.rose(form.cells) }}</div>
    </div>
    {{ ui.bilingual(form, "description", has_label=false) }}
  </section>
{%- endmacro %}
