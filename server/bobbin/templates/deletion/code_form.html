{% extends "pages/layout.html" %}
{% block title %}{{ _("Delete your account") }}{% endblock %}
{% block content %}
<form class="card" method="post">
  <h1>{{ _("Check your email") }}</h1>
  <input type="hidden" name="challenge_id" value="{{ form.challenge_id }}" />
  <input type="hidden" name="email" value="{{ form.email }}" />
  <label class="field">
    {{ _("The six-digit code that we sent to {email}", email=form.email) }}
    <input name="code" inputmode="numeric" autocomplete="one-time-code" dir="ltr" required autofocus />
  </label>
  <label class="choice">
    <input type="checkbox" name="should_delete_posts" {{ "checked" if form.should_delete_posts }} />
    {{ _("Also delete the text of my posts, threads, comments and reviews. Otherwise it stays, without my name.") }}
  </label>
  {% if error %}<p class="notice danger" role="alert">{{ error }}</p>{% endif %}
  <button class="button destructive">{{ _("Delete my account") }}</button>
</form>
<a class="button plain" href="delete">{{ _("Ask for a new code") }}</a>
{% endblock %}
