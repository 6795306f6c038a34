{% extends "event.html" %}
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
  <h1>{{ text.renderFailed }}</h1>
  <p>{{ text.renderRetry.format(business_name=branding.business_name) }}</p>
  {% elif render_status %}
  {% set percent = (capture.render_progress * 100) | round | int %}
  <h1>{{ text.processingTitle }}</h1>
  <progress class="render-progress" max="100" value="{{ percent }}" aria-label="{{ text.renderLabel }}"></progress>
  <p>{% if render_status == "queued" %}{{ text.renderQueued }}{% else %}{{ text.renderProgress.format(percent=percent) }}{% endif %}</p>
  {% else %}
  <h1>{{ text.processingTitle }}</h1>
  <p>{{ text.videoWaiting if capture and capture.is_clip else text.photosWaiting }}</p>
  {% endif %}
  <p>{{ text.updatesItself }}</p>
</section>
{% endblock %}
