{% extends "pages/layout.html" %}
{% block title %}{{ _("Your order is in the app") }}{% endblock %}
{% block content %}
<section class="card centered">
  <h1>{{ _("Your order is in the app") }}</h1>
  <p class="muted">{{ _("Open this page on the phone where you use Bobbin.") }}</p>
</section>
<a class="button" href="{{ app_url }}">{{ _("Open Bobbin") }}</a>
{% endblock %}
