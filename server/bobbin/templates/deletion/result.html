{% extends "pages/layout.html" %}
{% block title %}{{ _("Delete your account") }}{% endblock %}
{% block content %}
<section class="card centered">
  {% if had_account %}
  <p class="symbol success" aria-hidden="true">✓</p>
  <h1>{{ _("Your Bobbin account has been deleted") }}</h1>
  <p class="muted">{{ _("Thank you for making things with us.") }}</p>
  {% else %}
  <p class="symbol" aria-hidden="true">?</p>
  <h1>{{ _("No account has this address") }}</h1>
  <a class="button" href="delete">{{ _("Try another address") }}</a>
  {% endif %}
</section>
{% endblock %}
