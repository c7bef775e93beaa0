{% import "console/ui.html" as ui %}
{% for category, message in get_flashed_messages(with_categories=true) %}
  {{ ui.notice(message, "success" if category == "message" else category) }}
{% endfor %}
