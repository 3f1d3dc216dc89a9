<!doctype html>
<html lang="{{ get_locale() }}" dir="{{ get_locale().text_direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #e9edf3; color: #0f172a; font: 16px/24px Inter, Helvetica, Arial, sans-serif">
    <div dir="{{ get_locale().text_direction }}" style="max-width: 420px; margin: 0 auto; padding: 24px; border: 1px solid #d9e0ea; border-radius: 16px; background: #ffffff">
      <p style="margin: 0 0 16px; font: 600 26px/32px Georgia, serif">Bobbin</p>
      {% block content %}{% endblock %}
    </div>
  </body>
</html>
