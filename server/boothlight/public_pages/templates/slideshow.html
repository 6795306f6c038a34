{% extends "event.html" %}
{% block head %}
<link rel="stylesheet" href="/static/slideshow/slideshow.css">
<script type="module" src="/static/slideshow/slideshow.js"></script>
{% endblock %}
{% block body %}
<main class="slideshow" data-gallery-url="{{ page_url }}" data-frame="{{ frame.model_dump_json(by_alias=True) }}">
  <div class="stage">
    <div class="empty-frame" hidden>
      <img alt="">
      <h2>{{ text.comingSoon }}</h2>
    </div>
    <div class="slide" data-label="{{ text.photo }}"></div>
  </div>
  <div class="sign">
    <div class="sign-frame">
      <img alt="">
      <div class="sign-slot"><img src="{{ page_url }}/qr.svg" alt="{{ text.qrCode }}"></div>
    </div>
    <div>
      <h1>{{ event.title }}</h1>
      <p>{{ text.scanForGallery }}</p>
      <p class="brand">
        {% if branding.logo_url %}<img src="{{ branding.logo_url }}" alt="">{% endif %}
        {{ branding.business_name }}
      </p>
    </div>
  </div>
  <button class="button is-secondary full-screen" hidden>{{ text.fullScreen }}</button>
</main>
{% endblock %}
