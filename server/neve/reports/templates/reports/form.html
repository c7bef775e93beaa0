{% extends "feeds/source_form.html" %}
{% import "console/ui.html" as ui %}
{% from "feeds/fields.html" import url_field %}
{% from "reports/summary.html" import report_summary %}

{% block title %}{{ _("Network reports") }}{% endblock %}
{% block subtitle %}{{ _("Publishing these reports requires Avalanche Canada’s written consent.") }}{% endblock %}

{% block delete_button %}
  {{ ui.post_button(_("Delete"), url_for(".delete_source"), icon="trash", confirm=_("The app will no longer show network reports.")) }}
{% endblock %}

{% block source_fields %}
  {{ url_field(form, _("The Mountain Information Network’s list of reports: %(url)s",
    url="https://avcan-services-api.prod.avalanche.ca/min/submissions")) }}
  {{ ui.field(form.api_key, hint=_("Only if Avalanche Canada gave you one."), autocomplete="off", spellcheck="false") }}
{% endblock %}

{% block preview %}
  {% if form.preview.unreadable_ids %}
    <p class="muted">{{ _("Unreadable reports skipped: %(count)s", count=form.preview.unreadable_ids | length) }}</p>
  {% endif %}
  <ul class="list">
    {% for submission in form.preview.submissions %}
      <li>{{ report_summary(submission) }}</li>
    {% else %}
      <li class="muted">{{ _("No report from inside the range in the last 14 days.") }}</li>
    {% endfor %}
  </ul>
{% endblock %}
