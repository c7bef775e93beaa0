{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}

{% macro move_buttons(title, loop) %}
  {{ ui.post_button(_("Move “%(title)s” up", title=title), caller(loop.index - 1), "icon", "arrow-up", disabled=loop.first) }}
  {{ ui.post_button(_("Move “%(title)s” down", title=title), caller(loop.index + 1), "icon", "arrow-down", disabled=loop.last) }}
{% endmacro %}

{% macro page_item(page, loop) %}
  {% set title = page | localize_field("title") %}
  <li>
    {% if page.photos %}
      <img class="thumbnail" src="{{ get_file_url(page.images[0].thumbnail_key) }}" alt="">
    {% else %}
      <span class="thumbnail text-thumbnail">{{ ui.icon("align-left") }}</span>
    {% endif %}
    <div class="grow row-tight">
      <a href="{{ url_for('.pages.edit_page', page_id=page.id) }}">{{ title }}</a>
      {{ ui.chip(_("No French text")) if not page.body_fr }}
      {{ ui.chip(_("No English text")) if not page.body_en }}
    </div>
    <div class="icon-buttons">
      {% call(order) move_buttons(title, loop) %}{{ url_for(".pages.move_page", page_id=page.id, order=order) }}{% endcall %}
    </div>
  </li>
{% endmacro %}

{% block title %}{{ _("Guidebook") }}{% endblock %}
{% block subtitle %}{{ _("Chapters and pages, in the order that the app shows them.") }}{% endblock %}
{% block head %}{{ ui.stylesheet("guide/contents") }}{% endblock %}
{% block actions %}{{ ui.link_button(_("Add a chapter"), url_for(".edit_chapter"), icon="plus") }}{% endblock %}

{% block content %}
  <div id="chapters" class="stack" data-live-topic="activity">
    {% for chapter in chapters %}
      {% set title = chapter | localize_field("title") %}
      <section id="chapter-{{ chapter.id }}" class="card">
        <header class="card-header">
          <div>
            <p class="label">{{ _("Chapter %(number)s", number=chapter.number) }}</p>
            <h2>{{ title }}</h2>
          </div>
          <div class="icon-buttons">
            {{ ui.link_button(_("Edit “%(title)s”", title=title), url_for(".edit_chapter", chapter_id=chapter.id), "icon", "pen") }}
            {% call(number) move_buttons(title, loop) %}{{ url_for(".move_chapter", chapter_id=chapter.id, number=number) }}{% endcall %}
          </div>
        </header>
        <ul class="list">
          {% for page in chapter.pages %}{{ page_item(page, loop) }}{% endfor %}
          <li>{{ ui.link_button(_("Add a page"), url_for(".pages.edit_page", chapter=chapter.id), "quiet", "plus") }}</li>
        </ul>
      </section>
    {% else %}
      {% call ui.card() %}
        {{ ui.empty_state("book-open", _("The guidebook is empty"), _("Add a first chapter. The server’s operator can also load a whole printed guide from Markdown files.")) }}
      {% endcall %}
    {% endfor %}
  </div>
{% endblock %}
