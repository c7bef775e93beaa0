{% extends "stand_in.html" %}

{% block title %}Development inbox{% endblock %}

{% block content %}
  {% for message in messages %}
    <article>
      <h2>{{ message.subject }}</h2>
      <small>To {{ message.to }} · {{ message.date }}</small>
      <p>{{ message.body | urlize }}</p>
    </article>
  {% else %}
    <p>The console has sent no mail since the server started.</p>
  {% endfor %}
{% endblock %}
