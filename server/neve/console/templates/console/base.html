{% import "console/ui.html" as ui %}
<!doctype html>
<html lang="{{ get_language() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="csrf-token" content="{{ generate_csrf() }}">
  <title>{% block title %}{% endblock %} · Névé</title>
  <link rel="icon" href="{{ get_asset_url('favicon.svg') }}">
  {{ ui.stylesheet("tokens") }}
  {{ ui.stylesheet("console/main") }}
  {{ ui.script("console/main") }}
  {% block head %}{% endblock %}
</head>
<body>
  {% block body %}{% endblock %}
  {% call ui.dialog("offline-dialog", _("The server cannot be reached")) %}
    <p>{{ _("Nothing was sent. What you typed is still on this page; try again in a moment.") }}</p>
    <form method="dialog" class="actions">{{ ui.button(_("Close")) }}</form>
  {% endcall %}
</body>
</html>
