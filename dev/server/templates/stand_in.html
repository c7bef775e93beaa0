<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %}</title>
  <style>
    body { max-width: 720px; margin: 32px auto; padding: 0 16px; background: #f3f5f7; font: 16px/1.5 system-ui; }
    article, form { margin: 16px 0; padding: 4px 20px; border-radius: 16px; background: #fff; }
    article p { white-space: pre-wrap; overflow-wrap: anywhere; }
    input, button { padding: 6px 12px; font: inherit; }
  </style>
</head>
<body>
  <h1>{{ self.title() }}</h1>
  {% block content %}{% endblock %}
</body>
</html>
