{% extends "pages/layout.html" %}
{% block title %}{{ document.title }}{% endblock %}
{% block content %}
<article class="card">
  <h1>{{ document.title }}</h1>
  {% for section in document.sections %}
  <section>
    <h2>{{ section.heading }}</h2>
    <p class="muted">{{ section.body }}</p>
  </section>
  {% endfor %}
</article>
{% endblock %}
