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
    <h2>{{ invoice.seller_name }}</h2>
    <p class="muted small">{{ _("Order {number} · held for you for {duration}", number=order.number, duration=invoice.remaining_time | format_duration) if invoice.remaining_time else _("Order {number}", number=order.number) }}</p>
  </div>
  <dl class="rows">
    {% for label, amount_minor in invoice.lines %}
    <div class="row">
      <dt>{{ label }}</dt>
      <dd class="fixed">{{ amount_minor | format_money(order.currency) }}</dd>
    </div>
    {% endfor %}
    <div class="row total">
      <dt>{{ _("Total") }}</dt>
      <dd class="fixed">{{ order.total_minor | format_money(order.currency) }}</dd>
    </div>
  </dl>
</section>
{{ payment_options }}
<a class="button plain" href="{{ app_url }}">{{ _("Back to Bobbin") }}</a>
{% endblock %}
