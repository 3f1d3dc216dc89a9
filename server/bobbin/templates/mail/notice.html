{% extends "mail/layout.html" %}
{% block content %}
<h1 style="margin: 0 0 8px; font-size: 18px; line-height: 24px">{{ heading }}</h1>
<p style="margin: 0">{{ message }}</p>
{% endblock %}
