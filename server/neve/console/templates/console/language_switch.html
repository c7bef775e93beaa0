{% import "console/ui.html" as ui %}
{% set language = "en" if get_language() == "fr" else "fr" %}
{% set next_path = request.full_path.removesuffix("?") if request.url_rule and "GET" in request.url_rule.methods else none %}
<form method="post" action="{{ url_for('console.editors.login.set_language', language=language, next=next_path) }}" data-anonymous>
  {{ ui.csrf_input() }}
  <button class="nav-link" lang="{{ language }}">{{ ui.icon("globe") }}{{ LANGUAGE_NAMES[language] }}</button>
</form>
