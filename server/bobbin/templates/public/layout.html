{# A page sets `title`, `summary` and `image_url`. #}
{% extends "pages/layout.html" %}
{% block title %}{{ title }}{% endblock %}
{% block head %}
<link rel="canonical" href="{{ page_url }}" />
<meta name="description" property="og:description" content="{{ summary | truncate(200) }}" />
<meta property="og:site_name" content="Bobbin" />
<meta property="og:type" content="website" />
<meta property="og:title" content="{{ title }}" />
<meta property="og:url" content="{{ page_url }}" />
{% if image_url %}
<meta property="og:image" content="{{ image_url }}" />
<meta name="twitter:card" content="summary_large_image" />
{% endif %}
<style>{% include "public/page.css" %}</style>
{% endblock %}
{% block content %}
{% block body %}{% endblock %}
<nav>
  <a class="button" href="{{ app_url }}">{{ _("Open in Bobbin") }}</a>
  {% if web_app_url %}<a class="button secondary" href="{{ web_app_url }}">{{ _("Continue in the browser") }}</a>{% endif %}
</nav>
{% endblock %}
