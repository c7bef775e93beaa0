{% extends "stand_in.html" %}

{% block title %}Development identity provider{% endblock %}

{% block content %}
  <form method="post">
    <p><label>Email <input type="email" name="email" required autofocus></label></p>
    <p><label><input type="checkbox" name="is_verified" checked> The address is verified</label></p>
    <p><button>Continue</button></p>
  </form>
{% endblock %}
