{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "map_preview/map.html" as map %}
{% import "photos/controls.html" as photo_controls %}

{% block title %}{{ route | localize_field("name") }}{% endblock %}

{% block subtitle %}
  {{ STATUS_LABELS.published if route.is_published else STATUS_LABELS.draft }} ·
  {{ _("Saved %(time)s", time=route.updated_at | format_instant("year")) }}
  {{ ui.presence("route-" ~ route.id) }}
{% endblock %}

{% block head %}{{ map.assets() }}{{ ui.stylesheet("routes/form") }}{{ ui.script("routes/form") }}{% endblock %}

{% block actions %}
  {% if route.is_published %}
    {{ ui.post_button(_("Unpublish"), url_for(".unpublish_route", route_id=route.id), "secondary", confirm=_("The route will leave the app and stay here as a draft.")) }}
    {{ ui.button(_("Publish changes"), form="form", name="publish") }}
  {% else %}
    {{ ui.post_button(_("Delete"), url_for(".delete_route", route_id=route.id), icon="trash", confirm=_("The route and its closures will be deleted for good. Its photos stay in the library.")) }}
    {{ ui.button(_("Save draft"), "secondary", form="form") }}
    {{ ui.button(_("Publish"), form="form", name="publish") }}
  {% endif %}
{% endblock %}

{% block content %}
  {% call ui.form(form, class="with-aside") %}
    {% if form.version.errors %}
      {% call ui.notice(_("The roses show the aspects and elevations of both versions.")) %}
        <a href="{{ request.path }}" target="_blank">{{ _("Open the saved version in a new tab") }}</a>
      {% endcall %}
    {% endif %}

    <div class="stack">
      {% include "routes/line_card.html" %}

      {% call ui.card(_("Description")) %}
        {{ ui.bilingual(form, "name") }}
        {{ ui.bilingual(form, "characteristics", rows=3) }}
      {% endcall %}

      {% set photo_actions %}
        <div class="actions">
          {{ ui.button(_("Choose from the library"), "quiet", "images", type="button", id="photo-choice-button") }}
          {{ photo_controls.upload_button() }}
        </div>
      {% endset %}
      {% call ui.card(_("Photos"), _("The first one is the cover."), photo_actions) %}
        <ol class="list" id="route-photos" data-fields-url="{{ url_for('.show_photo_fields') }}">
          {%- for photo, caption_form in form.caption_forms.items() %}{% include "routes/photo_fields.html" %}{% endfor -%}
        </ol>
        {{ photo_controls.upload_status() }}
      {% endcall %}
    </div>

    <aside class="stack">
      {% call ui.card(_("Ratings"), class="route-ratings") %}
        {{ ui.field(form.kind) }}
        {{ ui.field(form.ates) }}
        {{ ui.field(form.difficulty) }}
        {{ ui.field(form.sector_id) }}
        {{ ui.field(form.premium) }}
      {% endcall %}

      {% call ui.card(_("Aspects and elevations"), _("The app compares these with the bulletin’s problems. Centre is alpine."), class="route-cells") %}
        {{ ui.rose(form.cells, has_label=true, hint=_("Proposed from the terrain on and beside the line.")) }}
        {{ ui.button(_("Restore the proposal"), "quiet", "rotate-left", type="button", id="restore-cells-button", data_cells=route.proposed_cells | join(" "), hidden=true) }}
        <hr>
        {{ ui.rose(form.overhead_cells, has_label=true, hint=_("Add the slopes whose avalanches can reach the route. None is proposed.")) }}
      {% endcall %}
    </aside>
  {% endcall %}
  {{ photo_controls.picker_dialog() }}
{% endblock %}
