{% extends "payments/layout.html" %}
{% block title %}Link not found{% endblock %}
{% block content %}
<section class="card centered">
  <p class="symbol" aria-hidden="true">?</p>
  <h1>This link doesn’t work</h1>
  <p class="muted">Part of it may be missing. You can pay from Orders in the app.</p>
</section>
<a class="button" href="{{ app_url }}orders">Open Bobbin</a>
{% endblock %}
