{# Read-only views of a bulletin's content. #}
{% import "console/ui.html" as ui %}

{% macro bulletin_title(record) -%}
  {{ _("Bulletin for %(date)s", date=record.first_date | format_date("long")) }}
{%- endmacro %}

{% macro draft_title(draft) -%}
  {{ _("Amendment for %(date)s", date=draft.first_date | format_date("long")) if draft.is_amendment else bulletin_title(draft) }}
{%- endmacro %}

{% macro draft_origin(draft) -%}
  {% if draft.origin == "copy" %}
    {% set base_date = draft.base_revision.first_date %}
    {{ _("Draft copied from %(day)s", day=base_date | format_date("weekday" if (draft.first_date - base_date).days < 7 else "short")) }}
  {% elif draft.origin == "import" %}
    {{ _("Draft imported from Avalanche Canada") }}
  {% else %}
    {{ _("Draft") }}
  {% endif %}
{%- endmacro %}

{% macro state_chip(revision, status) %}
  {% if revision == status.scheduled %}
    {{ ui.chip(_("Scheduled"), "accent", "clock") }}
  {% elif revision != status.current %}
    {{ ui.chip(_("Replaced")) }}
  {% elif status.state == "valid" %}
    {{ ui.chip(_("In the app"), "accent", "circle-check") }}
  {% elif status.state == "expired" %}
    {{ ui.chip(_("Expired"), "alert", "circle-exclamation") }}
  {% else %}
    {{ ui.chip(_("Season ended")) }}
  {% endif %}
{% endmacro %}

{% macro publication(revision) %}
  {{ revision.publish_at | format_instant }} · {{ revision.author_name or _("Imported") }}
  {% if revision.amended_at %}· {{ _("Amendment %(number)s", number=revision.number - 1) }}{% endif %}
{% endmacro %}

{% macro revision_action(revision, status, variant) %}
  {% if revision == status.scheduled %}
    {{ ui.post_button(_("Return to draft"), url_for("console.bulletins.unschedule_revision", revision_id=revision.id), variant, "pen", _("This bulletin will not appear until you publish or schedule it again.")) }}
  {% elif revision == status.current and status.state == "valid" %}
    {{ ui.post_button(_("Amend"), url_for("console.bulletins.drafts.open_amendment"), variant, "pen") }}
  {% endif %}
{% endmacro %}

{% macro first_day_ratings(content) %}
  <span class="rating-row">{% for band in BAND_LABELS %}{{ ui.danger(content.days[0][band]) }}{% endfor %}</span>
{% endmacro %}

{% macro rating_table(content) %}
  <table class="table rating-table">
    <thead>
      <tr>
        <td></td>
        {% for day in content.days %}<th scope="col">{{ get_day_date(day) | format_date }}</th>{% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for band, band_label in BAND_LABELS.items() %}
        <tr>
          <th scope="row">{{ band_label }}</th>
          {% for day in content.days %}
            {% set value = get_band_value(day, band) %}
            <td>{{ ui.danger(value, has_name=true) if value is number else labels.format_band_value(value) }}</td>
          {% endfor %}
        </tr>
      {% endfor %}
    </tbody>
  </table>
{% endmacro %}

{# The bulletin as readers of each language see it, with the other language for an empty text. #}
{% macro previews(record) %}
  <div class="columns previews">
    {% for language, language_name in LANGUAGE_NAMES.items() %}
      {% call use_language(language) %}
        <article class="stack" lang="{{ language }}" aria-label="{{ language_name }}">{{ preview(record, language_name) }}</article>
      {% endcall %}
    {% endfor %}
  </div>
{% endmacro %}

{% macro preview(record, language_name) %}
  {% set content = record.content %}
  {% for name in ["special_warning", "amendment"] if content | localize_field(name) %}
    {% call ui.card(labels.TEXT_LABELS[name], class="preview-" ~ name) %}
      <p class="multiline">{{ content | localize_field(name) }}</p>
    {% endcall %}
  {% endfor %}

  {% call ui.card(class="bulletin-hero") %}
    <p class="label">{{ language_name }}</p>
    <h2 class="multiline">{{ content | localize_field("headline") }}</h2>
    {{ rating_table(content) }}
    <p class="muted">
      {{ _("Valid until %(time)s", time=record.valid_until | format_instant) }}
      {% if record.next_update_at %}<br>{{ _("Next update %(time)s", time=record.next_update_at | format_instant) }}{% endif %}
    </p>
  {% endcall %}

  {% for problem in content.problems %}
    {% call ui.card(loop.index ~ ". " ~ labels.format_problem_type(problem.type)) %}
      <div class="problem-summary">
        {{ ui.rose_figure(problem.cells) }}
        <dl class="stack">
          <div><dt class="label">{{ _("Likelihood") }}</dt><dd><strong>{{ labels.format_likelihood_range(problem.likelihood) }}</strong></dd></div>
          <div><dt class="label">{{ _("Size") }}</dt><dd><strong>{{ labels.format_size_range(problem.size) }}</strong></dd></div>
        </dl>
      </div>
      <p class="multiline">{{ problem | localize_field("description") }}</p>
    {% endcall %}
  {% endfor %}

  {% if content | localize_field("advice") %}
    {% call ui.card(labels.TEXT_LABELS.advice) %}
      <ul class="list">
        {% for item in (content | localize_field("advice")).splitlines() if item.strip() %}<li>{{ item }}</li>{% endfor %}
      </ul>
    {% endcall %}
  {% endif %}

  {% for name in ["avalanche_summary", "snowpack_summary", "weather_summary"] if content | localize_field(name) %}
    {% call ui.card(labels.TEXT_LABELS[name]) %}<p class="multiline">{{ content | localize_field(name) }}</p>{% endcall %}
  {% endfor %}
  {% if content.confidence %}
    {% call ui.card(_("Confidence")) %}<p>{{ labels.format_confidence(content.confidence) }}</p>{% endcall %}
  {% endif %}
{% endmacro %}
