{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ closure | localize_field("title") if closure else _("New closure") }}{% endblock %}
{% block subtitle %}
  {{ _("The app announces it at once and hides it after its last day.") }}
  {{ ui.presence("closure-" ~ closure.id) if closure }}
{% endblock %}
{% block actions %}
  {{ ui.link_button(_("All closures"), url_for(".list_closures"), "quiet", "arrow-left") }}
  {% if closure %}
    {{ ui.post_button(_("Delete"), url_for(".delete_closure", closure_id=closure.id), icon="trash", confirm=_("The closure will disappear from the app.")) }}
  {% endif %}
{% endblock %}

{% block content %}
  {% call ui.form(form) %}
    {{ form.id() }}
    {% call ui.card(_("Where and when")) %}
      <div class="columns">
        {{ ui.field(form.target) }}
        {{ ui.field(form.kind) }}
      </div>
      <div class="columns">
        {{ ui.field(form.starts_on) }}
        {{ ui.field(form.ends_on, hint=_("Empty means until further notice.")) }}
      </div>
    {% endcall %}
    {% call ui.card(_("Title")) %}{{ ui.bilingual(form, "title", has_label=false) }}{% endcall %}
    {% call ui.card(_("Explanation")) %}{{ ui.bilingual(form, "text", has_label=false, rows=4) }}{% endcall %}
    <div class="actions">{{ ui.button(_("Publish the closure")) }}</div>
  {% endcall %}
{% endblock %}
