{% extends "console/layout.html" %}

{% block title %}{{ _("Today") }}{% endblock %}
