{% extends "console/public_layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("Page not found") if status == 404 else _("That did not work") }}{% endblock %}

{% block content %}
  <p>{{ message }}</p>
  {% if typed_texts %}
    <label class="field">
      <span class="label">{{ _("Your text, which was not saved") }}</span>
      <textarea readonly rows="8">{{ typed_texts | join("\n\n") }}</textarea>
    </label>
  {% endif %}
  <div class="actions">
    {{ ui.button(_("Go back"), type="button", icon="arrow-left", data_go_back=true) }}
    {{ ui.link_button(_("Today"), url_for("console.dashboard.show_dashboard"), "secondary") }}
  </div>
{% endblock %}
