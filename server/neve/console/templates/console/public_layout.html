{# The frame of pages that need no login and no database. #}
{% extends "console/base.html" %}

{% block body %}
<div class="public-page">
  <svg class="ridges" viewBox="0 0 1400 420" preserveAspectRatio="xMidYMax slice" aria-hidden="true">
    <path class="ridge-far" d="M0 230 120 150l70 45L330 60l95 95 60-35 135 110 130-95 90 55 190-160 105 115 75-45 190 130v190H0z"/>
    <path class="ridge-snow" d="m330 60 62 62-38-12-22 30-24-34-42 16zm700-30 66 72-40-16-20 36-30-38-56 13z"/>
    <path class="ridge-near" d="m0 330 170-85 130 65 170-70 230 110 200-95 140 60 170-90 190 105v90H0z"/>
  </svg>
  <header class="public-header">
    <a class="brand" href="{{ url_for('console.dashboard.show_dashboard') }}">Névé</a>
    {% include "console/language_switch.html" %}
  </header>
  <main class="card public-card">
    <h1>{{ self.title() }}</h1>
    {% include "console/flashes.html" %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
