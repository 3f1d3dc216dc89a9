{% extends "payments/layout.html" %}
{% set is_paid = order.status in ("paid", "shipped", "delivered") %}
{% block title %}Order {{ order.number }}{% endblock %}
{% block head %}
{% if is_paid %}<meta http-equiv="refresh" content="2; url={{ app_url }}" />{% endif %}
{% endblock %}
{% block content %}
<section class="card centered">
  {% if is_paid %}
  <p class="symbol success" aria-hidden="true">✓</p>
  <h1>Payment received</h1>
  <p class="muted">
    Thank you. You’ve paid {{ order.total_minor | format_money(order.currency) }} for order {{ order.number }} from
    {{ order.shop.name }}.
  </p>
  {% else %}
  <p class="symbol" aria-hidden="true">–</p>
  <h1>Nothing to pay</h1>
  <p class="muted">
    Order {{ order.number }} has been {{ "refunded" if order.status == "refunded" else "cancelled" }}. Any payment for
    it goes back to you.
  </p>
  {% endif %}
</section>
<a class="button" href="{{ app_url }}">Back to Bobbin</a>
{% endblock %}
