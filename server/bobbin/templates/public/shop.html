{% extends "public/layout.html" %}
{% from "public/macros.html" import render_price %}
{% set title = shop.name %}
{% set summary = shop.description %}
{% set image_url = products[0].cover.medium_url if products %}
{% block robots %}{% endblock %}
{% block body %}
<section class="card">
  <div><h1 dir="auto">{{ title }}</h1><p class="muted small">{{ shop.country_name }}</p></div>
  {% if summary %}<p class="text" dir="auto">{{ summary }}</p>{% endif %}
</section>
<div class="grid">
  {% for product in products %}
  <a class="card" href="../products/{{ product.id }}">
    <img src="{{ product.cover.small_url }}" alt="" loading="lazy" />
    <span dir="auto">{{ product.title }}</span>
    <strong>{{ render_price(product) }}</strong>
  </a>
  {% endfor %}
</div>
{% endblock %}
