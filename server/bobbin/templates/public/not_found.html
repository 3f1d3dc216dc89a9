{% extends "public/layout.html" %}
{% set title = _("This isn’t public") %}
{% set summary = _("It may have been removed, or be for Bobbin members only.") %}
{% block body %}
<section class="card centered">
  <p class="symbol" aria-hidden="true">?</p>
  <h1>{{ title }}</h1>
  <p class="muted">{{ summary }}</p>
</section>
{% endblock %}
