{% extends "console/public_layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("This link no longer works") }}{% endblock %}

{% block content %}
  <p>{{ _("It has expired, was already used, or was replaced by a newer one.") }}</p>
  {{ ui.link_button(_("Get a new link"), url_for(".request_reset")) }}
  <a class="centered" href="{{ url_for('console.editors.login.sign_in') }}">{{ _("Back to sign-in") }}</a>
{% endblock %}
