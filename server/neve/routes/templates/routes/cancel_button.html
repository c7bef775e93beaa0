{% import "console/ui.html" as ui %}
{% set url = url_for("console.routes.edit_route", route_id=route.id) if route else url_for("console.routes.list_routes") %}
{{ ui.link_button(_("Cancel"), url, "quiet") }}
