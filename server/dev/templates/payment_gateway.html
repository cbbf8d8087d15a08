{% extends "checkout/layout.html" %}

{% block title %}Test payment{% endblock %}

{% block content %}
<style>
  .notice { padding: 10px 16px; border-radius: 12px; background: #ffe3a3; color: #2c2c47; }
  .actions { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }
  label { color: var(--secondary-text); font-size: 0.875rem; }
  input { min-height: 48px; padding: 0 16px; border: 1px solid var(--secondary-text); }
  input { border-radius: 14px; background: var(--card); color: inherit; font: inherit; }
</style>
<main>
  <p class="notice"><strong>Test payment.</strong> For development only. No money is charged.</p>
  <section class="order">
    <h1>{{ product.name }}</h1>
    <p class="total"><span>Total</span> <strong>{{ price }}</strong></p>
  </section>
</main>
<form method="post" aria-label="Test payment">
  <input type="hidden" name="paymentId" value="{{ payment_id }}" />
  <label for="email">Email for the receipt (optional, needs MAIL_SERVER)</label>
  <input id="email" name="email" type="email" autocomplete="off" />
  <button class="button primary" name="action" value="pay">Pay</button>
  <div class="actions">
    <button class="button" name="action" value="decline" formnovalidate>Decline</button>
    <button class="button" name="action" value="cancel" formnovalidate>Cancel</button>
  </div>
</form>
{% endblock %}
