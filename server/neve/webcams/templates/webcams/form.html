{% extends "feeds/source_form.html" %}
{% import "console/ui.html" as ui %}
{% from "feeds/fields.html" import point_card, url_field %}

{% block title %}{{ source.name if source else _("New webcam") }}{% endblock %}
{% block subtitle %}{{ _("Saving another address deletes the stored images.") if source }}{% endblock %}

{% block delete_button %}
  {{ ui.post_button(_("Delete"), url_for(".delete_webcam", webcam_id=source.id), icon="trash", confirm=_("This webcam and its images will be removed from the app.")) }}
{% endblock %}

{% block leading_cards %}{{ point_card(form, _("Webcam")) }}{% endblock %}

{% block source_fields %}
  {{ url_field(form, _("The image itself (JPEG, PNG or WebP, up to 10 MB), not a page that shows it. With a password: https://user:password@host/image.jpg")) }}
{% endblock %}

{% block preview %}
  <img class="preview-image" src="{{ get_file_url(form.preview.key) }}" alt="{{ _('Latest image') }}">
  <p class="muted">{{ _("Taken %(time)s (%(age)s)", time=form.preview.taken_at | format_instant, age=form.preview.taken_at | format_relative_time) }}</p>
{% endblock %}
