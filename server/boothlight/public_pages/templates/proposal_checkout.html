{% extends "base.html" %}
{% block title %}Opening secure checkout{% endblock %}
{% block head %}<meta http-equiv="refresh" content="0; url={{ checkout_url }}">{% endblock %}
{% block content %}
<section class="message">
  <h1>Opening secure checkout</h1>
  <a class="button" href="{{ checkout_url }}">Continue to payment</a>
</section>
{% endblock %}
