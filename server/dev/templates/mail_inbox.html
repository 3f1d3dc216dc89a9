<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bobbin development inbox</title>
    <style>
      body { max-width: 560px; margin: 0 auto; padding: 16px; color: #0f172a; font: 15px/20px system-ui, sans-serif; }
      h1 { font: 600 26px/32px Georgia, serif; }
      details { margin: 8px 0; border: 1px solid #d9e0ea; border-radius: 12px; overflow: hidden; }
      summary { padding: 12px; cursor: pointer; }
      iframe { display: block; width: 100%; height: 340px; border: 0; }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    {% for email in emails %}
    <details {% if loop.first %}open{% endif %}>
      <summary><b>{{ email.subject }}</b> to {{ email.recipient }}</summary>
      <iframe sandbox loading="lazy" title="{{ email.subject }}" srcdoc="{{ email.html }}"></iframe>
    </details>
    {% else %}
    <p>No mail yet. Ask for a sign-in code in the app, then reload this page.</p>
    {% endfor %}
  </body>
</html>
