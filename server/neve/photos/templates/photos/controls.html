{% import "console/ui.html" as ui %}

{# assets/uploader.js connects `upload_button` and `upload_status`. A page has one of each. #}

{% macro upload_button(variant="quiet") -%}
  {% set field = PhotoUploadForm(formdata=none).file %}
  {{ ui.button(_("Upload photos"), variant, "upload", type="button", id="photo-upload-button") }}
  <input type="file" id="photo-upload-input" multiple hidden accept=".{{ field.extensions | join(',.') }}"{{ ui.attributes({
    "data_url": url_for("console.photos.upload_photo"),
    "data_max_file_bytes": field.max_bytes,
    "data_size_error": field.format_size_error("{name}"),
    "data_network_error": _("%(name)s was not sent. Check the connection and try again.", name="{name}"),
    "data_progress_message": _("Uploading %(name)s…", name="{name}"),
  }) }}>
{%- endmacro %}

{% macro upload_status() -%}
  <div class="field" id="photo-upload-status">
    <progress hidden aria-label="{{ _('Upload photos') }}"></progress>
    <p class="hint" role="status">{{ PhotoUploadForm(formdata=none).file.description }}</p>
    <div class="field-messages" role="alert"></div>
  </div>
{%- endmacro %}

{# assets/picker.js fills this dialog. It holds a form, so it goes outside the page's form. #}
{% macro picker_dialog() -%}
  {% call ui.dialog("photo-picker", _("Choose a photo")) %}
    <form role="search" action="{{ url_for('console.photos.list_choices') }}">
      <input type="search" name="query" placeholder="{{ _('Search captions') }}" aria-label="{{ _('Search captions') }}">
    </form>
    <div class="stack" data-choices></div>
    {{ ui.notice(_("The photos could not be loaded. Check the connection and try again."), "error", hidden=true) }}
    <div class="actions">{{ ui.button(_("Cancel"), "quiet", type="button", data_close_dialog=true) }}</div>
  {% endcall %}
{%- endmacro %}

{% macro card_content(photo) -%}
  <img class="card-image" src="{{ get_file_url(photo.thumbnail_key) }}" alt="">
  {% set caption = photo | localize_field("caption") %}
  <span class="photo-caption {{ 'muted' if not caption }}">{{ caption or _("No caption") }}</span>
{%- endmacro %}

{% macro empty_state(query) -%}
  {% if query %}
    {{ ui.empty_state("magnifying-glass", _("No caption matches"), _("Try another word, in French or in English.")) }}
  {% else %}
    {{ ui.empty_state("image", _("No photos yet"), _("Uploaded photos can illustrate any route or guidebook page.")) }}
  {% endif %}
{%- endmacro %}
