{% extends "base.html" %}
{% block title %}{{ event.title if event else "Your photos" }}{% endblock %}
{% block head %}
<script type="module" src="/static/refresh-pending.js"></script>
<link rel="stylesheet" href="/static/capture.css">
<noscript><meta http-equiv="refresh" content="15"></noscript>
{% endblock %}
{% block content %}
<section class="message" data-pending role="status">
  <div class="blank-strip is-developing" aria-hidden="true"><i></i><i></i><i></i></div>
  {% if event %}<p class="overline">{{ event.title }}</p>{% endif %}
  <h1>Processing</h1>
  <p>Your photos are safe at the booth and will appear here as soon as it has a connection.</p>
  <p>This page updates by itself. Keep the link to come back later.</p>
</section>
{% endblock %}
