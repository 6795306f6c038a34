{% extends "event.html" %}
{% block head %}
<link rel="stylesheet" href="/static/gallery/gallery.css">
{% if captures %}
<meta property="og:image" content="{{ page_url }}/captures/{{ captures[0].id }}/thumbnail">
<script type="module" src="/static/gallery/gallery.js"></script>
{% else %}
<script type="module" src="/static/refresh-pending.js"></script>
{% endif %}
{% endblock %}
{% block content %}
{% if captures %}
<div class="event-heading">
  {% if event_date %}<p class="overline">{{ event_date }}</p>{% endif %}
  <h1>{{ event.title }}</h1>
  {% block introduction %}<p>{{ text.galleryHint }}</p>{% endblock %}
</div>
{% block summary %}{% endblock %}
<ul class="tiles">
  {% for capture in captures %}
  {% set url = page_url ~ "/captures/" ~ capture.id %}
  {% set is_video = capture.media_type.startswith("video/") %}
  {% set ratio = (capture.width or 1) / (capture.height or 1) %}
  <li class="{{ 'is-strip' if ratio < 0.45 else 'is-portrait' if ratio < 0.85 else 'is-square' if ratio < 1.2 else 'is-landscape' }}">
    <a href="{{ url }}/media" data-url="{{ url }}"{% if is_video %} data-video{% endif %}>
      <img src="{{ url }}/thumbnail" alt="{{ text.video if is_video else text.photo }}"{% if loop.index > 8 %} loading="lazy"{% endif %}>
      {% if is_video or capture.media_type == "image/gif" %}
      <span aria-hidden="true">{{ text.video if is_video else "GIF" }}</span>
      {% endif %}
    </a>
  </li>
  {% endfor %}
</ul>
{% block after_tiles %}
{% if has_more %}
<p class="actions"><a class="button is-secondary" rel="next" href="?before={{ captures[-1].id }}">{{ text.showMore }}</a></p>
{% endif %}
{% endblock %}
<dialog class="viewer" aria-label="{{ event.title }}">
  <button class="viewer-close" aria-label="{{ text.close }}"><svg viewBox="0 0 24 24" aria-hidden="true"><path d="M6 6l12 12M18 6L6 18"/></svg></button>
  <div class="viewer-stage" data-unavailable="{{ text.unavailable }}"></div>
  <div class="viewer-bar">
    <button data-offset="-1" aria-label="{{ text.previous }}"><svg viewBox="0 0 24 24" aria-hidden="true"><path d="M15 5l-7 7 7 7"/></svg></button>
    <a class="button" href="{{ page_url }}">{{ text.download }}</a>
    <button data-offset="1" aria-label="{{ text.next }}"><svg viewBox="0 0 24 24" aria-hidden="true"><path d="M9 5l7 7-7 7"/></svg></button>
  </div>
</dialog>
{% else %}
<section class="message" data-pending>
  <div class="blank-strip is-developing" aria-hidden="true"><i></i><i></i><i></i></div>
  <p class="overline">{{ event.title }}</p>
  <h1>{{ text.comingSoon }}</h1>
  <p>{{ text.comingSoonHint }}</p>
</section>
{% endif %}
{% endblock %}
