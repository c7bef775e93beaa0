{% extends "console/layout.html" %}
{% import "console/ui.html" as ui %}

{% block title %}{{ _("Advice phrases") }}{% endblock %}
{% block subtitle %}{{ _("A change here does not alter the bulletins that already use a phrase.") }}{% endblock %}
{% block actions %}{{ ui.link_button(_("All bulletins"), url_for("console.bulletins.list_bulletins"), "quiet", "arrow-left") }}{% endblock %}

{% block content %}
  {% call ui.form(form) %}
    {% call ui.card(_("Edit the phrase") if phrase else _("New phrase")) %}
      <div class="columns">
        {{ ui.field(form.text_fr, lang="fr") }}
        {{ ui.field(form.text_en, lang="en") }}
      </div>
      <div class="actions">
        {{ ui.button(_("Save the phrase")) }}
        {{ ui.link_button(_("Cancel"), url_for(".edit_phrases"), "quiet") if phrase }}
      </div>
    {% endcall %}
  {% endcall %}

  {% call ui.card() %}
    {% if phrases %}
      <ul class="list">
        {% for phrase in phrases %}
          <li>
            <div class="columns grow"><p lang="fr">{{ phrase.text_fr }}</p><p lang="en">{{ phrase.text_en }}</p></div>
            {{ ui.link_button(_("Edit the phrase"), url_for(".edit_phrases", phrase_id=phrase.id), "icon", "pen") }}
            {{ ui.post_button(_("Delete the phrase"), url_for(".delete_phrase", phrase_id=phrase.id), "icon", "trash", _("The phrase will be removed from the list.")) }}
          </li>
        {% endfor %}
      </ul>
    {% else %}
      {{ ui.empty_state("list-check", _("No phrases yet"), _("Write a piece of advice once, in both languages, and reuse it in any bulletin.")) }}
    {% endif %}
  {% endcall %}
{% endblock %}
