{% extends "payments/layout.html" %}
{% block title %}Pay for your order{% endblock %}
{% block content %}
{% if is_declined %}
<p class="notice danger" role="alert">
  <strong>That payment was declined</strong>
  You haven’t been charged. Try again, or choose another way to pay.
</p>
{% endif %}
<section class="card">
  <div>
    <h2>{{ order.shop.name }}</h2>
    <p class="muted small">Order {{ order.number }} · held for you for {{ remaining_time }}</p>
  </div>
  <dl class="rows">
    {% for item in order.items %}
    <div class="row">
      <dt>{{ item.qty }} × {{ item.title }}</dt>
      <dd class="fixed">{{ (item.qty * item.unit_minor) | format_money(order.currency) }}</dd>
    </div>
    {% endfor %}
    <div class="row muted">
      <dt>{{ order.shipping_option_name }}</dt>
      <dd class="fixed">{{ order.shipping_minor | format_money(order.currency) }}</dd>
    </div>
    <div class="row total">
      <dt>Total</dt>
      <dd class="fixed">{{ order.total_minor | format_money(order.currency) }}</dd>
    </div>
  </dl>
</section>
{{ payment_options }}
<a class="button plain" href="{{ app_url }}">Back to Bobbin</a>
{% endblock %}
