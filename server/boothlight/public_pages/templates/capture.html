{% extends "event.html" %}
{% block head %}
<meta property="og:image" content="{{ capture.thumbnail_url }}">
{% if capture.is_clip %}<meta property="og:video" content="{{ capture.remote_url }}">{% endif %}
<script type="module" src="/static/refresh-pending.js"></script>
<link rel="stylesheet" href="/static/capture.css">
{% endblock %}
{% block content %}
<article class="capture">
  {% if capture.is_clip %}
  <video class="capture-media" src="{{ capture.remote_url }}" poster="{{ capture.thumbnail_url }}" width="{{ capture.width }}" height="{{ capture.height }}" aria-label="{{ text.videoFrom.format(title=event.title) }}" controls autoplay muted loop playsinline></video>
  {% else %}
  <img class="capture-media" src="{{ capture.remote_url }}" width="{{ capture.width }}" height="{{ capture.height }}" alt="{{ text.photoFrom.format(title=event.title) }}">
  {% endif %}
  <div class="capture-details" data-refreshed>
    {% if event.date %}<p class="overline">{{ event_date }}</p>{% endif %}
    <h1>{{ event.title }}</h1>
    <a class="button" href="{{ capture.remote_url }}?download=1">{{ text.download }}</a>
    {% if assets %}
    <h2>{{ text.videoStills if capture.is_clip else text.everyShot }}</h2>
    <ul class="shots">
      {% for asset in assets %}
      {% set label = text.savePrint if asset.kind == "print" else text.saveShot.format(number=loop.index) %}
      <li>
        {% if asset.remote_url %}
        <a href="{{ asset.remote_url }}?download=1">
          <img src="{{ asset.remote_url }}" alt="" loading="lazy">
          {{ label }}
        </a>
        {% else %}
        <span class="shot-pending" data-pending>{{ text.shotPending }}</span>
        {% endif %}
      </li>
      {% endfor %}
    </ul>
    {% endif %}
  </div>
</article>
{% endblock %}
