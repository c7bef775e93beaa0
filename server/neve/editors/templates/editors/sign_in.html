{% extends "console/public_layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("Editors’ console") }}{% endblock %}

{% block content %}
  {% call ui.form(form, warn_unsaved=false, data_anonymous=true) %}
    {{ ui.field(form.email, autocomplete="username", autofocus=true) }}
    {{ ui.field(form.password, autocomplete="current-password") }}
    {{ ui.button(_("Sign in")) }}
  {% endcall %}
  {% include "editors/oidc_button.html" %}
  <a class="centered" href="{{ url_for('console.editors.passwords.request_reset') }}">{{ _("Forgot your password?") }}</a>
{% endblock %}
