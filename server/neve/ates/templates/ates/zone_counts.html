<div class="row">
  {% for rating, zone_count in (area.zones | count_ratings).items() %}
    <span class="chip chip-neutral"><span class="ates-symbol ates-{{ rating }}"></span>{{ ATES_LABELS[rating] }} · {{ zone_count }}</span>
  {% endfor %}
</div>
