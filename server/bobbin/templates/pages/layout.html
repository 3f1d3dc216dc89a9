<!doctype html>
<html lang="{{ get_locale() }}" dir="{{ get_locale().text_direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    {% block robots %}<meta name="robots" content="noindex" />{% endblock %}
    <link rel="icon" href="data:," />
    <title>{% block title %}{% endblock %} · Bobbin</title>
    <style>{% include "pages/page.css" %}</style>
    {% block head %}{% endblock %}
  </head>
  <body>
    <main>
      <p class="brand">Bobbin</p>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
