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

{% include "bulletins/current.html" %}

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
