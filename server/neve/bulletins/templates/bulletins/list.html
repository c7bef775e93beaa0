{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}
{% import "bulletins/display.html" as display with context %}

{% macro revision_item(revision) %}
  <li>
    <div class="grow">
      <a href="{{ url_for('.show_revision', revision_id=revision.id) }}">{{ display.bulletin_title(revision) }}</a>
      <p class="truncate">{{ revision.content | localize_field("headline") }}</p>
      <p class="muted">{{ display.publication(revision) }}</p>
    </div>
    {{ display.first_day_ratings(revision.content) }}
  </li>
{% endmacro %}

{% block title %}{{ _("Bulletins") }}{% endblock %}
{% block subtitle %}{{ _("Each bulletin starts as a copy of the previous one.") }}{% endblock %}
{% block head %}{{ ui.stylesheet("bulletins/display") }}{% endblock %}

{% block actions %}
  {{ ui.post_button(_("Import from Avalanche Canada"), url_for(".drafts.open_imported_draft"), "secondary") }}
  {{ ui.post_button(_("Write the next bulletin"), url_for(".drafts.open_next_draft"), "primary", "plus") }}
{% endblock %}

{% block content %}
<div id="bulletins" class="with-aside" data-live-topic="activity bulletin-drafts">
  <div class="stack">
    {% if drafts %}
      {% call ui.card(_("Drafts"), _("Skiers cannot see them.")) %}
        <ul class="list">
          {% for draft in drafts %}
            <li>
              <div class="grow">
                <a href="{{ url_for('.drafts.edit_draft', draft_id=draft.id) }}">{{ display.draft_title(draft) }}</a>
                <p class="muted">{{ display.draft_origin(draft) }} · {{ _("Saved %(time)s by %(name)s", time=draft.saved_at | format_instant, name=draft.saved_by) }}</p>
              </div>
              {{ display.first_day_ratings(draft.content) }}
            </li>
          {% endfor %}
        </ul>
      {% endcall %}
    {% endif %}

    {% if status.scheduled %}
      {% call ui.card(_("Scheduled"), action=display.revision_action(status.scheduled, status, "quiet")) %}
        <ul class="list">{{ revision_item(status.scheduled) }}</ul>
      {% endcall %}
    {% endif %}

    {% include "bulletins/current.html" %}

    {% if page.items %}
      {% call ui.card(_("History"), _("A published version never changes.")) %}
        <ul class="list">{% for revision in page %}{{ revision_item(revision) }}{% endfor %}</ul>
        {{ ui.pagination(page) }}
      {% endcall %}
    {% endif %}
  </div>

  <aside class="stack">
    {% call ui.card(_("Advice phrases"), _("Write a piece of advice once, in both languages, and reuse it in any bulletin.")) %}
      <div class="actions">{{ ui.link_button(_("Edit the phrases"), url_for(".phrases.edit_phrases"), "quiet", "list-check") }}</div>
    {% endcall %}
    {% if status.state != "season_ended" %}
      {% call ui.card(_("End of the season"), _("The app then shows the date of the last bulletin in place of its ratings.")) %}
        <div class="actions">{{ ui.post_button(_("End the season"), url_for(".end_season"), icon="seedling", confirm=_("The app will stop showing ratings at once.")) }}</div>
      {% endcall %}
    {% endif %}
  </aside>
</div>
{% endblock %}
