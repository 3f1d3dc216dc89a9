{% extends "pages/layout.html" %}
{% block title %}{{ _("Delete your account") }}{% endblock %}
{% block content %}
<form class="card" method="post">
  <h1>{{ _("Delete your account") }}</h1>
  <ul>
    {% for consequence in consequences %}<li>{{ consequence }}</li>{% endfor %}
  </ul>
  <label class="field">
    {{ _("The email address of your account") }}
    <input type="email" name="email" value="{{ email }}" autocomplete="email" dir="ltr" required {{ "autofocus" if error }} />
  </label>
  {% if error %}<p class="notice danger" role="alert">{{ error }}</p>{% endif %}
  <button class="button">{{ _("Email me a code") }}</button>
</form>
{% endblock %}
