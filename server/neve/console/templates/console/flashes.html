{% import "console/ui.html" as ui %}
{# A live region's request must leave the messages for the page that is about to load. #}
{% if not is_script_request() %}
  {% for category, message in get_flashed_messages(with_categories=true) %}
    {{ ui.notice(message, "success" if category == "message" else category) }}
  {% endfor %}
{% endif %}
