{% import "console/ui.html" as ui %}
{% import "bulletins/display.html" as display with context %}

{% macro upcoming_item(icon, title, url, description, content) %}
  <li>
    <span class="icon-badge">{{ ui.icon(icon) }}</span>
    <div class="grow">
      <a href="{{ url }}">{{ title }}</a>
      <p class="muted">{{ description }}</p>
    </div>
    {{ display.first_day_ratings(content) }}
  </li>
{% endmacro %}

{% set current = status.latest_of_season %}
{% if current %}
  {{ ui.notice(_("This bulletin has expired. The app marks its ratings as out of date."), "error") if status.state == "expired" }}
  {% call ui.card(class="bulletin-hero") %}
    <div class="row row-between">
      <p class="label">{{ display.bulletin_title(current) }}</p>
      {{ display.state_chip(current, status) }}
    </div>
    <h2>{{ current.content | localize_field("headline") }}</h2>
    {{ display.rating_table(current.content) }}
    <div class="row row-between">
      <p class="muted">{{ _("Valid until %(time)s", time=current.valid_until | format_instant) }}</p>
      {{ ui.link_button(_("Read"), url_for("console.bulletins.show_revision", revision_id=current.id), "quiet", "eye") }}
    </div>
  {% endcall %}
{% else %}
  {% call ui.card() %}
    {{ ui.empty_state("seedling", _("The season has ended")) if status.state == "season_ended" else ui.empty_state("triangle-exclamation", _("No bulletin in the app yet")) }}
  {% endcall %}
{% endif %}

{% if status.scheduled or drafts %}
  {% call ui.card(_("Not in the app yet")) %}
    <ul class="list list-wrapping">
      {% if status.scheduled %}
        {{ upcoming_item(
          "clock",
          display.bulletin_title(status.scheduled),
          url_for("console.bulletins.show_revision", revision_id=status.scheduled.id),
          _("Appears on %(time)s", time=status.scheduled.publish_at | format_instant),
          status.scheduled.content,
        ) }}
      {% endif %}
      {% for draft in drafts %}
        {{ upcoming_item(
          "pen",
          display.draft_title(draft),
          url_for("console.bulletins.drafts.edit_draft", draft_id=draft.id),
          _("Draft saved by %(name)s on %(time)s", name=draft.saved_by, time=draft.saved_at | format_instant),
          draft.content,
        ) }}
      {% endfor %}
    </ul>
  {% endcall %}
{% endif %}
