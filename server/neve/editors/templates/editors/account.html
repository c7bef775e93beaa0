{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("Your account") }}{% endblock %}
{% block subtitle %}{{ current_user.email }}{% endblock %}
{% block actions %}{{ ui.button(_("Save"), form="form") }}{% endblock %}

{% block content %}
  <div class="with-aside">
    {% call ui.form(form) %}
      {% call ui.card(_("Profile")) %}
        {{ ui.field(form.name, autocomplete="name", hint=_("Other editors see this name. Skiers do not.")) }}
      {% endcall %}
      {% call ui.card(_("Emails")) %}
        {{ ui.field(form.mail_language) }}
        {{ ui.field(form.receives_alerts) }}
      {% endcall %}
    {% endcall %}
    {% call ui.card(_("Password")) %}
      {% if current_user.password_hash %}
        <p class="muted">{{ _("Changing your password signs you out on every other device.") }}</p>
        {{ ui.link_button(_("Change the password"), url_for(".change_password"), "quiet", icon="key") }}
      {% else %}
        <p class="muted">{{ _("You sign in with your organization. A password lets you publish when that service is down.") }}</p>
        {{ ui.link_button(_("Choose your password"), url_for("console.editors.passwords.request_reset"), "quiet", icon="key") }}
      {% endif %}
    {% endcall %}
  </div>
{% endblock %}
