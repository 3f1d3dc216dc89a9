{% extends "public/layout.html" %}
{% from "public/macros.html" import render_member, render_product_link %}
{% set title = project.title %}
{% set summary = _("{name} on Bobbin", name=project.owner.display_name) %}
{% set latest_post = posts | selectattr("media") | list | last %}
{% set image_url = latest_post.media[0].image.medium_url if latest_post %}
{% block body %}
<article class="card">
  <h1 dir="auto">{{ title }}</h1>
  {{ render_member(project.owner, project.hobby.name) }}
  {% for post in posts %}
  <a class="item" href="../posts/{{ post.id }}">
    <div><strong>{{ post.created_at | format_day }}</strong><p class="muted small" dir="auto">{{ post.caption | truncate(120) }}</p></div>
    {% if post.media %}<img class="thumbnail" src="{{ post.media[0].image.small_url }}" alt="{{ post.media[0].alt_text }}" loading="lazy" />{% endif %}
  </a>
  {% endfor %}
  {% if project.product %}{{ render_product_link(project.product) }}{% endif %}
</article>
{% endblock %}
