{% import "console/ui.html" as ui %}
{% set preview_url = url_for("console.bulletins.review.preview_draft", draft_id=draft.id) %}
<div class="save-notices">
  {{ ui.notice(_("Not saved: the server is not answering. Your changes stay on this device and will be sent again in a few seconds."), "error", data_save_states="unreachable", hidden=true) }}
  {% call ui.notice(_("Not saved: a field has an error."), "error", data_save_states="invalid", hidden=true) %}
    <div class="actions">{{ ui.button(_("Go to the field"), "quiet", type="button", id="show-invalid-field") }}</div>
  {% endcall %}
  {% call ui.notice(_("Not saved: your session has expired."), "error", data_save_states="signedOut", hidden=true) %}
    <div class="actions">{{ ui.button(_("Sign in again"), "quiet", type="button", id="retry-save") }}</div>
  {% endcall %}
  {{ ui.notice(_("Not saved: this draft was discarded. Your text is still on this page; copy it into a new draft."), "error", data_save_states="deleted", hidden=true) }}
  {% call ui.notice(_("Not saved: this draft was published in the meantime. Your text is still on this page; copy it into an amendment."), "error", data_save_states="published", hidden=true) %}
    <div class="actions">{{ ui.link_button(_("Open the bulletin (new tab)"), preview_url, "quiet", target="_blank") }}</div>
  {% endcall %}
  {% call ui.notice(_("Not saved: another editor changed the same fields. Your version is still on this page."), "error", data_save_states="conflict", hidden=true) %}
    <ul id="conflicts" data-format="{{ _('%(title)s, their version: “%(value)s”', title='{title}', value='{value}') }}"></ul>
    <div class="actions">
      {{ ui.button(_("Keep mine"), "quiet", type="button", id="keep-local-values") }}
      {{ ui.button(_("Take theirs"), "quiet", type="button", id="keep-remote-values") }}
      {{ ui.link_button(_("See theirs (new tab)"), preview_url, "quiet", target="_blank") }}
    </div>
  {% endcall %}
  {% call ui.notice(_("This device holds changes to this draft that were never saved."), id="backup-notice", hidden=true) %}
    <div class="actions">
      {{ ui.button(_("Restore them"), "quiet", type="button", id="restore-backup") }}
      {{ ui.button(_("Delete them"), "quiet", type="button", id="delete-backup") }}
    </div>
  {% endcall %}
</div>
