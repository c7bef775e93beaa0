{% import "console/ui.html" as ui %}
<aside class="stack draft-aside">
  {# Beside the form, so that the fields do not move under the pointer as this list shrinks. #}
  <div id="draft-errors" data-draft-region>
    {%- if errors %}
      {% call ui.notice(_("The draft is saved. Complete it before you publish:"), "error") %}
        <ul>
          {% for error in errors %}
            <li><a href="#{{ error.element_id }}">{{ _("%(subject)s:", subject=error.subject) }}</a> {{ error.message }}</li>
          {% endfor %}
        </ul>
      {% endcall %}
    {% endif -%}
  </div>

  <div id="changes" data-draft-region>
    {%- if previous %}
      {% set is_same_day = previous.first_date == draft.first_date %}
      {% set date_style = "weekday" if (draft.first_date - previous.first_date).days < 7 else "short" %}
      {% call ui.card(_("Changes since publication") if is_same_day else _("Changes since %(day)s", day=previous.first_date | format_date(date_style))) %}
        <ul class="changes">
          {% for change in changes %}
            <li>{{ _("%(subject)s:", subject=change.subject) }} <strong>{{ change.description }}</strong></li>
          {% else %}
            <li class="muted">{{ _("No change yet.") }}</li>
          {% endfor %}
        </ul>
        {% if unchanged_texts and not is_same_day %}
          <p class="hint">{{ _("Same text as before: %(names)s.", names=unchanged_texts | join(", ") | lower) }}</p>
        {% endif %}
      {% endcall %}
    {% endif -%}
  </div>

  <div id="observations" class="stack" data-live-topic="feeds">
    {% if stations %}
      {% call ui.card(_("Stations now")) %}
        <ul class="list">
          {% for station in stations %}
            <li>
              <div class="grow">
                <strong>{{ station.name }}</strong>
                <p class="muted">
                  {% if station.is_stale %}
                    {{ _("No data since %(time)s", time=station.latest.time | format_instant) }}
                  {% else %}
                    {% set snow = station.snow_depth_change %}
                    {{ station.latest.temp_c | format_number("°C") }}
                    {% if station.latest.wind_kmh is not none %}
                      · {{ ASPECT_LABELS[station.wind_aspect] }} {{ station.latest.wind_kmh | format_number("km/h") }}
                    {% endif %}
                    {% if snow %}
                      · <span class="nowrap">{{ "+" if snow.change_cm | round > 0 }}{{ _("%(depth)s in %(count)s h", depth=snow.change_cm | format_number("cm"), count=snow.hour_count) }}</span>
                    {% endif %}
                  {% endif %}
                </p>
              </div>
            </li>
          {% endfor %}
        </ul>
      {% endcall %}
    {% endif %}
    <div class="webcam-strip">
      {% for webcam in webcams if webcam.frames %}
        {% set frame = webcam.frames[-1] %}
        <a class="card" href="{{ get_file_url(frame.key) }}" target="_blank">
          <img class="card-image" src="{{ get_file_url(frame.thumbnail_key) }}" alt="">
          <span class="muted">{{ webcam.name }} · {{ frame.taken_at | format_relative_time }}</span>
        </a>
      {% endfor %}
    </div>
  </div>
</aside>
