{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "bulletins/display.html" as display with context %}
{% set edit_url = url_for("console.bulletins.drafts.edit_draft", draft_id=draft.id) %}

{% block title %}{{ display.draft_title(draft) }}{% endblock %}
{% block head %}{{ ui.stylesheet("bulletins/display") }}{% endblock %}

{% block subtitle %}
  {% if timing == "scheduled" %}
    {{ _("Last check. It will appear in the app %(time)s.", time=draft.scheduled_at | format_instant("long")) }}
  {% elif timing %}
    {{ _("Last check. It will appear in the app at once.") }}
  {% else %}
    {{ _("Preview. Skiers cannot see this draft.") }}
  {% endif %}
  {{ ui.presence("bulletin-draft-" ~ draft.id) }}
{% endblock %}

{% block actions %}
  {{ ui.link_button(_("Back to the draft"), edit_url, "secondary", "arrow-left") }}
  {% if timing and not warnings %}
    {{ ui.button(_("Confirm and schedule") if timing == "scheduled" else _("Confirm and publish"), form="publish-form") }}
  {% endif %}
{% endblock %}

{% block content %}
  {{ ui.notice(error_message, "error") if error_message }}
  {% if timing %}
    <form id="publish-form" method="post" {{ "hidden" if not warnings }}>
      {{ ui.csrf_input() }}
      <input type="hidden" name="version" value="{{ draft.version }}">
      {% if warnings %}
        {% call ui.card(_("Is this intended?"), _("Check each point to accept it, or correct it."), class="confirmations") %}
          <ul class="list">
            {% for warning in warnings %}
              <li>
                <label class="checkbox grow">
                  <input type="checkbox" name="confirmed" value="{{ warning.element_id }}" required {{ "autofocus" if loop.first }}>
                  <span><strong>{{ _("%(subject)s:", subject=warning.subject) }}</strong> {{ warning.message }}</span>
                </label>
                {{ ui.link_button(_("Edit"), edit_url ~ "#" ~ warning.element_id, "quiet") }}
              </li>
            {% endfor %}
          </ul>
          <div class="actions">{{ ui.button(_("Confirm and schedule") if timing == "scheduled" else _("Confirm and publish")) }}</div>
        {% endcall %}
      {% endif %}
    </form>
  {% endif %}
  {{ display.previews(draft) }}
{% endblock %}
