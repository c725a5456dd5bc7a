{% extends "public_page.html" %}
{% block content %}
<p class="summary">{{ texts.summary }}</p>
<p class="effective-date">{{ effective_date_text }}</p>
{% for name, section in texts.sections.items() %}
<section id="{{ name }}">
  <h2>{{ section.title }}</h2>
  <p>{{ section.body }}</p>
</section>
{% endfor %}
{% if support_email %}
<section>
  <h2>{{ contact_heading }}</h2>
  <a href="mailto:{{ support_email.email }}">{{ support_email.email }}</a>
</section>
{% endif %}
{% endblock %}
