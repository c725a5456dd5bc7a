{% extends "public_page.html" %}
{% block content %}
<section>
  <h2>{{ texts.in_app_heading }}</h2>
  <p>{{ texts.in_app_steps }}</p>
</section>
{% if support_email %}
<section>
  <h2>{{ texts.by_mail_heading }}</h2>
  <p>{{ texts.by_mail_steps }}</p>
  <a href="mailto:{{ support_email.email }}?subject={{ texts.title | urlencode }}">{{ support_email.email }}</a>
</section>
{% endif %}
<section>
  <h2>{{ texts.scope_heading }}</h2>
  <p>{{ texts.scope }}</p>
  <p><strong>{{ texts.subscription_warning }}</strong></p>
</section>
{% endblock %}
