{% import "console/ui.html" as ui %}
{% import "photos/controls.html" as controls %}

{% if page.total %}
  <div class="photo-grid">
    {% for photo in page %}
      <button class="card" type="button" value="{{ photo.id }}">{{ controls.card_content(photo) }}</button>
    {% endfor %}
  </div>
  {{ ui.pagination(page) }}
{% else %}
  {{ controls.empty_state(request.args.query) }}
{% endif %}
