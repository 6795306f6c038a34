{% extends "base.html" %}
{% block title %}{{ event.title }}{% endblock %}
{% block head %}
<meta property="og:image" content="{{ capture.thumbnail_url }}">
{% if capture.is_clip %}<meta property="og:video" content="{{ capture.remote_url }}">{% endif %}
<script type="module" src="/static/refresh-pending.js"></script>
<link rel="stylesheet" href="/static/capture.css">
{% endblock %}
{% block content %}
<article class="capture">
  {% if capture.is_clip %}
  <video class="capture-media" src="{{ capture.remote_url }}" poster="{{ capture.thumbnail_url }}" width="{{ capture.width }}" height="{{ capture.height }}" aria-label="Your video from {{ event.title }}" controls autoplay muted loop playsinline></video>
  {% else %}
  <img class="capture-media" src="{{ capture.remote_url }}" width="{{ capture.width }}" height="{{ capture.height }}" alt="Your photo from {{ event.title }}">
  {% endif %}
  <div class="capture-details" data-refreshed>
    {% if event.date %}<p class="overline">{{ event.date | long_date }}</p>{% endif %}
    <h1>{{ event.title }}</h1>
    <a class="button" href="{{ capture.remote_url }}?download=1">Download</a>
    {% if assets %}
    <h2>{{ "From your video" if capture.is_clip else "Every shot" }}</h2>
    <ul class="shots">
      {% for asset in assets %}
      {% set label = "the print" if asset.kind == "print" else "photo %d" % loop.index %}
      <li>
        {% if asset.remote_url %}
        <a href="{{ asset.remote_url }}?download=1">
          <img src="{{ asset.remote_url }}" alt="" loading="lazy">
          Save {{ label }}
        </a>
        {% else %}
        <span class="shot-pending" data-pending>On its way</span>
        {% endif %}
      </li>
      {% endfor %}
    </ul>
    {% endif %}
  </div>
</article>
{% endblock %}
