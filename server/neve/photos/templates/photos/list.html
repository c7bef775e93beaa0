{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "photos/controls.html" as controls %}

{% block title %}{{ _("Photos") }}{% endblock %}
{% block subtitle %}{{ ngettext("%(num)s photo", "%(num)s photos", page.total) }}{% endblock %}
{% block head %}{{ ui.stylesheet("photos/library") }}{{ ui.script("photos/library") }}{% endblock %}
{% block actions %}{{ controls.upload_button("primary") }}{% endblock %}

{% block content %}
  <form class="row" role="search">
    <input class="grow" type="search" name="query" value="{{ request.args.query }}" placeholder="{{ _('Search captions') }}" aria-label="{{ _('Search captions') }}">
    {{ ui.button(_("Search"), "quiet", "magnifying-glass") }}
  </form>
  {{ controls.upload_status() }}
  <div class="stack" id="photo-library">
    {% if page.total %}
      <div class="photo-grid">
        {% for photo in page %}
          <a class="card" href="{{ url_for('.edit_photo', photo_id=photo.id) }}">
            {{ controls.card_content(photo) }}
            {{ ui.chip(_("Unused")) if photo.id not in used_ids }}
          </a>
        {% endfor %}
      </div>
      {{ ui.pagination(page) }}
    {% else %}
      {% call ui.card() %}{{ controls.empty_state(request.args.query) }}{% endcall %}
    {% endif %}
  </div>
{% endblock %}
