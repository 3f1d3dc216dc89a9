{% extends "pages/layout.html" %}
{% block title %}{{ _("Link not found") }}{% endblock %}
{% block content %}
<section class="card centered">
  <p class="symbol" aria-hidden="true">?</p>
  <h1>{{ _("This link doesn’t work") }}</h1>
  <p class="muted">{{ _("Part of it may be missing. You can pay from Orders in the app.") }}</p>
</section>
<a class="button" href="{{ app_url }}orders">{{ _("Open Bobbin") }}</a>
{% endblock %}
