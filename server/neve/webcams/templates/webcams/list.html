{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% from "feeds/status.html" import source_actions, status %}

{% block title %}{{ _("Webcams") }}{% endblock %}
{% block subtitle %}{{ _("Read every 10 minutes. The app gets the latest image, and one per hour for 24 hours.") }}{% endblock %}
{% block head %}{{ ui.stylesheet("feeds/sources") }}{% endblock %}
{% block actions %}{{ ui.link_button(_("Add a webcam"), url_for(".edit_webcam"), icon="plus") }}{% endblock %}

{% block content %}
<div id="webcams" class="source-tiles" data-live-topic="activity feeds">
  {% for webcam in webcams %}
    {% set frame = frames_by_id[webcam.id] | last %}
    {% call ui.card() %}
      {% if frame %}
        <img class="card-image" src="{{ get_file_url(frame.key) }}" alt="{{ _('Latest image') }}">
      {% else %}
        <p class="card-image missing-image">{{ _("No image yet") }}</p>
      {% endif %}
      <div><h2>{{ webcam.name }}</h2><p class="hint">{{ webcam.hostname }}</p></div>
      {{ status(webcam) }}
      {{ source_actions(webcam, url_for(".edit_webcam", webcam_id=webcam.id)) }}
    {% endcall %}
  {% else %}
    {% call ui.card() %}
      {{ ui.empty_state("video", _("No webcam yet"), _("Add any camera that publishes its latest image at a fixed address.")) }}
    {% endcall %}
  {% endfor %}
</div>
{% endblock %}
