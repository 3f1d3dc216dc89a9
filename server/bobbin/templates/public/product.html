{% extends "public/layout.html" %}
{% from "public/macros.html" import render_gallery %}
{% set title = product.title %}
{% set price = product.price_minor | format_money(product.currency) %}
{% set summary = [price, product.shop.name, product.description] | select | join(" · ") %}
{% set image_url = product.cover.medium_url %}
{% block robots %}{% endblock %}
{% block body %}
<article class="card">
  {{ render_gallery(product.media) }}
  <h1 dir="auto">{{ title }}</h1>
  <h2>{{ price }}{% if product.stock == 0 %} <span class="muted">· {{ _("Sold out") }}</span>{% endif %}</h2>
  <a class="notice" href="../shops/{{ product.shop_id }}"><strong>{{ product.shop.name }}</strong> · {{ product.shop.country_name }}</a>
  {% if product.description %}<p class="text" dir="auto">{{ product.description }}</p>{% endif %}
</article>
{% endblock %}
