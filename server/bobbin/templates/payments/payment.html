{% extends "pages/layout.html" %}
{% block title %}{{ _("Pay for your order") }}{% endblock %}
{% block content %}
{% if is_declined %}
<p class="notice danger" role="alert">
  <strong>{{ _("That payment was declined") }}</strong>
  {{ _("You haven’t been charged. Try again, or choose another way to pay.") }}
</p>
{% endif %}
<section class="card">
  <div>
    <h2>{{ order.shop.name }}</h2>
    <p class="muted small">{{ _("Order {number} · held for you for {duration}", number=order.number, duration=remaining_time) }}</p>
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
      <dt>{{ _("Total") }}</dt>
      <dd class="fixed">{{ order.total_minor | format_money(order.currency) }}</dd>
    </div>
  </dl>
</section>
{{ payment_options }}
<a class="button plain" href="{{ app_url }}">{{ _("Back to Bobbin") }}</a>
{% endblock %}
