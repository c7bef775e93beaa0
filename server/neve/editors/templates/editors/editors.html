{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("Editors") }}{% endblock %}
{% block subtitle %}{{ _("Only the people listed here can sign in.") }}{% endblock %}

{% macro editor_actions(editor) %}
  {% if editor.status == "deactivated" %}
    {{ ui.post_button(_("Reactivate"), url_for(".assign_role", editor_id=editor.id, role="editor")) }}
  {% else %}
    {% if editor.status == "invited" %}
      {{ ui.post_button(_("Invite again"), url_for(".repeat_invitation", editor_id=editor.id)) }}
    {% elif editor.is_administrator %}
      {{ ui.post_button(_("Make editor"), url_for(".assign_role", editor_id=editor.id, role="editor")) }}
    {% else %}
      {{ ui.post_button(_("Make administrator"), url_for(".assign_role", editor_id=editor.id, role="administrator"), confirm=_("%(name)s will be able to invite and deactivate editors.", name=editor.name)) }}
    {% endif %}
    {{ ui.post_button(_("Deactivate"), url_for(".deactivate_editor", editor_id=editor.id), confirm=_("%(name)s will be signed out and will no longer be able to sign in.", name=editor.name)) }}
  {% endif %}
{% endmacro %}

{% block content %}
  <div class="with-aside">
    {% call ui.card(id="editors", data_live_topic="activity") %}
      <ul class="list list-wrapping">
        {% for editor in editors %}
          <li>
            <span class="icon-badge">{{ ui.icon({"invited": "envelope", "active": "user", "deactivated": "user-slash"}[editor.status]) }}</span>
            <div class="grow">
              <div class="row-tight">
                <strong>{{ editor.name }}</strong>
                {{ ui.chip(_("Administrator"), "accent") if editor.is_administrator }}
                {{ ui.chip(_("Invitation pending")) if editor.status == "invited" }}
                {{ ui.chip(_("Deactivated")) if editor.status == "deactivated" }}
              </div>
              <p class="muted">{{ editor.email }}</p>
              {% if editor.last_signed_in_at %}
                <p class="muted">{{ _("Last sign-in: %(time)s", time=editor.last_signed_in_at | format_instant("year")) }}</p>
              {% endif %}
            </div>
            <div class="actions">{{ ui.chip(_("You")) if editor.id == current_user.id else editor_actions(editor) }}</div>
          </li>
        {% endfor %}
      </ul>
    {% endcall %}
    {% call ui.card(_("Invite an editor"), hint=_("They get an email with a link that works once, for seven days.")) %}
      {% call ui.form(form, warn_unsaved=false) %}
        {{ ui.field(form.name, autocomplete="off") }}
        {{ ui.field(form.email, autocomplete="off") }}
        {{ ui.field(form.mail_language) }}
        {{ ui.field(form.is_administrator) }}
        {{ ui.button(_("Send the invitation"), icon="paper-plane") }}
      {% endcall %}
    {% endcall %}
  </div>
{% endblock %}
