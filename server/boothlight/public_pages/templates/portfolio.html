{% extends "base.html" %}
{% set has_contact = portfolio.contact_form_enabled or portfolio.contact_email or portfolio.contact_phone %}
{% block title %}{{ branding.business_name }} · {{ portfolio.headline }}{% endblock %}
{% block description %}{{ (portfolio.about or portfolio.headline).split() | join(" ") | truncate(160) }}{% endblock %}
{% block head %}
<link rel="canonical" href="{{ portfolio.page_url }}">
<meta property="og:type" content="website">
<meta property="og:url" content="{{ portfolio.page_url }}">
{% if media %}<meta property="og:image" content="{{ media[0].thumbnail_url }}">{% endif %}
<script type="application/ld+json">{{ structured_data | tojson }}</script>
<link rel="stylesheet" href="/static/form-fields.css">
<link rel="stylesheet" href="/static/portfolio/layout.css">
<link rel="stylesheet" href="/static/portfolio/media.css">
<link rel="stylesheet" href="/static/portfolio/{{ portfolio.theme }}.css">
{% endblock %}
{% block body %}
{% if is_preview %}
<aside class="notice-bar" aria-label="Preview">Preview. Your site is {{ "live" if portfolio.published else "not published yet" }}.</aside>
{% endif %}
<header class="site-header">
  <div class="brand">
    {% if branding.logo_url %}<img src="{{ branding.logo_url }}" alt="">{% endif %}
    <span>{{ branding.business_name }}</span>
  </div>
  <nav aria-label="Sections">
    {% if portfolio.about %}<a href="#about">About</a>{% endif %}
    {% if portfolio.services %}<a href="#services">Services</a>{% endif %}
    {% if media %}<a href="#work">Work</a>{% endif %}
    {% if has_contact %}<a href="#contact">Contact</a>{% endif %}
  </nav>
</header>
<main>
  <section class="hero">
    <div class="hero-text">
      {% if portfolio.service_area %}<p class="overline">{{ portfolio.service_area }}</p>{% endif %}
      <h1>{{ portfolio.headline }}</h1>
      {% if has_contact %}<a class="button" href="#contact">Check your date</a>{% endif %}
    </div>
    {% if media %}
    <div class="hero-pictures">
      {# A strip's thumbnail is 240 px wide, too small for the hero. #}
      {% for item in media[:3] %}<img src="{{ item.url if item.is_still else item.thumbnail_url }}" alt="">{% endfor %}
    </div>
    {% endif %}
  </section>

  {% if portfolio.about %}
  <section id="about" class="about">
    <h2 class="overline">About us</h2>
    <p>{{ portfolio.about }}</p>
  </section>
  {% endif %}

  {% if portfolio.services %}
  <section id="services">
    <h2>What we bring</h2>
    <ul class="services">
      {% for service in portfolio.services %}
      {% set service_title, _, service_description = service.partition("\n") %}
      <li>
        <h3>{{ service_title }}</h3>
        {% if service_description %}<p>{{ service_description }}</p>{% endif %}
      </li>
      {% endfor %}
    </ul>
  </section>
  {% endif %}

  {% if media %}{% include "portfolio_work.html" %}{% endif %}
  {% if has_contact %}{% include "portfolio_contact.html" %}{% endif %}
</main>
<footer class="site-footer">
  {{ [branding.business_name, portfolio.service_area] | select | join(" · ") }}
</footer>
{% endblock %}
