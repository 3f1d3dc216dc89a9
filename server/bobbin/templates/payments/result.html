{% extends "pages/layout.html" %}
{% set is_paid = invoice.status in ("paid", "shipped", "delivered") %}
{% block title %}{{ _("Order {number}", number=order.number) }}{% endblock %}
{% block head %}
{% if is_paid %}<meta http-equiv="refresh" content="2; url={{ app_url }}" />{% endif %}
{% endblock %}
{% block content %}
<section class="card centered">
  {% if is_paid %}
  <p class="symbol success" aria-hidden="true">✓</p>
  <h1>{{ _("Payment received") }}</h1>
  <p class="muted">
    {{ _("Thank you. You’ve paid {total} for order {number} from {shop}.", total=order.total_minor | format_money(order.currency), number=order.number, shop=invoice.seller_name) }}
  </p>
  {% else %}
  <p class="symbol" aria-hidden="true">–</p>
  <h1>{{ _("Nothing to pay") }}</h1>
  <p class="muted">
    {% if invoice.status == "refunded" %}
    {{ _("Order {number} has been refunded.", number=order.number) }}
    {% else %}
    {{ _("Order {number} has been cancelled.", number=order.number) }}
    {% endif %}
    {{ _("Any payment for it goes back to you.") }}
  </p>
  {% endif %}
</section>
<a class="button" href="{{ app_url }}">{{ _("Back to Bobbin") }}</a>
{% endblock %}
