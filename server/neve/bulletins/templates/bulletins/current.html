{# The bulletin that the app shows, or why there is none. Needs `status`. #}
{% import "console/ui.html" as ui %}
{% import "bulletins/display.html" as display with context %}
{% set current = status.latest_of_season %}
{% if current %}
  {{ ui.notice(_("This bulletin has expired. The app marks its ratings as out of date."), "error") if status.state == "expired" }}
  {% call ui.card(class="bulletin-hero") %}
    <div class="row row-between">
      <p class="label">{{ display.bulletin_title(current) }}</p>
      {{ display.state_chip(current, status) }}
    </div>
    <h2>{{ current.content | localize_field("headline") }}</h2>
    {{ display.rating_table(current.content) }}
    <div class="row row-between">
      <p class="muted">{{ _("Valid until %(time)s", time=current.valid_until | format_instant) }}</p>
      <div class="actions">
        {{ ui.link_button(_("Read"), url_for("console.bulletins.show_revision", revision_id=current.id), "quiet", "eye") }}
        {{ display.revision_action(current, status, "quiet") }}
      </div>
    </div>
  {% endcall %}
{% elif status.state == "season_ended" %}
  {% call ui.card() %}
    {% call ui.empty_state("seedling", _("The season has ended"), _("The app says so and shows no rating. Publishing a bulletin opens the next season.")) %}
      {{ ui.post_button(_("Reopen the season"), url_for("console.bulletins.reopen_season"), confirm=_("The app will show the last bulletin again, marked as expired if it is.")) }}
    {% endcall %}
  {% endcall %}
{% else %}
  {% call ui.card() %}
    {{ ui.empty_state("triangle-exclamation", _("No bulletin in the app yet"), _("Write the first one, or import it from Avalanche Canada.")) }}
  {% endcall %}
{% endif %}
