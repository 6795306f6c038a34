{% extends "event.html" %}
{% block head %}
<link rel="stylesheet" href="/static/slideshow/slideshow.css">
<script type="module" src="/static/slideshow/slideshow.js"></script>
{% endblock %}
{% block body %}
<main class="slideshow" data-base-url="{{ base_url }}" data-gallery-url="{{ gallery_url or '' }}" data-frame="{{ frame.model_dump_json(by_alias=True) }}">
  <div class="stage">
    <div class="empty-frame" hidden>
      <img alt="">
      <h2>{{ text.comingSoon }}</h2>
    </div>
    <div class="slide" data-label="{{ text.photo }}"></div>
  </div>
  <div class="sign{{ '' if gallery_url else ' is-title-only' }}">
    {% if gallery_url %}
    <div class="sign-frame">
      <img alt="">
      <div class="sign-slot"><img src="{{ gallery_url }}/qr.svg" alt="{{ text.qrCode }}"></div>
    </div>
    {% endif %}
    <div>
      <h1>{{ event.title }}</h1>
      {% if gallery_url %}<p>{{ text.scanForGallery }}</p>{% elif event_date %}<p>{{ event_date }}</p>{% endif %}
      <p class="brand">
        {% if branding.logo_url %}<img src="{{ branding.logo_url }}" alt="">{% endif %}
        {{ branding.business_name }}
      </p>
    </div>
  </div>
  <button class="button is-secondary full-screen" hidden>{{ text.fullScreen }}</button>
</main>
{% endblock %}
