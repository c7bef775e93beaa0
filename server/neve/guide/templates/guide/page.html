{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "photos/controls.html" as photo_controls %}

{% block title %}{{ page | localize_field("title") if page else _("New page") }}{% endblock %}

{% block subtitle %}
  <a href="{{ url_for('console.guide.show_contents') }}">{{ _("Guidebook") }}</a>
  {% if page %}· {{ page.chapter | localize_field("title") }} {{ ui.presence("guide-page-" ~ page.id) }}{% endif %}
{% endblock %}

{% block head %}
  {{ ui.stylesheet("guide/page") }}
  {{ ui.script("guide/page") }}
{% endblock %}

{% block actions %}
  {% if page %}
    {{ ui.post_button(_("Delete"), url_for(".delete_page", page_id=page.id), icon="trash-can", confirm=_("This page will be deleted in both languages. This cannot be undone.")) }}
  {% endif %}
  {{ ui.button(_("Publish"), form="form") }}
{% endblock %}

{% block content %}
  {% call ui.form(form, class="with-aside", data_preview_url=url_for(".render_preview"), data_image_url=url_for(".get_image_markdown", photo_id="")) %}
    <div class="stack">
      {% call ui.card(_("Title")) %}{{ ui.bilingual(form, "title", has_label=false) }}{% endcall %}
      {% call ui.card(_("Text")) %}{{ ui.bilingual(form, "body", has_label=false, rows=14, class="markdown-source") }}{% endcall %}
      {% call ui.card(_("Preview")) %}
        <div class="columns">
          {% for language, language_name in LANGUAGE_NAMES.items() %}
            <section id="preview-{{ language }}" class="field" data-network-error="{{ _('The server cannot be reached') }}">
              <h3 class="label">{{ language_name }}</h3>
              <p class="field-error" role="alert"></p>
              <article class="markdown" lang="{{ language }}" data-placeholder="{{ _('The text appears here as you type.') }}"></article>
            </section>
          {% endfor %}
        </div>
      {% endcall %}
    </div>

    <aside class="stack">
      {% call ui.card() %}{{ ui.field(form.chapter_id) }}{% endcall %}
      {% call ui.card(_("Images"), _("An image goes after the line of the cursor, in each language that has text.")) %}
        <div class="actions">
          {{ photo_controls.upload_button() }}
          {{ ui.button(_("Choose a photo"), "quiet", "image", type="button", id="photo-choice-button") }}
        </div>
        {{ photo_controls.upload_status() }}
      {% endcall %}
      {% call ui.card(_("Formatting"), _("Leave an empty line between paragraphs.")) %}
        <ul class="list syntax-list">
          <li><code>## {{ _("Heading") }}</code></li>
          <li><code>**{{ _("Bold text") }}**</code></li>
          <li><code>- {{ _("List item") }}</code></li>
          <li><code>&gt; {{ _("Highlighted note") }}</code></li>
          <li><code>[{{ _("Link") }}](https://…)</code></li>
          <li><code>![{{ _("Image caption") }}](…)</code></li>
        </ul>
      {% endcall %}
    </aside>
  {% endcall %}
  {{ photo_controls.picker_dialog() }}
{% endblock %}
