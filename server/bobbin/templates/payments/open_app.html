{% extends "payments/layout.html" %}
{% block title %}Your order{% endblock %}
{% block content %}
<section class="card centered">
  <h1>Your order is in the app</h1>
  <p class="muted">Open this page on the phone where you use Bobbin.</p>
</section>
<a class="button" href="{{ app_url }}">Open Bobbin</a>
{% endblock %}
