{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("Change the password") }}{% endblock %}
{% block subtitle %}{{ _("Changing your password signs you out on every other device.") }}{% endblock %}

{% block content %}
  {% call ui.form(form, class="stack narrow", warn_unsaved=false) %}
    {% call ui.card() %}
      {{ ui.read_only_field(_("Email"), current_user.email, autocomplete="username") }}
      {{ ui.field(form.current_password, autofocus=true) }}
      {{ ui.field(form.new_password) }}
      {{ ui.field(form.repeated_password) }}
      <div class="actions">
        {{ ui.link_button(_("Cancel"), url_for(".edit_account"), "secondary") }}
        {{ ui.button(_("Save")) }}
      </div>
    {% endcall %}
  {% endcall %}
{% endblock %}
