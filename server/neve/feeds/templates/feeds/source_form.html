{# The frame of a source's form. `source` is none until the source is saved. #}

{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% from "feeds/status.html" import status %}

{% block head %}{{ ui.stylesheet("feeds/sources") }}{% endblock %}

{% block actions %}
  {% if source %}{% block delete_button %}{% endblock %}{% endif %}
  {{ ui.button(_("Save"), form="form") }}
{% endblock %}

{% block content %}
<div class="source-layout">
  {% call ui.form(form) %}
    {% block leading_cards %}{% endblock %}
    {% call ui.card(_("Source")) %}
      {% block source_fields %}{% endblock %}
      <div class="actions">{{ ui.button(_("Test"), "secondary", "plug", name="action", value="test") }}</div>
    {% endcall %}
  {% endcall %}

  <aside class="stack">
    {% call ui.card(_("What was read"), id="preview", tabindex=-1, autofocus=form.preview is not none or form.has_read_error) %}
      {% if form.preview is not none %}
        {{ ui.notice(_("The test succeeded. Check the result, then save."), "success") }}
        {% block preview %}{% endblock %}
      {% elif form.has_read_error %}
        {% call ui.empty_state("plug-circle-xmark", _("Nothing could be read"), form.form_errors[0]) %}
          {{ ui.button(_("Save anyway"), "quiet", form="form", name="action", value="save_untested",
            data_confirm=_("The app will get no data from this source until it can be read. It is tried every 10 minutes.")) }}
        {% endcall %}
      {% else %}
        {{ ui.empty_state("plug", _("No test yet"), _("Test shows what the app would get from these settings. It publishes nothing.")) }}
      {% endif %}
    {% endcall %}
    {% if source %}
      {% call ui.card(_("Status"), _("The saved source is read every 10 minutes.")) %}{{ status(source) }}{% endcall %}
    {% endif %}
  </aside>
</div>
{% endblock %}
