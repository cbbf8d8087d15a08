{% extends "checkout/layout.html" %}
{% from "checkout/icons.html" import render_icon %}

{% block title %}{{ text.heading }}{% endblock %}

{% block content %}
<main class="result">
  <div class="badge {{ icon }}">{{ render_icon(icon) }}</div>
  <h1>{{ text.heading }}</h1>
  <p>{{ text.explanation }}</p>
</main>
{% endblock %}
