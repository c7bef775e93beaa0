{% extends "feeds/source_form.html" %}
{% import "console/ui.html" as ui %}
{% from "feeds/fields.html" import url_field %}
{% from "weather/summary.html" import forecast_summary %}

{% block title %}{{ _("Public forecast") }}{% endblock %}
{% block subtitle %}{{ _("Environment and Climate Change Canada") }}{% endblock %}

{% block delete_button %}
  {{ ui.post_button(_("Delete"), url_for(".delete_source"), icon="trash", confirm=_("The app will no longer show a public forecast or weather warnings.")) }}
{% endblock %}

{% block source_fields %}
  {{ url_field(form, _("The GeoMet address of one forecast site. For the Parc national de la Gaspésie: %(url)s",
    url="https://api.weather.gc.ca/collections/citypageweather-realtime/items/qc-94")) }}
{% endblock %}

{% block preview %}{{ forecast_summary(form.preview) }}{% endblock %}
