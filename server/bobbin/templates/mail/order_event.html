{% extends "mail/layout.html" %}
{% block content %}
{% set end_side = "left" if get_locale().text_direction == "rtl" else "right" %}
<h1 style="margin: 0 0 8px; font-size: 18px; line-height: 24px">{{ heading }}</h1>
<p style="margin: 0 0 16px">{{ message }}</p>
{% if shows_tracking %}
<p style="margin: 0 0 16px; padding: 12px 16px; border-radius: 12px; background: #e7f4ff">
  {{ order.carrier }} · <strong>{{ order.tracking_no }}</strong>
</p>
{% endif %}
<p style="margin: 0 0 4px; color: #55657b; font-size: 14px">{{ _("Order {number}", number=order.number) }} · {{ order.shop.name }}</p>
<table role="presentation" style="width: 100%; border-collapse: collapse">
  {% for item in order.items %}
  <tr>
    <td style="padding: 4px 0">{{ item.qty }} × {{ item.title }}</td>
    <td style="text-align: {{ end_side }}; white-space: nowrap">{{ (item.qty * item.unit_minor) | format_money(order.currency) }}</td>
  </tr>
  {% endfor %}
  {% if order.shipping_option_name %}
  <tr style="color: #55657b">
    <td style="padding: 4px 0 8px">{{ order.shipping_option_name }}</td>
    <td style="padding: 4px 0 8px; text-align: {{ end_side }}; white-space: nowrap">{{ order.shipping_minor | format_money(order.currency) }}</td>
  </tr>
  {% endif %}
  <tr style="border-top: 1px solid #d9e0ea; font-weight: 700">
    <td style="padding-top: 8px">{{ _("Total") }}</td>
    <td style="padding-top: 8px; text-align: {{ end_side }}; white-space: nowrap">{{ order.total_minor | format_money(order.currency) }}</td>
  </tr>
</table>
{% if shows_address %}
<p style="margin: 16px 0 0; color: #55657b; font-size: 14px">{{ _("Deliver to") }}</p>
<p style="margin: 0">{% for line in order.shipping_address.label.splitlines() %}{{ line }}<br />{% endfor %}</p>
{% endif %}
<a href="{{ link_url }}" style="display: block; margin-top: 20px; padding: 13px; border-radius: 12px; background: #0a6cb4; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ link_label }}</a>
{% endblock %}
