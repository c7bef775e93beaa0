{% import "console/ui.html" as ui %}
<li class="route-photo">
  <input type="hidden" name="photo_ids" value="{{ photo.id }}">
  <div>
    <img src="{{ get_file_url(photo.thumbnail_key) }}" alt="{{ photo | localize_field('caption') }}">
    <div class="route-photo-actions">
      {{ ui.button(_("Move up"), "icon", "arrow-up", type="button", data_action="moveUp") }}
      {{ ui.button(_("Move down"), "icon", "arrow-down", type="button", data_action="moveDown") }}
      {{ ui.button(_("Remove from this route"), "icon", "xmark", type="button", data_action="remove") }}
    </div>
  </div>
  {{ ui.bilingual(caption_form, "caption") }}
</li>
