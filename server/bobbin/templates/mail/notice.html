{% extends "mail/layout.html" %}
{% block content %}
<h1 style="margin: 0; font-size: 18px; line-height: 24px">{{ heading }}</h1>
{% for paragraph in paragraphs %}
<p style="margin: 8px 0 0; white-space: pre-line">{{ paragraph }}</p>
{% endfor %}
{% endblock %}
