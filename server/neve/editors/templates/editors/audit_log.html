{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("Audit log") }}{% endblock %}
{% block subtitle %}{{ _("Who published or changed what, newest first.") }}{% endblock %}

{% block actions %}
  <form method="get" class="filter-form">
    <select name="editor" aria-label="{{ _('Editor') }}">
      <option value="">{{ _("All editors") }}</option>
      {% for editor in editors %}
        <option value="{{ editor.id }}" {{ "selected" if editor is sameas selected_editor }}>{{ editor.name }}</option>
      {% endfor %}
    </select>
    {{ ui.button(_("Filter"), "quiet", icon="filter") }}
  </form>
{% endblock %}

{% block content %}
  {% call ui.card(id="entries", data_live_topic="activity") %}
    {% if page.items %}
      <ul class="list list-wrapping">
        {% for entry in page %}
          <li>
            <div class="grow">
              <strong>{{ entry.message }}</strong>
              <p class="muted">{{ entry.editor.name ~ " · " ~ entry.editor.email if entry.editor else _("Server") }}</p>
            </div>
            <time class="muted" datetime="{{ entry.recorded_at.isoformat() }}">{{ entry.recorded_at | format_instant("year") }}</time>
          </li>
        {% endfor %}
      </ul>
      {{ ui.pagination(page) }}
    {% else %}
      {{ ui.empty_state("clock-rotate-left", _("No activity yet"), _("Publications and changes appear here as editors make them.")) }}
    {% endif %}
  {% endcall %}
{% endblock %}
