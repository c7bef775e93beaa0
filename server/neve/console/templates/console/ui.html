{# The console's components. Extra keyword arguments become HTML attributes: data_x=1 is data-x="1". #}

{% macro attributes(values) -%}
  {% for name, value in values.items() if value is not none and value is not false %} {{ name | replace("_", "-") }}{% if value is not true %}="{{ value | escape_attribute }}"{% endif %}{% endfor %}
{%- endmacro %}

{% macro script(name) -%}
  <script type="module" src="{{ get_asset_url(name ~ '.js') }}"></script>
{%- endmacro %}

{% macro stylesheet(name) -%}
  <link rel="stylesheet" href="{{ get_asset_url(name ~ '.css') }}">
{%- endmacro %}

{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ get_asset_url('icons.svg') }}#{{ name }}"/></svg>
{%- endmacro %}
{# For macros whose `icon` parameter shadows the macro. #}
{% set render_icon = icon %}

{# Buttons. `variant` is primary, secondary, quiet or icon; the last shows `label` as a tooltip. #}

{% macro button_content(label, variant, icon) -%}
  {{ render_icon(icon) if icon }}<span {% if variant == "icon" %}class="visually-hidden"{% endif %}>{{ label }}</span>
{%- endmacro %}

{% macro button(label, variant="primary", icon=none) -%}
  <button class="button button-{{ variant }}"{{ attributes(dict(kwargs, title=label if variant == "icon" else none)) }}>{{ button_content(label, variant, icon) }}</button>
{%- endmacro %}

{% macro link_button(label, url, variant="primary", icon=none) -%}
  <a class="button button-{{ variant }}" href="{{ url }}"{{ attributes(dict(kwargs, title=label if variant == "icon" else none)) }}>{{ button_content(label, variant, icon) }}</a>
{%- endmacro %}

{% macro post_button(label, url, variant="quiet", icon=none, confirm=none) -%}
  <form method="post" action="{{ url }}" class="inline-form">
    {{ csrf_input() }}
    {{ button(label, variant, icon, data_confirm=confirm, **kwargs) }}
  </form>
{%- endmacro %}

{# Containers and messages #}

{% macro card(title=none, hint=none, action=none, class="") -%}
  <section class="card {{ class }}"{{ attributes(kwargs) }}>
    {% if title %}
      <header class="card-header">
        <div>
          <h2>{{ title }}</h2>
          {% if hint %}<p class="hint">{{ hint }}</p>{% endif %}
        </div>
        {{ action or "" }}
      </header>
    {% endif %}
    {{ caller() }}
  </section>
{%- endmacro %}

{% macro dialog(id, title) -%}
  <dialog id="{{ id }}" aria-labelledby="{{ id }}-title">
    <div class="stack">
      <h2 id="{{ id }}-title">{{ title }}</h2>
      {{ caller() }}
    </div>
  </dialog>
{%- endmacro %}

{# `kind` is info, success or error. #}
{% macro notice(message, kind="info") -%}
  <div class="notice notice-{{ kind }}" role="{{ 'alert' if kind == 'error' else 'status' }}"{{ attributes(kwargs) }}>
    {{ icon({"success": "circle-check", "error": "circle-exclamation"}.get(kind, "circle-info")) }}
    <div><p>{{ message }}</p>{{ caller() if caller }}</div>
  </div>
{%- endmacro %}

{% macro empty_state(icon, title, text=none) -%}
  <div class="empty-state">
    <span class="icon-badge">{{ render_icon(icon) }}</span>
    <h2>{{ title }}</h2>
    {% if text %}<p class="muted">{{ text }}</p>{% endif %}
    {{ caller() if caller }}
  </div>
{%- endmacro %}

{# `tone` is neutral, accent or alert. #}
{% macro chip(label, tone="neutral", icon=none) -%}
  <span class="chip chip-{{ tone }}">{{ render_icon(icon) if icon }}{{ label }}</span>
{%- endmacro %}

{% macro danger(rating, has_name=false) -%}
  <span class="danger">
    <span class="danger-numeral danger-{{ rating or 'unrated' }}" title="{{ DANGER_LABELS[rating] }}">{{ rating or "–" }}</span>
    <span {% if not has_name %}class="visually-hidden"{% endif %}>{{ DANGER_LABELS[rating] }}</span>
  </span>
{%- endmacro %}

{% macro ates(rating) -%}
  <span class="chip chip-neutral"><span class="ates-symbol ates-{{ rating }}"></span>{{ ATES_LABELS[rating] }}</span>
{%- endmacro %}

{# Names the other editors who have a page with the same `topic` open. #}
{% macro presence(topic) -%}
  <span class="chip chip-accent" role="status" data-presence-topic="{{ topic }}" hidden>
    {{ icon("user-pen") }}<span>{{ _("Also here:") }} <span data-names></span></span>
  </span>
{%- endmacro %}

{# `page` is the result of db.paginate. #}
{% macro pagination(page) -%}
  {% if page.pages > 1 %}
    <nav class="pagination" aria-label="{{ _('Pages') }}">
      {% if page.has_prev %}{{ link_button(_("Previous"), "?" ~ dict(request.args.to_dict(), page=page.prev_num) | urlencode, "quiet") }}{% endif %}
      <span class="muted">{{ _("Page %(number)s of %(count)s", number=page.page, count=page.pages) }}</span>
      {% if page.has_next %}{{ link_button(_("Next"), "?" ~ dict(request.args.to_dict(), page=page.next_num) | urlencode, "quiet") }}{% endif %}
    </nav>
  {% endif %}
{%- endmacro %}

{# Forms #}

{% macro csrf_input() -%}
  <input type="hidden" name="csrf_token" value="{{ generate_csrf() }}">
{%- endmacro %}

{% macro form(form, id="form", class="stack", warn_unsaved=true) -%}
  <form method="post" id="{{ id }}" class="{{ class }}"
    {%- if form | selectattr("max_bytes", "defined") | list %} enctype="multipart/form-data"{% endif %}
    {{- attributes(dict(kwargs, data_warn_unsaved=warn_unsaved, data_unsaved=warn_unsaved and form.is_submitted())) }}>
    {{ csrf_input() }}
    {% set version = form | selectattr("type", "eq", "VersionField") | first %}
    {{ version() if version }}
    {% for message in form.form_errors + (version.errors | list if version else []) %}
      {{ notice(message, "error") }}
    {% else %}
      {{ notice(_("Nothing was saved. Correct the marked fields."), "error") if form.errors }}
    {% endfor %}
    {{ caller() }}
  </form>
{%- endmacro %}

{% macro field_messages(field, hint=none) -%}
  <div class="field-messages" id="{{ field.id }}-messages">
    {%- for message in field.errors %}<p class="field-error">{{ icon("circle-exclamation") }}{{ message }}</p>{% endfor %}
    {%- if hint or field.description %}<p class="hint">{{ hint or field.description }}</p>{% endif -%}
  </div>
{%- endmacro %}

{# The input of `field` alone, linked to its messages. #}
{% macro control(field) -%}
  {{ field(aria_describedby=field.id ~ "-messages", aria_invalid="true" if field.errors else false, **kwargs) }}
{%- endmacro %}

{% macro field(field, label=none, hint=none, unit=none) -%}
  {% set label = label or field.label.text %}
  {% if field.type == "RadioField" %}
    <fieldset class="field" aria-describedby="{{ field.id }}-messages">
      <legend class="label">{{ label }}</legend>
      <div class="segments">
        {% for option in field %}<label>{{ option(**kwargs) }}<span>{{ option.label.text }}</span></label>{% endfor %}
      </div>
      {{ field_messages(field, hint) }}
    </fieldset>
  {% elif field.type == "BooleanField" %}
    <div class="field field-checkbox">
      <label class="checkbox">{{ control(field, **kwargs) }}{{ label }}</label>
      {{ field_messages(field, hint) }}
    </div>
  {% else %}
    <div class="field">
      <label class="label" for="{{ field.id }}">{{ label }}</label>
      {% if field.max_bytes is defined %}
        {{ control(field, accept="." ~ field.extensions | join(",."), data_max_bytes=field.max_bytes, data_size_error=field.format_size_error("{name}"), **kwargs) }}
        <p class="hint">{{ _("%(types)s, up to %(size)s per file.", types=field.extensions | join(", ") | upper, size=field.max_bytes | format_size) }}</p>
        {% if field.data and not field.errors and request.method == "POST" %}
          {{ notice(_("Choose the file again: a browser cannot keep it.")) }}
        {% endif %}
      {% elif unit %}
        <div class="input-with-unit">{{ control(field, **kwargs) }}<span>{{ unit }}</span></div>
      {% else %}
        {{ control(field, **kwargs) }}
      {% endif %}
      {{ field_messages(field, hint) }}
    </div>
  {% endif %}
{%- endmacro %}

{% macro read_only_field(label, value) -%}
  <label class="field">
    <span class="label">{{ label }}</span>
    <input value="{{ value }}" readonly{{ attributes(kwargs) }}>
  </label>
{%- endmacro %}

{# The fields `<name>_fr` and `<name>_en` side by side. The label of the first names the pair. #}
{% macro bilingual(form, name, has_label=true, hint=none) -%}
  {% set label = form[name ~ "_fr"].label.text %}
  {% set fallback_hints = {
    "fr": _("Empty: French readers will see the English text."),
    "en": _("Empty: English readers will see the French text."),
  } %}
  <fieldset class="bilingual">
    <legend class="{{ 'legend' if has_label else 'visually-hidden' }}">{{ label }}</legend>
    {% if hint %}<p class="hint">{{ hint }}</p>{% endif %}
    <div class="field-row">
      {% for language, language_name in LANGUAGE_NAMES.items() %}
        {% set field = form[name ~ "_" ~ language] %}
        <div class="field">
          <label class="label" for="{{ field.id }}"><span class="visually-hidden">{{ label }}, </span>{{ language_name }}</label>
          {# The style sheet shows the fallback hint through :placeholder-shown. #}
          {{ control(field, lang=language, placeholder=" ", **kwargs) }}
          <p class="hint fallback-hint">{{ fallback_hints[language] }}</p>
          {{ field_messages(field) }}
        </div>
      {% endfor %}
    </div>
  </fieldset>
{%- endmacro %}

{# The aspect × band rose. Each shape is the north cell of its band, rotated to its aspect. #}

{% set ROSE_SHAPES = {
  "alpine": "0,0 -12.4,-30 12.4,-30",
  "treeline": "-12.4,-30 -21.5,-52 21.5,-52 12.4,-30",
  "below": "-21.5,-52 -30.2,-73 30.2,-73 21.5,-52",
} %}

{% macro rose_labels() -%}
  {% for label in ASPECT_LABELS.values() %}
    <text transform="rotate({{ loop.index0 * 45 }}) translate(0 -88) rotate({{ loop.index0 * -45 }})">{{ label }}</text>
  {% endfor %}
{%- endmacro %}

{% macro rose(field, has_label=false, hint=none) -%}
  <fieldset class="field rose-field" aria-describedby="{{ field.id }}-messages">
    <legend class="{{ 'label' if has_label else 'visually-hidden' }}">{{ field.label.text }}</legend>
    <div class="rose">
      <svg viewBox="-100 -100 200 200" aria-hidden="true">{{ rose_labels() }}</svg>
      {% for band, points in ROSE_SHAPES.items() %}
        {% for aspect, aspect_label in ASPECT_LABELS.items() %}
          {% set cell = aspect ~ "_" ~ band %}
          <label class="rose-cell rose-{{ aspect }} rose-{{ band }}">
            <input type="checkbox" name="{{ field.name }}" value="{{ cell }}" aria-label="{{ aspect_label }}, {{ BAND_LABELS[band] }}"
              tabindex="{{ 0 if cell == 'N_alpine' else -1 }}" {{ "checked" if cell in field.data }}>
            <svg viewBox="-100 -100 200 200" aria-hidden="true"><polygon points="{{ points }}"/></svg>
          </label>
        {% endfor %}
      {% endfor %}
    </div>
    {{ field_messages(field, hint) }}
  </fieldset>
{%- endmacro %}

{% macro rose_figure(cells) -%}
  <svg class="rose-figure" viewBox="-100 -100 200 200" role="img">
    <title>{% for cell in cells %}{{ ASPECT_LABELS[cell.split("_")[0]] }} {{ BAND_LABELS[cell.split("_")[1]] }}{{ ", " if not loop.last }}{% endfor %}</title>
    {{ rose_labels() }}
    {% for band, points in ROSE_SHAPES.items() %}
      {% for aspect in ASPECT_LABELS %}
        <polygon points="{{ points }}" transform="rotate({{ loop.index0 * 45 }})" {% if aspect ~ "_" ~ band in cells %}class="selected"{% endif %}/>
      {% endfor %}
    {% endfor %}
  </svg>
{%- endmacro %}
