{% extends "console/public_layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("Forgot your password?") }}{% endblock %}

{% block content %}
  {% if config.MAIL_SERVER %}
    <p>{{ _("We will email you a link to choose a new one. It works once, for one hour.") }}</p>
    {% call ui.form(form, warn_unsaved=false, data_anonymous=true) %}
      {{ ui.field(form.email, autocomplete="username", autofocus=true) }}
      {{ ui.button(_("Send the link")) }}
    {% endcall %}
  {% else %}
    <p>{{ _("This server cannot send email. Ask the person who runs it to set a new password for you.") }}</p>
  {% endif %}
  <a class="centered" href="{{ url_for('console.editors.login.sign_in') }}">{{ _("Back to sign-in") }}</a>
{% endblock %}
