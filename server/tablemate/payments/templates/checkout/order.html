{% extends "checkout/layout.html" %}
{% from "checkout/icons.html" import render_icon %}

{% block title %}{{ text.title }}{% endblock %}

{% block content %}
<main>
  <section class="order">
    <h1>{{ product.name }}</h1>
    <p>{{ product.summary }}</p>
    <p class="total"><span>{{ text.total }}</span> <strong>{{ price }}</strong></p>
  </section>
  <ul class="card">
    <li>{{ render_icon("check") }} {{ text.payOnce }}</li>
    <li>{{ render_icon("microphone") }} {{ text.speechOnly }}</li>
    <li>{{ render_icon("clock") }} {{ product.terms }}</li>
  </ul>
</main>
<footer>
  <p class="note">{{ render_icon("lock") }} {{ text.cardPrivacy }}</p>
  <a class="button primary" href="{{ payment_url }}">{{ text.continue }}</a>
  <a class="button text" href="{{ url_for('checkout.show_cancelled') }}">{{ text.cancel }}</a>
</footer>
{% endblock %}
