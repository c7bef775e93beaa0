{% extends "console/base.html" %}
{% import "console/ui.html" as ui %}

{% block body %}
<a class="skip-link button" href="#content">{{ _("Skip to content") }}</a>
<div class="shell">
  <div class="sidebar">
    <div class="sidebar-content">
      <div class="sidebar-header">
        <a class="brand" href="{{ url_for('console.dashboard.show_dashboard') }}">Névé</a>
        <button type="button" class="nav-link menu-button" aria-expanded="false" aria-controls="menu">
          {{ ui.icon("bars") }}{{ _("Menu") }}
        </button>
      </div>
      <nav id="menu" aria-label="{{ _('Menu') }}">
        {% for sections in SECTION_GROUPS %}
          <div>
            {% for section in sections if current_user.is_administrator or not section.is_for_administrators %}
              <a class="nav-link" href="{{ section.url }}" {% if section.is_current %}aria-current="page"{% endif %}>
                {{ ui.icon(section.icon) }}{{ section.label }}
              </a>
            {% endfor %}
          </div>
        {% endfor %}
        <div class="sidebar-footer">
          <a class="nav-link" href="{{ url_for('console.editors.account.edit_account') }}" {% if request.blueprint == "console.editors.account" %}aria-current="page"{% endif %}>
            {{ ui.icon("circle-user") }}<span class="truncate">{{ current_user.name }}</span>
          </a>
          {% include "console/language_switch.html" %}
          <form method="post" action="{{ url_for('console.editors.login.sign_out') }}" data-anonymous>
            {{ ui.csrf_input() }}
            <button class="nav-link">{{ ui.icon("right-from-bracket") }}{{ _("Sign out") }}</button>
          </form>
        </div>
      </nav>
    </div>
  </div>
  <main id="content" class="page">
    <header class="page-header">
      <div>
        <h1>{{ self.title() }}</h1>
        <p class="muted">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="actions">{% block actions %}{% endblock %}</div>
    </header>
    {% include "console/flashes.html" %}
    <template id="outdated-template">
      {{ ui.notice(_("This page has stopped updating, so it may be out of date. Reload it."), "error") }}
    </template>
    {% block content %}{% endblock %}
  </main>
</div>

{% call ui.dialog("confirm-dialog", _("Are you sure?")) %}
  <p data-message></p>
  <form method="dialog" class="actions">
    {{ ui.button(_("Cancel"), "quiet") }}
    {{ ui.button(_("Confirm"), value="confirmed") }}
  </form>
{% endcall %}

<template id="sign-in-template">
  {% call ui.dialog("sign-in-dialog", _("Your session has expired")) %}
    <p>{{ _("What you typed is still on this page. Sign in to continue.") }}</p>
    <form class="stack" method="post" action="{{ url_for('console.editors.login.sign_in') }}">
      <label class="field">
        <span class="label">{{ _("Email") }}</span>
        <input type="email" name="email" value="{{ current_user.email }}" autocomplete="username" required>
      </label>
      <label class="field">
        <span class="label">{{ _("Password") }}</span>
        <input type="password" name="password" autocomplete="current-password" required autofocus>
      </label>
      <p class="field-error" role="alert" data-rejected="{{ _('The email or the password is incorrect.') }}" data-offline="{{ _('The server cannot be reached') }}"></p>
      <a href="{{ url_for('console.editors.login.sign_in') }}" target="_blank">{{ _("Other ways to sign in (new tab)") }}</a>
      <div class="actions">
        {{ ui.button(_("Cancel"), "quiet", type="button", data_close_dialog=true) }}
        {{ ui.button(_("Sign in and continue")) }}
      </div>
    </form>
  {% endcall %}
</template>
{% endblock %}
