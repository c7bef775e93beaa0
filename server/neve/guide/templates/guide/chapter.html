{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("Chapter %(number)s", number=chapter.number) if chapter else _("New chapter") }}{% endblock %}
{% block subtitle %}<a href="{{ url_for('.show_contents') }}">{{ _("Guidebook") }}</a>{% endblock %}

{% block actions %}
  {% if chapter and not chapter.pages %}
    {{ ui.post_button(_("Delete"), url_for(".delete_chapter", chapter_id=chapter.id), icon="trash-can", confirm=_("This chapter will be deleted.")) }}
  {% endif %}
  {{ ui.button(_("Save"), form="form") }}
{% endblock %}

{% block content %}
  {% call ui.form(form) %}
    {% call ui.card(_("Title")) %}{{ ui.bilingual(form, "title", has_label=false) }}{% endcall %}
  {% endcall %}
  {% if chapter and chapter.pages %}
    <p class="hint">{{ _("To delete this chapter, first move or delete its pages.") }}</p>
  {% endif %}
{% endblock %}
