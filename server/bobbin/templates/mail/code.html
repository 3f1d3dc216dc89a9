{% extends "mail/layout.html" %}
{% block content %}
<p style="margin: 0">{{ introduction }}</p>
<p style="margin: 16px 0; padding: 16px; border-radius: 12px; background: #e7f4ff; color: #0a6cb4; font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
<p style="margin: 0; color: #55657b; font-size: 14px; line-height: 20px">
  {{ _("It works once, for {lifetime}. If you didn’t ask for it, you can ignore this email.", lifetime=lifetime) }}
</p>
{% endblock %}
