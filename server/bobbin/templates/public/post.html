{% extends "public/layout.html" %}
{% from "public/macros.html" import render_gallery, render_member, render_product_link %}
{% set title = _("{name} on Bobbin", name=post.author.display_name) %}
{% set summary = post.caption %}
{% set image_url = post.media[0].image.medium_url if post.media %}
{% block body %}
<article class="card">
  <h1 class="visually-hidden">{{ title }}</h1>
  {{ render_member(post.author, post.hobby.name ~ " · " ~ post.created_at | format_day) }}
  {% if post.caption %}<p class="text" dir="auto">{{ post.caption }}</p>{% endif %}
  {{ render_gallery(post.media) }}
  {% if post.product %}{{ render_product_link(post.product) }}{% endif %}
</article>
{% endblock %}
