{% macro render_icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  {% if name == "check" %}
  <path d="m5 12.5 4.5 4.5L19 7.5" />
  {% elif name == "close" %}
  <path d="m6.5 6.5 11 11m0-11-11 11" />
  {% elif name == "alert" %}
  <path d="M12 5v9m0 4.9v.1" />
  {% elif name == "clock" %}
  <circle cx="12" cy="12" r="9" />
  <path d="M12 7v5l3 2" />
  {% elif name == "microphone" %}
  <rect x="9" y="3" width="6" height="11" rx="3" />
  <path d="M5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21" />
  {% elif name == "lock" %}
  <rect x="5" y="10" width="14" height="11" rx="2" />
  <path d="M8 10V7a4 4 0 0 1 8 0v3" />
  {% endif %}
</svg>
{%- endmacro %}
