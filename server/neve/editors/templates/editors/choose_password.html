{% extends "console/public_layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("Choose your password") }}{% endblock %}

{% block content %}
  {% call ui.form(form, warn_unsaved=false, data_anonymous=true) %}
    {{ ui.read_only_field(_("Email"), editor.email, autocomplete="username") }}
    {{ ui.field(form.new_password, autofocus=true) }}
    {{ ui.field(form.repeated_password) }}
    {{ ui.button(_("Save and sign in")) }}
  {% endcall %}
  {% include "editors/oidc_button.html" %}
{% endblock %}
