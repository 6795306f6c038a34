<!doctype html>
<html lang="{% block language %}en{% endblock %}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %}</title>
  <meta name="description" content="{% block description %}From {{ branding.business_name }}{% endblock %}">
  <meta property="og:title" content="{{ self.title() }}">
  <meta property="og:description" content="{{ self.description() }}">
  <meta property="og:site_name" content="{{ branding.business_name }}">
  <meta name="twitter:card" content="summary_large_image">
  <link rel="icon" href="{{ branding.logo_url or '/static/favicon.png' }}">
  <link rel="stylesheet" href="/static/base.css">
  <style nonce="{{ nonce }}">
    :root { --accent: {{ branding.accent_color }}; --on-accent: {{ branding.accent_text_color }}; }
  </style>
  {% block head %}{% endblock %}
</head>
<body>
  {% block body %}
  <header class="brand">
    {% if branding.logo_url %}<img src="{{ branding.logo_url }}" alt="">{% endif %}
    <span>{{ branding.business_name }}</span>
  </header>
  <main>{% block content %}{% endblock %}</main>
  {% endblock %}
</body>
</html>
