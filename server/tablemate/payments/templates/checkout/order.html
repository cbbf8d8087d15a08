{% extends "checkout/layout.html" %}
{% from "checkout/icons.html" import render_icon %}

{% block title %}Your order{% endblock %}

{% block content %}
<main>
  <section class="order">
    <h1>{{ product.name }}</h1>
    <p>{{ product.summary }}</p>
    <p class="total"><span>Total</span> <strong>{{ price }}</strong></p>
  </section>
  <ul class="card">
    <li>{{ render_icon("check") }} Pay once. Nothing auto-renews.</li>
    <li>{{ render_icon("microphone") }} Only speech uses minutes.</li>
    <li>{{ render_icon("clock") }} {{ product.terms }}</li>
  </ul>
</main>
<footer>
  <p class="note">{{ render_icon("lock") }} Tablemate never sees your card details</p>
  <a class="button primary" href="{{ payment_url }}">Continue to payment</a>
  <a class="button text" href="{{ url_for('checkout.show_cancelled') }}">Cancel</a>
</footer>
{% endblock %}
