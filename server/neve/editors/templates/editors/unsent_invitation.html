{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("Invite an editor") }}{% endblock %}
{% block subtitle %}{{ editor.name }} · {{ editor.email }}{% endblock %}
{% block actions %}{{ ui.link_button(_("Done"), url_for(".manage_editors")) }}{% endblock %}

{% block content %}
  {{ ui.notice(_("The email could not be sent. Give this link to %(name)s yourself.", name=editor.name), "error") }}
  {% call ui.card() %}
    {{ ui.read_only_field(_("Invitation link"), link, name="link") }}
    <p class="hint">{{ _("The link works once, for seven days.") }}</p>
  {% endcall %}
{% endblock %}
