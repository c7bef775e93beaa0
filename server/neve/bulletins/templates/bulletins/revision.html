{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "bulletins/display.html" as display with context %}

{% block title %}{{ display.bulletin_title(revision) }}{% endblock %}
{% block head %}{{ ui.stylesheet("bulletins/display") }}{% endblock %}

{% block subtitle %}
  <span id="revision-state" data-live-topic="activity">{{ display.state_chip(revision, status) }}</span>
  {{ display.publication(revision) }}
{% endblock %}

{% block actions %}
  {{ ui.link_button(_("All bulletins"), url_for(".list_bulletins"), "quiet", "arrow-left") }}
  {{ display.revision_action(revision, status, "secondary") }}
{% endblock %}

{% block content %}{{ display.previews(revision) }}{% endblock %}
