{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("Photo") }}{% endblock %}
{% block subtitle %}{{ photo.width }} × {{ photo.height }} px · {{ photo.created_at | format_instant("year") }}{% endblock %}
{% block head %}{{ ui.stylesheet("photos/library") }}{% endblock %}

{% block actions %}
  {% if not usage.is_used %}
    {{ ui.post_button(_("Delete"), url_for(".delete_photo", photo_id=photo.id), icon="trash", confirm=_("The photo will be deleted for good.")) }}
  {% endif %}
  {{ ui.button(_("Save"), form="form") }}
{% endblock %}

{% block content %}
  <div class="with-aside">
    {% call ui.form(form) %}
      {% call ui.card() %}
        <img class="photo-full" src="{{ get_file_url(photo.key) }}" width="{{ photo.width }}" height="{{ photo.height }}" alt="{{ photo | localize_field('caption') }}">
        {{ ui.bilingual(form, "caption", hint=_("Every route that shows this photo shows this caption.")) }}
      {% endcall %}
    {% endcall %}
    {% call ui.card(_("Where it appears")) %}
      <ul class="list">
        {% for route in usage.routes %}
          <li>
            <span class="icon-badge">{{ ui.icon("route") }}</span>
            <a class="grow" href="{{ url_for('console.routes.edit_route', route_id=route.id) }}">{{ route | localize_field("name") }}</a>
            {{ ui.chip(_("Draft")) if not route.is_published }}
          </li>
        {% endfor %}
        {% for guide_page in usage.guide_pages %}
          <li>
            <span class="icon-badge">{{ ui.icon("book-open") }}</span>
            <a class="grow" href="{{ url_for('console.guide.pages.edit_page', page_id=guide_page.id) }}">{{ guide_page | localize_field("title") }}</a>
          </li>
        {% endfor %}
        {% if not usage.is_used %}<li class="muted">{{ _("No route or guidebook page shows this photo.") }}</li>{% endif %}
      </ul>
    {% endcall %}
  </div>
{% endblock %}
