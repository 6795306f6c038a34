{% extends "base.html" %}
{% block title %}{{ event.title if event else "Your photos" }}{% endblock %}
{% block head %}
<script type="module" src="/static/refresh-pending.js"></script>
<link rel="stylesheet" href="/static/capture.css">
<noscript><meta http-equiv="refresh" content="15"></noscript>
{% endblock %}
{% block content %}
{% set render_status = capture.render_status if capture else none %}
<section class="message" data-pending role="status">
  <div class="blank-strip{% if render_status != "failed" %} is-developing{% endif %}" aria-hidden="true"><i></i><i></i><i></i></div>
  {% if event %}<p class="overline">{{ event.title }}</p>{% endif %}
  {% if render_status == "failed" %}
  <h1>We couldn’t finish your video</h1>
  <p>Your recording is saved, and {{ branding.business_name }} can try it again.</p>
  {% elif render_status %}
  {% set percent = (capture.render_progress * 100) | round | int %}
  <h1>Processing</h1>
  <progress class="render-progress" max="100" value="{{ percent }}" aria-label="Video progress"></progress>
  <p>{% if render_status == "queued" %}Your video is in line for its finishing touches.{% else %}Finishing your video: {{ percent }}%{% endif %}</p>
  {% else %}
  <h1>Processing</h1>
  <p>Your {{ "video is" if capture and capture.is_clip else "photos are" }} safe at the booth and will appear here as soon as it has a connection.</p>
  {% endif %}
  <p>This page updates by itself. Keep the link to come back later.</p>
</section>
{% endblock %}
