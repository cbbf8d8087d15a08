{% extends "checkout/layout.html" %}
{% from "checkout/icons.html" import render_icon %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
<main class="result">
  <div class="badge {{ icon }}">{{ render_icon(icon) }}</div>
  <h1>{{ heading }}</h1>
  <p>{{ explanation }}</p>
</main>
{% endblock %}
